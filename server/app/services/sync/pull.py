"""Reads one page of a user's feed."""

from uuid import UUID

from sqlalchemy.orm import Session

from app.database import Database
from app.instants import get_current_instant
from app.repositories.feed import has_feed_entries, list_feed_entries
from app.schemas.sync import PulledRecord, PullResponse
from app.services.sync.reader import RecordReader, group_ids_by_type
from app.services.sync.record_types import RECORD_TYPES_BY_NAME

PAGE_SIZE = 1000


def pull_records(session: Session, *, user_id: UUID, since: int) -> PullResponse:
    entries = list_feed_entries(session, user_id=user_id, since=since, limit=PAGE_SIZE + 1)
    page = entries[:PAGE_SIZE]
    keys = [(RECORD_TYPES_BY_NAME[type_name], record_id) for type_name, record_id, _ in page]

    reader = RecordReader(session)
    for record_type, ids in group_ids_by_type(keys).items():
        reader.preload_records(record_type, ids)

    records = [
        PulledRecord(
            type=record_type.name,
            id=record_id,
            data=reader.find_visible_record(record_type, record_id, user_id=user_id),
        )
        for record_type, record_id in keys
    ]
    return PullResponse(
        records=records,
        next_cursor=page[-1].synced_at if page else since,
        has_more=len(entries) > PAGE_SIZE,
        server_time=get_current_instant(),
    )


def find_empty_page(database: Database, *, user_id: UUID, since: int) -> PullResponse | None:
    """Returns the response if nothing has changed. One index lookup, fit for the event loop."""
    if has_feed_entries(database, user_id=user_id, since=since):
        return None

    now = get_current_instant()
    return PullResponse(records=[], next_cursor=since, has_more=False, server_time=now)
