"""Turns a match of a rule in `date_rules` into a date, by the names of the match's groups."""

import re
from collections.abc import Callable
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from app.services.assistant.grammar.calendar_words import (
    build_date,
    get_next_weekday,
    get_nth_weekday,
    get_week_start,
    list_next_dates,
    parse_month,
    parse_weekday,
)
from app.services.assistant.grammar.durations import parse_calendar_length
from app.services.assistant.grammar.holidays import get_next_holiday

# A resolver returns None for a date that does not exist.
Resolver = Callable[[re.Match[str], date], date | None]

FRIDAY, SATURDAY = 4, 5
DAY_OFFSETS = {"yesterday": -1, "tomorrow": 1}
PERIOD_OFFSETS = {"last": -1, "next": 1, "following": 1}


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


def resolve_month_start(match: re.Match[str], today: date) -> date:
    return list_next_dates(today, day=1, month=parse_month(match["month"]))[0]


def resolve_day_of_month(match: re.Match[str], today: date) -> date | None:
    dates = list_next_dates(today, day=int(match["day"]))
    weekday = match.groupdict().get("weekday")
    if weekday:
        dates = [day for day in dates if day.weekday() == parse_weekday(weekday)]
    return next(iter(dates), None)


def get_month_start(which: str | None, today: date) -> date:
    offset = 1 if which and which.endswith("coming") else PERIOD_OFFSETS.get(which or "", 0)
    return today + relativedelta(months=offset, day=1)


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
