"""Finds, links or creates the account of a verified Apple identity."""

from uuid import UUID

from sqlalchemy.orm import Session

from app.instants import get_current_instant
from app.models.user import User
from app.repositories.users import find_user_by_apple_subject, find_user_by_email
from app.schemas.auth import AppleSignInRequest
from app.services.accounts.apple import AppleIdentity
from app.services.accounts.auth_sessions import end_user_sessions
from app.services.accounts.errors import AppleEmailMissingError, EmailTakenError
from app.services.accounts.registration import confirm_email, register_user
from app.settings import Settings


def resolve_apple_user(
    session: Session, *, settings: Settings, identity: AppleIdentity, request: AppleSignInRequest
) -> tuple[User, list[UUID]]:
    """Returns the user, and the ids of the auth sessions that linking ended."""
    if user := find_user_by_apple_subject(session, identity.subject):
        return user, []
    if identity.email is None:
        raise AppleEmailMissingError
    if user := find_user_by_email(session, identity.email):
        return user, link_apple_identity(session, user=user, identity=identity)

    user = User(
        email=identity.email,
        email_confirmed_at=get_current_instant() if identity.is_email_verified else None,
        apple_subject=identity.subject,
        display_name=request.display_name or "",
        timezone=request.timezone,
    )
    register_user(session, settings=settings, user=user)
    return user, []


def link_apple_identity(session: Session, *, user: User, identity: AppleIdentity) -> list[UUID]:
    is_confirmed = user.email_confirmed_at is not None
    if not identity.is_email_verified or (is_confirmed and user.apple_subject):
        raise EmailTakenError

    user.apple_subject = identity.subject
    if is_confirmed:
        return []

    # Anyone can sign up with an address, so the earlier credentials may be someone else's.
    user.password_hash = None
    confirm_email(session, user=user)
    return end_user_sessions(session, user_id=user.id)
