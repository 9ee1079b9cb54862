"""Replaces the timestamps that a device has dated in the future."""

from collections.abc import Hashable, Iterable
from datetime import datetime, timedelta

from app.instants import format_instant

INSTANT_RESOLUTION = timedelta(milliseconds=1)


class TimestampClamp:
    """Serves one batch, whose changes must be passed in order. Timestamps are wire text.

    Clamped timestamps strictly increase and end at `now`, so that an edit which another device
    makes after this push is not beaten by them.
    """

    def __init__(self, *, now: datetime, timestamps: Iterable[str]) -> None:
        self._now = format_instant(now)
        future_count = sum(timestamp > self._now for timestamp in timestamps)
        self._last_clamped = now - future_count * INSTANT_RESOLUTION
        self._clamped_keys: set[Hashable] = set()

    def is_trusted(self, timestamp: str, *, record_key: Hashable) -> bool:
        # Once a change is clamped, later changes to the same record must still follow it.
        return timestamp <= self._now and record_key not in self._clamped_keys

    def allocate_timestamp(self, *, record_key: Hashable, record_updated_at: str | None) -> str:
        # The device may have seen the stored version, so the change must beat it.
        if record_updated_at:
            self._last_clamped = max(self._last_clamped, datetime.fromisoformat(record_updated_at))

        self._last_clamped += INSTANT_RESOLUTION
        self._clamped_keys.add(record_key)
        return format_instant(self._last_clamped)
