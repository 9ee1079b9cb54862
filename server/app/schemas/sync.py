from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SerializeAsAny, SkipValidation, StrictBool

from app.schemas.base import ApiModel, Instant, WireInstant
from app.schemas.billing import SubscriptionRecord
from app.schemas.chat import ChatMessageRecord
from app.schemas.events import EventExceptionFields, EventExceptionRecord, EventFields, EventRecord
from app.schemas.goals import (
    CategoryFields,
    CategoryRecord,
    GoalFields,
    GoalRecord,
    HabitCheckFields,
    HabitCheckRecord,
    HabitFields,
    HabitRecord,
)
from app.schemas.tasks import (
    SubtaskFields,
    SubtaskRecord,
    TaskCommentFields,
    TaskCommentRecord,
    TaskFields,
    TaskRecord,
)
from app.schemas.teams import TeamMemberRecord, TeamRecord
from app.schemas.tracking import (
    FocusSessionFields,
    FocusSessionRecord,
    WaterLogFields,
    WaterLogRecord,
)
from app.schemas.users import UserFields, UserRecord

MAX_CHANGE_COUNT = 500

AnyFields = (
    UserFields
    | TaskFields
    | SubtaskFields
    | TaskCommentFields
    | EventFields
    | EventExceptionFields
    | WaterLogFields
    | FocusSessionFields
    | CategoryFields
    | GoalFields
    | HabitFields
    | HabitCheckFields
)

AnyRecord = (
    UserRecord
    | TaskRecord
    | SubtaskRecord
    | TaskCommentRecord
    | EventRecord
    | EventExceptionRecord
    | WaterLogRecord
    | FocusSessionRecord
    | CategoryRecord
    | GoalRecord
    | HabitRecord
    | HabitCheckRecord
    | TeamRecord
    | TeamMemberRecord
    | SubscriptionRecord
    | ChatMessageRecord
)

# The union documents the type. The value is already validated and serializes as its own class.
RecordData = SerializeAsAny[SkipValidation[AnyRecord | None]]

ChangeId = Annotated[str, Field(pattern=r"^[!-~]{1,64}$")]


class Change(ApiModel):
    change_id: ChangeId
    type: str = Field(max_length=64)
    id: UUID
    is_create: StrictBool = False
    fields: SkipValidation[AnyFields]
    updated_at: WireInstant


class PushRequest(ApiModel):
    # The service validates each change, so that an invalid one does not fail the batch.
    changes: list[SkipValidation[Change]] = Field(max_length=MAX_CHANGE_COUNT)


class ChangeResult(ApiModel):
    change_id: str | None = Field(description="Null if the change has no valid `changeId`")
    status: Literal["applied", "rejected"]
    code: str | None = Field(description="The reason for a rejection")
    data: RecordData = Field(description="The record after the batch; null if absent or hidden")


class PushResponse(ApiModel):
    results: list[ChangeResult] = Field(description="One for each change, in the same order")
    server_time: Instant


class PullRequest(ApiModel):
    since: int = Field(default=0, ge=0, lt=2**53, description="`nextCursor` of the previous page")


class PulledRecord(ApiModel):
    type: str
    id: UUID
    data: RecordData = Field(description="Null if the record is erased or no longer visible")


class PullResponse(ApiModel):
    records: list[PulledRecord]
    next_cursor: int
    has_more: bool
    server_time: Instant
