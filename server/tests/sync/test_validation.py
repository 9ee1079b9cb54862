import json

import pytest

from tests.sync_client import (
    apply_change,
    build_create,
    build_edit,
    build_instant,
    create_subtask,
    create_task,
    push_change,
)


def build_task(**fields):
    return build_create("task", {"title": "Report"} | fields)


INVALID_CHANGES = {
    "not_an_object": "text",
    "null": None,
    "unknown_type": build_task() | {"type": "note"},
    "type_is_a_list": build_task() | {"type": []},
    "type_has_a_surrogate": build_task() | {"type": "\ud800"},
    "bad_id": build_task() | {"id": "1"},
    "bad_change_id": build_task() | {"changeId": "\ud800"},
    "bad_timestamp": build_task() | {"updatedAt": "yesterday"},
    "naive_timestamp": build_task() | {"updatedAt": "2027-03-10T09:00:00"},
    "timestamp_in_year_1": build_task() | {"updatedAt": "0001-01-01T00:00:00+14:00"},
    "timestamp_in_year_9999": build_task() | {"updatedAt": "9999-12-31T23:59:59-14:00"},
    "fields_is_a_list": build_task() | {"fields": []},
    "missing_title": build_create("task", {}),
    "null_title": build_task(title=None),
    "blank_title": build_task(title="  "),
    "long_title": build_task(title="x" * 201),
    "surrogate_in_key": build_task(**{"\ud800": 1}),
    "surrogate_in_timezone": build_task(recurrenceTimezone="\ud800"),
    "unknown_field": build_task(colour="red"),
    "snake_case_field": build_task(due_date="2027-03-10"),
    "server_owned_field": build_task(ownerId="00000000-0000-4000-8000-000000000000"),
    "too_many_tags": build_task(tags=["a"] * 21),
    "huge_integer": build_task(reminderMin=10**30),
    "boolean_for_integer": build_task(reminderMin=True),
    "date_in_year_1": build_task(dueDate="0001-01-01"),
    "date_in_year_9999": build_task(dueDate="9999-12-31"),
    "short_block": build_task(blockStart=build_instant(0), blockEnd=build_instant(3)),
    "half_block": build_task(blockStart=build_instant(0)),
    "nan": build_create("goal", {"title": "Run", "target": float("nan")}),
    "huge_number": build_create("goal", {"title": "Run", "target": 10**400}),
    "current_above_target": build_create("goal", {"title": "Run", "target": 1, "current": 2}),
    "end_before_start": build_create(
        "event", {"title": "Yoga", "start": build_instant(1), "end": build_instant(0)}
    ),
}


def push_as_ascii(client, *changes):
    """The test client's own encoder refuses a lone surrogate, which a phone sends as an escape."""
    body = json.dumps({"changes": changes})
    response = client.post("/sync", content=body, headers={"Content-Type": "application/json"})
    return response.json()["results"]


@pytest.mark.parametrize("name", INVALID_CHANGES)
def test_invalid_change_is_rejected_alone(client, name):
    results = push_as_ascii(client, build_task(), INVALID_CHANGES[name], build_task())

    assert [result["code"] for result in results] == [None, "validation_failed", None]


@pytest.mark.parametrize("text", ["a\0b", "a\ud83db"], ids=["nul", "lone_surrogate"])
def test_unstorable_character_is_replaced_and_the_text_kept(client, text):
    [result] = push_as_ascii(client, build_task(title=text, notes=f"😀{text}", tags=[text]))

    task = result["data"]
    assert (task["title"], task["notes"], task["tags"]) == ("a\ufffdb", "😀a\ufffdb", ["a\ufffdb"])


def test_rejection_for_a_bad_timestamp_carries_the_record(client):
    task_id = create_task(client)

    result = push_change(client, build_edit("task", task_id, {"title": "X"}, updatedAt="soon"))

    assert (result["status"], result["data"]["title"]) == ("rejected", "Report")


def test_child_cannot_change_its_parent(client):
    subtask_id = create_subtask(client, create_task(client))

    result = push_change(client, build_edit("subtask", subtask_id, {"taskId": create_task(client)}))

    assert result["code"] == "validation_failed"


def test_instants_are_returned_in_utc_with_milliseconds(client):
    task = apply_change(client, build_task(completedAt="2027-03-10T10:00:00.123456+01:00"))

    assert task["completedAt"] == "2027-03-10T09:00:00.123Z"


def test_batch_of_more_than_500_changes_is_refused(client):
    response = client.post("/sync", json={"changes": [build_task() for _ in range(501)]})

    assert response.status_code == 422


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_sync_needs_a_token(anonymous_client, method):
    assert anonymous_client.request(method, "/sync", json={"changes": []}).status_code == 401


def test_token_under_another_scheme_is_refused(client):
    headers = {"Authorization": f"Basic {client.access_token}"}

    assert client.get("/sync?since=0", headers=headers).status_code == 401


@pytest.mark.parametrize("since", ["-1", "soon", "1.5", str(2**53)])
def test_invalid_cursor_is_refused_by_name(client, since):
    response = client.get("/sync", params={"since": since})

    assert response.status_code == 422
    assert response.json()["message"].startswith("since")


def test_pull_without_a_cursor_starts_at_the_beginning(client):
    task_id = create_task(client)

    assert [record["id"] for record in client.get("/sync").json()["records"]] == [task_id]


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"\xff", pytest.param(b"[" * 10**5, id="deep")])
def test_malformed_body_is_refused(client, body):
    response = client.post("/sync", content=body, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
