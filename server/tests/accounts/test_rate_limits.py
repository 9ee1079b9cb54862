from datetime import timedelta

import pytest

from app.instants import get_current_instant
from tests.accounts.requests import EMAIL, build_headers, sign_in, sign_up


def fail_ten_sign_ins(client):
    for _ in range(10):
        assert sign_in(client, password="wrong").status_code == 401


def test_eleventh_sign_in_to_one_address_gets_429(anonymous_client):
    fail_ten_sign_ins(anonymous_client)

    response = sign_in(anonymous_client, email=EMAIL.upper())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_sign_in_limit_does_not_affect_another_address(anonymous_client):
    fail_ten_sign_ins(anonymous_client)

    assert sign_in(anonymous_client, email="bo@example.com").status_code == 401


def test_sign_in_limit_ends_after_15_minutes(anonymous_client, time_machine):
    sign_up(anonymous_client)
    fail_ten_sign_ins(anonymous_client)

    time_machine.move_to(get_current_instant() + timedelta(minutes=15, seconds=1))

    assert sign_in(anonymous_client).status_code == 200


@pytest.mark.parametrize("setting_overrides", [{"client_rate_limit": "2/hour"}])
def test_sign_ups_from_one_client_are_limited(anonymous_client):
    responses = [sign_up(anonymous_client, email=f"u{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_reset_mail_is_limited_whether_or_not_the_account_exists(anonymous_client, email):
    sign_up(anonymous_client)

    responses = [anonymous_client.post("/auth/forgot", json={"email": email}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_confirmation_mail_is_limited(anonymous_client, mailer):
    headers = build_headers(sign_up(anonymous_client).json())

    for _ in range(6):
        response = anonymous_client.post("/auth/resend-confirmation", headers=headers)

    assert response.status_code == 429
    assert len(mailer.sent_mail) == 5
