from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.errors import InvalidTokenError
from app.instants import get_current_instant
from app.models.user import User
from app.repositories.feed import add_feed_entries


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def find_user_by_apple_subject(session: Session, apple_subject: str) -> User | None:
    return session.scalar(select(User).where(User.apple_subject == apple_subject))


def get_signed_in_user(session: Session, user_id: UUID) -> User:
    """Raises `InvalidTokenError` if the account was deleted after the request was authenticated."""
    user = session.get(User, user_id)
    if user is None:
        raise InvalidTokenError
    return user


def publish_user(session: Session, user: User) -> None:
    """Writes the pending changes of `user` and adds the record to its own feed."""
    user.updated_at = max(user.updated_at, get_current_instant())
    session.flush()
    add_feed_entries(session, user_ids=[user.id], record_type="user", record_ids=[user.id])
