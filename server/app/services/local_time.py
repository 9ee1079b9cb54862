"""Conversions between instants and a user's wall clock."""

from datetime import UTC, date, datetime, time, timedelta, tzinfo


def to_instant(day: date, minute_of_day: int, timezone: tzinfo | None) -> datetime:
    """Returns that wall time in `timezone`. `minute_of_day` may exceed 1440.

    A time that daylight saving skips moves forward by the length of the gap.
    """
    wall_time = datetime.combine(day, time(), timezone) + timedelta(minutes=minute_of_day)
    return wall_time.astimezone(UTC).astimezone(timezone)


def get_minute_of_day(local_time: datetime) -> int:
    return local_time.hour * 60 + local_time.minute


def add_minutes(instant: datetime, minute_count: int) -> datetime:
    """Adds elapsed time; `+` adds wall time, which differs across a change of offset."""
    return (instant.astimezone(UTC) + timedelta(minutes=minute_count)).astimezone(instant.tzinfo)


def count_minutes(start: datetime, end: datetime) -> int:
    return round((end.timestamp() - start.timestamp()) / 60)


def get_day_range(
    first_date: date, last_date: date, timezone: tzinfo | None
) -> tuple[datetime, datetime]:
    """Returns the half-open range of instants that these local dates cover."""
    return to_instant(first_date, 0, timezone), to_instant(last_date, 24 * 60, timezone)
