from hashlib import sha256
from time import time
from uuid import uuid4

import pytest

from app.models.apple_token import AppleToken
from tests.accounts.requests import (
    EMAIL,
    NONCE,
    create_team_with_invitee,
    encode_image,
    upload_avatar,
)
from tests.sample_records import CREATES
from tests.sync_client import push_changes


@pytest.fixture
def sign_in_with_apple(anonymous_client, apple, settings):
    """Returns a function that signs in with the given claims; a claim of None is omitted."""

    def post_identity_token(*, signer=apple, authorization_code=None, **claim_overrides):
        claims = {
            "iss": "https://appleid.apple.com",
            "aud": settings.apple_bundle_id,
            "exp": int(time()) + 600,
            "sub": "001.ada",
            "nonce": sha256(NONCE.encode()).hexdigest(),
            "email": EMAIL,
            "email_verified": "true",
        } | claim_overrides
        token = signer.sign_claims({name: claim for name, claim in claims.items() if claim})
        body = {
            "identityToken": token,
            "authorizationCode": authorization_code,
            "nonce": NONCE,
            "timezone": "UTC",
            "displayName": " Ada ",
        }
        return anonymous_client.post("/auth/apple", json=body)

    return post_identity_token


@pytest.fixture
def populated_client(create_client, set_plan, database):
    """The database's only user, who has a row in every table and an avatar."""
    client = create_client(display_name="Ada Example")
    set_plan(client)
    push_changes(client, *CREATES)
    create_team_with_invitee(client, "invitee@example.com")
    upload_avatar(client, encode_image())
    client.post("/ai/messages", json={"id": str(uuid4()), "text": "Dentist tomorrow"})
    client.post("/auth/forgot", json={"email": client.email})
    with database.begin_write() as session:
        session.add(AppleToken(refresh_token="token", user_id=client.user_id))
    return client
