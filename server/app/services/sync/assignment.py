"""Keeps a task's assignee inside its team, and records who assigned it."""

from uuid import UUID

from app.instants import format_instant, get_current_instant
from app.schemas.tasks import TaskRecord
from app.services.sync.reader import RecordReader
from app.services.sync.record_types import TEAM_MEMBER
from app.services.team_errors import AssigneeNotInTeamError

UNASSIGNED_VALUES = dict.fromkeys(
    ["assignee_id", "responsibility_role", "assigned_by_id", "assigned_at"]
)


def is_assignee_stale(reader: RecordReader, *, task: TaskRecord, assignee_id: UUID) -> bool:
    """Raises `AssigneeNotInTeamError` for an assignee who cannot have been in the team."""
    member = reader.find_record(TEAM_MEMBER, assignee_id)
    if member and member.team_id == task.team_id:
        return member.status == "removed"

    # The invitation was refused or the account is deleted. A rejection would lose the edit.
    if member is None and task.team_id:
        return True

    raise AssigneeNotInTeamError(f"assigneeId={assignee_id} is not in teamId={task.team_id}")


def resolve_assignment(
    reader: RecordReader, *, task: TaskRecord, baseline: TaskRecord | None, actor_id: UUID
) -> TaskRecord:
    """`baseline` is the stored task or, for a new occurrence, its predecessor."""
    if task.assignee_id is None:
        has_assigner = task.assigned_at is not None
        cleared_values = {"assigned_by_id": None, "assigned_at": None}
        return task.model_copy(update=cleared_values) if has_assigner else task

    if is_assignee_stale(reader, task=task, assignee_id=task.assignee_id):
        return task.model_copy(update=UNASSIGNED_VALUES)

    if baseline and baseline.assignee_id == task.assignee_id:
        assigned_by_id, assigned_at = baseline.assigned_by_id, baseline.assigned_at
    else:
        assigned_by_id, assigned_at = actor_id, format_instant(get_current_instant())
    return task.model_copy(update={"assigned_by_id": assigned_by_id, "assigned_at": assigned_at})
