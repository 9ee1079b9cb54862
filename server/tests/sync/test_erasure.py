from datetime import timedelta

import pytest
import time_machine

from app.services.sync.erasure import erase_expired_records
from tests.sync_client import (
    BASE_INSTANT,
    apply_change,
    build_create,
    build_delete,
    build_edit,
    build_instant,
    create_subtask,
    create_task,
    get_cursor,
    pull_records,
)


@pytest.fixture
def erase_after(database):
    def erase(*, days):
        with (
            time_machine.travel(BASE_INSTANT + timedelta(days=days)),
            database.begin_write() as session,
        ):
            return erase_expired_records(session)

    return erase


def test_record_and_children_are_erased_and_fed_after_30_days(client, erase_after):
    task_id = create_task(client)
    subtask_id = create_subtask(client, task_id)
    create_task(client, title="Kept")
    apply_change(client, build_delete("task", task_id))
    cursor = get_cursor(client)

    assert erase_after(days=29) == 0
    assert erase_after(days=31) == 1
    assert pull_records(client, cursor) == {task_id: None, subtask_id: None}


def test_goal_outlives_its_erased_category(client, erase_after):
    category = apply_change(client, build_create("category", {"name": "Health", "colour": "red"}))
    fields = {"title": "Run", "target": 5, "categoryId": category["id"]}
    goal = apply_change(client, build_create("goal", fields))
    apply_change(client, build_delete("category", category["id"]))
    cursor = get_cursor(client)

    erase_after(days=31)

    assert pull_records(client, cursor)[goal["id"]] == goal | {"categoryId": None}


def test_backdated_deleted_at_does_not_shorten_the_retention(client, erase_after):
    task_id = create_task(client)
    apply_change(client, build_edit("task", task_id, {"deletedAt": build_instant(-1_000_000)}))

    assert erase_after(days=1) == 0


def test_replayed_create_does_not_bring_an_erased_record_back(client, erase_after):
    create = build_create("task", {"title": "Report"})
    apply_change(client, create)
    apply_change(client, build_delete("task", create["id"]))
    erase_after(days=31)

    assert apply_change(client, create) is None
