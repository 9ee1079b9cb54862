"""Reads one page of a user's feed."""

from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from app.database import Database
from app.instants import get_current_instant
from app.repositories.feed import has_feed_entries, list_feed_entries
from app.schemas.sync import PulledRecord, PullResponse
from app.services.sync.reader import RecordReader, group_ids_by_type
from app.services.sync.record_type import RecordType
from app.services.sync.record_types import RECORD_TYPES_BY_NAME

PAGE_SIZE = 1000


def load_visible_data(
    reader: RecordReader, record_type: RecordType[Any], ids: list[UUID], *, user_id: UUID
) -> dict[UUID, Any]:
    """Returns the `data` of each of `ids`, which is None for an erased or hidden record."""
    personal_rows = record_type.load_personal_data(reader.session, ids, user_id=user_id)
    data_by_id: dict[UUID, Any] = {UUID(row["id"]): row for row in personal_rows}

    other_ids = [record_id for record_id in ids if record_id not in data_by_id]
    reader.preload_records(record_type, other_ids)
    for record_id in other_ids:
        data_by_id[record_id] = reader.find_visible_record(record_type, record_id, user_id=user_id)
    return data_by_id


def pull_records(session: Session, *, user_id: UUID, since: int) -> PullResponse:
    entries = list_feed_entries(session, user_id=user_id, since=since, limit=PAGE_SIZE + 1)
    page = entries[:PAGE_SIZE]
    keys = [(RECORD_TYPES_BY_NAME[type_name], UUID(record_id)) for type_name, record_id, _ in page]

    reader = RecordReader(session)
    data = {
        record_type: load_visible_data(reader, record_type, ids, user_id=user_id)
        for record_type, ids in group_ids_by_type(keys).items()
    }
    records = [
        PulledRecord(type=record_type.name, id=record_id, data=data[record_type][record_id])
        for record_type, record_id in keys
    ]
    return PullResponse(
        records=records,
        next_cursor=page[-1][2] if page else since,
        has_more=len(entries) > PAGE_SIZE,
        server_time=get_current_instant(),
    )


def find_empty_page(database: Database, *, user_id: UUID, since: int) -> PullResponse | None:
    """Returns the response if nothing has changed. One index lookup, fit for the event loop."""
    if has_feed_entries(database, user_id=user_id, since=since):
        return None

    now = get_current_instant()
    return PullResponse(records=[], next_cursor=since, has_more=False, server_time=now)
