from typing import Self
from uuid import UUID, uuid5

from pydantic import StrictBool, model_validator

from app.models.events import EventSource
from app.schemas.base import Timezone, WireInstant
from app.schemas.records import Notes, Record, ReminderMinutes, Title, WritableFields
from app.schemas.recurrence import RecurrenceRule


class EventContentFields(WritableFields):
    title: Title
    start: WireInstant
    end: WireInstant
    all_day: StrictBool = False
    reminder_min: ReminderMinutes | None = None
    notes: Notes | None = None


class EventContentRecord(EventContentFields, Record):
    @model_validator(mode="after")
    def check_range(self) -> Self:
        if self.end < self.start:
            raise ValueError("end must not be before start")
        return self


class EventFields(EventContentFields):
    recurrence_rule: RecurrenceRule | None = None
    recurrence_timezone: Timezone | None = None


class EventRecord(EventFields, EventContentRecord):
    owner_id: UUID
    source: EventSource = "manual"


class EventExceptionFields(EventContentFields):
    event_id: UUID
    original_start: WireInstant
    is_cancelled: StrictBool = False


class EventExceptionRecord(EventExceptionFields, EventContentRecord):
    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.id != uuid5(self.event_id, self.original_start):
            raise ValueError("id must be the UUIDv5 of eventId and originalStart")
        return self
