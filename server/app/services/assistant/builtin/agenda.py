"""Tells what is on the calendar."""

from datetime import date, timedelta

from app.schemas.chat import AppLink
from app.services.assistant.builtin.availability import get_asked_slot
from app.services.assistant.free_time import list_overlapping
from app.services.assistant.grammar.questions import Question
from app.services.assistant.grammar.task_matching import find_title_indexes
from app.services.assistant.model import AssistantReply, AssistantRequest
from app.services.assistant.planner import Agenda, TimedItem
from app.services.assistant.wording import capitalize_first, emphasize, join_phrases

MAX_DAY_ITEM_COUNT = 12
NEXT_ITEM_DAY_COUNT = 31
SEARCH_DAY_COUNT = 366


def describe_agenda(request: AssistantRequest, question: Question) -> AssistantReply:
    days = question.list_dates(request.now.date())
    agenda = request.planner.load_agenda(days[0], days[-1])

    lines = []
    for day in days:
        if phrases := list_day_phrases(request, question, agenda, day):
            day_name = capitalize_first(request.formatter.format_date(day))
            lines.append(f"{day_name}: {join_phrases(phrases, limit=MAX_DAY_ITEM_COUNT)}.")

    text = "\n".join(lines) or describe_empty_agenda(request, question, days)
    return AssistantReply(text, link=AppLink(type="calendar", date=days[0]))


def describe_empty_agenda(request: AssistantRequest, question: Question, days: list[date]) -> str:
    when = request.formatter.format_date_range(days[0], days[-1])
    day_part = question.details.day_part
    if question.details.has_time or (day_part and len(days) > 1):
        when = f"at that time {when}"
    elif day_part:
        when = f"{when} {day_part.name}".replace("today night", "tonight").replace("today", "this")

    is_past = days[-1] < request.now.date()
    return f"You had nothing planned {when}." if is_past else f"You have nothing coming up {when}."


def list_day_phrases(
    request: AssistantRequest, question: Question, agenda: Agenda, day: date
) -> list[str]:
    items = list_overlapping(agenda.timed_items, get_asked_slot(request, question, day))
    phrases = [describe_timed_item(request, item, day) for item in items]
    if question.details.day_part or question.details.has_time:
        return phrases

    all_day_phrases = [
        f"{emphasize(event.title)} all day"
        for event in agenda.all_day_events
        if event.is_in_range(day, day, request.now.tzinfo)
    ]
    listed_ids = {item.record_id for item in items}
    due_tasks = request.planner.list_open_tasks((day, day))
    due_phrases = [
        f"{emphasize(task.title)} (due)" for task in due_tasks if task.id not in listed_ids
    ]
    return [*all_day_phrases, *phrases, *due_phrases]


def describe_timed_item(request: AssistantRequest, item: TimedItem, day: date) -> str:
    formatter, title = request.formatter, emphasize(item.title)
    if formatter.get_local_date(item.start) == day:
        return f"{title} at {formatter.format_time(item.start)}"
    if formatter.get_local_date(item.end) == day:
        return f"{title} until {formatter.format_time(item.end)}"
    return f"{title} all day"


def describe_next_item(request: AssistantRequest, _question: Question) -> AssistantReply:
    today = request.now.date()
    agenda = request.planner.load_agenda(today, today + timedelta(days=NEXT_ITEM_DAY_COUNT))
    item = next((item for item in agenda.timed_items if item.start >= request.now), None)
    if item is None:
        return AssistantReply("You have nothing scheduled in the next month.")
    return describe_start(request, item, subject=f"Next up is {emphasize(item.title)},")


def describe_named_item(request: AssistantRequest, question: Question) -> AssistantReply:
    """Answers "when is ...?" from the coming year's calendar, then from the open tasks."""
    formatter, today = request.formatter, request.now.date()
    first_date = max(question.first_date, today)
    agenda = request.planner.load_agenda(first_date, first_date + timedelta(days=SEARCH_DAY_COUNT))

    items = [item for item in agenda.timed_items if item.end > request.now]
    if indexes := find_title_indexes(question.subject, [item.title for item in items]):
        item = items[indexes[0]]
        return describe_start(request, item, subject=f"{emphasize(item.title)} is")

    tasks = request.planner.list_open_tasks((date.min, date.max))
    dated_titles = [(event.title, event.start.date()) for event in agenda.all_day_events]
    dated_titles += [(task.title, task.due_date) for task in tasks if task.due_date]
    if indexes := find_title_indexes(question.subject, [title for title, _day in dated_titles]):
        title, day = dated_titles[indexes[0]]
        return AssistantReply(f"{emphasize(title)} is planned for {formatter.format_date(day)}.")

    titles = list(request.planner.list_open_task_titles().values())
    if indexes := find_title_indexes(question.subject, titles):
        return AssistantReply(f"{emphasize(titles[indexes[0]])} is on your list, with no due date.")
    return AssistantReply(
        "I couldn't find that in the coming year's calendar or in your open tasks."
    )


def describe_start(request: AssistantRequest, item: TimedItem, *, subject: str) -> AssistantReply:
    formatter = request.formatter
    day = formatter.get_local_date(item.start)
    return AssistantReply(
        f"{subject} {formatter.format_on_date(day)} at {formatter.format_time(item.start)}.",
        link=AppLink(type="calendar", date=day),
    )
