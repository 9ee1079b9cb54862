"""An event or task in the user's wall time, and how stated details change one."""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from typing import Literal

from app.models.tasks import Priority
from app.services.assistant.grammar import day_halves
from app.services.assistant.grammar.details import Details
from app.services.local_time import add_minutes, count_minutes, get_minute_of_day, to_instant
from app.services.recurrence import anchor_rule, end_rule_on, find_first_date

Kind = Literal["event", "task"]

DAY_PART_MINUTES = {"morning": 9 * 60, "afternoon": 14 * 60, "evening": 18 * 60, "night": 20 * 60}


@dataclass(frozen=True)
class Draft:
    """`start` is in the user's timezone, on `first_date`. Without it, an event lasts all day."""

    kind: Kind
    title: str
    first_date: date | None = None
    last_date: date | None = None
    start: datetime | None = None
    duration_min: int | None = None
    priority: Priority | None = None
    reminder_min: int | None = None
    recurrence_rule: str | None = None


def apply_details(draft: Draft, details: Details, now: datetime) -> Draft:
    """Returns `draft` with what `details` states. `now` is in the user's timezone."""
    stated_now = now.astimezone(details.timezone or now.tzinfo)
    scheduled = apply_length(apply_start(draft, details, stated_now), details, previous=draft)
    if scheduled.start:
        start = scheduled.start.astimezone(now.tzinfo)
        scheduled = replace(scheduled, first_date=start.date(), start=start)

    return replace(
        scheduled,
        priority=details.priority or draft.priority,
        reminder_min=resolve_reminder_min(scheduled, details),
        recurrence_rule=resolve_rule(scheduled, details),
    )


def apply_start(draft: Draft, details: Details, now: datetime) -> Draft:
    if details.offset_min is not None:
        start = add_minutes(now, details.offset_min).replace(second=0, microsecond=0)
        return replace(draft, first_date=start.date(), start=start)

    day = get_stated_date(details, now) or draft.first_date
    minute = resolve_minute(draft, details, day, now)
    if day is None and (minute is not None or details.recurrence_rule):
        has_passed = minute is not None and minute < get_minute_of_day(now)
        day = now.date() + timedelta(days=has_passed)
    if day and details.recurrence_rule:
        day = find_first_date(details.recurrence_rule, day)

    if day is None or minute is None:
        return replace(draft, first_date=day, start=None)
    start = to_instant(day, minute, now.tzinfo)
    return replace(draft, first_date=start.date(), start=start)


def get_stated_date(details: Details, now: datetime) -> date | None:
    if details.dates:
        return details.dates[0]
    return now.date() if details.day_part and details.day_part.is_today else None


def resolve_minute(draft: Draft, details: Details, day: date | None, now: datetime) -> int | None:
    if details.is_all_day:
        return None

    if details.start:
        window = get_default_window(draft, details, day, now)
        return day_halves.resolve_start_minute(
            details.start, details, title=draft.title, default_window=window
        )

    if details.day_part:
        minute = DAY_PART_MINUTES[details.day_part.name]
        next_half_hour = min(get_minute_of_day(now) // 30 * 30 + 30, day_halves.DAY_MIN - 1)
        return max(minute, next_half_hour) if day == now.date() else minute

    if details.end and not draft.start:
        # With no start to follow, "until 5" is a deadline.
        return day_halves.resolve_in_window(details.end, day_halves.OFFICE_WINDOW)
    return get_minute_of_day(draft.start) if draft.start else None


def get_default_window(draft: Draft, details: Details, day: date | None, now: datetime) -> int:
    """Returns the start of the 12 hours in which an hour with no other context falls."""
    if draft.start:
        return min(max(get_minute_of_day(draft.start) - 360, 300), day_halves.HALF_DAY_MIN)

    is_open_dated = not (
        day or details.recurrence_rule or day_halves.OFFICE_TITLE.search(draft.title)
    )
    if day == now.date() or is_open_dated:
        return min(max(get_minute_of_day(now), day_halves.OFFICE_WINDOW), day_halves.HALF_DAY_MIN)
    return day_halves.OFFICE_WINDOW


def apply_length(draft: Draft, details: Details, *, previous: Draft) -> Draft:
    last_date = None if details.recurrence_rule else details.last_date
    if previous.last_date and previous.first_date and draft.first_date and not last_date:
        last_date = previous.last_date + (draft.first_date - previous.first_date)

    duration_min = details.duration_min or draft.duration_min
    if draft.start and details.end and (details.start or details.day_part or previous.start):
        end_minute = day_halves.resolve_end_minute(details.end, get_minute_of_day(draft.start))
        if last_date:
            end_minute %= day_halves.DAY_MIN
        end = to_instant(last_date or draft.start.date(), end_minute, draft.start.tzinfo)
        duration_min = count_minutes(draft.start, end)
    elif draft.start and last_date:
        duration_min = (last_date - draft.start.date()).days * day_halves.DAY_MIN + 60

    return replace(draft, last_date=None if draft.start else last_date, duration_min=duration_min)


def resolve_reminder_min(draft: Draft, details: Details) -> int | None:
    if details.reminder_time and draft.start:
        lead_min = get_minute_of_day(draft.start) - details.reminder_time.minute_of_day
        is_ambiguous = details.reminder_time.is_ambiguous
        return lead_min % (day_halves.HALF_DAY_MIN if is_ambiguous else day_halves.DAY_MIN)
    return draft.reminder_min if details.reminder_min is None else details.reminder_min


def resolve_rule(draft: Draft, details: Details) -> str | None:
    rule = details.recurrence_rule or draft.recurrence_rule
    if not rule or not draft.first_date:
        return None

    rule = anchor_rule(rule, draft.first_date)
    if details.recurrence_rule and details.last_date:
        return end_rule_on(rule, max(details.last_date, draft.first_date))
    return rule
