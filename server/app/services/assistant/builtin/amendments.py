"""Replaces a pending card with a changed one."""

from dataclasses import replace

from app.schemas.proposals import ProposedAction
from app.services.assistant.builtin import fixed_replies
from app.services.assistant.builtin.proposals import present_creation
from app.services.assistant.builtin.task_updates import build_update, present_update
from app.services.assistant.grammar import changes
from app.services.assistant.grammar.creations import choose_kind, choose_reminder_min
from app.services.assistant.grammar.drafts import Draft
from app.services.assistant.grammar.intents import Intent, read_intent
from app.services.assistant.grammar.phrase import Phrase
from app.services.assistant.grammar.task_matching import find_title_indexes
from app.services.assistant.model import AssistantReply, AssistantRequest
from app.services.assistant.payloads import build_event_draft, build_task_draft


def amend_proposal(request: AssistantRequest) -> AssistantReply | None:
    """Amends the latest pending card or a named one; None if the message is no amendment."""
    today, pending_actions = request.now.date(), request.pending_actions
    change = changes.parse_amendment(request.text, today)
    if change is None:
        return amend_named_creation(request) if pending_actions else None

    # A bare "Friday" is about a card only while that card is the last thing in the chat.
    has_back_reference = changes.has_back_reference(request.text)
    if pending_actions and (
        has_back_reference or pending_actions[-1] in request.history[-1].actions
    ):
        return replace_action(request, pending_actions[-1], change)
    return fixed_replies.NOTHING_TO_AMEND if has_back_reference else None


def amend_named_creation(request: AssistantRequest) -> AssistantReply | None:
    today = request.now.date()
    if read_intent(request.text, today) is not Intent.CHANGE:
        return None

    change = changes.parse_task_change(request.text, today)
    creations = [action for action in request.pending_actions if action.type != "update_task"]
    indexes = find_title_indexes(change.subject, [action.payload.title for action in creations])
    if not indexes or change.is_empty or change.status:
        return None
    return replace_action(request, creations[indexes[-1]], change)


def replace_action(
    request: AssistantRequest, action: ProposedAction, change: changes.Change
) -> AssistantReply:
    reply = build_amended_reply(request, action, change)
    return replace(reply, replaced_action_ids=[action.id]) if reply.payloads else reply


def build_amended_reply(
    request: AssistantRequest, action: ProposedAction, change: changes.Change
) -> AssistantReply:
    now = request.now
    if action.type == "update_task":
        task = request.planner.find_open_task(action.payload.task_id)
        is_renamed = change.title or change.title_suffix
        if task is None or is_renamed or change.kind or change.has_reminder is not None:
            return fixed_replies.MISSING_CHANGE
        return present_update(request, build_update(task, change, action.payload.changes, now))

    if action.type == "create_event":
        draft = build_event_draft(action.payload, now.tzinfo)
    else:
        draft = build_task_draft(action.payload, now.tzinfo)

    amended = changes.apply_change(draft, change, now)
    if amended.start and not draft.start and draft.kind == "task":
        amended = restore_request(request, amended, change)

    reply = present_creation(request, amended, is_amended=True)
    return fixed_replies.UNCHANGED_DRAFT if reply.payloads == [action.payload] else reply


def restore_request(request: AssistantRequest, draft: Draft, change: changes.Change) -> Draft:
    """Applies what the user first asked for, which a card with no time could not hold.

    "Schedule a meeting" becomes an event, and "remind me to stretch" gains its reminder.
    """
    texts = (message.text for message in reversed(request.history) if message.role == "user")
    source = next((text for text in texts if draft.title.lower() in text.lower()), None)
    if source is None or change.kind or change.has_reminder is not None:
        return draft

    text = Phrase(source).text
    kind = choose_kind(text, change.details) if draft.priority == "medium" else "task"
    if draft.reminder_min is None:
        draft = replace(draft, reminder_min=choose_reminder_min(text, kind, change.details))
    if kind == "task":
        return draft
    has_length = change.details.duration_min or change.details.end
    return replace(draft, kind=kind, duration_min=draft.duration_min if has_length else None)
