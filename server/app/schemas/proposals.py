"""The actions that the assistant proposes. A creation's record takes the id of its action."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from app.models.tasks import Priority
from app.schemas.base import ApiModel, Instant
from app.schemas.records import Date, ReminderMinutes, Title
from app.schemas.recurrence import RecurrenceRule

ActionState = Literal["pending", "confirmed", "discarded"]


def create_optional_field() -> Any:
    """Returns a field that is left out of the JSON while it is None."""
    return Field(default=None, exclude_if=lambda value: value is None)


class EventPayload(ApiModel):
    title: Title
    start: Instant
    end: Instant
    all_day: bool
    reminder_min: ReminderMinutes | None
    recurrence_rule: RecurrenceRule | None
    recurrence_timezone: str | None


class TaskPayload(ApiModel):
    title: Title
    priority: Priority
    due_date: Date | None
    block_start: Instant | None
    block_end: Instant | None
    estimate_min: int = Field(ge=5, le=1440)
    reminder_min: ReminderMinutes | None
    recurrence_rule: RecurrenceRule | None
    recurrence_timezone: str | None


class TaskChanges(ApiModel):
    """Holds only the fields that the user asked to change."""

    status: Literal["done", "in_progress"] | None = create_optional_field()
    priority: Priority | None = create_optional_field()
    due_date: Date | None = create_optional_field()
    block_start: Instant | None = create_optional_field()
    block_end: Instant | None = create_optional_field()


class TaskUpdatePayload(ApiModel):
    task_id: UUID
    title: Title
    changes: TaskChanges


Payload = EventPayload | TaskPayload | TaskUpdatePayload


class CreateEventAction(ApiModel):
    id: UUID
    type: Literal["create_event"]
    payload: EventPayload
    state: ActionState


class CreateTaskAction(ApiModel):
    id: UUID
    type: Literal["create_task"]
    payload: TaskPayload
    state: ActionState


class UpdateTaskAction(ApiModel):
    id: UUID
    type: Literal["update_task"]
    payload: TaskUpdatePayload
    state: ActionState


ProposedAction = Annotated[
    CreateEventAction | CreateTaskAction | UpdateTaskAction, Field(discriminator="type")
]
