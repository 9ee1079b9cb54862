"""Calls `/teams` as a device does."""

from uuid import uuid4

from tests.sync_client import derive_id


def post_team(client, **overrides):
    return client.post(
        "/teams", json={"id": str(uuid4()), "name": "Crew", "colour": "teal"} | overrides
    )


def create_team(client):
    response = post_team(client)
    assert response.status_code == 201, response.text
    return response.json()["id"]


def post_invitation(client, team_id, email, **overrides):
    body = {"id": str(uuid4()), "email": email, "role": "member"} | overrides
    return client.post(f"/teams/{team_id}/members", json=body)


def invite_member(client, team_id, email, role="member"):
    response = post_invitation(client, team_id, email, role=role)
    assert response.status_code == 201, response.text
    return response.json()["id"]


def patch_role(client, team_id, member_id, role):
    return client.patch(f"/teams/{team_id}/members/{member_id}", json={"role": role})


def delete_member(client, team_id, member_id):
    return client.delete(f"/teams/{team_id}/members/{member_id}")


def get_creator_member_id(client, team_id):
    return derive_id(team_id, str(client.user_id))


def list_members(client, team_id):
    return client.get(f"/teams/{team_id}/members").json()
