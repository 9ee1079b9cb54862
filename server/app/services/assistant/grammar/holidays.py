"""Dates named by a holiday. Those that differ by country follow the United States."""

import re
from collections.abc import Callable
from datetime import date, timedelta

from dateutil.easter import easter

from app.services.assistant.grammar.calendar_words import get_nth_weekday

MONDAY, THURSDAY, SUNDAY = 0, 3, 6

# Pattern of the name -> its date in a given year. A longer name precedes its prefix.
HOLIDAYS: dict[str, Callable[[int], date]] = {
    r"new year'?s? eve": lambda year: date(year, 12, 31),
    r"new year'?s?(?: day)?": lambda year: date(year, 1, 1),
    r"(?:mlk|martin luther king) day": lambda year: get_nth_weekday(date(year, 1, 1), MONDAY, 3),
    r"valentine'?s?(?: day)?": lambda year: date(year, 2, 14),
    r"(?:st|saint) patrick'?s? day": lambda year: date(year, 3, 17),
    r"good friday": lambda year: easter(year) - timedelta(days=2),
    r"easter monday": lambda year: easter(year) + timedelta(days=1),
    r"easter(?: sunday| day)?": easter,
    r"mother'?s? day": lambda year: get_nth_weekday(date(year, 5, 1), SUNDAY, 2),
    r"memorial day": lambda year: get_nth_weekday(date(year, 5, 1), MONDAY, -1),
    r"father'?s? day": lambda year: get_nth_weekday(date(year, 6, 1), SUNDAY, 3),
    r"independence day": lambda year: date(year, 7, 4),
    r"labou?r day": lambda year: get_nth_weekday(date(year, 9, 1), MONDAY, 1),
    r"halloween": lambda year: date(year, 10, 31),
    r"veteran'?s? day": lambda year: date(year, 11, 11),
    r"thanksgiving(?: day)?": lambda year: get_nth_weekday(date(year, 11, 1), THURSDAY, 4),
    r"black friday": lambda year: get_nth_weekday(date(year, 11, 1), THURSDAY, 4) + timedelta(1),
    r"(?:christmas|xmas) eve": lambda year: date(year, 12, 24),
    r"(?:christmas|xmas)(?: day)?": lambda year: date(year, 12, 25),
    r"boxing day": lambda year: date(year, 12, 26),
}
HOLIDAY = f"(?:{'|'.join(HOLIDAYS)})"


def get_next_holiday(name: str, today: date) -> date:
    get_date = next(value for pattern, value in HOLIDAYS.items() if re.fullmatch(pattern, name))
    this_year_date = get_date(today.year)
    return this_year_date if this_year_date >= today else get_date(today.year + 1)
