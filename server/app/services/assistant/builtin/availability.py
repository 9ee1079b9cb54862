"""Tells when the user is free."""

from dataclasses import replace
from datetime import UTC, date

from app.schemas.chat import AppLink
from app.services.assistant.free_time import Slot, list_free_slots, list_overlapping
from app.services.assistant.grammar.drafts import Draft, apply_details
from app.services.assistant.grammar.questions import Question
from app.services.assistant.model import AssistantReply, AssistantRequest
from app.services.assistant.wording import capitalize_first, emphasize, join_phrases
from app.services.local_time import add_minutes, to_instant

DAY_PART_HOURS = {"morning": (0, 12), "afternoon": (12, 18), "evening": (17, 24), "night": (17, 24)}
DEFAULT_ASKED_MIN = 30
MIN_SLOT_MIN = 15
MAX_DAY_COUNT = 7


def get_asked_slot(request: AssistantRequest, question: Question, day: date) -> Slot:
    """Returns in UTC the part of `day` that `question` is about; today, what is left of it."""
    details, now = replace(question.details, dates=(day,), last_date=None), request.now
    draft = apply_details(Draft("event", ""), details, now)
    if details.has_time and draft.start:
        start = draft.start.astimezone(UTC)
        return Slot(start, add_minutes(start, draft.duration_min or DEFAULT_ASKED_MIN))

    hours = DAY_PART_HOURS[details.day_part.name] if details.day_part else (0, 24)
    start, end = (to_instant(day, hour * 60, now.tzinfo).astimezone(UTC) for hour in hours)
    return Slot(now.astimezone(UTC) if start < now < end else start, end)


def describe_free_time(request: AssistantRequest, question: Question) -> AssistantReply:
    days = question.list_dates(request.now.date())[:MAX_DAY_COUNT]
    describe_day = describe_asked_time if question.details.has_time else describe_free_slots

    lines = [describe_day(request, question, day) for day in days]
    return AssistantReply("\n".join(lines), link=AppLink(type="calendar", date=days[0]))


def describe_asked_time(request: AssistantRequest, question: Question, day: date) -> str:
    formatter = request.formatter
    slot = get_asked_slot(request, question, day)
    first_date, last_date = map(formatter.get_local_date, slot)
    items = list_overlapping(request.planner.load_agenda(first_date, last_date).timed_items, slot)

    when = f"{formatter.format_on_date(first_date)} at {formatter.format_time(slot.start)}"
    if not items:
        return f"You're free {when}."

    phrases = [
        f"{emphasize(item.title)} ({formatter.format_time_range(item.start, item.end)})"
        for item in items
    ]
    return f"{capitalize_first(when)} you have {join_phrases(phrases)}."


def describe_free_slots(request: AssistantRequest, question: Question, day: date) -> str:
    formatter = request.formatter
    slots = list_free_slots(request.planner, day)
    if question.details.day_part:
        asked = get_asked_slot(request, question, day)
        slots = [Slot(max(slot.start, asked.start), min(slot.end, asked.end)) for slot in slots]

    min_duration = question.details.duration_min or MIN_SLOT_MIN
    ranges = [
        formatter.format_time_range(*slot) for slot in slots if slot.duration_min >= min_duration
    ]
    when = capitalize_first(formatter.format_on_date(day))
    return (
        f"{when} you're free {join_phrases(ranges)}."
        if ranges
        else f"{when} there's no free slot that fits."
    )
