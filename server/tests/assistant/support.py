"""Calls the assistant as the app does. The clock stands at `NOW`, a Tuesday."""

from datetime import UTC, datetime
from uuid import uuid4

from tests.sync_client import apply_change, build_create, create_task, pull_page

NOW = datetime(2027, 1, 12, 9, 41, tzinfo=UTC)


def format_january(day, time):
    return f"2027-01-{day:02}T{time}:00.000Z"


def post_message(client, text="Hello", **overrides):
    return client.post("/ai/messages", json={"id": str(uuid4()), "text": text} | overrides)


def send_message(client, text="Hello", **overrides):
    response = post_message(client, text, **overrides)
    assert response.status_code == 200, response.text
    return response.json()


def get_payload(client, text):
    [action] = send_message(client, text)["actions"]
    return action["payload"]


def list_records(client, record_type):
    records = pull_page(client)["records"]
    return [record["data"] for record in records if record["type"] == record_type]


def create_record(client, record_type, **fields):
    return apply_change(client, build_create(record_type, fields))["id"]


def create_event(client, title, day, start, end, **fields):
    times = {"start": format_january(day, start), "end": format_january(day, end)}
    return create_record(client, "event", title=title, **times, **fields)


def create_blocked_task(client, title, day, start, end, **fields):
    block = {"blockStart": format_january(day, start), "blockEnd": format_january(day, end)}
    return create_task(client, title=title, dueDate=f"2027-01-{day:02}", **block, **fields)


def create_finished_focus_session(client, started_at):
    fields = {"plannedMin": 25, "actualSec": 1500, "startedAt": started_at, "state": "finished"}
    return create_record(client, "focusSession", **fields)
