"""Verifies the identity tokens of Sign in with Apple."""

from typing import Protocol

import jwt

APPLE_KEYS_URL = "https://appleid.apple.com/auth/keys"


class AppleKeyProvider(Protocol):
    """The part of `jwt.PyJWKClient` that the server uses."""

    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK: ...
