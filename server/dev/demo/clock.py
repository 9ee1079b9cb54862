from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from app.instants import format_instant

WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"]


@dataclass(frozen=True)
class DemoClock:
    """Converts a `day_offset` from today and an `HH:MM` wall time to wire values."""

    today: date
    timezone: str

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    def get_weekday(self, day_offset: int) -> int:
        """Returns 0 for Sunday."""
        return self.get_date(day_offset).isoweekday() % 7

    def format_date(self, day_offset: int) -> str:
        return self.get_date(day_offset).isoformat()

    def format_instant(self, day_offset: int, wall_time: str) -> str:
        local_time = time.fromisoformat(wall_time)
        zone = ZoneInfo(self.timezone)
        return format_instant(datetime.combine(self.get_date(day_offset), local_time, zone))

    def format_weekly_rule(self, day_offset: int) -> str:
        return f"FREQ=WEEKLY;BYDAY={WEEKDAY_CODES[self.get_weekday(day_offset)]}"
