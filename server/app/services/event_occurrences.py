"""The one reader of events on the server: single events, series and their exceptions."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta, tzinfo
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from app.models.events import Event, EventContent, EventException
from app.repositories import events
from app.services.local_time import get_day_range
from app.services.recurrence import list_occurrence_starts

# Bounds the expansion of a series whose occurrences each last for years.
MAX_SERIES_DURATION = timedelta(days=366)


@dataclass(frozen=True)
class Occurrence:
    """`start` and `end` of an all-day occurrence are UTC midnight of its first and last day."""

    event_id: UUID
    title: str
    start: datetime
    end: datetime
    all_day: bool

    def is_in_range(self, first_date: date, last_date: date, timezone: tzinfo | None) -> bool:
        if self.all_day:
            return self.start.date() <= last_date and self.end.date() >= first_date

        range_start, range_end = get_day_range(first_date, last_date, timezone)
        return self.start < range_end and (self.end > range_start or self.start == range_start)


def list_event_occurrences(
    session: Session, *, user_id: UUID, first_date: date, last_date: date, timezone: tzinfo | None
) -> list[Occurrence]:
    """Returns the occurrences that touch these local dates, ordered by start."""
    # A day of margin covers the dates both in UTC and in any timezone.
    start, end = get_day_range(first_date - timedelta(days=1), last_date + timedelta(days=1), UTC)

    singles = events.list_single_events(session, user_id=user_id, start=start, end=end)
    candidates = [build_occurrence(event.id, event) for event in singles]
    candidates += list_series_occurrences(session, user_id=user_id, start=start, end=end)

    occurrences = [item for item in candidates if item.is_in_range(first_date, last_date, timezone)]
    return sorted(occurrences, key=lambda occurrence: (occurrence.start, occurrence.title))


def list_series_occurrences(
    session: Session, *, user_id: UUID, start: datetime, end: datetime
) -> list[Occurrence]:
    series = events.list_series(session, user_id=user_id)
    lookback = max((get_duration(event) for event in series), default=timedelta())
    exceptions = events.list_exceptions(
        session, user_id=user_id, start=start, end=end, original_from=start - lookback
    )

    edited = [build_occurrence(item.event_id, item) for item in exceptions if not item.is_cancelled]
    return [*edited, *expand_series(series, exceptions, start=start, end=end)]


def expand_series(
    series: Sequence[Event], exceptions: Sequence[EventException], *, start: datetime, end: datetime
) -> Iterator[Occurrence]:
    replaced_keys = {(exception.event_id, exception.original_start) for exception in exceptions}

    for event in series:
        timezone_name = "UTC" if event.all_day else event.recurrence_timezone or "UTC"
        starts = list_occurrence_starts(
            rule=str(event.recurrence_rule),
            timezone=ZoneInfo(timezone_name),
            start=event.start,
            range_start=start - get_duration(event),
            range_end=end,
        )
        duration = get_duration(event)
        for instant in starts:
            if (event.id, instant) not in replaced_keys:
                yield Occurrence(event.id, event.title, instant, instant + duration, event.all_day)


def get_duration(event: Event) -> timedelta:
    return min(event.end - event.start, MAX_SERIES_DURATION)


def build_occurrence(event_id: UUID, content: EventContent) -> Occurrence:
    return Occurrence(event_id, content.title, content.start, content.end, content.all_day)
