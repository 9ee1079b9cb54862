from typing import Literal

from app.models.subscription import PlanName, SubscriptionStatus
from app.schemas.base import ApiModel, Instant
from app.schemas.records import Record


class SubscriptionState(ApiModel):
    plan: PlanName
    status: SubscriptionStatus
    period_end: Instant | None
    premium_until: Instant | None


class SubscriptionRecord(SubscriptionState, Record):
    """Has the id of its user."""


class PlanOffer(ApiModel):
    """`price` is per month or per year, in units of the ISO 4217 `currency`."""

    id: Literal["monthly", "annual"]
    price: float
    currency: str
