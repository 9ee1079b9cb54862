from uuid import uuid4

import pytest

from app.models.user import User
from app.services.team_invitations import accept_invitations
from tests.sync_client import create_comment, create_task, pull_records
from tests.team_client import delete_member, invite_member, list_members, post_invitation

EMAIL = "nina@example.com"


@pytest.fixture
def confirm_email(database):
    def confirm(client):
        with database.begin_write() as session:
            user = session.get_one(User, client.user_id)
            user.needs_email_confirmation = False
            accept_invitations(session, user=user)

    return confirm


def test_invitation_is_mailed_to_the_normalized_address(owner, team_id, mailer):
    invite_member(owner, team_id, " Nina@Example.com ")

    [mail] = mailer.sent_mail
    assert (mail.to, mail.subject) == (EMAIL, "Join Crew in Daytile")
    assert "Olga" in mail.body


def test_invitee_gets_nothing_before_confirmation_and_everything_after(
    owner, team_id, create_client, confirm_email
):
    member_id = invite_member(owner, team_id, EMAIL)
    task_id = create_task(owner, teamId=team_id, assigneeId=member_id)
    comment_id = create_comment(owner, task_id)
    invitee = create_client(EMAIL, needs_email_confirmation=True)
    assert pull_records(invitee) == {}

    confirm_email(invitee)

    records = pull_records(invitee)
    assert records.keys() == {team_id, owner.member_id, member_id, task_id, comment_id}
    assert records[member_id]["userId"] == str(invitee.user_id)


def test_cancelled_invitation_cannot_be_accepted(owner, team_id, add_member, confirm_email):
    invitee = add_member("member", needs_email_confirmation=True)
    delete_member(owner, team_id, invitee.member_id)

    confirm_email(invitee)

    assert pull_records(invitee) == {}


def test_repeated_invitation_sends_one_mail(owner, team_id, mailer):
    member_id = str(uuid4())

    responses = [post_invitation(owner, team_id, EMAIL, id=member_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len(mailer.sent_mail) == 1


def test_address_cannot_take_two_seats(owner, team_id, member):
    response = post_invitation(owner, team_id, member.email.upper())

    assert response.json()["code"] == "already_member"


def test_removed_member_can_be_invited_again(owner, team_id, member):
    delete_member(owner, team_id, member.member_id)

    invite_member(owner, team_id, member.email)

    assert pull_records(member)[team_id]["name"] == "Crew"


def test_nobody_is_invited_as_owner(owner, team_id):
    assert post_invitation(owner, team_id, EMAIL, role="owner").status_code == 422


@pytest.mark.parametrize("setting_overrides", [{"invitation_rate_limit": "1/hour"}])
def test_invitation_beyond_the_rate_limit_is_neither_stored_nor_mailed(owner, team_id, mailer):
    invite_member(owner, team_id, EMAIL)

    response = post_invitation(owner, team_id, "second@example.com")

    assert (response.status_code, response.json()["code"]) == (403, "rate_limited")
    assert (len(list_members(owner, team_id)), len(mailer.sent_mail)) == (2, 1)
