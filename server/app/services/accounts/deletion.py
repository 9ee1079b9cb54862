from uuid import UUID

from app.database import Database
from app.repositories.users import get_signed_in_user
from app.services.accounts.auth_sessions import end_user_sessions
from app.services.accounts.avatars import delete_avatar_file
from app.services.team_membership import remove_user_from_teams
from app.settings import Settings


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
