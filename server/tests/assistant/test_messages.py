from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from threading import Barrier
from uuid import uuid4

import pytest

from dev.fake_assistant_model import FakeAssistantModel
from tests.assistant.support import list_records, post_message, send_message
from tests.sync_client import create_task


@pytest.fixture
def assistant_model():
    return FakeAssistantModel()


def get_remaining_count(client):
    return client.get("/ai/usage").json()["remainingMessageCount"]


def run_before_reply(model, callback):
    generate_reply = model.generate_reply

    def generate_after_callback(request):
        callback()
        return generate_reply(request)

    model.generate_reply = generate_after_callback


def test_both_messages_reach_the_users_devices_in_order(client):
    reply = send_message(client, "  Hi  ")

    records = sorted(list_records(client, "chatMessage"), key=lambda record: record["createdAt"])
    assert records == reply["messages"]
    assert [(record["role"], record["text"]) for record in records] == [
        ("user", "Hi"),
        ("assistant", reply["text"]),
    ]


def test_messages_are_hidden_from_other_users(client, other_client, assistant_model):
    send_message(client)
    send_message(other_client, "Mine")

    assert len(list_records(other_client, "chatMessage")) == 2
    assert assistant_model.requests[-1].history == []


@pytest.mark.parametrize("text", ["", "   ", "x" * 2001, "a\x00b"])
def test_invalid_text_is_refused_and_costs_nothing(client, text):
    assert post_message(client, text).status_code == 422
    assert get_remaining_count(client) == 10


def test_free_user_is_refused_after_ten_messages(client, assistant_model):
    counts = [send_message(client)["remainingMessageCount"] for _ in range(10)]

    response = post_message(client)

    assert counts == [9, 8, 7, 6, 5, 4, 3, 2, 1, 0]
    assert (response.status_code, response.json()["code"]) == (429, "ai_limit_reached")
    assert len(assistant_model.requests) == 10


def test_upgrade_raises_the_limit_at_once(client, set_plan):
    send_message(client)

    set_plan(client)

    usage = client.get("/ai/usage").json()
    assert (usage["remainingMessageCount"], usage["dailyMessageLimit"]) == (199, 200)


def test_count_resets_at_the_users_midnight(create_client, clock):
    client = create_client(timezone="America/Los_Angeles")
    assert send_message(client)["resetsAt"] == "2027-01-13T08:00:00.000Z"

    clock.move_to(datetime(2027, 1, 13, 7, 59, tzinfo=UTC))
    assert get_remaining_count(client) == 9

    clock.move_to(datetime(2027, 1, 13, 8, tzinfo=UTC))
    assert get_remaining_count(client) == 10


def test_repeated_request_returns_the_stored_reply_even_at_the_limit(client):
    message_id = str(uuid4())
    for _ in range(9):
        send_message(client)

    assert send_message(client, id=message_id) == send_message(client, id=message_id)


def test_another_users_message_id_is_refused(client, other_client):
    message_id = str(uuid4())
    send_message(client, id=message_id)

    response = post_message(other_client, id=message_id)

    assert (response.status_code, response.json()["code"]) == (409, "message_id_conflict")


def test_failed_model_call_costs_nothing(client, assistant_model):
    def raise_error():
        raise RuntimeError("the model failed")

    run_before_reply(assistant_model, raise_error)

    with pytest.raises(RuntimeError):
        post_message(client)
    assert get_remaining_count(client) == 10
    assert list_records(client, "chatMessage") == []


def test_limit_is_exact_when_all_requests_are_in_the_model_at_once(client, assistant_model):
    run_before_reply(assistant_model, Barrier(15, timeout=60).wait)

    with ThreadPoolExecutor(15) as pool:
        statuses = list(pool.map(lambda _: post_message(client).status_code, range(15)))

    assert sorted(statuses) == [200] * 10 + [429] * 5
    assert len(list_records(client, "chatMessage")) == 20


def test_concurrent_repetitions_cost_one_message(client, assistant_model):
    run_before_reply(assistant_model, Barrier(4, timeout=60).wait)
    message_id = str(uuid4())

    with ThreadPoolExecutor(4) as pool:
        replies = list(pool.map(lambda _: send_message(client, id=message_id), range(4)))

    assert replies == [replies[0]] * 4
    assert get_remaining_count(client) == 9


def test_writes_proceed_while_the_model_runs(client, other_client, assistant_model):
    run_before_reply(assistant_model, lambda: create_task(other_client))

    send_message(client)

    assert len(list_records(other_client, "task")) == 1
