from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from app.services.assistant import actions
from tests.assistant.support import format_january, list_records, send_message
from tests.sync_client import apply_change, build_delete, create_task

EVENT_TEXT = "add lunch with a colleague tomorrow 1pm"


def propose_action(client, text=EVENT_TEXT):
    [action] = send_message(client, text)["actions"]
    return action


def post_verdict(client, action, verdict):
    return client.post(f"/ai/actions/{action['id']}/{verdict}")


def list_states(client):
    messages = list_records(client, "chatMessage")
    return [action["state"] for message in messages for action in message["actions"]]


def test_proposal_writes_no_record(client):
    propose_action(client)

    assert list_records(client, "event") == []
    assert list_states(client) == ["pending"]


def test_confirm_creates_an_ai_event_with_the_actions_id(client):
    action = propose_action(client)

    message = post_verdict(client, action, "confirm").json()

    [event] = list_records(client, "event")
    assert event == event | action["payload"] | {"id": action["id"], "source": "ai"}
    assert message["actions"] == [action | {"state": "confirmed"}]


def test_deletion_before_a_late_confirm_wins(client, clock):
    action = propose_action(client)
    clock.shift(timedelta(minutes=10))
    post_verdict(client, action, "confirm")

    deleted_at = format_january(12, "09:42")
    deletion = build_delete("event", action["id"])
    deletion |= {"updatedAt": deleted_at, "fields": {"deletedAt": deleted_at}}

    assert apply_change(client, deletion)["deletedAt"] is not None


def test_confirm_creates_a_task(client):
    action = propose_action(client, "remind me to water the ferns every Monday at 9, urgent")

    post_verdict(client, action, "confirm")

    [task] = list_records(client, "task")
    assert task == task | action["payload"] | {"id": action["id"], "status": "todo"}


def test_concurrent_confirms_create_one_record(client):
    action = propose_action(client)

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: post_verdict(client, action, "confirm"), range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert len(list_records(client, "event")) == 1


def test_repeated_confirm_does_not_restore_a_deleted_event(client, clock):
    action = propose_action(client)
    post_verdict(client, action, "confirm")
    clock.shift(60)
    deletion = build_delete("event", action["id"]) | {"updatedAt": "2027-01-12T09:42:00.000Z"}
    deleted_event = apply_change(client, deletion)

    post_verdict(client, action, "confirm")

    assert deleted_event["deletedAt"] is not None
    assert list_records(client, "event") == [deleted_event]


def test_failure_during_confirm_leaves_no_record(client, monkeypatch):
    def raise_error(*args, **kwargs):
        raise RuntimeError("the write failed")

    action = propose_action(client)
    monkeypatch.setattr(actions, "set_action_state", raise_error)

    with pytest.raises(RuntimeError):
        post_verdict(client, action, "confirm")
    assert list_records(client, "event") == []
    assert list_states(client) == ["pending"]


def test_discard_writes_no_record(client):
    post_verdict(client, propose_action(client), "discard")

    assert list_records(client, "event") == []
    assert list_states(client) == ["discarded"]


@pytest.mark.parametrize(("first", "second"), [("confirm", "discard"), ("discard", "confirm")])
def test_opposite_verdict_is_refused(client, first, second):
    action = propose_action(client)
    post_verdict(client, action, first)

    response = post_verdict(client, action, second)

    assert (response.status_code, response.json()["code"]) == (409, "action_already_resolved")


def test_another_user_cannot_confirm(client, other_client):
    response = post_verdict(other_client, propose_action(client), "confirm")

    assert (response.status_code, response.json()["code"]) == (404, "action_not_found")


def test_confirm_of_an_update_stores_only_the_state(client):
    create_task(client, title="Report")

    post_verdict(client, propose_action(client, "mark the report as done"), "confirm")

    assert list_records(client, "task")[0]["status"] == "todo"
    assert list_states(client) == ["confirmed"]


def test_cards_of_one_message_are_resolved_separately(client):
    first, _second = send_message(client, "gym tomorrow at 7am and lunch at 1")["actions"]

    post_verdict(client, first, "confirm")

    assert list_states(client) == ["confirmed", "pending"]
