"""Replaces the timestamps that a device has dated in the future."""

from collections.abc import Hashable, Iterable
from datetime import datetime

from app.services.sync.versions import INSTANT_RESOLUTION


class TimestampClamp:
    """Serves one batch, whose changes must be passed in order.

    Clamped timestamps strictly increase and end at `now`, so that an edit which another device
    makes after this push is not beaten by them.
    """

    def __init__(self, *, now: datetime, timestamps: Iterable[datetime]) -> None:
        future_count = sum(timestamp > now for timestamp in timestamps)
        self._now = now
        self._last_clamped = now - future_count * INSTANT_RESOLUTION
        self._clamped_keys: set[Hashable] = set()

    def is_trusted(self, timestamp: datetime, *, record_key: Hashable) -> bool:
        # Once a change is clamped, later changes to the same record must still follow it.
        return timestamp <= self._now and record_key not in self._clamped_keys

    def allocate_timestamp(
        self, *, record_key: Hashable, record_updated_at: datetime | None
    ) -> datetime:
        # The device may have seen the stored version, so the change must beat it.
        floor = max(self._last_clamped, record_updated_at or self._last_clamped)
        self._last_clamped = floor + INSTANT_RESOLUTION
        self._clamped_keys.add(record_key)
        return self._last_clamped
