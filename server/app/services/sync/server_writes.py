"""Lets server code write on a user's behalf, with the validation and rights of a push.

`fields` has the keys of the wire format. A refusal raises a `DomainError`.
"""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from app.instants import format_instant, get_current_instant
from app.services.sync.merge import apply_change
from app.services.sync.record_types import RECORD_TYPES_BY_NAME
from app.services.sync.writer import RecordWriter
from app.services.sync.writes import AcceptedChange


def create_record(
    session: Session,
    *,
    user_id: UUID,
    record_type: str,
    record_id: UUID,
    fields: Mapping[str, Any],
    server_fields: Mapping[str, Any] | None = None,
    created_at: datetime | None = None,
) -> None:
    """Changes nothing if the user can already see the record, so it is safe to repeat.

    Pass `created_at` if a device shows the record already, so that its later deletion wins.
    """
    writer = RecordWriter(session)
    descriptor = RECORD_TYPES_BY_NAME[record_type]
    if writer.find_visible_record(descriptor, record_id, user_id=user_id):
        return

    change = AcceptedChange(
        actor_id=user_id,
        change_id=str(uuid4()),
        record_type=descriptor,
        record_id=record_id,
        is_create=True,
        fields=dict(fields),
        updated_at=format_instant(created_at or get_current_instant()),
        server_fields=server_fields or {},
    )
    apply_change(writer, change)
    writer.flush()
