from itertools import permutations
from uuid import uuid4

import pytest

from tests.sync_client import (
    apply_change,
    build_create,
    build_delete,
    build_edit,
    build_instant,
    create_task,
    get_cursor,
    pull_records,
    push_change,
    push_changes,
)

in_either_order = pytest.mark.parametrize("step", [1, -1], ids=["forward", "reversed"])


def push_separately(client, changes):
    return [apply_change(client, change) for change in changes][-1]


@in_either_order
def test_rename_and_completion_both_survive(client, step):
    task_id = create_task(client)
    rename = build_edit("task", task_id, {"title": "Renamed"}, minute=60)
    completion = build_edit("task", task_id, {"status": "done"}, minute=65)

    task = push_separately(client, [rename, completion][::step])

    assert (task["title"], task["status"]) == ("Renamed", "done")


@in_either_order
def test_later_edit_of_a_field_wins(client, step):
    task_id = create_task(client)
    earlier = build_edit("task", task_id, {"notes": "A"}, minute=60)
    later = build_edit("task", task_id, {"notes": "B"}, minute=120)

    task = push_separately(client, [earlier, later][::step])

    assert (task["notes"], task["updatedAt"]) == ("B", build_instant(120))


@in_either_order
def test_higher_change_id_breaks_a_tie(client, step):
    task_id = create_task(client)
    edits = [build_edit("task", task_id, {"notes": name}, changeId=name) for name in ("a", "b")]

    assert push_separately(client, edits[::step])["notes"] == "b"


@in_either_order
def test_later_edit_restores_a_deleted_record(client, step):
    task_id = create_task(client)
    changes = [build_delete("task", task_id), build_edit("task", task_id, {"notes": "A"}, minute=2)]

    assert push_separately(client, changes[::step])["deletedAt"] is None


@in_either_order
def test_later_delete_beats_an_edit_and_keeps_its_value(client, step):
    task_id = create_task(client)
    changes = [build_edit("task", task_id, {"notes": "A"}), build_delete("task", task_id, minute=2)]

    task = push_separately(client, changes[::step])

    assert (task["deletedAt"], task["notes"]) == (build_instant(2), "A")


def test_derived_write_leaves_a_record_deleted(client):
    task_id = create_task(client)
    derived = build_edit("task", task_id, {}, minute=2) | {"fields": {"notes": "A"}}

    task = push_separately(client, [build_delete("task", task_id), derived])

    assert task["deletedAt"] == build_instant(1)


def test_edit_beats_a_later_create(client):
    task_id = create_task(client)
    edit = build_edit("task", task_id, {"title": "Edited"})
    create = build_create("task", {"title": "Again", "notes": "N"}, record_id=task_id, minute=9)

    task = push_separately(client, [edit, create])

    assert (task["title"], task["notes"], task["createdAt"]) == ("Edited", "N", build_instant(0))


@pytest.mark.parametrize(("create_minute", "is_deleted"), [(4, True), (6, False)])
def test_only_a_create_after_the_delete_restores(client, create_minute, is_deleted):
    task_id = create_task(client)
    create = build_create("task", {"title": "Again"}, record_id=task_id, minute=create_minute)

    task = push_separately(client, [build_delete("task", task_id, minute=5), create])

    assert bool(task["deletedAt"]) is is_deleted


def test_result_does_not_depend_on_the_order_of_arrival(client):
    outcomes = set()
    for order in permutations(range(4)):
        task_id = create_task(client)
        changes = [
            build_edit("task", task_id, {"title": "Edited"}, minute=1),
            build_create("task", {"title": "A", "notes": "A"}, record_id=task_id, minute=2),
            build_delete("task", task_id, minute=3),
            build_create("task", {"title": "B", "notes": "B"}, record_id=task_id, minute=4),
        ]
        task = push_changes(client, *(changes[index] for index in order))[-1]["data"]
        outcomes.add((task["title"], task["notes"], task["deletedAt"], task["updatedAt"]))

    assert outcomes == {("Edited", "B", None, build_instant(4))}


def test_every_result_carries_the_record_after_the_batch(client):
    create = build_create("task", {"title": "First"})

    results = push_changes(client, create, build_edit("task", create["id"], {"title": "Second"}))

    assert [result["data"]["title"] for result in results] == ["Second", "Second"]


def test_merged_record_is_validated(client):
    task_id = create_task(client, blockStart=build_instant(0), blockEnd=build_instant(60))

    result = push_change(client, build_edit("task", task_id, {"blockEnd": build_instant(3)}))

    assert (result["code"], result["data"]["blockEnd"]) == ("validation_failed", build_instant(60))


def test_replay_returns_the_current_record_and_feeds_nothing(client):
    create = build_create("task", {"title": "First"})
    push_changes(client, create, build_edit("task", create["id"], {"title": "Second"}))
    cursor = get_cursor(client)

    assert apply_change(client, create)["title"] == "Second"
    assert pull_records(client, cursor) == {}


def test_replayed_rejection_stays_rejected(client):
    task_id = str(uuid4())
    edit = build_edit("task", task_id, {"title": "Too early"})
    push_changes(client, edit, build_create("task", {"title": "Report"}, record_id=task_id))

    result = push_change(client, edit)

    assert (result["code"], result["data"]["title"]) == ("not_found", "Report")


def test_change_id_repeated_in_a_batch_applies_once(client):
    task_id = create_task(client)
    first = build_edit("task", task_id, {"notes": "A"}, changeId="same")
    second = build_edit("task", task_id, {"notes": "B"}, changeId="same", minute=2)

    assert push_changes(client, first, second)[1]["data"]["notes"] == "A"


def test_change_ids_are_separate_for_each_user(client, other_client):
    apply_change(client, build_create("task", {"title": "Mine"}, changeId="same"))

    task = apply_change(other_client, build_create("task", {"title": "Theirs"}, changeId="same"))

    assert task["title"] == "Theirs"
