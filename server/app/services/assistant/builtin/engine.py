"""Routes a message to the part of the engine that replies to it."""

import re
from collections.abc import Callable

from pydantic import ValidationError

from app.services.assistant.builtin import fixed_replies
from app.services.assistant.builtin.amendments import amend_proposal
from app.services.assistant.builtin.answers import answer_question, offer_day_plan
from app.services.assistant.builtin.proposals import propose_creations
from app.services.assistant.builtin.task_updates import (
    propose_reported_update,
    propose_task_update,
    resolve_choice,
)
from app.services.assistant.grammar.errors import InvalidDateError, InvalidTimeError
from app.services.assistant.grammar.intents import Intent, read_intent
from app.services.assistant.model import AssistantReply, AssistantRequest

HANDLERS: dict[Intent, Callable[[AssistantRequest], AssistantReply]] = {
    Intent.CREATE: propose_creations,
    Intent.CHANGE: propose_task_update,
    Intent.QUESTION: answer_question,
    Intent.PLAN_DAY: offer_day_plan,
    Intent.DELETE: lambda _request: fixed_replies.CANNOT_DELETE,
    Intent.UNKNOWN: lambda request: fixed_replies.reply_to_remark(request.text),
}
VERDICT = re.compile(
    r"(?:yes|yep|yeah|sure|ok(?:ay)?|confirm|go ahead|no|nope|never ?mind|do|add|save|cancel"
    r"|discard|forget|delete|remove)(?:\W+(?:it|that|please|thanks)){0,3}\W*",
    re.IGNORECASE,
)


class BuiltInModel:
    def generate_reply(self, request: AssistantRequest) -> AssistantReply:
        try:
            return continue_conversation(request) or start_conversation(request)
        except InvalidDateError:
            return fixed_replies.INVALID_DATE
        except InvalidTimeError:
            return fixed_replies.INVALID_TIME
        except ValidationError:
            return fixed_replies.LIMIT_EXCEEDED


def continue_conversation(request: AssistantRequest) -> AssistantReply | None:
    """Replies to a message that refers to a pending card or to the engine's own question."""
    if request.pending_actions and VERDICT.fullmatch(request.text):
        return fixed_replies.USE_CARD_BUTTONS
    return resolve_choice(request) or amend_proposal(request)


def start_conversation(request: AssistantRequest) -> AssistantReply:
    intent = read_intent(request.text, request.now.date())
    if intent in (Intent.CREATE, Intent.UNKNOWN) and (reply := propose_reported_update(request)):
        return reply
    return HANDLERS[intent](request)
