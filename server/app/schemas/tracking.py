from uuid import UUID

from pydantic import Field

from app.models.tracking import FocusState
from app.schemas.base import Instant
from app.schemas.records import Counter, FocusMinutes, Integer, Record, WritableFields


class WaterLogFields(WritableFields):
    amount_ml: Integer = Field(ge=1, le=5000)
    logged_at: Instant


class WaterLogRecord(WaterLogFields, Record):
    user_id: UUID


class FocusSessionFields(WritableFields):
    task_id: UUID | None = None
    planned_min: FocusMinutes
    actual_sec: Counter = 0
    started_at: Instant
    paused_at: Instant | None = None
    paused_sec: Counter = 0
    state: FocusState


class FocusSessionRecord(FocusSessionFields, Record):
    user_id: UUID
