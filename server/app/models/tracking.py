from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, SyncedRecord
from app.models.columns import UserId, build_sparse_index

FocusState = Literal["running", "paused", "finished", "abandoned"]


class WaterLog(SyncedRecord, Base):
    __tablename__ = "water_log"
    __table_args__ = (
        Index(None, "user_id", "logged_at"),
        build_sparse_index("water_log", "deleted_at"),
    )

    user_id: Mapped[UserId]
    amount_ml: Mapped[int]
    logged_at: Mapped[datetime]


class FocusSession(SyncedRecord, Base):
    __tablename__ = "focus_session"
    __table_args__ = (
        Index(None, "user_id", "started_at"),
        build_sparse_index("focus_session", "task_id"),
        build_sparse_index("focus_session", "deleted_at"),
    )

    user_id: Mapped[UserId]
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("task.id", ondelete="SET NULL"))
    planned_min: Mapped[int]
    actual_sec: Mapped[int] = mapped_column(default=0)
    started_at: Mapped[datetime]
    paused_at: Mapped[datetime | None]
    paused_sec: Mapped[int] = mapped_column(default=0)
    state: Mapped[FocusState] = mapped_column(String)
