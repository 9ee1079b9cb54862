"""The most frequent routes. They are `async`, so that a short request needs no thread.

`sync_dispatch` calls these functions itself, so a dependency added here must be added there too.
"""

from functools import partial

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from app.dependencies import CurrentUserId, get_database
from app.repositories.feed import count_feed_entries
from app.schemas.sync import Cursor, PullResponse, PushRequest, PushResponse
from app.services.sync import pull, push

router = APIRouter(prefix="/sync", tags=["sync"])

# Such requests take a few milliseconds. In threads they would also compete for the GIL, which the
# driver releases for every row.
MAX_EVENT_LOOP_CHANGE_COUNT = 5
MAX_EVENT_LOOP_ENTRY_COUNT = 50


@router.get("")
async def pull_records(request: Request, user_id: CurrentUserId, since: Cursor = 0) -> PullResponse:
    database = await get_database(request)
    entry_count = count_feed_entries(
        database, user_id=user_id, since=since, limit=MAX_EVENT_LOOP_ENTRY_COUNT + 1
    )
    if entry_count == 0:
        return pull.build_empty_page(since=since)

    read = partial(pull.read_page, database, user_id=user_id, since=since)
    return read() if entry_count <= MAX_EVENT_LOOP_ENTRY_COUNT else await run_in_threadpool(read)


@router.post("")
async def push_changes(request: Request, body: PushRequest, user_id: CurrentUserId) -> PushResponse:
    database = await get_database(request)
    commit = partial(push.commit_changes, database, user_id=user_id, changes=body.changes)

    is_short = len(body.changes) <= MAX_EVENT_LOOP_CHANGE_COUNT and not database.is_writing
    return commit() if is_short else await run_in_threadpool(commit)
