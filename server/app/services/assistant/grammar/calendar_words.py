"""Names of weekdays and months, and the calendar arithmetic that resolves them."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

# In the order of `date.weekday()`.
WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
MONTH_PREFIXES = (
    *("jan", "feb", "mar", "apr", "may", "jun"),
    *("jul", "aug", "sep", "oct", "nov", "dec"),
)

# "sat" and "sun" are ordinary words too, so they count only in the position of a date.
WEEKDAY = (
    rf"(?:{'|'.join(WEEKDAY_NAMES)}"
    r"|(?:(?<=on )|(?<=next )|(?<=this )|(?<=every ))(?:sat|sun)|(?<!the )(?:sat|sun)(?= at| \d))"
)
MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
ORDINAL_SUFFIX = r"(?: ?(?:st|nd|rd|th))"

# The longest gap between two occurrences of 29 February.
SEARCH_MONTH_COUNT = 8 * 12


def parse_weekday(name: str) -> int:
    return [weekday[:3] for weekday in WEEKDAY_NAMES].index(name[:3])


def parse_month(name: str) -> int:
    return MONTH_PREFIXES.index(name[:3]) + 1


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def get_next_weekday(first_date: date, weekday: int) -> date:
    """Returns the first date on or after `first_date` that falls on `weekday`."""
    return first_date + timedelta(days=(weekday - first_date.weekday()) % 7)


def get_nth_weekday(month_start: date, weekday: int, position: int) -> date:
    """Returns the month's `weekday` number `position`, counted from 1; -1 is the last."""
    if position == -1:
        return get_next_weekday(month_start + relativedelta(months=1, days=-7), weekday)
    return get_next_weekday(month_start, weekday) + timedelta(weeks=position - 1)


def list_next_dates(today: date, *, day: int, month: int | None = None) -> list[date]:
    """Returns the coming dates with this `day` of the month and, if given, this `month`."""
    dates = []
    for month_offset in range(SEARCH_MONTH_COUNT if month else 15):
        year_offset, month_index = divmod(today.month - 1 + month_offset, 12)
        if month in (None, month_index + 1):
            candidate = build_date(today.year + year_offset, month_index + 1, day)
            if candidate and candidate >= today:
                dates.append(candidate)
    return dates


def build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None
