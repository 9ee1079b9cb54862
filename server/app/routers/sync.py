"""The most frequent routes. They are `async`, so that a short request needs no thread."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool

from app.dependencies import CurrentUserId, get_database
from app.repositories.feed import count_feed_entries
from app.routers.sync_route import SyncRoute
from app.schemas.sync import PullRequest, PullResponse, PushRequest, PushResponse
from app.services.sync import pull, push

router = APIRouter(prefix="/sync", tags=["sync"], route_class=SyncRoute)

# Such requests take a few milliseconds. In threads they would also compete for the GIL, which the
# driver releases for every row.
MAX_EVENT_LOOP_CHANGE_COUNT = 5
MAX_EVENT_LOOP_ENTRY_COUNT = 50


@router.get("")
async def pull_records(
    request: Request, user_id: CurrentUserId, query: Annotated[PullRequest, Query()]
) -> PullResponse:
    database, since = await get_database(request), query.since
    entry_count = count_feed_entries(
        database, user_id=user_id, since=since, limit=MAX_EVENT_LOOP_ENTRY_COUNT + 1
    )
    if entry_count == 0:
        return pull.build_empty_page(since=since)

    read = partial(pull.read_page, database, user_id=user_id, since=since)
    return read() if entry_count <= MAX_EVENT_LOOP_ENTRY_COUNT else await run_in_threadpool(read)


@router.post("")
async def push_changes(request: Request, user_id: CurrentUserId, body: PushRequest) -> PushResponse:
    database = await get_database(request)
    commit = partial(push.commit_changes, database, user_id=user_id, changes=body.changes)

    is_short = len(body.changes) <= MAX_EVENT_LOOP_CHANGE_COUNT and not database.is_writing
    return commit() if is_short else await run_in_threadpool(commit)
