"""The life of a proposed action: pending, then confirmed or discarded."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from app.models.chat import ChatMessage
from app.repositories import chat
from app.repositories.feed import add_feed_entries
from app.schemas.proposals import (
    ActionState,
    EventPayload,
    Payload,
    ProposedAction,
    TaskPayload,
    TaskUpdatePayload,
)
from app.services.assistant.errors import ActionAlreadyResolvedError, ActionNotFoundError
from app.services.sync.server_writes import create_record

ACTION_ADAPTER: TypeAdapter[ProposedAction] = TypeAdapter(ProposedAction)
ACTION_TYPES = {
    EventPayload: "create_event",
    TaskPayload: "create_task",
    TaskUpdatePayload: "update_task",
}


def build_pending_action(payload: Payload) -> dict[str, Any]:
    return {
        "id": str(uuid4()),
        "type": ACTION_TYPES[type(payload)],
        "payload": payload.model_dump(mode="json"),
        "state": "pending",
    }


def resolve_action(
    session: Session, *, user_id: UUID, action_id: UUID, state: ActionState, now: datetime
) -> ChatMessage:
    """Confirms or discards the action and returns its message. A repetition changes nothing."""
    message, action = get_action(session, user_id=user_id, action_id=action_id)
    if action.state == state:
        return message
    if action.state != "pending":
        raise ActionAlreadyResolvedError(f"action_id={action_id} has state={action.state}")

    if state == "confirmed":
        create_proposed_record(
            session, user_id=user_id, action=action, proposed_at=message.created_at
        )
    set_action_state(session, message=message, action_id=action_id, state=state, now=now)
    return message


def discard_if_pending(session: Session, *, user_id: UUID, action_id: UUID, now: datetime) -> None:
    message, action = get_action(session, user_id=user_id, action_id=action_id)
    if action.state == "pending":
        set_action_state(session, message=message, action_id=action_id, state="discarded", now=now)


def get_action(
    session: Session, *, user_id: UUID, action_id: UUID
) -> tuple[ChatMessage, ProposedAction]:
    message = chat.find_message_with_action(session, user_id=user_id, action_id=action_id)
    if message is None:
        raise ActionNotFoundError(f"The user has no action with action_id={action_id}")

    action = next(action for action in message.actions if action["id"] == str(action_id))
    return message, ACTION_ADAPTER.validate_python(action)


def create_proposed_record(
    session: Session, *, user_id: UUID, action: ProposedAction, proposed_at: datetime
) -> None:
    """Dates the record at `proposed_at`, so that edits after an offline confirm win."""
    # The device applies an update itself, with the same rules as a tap.
    if action.type == "update_task":
        return

    is_event = action.type == "create_event"
    create_record(
        session,
        user_id=user_id,
        record_type="event" if is_event else "task",
        record_id=action.id,
        fields=action.payload.model_dump(mode="json"),
        server_fields={"source": "ai"} if is_event else {},
        created_at=proposed_at,
    )


def set_action_state(
    session: Session, *, message: ChatMessage, action_id: UUID, state: ActionState, now: datetime
) -> None:
    message.actions = [
        action | {"state": state} if action["id"] == str(action_id) else action
        for action in message.actions
    ]
    message.updated_at = max(now, message.updated_at + timedelta(milliseconds=1))
    add_feed_entries(
        session, user_ids=[message.user_id], record_type="chatMessage", record_ids=[message.id]
    )
