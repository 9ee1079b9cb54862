"""Writes Subscription records. No production route calls this module."""

from datetime import datetime
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.instants import get_current_instant
from app.models.subscription import PlanName, Subscription, SubscriptionStatus
from app.repositories.feed import add_feed_entries
from app.services.plans import compute_premium_until
from app.services.sync.publishing import publish_owned_teams

BILLING_PERIODS = {"monthly": relativedelta(months=1), "annual": relativedelta(years=1)}


def compute_default_period_end(*, plan: PlanName, status: SubscriptionStatus) -> datetime | None:
    if plan == "free":
        return None

    now = get_current_instant()
    return now if status in ("past_due", "expired") else now + BILLING_PERIODS[plan]


def publish_subscription(session: Session, subscription: Subscription) -> None:
    subscription.premium_until = compute_premium_until(subscription)
    subscription.updated_at = get_current_instant()
    session.add(subscription)
    session.flush()

    user_id = subscription.id
    add_feed_entries(session, user_ids=[user_id], record_type="subscription", record_ids=[user_id])
    publish_owned_teams(session, owner_id=user_id)


def set_subscription(
    session: Session,
    *,
    user_id: UUID,
    plan: PlanName,
    status: SubscriptionStatus = "active",
    period_end: datetime | None = None,
    provider_ref: str | None = None,
) -> Subscription:
    """Without `period_end`, a paid-up plan runs for one billing period and any other ends now."""
    subscription = session.get(Subscription, user_id) or Subscription(id=user_id)
    subscription.plan = plan
    subscription.status = status
    subscription.period_end = period_end or compute_default_period_end(plan=plan, status=status)
    subscription.provider_ref = provider_ref or subscription.provider_ref

    publish_subscription(session, subscription)
    return subscription


def expire_subscriptions(session: Session, *, now: datetime) -> None:
    """Only updates the status that users see: `plans.get_plan` does not wait for it."""
    statement = select(Subscription).where(Subscription.premium_until <= now)
    for subscription in session.scalars(statement).all():
        subscription.status = "expired"
        publish_subscription(session, subscription)
