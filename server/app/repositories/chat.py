"""Queries over chat messages and their daily count."""

from datetime import date
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from app.models.chat import AiUsage, ChatMessage


def list_recent_messages(session: Session, *, user_id: UUID, limit: int) -> list[ChatMessage]:
    """Returns the user's last `limit` messages, oldest first."""
    statement = (
        select(ChatMessage)
        .where(ChatMessage.user_id == user_id)
        .order_by(ChatMessage.created_at.desc())
        .limit(limit)
    )
    return list(reversed(session.scalars(statement).all()))


def find_message_with_action(
    session: Session, *, user_id: UUID, action_id: UUID
) -> ChatMessage | None:
    action = func.json_each(ChatMessage.actions).table_valued("value")
    has_action = exists().where(func.json_extract(action.c.value, "$.id") == str(action_id))
    statement = (
        select(ChatMessage)
        .where(ChatMessage.user_id == user_id, has_action)
        .order_by(ChatMessage.created_at.desc())
        .limit(1)
    )
    return session.scalar(statement)


def get_message_count(session: Session, *, user_id: UUID, local_date: date) -> int:
    usage = session.get(AiUsage, (user_id, local_date))
    return usage.message_count if usage else 0


def increment_message_count(session: Session, *, user_id: UUID, local_date: date) -> None:
    message_count = get_message_count(session, user_id=user_id, local_date=local_date) + 1
    session.merge(AiUsage(user_id=user_id, local_date=local_date, message_count=message_count))
    session.flush()
