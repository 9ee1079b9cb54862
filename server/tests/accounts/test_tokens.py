from datetime import timedelta

import jwt
import pytest

from app.instants import get_current_instant
from tests.accounts.requests import is_signed_in, refresh_tokens, sign_in, sign_up


@pytest.fixture
def tokens(anonymous_client, time_machine):
    time_machine.move_to(get_current_instant())
    return sign_up(anonymous_client).json()


def test_request_without_a_token_gets_401(anonymous_client):
    response = anonymous_client.get("/billing/subscription")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_access_token_expires_after_15_minutes(anonymous_client, tokens, time_machine):
    assert is_signed_in(anonymous_client, tokens)

    time_machine.shift(timedelta(minutes=15, seconds=1))

    assert not is_signed_in(anonymous_client, tokens)
    assert is_signed_in(anonymous_client, refresh_tokens(anonymous_client, tokens).json())


def test_refresh_can_be_repeated_after_a_lost_response(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_refresh_token_expires_after_90_days(anonymous_client, tokens, time_machine):
    time_machine.shift(timedelta(days=90, seconds=1))

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_each_refresh_extends_the_session(anonymous_client, tokens, time_machine):
    time_machine.shift(timedelta(days=60))
    newer_tokens = refresh_tokens(anonymous_client, tokens).json()
    time_machine.shift(timedelta(days=60))

    assert refresh_tokens(anonymous_client, newer_tokens).status_code == 200


def test_access_and_refresh_tokens_are_not_interchangeable(anonymous_client, tokens):
    swapped = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert not is_signed_in(anonymous_client, swapped)
    assert refresh_tokens(anonymous_client, swapped).status_code == 401


def test_token_signed_with_another_secret_is_refused(anonymous_client, tokens):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("x" * 32))

    assert not is_signed_in(anonymous_client, {"accessToken": token})


def test_sign_out_revokes_both_tokens(anonymous_client, tokens):
    anonymous_client.post("/auth/signout", json={"refreshToken": tokens["refreshToken"]})

    assert not is_signed_in(anonymous_client, tokens)
    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(anonymous_client, tokens):
    other_tokens = sign_in(anonymous_client).json()

    anonymous_client.post("/auth/signout", json={"refreshToken": tokens["refreshToken"]})

    assert is_signed_in(anonymous_client, other_tokens)


def test_sign_out_with_an_invalid_token_succeeds(anonymous_client):
    response = anonymous_client.post("/auth/signout", json={"refreshToken": "expired"})

    assert response.status_code == 204
