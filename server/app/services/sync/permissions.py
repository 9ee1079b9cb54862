"""Permission functions. Each returns the record to store or raises a `DomainError`.

They run once the user is known to see the record. A type without one may be written by anyone
who sees it.
"""

from collections.abc import Callable
from typing import Any

from app.errors import ForbiddenError
from app.schemas.tasks import SubtaskRecord, TaskCommentRecord
from app.schemas.users import UserRecord
from app.services.rights import check_team_writable, get_task_rights
from app.services.sync.occurrences import find_source_subtask, is_undone_occurrence
from app.services.sync.record_type import RecordT, RecordType
from app.services.sync.record_types import SUBTASK, TASK, TASK_COMMENT, USER
from app.services.sync.task_permissions import authorize_task, check_right
from app.services.sync.writer import RecordWriter
from app.services.sync.writes import ProposedWrite

PermissionFunction = Callable[[RecordWriter, ProposedWrite[Any]], Any]


def authorize_user(_writer: RecordWriter, write: ProposedWrite[UserRecord]) -> UserRecord:
    if write.is_create or write.is_delete:
        raise ForbiddenError("A user cannot be created or deleted through sync")
    return write.after


def authorize_subtask(writer: RecordWriter, write: ProposedWrite[SubtaskRecord]) -> SubtaskRecord:
    subtask, actor_id = write.after, write.actor_id
    task = writer.get_visible_record(TASK, subtask.task_id, user_id=actor_id)
    check_team_writable(writer, team_id=task.team_id)

    rights = get_task_rights(writer, task=task, user_id=actor_id)
    if rights.can_edit:
        return subtask

    if not (write.is_create or write.is_delete or write.is_restore):
        is_completion = rights.can_change_status and write.edited_names <= {"is_done"}
        check_right(is_completion, action="edit", record_id=subtask.id)
        return subtask

    source = find_source_subtask(writer, subtask=subtask, task=task, user_id=actor_id)
    if source is None or not rights.can_change_status:
        raise ForbiddenError(f"id={subtask.id} is not a copy for the next occurrence")
    if write.is_delete:
        is_undo = is_undone_occurrence(writer, task=task, user_id=actor_id)
        check_right(is_undo, action="delete", record_id=subtask.id)

    inherited_names = write.winning_names & {"title", "position"}
    return subtask.model_copy(update={name: getattr(source, name) for name in inherited_names})


def authorize_comment(
    writer: RecordWriter, write: ProposedWrite[TaskCommentRecord]
) -> TaskCommentRecord:
    comment, actor_id = write.after, write.actor_id
    task = writer.get_visible_record(TASK, comment.task_id, user_id=actor_id)
    check_team_writable(writer, team_id=task.team_id)

    if comment.author_id != actor_id:
        rights = get_task_rights(writer, task=task, user_id=actor_id)
        is_moderation = rights.can_delete_any_comment and write.is_delete and not write.edited_names
        check_right(is_moderation, action="edit", record_id=comment.id)
    return comment


PERMISSION_FUNCTIONS: dict[RecordType[Any], PermissionFunction] = {
    USER: authorize_user,
    TASK: authorize_task,
    SUBTASK: authorize_subtask,
    TASK_COMMENT: authorize_comment,
}


def authorize_write(
    writer: RecordWriter, record_type: RecordType[RecordT], write: ProposedWrite[RecordT]
) -> RecordT:
    authorize = PERMISSION_FUNCTIONS.get(record_type)
    return authorize(writer, write) if authorize else write.after
