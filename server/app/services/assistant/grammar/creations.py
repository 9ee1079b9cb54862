"""Reads the events and tasks that a message asks to create."""

import re
from dataclasses import replace
from datetime import date, datetime

from app.services.assistant.grammar.clauses import split_clauses
from app.services.assistant.grammar.details import Details, extract_details
from app.services.assistant.grammar.drafts import Draft, Kind, apply_details
from app.services.assistant.grammar.phrase import Phrase, compile_rule
from app.services.assistant.grammar.titles import extract_title, format_title
from app.services.assistant.grammar.vocabulary import (
    CALENDAR,
    ENTRY_NOUN,
    ERRAND_VERB,
    EVENT_NOUN,
    REMIND,
    REMINDER_NOUN,
    TASK_LIST,
    TASK_NOUN,
)

# The first rule that matches decides the kind. With no match, a time makes it an event.
KIND_RULES: tuple[tuple[re.Pattern[str], Kind], ...] = (
    (compile_rule(TASK_NOUN, rf"(?:my|the) {TASK_LIST}|tasks"), "task"),
    (compile_rule(rf"(?:my|the|to|on|in) {CALENDAR}", ENTRY_NOUN, "block|pencil"), "event"),
    (
        compile_rule(r"(?:remind \w+|reminder|alert|remember|forget)(?: \S+){0,3} to|due|by D+"),
        "task",
    ),
    (
        compile_rule(
            rf"^(?:\S+ to |add |and )?{ERRAND_VERB}(?! with| me| an? (?:meeting|appointment))"
        ),
        "task",
    ),
    (compile_rule(EVENT_NOUN, r"schedule|book|reserve|save the date|i will be|i am"), "event"),
    (compile_rule(r"(?:remind \w+|reminded) (?:about|of) .*T+", r"miss .*T+"), "event"),
    (compile_rule(REMIND, r"reminder|(?:need|have) to|must"), "task"),
)
ASKS_FOR_REMINDER = compile_rule(REMIND, REMINDER_NOUN)
VERB_IS_TASK = compile_rule(
    r"(?:remind \w+|reminded|reminder|forget|(?:alert|notify|ping|tell) me|a shout)"
    r"(?: \S+){0,4} to "
    r"(?!(?:add|put|schedule) .*(?:calendar|list))\w+",
    r"^(?:make|book|plan|organi[sz]e) (?:\S+ )?(?:flights?|tickets?|hotel|table|bed|trip)",
)
NAMES_TASK_LIST = compile_rule(rf"{TASK_LIST}")
LIST_SEPARATOR = re.compile(r"\s*[,;](?: and)?\s+|\s+and\s+(?!.*[,;])")

GENERIC_TITLES = {"", "task", "todo", "to-do"}
DEFAULT_EVENT_REMINDER_MIN = 15


def parse_creations(source: str, now: datetime) -> list[Draft]:
    """Returns a draft for each item. An item that has neither title nor date has none."""
    phrases = [Phrase(clause) for clause in split_clauses(source, now.date())]
    stated_details = [extract_details(phrase, now.date()) for phrase in phrases]

    drafts: list[Draft] = []
    shared_dates = next((details.dates for details in stated_details if details.dates), ())
    for phrase, details in zip(phrases, stated_details, strict=True):
        shared_dates = details.dates or shared_dates
        previous = drafts[-1] if drafts else None
        drafts += parse_clause(phrase, inherit_dates(details, shared_dates), now, previous)
    return drafts


def inherit_dates(details: Details, dates: tuple[date, ...]) -> Details:
    """Gives "lunch at 1" the date of "gym tomorrow at 7 and lunch at 1"."""
    return replace(details, dates=dates) if details.start and not details.has_date else details


def parse_clause(
    phrase: Phrase, details: Details, now: datetime, previous: Draft | None
) -> list[Draft]:
    """A clause with no title is another occurrence of the `previous` item."""
    text = phrase.text
    kind = choose_kind(text, details)
    title = extract_title(phrase, keeps_verb=bool(VERB_IS_TASK.search(text)))
    if not details.has_schedule and title.lower() in GENERIC_TITLES:
        return []
    if not title and previous:
        repeated = Draft(previous.kind, previous.title, reminder_min=previous.reminder_min)
        return [apply_details(repeated, details, now)]

    reminder_min = choose_reminder_min(text, kind, details)
    title = title or ("Event" if kind == "event" else "Reminder")
    is_list = kind == "task" and NAMES_TASK_LIST.search(text) and re.search(r"[,;] ", title)
    titles = (
        [format_title(part) for part in LIST_SEPARATOR.split(title) if part] if is_list else [title]
    )
    return [
        apply_details(Draft(kind, title, reminder_min=reminder_min), item_details, now)
        for title in titles
        for item_details in [replace(details, dates=(day,)) for day in details.dates] or [details]
    ]


def choose_reminder_min(text: str, kind: Kind, details: Details) -> int | None:
    if not (ASKS_FOR_REMINDER.search(text) and details.has_schedule):
        return None
    return DEFAULT_EVENT_REMINDER_MIN if kind == "event" and details.has_time else 0


def choose_kind(text: str, details: Details) -> Kind:
    if not details.has_schedule or details.priority:
        return "task"

    default_kind: Kind = "event" if details.has_time or details.last_date else "task"
    return next((kind for rule, kind in KIND_RULES if rule.search(text)), default_kind)
