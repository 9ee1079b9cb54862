from dataclasses import dataclass

from dev.demo.clock import DemoClock
from dev.demo.writer import DemoWriter, Fields


@dataclass(frozen=True)
class DemoEvent:
    title: str
    day_offset: int
    # Start and end; an event without them lasts all day.
    wall_times: tuple[str, str] | None = None
    reminder_min: int | None = None
    notes: str | None = None
    is_weekly: bool = False


EVENTS = [
    DemoEvent("Team stand-up", -28, ("09:00", "09:30"), is_weekly=True),
    DemoEvent("Yoga class", -21, ("17:30", "18:30"), reminder_min=30, is_weekly=True),
    DemoEvent("Spanish lesson", -19, ("18:00", "19:00"), reminder_min=15, is_weekly=True),
    DemoEvent("Quarterly kick-off", -8, ("10:00", "12:00")),
    DemoEvent("Dinner with Nadia", -3, ("19:00", "21:00")),
    DemoEvent("Catch-up with Jonas", -1, ("15:00", "15:30")),
    DemoEvent("Priya's birthday", 0, reminder_min=0),
    DemoEvent(
        "Design review",
        0,
        ("11:00", "12:00"),
        reminder_min=10,
        notes="Walk through the homepage and pricing drafts. Bring Leo's test results.",
    ),
    DemoEvent("Lunch with Sam", 0, ("13:00", "14:00")),
    DemoEvent("Customer interview", 1, ("10:00", "10:45"), reminder_min=10),
    DemoEvent("Farmers' market", 4, ("10:00", "11:30")),
    DemoEvent("Sprint planning", 6, ("13:00", "14:30"), reminder_min=10),
    DemoEvent("Book club", 11, ("19:00", "21:00"), reminder_min=60),
    DemoEvent("Website launch", 17),
]


def build_time_fields(clock: DemoClock, event: DemoEvent) -> Fields:
    if event.wall_times is None:
        utc_midnight = f"{clock.format_date(event.day_offset)}T00:00:00.000Z"
        return {"start": utc_midnight, "end": utc_midnight, "allDay": True}

    start, end = (clock.format_instant(event.day_offset, time) for time in event.wall_times)
    return {"start": start, "end": end, "allDay": False}


def add_events(writer: DemoWriter) -> None:
    for event in EVENTS:
        fields: Fields = {
            "title": event.title,
            "reminderMin": event.reminder_min,
            "notes": event.notes,
        }
        if event.is_weekly:
            fields["recurrenceRule"] = writer.clock.format_weekly_rule(event.day_offset)
            fields["recurrenceTimezone"] = writer.clock.timezone

        writer.add_record("event", fields | build_time_fields(writer.clock, event))
