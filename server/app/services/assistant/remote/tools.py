"""The tools that the model may call, and the validation that turns a call into a payload."""

from abc import ABC, abstractmethod
from dataclasses import replace
from datetime import date, time
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from app.models.tasks import Priority
from app.schemas.proposals import Payload, TaskChanges, TaskUpdatePayload
from app.schemas.records import Title
from app.schemas.recurrence import RecurrenceRule
from app.services.assistant.grammar.drafts import Draft, Kind
from app.services.assistant.model import AssistantRequest
from app.services.assistant.payloads import add_block, build_payload, build_task_draft
from app.services.local_time import to_instant
from app.services.recurrence import anchor_rule, find_first_date


def check_wall_time(value: time) -> time:
    if value.tzinfo:
        raise ValueError("start_time must have no UTC offset")
    return value


LocalDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2199, 12, 31))]
WallTime = Annotated[time, AfterValidator(check_wall_time)]


class ToolArguments(BaseModel, ABC):
    model_config = ConfigDict(extra="forbid")

    date: LocalDate | None = Field(None, description="Local date, YYYY-MM-DD")
    start_time: WallTime | None = Field(None, description="Local time, HH:MM; needs date")
    duration_min: int | None = Field(None, ge=1, le=44_640)
    replaces_action_id: UUID | None = Field(None, description="The pending action that this amends")

    def apply_schedule(self, draft: Draft, request: AssistantRequest) -> Draft:
        if self.start_time and not self.date:
            raise ValueError("start_time needs date")

        day = self.date
        if day and draft.recurrence_rule:
            day = find_first_date(draft.recurrence_rule, day)
            draft = replace(draft, recurrence_rule=anchor_rule(draft.recurrence_rule, day))

        start = None
        if day and self.start_time:
            minute = self.start_time.hour * 60 + self.start_time.minute
            start = to_instant(day, minute, request.now.tzinfo)
        return replace(
            draft, first_date=day, start=start, duration_min=self.duration_min or draft.duration_min
        )

    @abstractmethod
    def build_payload(self, request: AssistantRequest) -> Payload:
        """Raises `ValueError` if the arguments are not valid for this user."""


class CreationArguments(ToolArguments):
    title: Title
    reminder_min: int | None = Field(None, description="Minutes before the start")
    recurrence_rule: RecurrenceRule | None = Field(
        None, description="RRULE value with no COUNT, such as FREQ=WEEKLY;BYDAY=MO; needs date"
    )

    def build_draft(self, kind: Kind, request: AssistantRequest) -> Draft:
        if not self.date and (kind == "event" or self.recurrence_rule):
            raise ValueError("an event or a recurrence_rule needs date")

        draft = Draft(
            kind, self.title, reminder_min=self.reminder_min, recurrence_rule=self.recurrence_rule
        )
        return self.apply_schedule(draft, request)


class CreateEvent(CreationArguments):
    """Propose a calendar event. It needs date. With no start_time it lasts all day."""

    def build_payload(self, request: AssistantRequest) -> Payload:
        return build_payload(self.build_draft("event", request), request.now)


class CreateTask(CreationArguments):
    """Propose a task. date is its due date, and start_time gives it a time block."""

    priority: Priority | None = None

    def build_payload(self, request: AssistantRequest) -> Payload:
        draft = replace(self.build_draft("task", request), priority=self.priority)
        return build_payload(draft, request.now)


class UpdateTask(ToolArguments):
    """Propose to complete, reschedule or reprioritise an open task. Give only what changes."""

    task_id: UUID
    status: Literal["done", "in_progress"] | None = None
    priority: Priority | None = None

    def build_payload(self, request: AssistantRequest) -> Payload:
        task = request.planner.find_open_task(self.task_id)
        if task is None:
            raise ValueError(f"task_id={self.task_id} is not an open task of the user")

        draft = replace(build_task_draft(task, request.now.tzinfo), recurrence_rule=None)
        changes = TaskChanges(status=self.status, priority=self.priority, due_date=self.date)
        changes = add_block(changes, task, self.apply_schedule(draft, request))

        fields = set(changes.model_dump())
        if not fields or not request.planner.can_update_task(
            task, is_status_only=fields == {"status"}
        ):
            raise ValueError(f"fields={fields} is empty or not permitted on task_id={task.id}")
        return TaskUpdatePayload(task_id=task.id, title=task.title, changes=changes)


class PlanDay(BaseModel):
    """Open the app's preview that fits the open tasks into the free time of a day."""

    date: LocalDate | None = None


PROPOSAL_TOOLS: dict[str, type[ToolArguments]] = {
    "create_event": CreateEvent,
    "create_task": CreateTask,
    "update_task": UpdateTask,
}
PLAN_DAY_TOOL = "plan_day"


def list_tool_definitions() -> list[dict[str, Any]]:
    tools: dict[str, type[BaseModel]] = {**PROPOSAL_TOOLS, PLAN_DAY_TOOL: PlanDay}
    return [
        {
            "type": "function",
            "function": {
                "name": name,
                "description": tool.__doc__,
                "parameters": tool.model_json_schema(),
            },
        }
        for name, tool in tools.items()
    ]
