import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, SyncedRecord
from app.models.column_types import JsonText
from app.models.columns import UserId, build_sparse_index

Colour = Literal["green", "violet", "teal", "orange", "blue", "red", "amber"]

CategoryId = Annotated[
    UUID | None, mapped_column(ForeignKey("category.id", ondelete="SET NULL"), index=True)
]


class Category(SyncedRecord, Base):
    __tablename__ = "category"
    __table_args__ = (build_sparse_index("category", "deleted_at"),)

    user_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    colour: Mapped[Colour] = mapped_column(String)


class Goal(SyncedRecord, Base):
    __tablename__ = "goal"
    __table_args__ = (build_sparse_index("goal", "deleted_at"),)

    user_id: Mapped[UserId] = mapped_column(index=True)
    category_id: Mapped[CategoryId]
    title: Mapped[str]
    target: Mapped[float]
    current: Mapped[float] = mapped_column(default=0)
    unit: Mapped[str] = mapped_column(default="")
    deadline: Mapped[datetime.date | None]


class Habit(SyncedRecord, Base):
    __tablename__ = "habit"
    __table_args__ = (build_sparse_index("habit", "deleted_at"),)

    user_id: Mapped[UserId] = mapped_column(index=True)
    category_id: Mapped[CategoryId]
    title: Mapped[str]
    days_of_week: Mapped[list[int]] = mapped_column(JsonText)
    schedule_history: Mapped[list[dict[str, Any]]] = mapped_column(JsonText)
    reminder_time: Mapped[str | None]
    current_streak: Mapped[int] = mapped_column(default=0)
    best_streak: Mapped[int] = mapped_column(default=0)
    streak_expiry_date: Mapped[datetime.date | None]


class HabitCheck(SyncedRecord, Base):
    __tablename__ = "habit_check"
    __table_args__ = (
        Index(None, "habit_id", "date"),
        build_sparse_index("habit_check", "deleted_at"),
    )

    habit_id: Mapped[UUID] = mapped_column(ForeignKey("habit.id", ondelete="CASCADE"))
    date: Mapped[datetime.date]
    is_skipped: Mapped[bool] = mapped_column(default=False)
