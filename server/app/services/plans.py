"""Decides which plan a user is on, and what each plan allows."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from app.models.subscription import Subscription

PAST_DUE_GRACE = timedelta(days=3)


@dataclass(frozen=True)
class Plan:
    is_premium: bool
    team_limit: int
    member_limit: int
    daily_message_limit: int


FREE_PLAN = Plan(is_premium=False, team_limit=1, member_limit=5, daily_message_limit=10)
PREMIUM_PLAN = Plan(is_premium=True, team_limit=10, member_limit=50, daily_message_limit=200)


def compute_premium_until(subscription: Subscription) -> datetime | None:
    """Returns the instant at which `subscription` stops granting Premium, grace included."""
    if subscription.plan == "free" or subscription.status == "expired":
        return None
    if subscription.period_end and subscription.status == "past_due":
        return subscription.period_end + PAST_DUE_GRACE
    return subscription.period_end


def get_premium_until(session: Session, *, user_id: UUID) -> datetime | None:
    subscription = session.get(Subscription, user_id)
    return subscription.premium_until if subscription else None


def select_plan(*, premium_until: datetime | None, now: datetime) -> Plan:
    return PREMIUM_PLAN if premium_until and now < premium_until else FREE_PLAN


def get_plan(session: Session, *, user_id: UUID, now: datetime) -> Plan:
    return select_plan(premium_until=get_premium_until(session, user_id=user_id), now=now)
