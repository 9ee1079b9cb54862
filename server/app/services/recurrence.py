"""Expands RFC 5545 rules in floating wall time, as the app does."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")
# Larger than any change of a UTC offset, so a wall-time range covers its range of instants.
OFFSET_MARGIN = timedelta(days=1)


def list_occurrence_starts(
    *, rule: str, timezone: ZoneInfo, start: datetime, range_start: datetime, range_end: datetime
) -> list[datetime]:
    """Returns the UTC starts of the series in the half-open range."""
    wall_start, first, last = (
        instant.astimezone(timezone).replace(tzinfo=None, fold=0)
        for instant in (start, range_start - OFFSET_MARGIN, range_end + OFFSET_MARGIN)
    )
    wall_times = rrulestr(rule, dtstart=wall_start).between(first, last, inc=True)

    starts = (wall_time.replace(tzinfo=timezone).astimezone(UTC) for wall_time in wall_times)
    return [instant for instant in starts if range_start <= instant < range_end]


def find_first_date(rule: str, earliest_date: date) -> date:
    """Returns the first date from `earliest_date` that has the days of `rule`."""
    parts = [part for part in rule.split(";") if not part.startswith(("INTERVAL", "UNTIL"))]
    midnight = datetime.combine(earliest_date, time())
    return next(iter(rrulestr(";".join(parts), dtstart=midnight))).date()


def anchor_rule(rule: str, first_date: date) -> str:
    """Returns `rule` with explicit days, taken from `first_date` unless its own include it."""
    if ";BY" in rule and find_first_date(rule, first_date) == first_date:
        return rule

    parts = [part for part in rule.split(";") if not part.startswith("BY")]
    days_by_frequency = {
        "FREQ=WEEKLY": [f"BYDAY={WEEKDAY_CODES[first_date.weekday()]}"],
        "FREQ=MONTHLY": [format_month_day(first_date.day)],
        "FREQ=YEARLY": [f"BYMONTH={first_date.month}", format_year_day(first_date)],
    }
    return ";".join([*parts, *days_by_frequency.get(parts[0], [])])


def format_month_day(day: int) -> str:
    """Returns the rule parts for `day`, or for the last day of a month that lacks it."""
    if day <= 28:
        return f"BYMONTHDAY={day}"
    return f"BYMONTHDAY={','.join(map(str, range(28, day + 1)))};BYSETPOS=-1"


def format_year_day(day: date) -> str:
    is_leap_day = (day.month, day.day) == (2, 29)
    return format_month_day(day.day) if is_leap_day else f"BYMONTHDAY={day.day}"


def end_rule_on(rule: str, last_date: date) -> str:
    parts = [part for part in rule.split(";") if not part.startswith("UNTIL")]
    return ";".join([*parts, f"UNTIL={last_date:%Y%m%d}T235959"])
