from functools import partial
from typing import Annotated, cast
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, Query, Request

from app.database import Database
from app.dependencies import CurrentUserId, DatabaseDependency
from app.instants import get_current_instant
from app.repositories.users import get_signed_in_user
from app.schemas.chat import (
    ChatMessageRecord,
    InsightResponse,
    MessageRequest,
    MessageResponse,
    UsageResponse,
)
from app.schemas.proposals import ActionState
from app.services.assistant import actions, chat, insights, usage
from app.services.assistant.model import AssistantModel

router = APIRouter(prefix="/ai", tags=["ai"])

# Messages wait for a model in threads of their own, so a slow model cannot stall other routes.
MESSAGE_THREAD_LIMITER = CapacityLimiter(40)


async def get_assistant_model(request: Request) -> AssistantModel:
    return cast(AssistantModel, request.app.state.assistant_model)


@router.post("/messages")
async def send_message(
    body: MessageRequest,
    database: DatabaseDependency,
    user_id: CurrentUserId,
    model: Annotated[AssistantModel, Depends(get_assistant_model)],
) -> MessageResponse:
    now = get_current_instant()
    answer = partial(
        chat.answer_message, database, model=model, user_id=user_id, body=body, now=now
    )
    return await to_thread.run_sync(answer, limiter=MESSAGE_THREAD_LIMITER)


@router.post("/actions/{action_id}/confirm")
def confirm_action(
    action_id: UUID, database: DatabaseDependency, user_id: CurrentUserId
) -> ChatMessageRecord:
    return resolve_action(database, user_id=user_id, action_id=action_id, state="confirmed")


@router.post("/actions/{action_id}/discard")
def discard_action(
    action_id: UUID, database: DatabaseDependency, user_id: CurrentUserId
) -> ChatMessageRecord:
    return resolve_action(database, user_id=user_id, action_id=action_id, state="discarded")


@router.get("/usage")
def get_usage(database: DatabaseDependency, user_id: CurrentUserId) -> UsageResponse:
    with database.begin_read() as session:
        user = get_signed_in_user(session, user_id)
        return usage.get_usage(session, user=user, now=get_current_instant())


@router.get("/insights")
def get_insight(
    database: DatabaseDependency,
    user_id: CurrentUserId,
    uses_24_hour_clock: Annotated[bool, Query(alias="uses24HourClock")] = True,
) -> InsightResponse:
    return insights.compute_insight(
        database, user_id=user_id, uses_24_hour_clock=uses_24_hour_clock, now=get_current_instant()
    )


def resolve_action(
    database: Database, *, user_id: UUID, action_id: UUID, state: ActionState
) -> ChatMessageRecord:
    with database.begin_write() as session:
        message = actions.resolve_action(
            session, user_id=user_id, action_id=action_id, state=state, now=get_current_instant()
        )
        return ChatMessageRecord.model_validate(message)
