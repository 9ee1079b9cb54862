"""Instants have millisecond precision and one text form, in the database and on the wire."""

from datetime import UTC, datetime


def truncate_instant(instant: datetime) -> datetime:
    """Returns `instant` in UTC without its sub-millisecond part."""
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def get_current_instant() -> datetime:
    return truncate_instant(datetime.now(UTC))


def format_instant(instant: datetime) -> str:
    """Returns `YYYY-MM-DDTHH:mm:ss.sssZ`, whose text order is its time order."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
