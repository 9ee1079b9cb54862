"""The forms of a single date, each a pattern with the function that resolves it."""

import re
from collections.abc import Callable
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from app.services.assistant.grammar.calendar_words import (
    MONTH,
    ORDINAL_SUFFIX,
    WEEKDAY,
    build_date,
    get_next_weekday,
    get_nth_weekday,
    get_week_start,
    list_next_dates,
    parse_month,
    parse_weekday,
)
from app.services.assistant.grammar.durations import (
    APPROXIMATELY,
    CALENDAR_LENGTH,
    parse_calendar_length,
)
from app.services.assistant.grammar.holidays import HOLIDAY, get_next_holiday
from app.services.assistant.grammar.phrase import compile_rule

# A resolver returns None for a date that does not exist.
Resolver = Callable[[re.Match[str], date], date | None]

FRIDAY, SATURDAY = 4, 5
DAY_OFFSETS = {"yesterday": -1, "tomorrow": 1}
PERIOD_OFFSETS = {"last": -1, "next": 1, "following": 1}

NOT_A_QUANTITY = r"(?! (?:am|pm|oclock|hour|minute|(?:15|[2-5]\d) [ap]m)\b)"
DAY = rf"(?P<day>[0-3]?\d){ORDINAL_SUFFIX}?"
ORDINAL_DAY = rf"(?P<day>[0-3]?\d){ORDINAL_SUFFIX}"
YEAR = (
    r"(?:(?: ,| of| in| -)? (?P<year>20\d\d|20 [2-9]\d|2 thousand(?: and)? \d\d|(?:next|this) year)"
    rf"{NOT_A_QUANTITY})?"
)
WEEKDAY_PREFIX = rf"(?:(?:this |next |coming ){{0,2}}(?P<weekday>{WEEKDAY})(?: ,)? )?"
WHICH = r"(?:the )?(?P<which>this coming|this|next|last|coming|upcoming|following)"
# What may follow an ordinal that is a day, as opposed to "the 3rd floor".
AFTER_DAY = (
    r"(?= (?:[^a-z]|at|from|to|and|for|with|in|on|by|please|about|that|as|so|i|is|it|we|until"
    r"|through|around|between|before|instead|called|remind|add|put|my|morning|afternoon|evening"
    r"|noon|of (?:the|this) month)\b| [^a-z]|$)"
)
NOT_A_RANK = (
    r"(?! (?:floor|street|st|avenue|ave|and \w+$|level|hole|page|grade|birthday|anniversary|day of"
    r"|draft|chapter|round|edition|row|train|flight|try|attempt)\b)"
)


def parse_year(text: str, today: date) -> int:
    if text.endswith("year"):
        return today.year + text.startswith("next")
    return 2000 + int(text[-2:])


def resolve_month_day(match: re.Match[str], today: date) -> date | None:
    month = int(match["month"]) if match["month"].isdigit() else parse_month(match["month"])
    day = int(match["day"])
    if month > 12:
        month, day = day, month

    if match["year"]:
        return build_date(parse_year(match["year"], today), month, day)
    return next(iter(list_next_dates(today, day=day, month=month)), None) if month else None


def resolve_day_of_month(match: re.Match[str], today: date) -> date | None:
    dates = list_next_dates(today, day=int(match["day"]))
    weekday = match.groupdict().get("weekday")
    if weekday:
        dates = [day for day in dates if day.weekday() == parse_weekday(weekday)]
    return next(iter(dates), None)


def get_month_start(which: str | None, today: date) -> date:
    return today + relativedelta(months=PERIOD_OFFSETS.get(which or "", 0), day=1)


def resolve_day_of_relative_month(match: re.Match[str], today: date) -> date | None:
    month_start = get_month_start(match["which"], today)
    return build_date(month_start.year, month_start.month, int(match["day"]))


def resolve_day_in_month(match: re.Match[str], today: date) -> date:
    """Resolves "the last Friday of May" and "the end of next month"."""
    if match["month"]:
        month_start = today.replace(month=parse_month(match["month"]), day=1)
    else:
        month_start = get_month_start(match["which"], today)

    day = get_day_in_month(match, month_start)
    if day >= today:
        return day
    return get_day_in_month(match, month_start + relativedelta(months=12 if match["month"] else 1))


def get_day_in_month(match: re.Match[str], month_start: date) -> date:
    position = -1 if match["position"] in ("last", "end") else 1
    if match["position"][0].isdigit():
        position = int(match["position"][0])

    if match["weekday"]:
        return get_nth_weekday(month_start, parse_weekday(match["weekday"]), position)
    return month_start + relativedelta(day=31 if position == -1 else position)


def resolve_offset(match: re.Match[str], today: date) -> date:
    day = today + parse_calendar_length(match["length"])
    weekday = match["weekday"] or match["later_weekday"]
    return get_week_start(day) + timedelta(days=parse_weekday(weekday)) if weekday else day


def resolve_weekday(match: re.Match[str], today: date) -> date:
    weekday = parse_weekday(match["weekday"]) if match["weekday"] != "weekend" else SATURDAY
    which = match["which"] or ""

    if which == "last":
        return get_next_weekday(today - timedelta(days=7), weekday)
    if which in PERIOD_OFFSETS:
        return get_week_start(today) + timedelta(days=7 + weekday)
    return get_next_weekday(today + timedelta(days=0 if which == "this" else 1), weekday)


def resolve_weekday_after_next(match: re.Match[str], today: date) -> date:
    weekday = 0 if match["weekday"] == "week" else parse_weekday(match["weekday"])
    return get_week_start(today) + timedelta(days=14 + weekday)


def resolve_named_day(match: re.Match[str], today: date) -> date:
    return today + timedelta(days=DAY_OFFSETS.get(match[0].removesuffix("'s"), 0))


