from typing import Literal
from uuid import UUID

from app.models.subscription import PlanName, SubscriptionStatus
from app.schemas.base import ApiModel, Instant


class SubscriptionState(ApiModel):
    plan: PlanName
    status: SubscriptionStatus
    period_end: Instant | None
    premium_until: Instant | None


class SubscriptionRecord(SubscriptionState):
    id: UUID
    created_at: Instant
    updated_at: Instant
    deleted_at: Instant | None


class PlanOffer(ApiModel):
    """`price` is per month or per year, in units of the ISO 4217 `currency`."""

    id: Literal["monthly", "annual"]
    price: float
    currency: str
