"""Decides between am and pm for an hour that was given without either."""

import re

from app.services.assistant.grammar.details import Details
from app.services.assistant.grammar.times import ClockTime

HALF_DAY_MIN = 720
DAY_MIN = 1440

# Each value is the minute of the day that starts the 12 hours in which the time must fall.
DAY_PART_WINDOWS = {"morning": 0, "afternoon": 720, "evening": 780, "night": 1020}
TITLE_WINDOWS = (
    (r"breakfast|wake|get up|sunrise|morning|(?:to|for) (?:work|school)", 180),
    (r"lunch|brunch|afternoon", 540),
    (r"dinner|supper|drinks|party|bar|bed|bedtime|night|evening|happy hour", 780),
    (r"movies?|cinema|concert|gig|theat(?:re|er)|opera|pub|poker|trivia|bowling|date with", 780),
)
OFFICE_WINDOW = 450
OFFICE_TITLE = re.compile(r"\b(?:meet|appointment|interview|stand-?up|conference|class)", re.I)


def resolve_in_window(time: ClockTime, window_start: int) -> int:
    """Returns the minute of `time`; if it is ambiguous, its first from `window_start` on."""
    if not time.is_ambiguous:
        return time.minute_of_day
    return window_start + (time.minute_of_day - window_start) % HALF_DAY_MIN


def resolve_start_minute(
    start: ClockTime, details: Details, *, title: str, default_window: int
) -> int:
    if details.day_part and details.day_part.name == "night" and start.minute_of_day < 300:
        return start.minute_of_day + DAY_MIN
    if details.end and not details.end.is_ambiguous:
        return resolve_in_window(start, details.end.minute_of_day - HALF_DAY_MIN) % DAY_MIN
    if details.day_part:
        return resolve_in_window(start, DAY_PART_WINDOWS[details.day_part.name])

    for pattern, window_start in TITLE_WINDOWS:
        if re.search(rf"\b(?:{pattern})\b", title, re.IGNORECASE):
            return resolve_in_window(start, window_start)
    return resolve_in_window(start, default_window)


def resolve_end_minute(end: ClockTime, start_minute: int) -> int:
    """Returns the first minute after `start_minute` that `end` can mean."""
    end_minute = resolve_in_window(end, start_minute + 1)
    return end_minute if end_minute > start_minute else end_minute + DAY_MIN
