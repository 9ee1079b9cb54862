"""Creates accounts and tracks whether their addresses are confirmed."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.instants import get_current_instant
from app.models.user import User
from app.repositories.users import find_user_by_email, publish_user
from app.services.accounts.errors import EmailTakenError
from app.services.team_invitations import accept_invitations
from app.settings import Settings


def register_user(session: Session, *, settings: Settings, user: User) -> None:
    if find_user_by_email(session, user.email):
        raise EmailTakenError

    session.add(user)
    session.flush()
    is_blocked = settings.require_email_confirmation and user.email_confirmed_at is None
    set_confirmation_need(session, user=user, is_needed=is_blocked)


def set_confirmation_need(session: Session, *, user: User, is_needed: bool) -> None:
    user.needs_email_confirmation = is_needed
    publish_user(session, user)

    if not is_needed:
        accept_invitations(session, user=user)


def confirm_email(session: Session, *, user: User) -> None:
    if user.email_confirmed_at is None:
        user.email_confirmed_at = get_current_instant()
        set_confirmation_need(session, user=user, is_needed=False)


def apply_confirmation_setting(session: Session, *, settings: Settings) -> None:
    """Updates the unconfirmed users who signed up under another REQUIRE_EMAIL_CONFIRMATION."""
    is_required = settings.require_email_confirmation
    statement = select(User).where(
        User.email_confirmed_at.is_(None), User.needs_email_confirmation != is_required
    )
    for user in session.scalars(statement).all():
        set_confirmation_need(session, user=user, is_needed=is_required)
