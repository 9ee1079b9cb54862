"""Chat messages, usage and insights on the wire."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel, Instant
from app.schemas.proposals import ProposedAction
from app.schemas.records import Record, TrimmedText

MAX_MESSAGE_LENGTH = 2000

InsightKind = Literal[
    "overloaded_day",
    "streak_at_risk",
    "free_slot",
    "goal_behind",
    "focus_hours",
    "recent_progress",
    "not_enough_data",
]


class AppLink(ApiModel):
    """A screen that the app offers to open. `date` is a day that it should show."""

    type: Literal["plan_day", "calendar", "weekly_review", "tasks", "goals"]
    date: date


class ChatMessageRecord(Record):
    """An assistant's `text` marks emphasis with `**` and escapes `*` and `\\` with `\\`."""

    user_id: UUID
    role: Literal["user", "assistant"]
    text: str
    actions: list[ProposedAction]
    link: AppLink | None
    suggestions: list[str]


class MessageRequest(ApiModel):
    id: UUID
    text: TrimmedText = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
    uses_24_hour_clock: bool = Field(default=True, alias="uses24HourClock")


class UsageResponse(ApiModel):
    remaining_message_count: int
    daily_message_limit: int
    resets_at: Instant


class MessageResponse(UsageResponse):
    """The reply. `messages` holds the stored records of the user's message and of the reply."""

    text: str
    actions: list[ProposedAction]
    link: AppLink | None
    suggestions: list[str]
    messages: list[ChatMessageRecord]


class InsightResponse(ApiModel):
    date: date
    kind: InsightKind
    text: str
    link: AppLink | None
