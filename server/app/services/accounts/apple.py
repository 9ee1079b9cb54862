"""Verifies the identity tokens of Sign in with Apple."""

from dataclasses import dataclass
from hashlib import sha256
from typing import Any, Protocol

import jwt

from app.services.accounts.errors import AppleUnavailableError, InvalidAppleTokenError

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_KEYS_URL = "https://appleid.apple.com/auth/keys"
CLOCK_LEEWAY_SECONDS = 60


class AppleKeyProvider(Protocol):
    """The part of `jwt.PyJWKClient` that the server uses."""

    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK: ...


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    email: str | None
    is_email_verified: bool


def create_apple_key_provider() -> AppleKeyProvider:
    return jwt.PyJWKClient(APPLE_KEYS_URL, timeout=10)


def decode_claims(*, key_provider: AppleKeyProvider, bundle_id: str, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            key_provider.get_signing_key_from_jwt(token),
            algorithms=["RS256"],
            audience=bundle_id,
            issuer=APPLE_ISSUER,
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise AppleUnavailableError from error
    except jwt.PyJWTError as error:
        raise InvalidAppleTokenError from error


def verify_identity_token(
    *, key_provider: AppleKeyProvider, bundle_id: str, token: str, nonce: str
) -> AppleIdentity:
    claims = decode_claims(key_provider=key_provider, bundle_id=bundle_id, token=token)
    if claims["nonce"] != sha256(nonce.encode()).hexdigest():
        raise InvalidAppleTokenError

    email = claims.get("email")
    return AppleIdentity(
        subject=claims["sub"],
        email=email.lower() if email else None,
        # Apple sends this claim as a boolean or as a string.
        is_email_verified=claims.get("email_verified") in (True, "true"),
    )
