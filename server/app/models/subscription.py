from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PulledRecord

PlanName = Literal["free", "monthly", "annual"]
SubscriptionStatus = Literal["active", "past_due", "canceled", "expired"]


class Subscription(PulledRecord, Base):
    """Has the id of its user. A user without a row is on the free plan."""

    __tablename__ = "subscription"

    id: Mapped[UUID] = mapped_column(
        ForeignKey("user.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    plan: Mapped[PlanName] = mapped_column(String)
    status: Mapped[SubscriptionStatus] = mapped_column(String)
    period_end: Mapped[datetime | None]
    provider_ref: Mapped[str | None]

    # Derived from the columns above by `plans.compute_premium_until` at each write.
    premium_until: Mapped[datetime | None]
