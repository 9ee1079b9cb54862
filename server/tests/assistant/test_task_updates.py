import pytest

from tests.assistant.support import (
    create_blocked_task,
    create_event,
    format_january,
    get_payload,
    send_message,
)
from tests.sync_client import create_task
from tests.team_client import delete_member


def build_block(day, start, end):
    return {"blockStart": format_january(day, start), "blockEnd": format_january(day, end)}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("mark the demo as done", {"status": "done"}),
        ("I finished the sprint demo today", {"status": "done"}),
        ("tick off sprnt demo", {"status": "done"}),
        ("cross the demo off my list", {"status": "done"}),
        ("the demo is in progress", {"status": "in_progress"}),
        ("I've started on the demo", {"status": "in_progress"}),
        ("I prepared the sprint demo today", {"status": "done"}),
        ("bump the demo to high", {"priority": "high"}),
        ("the demo is due on Friday", {"dueDate": "2027-01-15"}),
        ("make the demo high priority", {"priority": "high"}),
        ("the demo is urgent", {"priority": "high"}),
        ("set the priority of the demo to low", {"priority": "low"}),
        ("make the demo due tomorrow", {"dueDate": "2027-01-13"}),
        ("move the demo to Friday", {"dueDate": "2027-01-15"}),
        ("postpone the demo until next Monday", {"dueDate": "2027-01-18"}),
        ("Move the demo prep to 3pm", build_block(12, "15:00", "16:00")),
        ("move the demo from 2:30 to 4", build_block(12, "16:00", "17:00")),
        (
            "reschedule the demo for Friday at 10",
            {"dueDate": "2027-01-15"} | build_block(15, "10:00", "11:00"),
        ),
        (
            "push the demo back an hour",
            {"dueDate": "2027-01-12"} | build_block(12, "15:30", "16:30"),
        ),
    ],
)
def test_update_holds_only_what_was_asked(client, text, expected):
    task_id = create_blocked_task(client, "Prepare sprint demo", 12, "14:30", "15:30")
    create_task(client, title="Renew passport")

    payload = get_payload(client, text)

    assert payload == {"taskId": task_id, "title": "Prepare sprint demo", "changes": expected}


@pytest.mark.parametrize("text", ["mark the sprint demo as not done", "sprint demo is almost done"])
def test_unfinished_task_is_not_completed(client, text):
    create_task(client, title="Prepare sprint demo")

    assert send_message(client, text)["actions"] == []


def test_overdue_task_moves_to_the_coming_time(client):
    create_task(client, title="Report", dueDate="2027-01-05")

    changes = get_payload(client, "move the report to 3pm")["changes"]

    assert changes == {"dueDate": "2027-01-12"} | build_block(12, "15:00", "15:30")


def test_task_named_after_a_weekday_is_completed(client):
    create_task(client, title="Friday newsletter")

    assert get_payload(client, "mark Friday newsletter as done")["changes"] == {"status": "done"}


def test_pending_update_is_amended(client):
    create_task(client, title="Report")
    send_message(client, "move the report to Thursday at 10")

    changes = get_payload(client, "Friday instead")["changes"]

    assert changes == {"dueDate": "2027-01-15"} | build_block(15, "10:00", "10:30")


@pytest.mark.parametrize("answer", ["the second one", "2", "expense", "Review expense report"])
def test_several_matches_lead_to_a_question(client, answer):
    create_task(client, title="Send Q1 report", dueDate="2027-01-13")
    task_id = create_task(client, title="Review expense report")

    question = send_message(client, "complete the report")

    assert question["actions"] == []
    assert question["suggestions"] == ["Send Q1 report", "Review expense report"]
    assert get_payload(client, answer)["taskId"] == task_id


def test_exact_title_wins_over_longer_ones(client):
    create_task(client, title="Report for Anna")
    task_id = create_task(client, title="Report")

    assert get_payload(client, "complete report")["taskId"] == task_id


def test_title_in_another_script_matches_in_any_case(client):
    task_id = create_task(client, title="Ärzte anrufen")

    assert get_payload(client, "complete arzte")["taskId"] == task_id


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "Passport"},
        {"status": "done", "completedAt": format_january(11, "10:00")},
        {"deletedAt": format_january(11, "10:00")},
    ],
)
def test_no_open_task_matches(client, fields):
    create_task(client, **fields)

    reply = send_message(client, "complete the report")

    assert reply["actions"] == []
    assert "couldn't find" in reply["text"]


def test_member_may_complete_an_assigned_task(client, other_client, membership):
    task_id = create_task(other_client, **membership)

    assert get_payload(client, "complete the report")["taskId"] == task_id


def test_member_may_not_reschedule_an_assigned_task(client, other_client, membership):
    create_task(other_client, **membership)

    reply = send_message(client, "move the report to Friday")

    assert reply["actions"] == []
    assert "doesn't let you" in reply["text"]


def test_only_personal_and_assigned_tasks_are_mine(client, other_client, membership):
    create_task(other_client, title="Private")
    create_task(other_client, title="Unassigned", teamId=membership["teamId"])
    create_task(other_client, title="Assigned", **membership)

    assert send_message(client, "list my tasks")["text"] == "You have 1 task open: **Assigned**."


def test_removed_member_learns_nothing_of_the_teams_tasks(client, other_client, membership):
    create_task(other_client, title="Report A", **membership)
    create_task(other_client, title="Report B", **membership)
    send_message(client, "complete the report")

    delete_member(other_client, membership["teamId"], membership["assigneeId"])

    assert send_message(client, "the first one")["actions"] == []
    assert send_message(client, "list my tasks")["text"] == "You have no tasks open."


@pytest.mark.parametrize(
    "text", ["I dropped the plants", "I watered some of the plants", "I watered the plants?"]
)
def test_other_past_action_completes_nothing(client, text):
    create_task(client, title="Water the plants")

    assert send_message(client, text)["actions"] == []


@pytest.mark.parametrize(
    "text", ["move the press note and the passport to Friday", "mark all my tasks as done"]
)
def test_change_to_several_tasks_is_refused_whole(client, text):
    create_task(client, title="Draft the press note")
    create_task(client, title="Renew passport")

    reply = send_message(client, text)

    assert reply["actions"] == []
    assert "one task at a time" in reply["text"]


def test_title_with_a_conjunction_is_one_task(client):
    task_id = create_task(client, title="Buy milk and eggs")

    assert get_payload(client, "move milk and eggs to Friday")["taskId"] == task_id


def test_change_to_an_event_links_to_its_day(client):
    create_event(client, "Design review", 14, "11:00", "12:00")

    reply = send_message(client, "move the design review to 4pm")

    assert reply["text"].startswith("**Design review** is an event")
    assert reply["link"] == {"type": "calendar", "date": "2027-01-14"}


def test_reschedule_without_a_date_suggests_complete_requests(client):
    create_task(client, title="Renew passport")

    suggestion = send_message(client, "reschedule the passport")["suggestions"][0]

    assert get_payload(client, suggestion)["changes"] == {"dueDate": "2027-01-13"}
