from datetime import datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from app.models.tasks import Priority, ResponsibilityRole, TaskStatus
from app.schemas.base import Timezone, WireInstant
from app.schemas.records import (
    Date,
    Integer,
    Notes,
    Number,
    Record,
    ReminderMinutes,
    Title,
    TrimmedText,
    WritableFields,
)
from app.schemas.recurrence import RecurrenceRule

MIN_BLOCK_DURATION = timedelta(minutes=5)

Tag = Annotated[TrimmedText, Field(min_length=1, max_length=40)]


def measure_duration(start: str, end: str) -> timedelta:
    return datetime.fromisoformat(end) - datetime.fromisoformat(start)


class TaskFields(WritableFields):
    title: Title
    notes: Notes | None = None
    priority: Priority = "medium"
    status: TaskStatus = "todo"
    completed_at: WireInstant | None = None
    tags: list[Tag] = Field(default_factory=list, max_length=20)

    due_date: Date | None = None
    block_start: WireInstant | None = None
    block_end: WireInstant | None = None
    reminder_min: ReminderMinutes | None = None
    estimate_min: Integer = Field(default=30, ge=5, le=1440)
    recurrence_rule: RecurrenceRule | None = None
    recurrence_timezone: Timezone | None = None
    previous_task_id: UUID | None = None

    team_id: UUID | None = None
    assignee_id: UUID | None = None
    responsibility_role: ResponsibilityRole | None = None


class TaskRecord(TaskFields, Record):
    owner_id: UUID
    assigned_by_id: UUID | None = None
    assigned_at: WireInstant | None = None

    @model_validator(mode="after")
    def check_block(self) -> Self:
        start, end = self.block_start, self.block_end
        if (start is None) != (end is None):
            raise ValueError("blockStart and blockEnd must both be set or both be null")
        if start and end and measure_duration(start, end) < MIN_BLOCK_DURATION:
            raise ValueError("blockEnd must be at least 5 minutes after blockStart")
        return self


class SubtaskFields(WritableFields):
    task_id: UUID
    title: Title
    is_done: StrictBool = False
    position: Number = 0


class SubtaskRecord(SubtaskFields, Record):
    pass


class TaskCommentFields(WritableFields):
    task_id: UUID
    text: TrimmedText = Field(min_length=1, max_length=2000)


class TaskCommentRecord(TaskCommentFields, Record):
    author_id: UUID
