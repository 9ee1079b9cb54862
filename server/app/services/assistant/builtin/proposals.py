"""Proposes new events and tasks."""

from datetime import timedelta

from app.schemas.proposals import EventPayload, Payload, TaskPayload
from app.services.assistant.builtin import fixed_replies
from app.services.assistant.clashes import get_slot, list_warnings
from app.services.assistant.grammar.creations import parse_creations
from app.services.assistant.grammar.drafts import Draft
from app.services.assistant.model import MAX_PROPOSAL_COUNT, AssistantReply, AssistantRequest
from app.services.assistant.payloads import build_payload
from app.services.assistant.wording import emphasize, format_duration


def propose_creations(request: AssistantRequest) -> AssistantReply:
    drafts = parse_creations(request.text, request.now)
    if not drafts:
        return fixed_replies.MISSING_TITLE
    if len(drafts) > MAX_PROPOSAL_COUNT:
        return fixed_replies.TOO_MANY_ITEMS

    if len(drafts) == 1:
        return present_creation(request, drafts[0])

    payloads: list[Payload] = [build_payload(draft, request.now) for draft in drafts]
    sentences = [f"Here are {len(payloads)} drafts.", *list_warnings(request, payloads)]
    return AssistantReply(" ".join([*sentences, "Confirm the ones you want."]), payloads)


def present_creation(
    request: AssistantRequest, draft: Draft, *, is_amended: bool = False
) -> AssistantReply:
    payload = build_payload(draft, request.now)
    description = describe_creation(payload)
    summary = (
        f"Now it's {description}{describe_start(request, draft)}."
        if is_amended
        else f"Here's {description}."
    )
    sentences = [summary, *describe_fit(request, payload)]
    suggestions = suggest_amendments(request, payload)

    if draft.reminder_min is not None and payload.reminder_min is None:
        sentences.append("Give me a time if you also want a notification.")
        suggestions = ["Remind me at 9am", "Remind me at 6pm"]

    text = " ".join([*sentences, "Shall I add it?"])
    return AssistantReply(text, payloads=[payload], suggestions=suggestions)


def describe_creation(payload: EventPayload | TaskPayload) -> str:
    title = emphasize(payload.title)
    if isinstance(payload, TaskPayload):
        return f"{title} as a task"

    slot = get_slot(payload)
    return (
        f"{title} for {format_duration(slot.duration_min)}"
        if slot
        else f"{title} as an all-day event"
    )


def describe_start(request: AssistantRequest, draft: Draft) -> str:
    if draft.first_date is None:
        return ""

    day = request.formatter.format_on_date(draft.first_date)
    return f", {day} at {request.formatter.format_time(draft.start)}" if draft.start else f", {day}"


def describe_fit(request: AssistantRequest, payload: Payload) -> list[str]:
    if get_slot(payload) is None:
        return []

    is_recurring = isinstance(payload, EventPayload | TaskPayload) and payload.recurrence_rule
    subject = "The first one" if is_recurring else "It"
    return list_warnings(request, [payload]) or [f"{subject} doesn't clash with anything."]


def suggest_amendments(request: AssistantRequest, payload: EventPayload | TaskPayload) -> list[str]:
    slot = get_slot(payload)
    if slot is None:
        has_priority = isinstance(payload, TaskPayload) and payload.priority != "high"
        return ["Make it high priority", "Make it 9am"] if has_priority else ["Make it 9am"]

    suggestions = ["Make it 30 min" if slot.duration_min == 90 else "Make it 90 min"]
    if payload.reminder_min is None:
        suggestions.append("Add reminder")

    # A weekday's name means its next occurrence, so it can only name one of the next 7 days.
    next_date = request.formatter.get_local_date(slot.start) + timedelta(days=1)
    if 0 < (next_date - request.now.date()).days <= 7 and not payload.recurrence_rule:
        suggestions.append(f"Try {next_date:%A}")
    return suggestions
