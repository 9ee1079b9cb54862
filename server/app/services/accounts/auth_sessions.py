"""Starts, extends and ends auth sessions."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.errors import InvalidTokenError
from app.instants import get_current_instant
from app.models.auth_session import AuthSession
from app.models.user import User
from app.repositories.users import get_signed_in_user
from app.schemas.auth import AuthResponse
from app.schemas.users import UserRecord
from app.services.accounts.errors import InvalidCredentialsError
from app.services.accounts.tokens import TOKEN_LIFETIMES, decode_session_id, encode_token
from app.settings import Settings


def issue_tokens(
    session: Session, *, settings: Settings, auth_session: AuthSession
) -> AuthResponse:
    now, session_id = get_current_instant(), auth_session.id
    auth_session.expires_at = now + TOKEN_LIFETIMES["refresh"]
    session.add(auth_session)

    return AuthResponse(
        access_token=encode_token(settings=settings, kind="access", session_id=session_id, now=now),
        refresh_token=encode_token(
            settings=settings, kind="refresh", session_id=session_id, now=now
        ),
        user=UserRecord.model_validate(get_signed_in_user(session, auth_session.user_id)),
    )


def start_session(session: Session, *, settings: Settings, user_id: UUID) -> AuthResponse:
    auth_session = AuthSession(id=uuid4(), user_id=user_id)
    return issue_tokens(session, settings=settings, auth_session=auth_session)


def start_password_session(
    session: Session, *, settings: Settings, verified_user: User
) -> AuthResponse:
    # The password was verified outside this transaction, and a reset may have come in between.
    user = session.get(User, verified_user.id)
    if user is None or user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError
    return start_session(session, settings=settings, user_id=user.id)


def extend_session(session: Session, *, settings: Settings, refresh_token: str) -> AuthResponse:
    """Leaves `refresh_token` valid, so that a device that loses the response stays signed in."""
    session_id = decode_session_id(settings=settings, kind="refresh", token=refresh_token)
    auth_session = session.get(AuthSession, session_id)
    if auth_session is None:
        raise InvalidTokenError
    return issue_tokens(session, settings=settings, auth_session=auth_session)


def end_session(session: Session, *, session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def end_user_sessions(session: Session, *, user_id: UUID) -> list[UUID]:
    """Returns the ids of the ended sessions, whose sockets the caller must close."""
    statement = delete(AuthSession).where(AuthSession.user_id == user_id)
    return list(session.scalars(statement.returning(AuthSession.id)))


def purge_expired_sessions(session: Session, *, now: datetime) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
