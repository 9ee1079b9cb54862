from contextlib import closing
from datetime import date, timedelta

import pytest
from sqlalchemy import func, select

from app.database import Database
from app.models.goals import HabitCheck
from app.models.user import User
from dev.demo.seed import seed_database
from dev.settings import DevSettings
from tests.accounts.requests import pull_by_type

# Berlin's clocks change on the last day of this week.
WEEK = [date(2027, 3, 22) + timedelta(days=offset) for offset in range(7)]


def count_rows(database, model):
    with database.begin_read() as session:
        return session.scalar(select(func.count()).select_from(model))


def test_demo_user_has_three_priorities_today(create_demo_client):
    tasks = pull_by_type(create_demo_client("maya"), "task")

    titles = {t["title"] for t in tasks if (t["dueDate"], t["priority"]) == ("2027-01-12", "high")}

    assert titles == {"Finish launch brief", "Review homepage copy", "Send Q1 budget"}


def test_wall_times_follow_the_demo_timezone(create_demo_client):
    events = pull_by_type(create_demo_client("maya"), "event")

    starts = {event["title"]: event["start"] for event in events}

    assert starts["Design review"] == "2027-01-12T10:00:00.000Z"


def test_only_the_newer_team_of_the_expired_owner_is_read_only(create_demo_client):
    teams = create_demo_client("maya").get("/teams").json()

    assert [team["name"] for team in teams if team["writableUntil"]] == ["Lisbon Trip"]


@pytest.mark.parametrize("today", WEEK, ids=str)
def test_every_demo_record_is_accepted_on_each_weekday(settings, today):
    demo_settings = DevSettings(
        **settings.model_dump(), demo_timezone="Europe/Berlin", demo_date=today
    )

    with closing(Database(settings.database_url)) as database:
        seed_database(database, demo_settings)

        assert count_rows(database, HabitCheck) == 168


def test_database_with_a_user_is_not_seeded(database, settings, client):
    seed_database(database, DevSettings(**settings.model_dump()))

    assert count_rows(database, User) == 1
