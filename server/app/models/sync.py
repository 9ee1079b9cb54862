from datetime import date
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base
from app.models.columns import UserId


class FeedEntry(Base):
    """Says when a record last changed for a user, in content or in visibility."""

    __tablename__ = "sync_feed"
    __table_args__ = (Index(None, "user_id", "synced_at"), {"sqlite_with_rowid": False})

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    record_type: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    synced_at: Mapped[int]


class FeedClock(Base):
    """One row with the latest `synced_at`, which never decreases even if the system clock does."""

    __tablename__ = "sync_clock"

    id: Mapped[int] = mapped_column(primary_key=True)
    synced_at: Mapped[int]


class ProcessedChange(Base):
    """The outcome of a pushed change; `rejection_code` is null if it was applied."""

    __tablename__ = "sync_change"
    __table_args__ = ({"sqlite_with_rowid": False},)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    change_id: Mapped[str] = mapped_column(primary_key=True)
    rejection_code: Mapped[str | None]
    processed_on: Mapped[date]
