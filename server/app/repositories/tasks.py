from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, select
from sqlalchemy.orm import Session

from app.models.tasks import Task
from app.models.teams import Team, TeamMember


def is_personal_task(user_id: UUID) -> ColumnElement[bool]:
    return and_(Task.owner_id == user_id, Task.team_id.is_(None))


def is_active_membership(user_id: UUID) -> ColumnElement[bool]:
    return and_(TeamMember.user_id == user_id, TeamMember.status == "active")


def list_team_task_ids(
    session: Session, *, team_id: UUID, after_id: UUID | None, limit: int
) -> Sequence[UUID]:
    statement = select(Task.id).where(Task.team_id == team_id, Task.deleted_at.is_(None))
    if after_id:
        statement = statement.where(Task.id > after_id)
    return session.scalars(statement.order_by(Task.id).limit(limit)).all()


def list_created_team_tasks(session: Session, *, creator_id: UUID) -> Sequence[Row[UUID, UUID]]:
    """Returns the id of each team task that the user created, with the id of the team's owner."""
    statement = select(Task.id, Team.owner_id).join(Team).where(Task.owner_id == creator_id)
    return session.execute(statement).all()
