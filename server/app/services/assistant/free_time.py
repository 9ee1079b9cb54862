"""Gaps and overlaps among timed items."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from typing import NamedTuple

from app.services.assistant.planner import Planner, TimedItem
from app.services.local_time import count_minutes


class Slot(NamedTuple):
    start: datetime
    end: datetime

    @property
    def duration_min(self) -> int:
        return count_minutes(self.start, self.end)


def list_overlapping(items: Iterable[TimedItem], slot: Slot) -> list[TimedItem]:
    return [item for item in items if item.start < slot.end and item.end > slot.start]


def list_gaps(items: Iterable[TimedItem], within: Slot) -> list[Slot]:
    """Returns the parts of `within` that no item covers. `items` are ordered by start."""
    gaps = []
    free_from = within.start
    for item in list_overlapping(items, within):
        if item.end > item.start:
            gaps.append(Slot(free_from, item.start))
            free_from = max(free_from, item.end)

    gaps.append(Slot(free_from, within.end))
    return [gap for gap in gaps if gap.end > gap.start]


def list_free_slots(planner: Planner, day: date) -> list[Slot]:
    """Returns the free time in the remaining waking hours of `day`."""
    # Waking hours may run past midnight.
    items = planner.load_agenda(day, day + timedelta(days=1)).timed_items
    return list_gaps(items, Slot(*planner.get_waking_range(day)))
