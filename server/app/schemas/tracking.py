from uuid import UUID

from pydantic import Field

from app.models.tracking import FocusState
from app.schemas.base import WireInstant
from app.schemas.records import Counter, FocusMinutes, Integer, Record, WritableFields


class WaterLogFields(WritableFields):
    amount_ml: Integer = Field(ge=1, le=5000)
    logged_at: WireInstant


class WaterLogRecord(WaterLogFields, Record):
    user_id: UUID


class FocusSessionFields(WritableFields):
    task_id: UUID | None = None
    planned_min: FocusMinutes
    actual_sec: Counter = 0
    started_at: WireInstant
    paused_at: WireInstant | None = None
    paused_sec: Counter = 0
    state: FocusState


class FocusSessionRecord(FocusSessionFields, Record):
    user_id: UUID
