from datetime import timedelta

import pytest

from tests.assistant.support import (
    NOW,
    create_event,
    create_finished_focus_session,
    create_record,
    format_january,
)
from tests.sync_client import apply_change, build_create, create_task

EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]


@pytest.fixture
def premium_client(client, set_plan):
    set_plan(client)
    return client


def get_insight(client, **params):
    insight = client.get("/ai/insights", params=params).json()
    return insight["kind"], insight["text"].replace("\N{EN DASH}", "-")


def create_habit(client, expiry_date):
    history = [{"fromDate": "2027-01-01", "daysOfWeek": EVERY_DAY}]
    streak = {"currentStreak": 6, "bestStreak": 6, "streakExpiryDate": expiry_date}
    create_record(
        client, "habit", title="Read", daysOfWeek=EVERY_DAY, scheduleHistory=history, **streak
    )


def create_goal(client, current):
    fields = {
        "title": "Run",
        "target": 100,
        "current": current,
        "unit": "km",
        "deadline": "2027-01-21",
    }
    apply_change(client, build_create("goal", fields, updatedAt=format_january(2, "10:00")))


def test_free_user_is_refused(client):
    response = client.get("/ai/insights")

    assert (response.status_code, response.json()["code"]) == (403, "premium_required")


def test_lapsed_subscriber_is_refused(client, set_plan):
    set_plan(client, status="canceled", period_end=NOW - timedelta(days=1))

    assert client.get("/ai/insights").status_code == 403


def test_empty_account_gets_a_plain_message(premium_client, other_client):
    create_task(other_client, dueDate="2027-01-01")

    assert get_insight(premium_client)[0] == "not_enough_data"


def test_overloaded_day_states_both_amounts(premium_client):
    create_event(premium_client, "Workshop", 12, "09:00", "22:00")
    create_task(premium_client, dueDate="2027-01-12", estimateMin=150)

    kind, text = get_insight(premium_client)

    assert kind == "overloaded_day"
    assert "**2h 30m** of tasks are due, and you have **1 hour** free" in text


def test_overdue_task_gets_the_first_slot_that_fits(premium_client):
    create_event(premium_client, "Review", 12, "10:00", "14:00")
    create_task(premium_client, dueDate="2027-01-11", estimateMin=60)

    assert get_insight(premium_client, uses24HourClock=False) == (
        "free_slot",
        "You're free **2:00 PM-11:00 PM**. That fits **Report**, which is overdue.",
    )


def test_streak_that_expires_today_is_at_risk(premium_client):
    create_habit(premium_client, "2027-01-12")

    assert get_insight(premium_client) == (
        "streak_at_risk",
        "Check in on **Read** today to keep your **6-day streak**.",
    )


@pytest.mark.parametrize("expiry_date", ["2027-01-11", "2027-01-13"])
def test_broken_or_extended_streak_is_not_at_risk(premium_client, expiry_date):
    create_habit(premium_client, expiry_date)

    assert get_insight(premium_client)[0] == "not_enough_data"


def test_goal_behind_pace_states_what_is_left(premium_client):
    create_goal(premium_client, current=20)

    assert get_insight(premium_client) == (
        "goal_behind",
        "**Run** is 20% done with 50% of its time gone. That leaves **80 km** in 10 days.",
    )


def test_goal_on_pace_is_not_mentioned(premium_client):
    create_goal(premium_client, current=45)

    assert get_insight(premium_client)[0] == "not_enough_data"


def test_best_focus_hours_are_in_local_time(create_client, set_plan):
    client = create_client(timezone="Europe/Berlin")
    set_plan(client)
    for day, time in enumerate(["08:00", "08:30", "09:10", "09:40", "16:00"], start=4):
        create_finished_focus_session(client, format_january(day, time))

    kind, text = get_insight(client)

    assert kind == "focus_hours"
    assert text.startswith("You focus best **09:00-11:00**: 4 of your 5 finished sessions")


def test_few_focus_sessions_support_no_claim(premium_client):
    for day in range(4, 8):
        create_finished_focus_session(premium_client, format_january(day, "09:00"))

    assert get_insight(premium_client)[0] == "not_enough_data"


def test_recent_completions_are_counted(premium_client):
    for day in (5, 6, 12):
        create_task(premium_client, status="done", completedAt=format_january(day, "08:00"))

    assert get_insight(premium_client)[1] == "You finished **2 tasks** in the last 7 days."
