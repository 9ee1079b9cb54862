"""Reads one page of a user's feed."""

from uuid import UUID

from app.database import Database
from app.instants import get_current_instant
from app.repositories.feed import list_feed_entries
from app.schemas.sync import PullResponse
from app.services.sync.reader import RecordReader, group_ids_by_type
from app.services.sync.record_types import RECORD_TYPES_BY_NAME
from app.services.sync.wire_data import load_visible_data

PAGE_SIZE = 1000


def build_empty_page(*, since: int) -> PullResponse:
    now = get_current_instant()
    return PullResponse(records=[], next_cursor=since, has_more=False, server_time=now)


def read_page(database: Database, *, user_id: UUID, since: int) -> PullResponse:
    with database.begin_read() as session:
        entries = list_feed_entries(session, user_id=user_id, since=since, limit=PAGE_SIZE + 1)
        page = entries[:PAGE_SIZE]
        keys = [(type_name, record_id) for type_name, record_id, _ in page]

        reader = RecordReader(session)
        data = {
            name: load_visible_data(reader, RECORD_TYPES_BY_NAME[name], ids, user_id=user_id)
            for name, ids in group_ids_by_type(keys).items()
        }

    records = [{"type": name, "id": id_, "data": data[name].get(id_)} for name, id_ in keys]
    return PullResponse(
        records=records,
        next_cursor=page[-1][2] if page else since,
        has_more=len(entries) > PAGE_SIZE,
        server_time=get_current_instant(),
    )
