"""Calls the token endpoints of Sign in with Apple. It needs `Settings.has_apple_key`."""

from datetime import timedelta

import httpx
import jwt
from pydantic import BaseModel

from app.instants import get_current_instant
from app.services.accounts.apple import APPLE_ISSUER
from app.settings import Settings, load_apple_key

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
TIMEOUT_SECONDS = 10


class TokenResponse(BaseModel):
    refresh_token: str


def sign_client_secret(settings: Settings) -> str:
    now = get_current_instant()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_bundle_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = load_apple_key(settings.apple_private_key)
    return jwt.encode(claims, key, headers={"kid": settings.apple_key_id})


def post_form(settings: Settings, path: str, fields: dict[str, str]) -> httpx.Response:
    client_fields = {
        "client_id": settings.apple_bundle_id,
        "client_secret": sign_client_secret(settings),
    }
    # With trust_env, a proxy variable would send the token through another host.
    response = httpx.post(
        str(settings.apple_api_url).rstrip("/") + path,
        data=client_fields | fields,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )
    return response.raise_for_status()


def fetch_refresh_token(settings: Settings, *, authorization_code: str) -> str:
    """Raises `httpx.HTTPError`, or `ValidationError` for a response without a token."""
    fields = {"grant_type": "authorization_code", "code": authorization_code}
    response = post_form(settings, "/auth/token", fields)
    return TokenResponse.model_validate_json(response.content).refresh_token


def revoke_refresh_token(settings: Settings, *, refresh_token: str) -> None:
    """Raises `httpx.HTTPError`."""
    fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
    post_form(settings, "/auth/revoke", fields)
