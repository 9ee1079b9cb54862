"""What a model receives and returns. A model reads the planner and never writes to it."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol
from uuid import UUID

from app.schemas.chat import AppLink, ChatMessageRecord
from app.schemas.proposals import Payload, ProposedAction, TaskUpdatePayload
from app.services.assistant.planner import Planner
from app.services.assistant.wording import TimeFormatter

MAX_PROPOSAL_COUNT = 10


@dataclass(frozen=True)
class AssistantRequest:
    """`history` is oldest first. `choices` are those of the previous reply."""

    text: str
    planner: Planner
    formatter: TimeFormatter
    history: list[ChatMessageRecord]
    choices: list[TaskUpdatePayload]

    @property
    def now(self) -> datetime:
        return self.planner.now

    @property
    def pending_actions(self) -> list[ProposedAction]:
        actions = (action for message in self.history for action in message.actions)
        return [action for action in actions if action.state == "pending"]


@dataclass(frozen=True)
class AssistantReply:
    """`text` is markup: see `ChatMessageRecord`.

    `suggestions` are messages that the user may send next. `choices` are the updates among which
    `text` asks the user to choose. `replaced_action_ids` are pending actions to discard.
    """

    text: str
    payloads: list[Payload] = field(default_factory=list)
    link: AppLink | None = None
    suggestions: list[str] = field(default_factory=list)
    choices: list[TaskUpdatePayload] = field(default_factory=list)
    replaced_action_ids: list[UUID] = field(default_factory=list)


class AssistantModel(Protocol):
    def generate_reply(self, request: AssistantRequest) -> AssistantReply: ...
