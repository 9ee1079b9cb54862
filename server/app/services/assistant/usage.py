"""The daily message limit, counted by the user's own day."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from app.models.user import User
from app.repositories import chat
from app.schemas.chat import UsageResponse
from app.services.assistant.errors import MessageLimitReachedError
from app.services.local_time import get_day_range
from app.services.plans import get_plan


def to_local_time(instant: datetime, user: User) -> datetime:
    return instant.astimezone(ZoneInfo(user.timezone))


def get_usage(session: Session, *, user: User, now: datetime) -> UsageResponse:
    local_now = to_local_time(now, user)
    today = local_now.date()
    limit = get_plan(session, user_id=user.id, now=now).daily_message_limit
    message_count = chat.get_message_count(session, user_id=user.id, local_date=today)

    return UsageResponse(
        remaining_message_count=max(limit - message_count, 0),
        daily_message_limit=limit,
        resets_at=get_day_range(today, today, local_now.tzinfo)[1],
    )


def check_message_limit(session: Session, *, user: User, now: datetime) -> None:
    usage = get_usage(session, user=user, now=now)
    if usage.remaining_message_count == 0:
        raise MessageLimitReachedError(f"dailyMessageLimit={usage.daily_message_limit} is reached")


def count_message(session: Session, *, user: User, now: datetime) -> None:
    """Needs a write session, which makes the check and the increment one step."""
    check_message_limit(session, user=user, now=now)
    local_date = to_local_time(now, user).date()
    chat.increment_message_count(session, user_id=user.id, local_date=local_date)
