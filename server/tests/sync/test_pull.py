import json

import pytest

from tests.sample_records import CREATES
from tests.sync_client import (
    apply_change,
    build_create,
    build_delete,
    build_instant,
    create_task,
    get_cursor,
    pull_page,
    pull_records,
    push_changes,
)


def test_pages_hold_every_record_once(client):
    creates = [build_create("task", {"title": "Report"}) for _ in range(1200)]
    for start in range(0, len(creates), 400):
        push_changes(client, *creates[start : start + 400])

    first_page = pull_page(client)
    second_page = pull_page(client, first_page["nextCursor"])

    records = first_page["records"] + second_page["records"]
    assert [record["id"] for record in records] == [create["id"] for create in creates]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_empty_poll_keeps_the_cursor(client):
    create_task(client)
    cursor = get_cursor(client)

    page = pull_page(client, cursor)

    assert (page["records"], page["nextCursor"], page["hasMore"]) == ([], cursor, False)


def test_deleted_record_is_pulled_whole(client):
    task_id = create_task(client)
    cursor = get_cursor(client)

    apply_change(client, build_delete("task", task_id))

    task = pull_records(client, cursor)[task_id]
    assert (task["title"], task["deletedAt"]) == ("Report", build_instant(1))


@pytest.mark.parametrize(
    ("record_type", "fields"),
    [
        ("task", {"title": "Ä", "tags": ["a"], "dueDate": "2027-03-10", "reminderMin": 0}),
        ("event", {"title": "A", "start": build_instant(), "end": build_instant(), "allDay": True}),
        ("waterLog", {"amountMl": 250, "loggedAt": "2027-03-10T10:00:00+01:00"}),
    ],
)
def test_unparsed_row_is_pulled_as_its_schema_serializes_it(client, record_type, fields):
    expected = apply_change(client, build_create(record_type, fields))

    pulled = pull_records(client)[expected["id"]]

    assert json.dumps(pulled, sort_keys=True) == json.dumps(expected, sort_keys=True)


def test_every_type_is_pulled_with_the_json_types_of_its_schema(client):
    expected = [result["data"] for result in push_changes(client, *CREATES)]

    records = pull_records(client)

    assert json.dumps([records[create["id"]] for create in CREATES]) == json.dumps(expected)
