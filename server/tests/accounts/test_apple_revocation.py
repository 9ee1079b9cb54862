import json
from urllib.parse import parse_qsl

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from app.services.accounts.apple_tokens import revoke_orphaned_tokens, store_apple_token
from tests.accounts.requests import build_headers
from tests.recording_server import RecordingServer

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
PRIVATE_KEY_PEM = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def set_refresh_token(apple_server, refresh_token):
    apple_server.response_body = json.dumps({"refresh_token": refresh_token}).encode()


def list_forms(apple_server, path):
    requests = [request for request in apple_server.requests if request["path"] == path]
    return [dict(parse_qsl(request["body"])) for request in requests]


def list_revoked_tokens(apple_server):
    return [form["token"] for form in list_forms(apple_server, "/auth/revoke")]


def delete_account(anonymous_client, sign_in_response):
    return anonymous_client.delete("/account", headers=build_headers(sign_in_response.json()))


@pytest.fixture
def apple_server():
    with RecordingServer() as server:
        set_refresh_token(server, "first")
        yield server


@pytest.fixture
def setting_overrides(apple_server):
    return {
        "apple_api_url": apple_server.url,
        "apple_team_id": "TEAM",
        "apple_key_id": "KEY",
        "apple_private_key": PRIVATE_KEY_PEM.decode(),
    }


def test_sign_in_exchanges_the_authorization_code(sign_in_with_apple, apple_server):
    sign_in_with_apple(authorization_code="code")

    [form] = list_forms(apple_server, "/auth/token")
    expected_fields = {
        "client_id": "app.daytile",
        "grant_type": "authorization_code",
        "code": "code",
    }
    assert form.items() >= expected_fields.items()


def test_client_secret_is_signed_with_the_apple_key(sign_in_with_apple, apple_server):
    sign_in_with_apple(authorization_code="code")

    [form] = list_forms(apple_server, "/auth/token")
    secret = jwt.decode_complete(
        form["client_secret"],
        jwt.Key.load(PRIVATE_KEY.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
        issuer="TEAM",
        subject="app.daytile",
    )
    assert secret["header"]["kid"] == "KEY"


def test_sign_in_without_a_code_calls_no_endpoint(sign_in_with_apple, apple_server):
    assert sign_in_with_apple().status_code == 200
    assert apple_server.requests == []


@pytest.mark.parametrize(("status", "body"), [(400, b'{"error": "invalid_grant"}'), (200, b"<p>")])
def test_sign_in_succeeds_when_the_exchange_fails(sign_in_with_apple, apple_server, status, body):
    apple_server.status, apple_server.response_body = status, body

    assert sign_in_with_apple(authorization_code="code").status_code == 200


def test_deletion_revokes_the_latest_token(sign_in_with_apple, apple_server, anonymous_client):
    sign_in_with_apple(authorization_code="code")
    set_refresh_token(apple_server, "second")

    delete_account(anonymous_client, sign_in_with_apple(authorization_code="code"))

    assert list_revoked_tokens(apple_server) == ["second"]


def test_deletion_leaves_the_tokens_of_other_users(sign_in_with_apple, apple_server, client):
    sign_in_with_apple(authorization_code="code")

    client.delete("/account")

    assert list_revoked_tokens(apple_server) == []


def test_failed_revocation_is_retried_until_it_succeeds(
    sign_in_with_apple, apple_server, anonymous_client, database, settings
):
    sign_in_response = sign_in_with_apple(authorization_code="code")
    apple_server.status = 503
    assert delete_account(anonymous_client, sign_in_response).status_code == 204

    apple_server.status = 200
    revoke_orphaned_tokens(database, settings)
    revoke_orphaned_tokens(database, settings)

    assert list_revoked_tokens(apple_server) == ["first", "first"]


def test_token_that_arrives_after_the_deletion_is_revoked(apple_server, client, database, settings):
    client.delete("/account")
    store_apple_token(
        database, settings=settings, user_id=client.user_id, authorization_code="code"
    )

    revoke_orphaned_tokens(database, settings)

    assert list_revoked_tokens(apple_server) == ["first"]
