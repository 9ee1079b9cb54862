from tests.accounts.requests import encode_image, upload_avatar
from tests.sync_client import (
    apply_change,
    build_create,
    build_delete,
    build_edit,
    create_comment,
    create_subtask,
    create_task,
    get_cursor,
    pull_records,
    push_change,
)
from tests.team_client import delete_member, list_members


def test_moving_a_task_in_feeds_it_with_its_children(owner, team_id, member):
    task_id = create_task(owner)
    child_ids = {create_subtask(owner, task_id), create_comment(owner, task_id)}
    cursor = get_cursor(member)

    apply_change(owner, build_edit("task", task_id, {"teamId": team_id}))

    records = pull_records(member, cursor)
    assert records.keys() == {task_id, *child_ids}
    assert all(records.values())


def test_moving_a_task_out_removes_it_with_its_children(team_id, editor, member):
    task_id = create_task(editor, teamId=team_id)
    comment_id = create_comment(member, task_id)
    cursor = get_cursor(member)

    apply_change(editor, build_edit("task", task_id, {"teamId": None}))

    assert pull_records(member, cursor) == {task_id: None, comment_id: None}
    assert pull_records(editor)[comment_id]["text"] == "Hi"


def test_editor_deletes_a_task_that_they_created(team_id, editor):
    task_id = create_task(editor, teamId=team_id)

    assert apply_change(editor, build_delete("task", task_id))["deletedAt"]


def test_removed_member_loses_the_records_and_gets_nothing_further(owner, team_id, editor):
    task_id = create_task(editor, teamId=team_id)
    create_comment(editor, task_id)
    held_ids, cursor = pull_records(editor).keys(), get_cursor(editor)

    delete_member(owner, team_id, editor.member_id)
    assert pull_records(editor, cursor) == dict.fromkeys(held_ids)

    cursor = get_cursor(editor)
    apply_change(owner, build_edit("task", task_id, {"title": "Secret"}))
    assert pull_records(editor, cursor) == {}


def test_replay_by_a_removed_member_reveals_nothing(owner, team_id, editor):
    create = build_create("task", {"title": "Report", "teamId": team_id})
    apply_change(editor, create)
    delete_member(owner, team_id, editor.member_id)

    assert push_change(editor, create)["data"] is None


def test_member_leaves_and_can_repeat_it(owner, team_id, member):
    responses = [delete_member(member, team_id, member.member_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert pull_records(owner)[member.member_id]["status"] == "removed"


def test_teammates_pull_a_new_name_but_not_the_user_record(owner, member):
    cursor = get_cursor(owner)

    apply_change(member, build_edit("user", str(member.user_id), {"displayName": "Max"}))

    records = pull_records(owner, cursor)
    assert records.keys() == {member.member_id}
    assert records[member.member_id]["displayName"] == "Max"


def change_profile(client):
    apply_change(client, build_edit("user", str(client.user_id), {"displayName": "Later name"}))
    upload_avatar(client, encode_image()).raise_for_status()


def test_removed_member_keeps_the_former_name_and_shows_no_avatar(owner, team_id, add_member):
    member = add_member("member", display_name="Max")
    delete_member(owner, team_id, member.member_id)

    change_profile(member)

    record = pull_records(owner)[member.member_id]
    assert (record["displayName"], record["avatarUrl"]) == ("Max", None)
    assert record in list_members(owner, team_id)


def test_profile_change_of_a_removed_member_is_not_fed_to_the_team(owner, team_id, member):
    delete_member(owner, team_id, member.member_id)
    cursor = get_cursor(owner)

    change_profile(member)

    assert pull_records(owner, cursor) == {}


def test_comment_cannot_name_another_author(owner, team_id, member):
    task_id = create_task(owner, teamId=team_id)
    fields = {"taskId": task_id, "text": "Hi", "authorId": str(owner.user_id)}

    assert push_change(member, build_create("taskComment", fields))["code"] == "validation_failed"
