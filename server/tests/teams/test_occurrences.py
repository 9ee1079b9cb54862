"""A member completes a recurring task that is assigned to them."""

from types import SimpleNamespace

import pytest

from tests.sync_client import (
    apply_change,
    build_create,
    build_delete,
    build_edit,
    create_subtask,
    create_task,
    derive_id,
    push_change,
    push_changes,
)


@pytest.fixture
def series_fields(team_id, member):
    return {
        "title": "Water the plants",
        "teamId": team_id,
        "assigneeId": member.member_id,
        "dueDate": "2027-03-10",
        "recurrenceRule": "FREQ=DAILY",
    }


@pytest.fixture
def task_id(owner, series_fields):
    return create_task(owner, **series_fields)


@pytest.fixture
def build_copy(series_fields):
    def build(previous_id, *, minute=1, **fields):
        fields = series_fields | {"previousTaskId": previous_id, "dueDate": "2027-03-11"} | fields
        return build_create("task", fields, record_id=derive_id(previous_id, "next"), minute=minute)

    return build


def build_subtask_copy(source_id, task_id):
    fields = {"taskId": task_id, "title": "Step"}
    return build_create("subtask", fields, record_id=derive_id(source_id, "next"), minute=1)


def test_copy_keeps_the_owner_and_the_assignment(owner, member, task_id, build_copy):
    copy = apply_change(member, build_copy(task_id))

    assert (copy["ownerId"], copy["assignedById"]) == (str(owner.user_id), str(owner.user_id))
    assert (copy["assigneeId"], copy["dueDate"]) == (member.member_id, "2027-03-11")


def test_member_cannot_write_other_content_into_the_copy(owner, member, task_id, build_copy):
    copy = apply_change(member, build_copy(task_id, title="Other", assigneeId=owner.member_id))

    assert (copy["title"], copy["assigneeId"]) == ("Water the plants", member.member_id)


def test_two_offline_completions_sync_in_one_batch(owner, member, task_id, build_copy):
    subtask_id = create_subtask(owner, task_id)
    second = build_copy(task_id)
    second_subtask = build_subtask_copy(subtask_id, second["id"])
    third = build_copy(second["id"])
    third_subtask = build_subtask_copy(second_subtask["id"], third["id"])

    results = push_changes(member, second, second_subtask, third, third_subtask)

    assert [result["code"] for result in results] == [None] * 4


def build_status_change(task_id, status, *, minute):
    return build_edit("task", task_id, {"status": status}, minute=minute)


@pytest.fixture
def completion(owner, member, task_id, build_copy):
    """The member has completed the task, which created a copy of it and of its subtask."""
    copy = build_copy(task_id)
    subtask_copy = build_subtask_copy(create_subtask(owner, task_id), copy["id"])
    push_changes(member, copy, subtask_copy, build_status_change(task_id, "done", minute=1))

    return SimpleNamespace(
        copy_id=copy["id"],
        reopening=build_status_change(task_id, "todo", minute=3),
        deletions=[
            build_delete("subtask", subtask_copy["id"], minute=3),
            build_delete("task", copy["id"], minute=3),
        ],
    )


def test_undo_deletes_the_copy_with_its_subtasks(member, completion):
    _, *results = push_changes(member, completion.reopening, *completion.deletions)

    assert all(result["data"]["deletedAt"] for result in results)


def test_member_cannot_delete_the_copy_of_a_task_that_stays_done(member, completion):
    results = push_changes(member, *completion.deletions)

    assert [result["code"] for result in results] == ["forbidden", "forbidden"]


def test_editor_cannot_delete_the_copy_of_another_users_task(editor, completion):
    assert push_changes(editor, *completion.deletions)[-1]["code"] == "forbidden"


@pytest.mark.parametrize("fields", [{"notes": "Use rainwater"}, {"status": "done"}])
def test_undo_keeps_a_copy_that_has_been_edited(owner, member, completion, fields):
    apply_change(owner, build_edit("task", completion.copy_id, fields, minute=2))

    _, *results = push_changes(member, completion.reopening, *completion.deletions)

    assert [result["code"] for result in results] == ["forbidden", "forbidden"]


def test_completing_again_after_undo_restores_the_copy(member, task_id, build_copy, completion):
    push_changes(member, completion.reopening, *completion.deletions)

    assert apply_change(member, build_copy(task_id, minute=4))["deletedAt"] is None


def test_undo_of_a_reopening_restores_the_copy(member, completion):
    push_changes(member, completion.reopening, *completion.deletions)

    restoration = build_edit("task", completion.copy_id, {}, minute=4)

    assert apply_change(member, restoration)["deletedAt"] is None


def test_member_cannot_reschedule_the_copy_while_restoring_it(member, completion):
    push_changes(member, completion.reopening, *completion.deletions)

    change = build_edit("task", completion.copy_id, {"dueDate": "2028-01-01"}, minute=4)

    assert push_change(member, change)["code"] == "forbidden"


def test_member_cannot_edit_the_copy(member, task_id, build_copy):
    copy = apply_change(member, build_copy(task_id))

    change = build_edit("task", copy["id"], {"dueDate": "2028-01-01"}, minute=2)

    assert push_change(member, change)["code"] == "forbidden"


def test_member_cannot_add_a_subtask_of_their_own_to_the_copy(member, task_id, build_copy):
    copy = apply_change(member, build_copy(task_id))

    change = build_create("subtask", {"taskId": copy["id"], "title": "Extra"})

    assert push_change(member, change)["code"] == "forbidden"


@pytest.mark.parametrize("difference", [{"recurrenceRule": None}, {"assigneeId": None}])
def test_only_an_assigned_recurring_task_can_be_copied(
    owner, member, series_fields, build_copy, difference
):
    task_id = create_task(owner, **series_fields | difference)

    assert push_change(member, build_copy(task_id))["code"] == "forbidden"


def test_task_that_has_left_the_team_cannot_be_copied(owner, editor, task_id, build_copy):
    apply_change(owner, build_edit("task", task_id, {"teamId": None, "assigneeId": None}))

    assert push_change(editor, build_copy(task_id))["code"] == "not_found"
