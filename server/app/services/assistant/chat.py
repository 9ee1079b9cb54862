"""Answers a chat message. The model runs between a read and a write transaction."""

from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy.orm import Session

from app.database import Database
from app.models.chat import ChatMessage
from app.models.user import User
from app.repositories import chat
from app.repositories.feed import add_feed_entries
from app.repositories.users import get_signed_in_user
from app.schemas.chat import ChatMessageRecord, MessageRequest, MessageResponse
from app.schemas.proposals import TaskUpdatePayload
from app.services.assistant import actions, usage
from app.services.assistant.errors import MessageIdConflictError
from app.services.assistant.model import AssistantModel, AssistantReply, AssistantRequest
from app.services.assistant.planner import Planner
from app.services.assistant.wording import TimeFormatter

HISTORY_MESSAGE_COUNT = 12
MILLISECOND = timedelta(milliseconds=1)


def answer_message(
    database: Database, *, model: AssistantModel, user_id: UUID, body: MessageRequest, now: datetime
) -> MessageResponse:
    """Counts the message only when it stores the reply, so a failure or repetition is free."""
    with database.begin_read() as session:
        user = get_signed_in_user(session, user_id)
        if response := find_response(session, user=user, message_id=body.id, now=now):
            return response

        usage.check_message_limit(session, user=user, now=now)
        history = chat.list_recent_messages(session, user_id=user_id, limit=HISTORY_MESSAGE_COUNT)

    planner = Planner(database, user, usage.to_local_time(now, user))
    reply = model.generate_reply(build_request(body, planner, history))

    with database.begin_write() as session:
        user = get_signed_in_user(session, user_id)
        if response := find_response(session, user=user, message_id=body.id, now=now):
            return response

        usage.count_message(session, user=user, now=now)
        messages = store_exchange(session, user_id=user_id, body=body, reply=reply, now=now)
        return build_response(session, user=user, messages=messages, now=now)


def get_reply_id(message_id: UUID) -> UUID:
    return uuid5(message_id, "reply")


def find_response(
    session: Session, *, user: User, message_id: UUID, now: datetime
) -> MessageResponse | None:
    """Returns the stored response if the user has sent `message_id` before."""
    message = session.get(ChatMessage, message_id)
    reply = session.get(ChatMessage, get_reply_id(message_id))
    if message is None and reply is None:
        return None

    if not (message and reply and message.user_id == reply.user_id == user.id):
        raise MessageIdConflictError(f"id={message_id} belongs to another message")
    return build_response(session, user=user, messages=[message, reply], now=now)


def build_request(
    body: MessageRequest, planner: Planner, history: list[ChatMessage]
) -> AssistantRequest:
    choices = history[-1].choices if history else []
    return AssistantRequest(
        text=body.text,
        planner=planner,
        formatter=TimeFormatter(planner.now, body.uses_24_hour_clock),
        history=[ChatMessageRecord.model_validate(message) for message in history],
        choices=[TaskUpdatePayload.model_validate(choice) for choice in choices],
    )


def store_exchange(
    session: Session, *, user_id: UUID, body: MessageRequest, reply: AssistantReply, now: datetime
) -> list[ChatMessage]:
    for action_id in reply.replaced_action_ids:
        actions.discard_if_pending(session, user_id=user_id, action_id=action_id, now=now)

    messages = [
        ChatMessage(id=body.id, user_id=user_id, role="user", text=body.text),
        build_reply_message(reply, user_id=user_id, reply_id=get_reply_id(body.id)),
    ]
    # Devices order the thread by createdAt, so it increases strictly.
    latest = chat.list_recent_messages(session, user_id=user_id, limit=1)
    created_at = max(now, latest[0].created_at + MILLISECOND) if latest else now
    for index, message in enumerate(messages):
        message.created_at = message.updated_at = created_at + index * MILLISECOND

    session.add_all(messages)
    record_ids = [message.id for message in messages]
    add_feed_entries(session, user_ids=[user_id], record_type="chatMessage", record_ids=record_ids)
    return messages


def build_reply_message(reply: AssistantReply, *, user_id: UUID, reply_id: UUID) -> ChatMessage:
    return ChatMessage(
        id=reply_id,
        user_id=user_id,
        role="assistant",
        text=reply.text,
        actions=[actions.build_pending_action(payload) for payload in reply.payloads],
        link=reply.link.model_dump(mode="json") if reply.link else None,
        suggestions=reply.suggestions,
        choices=[choice.model_dump(mode="json") for choice in reply.choices],
    )


def build_response(
    session: Session, *, user: User, messages: list[ChatMessage], now: datetime
) -> MessageResponse:
    records = [ChatMessageRecord.model_validate(message) for message in messages]
    reply = records[-1]
    return MessageResponse(
        **dict(usage.get_usage(session, user=user, now=now)),
        text=reply.text,
        actions=reply.actions,
        link=reply.link,
        suggestions=reply.suggestions,
        messages=records,
    )
