"""Keeps the token that ends a Sign in with Apple authorization when its account is deleted."""

import logging
from uuid import UUID

import httpx
from pydantic import ValidationError
from sqlalchemy import delete, select

from app.database import Database
from app.models.apple_token import AppleToken
from app.models.user import User
from app.services.accounts.apple_api import fetch_refresh_token, revoke_refresh_token
from app.settings import Settings

logger = logging.getLogger(__name__)


def store_apple_token(
    database: Database, *, settings: Settings, user_id: UUID, authorization_code: str
) -> None:
    try:
        refresh_token = fetch_refresh_token(settings, authorization_code=authorization_code)
    except (httpx.HTTPError, ValidationError) as error:
        # Only the type is logged, because the error's text may quote the response.
        logger.warning("Apple's /auth/token failed with %s", type(error).__name__)
        return

    with database.begin_write() as session:
        session.execute(delete(AppleToken).where(AppleToken.user_id == user_id))

        # The account may have been deleted during the request.
        owner_id = user_id if session.get(User, user_id) else None
        session.add(AppleToken(refresh_token=refresh_token, user_id=owner_id))


def revoke_orphaned_tokens(database: Database, settings: Settings) -> None:
    """Deletes the tokens of deleted accounts. One that Apple did not revoke stays for a retry."""
    with database.begin_read() as session:
        statement = select(AppleToken.refresh_token).where(AppleToken.user_id.is_(None))
        refresh_tokens = session.scalars(statement).all()

    for refresh_token in refresh_tokens:
        try:
            if settings.has_apple_key:
                revoke_refresh_token(settings, refresh_token=refresh_token)
        except httpx.HTTPError as error:
            logger.warning("Apple's /auth/revoke failed with %s", type(error).__name__)
            continue

        with database.begin_write() as session:
            session.execute(delete(AppleToken).where(AppleToken.refresh_token == refresh_token))
