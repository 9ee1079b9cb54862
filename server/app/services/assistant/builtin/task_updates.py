"""Proposes a change to an existing task, and asks which task when several match."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID

from app.models.tasks import Task
from app.schemas.proposals import TaskChanges, TaskUpdatePayload
from app.services.assistant.builtin import fixed_replies
from app.services.assistant.builtin.proposals import describe_fit
from app.services.assistant.builtin.unclear_updates import (
    ask_for_change,
    describe_missing_task,
    names_several_tasks,
)
from app.services.assistant.grammar.changes import Change, apply_change, parse_task_change
from app.services.assistant.grammar.drafts import Draft
from app.services.assistant.grammar.reports import parse_due_statement, parse_past_action
from app.services.assistant.grammar.task_matching import (
    MIN_MATCHED_SHARE,
    find_choice_index,
    find_title_indexes,
)
from app.services.assistant.model import AssistantReply, AssistantRequest
from app.services.assistant.payloads import add_block, add_time_range, build_task_draft
from app.services.assistant.wording import MAX_LISTED_COUNT, emphasize, join_phrases

ORDINAL_WORDS = ("first", "second", "third", "fourth", "fifth")
STATUS_PHRASES = {"done": "mark {title} as done", "in_progress": "mark {title} as in progress"}


def propose_task_update(request: AssistantRequest) -> AssistantReply:
    change = parse_task_change(request.text, request.now.date())
    if not change.subject or change.details.recurrence_rule:
        return fixed_replies.MISSING_CHANGE

    titles = request.planner.list_open_task_titles()
    if names_several_tasks(request, change, list(titles.values())):
        return fixed_replies.ONE_TASK_AT_A_TIME

    task_ids = find_task_ids(change.subject, titles)
    if change.is_empty:
        return ask_for_change(request, [titles[task_id] for task_id in task_ids])
    return present_matches(request, change, task_ids) or describe_missing_task(request, change)


def propose_reported_update(request: AssistantRequest) -> AssistantReply | None:
    """Replies to "I watered the plants" only if each of its words is in an open task's title."""
    today = request.now.date()
    change = parse_past_action(request.text) or parse_due_statement(request.text, today)
    if change is None:
        return None

    titles = request.planner.list_open_task_titles()
    return present_matches(request, change, find_task_ids(change.subject, titles, min_share=1))


def find_task_ids(
    subject: str, titles: dict[UUID, str], *, min_share: float = MIN_MATCHED_SHARE
) -> list[UUID]:
    task_ids = list(titles)
    indexes = find_title_indexes(subject, list(titles.values()), min_share=min_share)
    return [task_ids[index] for index in indexes]


def present_matches(
    request: AssistantRequest, change: Change, task_ids: list[UUID]
) -> AssistantReply | None:
    found = map(request.planner.find_open_task, task_ids[:MAX_LISTED_COUNT])
    tasks = [task for task in found if task]
    if not tasks:
        return None

    payloads = [build_update(task, change, TaskChanges(), request.now) for task in tasks]
    if len(tasks) == 1:
        return present_update(request, payloads[0])
    return ask_which_task(request, tasks, payloads, match_count=len(task_ids))


def build_update(
    task: Task, change: Change, previous: TaskChanges, now: datetime
) -> TaskUpdatePayload:
    """Adds `change` to the `previous` changes of a pending card for `task`."""
    details = change.details
    draft = apply_change(build_base_draft(task, previous, change, now), change, now)

    stated = {
        "status": change.status,
        "priority": details.priority,
        "due_date": draft.first_date if details.dates or change.shift_min else None,
    }
    values = {name: value for name, value in stated.items() if value}
    changes = TaskChanges.model_validate(dict(previous) | values)

    # Without a block in the changes, the device moves the task's block with its due date.
    has_time = details.has_time or details.day_part or details.end or details.duration_min
    if has_time or change.shift_min or change.extension_min or previous.block_start:
        changes = add_block(changes, task, draft)
    return TaskUpdatePayload(task_id=task.id, title=task.title, changes=changes)


def build_base_draft(task: Task, previous: TaskChanges, change: Change, now: datetime) -> Draft:
    draft = replace(build_task_draft(task, now.tzinfo), recurrence_rule=None)
    if previous.block_start and previous.block_end:
        return add_time_range(draft, previous.block_start, previous.block_end, now.tzinfo)

    # A new time with no date must not put an overdue task on a day that has passed.
    first_date = previous.due_date or draft.first_date
    is_past = first_date and first_date < now.date() and not change.shift_min
    return replace(draft, first_date=None if is_past else first_date)


def present_update(request: AssistantRequest, payload: TaskUpdatePayload) -> AssistantReply:
    task = request.planner.find_open_task(payload.task_id)
    changed_fields = set(payload.changes.model_dump())
    if task is None:
        return AssistantReply("That task is no longer open.")
    if not changed_fields:
        return fixed_replies.MISSING_CHANGE
    if not request.planner.can_update_task(task, is_status_only=changed_fields == {"status"}):
        return AssistantReply(
            f"Your team doesn't let you make that change to {emphasize(task.title)}."
        )

    question = f"Shall I {describe_update(request, payload)}?"
    return AssistantReply(" ".join([question, *describe_fit(request, payload)]), [payload])


def describe_update(request: AssistantRequest, payload: TaskUpdatePayload) -> str:
    changes, formatter = payload.changes, request.formatter
    phrases = [STATUS_PHRASES[changes.status]] if changes.status else []

    if changes.block_start:
        day = formatter.format_date(formatter.get_local_date(changes.block_start))
        phrases.append(f"move {{title}} to {day} at {formatter.format_time(changes.block_start)}")
    elif changes.due_date:
        phrases.append(f"move {{title}} to {formatter.format_date(changes.due_date)}")
    if changes.priority:
        phrases.append(f"make {{title}} {changes.priority} priority")

    first, *rest = phrases
    named = first.format(title=emphasize(payload.title))
    return join_phrases([named, *(phrase.format(title="it") for phrase in rest)])


def ask_which_task(
    request: AssistantRequest,
    tasks: list[Task],
    payloads: list[TaskUpdatePayload],
    *,
    match_count: int,
) -> AssistantReply:
    names = [
        f"{emphasize(task.title)} (due {request.formatter.format_date(task.due_date)})"
        if task.due_date
        else emphasize(task.title)
        for task in tasks
    ]
    titles = [task.title for task in tasks]
    ordinals = [f"The {word} one" for word in ORDINAL_WORDS[: len(tasks)]]
    return AssistantReply(
        f"{match_count} tasks match. Do you mean {join_phrases(names, 'or')}?",
        suggestions=titles if len(set(titles)) == len(titles) else ordinals,
        choices=payloads,
    )


def resolve_choice(request: AssistantRequest) -> AssistantReply | None:
    index = find_choice_index(request.text, [choice.title for choice in request.choices])
    return None if index is None else present_update(request, request.choices[index])
