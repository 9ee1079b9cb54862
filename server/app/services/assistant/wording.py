"""Formats the values that replies and insights show."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

MAX_LISTED_COUNT = 5
RELATIVE_DAY_NAMES = {-1: "yesterday", 0: "today", 1: "tomorrow"}
RELATIVE_WEEK_NAMES = {-1: "last week", 0: "this week", 1: "next week"}


def escape_markup(text: str) -> str:
    return re.sub(r"([\\*])", r"\\\1", text)


def emphasize(text: str) -> str:
    return f"**{escape_markup(' '.join(text.split()))}**"


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_duration(minute_count: int) -> str:
    hours, minutes = divmod(minute_count, 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours}h {minutes:02}m" if minutes else format_count(hours, "hour")


def join_phrases(
    phrases: Sequence[str], conjunction: str = "and", *, limit: int = MAX_LISTED_COUNT
) -> str:
    """Joins the first `limit` phrases, and counts the rest."""
    shown = list(phrases[:limit])
    if len(phrases) > limit:
        shown.append(f"{len(phrases) - limit} more")
    return f"{', '.join(shown[:-1])} {conjunction} {shown[-1]}" if len(shown) > 1 else shown[0]


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


@dataclass(frozen=True)
class TimeFormatter:
    """Formats in the timezone of `now`."""

    now: datetime
    uses_24_hour_clock: bool

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.now.tzinfo).date()

    def format_time(self, instant: datetime) -> str:
        local = instant.astimezone(self.now.tzinfo)
        if self.uses_24_hour_clock:
            return f"{local:%H:%M}"
        return f"{local.hour % 12 or 12}:{local:%M} {'AM' if local.hour < 12 else 'PM'}"

    def format_time_range(self, start: datetime, end: datetime) -> str:
        return f"{self.format_time(start)}\N{EN DASH}{self.format_time(end)}"

    def format_date(self, day: date) -> str:
        day_offset = (day - self.now.date()).days
        if day_offset in RELATIVE_DAY_NAMES:
            return RELATIVE_DAY_NAMES[day_offset]
        if 0 < day_offset < 7:
            return f"{day:%A}"

        year = "" if day.year == self.now.year else f" {day.year}"
        return f"{day:%A}, {day.day} {day:%B}{year}"

    def format_on_date(self, day: date) -> str:
        """Returns "tomorrow" or "on Friday"."""
        name = self.format_date(day)
        return name if name in RELATIVE_DAY_NAMES.values() else f"on {name}"

    def format_date_range(self, first_date: date, last_date: date) -> str:
        if first_date == last_date:
            return self.format_on_date(first_date)

        week_offset, weekday = divmod((last_date - self.now.date()).days + self.now.weekday(), 7)
        is_whole_week = weekday == 6 and (last_date - first_date).days == 6
        if is_whole_week and week_offset in RELATIVE_WEEK_NAMES:
            return RELATIVE_WEEK_NAMES[week_offset]
        return f"from {self.format_date(first_date)} to {self.format_date(last_date)}"
