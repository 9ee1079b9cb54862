from uuid import uuid4

from tests.sync_client import (
    apply_change,
    build_create,
    build_edit,
    create_task,
    get_cursor,
    pull_records,
    push_change,
    push_changes,
)
from tests.team_client import create_team, delete_member, get_creator_member_id


def test_server_records_who_assigned_a_task(owner, team_id, editor, member):
    task_id = create_task(owner, teamId=team_id)
    apply_change(editor, build_edit("task", task_id, {"assigneeId": member.member_id}))

    task = apply_change(member, build_edit("task", task_id, {"status": "done"}, minute=2))

    assert (task["assignedById"], task["ownerId"]) == (str(editor.user_id), str(owner.user_id))


def test_task_cannot_be_assigned_outside_the_team(owner, team_id, other_client):
    outsider_id = get_creator_member_id(other_client, create_team(other_client))
    fields = {"title": "X", "teamId": team_id, "assigneeId": outsider_id}

    assert push_change(owner, build_create("task", fields))["code"] == "assignee_not_in_team"


def test_personal_task_cannot_be_assigned(owner, member):
    change = build_edit("task", create_task(owner), {"assigneeId": member.member_id})

    assert push_change(owner, change)["code"] == "assignee_not_in_team"


def test_new_task_survives_a_refused_invitation_of_its_assignee(owner, team_id):
    fields = {"title": "X", "teamId": team_id, "assigneeId": str(uuid4())}

    assert apply_change(owner, build_create("task", fields))["assigneeId"] is None


def test_offline_edit_survives_the_account_deletion_of_the_assignee(owner, team_id, member):
    task_id = create_task(owner, teamId=team_id)
    member.delete("/account")

    fields = {"notes": "Call first", "assigneeId": member.member_id}
    task = apply_change(owner, build_edit("task", task_id, fields))

    assert (task["notes"], task["assigneeId"]) == ("Call first", None)


def test_status_change_on_a_reassigned_task_is_rejected_alone(owner, team_id, member):
    task_id = create_task(owner, teamId=team_id, assigneeId=member.member_id)
    apply_change(owner, build_edit("task", task_id, {"assigneeId": owner.member_id}))

    completion, creation = push_changes(
        member,
        build_edit("task", task_id, {"status": "done"}),
        build_create("task", {"title": "X"}),
    )

    assert (completion["code"], completion["data"]["status"]) == ("forbidden", "todo")
    assert creation["status"] == "applied"


def test_task_of_a_removed_member_stays_unassigned_and_can_be_saved(owner, team_id, member):
    assignment = {"assigneeId": member.member_id, "responsibilityRole": "reviewer"}
    task_id = create_task(owner, teamId=team_id, **assignment)
    cursor = get_cursor(owner)

    delete_member(owner, team_id, member.member_id)

    assert pull_records(owner, cursor)[task_id]["assigneeId"] is None
    task = apply_change(owner, build_edit("task", task_id, {"title": "Saved"} | assignment))
    assert (task["title"], task["assigneeId"], task["responsibilityRole"]) == ("Saved", None, None)


def test_offline_reassignment_survives_the_removal_of_the_former_assignee(
    owner, team_id, editor, member
):
    task_id = create_task(owner, teamId=team_id, assigneeId=member.member_id)
    delete_member(owner, team_id, member.member_id)

    task = apply_change(editor, build_edit("task", task_id, {"assigneeId": editor.member_id}))

    assert task["assigneeId"] == editor.member_id
