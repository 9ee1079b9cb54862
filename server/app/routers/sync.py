"""The most frequent routes, which avoid FastAPI's fixed costs.

A `def` route would switch threads again to serialize its result, and each declared dependency
costs about a tenth of an empty poll.
"""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool

from app.dependencies import CurrentUserId, get_database
from app.schemas.sync import PullResponse, PushRequest, PushResponse
from app.services.sync import pull, push

router = APIRouter(prefix="/sync", tags=["sync"])

# A tap's changes commit in a few milliseconds, to which two thread switches would add a fifth.
MAX_EVENT_LOOP_CHANGE_COUNT = 5

Cursor = Annotated[int, Query(ge=0, lt=2**53, description="`nextCursor` of the previous page")]


@router.get("")
async def pull_records(request: Request, user_id: CurrentUserId, since: Cursor = 0) -> PullResponse:
    database = await get_database(request)

    def read_page() -> PullResponse:
        with database.begin_read() as session:
            return pull.pull_records(session, user_id=user_id, since=since)

    empty_page = pull.find_empty_page(database, user_id=user_id, since=since)
    return empty_page or await run_in_threadpool(read_page)


@router.post("")
async def push_changes(request: Request, body: PushRequest, user_id: CurrentUserId) -> PushResponse:
    database = await get_database(request)
    commit = partial(push.commit_changes, database, user_id=user_id, changes=body.changes)

    is_short = len(body.changes) <= MAX_EVENT_LOOP_CHANGE_COUNT and not database.is_writing
    return commit() if is_short else await run_in_threadpool(commit)
