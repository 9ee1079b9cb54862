"""Reads a change: to a task that the message names, or to the pending proposal."""

import re
from dataclasses import dataclass, field, replace
from datetime import date, datetime, timedelta
from typing import Literal

from app.services.assistant.grammar import durations, times
from app.services.assistant.grammar.details import PRIORITIES, Details, extract_details
from app.services.assistant.grammar.drafts import Draft, Kind, apply_details
from app.services.assistant.grammar.phrase import Mask, Phrase, compile_rule
from app.services.assistant.grammar.titles import MAX_TITLE_LENGTH, format_title
from app.services.assistant.grammar.vocabulary import CALENDAR, COURTESY, STARTED, TASK_LIST, WISH
from app.services.local_time import count_minutes, get_minute_of_day

Status = Literal["done", "in_progress"]

DEFAULT_REMINDER_MIN = 15
MIN_DURATION_MIN = 5

SHIFT = compile_rule(
    rf"(?:(?P<before>back|forward|earlier|later|up)(?: by)? |by )(?P<prefixed>{durations.LENGTH})"
    rf"|(?P<suffixed>{durations.LENGTH}) (?P<after>later|earlier|sooner)"
)
EXTENSION = compile_rule(
    rf"(?P<suffixed>{durations.CLOCK_LENGTH}) (?:longer|shorter)",
    rf"(?:extend|shorten)(?: it| that)? by (?P<prefixed>{durations.CLOCK_LENGTH})",
)
TARGET_HOUR = compile_rule(
    r"(?:^|(?<=to )|(?<=it )|(?<=that )|(?<=try )|(?<=, )|(?<=X ))"
    rf"(?P<time>{times.BARE_TIME}){times.BEFORE_BOUNDARY}"
)
OLD_VALUE = compile_rule(r"from (?:\S+ ){1,4}?to|(?:instead of|rather than|, not) .*")
POSTPONED_UNTIL = re.compile(r"\b(?:postpone|delay|defer|push|move|snooze|put off)\b.* (until) ")
STATUS = compile_rule(
    rf"(?P<in_progress>in progress|{STARTED})|done|completed?|finish(?:ed)?|did"
    r"|(?:tick|check|cross|mark|scratch)(?= (?:.* )?off)"
)
SCHEDULE_OR_PRIORITY = compile_rule(
    r"(?:move|push|shift|bump|change|extend|shorten) .* "
    r"(?:to|until|back|forward|by)(?! done| complete| in prog)",
    r"resched\w+|postpone|delay|defer|snooze|(?:de)?priorit\w+|urgent$",
)
NEGATION = compile_rule(r"not|never|almost|nearly|half")
RECENT_TIME = compile_rule(r"today|yesterday|earlier|last night|this (?:morning|afternoon|evening)")
PRIORITY_VERB = compile_rule(
    r"(?P<low>deprioriti[sz]e|lower|to low)|(?P<medium>to (?:medium|normal))"
    r"|(?P<high>prioriti[sz]e|raise|to high)"
)
RENAME = re.compile(
    r"\W*(?:(?:actually|no|please)\W+)*(?:(?:call|name|title) it(?! off| a day)"
    r"|rename(?: it| that)?(?: to| as)?"
    r"|change the (?:title|name) to)\s+[\"“']?(?P<title>\w.*?)[\"”'.]?(?: instead)?$",
    re.IGNORECASE,
)
# "with Tom", "it's with Tom and Ann". The capitals tell a name from "with high priority".
COMPANY = re.compile(r"(?i:(?:it'?s )?with) (?P<names>[A-Z][a-z]+(?: and [A-Z][a-z]+)?)\.?")
KIND = compile_rule(r"(?:as |it |to )(?:an? )(?P<kind>task|event)")
REMINDER = compile_rule(
    rf"(?P<removal>no |without an? |remove the )?(?:{durations.REMINDER_NOUN}|remind me)"
)
CHANGE_WORDS = compile_rule(
    rf"{COURTESY}|{WISH}|(?:on|in|from|off|off of) (?:my|the) (?:{CALENDAR}|{TASK_LIST})",
    r"make|set|mark|flag|change|move|push|shift|bump|bring|switch|update|resched\w+|postpone|delay",
    r"defer|try|put|do|give|no|nope|sorry|wait|oops|instead|rather",
    r"(?:how|what) about|i meant?|i said",
    r"it|that|this|is|are|be|been|has|have|already|should|am|i|we|the|my|an?|snooze|raise|lower",
    r"to|for|at|on|as|of|by|with|off|back|until|due|date|time|priority|task",
    r"starts?|better|maybe|only|thanks",
)
YES_NO_QUESTION = compile_rule(r"is|are|am|(?:do|have|should) (?:i|we)")
BACK_REFERENCE = compile_rule(r"it|that|instead")
AMENDMENT_WORDS = compile_rule(r"add|me|one|1|event")


