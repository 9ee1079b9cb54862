import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from tests.accounts.requests import (
    EMAIL,
    build_headers,
    create_team_with_invitee,
    pull_by_type,
    read_mailed_code,
    sign_up,
)


@pytest.fixture
def invitation(client):
    create_team_with_invitee(client, EMAIL)


@pytest.fixture
def headers(anonymous_client, invitation):
    return build_headers(sign_up(anonymous_client).json())


def confirm_email(client, headers, code):
    return client.post("/auth/confirm-email", json={"confirmationCode": code}, headers=headers)


def list_team_names(client, headers):
    return [team["name"] for team in pull_by_type(client, "team", headers=headers)]


def test_unconfirmed_user_receives_no_team(anonymous_client, headers):
    [user] = pull_by_type(anonymous_client, "user", headers=headers)

    assert user["needsEmailConfirmation"] is True
    assert list_team_names(anonymous_client, headers) == []


def test_confirmation_accepts_the_waiting_invitation(anonymous_client, mailer, headers):
    response = confirm_email(anonymous_client, headers, read_mailed_code(mailer))

    assert response.json()["needsEmailConfirmation"] is False
    assert list_team_names(anonymous_client, headers) == ["Crew"]


def test_wrong_code_confirms_nothing(anonymous_client, headers):
    response = confirm_email(anonymous_client, headers, "wrong")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")
    assert list_team_names(anonymous_client, headers) == []


def test_five_wrong_attempts_void_the_code(anonymous_client, mailer, headers):
    for _ in range(5):
        confirm_email(anonymous_client, headers, "wrong")

    assert confirm_email(anonymous_client, headers, read_mailed_code(mailer)).status_code == 400


def test_confirmation_can_be_repeated_after_a_lost_response(anonymous_client, mailer, headers):
    confirm_email(anonymous_client, headers, read_mailed_code(mailer))

    assert confirm_email(anonymous_client, headers, read_mailed_code(mailer)).status_code == 200


def test_resend_mails_a_working_code(anonymous_client, mailer, headers):
    mailer.sent_mail.clear()

    anonymous_client.post("/auth/resend-confirmation", headers=headers)

    assert confirm_email(anonymous_client, headers, read_mailed_code(mailer)).status_code == 200


def test_resend_mails_nothing_to_a_confirmed_address(client, mailer):
    assert client.post("/auth/resend-confirmation").status_code == 204
    assert mailer.sent_mail == []


@pytest.mark.parametrize("setting_overrides", [{"require_email_confirmation": False}])
def test_sign_up_joins_at_once_where_confirmation_is_not_required(anonymous_client, headers):
    assert list_team_names(anonymous_client, headers) == ["Crew"]


def test_restart_without_the_requirement_accepts_waiting_invitations(
    settings, mailer, apple, assistant_model, headers
):
    new_settings = settings.model_copy(update={"require_email_confirmation": False})

    with TestClient(create_app(new_settings, mailer, apple, assistant_model)) as client:
        assert list_team_names(client, headers) == ["Crew"]
