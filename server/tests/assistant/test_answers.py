import pytest

from tests.assistant.support import (
    create_blocked_task,
    create_event,
    create_finished_focus_session,
    create_record,
    format_january,
    send_message,
)
from tests.sync_client import create_task


def get_answer(client, text):
    reply = send_message(client, text)
    assert reply["actions"] == []
    return reply["text"].replace("\N{EN DASH}", "-")


@pytest.fixture
def planned_client(client):
    series = {"recurrenceRule": "FREQ=WEEKLY;BYDAY=TU", "recurrenceTimezone": "UTC"}
    create_event(client, "Yoga", 5, "17:30", "18:30", **series)
    create_event(client, "Breakfast", 12, "08:00", "09:00")
    create_event(client, "Offsite", 14, "00:00", "00:00", allDay=True)
    create_blocked_task(client, "Demo", 12, "14:30", "15:30", priority="high")
    create_task(client, title="Invoice", dueDate="2027-01-10")
    create_task(client, title="Passport", dueDate="2027-01-14", priority="high")
    return client


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("What's left for this afternoon?", "Today: **Demo** at 14:30 and **Yoga** at 17:30."),
        ("what's on today", "Today: **Demo** at 14:30 and **Yoga** at 17:30."),
        ("my schedule for Thursday", "Thursday: **Offsite** all day and **Passport** (due)."),
        ("what do I have next week?", "Tuesday, 19 January: **Yoga** at 17:30."),
        ("anything tomorrow?", "You have nothing coming up tomorrow."),
        ("what's next", "Next up is **Demo**, today at 14:30."),
        ("when is yoga?", "**Yoga** is today at 17:30."),
        ("when is the passport due", "**Passport** is planned for Thursday."),
        ("when am I free?", "Today you're free 09:45-14:30, 15:30-17:30 and 18:30-23:00."),
        ("do I have 3 hours free today", "Today you're free 09:45-14:30 and 18:30-23:00."),
        ("am I free at 3?", "Today at 15:00 you have **Demo** (14:30-15:30)."),
        ("am I free tomorrow at 3pm?", "You're free tomorrow at 15:00."),
        ("what's overdue", "You have 1 task overdue: **Invoice**."),
        ("anything tomorrow morning?", "You have nothing coming up tomorrow morning."),
        ("find me 3 hours today", "Today you're free 09:45-14:30 and 18:30-23:00."),
        ("is the passport on my list?", "**Passport** is planned for Thursday."),
        ("what are my high priority tasks", "High priority: **Demo** and **Passport**."),
        ("what's due next week", "You have no tasks due next week."),
        ("which tasks are due on Thursday", "You have 1 task due on Thursday: **Passport**."),
        (
            "What should I tackle first today?",
            "Start with **Demo**: it's high priority and due today. Then **Invoice**.",
        ),
    ],
)
def test_answer_comes_from_the_users_records(planned_client, question, expected):
    assert get_answer(planned_client, question) == expected


def test_agenda_omits_other_users_events(client, other_client):
    create_event(other_client, "Secret", 12, "12:00", "13:00")

    assert get_answer(client, "what's on today") == "You have nothing coming up today."


def test_free_time_runs_past_midnight_for_a_late_sleeper(create_client):
    client = create_client(wake_hour=9, sleep_hour=2)
    create_event(client, "Call", 14, "00:30", "01:00")

    answer = get_answer(client, "when am I free tomorrow")

    assert answer == "Tomorrow you're free 09:00-00:30 and 01:00-02:00."


def test_last_week_is_summed_and_compared(client):
    for day in (1, 4, 10, 10, 11):
        create_task(client, status="done", completedAt=format_january(day, "10:00"))
    create_finished_focus_session(client, format_january(5, "10:00"))
    create_record(client, "waterLog", amountMl=1400, loggedAt=format_january(6, "10:00"))

    assert get_answer(client, "How did last week go for me?") == (
        "Last week you finished **3 tasks**, focused for "
        "**25 min** and drank **200 ml** of water a day. That's 2 more tasks than the week before."
    )


@pytest.mark.parametrize(
    ("text", "date"),
    [
        ("Plan my day", "2027-01-12"),
        ("Fit my open tasks into free time", "2027-01-12"),
        ("can you plan my day for Friday?", "2027-01-15"),
    ],
)
def test_plan_my_day_links_to_the_preview(client, text, date):
    reply = send_message(client, text)

    assert reply["link"] == {"type": "plan_day", "date": date}
    assert reply["actions"] == []
