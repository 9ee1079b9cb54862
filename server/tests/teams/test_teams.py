from concurrent.futures import ThreadPoolExecutor

from tests.sync_client import create_comment, create_task, get_cursor, pull_records
from tests.team_client import (
    create_team,
    delete_member,
    invite_member,
    list_members,
    patch_role,
    post_team,
)


def get_roles(client, team_id):
    return {member["id"]: member["role"] for member in list_members(client, team_id)}


def test_creator_pulls_the_team_and_an_owner_row(owner, team_id):
    records = pull_records(owner)

    assert (records[team_id]["memberLimit"], records[team_id]["writableUntil"]) == (5, None)
    assert records[owner.member_id].items() >= {"role": "owner", "displayName": "Olga"}.items()


def test_repeated_create_returns_the_same_team(owner, team_id):
    assert post_team(owner, id=team_id).status_code == 201
    assert [team["id"] for team in owner.get("/teams").json()] == [team_id]


def test_create_with_the_id_of_another_team_reveals_nothing(team_id, other_client):
    assert post_team(other_client, id=team_id).status_code == 404


def test_members_pull_a_rename(owner, team_id, member):
    cursor = get_cursor(member)

    owner.patch(f"/teams/{team_id}", json={"name": " Design "})

    team = pull_records(member, cursor)[team_id]
    assert (team["name"], team["colour"]) == ("Design", "teal")


def test_deleting_a_team_removes_its_records_from_every_device(owner, team_id, member):
    create_comment(member, create_task(owner, teamId=team_id, assigneeId=member.member_id))
    held_ids, cursor = pull_records(member).keys(), get_cursor(member)

    assert owner.delete(f"/teams/{team_id}").status_code == 204

    assert pull_records(member, cursor) == dict.fromkeys(held_ids)
    assert owner.delete(f"/teams/{team_id}").status_code == 204


def test_transfer_makes_the_former_owner_an_editor(owner, team_id, member):
    patch_role(owner, team_id, member.member_id, "owner")

    assert get_roles(owner, team_id) == {owner.member_id: "editor", member.member_id: "owner"}
    assert pull_records(owner)[team_id]["ownerId"] == str(member.user_id)


def test_repeated_transfer_succeeds(owner, team_id, member):
    patch_role(owner, team_id, member.member_id, "owner")

    assert patch_role(owner, team_id, member.member_id, "owner").status_code == 200


def test_transfer_to_an_invitee_is_refused(owner, team_id, add_member):
    invitee = add_member("editor", needs_email_confirmation=True)

    response = patch_role(owner, team_id, invitee.member_id, "owner")

    assert response.json()["code"] == "member_not_active"


def test_transfer_beyond_the_plan_of_the_new_owner_is_refused(owner, team_id, member):
    create_team(member)

    response = patch_role(owner, team_id, member.member_id, "owner")

    assert response.json()["code"] == "new_owner_limit_reached"


def test_transfer_of_more_seats_than_the_new_owners_plan_has_is_refused(
    owner, team_id, member, set_plan
):
    set_plan(owner)
    for index in range(4):
        invite_member(owner, team_id, f"invitee{index}@example.com")

    response = patch_role(owner, team_id, member.member_id, "owner")

    assert response.status_code == 403
    assert response.json()["code"] == "new_owner_limit_reached"


def test_owner_can_neither_leave_nor_step_down_without_a_transfer(owner, team_id):
    responses = [
        delete_member(owner, team_id, owner.member_id),
        patch_role(owner, team_id, owner.member_id, "editor"),
    ]

    assert {response.json()["code"] for response in responses} == {"ownership_transfer_required"}


def test_concurrent_transfers_and_departures_leave_one_owner(owner, team_id, add_member):
    editors = [add_member("editor") for _ in range(4)]

    with ThreadPoolExecutor(8) as executor:
        futures = []
        for editor in editors:
            futures.append(executor.submit(patch_role, owner, team_id, editor.member_id, "owner"))
            futures.append(executor.submit(delete_member, editor, team_id, editor.member_id))

    owners = [member for member in list_members(owner, team_id) if member["role"] == "owner"]
    team = owner.get("/teams").json()[0]
    assert all(future.result().status_code < 500 for future in futures)
    assert [(row["userId"], row["status"]) for row in owners] == [(team["ownerId"], "active")]


def test_task_posted_to_the_team_is_listed_and_pulled(owner, team_id, member):
    task_id = "00000000-0000-4000-8000-000000000001"
    body = {"id": task_id, "title": "Plan", "assigneeId": member.member_id}

    task = owner.post(f"/teams/{team_id}/tasks", json=body).json()

    assert member.get(f"/teams/{team_id}/tasks").json() == {"tasks": [task], "nextCursor": None}
    assert pull_records(member)[task_id] == task
