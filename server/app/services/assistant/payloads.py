"""Converts between drafts, which are in wall time, and the payloads of proposed actions."""

from dataclasses import replace
from datetime import UTC, datetime, tzinfo

from app.models.tasks import Task
from app.schemas.proposals import EventPayload, TaskChanges, TaskPayload
from app.services.assistant.grammar.drafts import Draft
from app.services.local_time import add_minutes, count_minutes, to_instant

DEFAULT_EVENT_MIN = 60
DEFAULT_TASK_MIN = 30
MIN_BLOCK_MIN = 5


def build_payload(draft: Draft, now: datetime) -> EventPayload | TaskPayload:
    """Raises `ValidationError` if a value of `draft` exceeds a limit of the record."""
    recurrence_timezone = str(now.tzinfo) if draft.recurrence_rule else None
    if draft.kind == "task":
        return build_task_payload(draft, recurrence_timezone)

    if draft.start:
        start = draft.start
        end = add_minutes(start, draft.duration_min or DEFAULT_EVENT_MIN)
    else:
        start = to_instant(draft.first_date or now.date(), 0, UTC)
        end = to_instant(draft.last_date or start.date(), 0, UTC)

    return EventPayload(
        title=draft.title,
        start=start,
        end=end,
        all_day=draft.start is None,
        reminder_min=draft.reminder_min,
        recurrence_rule=draft.recurrence_rule,
        recurrence_timezone=recurrence_timezone,
    )


def build_task_payload(draft: Draft, recurrence_timezone: str | None) -> TaskPayload:
    duration_min = get_block_min(draft)
    return TaskPayload(
        title=draft.title,
        priority=draft.priority or "medium",
        due_date=draft.last_date or draft.first_date,
        block_start=draft.start,
        block_end=add_minutes(draft.start, duration_min) if draft.start else None,
        estimate_min=duration_min,
        # A task's reminder counts back from its block.
        reminder_min=draft.reminder_min if draft.start else None,
        recurrence_rule=draft.recurrence_rule,
        recurrence_timezone=recurrence_timezone,
    )


def get_block_min(draft: Draft) -> int:
    return max(draft.duration_min or DEFAULT_TASK_MIN, MIN_BLOCK_MIN)


def build_event_draft(event: EventPayload, timezone: tzinfo | None) -> Draft:
    draft = Draft(
        "event", event.title, reminder_min=event.reminder_min, recurrence_rule=event.recurrence_rule
    )
    if event.all_day:
        last_date = event.end.date() if event.end > event.start else None
        return replace(draft, first_date=event.start.date(), last_date=last_date)
    return add_time_range(draft, event.start, event.end, timezone)


def build_task_draft(task: TaskPayload | Task, timezone: tzinfo | None) -> Draft:
    draft = Draft(
        "task",
        task.title,
        first_date=task.due_date,
        duration_min=task.estimate_min,
        priority=task.priority,
        reminder_min=task.reminder_min,
        recurrence_rule=task.recurrence_rule,
    )
    if task.block_start and task.block_end:
        return add_time_range(draft, task.block_start, task.block_end, timezone)
    return draft


def add_time_range(draft: Draft, start: datetime, end: datetime, timezone: tzinfo | None) -> Draft:
    local_start = start.astimezone(timezone)
    duration_min = count_minutes(start, end)
    return replace(
        draft, first_date=local_start.date(), start=local_start, duration_min=duration_min
    )


def add_block(changes: TaskChanges, task: Task, draft: Draft) -> TaskChanges:
    """Returns `changes` with the block of `draft`, and its date if the task is due before it."""
    if draft.start is None:
        return changes

    due_date = changes.due_date
    if due_date or task.due_date is None or task.due_date < draft.start.date():
        due_date = draft.start.date()

    end = add_minutes(draft.start, get_block_min(draft))
    block = {"due_date": due_date, "block_start": draft.start, "block_end": end}
    return TaskChanges.model_validate(dict(changes) | block)
