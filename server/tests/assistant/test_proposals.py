import pytest

from tests.assistant.support import (
    create_blocked_task,
    create_event,
    format_january,
    get_payload,
    list_records,
    send_message,
)

LUNCH = "Add lunch with Priya tomorrow 1pm"


def test_relative_dates_are_resolved_in_the_users_timezone(create_client):
    client = create_client(timezone="Pacific/Kiritimati")

    assert get_payload(client, LUNCH)["start"] == format_january(12, "23:00")


def test_all_day_event_is_stored_at_utc_midnight(create_client):
    client = create_client(timezone="America/Los_Angeles")

    payload = get_payload(client, "Offsite January 20-22")

    assert payload["allDay"] is True
    assert payload["start"] == format_january(20, "00:00")
    assert payload["end"] == format_january(22, "00:00")


def test_recurring_event_carries_the_users_timezone(create_client):
    payload = get_payload(create_client(timezone="Europe/Berlin"), "Yoga every Monday at 9")

    assert payload["start"] == format_january(18, "08:00")
    assert payload["recurrenceRule"] == "FREQ=WEEKLY;BYDAY=MO"
    assert payload["recurrenceTimezone"] == "Europe/Berlin"


def test_clash_with_an_occurrence_and_a_block_is_named(client):
    series = {"recurrenceRule": "FREQ=DAILY", "recurrenceTimezone": "UTC"}
    create_event(client, "Standup", 4, "13:00", "13:15", **series)
    create_blocked_task(client, "Report", 13, "13:30", "14:30")

    text = send_message(client, LUNCH, uses24HourClock=False)["text"]

    assert "clashes with **Standup** (1:00 PM" in text
    assert "and **Report** (1:30 PM" in text


def test_adjacent_event_is_no_clash(client):
    create_event(client, "Standup", 13, "12:00", "13:00")

    assert "doesn't clash" in send_message(client, LUNCH)["text"]


def test_clash_between_two_proposals_is_named(client):
    text = send_message(client, "gym tomorrow at 1pm and lunch at 1:30pm")["text"]

    assert "**Lunch** clashes with **Gym**" in text


def test_time_that_has_passed_is_pointed_out(client):
    assert "is in the past" in send_message(client, "add gym today at 6am")["text"]


def test_markup_in_a_title_is_escaped(client):
    create_event(client, r"**a** \ {b}", 13, "13:00", "14:00")

    assert r"**\*\*a\*\* \\ {b}**" in send_message(client, LUNCH)["text"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("add dentist on February 30", "can't find that date"),
        ("add dentist tomorrow at 25:00", "can't read that time"),
        ("add gym tomorrow at 3pm, remind me 9 weeks before", "can't draft that"),
        (f"add {', '.join(['milk'] * 11)} to my list", "up to 10 items"),
        ("set a reminder", "Tell me what to add"),
        ("delete the dentist", "can't delete"),
        ("purple monkey dishwasher", "I can add events and tasks"),
        ("make it 90 minutes", "no draft to change"),
    ],
)
def test_unusable_message_gets_an_explanation_and_no_card(client, text, expected):
    reply = send_message(client, text)

    assert expected in reply["text"]
    assert reply["actions"] == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("make it 90 minutes", {"end": format_january(13, "14:30")}),
        ("make it 15 minutes longer", {"end": format_january(13, "14:15")}),
        ("until 3", {"end": format_january(13, "15:00")}),
        (
            "Friday instead",
            {"start": format_january(15, "13:00"), "end": format_january(15, "14:00")},
        ),
        (
            "no, make it 2",
            {"start": format_january(13, "14:00"), "end": format_january(13, "15:00")},
        ),
        (
            "30 min earlier",
            {"start": format_january(13, "12:30"), "end": format_january(13, "13:30")},
        ),
        (
            "move lunch to noon",
            {"start": format_january(13, "12:00"), "end": format_january(13, "13:00")},
        ),
        ("add reminder", {"reminderMin": 15}),
        ("remind me an hour before", {"reminderMin": 60}),
        ("remind me at 12:30", {"reminderMin": 30}),
        ("call it Team lunch", {"title": "Team lunch"}),
        ("every week", {"recurrenceRule": "FREQ=WEEKLY;BYDAY=WE", "recurrenceTimezone": "UTC"}),
    ],
)
def test_amendment_changes_only_what_it_states(client, text, expected):
    original = get_payload(client, LUNCH)

    assert get_payload(client, text) == original | expected


