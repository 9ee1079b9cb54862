"""The permission function of tasks."""

from uuid import UUID

from app.errors import ForbiddenError
from app.schemas.tasks import TaskRecord
from app.services.rights import (
    can_create_tasks,
    check_team_writable,
    get_membership,
    get_task_rights,
)
from app.services.sync.assignment import resolve_assignment
from app.services.sync.occurrences import (
    STATUS_FIELDS,
    find_completable_predecessor,
    inherit_fields,
    is_undone_occurrence,
)
from app.services.sync.reader import RecordReader
from app.services.sync.record_types import TASK
from app.services.sync.writer import RecordWriter
from app.services.sync.writes import ProposedWrite


def check_right(is_granted: bool, *, action: str, record_id: UUID) -> None:
    if not is_granted:
        raise ForbiddenError(f"The user's role does not allow {action} on id={record_id}")


def check_may_add_to_team(reader: RecordReader, *, task: TaskRecord, user_id: UUID) -> None:
    if task.team_id:
        membership = get_membership(reader, team_id=task.team_id, user_id=user_id)
        check_team_writable(reader, team_id=task.team_id)
        check_right(can_create_tasks(membership), action="create", record_id=task.id)


def check_predecessor_visible(reader: RecordReader, *, task: TaskRecord, user_id: UUID) -> None:
    """The id of the next occurrence must stay free for those who can still complete the task."""
    if task.previous_task_id and reader.find_record(TASK, task.previous_task_id):
        reader.get_visible_record(TASK, task.previous_task_id, user_id=user_id)


def authorize_new_task(reader: RecordReader, write: ProposedWrite[TaskRecord]) -> TaskRecord:
    task, actor_id = write.after, write.actor_id
    predecessor = find_completable_predecessor(reader, task=task, user_id=actor_id)

    if predecessor is None:
        check_predecessor_visible(reader, task=task, user_id=actor_id)
        check_may_add_to_team(reader, task=task, user_id=actor_id)
    else:
        if not get_task_rights(reader, task=predecessor, user_id=actor_id).can_edit:
            task = inherit_fields(write, predecessor=predecessor)
        task = task.model_copy(update={"owner_id": predecessor.owner_id})

    return resolve_assignment(reader, task=task, baseline=predecessor, actor_id=actor_id)


def check_may_delete(writer: RecordWriter, *, task: TaskRecord, user_id: UUID) -> None:
    if not get_task_rights(writer, task=task, user_id=user_id).can_delete:
        is_undo = is_undone_occurrence(writer, task=task, user_id=user_id)
        check_right(is_undo, action="delete", record_id=task.id)


def authorize_edit(
    reader: RecordReader, write: ProposedWrite[TaskRecord], *, stored: TaskRecord
) -> TaskRecord:
    rights = get_task_rights(reader, task=stored, user_id=write.actor_id)
    if rights.can_edit:
        return write.after

    is_status_change = write.edited_names <= STATUS_FIELDS and not write.is_restore
    if is_status_change and rights.can_change_status:
        return write.after

    # Completing the predecessor again repeats the create; Undo of a reopening restores the copy.
    is_recreation = write.is_create or (write.is_restore and not write.edited_names)
    predecessor = find_completable_predecessor(reader, task=stored, user_id=write.actor_id)
    if is_recreation and predecessor:
        return inherit_fields(write, predecessor=predecessor)

    raise ForbiddenError(f"The user's role does not allow edit on id={stored.id}")


def authorize_task(writer: RecordWriter, write: ProposedWrite[TaskRecord]) -> TaskRecord:
    stored, actor_id = write.before, write.actor_id
    if stored is None:
        return authorize_new_task(writer, write)

    check_team_writable(writer, team_id=stored.team_id)
    if write.is_delete:
        check_may_delete(writer, task=stored, user_id=actor_id)
    task = authorize_edit(writer, write, stored=stored)

    if task.team_id != stored.team_id:
        rights = get_task_rights(writer, task=stored, user_id=actor_id)
        check_right(rights.can_move_out, action="move", record_id=task.id)
        check_may_add_to_team(writer, task=task, user_id=actor_id)

    return resolve_assignment(writer, task=task, baseline=stored, actor_id=actor_id)