@dataclass(frozen=True)
class Change:
    """`subject` is what remains of the message: the words that name a task, if any."""

    subject: str = ""
    details: Details = field(default_factory=Details)
    shift_min: int = 0
    extension_min: int = 0
    status: Status | None = None
    title: str | None = None
    title_suffix: str = ""
    kind: Kind | None = None
    has_reminder: bool | None = None

    @property
    def is_empty(self) -> bool:
        return self == Change(subject=self.subject)


def parse_task_change(source: str, today: date) -> Change:
    phrase = Phrase(source)
    status = None if SCHEDULE_OR_PRIORITY.search(phrase.text) else phrase.consume_first(STATUS)

    if status and NEGATION.search(phrase.text):
        return Change()
    if status:
        # Other dates stay, because they belong to the title, as in "Friday newsletter".
        phrase.consume_all(RECENT_TIME)
        change = Change(status="in_progress" if status["in_progress"] else "done")
    else:
        change = extract_change(phrase, today)

    phrase.consume_all(CHANGE_WORDS)
    return replace(change, subject=phrase.get_remaining_source())


def parse_amendment(source: str, today: date) -> Change | None:
    """Returns the change if the message states one and names no item, as in "Friday instead"."""
    if rename := RENAME.match(source):
        return Change(title=format_title(rename["title"]))

    if company := COMPANY.fullmatch(source):
        return Change(title_suffix=f" with {company['names']}")

    phrase = Phrase(source)
    if YES_NO_QUESTION.match(phrase.text):
        return None

    change = extract_change(phrase, today)
    if match := phrase.consume_first(KIND):
        change = replace(change, kind="task" if match["kind"] == "task" else "event")
    if match := phrase.consume_first(REMINDER):
        change = replace(change, has_reminder=not match["removal"])

    phrase.consume_all(CHANGE_WORDS)
    phrase.consume_all(AMENDMENT_WORDS)
    return None if change.is_empty or phrase.get_remaining_source() else change


def has_back_reference(source: str) -> bool:
    return bool(BACK_REFERENCE.search(Phrase(source).text))


def extract_change(phrase: Phrase, today: date) -> Change:
    extension_min = extract_extension_min(phrase)
    shift_min = extract_shift_min(phrase)
    phrase.consume_first(OLD_VALUE)
    if match := POSTPONED_UNTIL.search(phrase.text):
        phrase.consume_span(match.span(1))

    details = extract_details(phrase, today)
    if not details.start and (match := phrase.consume_first(TARGET_HOUR, Mask.TIME)):
        details = replace(details, start=times.parse_clock_time(match["time"]))
    if not details.priority and (match := phrase.consume_first(PRIORITY_VERB)):
        details = replace(details, priority=next(name for name in PRIORITIES if match[name]))
    return Change(details=details, shift_min=shift_min, extension_min=extension_min)


def extract_shift_min(phrase: Phrase) -> int:
    match = phrase.consume_first(SHIFT)
    if not match:
        return 0

    minutes = durations.parse_minutes(match["prefixed"] or match["suffixed"])
    is_earlier = (match["before"] or match["after"]) in ("forward", "earlier", "sooner", "up")
    return -minutes if is_earlier else minutes


def extract_extension_min(phrase: Phrase) -> int:
    match = phrase.consume_first(EXTENSION)
    if not match:
        return 0

    minutes = durations.parse_minutes(match["prefixed"] or match["suffixed"])
    return -minutes if "short" in match[0] else minutes


def apply_change(draft: Draft, change: Change, now: datetime) -> Draft:
    title = change.title or (draft.title + change.title_suffix)[:MAX_TITLE_LENGTH]
    draft = replace(draft, title=title, kind=change.kind or draft.kind)
    details = change.details
    if change.has_reminder and details.has_time and draft.start:
        # "Remind me at 2" sets the reminder of an item at 3, and does not move the item.
        reminder_time = apply_details(draft, details, now).start or draft.start
        return replace(draft, reminder_min=max(count_minutes(reminder_time, draft.start), 0))

    if change.has_reminder is not None:
        reminder_min = DEFAULT_REMINDER_MIN if draft.start else 0
        draft = replace(draft, reminder_min=reminder_min if change.has_reminder else None)
    if change.extension_min and draft.duration_min:
        duration_min = max(draft.duration_min + change.extension_min, MIN_DURATION_MIN)
        details = replace(details, duration_min=duration_min)
    if change.shift_min:
        details = add_shifted_start(details, draft, timedelta(minutes=change.shift_min), now)
    return apply_details(draft, details, now)


def add_shifted_start(details: Details, draft: Draft, shift: timedelta, now: datetime) -> Details:
    if draft.start is None:
        return replace(details, dates=((draft.first_date or now.date()) + shift,))

    start = draft.start + shift
    time = times.ClockTime(get_minute_of_day(start), is_ambiguous=False)
    return replace(details, dates=(start.date(),), start=time)
