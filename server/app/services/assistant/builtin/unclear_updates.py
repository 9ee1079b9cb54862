"""Explains why a request to change a task gives no card."""

import re
from datetime import timedelta

from app.schemas.chat import AppLink
from app.services.assistant.builtin import fixed_replies
from app.services.assistant.grammar.changes import Change, parse_task_change
from app.services.assistant.grammar.task_matching import find_title_indexes
from app.services.assistant.model import AssistantReply, AssistantRequest
from app.services.assistant.wording import emphasize

EVENT_SEARCH_RANGE = timedelta(days=31)
MAX_PART_COUNT = 4

EVERY_TASK = re.compile(r"all(?: tasks)?|everything", re.IGNORECASE)
CONJUNCTION = re.compile(r" and |, ", re.IGNORECASE)
RESCHEDULE_VERB = re.compile(r"\b(?:resched\w+|postpone|delay|defer|snooze)\b", re.IGNORECASE)


def names_several_tasks(request: AssistantRequest, change: Change, titles: list[str]) -> bool:
    """Detects "all my tasks" and "the report and the slides", unless one title has those words."""
    parts = CONJUNCTION.split(request.text, MAX_PART_COUNT)
    if len(parts) == 1:
        return bool(EVERY_TASK.fullmatch(change.subject))
    if find_title_indexes(change.subject, titles, min_share=1):
        return False

    subjects = [parse_task_change(part, request.now.date()).subject for part in parts]
    return sum(bool(find_title_indexes(subject, titles)) for subject in subjects) > 1


def ask_for_change(request: AssistantRequest, matched_titles: list[str]) -> AssistantReply:
    if len(matched_titles) != 1 or not RESCHEDULE_VERB.search(request.text):
        return fixed_replies.MISSING_CHANGE

    [title] = matched_titles
    return AssistantReply(
        f"Tell me the task and the day together, and I'll move {emphasize(title)}.",
        suggestions=[f"Move {title} to tomorrow", f"Move {title} to next week"],
    )


def describe_missing_task(request: AssistantRequest, change: Change) -> AssistantReply:
    today = request.now.date()
    agenda = request.planner.load_agenda(today, today + EVENT_SEARCH_RANGE)
    events = [
        (item.title, request.formatter.get_local_date(item.start)) for item in agenda.timed_items
    ]
    events += [(event.title, event.start.date()) for event in agenda.all_day_events]

    indexes = find_title_indexes(change.subject, [title for title, _day in events])
    if not indexes:
        return AssistantReply(
            f"I couldn't find an open task like {emphasize(change.subject)}.",
            link=AppLink(type="tasks", date=today),
        )

    title, day = events[indexes[0]]
    return AssistantReply(
        f"{emphasize(title)} is an event, and I can only change tasks. Open it in Calendar.",
        link=AppLink(type="calendar", date=day),
    )
