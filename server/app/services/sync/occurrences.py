"""Recognises the next occurrence of a recurring team task.

Whoever may complete a task may create that copy, and delete it again as part of reopening the
task. From a user who may not edit, the copy takes only its dates and status: the rest comes from
the predecessor.
"""

from uuid import UUID, uuid5

from app.schemas.tasks import SubtaskRecord, TaskRecord
from app.services.rights import get_task_rights
from app.services.sync.reader import RecordReader
from app.services.sync.record_types import SUBTASK, TASK
from app.services.sync.versions import list_edited_names
from app.services.sync.writer import RecordWriter
from app.services.sync.writes import ProposedWrite

STATUS_FIELDS = frozenset({"status", "completed_at"})
INHERITED_FIELDS = frozenset(
    {
        "title",
        "notes",
        "priority",
        "tags",
        "reminder_min",
        "estimate_min",
        "recurrence_rule",
        "recurrence_timezone",
        "team_id",
        "assignee_id",
        "responsibility_role",
    }
)


def get_successor_id(record_id: UUID) -> UUID:
    return uuid5(record_id, "next")


def find_completable_predecessor(
    reader: RecordReader, *, task: TaskRecord, user_id: UUID
) -> TaskRecord | None:
    """Returns the task that `task` is the next occurrence of, if the user may complete it."""
    previous_id = task.previous_task_id
    if task.team_id is None or previous_id is None or task.id != get_successor_id(previous_id):
        return None

    previous = reader.find_record(TASK, previous_id)
    if previous is None or previous.team_id != task.team_id:
        return None
    if previous.recurrence_rule is None or previous.deleted_at:
        return None

    rights = get_task_rights(reader, task=previous, user_id=user_id)
    return previous if rights.can_change_status else None


def is_undone_occurrence(writer: RecordWriter, *, task: TaskRecord, user_id: UUID) -> bool:
    """Returns whether `task` is an unedited copy whose predecessor is open again."""
    predecessor = find_completable_predecessor(writer, task=task, user_id=user_id)
    if predecessor is None or predecessor.status == "done" or task.status != "todo":
        return False
    return list_edited_names(writer.get_versions(TASK, task.id)) <= STATUS_FIELDS


def inherit_fields(write: ProposedWrite[TaskRecord], *, predecessor: TaskRecord) -> TaskRecord:
    names = INHERITED_FIELDS & write.winning_names
    return write.after.model_copy(update={name: getattr(predecessor, name) for name in names})


def find_source_subtask(
    writer: RecordWriter, *, subtask: SubtaskRecord, task: TaskRecord, user_id: UUID
) -> SubtaskRecord | None:
    """Returns the subtask that `subtask` copies from a predecessor that the user may complete."""
    predecessor = find_completable_predecessor(writer, task=task, user_id=user_id)
    if predecessor is None:
        return None

    sources = writer.list_children(SUBTASK, parent_id=predecessor.id)
    return next((source for source in sources if get_successor_id(source.id) == subtask.id), None)
