"""Validates a chat completion and converts it to a reply."""

import re

from pydantic import BaseModel, Field

from app.schemas.chat import AppLink
from app.schemas.records import TrimmedText
from app.services.assistant.clashes import list_warnings
from app.services.assistant.model import MAX_PROPOSAL_COUNT, AssistantReply, AssistantRequest
from app.services.assistant.remote.tools import PLAN_DAY_TOOL, PROPOSAL_TOOLS, PlanDay
from app.services.assistant.wording import escape_markup

MAX_CONTENT_LENGTH = 4000
DEFAULT_TEXT = "Have a look. Nothing is saved until you confirm."
EMPHASIS = re.compile(r"\*\*([^*\n]+)\*\*")


class FunctionCall(BaseModel):
    name: str
    arguments: str


class ToolCall(BaseModel):
    function: FunctionCall


class CompletionMessage(BaseModel):
    content: TrimmedText | None = Field(None, max_length=MAX_CONTENT_LENGTH)
    tool_calls: list[ToolCall] | None = Field(None, max_length=MAX_PROPOSAL_COUNT)


class Choice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


def parse_completion(body: bytes, request: AssistantRequest) -> AssistantReply:
    """Raises `ValueError` if any part of `body` is invalid; no part of it is then used."""
    message = Completion.model_validate_json(body).choices[0].message
    calls = [tool_call.function for tool_call in message.tool_calls or []]
    if not calls and not message.content:
        raise ValueError("the completion has neither content nor tool_calls")
    if any(call.name not in (*PROPOSAL_TOOLS, PLAN_DAY_TOOL) for call in calls):
        raise ValueError("the completion calls an unknown tool")

    proposals = [
        PROPOSAL_TOOLS[call.name].model_validate_json(call.arguments)
        for call in calls
        if call.name in PROPOSAL_TOOLS
    ]
    replaced_ids = [call.replaces_action_id for call in proposals if call.replaces_action_id]
    if not set(replaced_ids) <= {action.id for action in request.pending_actions}:
        raise ValueError("replaces_action_id names no pending action of the user")

    payloads = [proposal.build_payload(request) for proposal in proposals]
    sentences = [
        normalize_markup(message.content or DEFAULT_TEXT),
        *list_warnings(request, payloads),
    ]
    return AssistantReply(
        " ".join(sentences), payloads, find_link(calls, request), replaced_action_ids=replaced_ids
    )


def find_link(calls: list[FunctionCall], request: AssistantRequest) -> AppLink | None:
    call = next((call for call in calls if call.name == PLAN_DAY_TOOL), None)
    if call is None:
        return None

    today = request.planner.today
    day = PlanDay.model_validate_json(call.arguments).date or today
    return AppLink(type="plan_day", date=max(day, today))


def normalize_markup(text: str) -> str:
    """Keeps balanced emphasis and escapes everything else."""
    parts = [escape_markup(part) for part in EMPHASIS.split(text)]
    return "**".join(parts)
