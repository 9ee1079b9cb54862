"""Tells the user what a proposal overlaps."""

from app.schemas.proposals import EventPayload, Payload, TaskPayload, TaskUpdatePayload
from app.services.assistant.free_time import Slot, list_overlapping
from app.services.assistant.model import AssistantRequest
from app.services.assistant.wording import emphasize, join_phrases


def get_slot(payload: Payload) -> Slot | None:
    if isinstance(payload, EventPayload):
        return None if payload.all_day else Slot(payload.start, payload.end)

    block = payload if isinstance(payload, TaskPayload) else payload.changes
    return (
        Slot(block.block_start, block.block_end) if block.block_start and block.block_end else None
    )


def list_warnings(request: AssistantRequest, payloads: list[Payload]) -> list[str]:
    """Returns a sentence for each of `payloads` that starts in the past or clashes."""
    warnings = []
    for index, payload in enumerate(payloads):
        slot = get_slot(payload)
        if slot is None:
            continue

        subject = "It" if len(payloads) == 1 else emphasize(payload.title)
        clashes = list_stored_clashes(request, payload, slot)
        clashes += list_proposed_clashes(payloads[:index], slot)
        if slot.end <= request.now:
            warnings.append(f"{subject} is in the past.")
        elif clashes:
            warnings.append(f"{subject} clashes with {join_phrases(clashes)}.")
    return warnings


def list_stored_clashes(request: AssistantRequest, payload: Payload, slot: Slot) -> list[str]:
    formatter = request.formatter
    agenda = request.planner.load_agenda(*map(formatter.get_local_date, slot))
    moved_id = payload.task_id if isinstance(payload, TaskUpdatePayload) else None
    return [
        f"{emphasize(item.title)} ({formatter.format_time_range(item.start, item.end)})"
        for item in list_overlapping(agenda.timed_items, slot)
        if item.record_id != moved_id
    ]


def list_proposed_clashes(payloads: list[Payload], slot: Slot) -> list[str]:
    return [
        emphasize(payload.title)
        for payload in payloads
        if (other := get_slot(payload)) and other.start < slot.end and other.end > slot.start
    ]
