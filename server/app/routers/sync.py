from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import CurrentUserId, DatabaseDependency
from app.schemas.sync import PullResponse, PushRequest, PushResponse
from app.services.sync import pull, push

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[int, Query(ge=0, lt=2**53, description="`nextCursor` of the previous page")]


@router.get("")
def pull_records(
    database: DatabaseDependency, user_id: CurrentUserId, since: Cursor = 0
) -> PullResponse:
    with database.begin_read() as session:
        return pull.pull_records(session, user_id=user_id, since=since)


@router.post("")
def push_changes(
    body: PushRequest, database: DatabaseDependency, user_id: CurrentUserId
) -> PushResponse:
    with database.begin_write() as session:
        return push.push_changes(session, user_id=user_id, changes=body.changes)
