"""A member completes a recurring task that is assigned to them."""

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


def test_undo_deletes_the_copy_with_its_subtasks(owner, member, task_id, build_copy):
    copy = build_copy(task_id)
    subtask_copy = build_subtask_copy(create_subtask(owner, task_id), copy["id"])
    push_changes(member, copy, subtask_copy)

    results = push_changes(
        member,
        build_delete("task", copy["id"], minute=2),
        build_delete("subtask", subtask_copy["id"], minute=2),
    )

    assert all(result["data"]["deletedAt"] for result in results)


@pytest.mark.parametrize("is_create", [True, False])
def test_completing_again_after_undo_restores_the_copy(member, task_id, build_copy, is_create):
    copy = build_copy(task_id)
    push_changes(member, copy, build_delete("task", copy["id"], minute=2))

    again = build_copy(task_id, minute=3, deletedAt=None) | {"isCreate": is_create}

    assert apply_change(member, again)["deletedAt"] is None


def test_member_cannot_edit_the_copy(member, task_id, build_copy):
    copy = apply_change(member, build_copy(task_id))

    change = build_edit("task", copy["id"], {"dueDate": "2028-01-01"}, minute=2)

    assert push_change(member, change)["code"] == "forbidden"


def test_member_cannot_delete_a_completed_occurrence(member, task_id, build_copy):
    copy = apply_change(member, build_copy(task_id))
    apply_change(member, build_edit("task", copy["id"], {"status": "done"}, minute=2))

    assert push_change(member, build_delete("task", copy["id"], minute=3))["code"] == "forbidden"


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
