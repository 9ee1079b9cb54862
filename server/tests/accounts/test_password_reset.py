from datetime import timedelta

import pytest

from app.instants import get_current_instant
from tests.accounts.requests import EMAIL, is_signed_in, read_mailed_code, sign_in, sign_up

NEW_PASSWORD = "battery staple"


@pytest.fixture
def tokens(anonymous_client):
    return sign_up(anonymous_client).json()


@pytest.fixture
def reset_code(anonymous_client, mailer, tokens):
    request_reset(anonymous_client)
    return read_mailed_code(mailer)


def request_reset(client, email=EMAIL):
    return client.post("/auth/forgot", json={"email": email})


def reset_password(client, code, email=EMAIL):
    body = {"email": email, "resetCode": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset", json=body)


def test_reset_replaces_the_password(anonymous_client, reset_code):
    reset_password(anonymous_client, reset_code)

    assert sign_in(anonymous_client).status_code == 401
    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_reset_signs_in_and_ends_every_earlier_session(anonymous_client, tokens, reset_code):
    new_tokens = reset_password(anonymous_client, reset_code).json()

    assert is_signed_in(anonymous_client, new_tokens)
    assert not is_signed_in(anonymous_client, tokens)


def test_reset_confirms_the_address(anonymous_client, reset_code):
    user = reset_password(anonymous_client, reset_code).json()["user"]

    assert user["needsEmailConfirmation"] is False


def test_code_may_be_typed_with_spaces(anonymous_client, reset_code):
    response = reset_password(anonymous_client, f" {reset_code[:4]} {reset_code[4:]}\n")

    assert response.status_code == 200


def test_code_works_once(anonymous_client, reset_code):
    reset_password(anonymous_client, reset_code)

    assert reset_password(anonymous_client, reset_code).json()["code"] == "invalid_code"


def test_code_expires_after_30_minutes(anonymous_client, reset_code, time_machine):
    time_machine.move_to(get_current_instant() + timedelta(minutes=30, seconds=1))

    assert reset_password(anonymous_client, reset_code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_attempts_void_the_code(
    anonymous_client, reset_code, failure_count, expected_status
):
    for _ in range(failure_count):
        reset_password(anonymous_client, "wrong")

    assert reset_password(anonymous_client, reset_code).status_code == expected_status


def test_new_code_replaces_the_previous_one(anonymous_client, mailer, reset_code):
    request_reset(anonymous_client)

    assert reset_password(anonymous_client, reset_code).status_code == 400
    assert reset_password(anonymous_client, read_mailed_code(mailer)).status_code == 200


def test_confirmation_code_cannot_reset_the_password(anonymous_client, mailer, tokens):
    assert reset_password(anonymous_client, read_mailed_code(mailer)).status_code == 400


def test_code_does_not_reset_another_account(anonymous_client, client, reset_code):
    request_reset(anonymous_client, client.email)

    assert reset_password(anonymous_client, reset_code, client.email).status_code == 400


def test_forgot_succeeds_without_mail_for_an_unknown_address(anonymous_client, mailer):
    response = request_reset(anonymous_client, "nobody@example.com")

    assert response.status_code == 204
    assert mailer.sent_mail == []


def test_wrong_code_and_unknown_address_get_the_same_response(anonymous_client, reset_code):
    wrong_code = reset_password(anonymous_client, "wrong")
    unknown_address = reset_password(anonymous_client, reset_code, "nobody@example.com")

    assert wrong_code.status_code == unknown_address.status_code == 400
    assert wrong_code.json() == unknown_address.json()
