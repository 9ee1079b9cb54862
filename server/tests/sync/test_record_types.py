from uuid import uuid4

import pytest

from tests.sync_client import (
    apply_change,
    build_create,
    build_edit,
    build_instant,
    derive_id,
    pull_page,
    pull_records,
    push_change,
    push_changes,
)

TASK_ID, EVENT_ID, CATEGORY_ID, HABIT_ID = (str(uuid4()) for _ in range(4))
START, END = build_instant(0), build_instant(60)

TASK = {
    "title": "Купить хлеб",
    "notes": "100% rye\n",
    "priority": "high",
    "tags": ["home"],
    "dueDate": "2027-03-10",
    "blockStart": START,
    "blockEnd": END,
}
EVENT = {
    "title": "Yoga",
    "start": START,
    "end": END,
    "recurrenceRule": "FREQ=WEEKLY;BYDAY=MO",
    "recurrenceTimezone": "Europe/Berlin",
}
EXCEPTION = {"eventId": EVENT_ID, "originalStart": START, "title": "Y", "start": END, "end": END}
GOAL = {"categoryId": CATEGORY_ID, "title": "Run", "target": 42.5, "current": 1}
FOCUS_SESSION = {"taskId": TASK_ID, "plannedMin": 25, "startedAt": START, "state": "running"}
HABIT = {
    "title": "Read",
    "daysOfWeek": [1],
    "scheduleHistory": [{"fromDate": "2027-03-01", "daysOfWeek": [1]}],
    "reminderTime": "08:30",
}
CHECK = {"habitId": HABIT_ID, "date": "2027-03-01"}

CREATES = [
    build_create("task", TASK, record_id=TASK_ID),
    build_create("subtask", {"taskId": TASK_ID, "title": "Step", "position": 1.5}),
    build_create("taskComment", {"taskId": TASK_ID, "text": "Hello"}),
    build_create("event", EVENT, record_id=EVENT_ID),
    build_create("eventException", EXCEPTION, record_id=derive_id(EVENT_ID, START)),
    build_create("waterLog", {"amountMl": 250, "loggedAt": START}),
    build_create("focusSession", FOCUS_SESSION),
    build_create("category", {"name": "Health", "colour": "green"}, record_id=CATEGORY_ID),
    build_create("goal", GOAL),
    build_create("habit", HABIT, record_id=HABIT_ID),
    build_create("habitCheck", CHECK, record_id=derive_id(HABIT_ID, "2027-03-01")),
]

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
