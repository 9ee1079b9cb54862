from typing import Annotated, Literal

from pydantic import Field

from app.schemas.base import Timezone, WireInstant
from app.schemas.records import FocusMinutes, Integer, Record, TrimmedText, WritableFields

DisplayName = Annotated[TrimmedText, Field(max_length=80)]
Hour = Annotated[Integer, Field(ge=0, le=23)]


class UserFields(WritableFields):
    display_name: DisplayName
    water_goal_ml: Integer = Field(ge=250, le=10_000)
    water_reminder_min: Literal[0] | Annotated[Integer, Field(ge=15, le=720)]
    focus_min: FocusMinutes
    wake_hour: Hour
    sleep_hour: Hour
    timezone: Timezone
    onboarded_at: WireInstant | None


class UserRecord(UserFields, Record):
    email: str
    avatar_url: str | None
    needs_email_confirmation: bool
