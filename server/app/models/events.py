from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, SyncedRecord
from app.models.columns import UserId, build_sparse_index

EventSource = Literal["manual", "ai"]


class EventContent:
    """The columns that an exception replaces for one occurrence of its event."""

    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    all_day: Mapped[bool] = mapped_column(default=False)
    reminder_min: Mapped[int | None]
    notes: Mapped[str | None]


class Event(EventContent, SyncedRecord, Base):
    __tablename__ = "event"
    __table_args__ = (
        Index(None, "owner_id", "end"),
        build_sparse_index("event", "owner_id", "recurrence_rule"),
        build_sparse_index("event", "deleted_at"),
    )

    owner_id: Mapped[UserId]
    source: Mapped[EventSource] = mapped_column(String, default="manual")
    recurrence_rule: Mapped[str | None]
    recurrence_timezone: Mapped[str | None]


class EventException(EventContent, SyncedRecord, Base):
    __tablename__ = "event_exception"
    __table_args__ = (build_sparse_index("event_exception", "deleted_at"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("event.id", ondelete="CASCADE"), index=True)
    original_start: Mapped[datetime]
    is_cancelled: Mapped[bool] = mapped_column(default=False)
