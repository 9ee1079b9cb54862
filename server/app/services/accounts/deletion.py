"""Deletes an account, and keeps what it contributed to the teams of other owners usable."""

from uuid import UUID

from sqlalchemy.orm import Session

from app.database import Database
from app.models.teams import Team
from app.models.user import User
from app.repositories.records import select_ids, update_rows
from app.repositories.tasks import list_created_team_tasks
from app.repositories.teams import list_member_ids_of_user
from app.repositories.users import get_signed_in_user
from app.services.accounts.auth_sessions import end_user_sessions
from app.services.accounts.avatars import delete_avatar_file
from app.services.sync.erasure import erase_records, rewrite_references
from app.services.sync.publishing import publish_records
from app.services.sync.record_types import TASK, TASK_COMMENT, TEAM_MEMBER
from app.services.team_members import unassign_tasks
from app.services.teams import erase_team
from app.settings import Settings


def pass_tasks_to_team_owners(session: Session, *, user_id: UUID) -> None:
    rows = list_created_team_tasks(session, creator_id=user_id)
    values_by_id = {task_id: {"owner_id": str(team_owner_id)} for task_id, team_owner_id in rows}
    update_rows(session, TASK.model, values_by_id)
    publish_records(session, TASK, values_by_id.keys())


def remove_user_from_teams(session: Session, *, user_id: UUID) -> None:
    """Call it before deleting the user, whose remaining rows nobody else can see."""
    for team_id in select_ids(session, Team, key_name="owner_id", keys=[user_id]):
        erase_team(session, team_id=team_id)

    pass_tasks_to_team_owners(session, user_id=user_id)
    rewrite_references(
        session, TASK, key_name="assigned_by_id", keys=[user_id], values={"assigned_by_id": None}
    )

    comment_ids = select_ids(session, TASK_COMMENT.model, key_name="author_id", keys=[user_id])
    erase_records(session, TASK_COMMENT, comment_ids)

    member_ids = list_member_ids_of_user(session, user=session.get_one(User, user_id))
    unassign_tasks(session, member_ids=member_ids)
    erase_records(session, TEAM_MEMBER, member_ids)


def delete_account(database: Database, *, settings: Settings, user_id: UUID) -> list[UUID]:
    """Erases the user's rows and files. Returns the ids of the auth sessions that it ends."""
    with database.begin_write() as session:
        user = get_signed_in_user(session, user_id)
        ended_session_ids = end_user_sessions(session, user_id=user_id)
        remove_user_from_teams(session, user_id=user_id)

        # Foreign keys cascade to every other row of the user.
        session.delete(user)

    delete_avatar_file(settings=settings, avatar_url=user.avatar_url)
    return ended_session_ids
