from tests.sync_client import create_comment, create_task, get_cursor, pull_records


def delete_account(client):
    assert client.delete("/account").status_code == 204


def test_tasks_of_a_deleted_editor_pass_to_the_owner(owner, team_id, editor):
    task_id = create_task(editor, teamId=team_id, assigneeId=editor.member_id)
    comment_id = create_comment(editor, task_id)
    cursor = get_cursor(owner)

    delete_account(editor)

    records = pull_records(owner, cursor)
    expected = {"ownerId": str(owner.user_id), "assigneeId": None, "assignedById": None}
    assert records[task_id].items() >= expected.items()
    assert (records[comment_id], records[editor.member_id]) == (None, None)


def test_new_account_with_the_same_address_inherits_nothing(team_id, editor, create_client):
    create_task(editor, teamId=team_id, assigneeId=editor.member_id)
    delete_account(editor)

    new_client = create_client(editor.email)

    assert new_client.get(f"/teams/{team_id}/tasks").status_code == 404


def test_teams_of_a_deleted_owner_are_removed_from_members(owner, team_id, editor):
    create_task(editor, teamId=team_id)
    held_ids, cursor = pull_records(editor).keys(), get_cursor(editor)

    delete_account(owner)

    assert pull_records(editor, cursor) == dict.fromkeys(held_ids)
