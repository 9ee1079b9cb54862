import jwt
import pytest

from tests.accounts.requests import (
    EMAIL,
    NONCE,
    build_headers,
    is_signed_in,
    read_mailed_code,
    sign_in,
    sign_up,
)
from tests.fake_apple import FakeApple


def test_first_sign_in_creates_a_confirmed_account(sign_in_with_apple):
    user = sign_in_with_apple().json()["user"]

    assert (user["email"], user["displayName"]) == (EMAIL, "Ada")
    assert user["needsEmailConfirmation"] is False


def test_later_sign_in_needs_no_email_claim(sign_in_with_apple):
    first_user = sign_in_with_apple().json()["user"]

    assert sign_in_with_apple(email=None).json()["user"]["id"] == first_user["id"]


def test_first_sign_in_without_an_email_claim_is_refused(sign_in_with_apple):
    assert sign_in_with_apple(email=None).json()["code"] == "apple_email_missing"


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://example.com"},
        {"aud": "com.example.other"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": NONCE},
        {"nonce": None},
    ],
    ids=str,
)
def test_token_with_an_invalid_claim_is_refused(sign_in_with_apple, claims):
    response = sign_in_with_apple(**claims)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_apple_token")


def test_token_signed_with_another_key_is_refused(sign_in_with_apple):
    assert sign_in_with_apple(signer=FakeApple()).status_code == 401


def test_unreachable_key_server_gives_503(sign_in_with_apple, apple, monkeypatch):
    def raise_connection_error(token):
        raise jwt.PyJWKClientConnectionError("timed out")

    monkeypatch.setattr(apple, "get_signing_key_from_jwt", raise_connection_error)

    assert sign_in_with_apple().status_code == 503


def test_linking_to_a_confirmed_account_keeps_its_password_and_sessions(
    anonymous_client, mailer, sign_in_with_apple
):
    tokens = sign_up(anonymous_client).json()
    body = {"confirmationCode": read_mailed_code(mailer)}
    anonymous_client.post("/auth/confirm-email", json=body, headers=build_headers(tokens))

    assert sign_in_with_apple().json()["user"]["id"] == tokens["user"]["id"]
    assert is_signed_in(anonymous_client, tokens)
    assert sign_in(anonymous_client).status_code == 200


def test_linking_to_an_unconfirmed_account_revokes_its_password_and_sessions(
    anonymous_client, sign_in_with_apple
):
    tokens = sign_up(anonymous_client).json()

    assert is_signed_in(anonymous_client, sign_in_with_apple().json())
    assert not is_signed_in(anonymous_client, tokens)
    assert sign_in(anonymous_client).status_code == 401


def test_unverified_address_links_no_account(anonymous_client, sign_in_with_apple):
    sign_up(anonymous_client)

    assert sign_in_with_apple(email_verified="false").status_code == 409


def test_second_apple_id_does_not_replace_the_first(sign_in_with_apple):
    sign_in_with_apple()

    assert sign_in_with_apple(sub="002.other").status_code == 409


def test_reset_unlinks_an_apple_id_with_an_unverified_address(
    anonymous_client, mailer, sign_in_with_apple
):
    sign_in_with_apple(email_verified="false")
    anonymous_client.post("/auth/forgot", json={"email": EMAIL})
    body = {"email": EMAIL, "resetCode": read_mailed_code(mailer), "password": "new password"}

    anonymous_client.post("/auth/reset", json=body)

    assert sign_in_with_apple(email_verified="false").status_code == 409


def test_account_without_a_password_refuses_password_sign_in(anonymous_client, sign_in_with_apple):
    sign_in_with_apple()

    assert sign_in(anonymous_client, password="").status_code == 401
