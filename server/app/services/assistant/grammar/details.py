"""Collects everything that a phrase states about an item, apart from its title."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from app.models.tasks import Priority
from app.services.assistant.grammar import durations, times
from app.services.assistant.grammar.dates import extract_dates
from app.services.assistant.grammar.phrase import Mask, Phrase, compile_rule
from app.services.assistant.grammar.repeats import extract_recurrence_rule
from app.services.assistant.grammar.timezones import extract_timezone

PRIORITIES: tuple[Priority, ...] = ("low", "medium", "high")
PRIORITY = compile_rule(
    r"(?:and )?(?:(?:it is|make it|mark it(?: as)?|as|with|to|at|is) )?(?:an? )?(?:"
    r"(?P<low>(?:low(?:est|er)?|no) (?:- )?prio(?:rity)?|priority (?:is |to |: )?low|! low"
    r"|not (?:urgent|important)|no rush)"
    r"|(?P<medium>(?:medium|normal) (?:- )?prio(?:rity)?|priority (?:is |to |: )?(?:medium|normal)"
    r"|! medium)"
    r"|(?P<high>(?:high(?:est|er)?|top) (?:- )?prio(?:rity)?|priority (?:is |to |: )?high|! high"
    r"|(?:very )?urgent(?:ly)?(?! care)|asap|(?:very )?important(?= [^a-z]| task|$)))"
)
ALL_DAY = compile_rule(
    r"(?:as )?(?:an |for )?(?:all (?:- )?day(?: long)?|the (?:whole|entire) day)"
)
UNTIL_DATE = compile_rule(r"(?:until|through|ending(?: on)?) D+")


@dataclass(frozen=True)
class Details:
    """A field is None, empty or false when the phrase does not state it."""

    dates: tuple[date, ...] = ()
    last_date: date | None = None
    start: times.ClockTime | None = None
    end: times.ClockTime | None = None
    day_part: times.DayPart | None = None
    timezone: ZoneInfo | None = None
    offset_min: int | None = None
    duration_min: int | None = None
    is_all_day: bool = False
    recurrence_rule: str | None = None
    reminder_min: int | None = None
    reminder_time: times.ClockTime | None = None
    priority: Priority | None = None

    @property
    def has_time(self) -> bool:
        return self.start is not None or self.offset_min is not None

    @property
    def has_date(self) -> bool:
        return bool(self.dates or self.recurrence_rule or self.day_part)

    @property
    def has_schedule(self) -> bool:
        return self.has_date or self.has_time or self.end is not None


def extract_details(phrase: Phrase, today: date) -> Details:
    """Consumes the details of `phrase`. Each step may rely on the masks of the steps before it."""
    recurrence_rule = extract_recurrence_rule(phrase)
    stated = extract_dates(phrase, today)
    reminder_min = durations.extract_reminder_min(phrase)
    offset_min = durations.extract_offset_min(phrase)
    start, end = times.extract_times(phrase)

    details = Details(
        dates=stated.dates,
        last_date=stated.last_date,
        start=start,
        end=end,
        timezone=extract_timezone(phrase),
        day_part=times.extract_day_part(phrase),
        offset_min=offset_min,
        duration_min=durations.extract_duration_min(phrase),
        is_all_day=phrase.consume_first(ALL_DAY) is not None,
        recurrence_rule=recurrence_rule,
        reminder_min=reminder_min,
        reminder_time=times.extract_reminder_time(phrase),
        priority=extract_priority(phrase),
    )
    return details if details.last_date else add_last_date(phrase, details, today)


def add_last_date(phrase: Phrase, details: Details, today: date) -> Details:
    """Reads "until Friday" and "for 3 weeks", which end a series or an item of several days."""
    can_span_days = details.recurrence_rule or not details.start
    if details.dates and can_span_days and phrase.consume_first(UNTIL_DATE, Mask.DATE):
        dates = () if details.recurrence_rule else (today,)
        return replace(details, dates=dates, last_date=details.dates[0])

    if details.has_date and (duration := durations.extract_calendar_duration(phrase)):
        first_date = details.dates[0] if details.dates else today
        return replace(
            details, last_date=max(first_date + duration - timedelta(days=1), first_date)
        )
    return details


def extract_priority(phrase: Phrase) -> Priority | None:
    match = phrase.consume_first(PRIORITY)
    return next((priority for priority in PRIORITIES if match and match[priority]), None)
