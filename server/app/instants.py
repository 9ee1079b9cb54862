"""Instants have millisecond precision and one text form, in the database and on the wire."""

from datetime import UTC, datetime, timedelta


def truncate_instant(instant: datetime) -> datetime:
    """Returns `instant` in UTC without its sub-millisecond part."""
    utc_instant = instant.astimezone(UTC)
    remainder = utc_instant.microsecond % 1000
    return utc_instant - timedelta(microseconds=remainder) if remainder else utc_instant


def get_current_instant() -> datetime:
    return truncate_instant(datetime.now(UTC))


def format_instant(instant: datetime) -> str:
    """Returns `YYYY-MM-DDTHH:mm:ss.sssZ`, whose text order is its time order."""
    utc_instant = instant.astimezone(UTC)
    return f"{utc_instant.date().isoformat()}T{utc_instant.time().isoformat('milliseconds')}Z"