def resolve_period(match: re.Match[str], today: date) -> date:
    """Resolves "next week" to its first day, and "this week" or "end of the week" to its Friday."""
    offset = PERIOD_OFFSETS.get(match["which"] or "", 0)
    if match["period"] == "month":
        return today + relativedelta(months=offset, day=1 if offset else 31)

    week_start = get_week_start(today) + timedelta(weeks=offset)
    if offset and not match["end"]:
        return week_start
    return max(today, week_start + timedelta(days=FRIDAY))


def resolve_holiday(match: re.Match[str], today: date) -> date:
    return get_next_holiday(match["holiday"], today)


# In order of precedence: a rule cannot match text that an earlier rule matched.
DATE_FORMS: tuple[tuple[str, Resolver], ...] = (
    (r"(?P<year>20\d\d)[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)", resolve_month_day),
    (
        r"(?:the )?(?P<position>[1-4](?:st|nd|rd|th)(?= \w*day)|last|end|beginning|start)"
        rf"(?: day| (?P<weekday>{WEEKDAY}))? (?:of|in) "
        rf"(?:(?P<month>{MONTH})|(?:{WHICH} |the )?month)",
        resolve_day_in_month,
    ),
    (
        rf"{WEEKDAY_PREFIX}(?:the )?{ORDINAL_DAY}(?: day)?(?: of| in)? (?P<month>{MONTH}){YEAR}",
        resolve_month_day,
    ),
    (
        rf"{WEEKDAY_PREFIX}(?:this |next )?(?P<month>{MONTH})(?: the| [.-])? {DAY}"
        rf"{NOT_A_QUANTITY}{YEAR}",
        resolve_month_day,
    ),
    (rf"{WEEKDAY_PREFIX}(?:the )?{DAY}(?: of| -)? (?P<month>{MONTH}){YEAR}", resolve_month_day),
    (
        rf"{WEEKDAY_PREFIX}(?P<month>[0-3]?\d)(?:/|[-.](?=\d+[-.]))(?P<day>[0-3]?\d)"
        r"(?:[-/.](?P<year>(?:20)?\d\d))?(?<!24/7)(?! (?:hour|of|cup|inch))",
        resolve_month_day,
    ),
    (
        rf"{WEEKDAY_PREFIX}(?:the )?{ORDINAL_DAY}(?: of)? {WHICH} month",
        resolve_day_of_relative_month,
    ),
    (rf"{WHICH} month(?: on)?(?: the)? {ORDINAL_DAY}", resolve_day_of_relative_month),
    (
        rf"(?:this |next )?(?P<weekday>{WEEKDAY})(?: ,)? (?:the |(?=\d+{ORDINAL_SUFFIX})"
        rf"|(?=(?:1[3-9]|[23]\d)(?: at|$))){DAY}{NOT_A_QUANTITY}",
        resolve_day_of_month,
    ),
    (
        rf"(?:(?P<weekday>{WEEKDAY}) )?(?:(?:in|within|after) {APPROXIMATELY}"
        rf"|(?={CALENDAR_LENGTH} (?:from now|later)))(?P<length>{CALENDAR_LENGTH})"
        r"(?! (?:from|after|before) (?!now|today|\d))(?: from now| from today| later|(?: ')? time)?"
        rf"(?: on (?P<later_weekday>{WEEKDAY}))?",
        resolve_offset,
    ),
    (rf"(?:the )?(?P<weekday>{WEEKDAY}|week) after next", resolve_weekday_after_next),
    (rf"(?P<weekday>{WEEKDAY})(?: of| ,| in)? {WHICH} week", resolve_weekday),
    (rf"{WHICH} week(?:'s| on| ,)? (?P<weekday>{WEEKDAY})", resolve_weekday),
    (
        rf"(?:(?<=on )|(?<=by )|(?<=before )|(?<=after )|(?<=until ))(?P<holiday>{HOLIDAY})",
        resolve_holiday,
    ),
    (r"today|tomorrow|yesterday", resolve_named_day),
    (rf"(?:{WHICH} )?(?<!good )(?<!black )(?P<weekday>{WEEKDAY})", resolve_weekday),
    (
        rf"(?:the |(?<=on )|(?<=by )){ORDINAL_DAY}{AFTER_DAY}(?: of the month)?",
        resolve_day_of_month,
    ),
    (rf"(?<=on )(?<!1 on )(?:the )?{ORDINAL_DAY}{NOT_A_RANK}", resolve_day_of_month),
    (rf"(?<=on )(?<!1 on )(?:the )?{DAY}(?= at| [,.]|$)", resolve_day_of_month),
    (rf"(?:{WHICH}|(?:over|at|on|for) the) (?P<weekday>weekend)", resolve_weekday),
    (
        rf"(?P<end>(?:the )?end of (?:the )?)?(?:{WHICH} |(?(end)|(?!)))(?P<period>week|month)",
        resolve_period,
    ),
    (r"(?:the )?end of (?:the )?day|eod", resolve_named_day),
)

# Tried only when no form above matches, because each can also be part of a title.
FALLBACK_DATE_FORMS: tuple[tuple[str, Resolver], ...] = (
    (r"(?:today|tomorrow)'s", resolve_named_day),
    (rf"(?:{WHICH} )?(?P<weekday>{WEEKDAY})'s", resolve_weekday),
    (rf"(?:for|this|next) (?P<holiday>{HOLIDAY})(?= [^a-z]| at| to| on| in|$)", resolve_holiday),
)

DATE_RULES = [(compile_rule(pattern), resolve) for pattern, resolve in DATE_FORMS]
FALLBACK_DATE_RULES = [(compile_rule(pattern), resolve) for pattern, resolve in FALLBACK_DATE_FORMS]
