"""Writes an `ExportDocument` page by page, so that memory use does not grow with the account."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any
from uuid import UUID

from app.database import Database
from app.instants import format_instant, get_current_instant
from app.repositories.export import list_ai_usage, list_fed_ids
from app.repositories.statements import encode_json
from app.schemas.export import AiUsageRecord
from app.services.sync.reader import RecordReader
from app.services.sync.record_type import RecordType
from app.services.sync.record_types import RECORD_TYPES
from app.services.sync.wire_data import load_visible_data

PAGE_SIZE = 1000

# Models or wire dicts.
Page = Sequence[object]


def read_record_pages(
    database: Database, *, user_id: UUID, record_type: RecordType[Any]
) -> Iterator[Page]:
    after_id = ""
    while True:
        # One transaction a page, so that a slow download holds no snapshot open.
        with database.begin_read() as session:
            ids = list_fed_ids(
                session,
                user_id=user_id,
                record_type=record_type.name,
                after_id=after_id,
                limit=PAGE_SIZE,
            )
            data = load_visible_data(RecordReader(session), record_type, ids, user_id=user_id)

        yield [data[record_id] for record_id in ids if record_id in data]
        if len(ids) < PAGE_SIZE:
            return
        after_id = ids[-1]


def read_ai_usage(database: Database, *, user_id: UUID) -> Page:
    with database.begin_read() as session:
        rows = list_ai_usage(session, user_id=user_id)
        return [AiUsageRecord.model_validate(row) for row in rows]


def encode_array(name: str, pages: Iterable[Page]) -> Iterator[str]:
    """Yields the JSON member `"name": [...]`, with one record a line."""
    yield f'\n"{name}": ['
    for index, page in enumerate(filter(None, pages)):
        separator = ",\n  " if index else "\n  "
        yield separator + ",\n  ".join(encode_json(record) for record in page)
    yield "\n]"


def stream_export(database: Database, *, user_id: UUID) -> Iterator[str]:
    yield f'{{"exportedAt": "{format_instant(get_current_instant())}", "records": {{'

    for record_type in RECORD_TYPES:
        pages = read_record_pages(database, user_id=user_id, record_type=record_type)
        yield from encode_array(record_type.name, pages)
        yield ","

    yield from encode_array("aiUsage", [read_ai_usage(database, user_id=user_id)])
    yield "\n}}\n"
