"""Both routes are `async`: a `def` route would switch threads again to serialize its result."""

from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from app.dependencies import CurrentUserId, DatabaseDependency
from app.schemas.sync import PullResponse, PushRequest, PushResponse
from app.services.sync import pull, push

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[int, Query(ge=0, lt=2**53, description="`nextCursor` of the previous page")]


@router.get("")
async def pull_records(
    database: DatabaseDependency, user_id: CurrentUserId, since: Cursor = 0
) -> PullResponse:
    def read_page() -> PullResponse:
        with database.begin_read() as session:
            return pull.pull_records(session, user_id=user_id, since=since)

    empty_page = pull.find_empty_page(database, user_id=user_id, since=since)
    return empty_page or await run_in_threadpool(read_page)


@router.post("")
async def push_changes(
    body: PushRequest, database: DatabaseDependency, user_id: CurrentUserId
) -> PushResponse:
    def write_changes() -> PushResponse:
        with database.begin_write() as session:
            return push.push_changes(session, user_id=user_id, changes=body.changes)

    return await run_in_threadpool(write_changes)
