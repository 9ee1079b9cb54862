from typing import Annotated, Self
from uuid import UUID, uuid5

from pydantic import Field, StrictBool, model_validator

from app.models.goals import Colour
from app.schemas.base import ApiModel
from app.schemas.records import (
    Counter,
    Date,
    Integer,
    Number,
    Record,
    Title,
    TrimmedText,
    WritableFields,
)

Weekday = Annotated[Integer, Field(ge=0, le=6, description="0 is Sunday")]
Weekdays = Annotated[list[Weekday], Field(min_length=1, max_length=7)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class CategoryFields(WritableFields):
    name: TrimmedText = Field(min_length=1, max_length=40)
    colour: Colour


class CategoryRecord(CategoryFields, Record):
    user_id: UUID


class GoalFields(WritableFields):
    category_id: UUID | None = None
    title: Title
    target: Number = Field(gt=0, le=1e9)
    current: Number = Field(default=0, ge=0)
    unit: TrimmedText = Field(default="", max_length=20)
    deadline: Date | None = None


class GoalRecord(GoalFields, Record):
    user_id: UUID

    @model_validator(mode="after")
    def check_progress(self) -> Self:
        if self.current > self.target:
            raise ValueError("current must not exceed target")
        return self


class ScheduleEntry(ApiModel):
    from_date: Date
    days_of_week: Weekdays


class HabitFields(WritableFields):
    category_id: UUID | None = None
    title: Title
    days_of_week: Weekdays
    schedule_history: list[ScheduleEntry] = Field(min_length=1, max_length=2000)
    reminder_time: TimeOfDay | None = None
    current_streak: Counter = 0
    best_streak: Counter = 0
    streak_expiry_date: Date | None = None


class HabitRecord(HabitFields, Record):
    user_id: UUID

    @model_validator(mode="after")
    def check_schedule_history(self) -> Self:
        dates = [entry.from_date for entry in self.schedule_history]
        if dates != sorted(dates):
            raise ValueError("scheduleHistory must be in ascending order of fromDate")
        if set(self.schedule_history[-1].days_of_week) != set(self.days_of_week):
            raise ValueError("the last entry of scheduleHistory must equal daysOfWeek")
        return self


class HabitCheckFields(WritableFields):
    habit_id: UUID
    date: Date
    is_skipped: StrictBool = False


class HabitCheckRecord(HabitCheckFields, Record):
    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.id != uuid5(self.habit_id, self.date.isoformat()):
            raise ValueError("id must be the UUIDv5 of habitId and date")
        return self
