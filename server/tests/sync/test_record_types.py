import pytest

from tests.sample_records import CHECK, CREATES, END, FOCUS_SESSION, GOAL, TASK_ID
from tests.sync_client import (
    apply_change,
    build_create,
    build_edit,
    pull_page,
    pull_records,
    push_change,
    push_changes,
)

for_each_type = pytest.mark.parametrize("create", CREATES, ids=lambda create: create["type"])


@for_each_type
def test_pull_returns_the_pushed_fields(client, create):
    results = push_changes(client, *CREATES)

    pulled = pull_records(client)[create["id"]]

    assert pulled.items() >= create["fields"].items()
    assert pulled == results[CREATES.index(create)]["data"]


@for_each_type
def test_stored_record_can_be_deleted(client, create):
    push_changes(client, *CREATES)

    apply_change(client, build_edit(create["type"], create["id"], {"deletedAt": END}))

    assert pull_records(client)[create["id"]].items() >= {"deletedAt": END}.items()


@for_each_type
@pytest.mark.parametrize("is_create", [True, False])
def test_guessed_id_neither_writes_nor_reveals_a_record(client, other_client, create, is_create):
    push_changes(client, *CREATES)
    expected_records = pull_records(client)

    result = push_change(other_client, create | {"isCreate": is_create, "updatedAt": END})

    assert (result["status"], result["code"], result["data"]) == ("rejected", "not_found", None)
    assert pull_records(client) == expected_records
    assert pull_page(other_client)["records"] == []


def test_child_cannot_be_added_to_the_task_of_another_user(client, other_client):
    push_changes(client, *CREATES)

    result = push_change(other_client, build_create("subtask", {"taskId": TASK_ID, "title": "X"}))

    assert result["code"] == "not_found"


@pytest.mark.parametrize(
    ("record_type", "fields", "reference"),
    [("goal", GOAL, "categoryId"), ("focusSession", FOCUS_SESSION, "taskId")],
)
def test_hidden_weak_reference_becomes_null(client, other_client, record_type, fields, reference):
    push_changes(client, *CREATES)

    record = apply_change(other_client, build_create(record_type, fields))

    assert record[reference] is None


def test_second_check_for_the_same_date_is_rejected(client):
    push_changes(client, *CREATES)

    assert push_change(client, build_create("habitCheck", CHECK))["code"] == "validation_failed"


def test_user_edit_changes_preferences(client):
    user_id = str(client.user_id)

    apply_change(client, build_edit("user", user_id, {"waterGoalMl": 3000}))

    user = pull_records(client)[user_id]
    assert (user["waterGoalMl"], user["focusMin"], user["email"]) == (3000, 25, client.email)
    assert "passwordHash" not in user


@pytest.mark.parametrize(
    "fields", [{"email": "x@example.com"}, {"needsEmailConfirmation": False}, {"deletedAt": END}]
)
def test_user_edit_cannot_write_account_fields(client, fields):
    result = push_change(client, build_edit("user", str(client.user_id), fields))

    assert result["status"] == "rejected"
    assert result["data"]["email"] == client.email


def test_subscription_cannot_be_pushed(client):
    change = build_create("subscription", {"plan": "annual"}, record_id=str(client.user_id))

    assert push_change(client, change)["code"] == "forbidden"