def test_amendment_discards_the_pending_card(client):
    [original] = send_message(client, LUNCH)["actions"]
    [amended] = send_message(client, "Friday instead")["actions"]

    messages = list_records(client, "chatMessage")
    states = {action["id"]: action["state"] for item in messages for action in item["actions"]}
    assert states == {original["id"]: "discarded", amended["id"]: "pending"}


def test_confirmed_card_is_not_amended(client):
    [action] = send_message(client, LUNCH)["actions"]
    client.post(f"/ai/actions/{action['id']}/confirm")

    assert send_message(client, "Friday instead")["actions"] == []


@pytest.mark.parametrize("text", ["do I have a reminder on Friday?", "what's on this week"])
def test_question_does_not_amend_the_pending_card(client, text):
    send_message(client, LUNCH)

    assert send_message(client, text)["actions"] == []


def test_follow_up_question_does_not_amend_an_earlier_card(client):
    send_message(client, LUNCH)
    send_message(client, "what's on today?")

    reply = send_message(client, "what about Friday?")

    assert reply["text"] == "You have nothing coming up on Friday."


def test_new_request_leaves_the_pending_card(client):
    send_message(client, LUNCH)

    assert get_payload(client, "Dentist on Friday at 3")["title"] == "Dentist"


@pytest.mark.parametrize(
    "text",
    [LUNCH, "add a task to renew my passport", "add party on Friday", "remind me to vote tomorrow"],
)
def test_every_suggestion_amends_the_card(client, text):
    for suggestion in send_message(client, text)["suggestions"]:
        original = get_payload(client, text)

        amended = get_payload(client, suggestion)

        assert amended != original
        assert amended["title"] == original["title"]


def test_task_reminder_without_a_time_asks_for_one(client):
    reply = send_message(client, "remind me to vote tomorrow")

    payload = get_payload(client, reply["suggestions"][0])

    assert "Give me a time" in reply["text"]
    assert (payload["blockStart"], payload["reminderMin"]) == (format_january(13, "09:00"), 0)


def test_saying_yes_confirms_nothing(client):
    send_message(client, LUNCH)

    assert "Tap **Confirm**" in send_message(client, "yes please")["text"]
    assert list_records(client, "event") == []


def test_amended_reply_states_the_new_start(client):
    send_message(client, LUNCH)

    text = send_message(client, "Friday instead")["text"]

    assert text.startswith("Now it's **Lunch with Priya** for 1 hour, on Friday at 13:00.")


def test_name_is_added_to_the_pending_title(client):
    send_message(client, "Dinner on Friday at 7")

    assert get_payload(client, "with Tom")["title"] == "Dinner with Tom"


def test_undated_reminder_gains_its_notification_with_a_time(client):
    send_message(client, "Remind me to stretch")

    assert get_payload(client, "in 20 minutes")["reminderMin"] == 0


def test_undated_meeting_becomes_an_event_with_a_time(client):
    send_message(client, "Schedule a meeting with Ana")

    payload = get_payload(client, "tomorrow at 3")

    assert payload["start"] == format_january(13, "15:00")
    assert payload["end"] == format_january(13, "16:00")


def test_task_without_a_title_gives_no_card(client):
    assert send_message(client, "add a task")["actions"] == []


def test_series_ends_at_the_start_of_a_named_month(client):
    payload = get_payload(client, "Yoga every Monday at 6pm until March")

    assert payload["recurrenceRule"] == "FREQ=WEEKLY;BYDAY=MO;UNTIL=20270301T235959"
