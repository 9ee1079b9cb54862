"""Issues and verifies the access and refresh tokens of an auth session."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from time import time
from typing import Literal
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select

from app.database import Database
from app.errors import InvalidTokenError
from app.models.auth_session import AuthSession
from app.settings import Settings

TokenKind = Literal["access", "refresh"]

TOKEN_LIFETIMES: dict[TokenKind, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=90),
}

SELECT_SESSION_USER = select(AuthSession.user_id).where(AuthSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    session_id: UUID


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), "HS256")


def encode_token(*, settings: Settings, kind: TokenKind, session_id: UUID, now: datetime) -> str:
    claims = {"aud": kind, "sid": str(session_id), "exp": now + TOKEN_LIFETIMES[kind]}
    return jwt.encode(claims, load_signing_key(settings.jwt_secret))


@lru_cache(maxsize=1024)
def verify_token(token: str, secret: SecretStr, kind: TokenKind) -> tuple[UUID, float]:
    """Returns the session id and the expiry, which the caller must check: results are cached."""
    try:
        claims = jwt.decode(
            token, load_signing_key(secret), audience=kind, options={"require": ["exp", "sid"]}
        )
    except jwt.PyJWTError as error:
        raise InvalidTokenError from error
    return UUID(claims["sid"]), claims["exp"]


def decode_session_id(*, settings: Settings, kind: TokenKind, token: str) -> UUID:
    session_id, expiry_timestamp = verify_token(token, settings.jwt_secret, kind)
    if expiry_timestamp <= time():
        raise InvalidTokenError
    return session_id


def authenticate_token(database: Database, *, settings: Settings, access_token: str) -> Identity:
    """Raises `InvalidTokenError` unless `access_token` is valid and its session still exists."""
    session_id = decode_session_id(settings=settings, kind="access", token=access_token)
    user_id = database.look_up_value(SELECT_SESSION_USER, {"session_id": str(session_id)})
    if user_id is None:
        raise InvalidTokenError
    return Identity(user_id=UUID(user_id), session_id=session_id)
