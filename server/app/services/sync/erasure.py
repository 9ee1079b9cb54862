"""Deletes rows permanently. Devices then pull them as `data: null`."""

from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from app.instants import get_current_instant
from app.repositories.changes import delete_outcomes
from app.repositories.records import (
    RowValues,
    delete_rows,
    list_expired_ids,
    select_ids,
    update_rows,
)
from app.services.sync.publishing import list_children, publish_records
from app.services.sync.record_type import RecordType
from app.services.sync.record_types import RECORD_TYPES

RETENTION_PERIOD = timedelta(days=30)
# A device replays a change whose response it lost, which it may do after a long time offline.
OUTCOME_RETENTION_PERIOD = timedelta(days=180)
ERASURE_BATCH_SIZE = 1000


def rewrite_references(
    session: Session,
    record_type: RecordType[Any],
    *,
    key_name: str,
    keys: Collection[UUID],
    values: RowValues,
) -> None:
    """Sets `values` in each record whose `key_name` is among `keys`, and feeds it.

    Field versions stay as they are, so an edit that was made offline before still applies.
    """
    ids = select_ids(session, record_type.model, key_name=key_name, keys=keys)
    update_rows(session, record_type.model, dict.fromkeys(ids, values))
    publish_records(session, record_type, ids)


def erase_records(session: Session, record_type: RecordType[Any], ids: Collection[UUID]) -> None:
    """Erases the records with their children, and clears weak references to them."""
    for child_type, child_ids in list_children(session, record_type, ids):
        erase_records(session, child_type, child_ids)

    for referring_type in RECORD_TYPES:
        reference = referring_type.weak_reference
        if reference and reference.target is record_type:
            name = reference.field_name
            rewrite_references(
                session, referring_type, key_name=name, keys=ids, values={name: None}
            )

    publish_records(session, record_type, ids)
    delete_rows(session, record_type.model, ids=ids)


def erase_expired_records(session: Session) -> int:
    """Erases the records deleted more than 30 days ago, and returns their number.

    The age is that of `updated_at`, because `deleted_at` is whatever the device's clock said.
    """
    cutoff = get_current_instant() - RETENTION_PERIOD
    deletable_types = [record_type for record_type in RECORD_TYPES if record_type.fields_schema]

    erased_count = 0
    for record_type in deletable_types:
        model = record_type.model
        while ids := list_expired_ids(session, model, cutoff=cutoff, limit=ERASURE_BATCH_SIZE):
            erase_records(session, record_type, ids)
            erased_count += len(ids)
    return erased_count


def erase_expired_outcomes(session: Session) -> None:
    delete_outcomes(session, before=get_current_instant().date() - OUTCOME_RETENTION_PERIOD)
