import pytest

from app.services.accounts.auth_sessions import start_password_session
from app.services.accounts.errors import InvalidCredentialsError
from app.services.accounts.password_reset import replace_password
from app.services.accounts.passwords import verify_credentials
from tests.accounts.requests import (
    EMAIL,
    PASSWORD,
    build_headers,
    is_signed_in,
    pull_by_type,
    sign_in,
    sign_up,
)


def test_sign_up_signs_in_at_once(anonymous_client):
    tokens = sign_up(anonymous_client).json()

    assert is_signed_in(anonymous_client, tokens)


def test_new_user_has_default_preferences_and_no_onboarding(anonymous_client):
    user = sign_up(anonymous_client).json()["user"]

    assert user["waterGoalMl"] == 2000
    assert user["timezone"] == "Europe/Berlin"
    assert user["onboardedAt"] is None


def test_first_pull_holds_the_user_of_the_sign_up_response(anonymous_client):
    tokens = sign_up(anonymous_client).json()

    users = pull_by_type(anonymous_client, "user", headers=build_headers(tokens))

    assert users == [tokens["user"]]


def test_email_ignores_case_and_surrounding_spaces(anonymous_client):
    sign_up(anonymous_client, email=" Ada@Example.com")

    response = sign_in(anonymous_client, email="ADA@example.COM ")

    assert response.json()["user"]["email"] == EMAIL


def test_second_sign_up_with_an_address_is_refused(anonymous_client):
    sign_up(anonymous_client)

    response = sign_up(anonymous_client, email=EMAIL.upper(), password="another password")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")
    assert sign_in(anonymous_client).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"email": "ada"}, "Enter a valid email address."),
        ({"email": "ada@example.com\nBcc: eve@example.com"}, "Enter a valid email address."),
        ({"password": "x" * 7}, "Use 8 to 128 characters for your password."),
        ({"password": "x" * 129}, "Use 8 to 128 characters for your password."),
    ],
)
def test_invalid_sign_up_has_a_message_for_the_user(anonymous_client, fields, expected_message):
    response = sign_up(anonymous_client, **fields)

    assert response.status_code == 422
    assert response.json() == {"code": "validation_failed", "message": expected_message}


def test_unknown_timezone_is_refused(anonymous_client):
    assert sign_up(anonymous_client, timezone="Mars/Olympus").status_code == 422


def test_wrong_password_and_unknown_address_get_the_same_response(anonymous_client):
    sign_up(anonymous_client)

    wrong_password = sign_in(anonymous_client, password="wrong")
    unknown_address = sign_in(anonymous_client, email="nobody@example.com")

    assert wrong_password.status_code == unknown_address.status_code == 401
    assert wrong_password.json() == unknown_address.json()
    assert wrong_password.json()["code"] == "invalid_credentials"


def test_characters_past_72_bytes_are_part_of_the_password(anonymous_client):
    sign_up(anonymous_client, password="ж" * 100 + "a")

    assert sign_in(anonymous_client, password="ж" * 100 + "b").status_code == 401
    assert sign_in(anonymous_client, password="ж" * 100 + "a").status_code == 200


def test_composed_and_decomposed_accents_are_one_password(anonymous_client):
    sign_up(anonymous_client, password="caf\u00e9 au lait")

    assert sign_in(anonymous_client, password="cafe\u0301 au lait").status_code == 200


def test_password_replaced_during_a_sign_in_starts_no_session(anonymous_client, database, settings):
    sign_up(anonymous_client)
    user = verify_credentials(database, settings=settings, email=EMAIL, password=PASSWORD)
    with database.begin_write() as session:
        replace_password(session, user=session.merge(user), password_hash="another hash")

    with database.begin_write() as session, pytest.raises(InvalidCredentialsError):
        start_password_session(session, settings=settings, verified_user=user)
