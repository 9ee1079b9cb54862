from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, SyncedRecord
from app.models.column_types import JsonText
from app.models.columns import UserId, build_sparse_index

Priority = Literal["high", "medium", "low"]
TaskStatus = Literal["todo", "in_progress", "done"]
ResponsibilityRole = Literal["responsible", "reviewer", "supporter"]


class Task(SyncedRecord, Base):
    __tablename__ = "task"
    __table_args__ = (
        Index(None, "owner_id", "status", "due_date"),
        build_sparse_index("task", "owner_id", "block_start"),
        build_sparse_index("task", "owner_id", "completed_at"),
        build_sparse_index("task", "team_id"),
        build_sparse_index("task", "assignee_id"),
        build_sparse_index("task", "assigned_by_id"),
        build_sparse_index("task", "deleted_at"),
    )

    owner_id: Mapped[UserId]
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("team.id", ondelete="CASCADE"))
    assignee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("team_member.id", ondelete="SET NULL")
    )
    assigned_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id", ondelete="SET NULL"))
    assigned_at: Mapped[datetime | None]
    responsibility_role: Mapped[ResponsibilityRole | None] = mapped_column(String)

    title: Mapped[str]
    notes: Mapped[str | None]
    priority: Mapped[Priority] = mapped_column(String, default="medium")
    status: Mapped[TaskStatus] = mapped_column(String, default="todo")
    completed_at: Mapped[datetime | None]
    tags: Mapped[list[str]] = mapped_column(JsonText, default=list)

    due_date: Mapped[date | None]
    block_start: Mapped[datetime | None]
    block_end: Mapped[datetime | None]
    reminder_min: Mapped[int | None]
    estimate_min: Mapped[int] = mapped_column(default=30)
    recurrence_rule: Mapped[str | None]
    recurrence_timezone: Mapped[str | None]

    # Not a foreign key: an occurrence outlives its predecessor.
    previous_task_id: Mapped[UUID | None]


class Subtask(SyncedRecord, Base):
    __tablename__ = "subtask"
    __table_args__ = (build_sparse_index("subtask", "deleted_at"),)

    task_id: Mapped[UUID] = mapped_column(ForeignKey("task.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    is_done: Mapped[bool] = mapped_column(default=False)
    position: Mapped[float]


class TaskComment(SyncedRecord, Base):
    __tablename__ = "task_comment"
    __table_args__ = (build_sparse_index("task_comment", "deleted_at"),)

    task_id: Mapped[UUID] = mapped_column(ForeignKey("task.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[UserId] = mapped_column(index=True)
    text: Mapped[str]
