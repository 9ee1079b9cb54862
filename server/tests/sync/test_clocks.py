from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from app.instants import format_instant
from tests.sync_client import (
    apply_change,
    build_create,
    build_edit,
    create_task,
    get_cursor,
    pull_records,
    push_changes,
)

NOW = datetime(2027, 3, 10, 9, tzinfo=UTC)
FUTURE = format_instant(NOW + timedelta(days=270))
MILLISECOND = timedelta(milliseconds=1)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


def test_future_timestamps_increase_in_batch_order_up_to_now(client):
    creates = [build_create("task", {"title": "A"}, updatedAt=FUTURE) for _ in range(3)]

    results = push_changes(client, *creates)

    expected = [format_instant(NOW - count * MILLISECOND) for count in (2, 1, 0)]
    assert [result["data"]["updatedAt"] for result in results] == expected


def test_task_dated_months_ahead_can_be_edited_and_hides_no_later_change(client, clock):
    task = apply_change(client, build_create("task", {"title": "A"}, updatedAt=FUTURE))
    cursor = get_cursor(client)
    clock.shift(1)

    edit_time = format_instant(NOW + MILLISECOND)
    apply_change(client, build_edit("task", task["id"], {"title": "B"}, updatedAt=edit_time))
    create_task(client, title="C")

    assert [task["title"] for task in pull_records(client, cursor).values()] == ["B", "C"]


def test_clamped_edit_beats_the_value_that_it_saw(client):
    task_id = create_task(client)
    first = build_edit("task", task_id, {"title": "A"}, updatedAt=FUTURE, changeId="z")
    seen_at = datetime.fromisoformat(apply_change(client, first)["updatedAt"])

    edit_time = format_instant(seen_at + MILLISECOND)
    second = build_edit("task", task_id, {"title": "B"}, updatedAt=edit_time, changeId="a")

    assert apply_change(client, second)["title"] == "B"


def test_edit_made_after_a_clock_correction_follows_the_clamped_one(client):
    task_id = create_task(client)
    before_correction = build_edit("task", task_id, {"title": "A"}, updatedAt=FUTURE)
    after_correction = build_edit("task", task_id, {"title": "B"})

    assert push_changes(client, before_correction, after_correction)[1]["data"]["title"] == "B"


def test_replay_of_a_clamped_edit_does_not_beat_a_later_edit(client, clock):
    task_id = create_task(client)
    clamped = build_edit("task", task_id, {"title": "A"}, updatedAt=FUTURE)
    apply_change(client, clamped)
    clock.shift(60)
    apply_change(client, build_edit("task", task_id, {"title": "B"}, updatedAt=FUTURE))

    assert apply_change(client, clamped)["title"] == "B"


def test_feed_advances_when_the_server_clock_goes_back(client, clock):
    create_task(client)
    cursor = get_cursor(client)
    clock.shift(-3600)

    task_id = create_task(client)

    assert list(pull_records(client, cursor)) == [task_id]
