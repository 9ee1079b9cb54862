"""A model that answers every message with the same cards, for tests of the routes."""

from datetime import timedelta

from app.services.assistant.grammar.drafts import Draft
from app.services.assistant.model import AssistantReply, AssistantRequest
from app.services.assistant.payloads import build_payload
from app.services.local_time import to_instant


class FakeAssistantModel:
    def __init__(self) -> None:
        self.requests: list[AssistantRequest] = []

    def generate_reply(self, request: AssistantRequest) -> AssistantReply:
        self.requests.append(request)

        tomorrow = request.now.date() + timedelta(days=1)
        start = to_instant(tomorrow, 15 * 60, request.now.tzinfo)
        drafts = [
            Draft("event", "Dentist", tomorrow, start=start),
            Draft("task", "Report", tomorrow),
        ]
        return AssistantReply(
            "Here are 2 drafts.", [build_payload(draft, request.now) for draft in drafts]
        )
