"""A team's tasks over plain HTTP. Writes take the same path as a push."""

from uuid import UUID

from sqlalchemy.orm import Session

from app.repositories import tasks
from app.schemas.tasks import TaskRecord
from app.schemas.teams import TeamTaskPage, TeamTaskRequest
from app.services.sync.pull import PAGE_SIZE
from app.services.sync.reader import RecordReader
from app.services.sync.record_types import TASK
from app.services.sync.server_writes import create_record
from app.services.teams import get_team


def list_team_tasks(
    session: Session, *, team_id: UUID, user_id: UUID, after_id: UUID | None
) -> TeamTaskPage:
    get_team(session, team_id=team_id, user_id=user_id)

    task_ids = tasks.list_team_task_ids(
        session, team_id=team_id, after_id=after_id, limit=PAGE_SIZE
    )
    return TeamTaskPage(
        tasks=list(TASK.load_records(session, task_ids)),
        next_cursor=task_ids[-1] if len(task_ids) == PAGE_SIZE else None,
    )


def create_team_task(
    session: Session, *, team_id: UUID, user_id: UUID, request: TeamTaskRequest
) -> TaskRecord:
    get_team(session, team_id=team_id, user_id=user_id)

    fields = request.model_dump(exclude={"id"}) | {"teamId": team_id}
    create_record(session, user_id=user_id, record_type="task", record_id=request.id, fields=fields)
    return RecordReader(session).get_visible_record(TASK, request.id, user_id=user_id)
