"""Decides what a message asks for."""

from datetime import date
from enum import Enum, auto

from app.services.assistant.grammar.details import Details, extract_details
from app.services.assistant.grammar.intent_rules import (
    edits,
    questions,
    requests,
    statements,
    topics,
)
from app.services.assistant.grammar.phrase import Phrase


class Intent(Enum):
    CREATE = auto()
    CHANGE = auto()
    DELETE = auto()
    QUESTION = auto()
    PLAN_DAY = auto()
    UNKNOWN = auto()


def read_intent(source: str, today: date) -> Intent:
    """Raises `InvalidDateError` or `InvalidTimeError` if `source` names one that does not exist."""
    phrase = Phrase(source)
    details = extract_details(phrase, today)
    return (
        classify_opening(phrase.text, details)
        or classify_command(phrase.text, details)
        or (Intent.CREATE if is_implied_creation(phrase.text, details, today) else Intent.UNKNOWN)
    )


def classify_opening(text: str, details: Details) -> Intent | None:
    """An opening request settles the intent: "remind me to cancel the gym" deletes nothing."""
    if questions.PLAN_DAY.search(text):
        return Intent.PLAN_DAY
    if questions.RECALL.search(text) or (questions.OVERVIEW.search(text) and not details.has_time):
        return Intent.QUESTION
    if requests.OPENING_REQUEST.search(text):
        return Intent.CREATE
    if requests.OPENING_STRONG_VERB.search(text):
        return Intent.UNKNOWN if is_foreign_request(text, details) else Intent.CREATE
    return None


def classify_command(text: str, details: Details) -> Intent | None:
    is_question = questions.QUESTION.search(text)
    has_later_request = requests.LATER_REQUEST.search(text)

    if is_change(text, details) and (not is_question or text.startswith("check off")):
        return Intent.CHANGE
    if edits.DELETE.search(text) and not is_question:
        return Intent.DELETE
    if has_later_request and not text.startswith(("did ", "have ", "what ")):
        return Intent.UNKNOWN if is_foreign_request(text, details) else Intent.CREATE
    if is_question and not requests.OPENING_VERB.search(text):
        return Intent.QUESTION
    return None


def is_change(text: str, details: Details) -> bool:
    # In "move it from 2 to 4", the old and the new value read as a range.
    has_range = details.end or details.last_date
    if edits.CHANGE.search(text) or (has_range and edits.OPENING_MOVE_VERB.search(text)):
        return True

    is_reprioritized = details.priority and edits.REPRIORITIZE.search(text)
    return bool(edits.COMPLETE.search(text) or is_reprioritized) and not details.has_schedule


def is_foreign_request(text: str, details: Details) -> bool:
    """Detects a request for another kind of assistant, such as "add this song to my playlist"."""
    if topics.PLANNER_TOPIC.search(text):
        return False

    if topics.FOREIGN_COMMAND.search(text):
        return True
    if details.has_schedule and topics.EVENT_TOPIC.search(text):
        return False

    is_likely_plan = details.has_time or requests.OPENING_STRONG_VERB.search(text)
    return bool((topics.DEVICE_TOPIC if is_likely_plan else topics.FOREIGN_TOPIC).search(text))


def is_implied_creation(text: str, details: Details, today: date) -> bool:
    if statements.FEEDBACK.search(text):
        return False

    has_planner_topic = bool(topics.PLANNER_TOPIC.search(text))
    if requests.INDIRECT_REQUEST.search(text) and (has_planner_topic or details.has_schedule):
        return not is_foreign_request(text, details)

    is_errand = bool(requests.OPENING_ERRAND.search(text))
    if requests.OBLIGATION.search(text) or (is_errand and details.has_schedule):
        return not topics.FOREIGN_COMMAND.search(text)
    if is_foreign_request(text, details):
        return False
    if requests.OPENING_VERB.search(text):
        return details.has_schedule or has_planner_topic
    return is_errand or is_planned_statement(text, details, today)


def is_planned_statement(text: str, details: Details, today: date) -> bool:
    """Tells "dentist on Friday" and "I fly on Friday" from "I feel great today"."""
    is_past = any(day < today for day in details.dates) or statements.NOT_A_PLAN.search(text)
    if is_past or not details.has_schedule or not statements.CONTENT_WORD.search(text):
        return False
    if statements.PLAN_MARKER.search(text):
        return True
    if text.endswith("?") or statements.DESCRIPTION.search(text):
        return False
    return details.has_time or not statements.REMARK.search(text)
