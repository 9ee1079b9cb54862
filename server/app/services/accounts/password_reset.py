from uuid import UUID

from sqlalchemy.orm import Session

from app.database import Database
from app.models.user import User
from app.repositories.users import find_user_by_email
from app.services.accounts.auth_sessions import end_user_sessions
from app.services.accounts.email_codes import issue_code
from app.services.accounts.registration import confirm_email
from app.services.mailer import Mailer
from app.settings import Settings


def send_reset_code(database: Database, *, settings: Settings, mailer: Mailer, email: str) -> None:
    """Does nothing if `email` has no account."""
    with database.begin_write() as session:
        user = find_user_by_email(session, email)
        if user is None:
            return
        mail = issue_code(session, settings=settings, user=user, purpose="reset")

    mailer.send(mail)


def replace_password(session: Session, *, user: User, password_hash: str) -> list[UUID]:
    """Call it once a reset code is redeemed. Returns the ids of the auth sessions that it ends."""
    if user.email_confirmed_at is None:
        # Whoever linked this Apple ID never proved control of the address.
        user.apple_subject = None

    user.password_hash = password_hash
    confirm_email(session, user=user)
    return end_user_sessions(session, user_id=user.id)
