from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.database import Database
from app.instants import get_current_instant
from app.models.user import User
from app.services.accounts.passwords import hash_password
from app.services.accounts.registration import register_user
from app.services.subscriptions import set_subscription
from dev.demo.clock import DemoClock
from dev.demo.events import add_events
from dev.demo.goals import add_goals_and_habits
from dev.demo.tasks import add_personal_tasks
from dev.demo.team_data import TEAMS
from dev.demo.teams import add_team, build_email
from dev.demo.tracking import add_focus_sessions, add_water_logs
from dev.demo.writer import DemoWriter
from dev.settings import DevSettings

DEMO_PASSWORD = "daytile-demo"
ACCOUNT_AGE_DAYS = 120

DISPLAY_NAMES = {
    "maya": "Maya Lindqvist",
    "jonas": "Jonas Weber",
    "priya": "Priya Nair",
    "leo": "Leo Martins",
    "sofia": "Sofia Rossi",
    "nadia": "Nadia Obi",
    "daniel": "Daniel Kim",
}


def add_users(session: Session, settings: DevSettings) -> dict[str, DemoWriter]:
    timezone, now = settings.demo_timezone, get_current_instant()
    clock = DemoClock(settings.demo_date or datetime.now(ZoneInfo(timezone)).date(), timezone)
    password_hash = hash_password(settings=settings, password=DEMO_PASSWORD)

    writers = {}
    for person, display_name in DISPLAY_NAMES.items():
        user = User(
            email=build_email(person),
            email_confirmed_at=now,
            password_hash=password_hash,
            display_name=display_name,
            timezone=timezone,
            onboarded_at=datetime.fromisoformat(clock.format_instant(-ACCOUNT_AGE_DAYS, "09:00")),
        )
        register_user(session, settings=settings, user=user)
        writers[person] = DemoWriter(user_id=user.id, clock=clock)
    return writers


def add_teams(session: Session, writers: dict[str, DemoWriter]) -> None:
    set_subscription(session, user_id=writers["maya"].user_id, plan="annual")
    set_subscription(session, user_id=writers["daniel"].user_id, plan="monthly")

    for team in TEAMS:
        add_team(session, team, writers)

    set_subscription(session, user_id=writers["daniel"].user_id, plan="monthly", status="expired")


def add_personal_records(writer: DemoWriter) -> None:
    add_personal_tasks(writer)
    add_events(writer)
    add_water_logs(writer)
    add_focus_sessions(writer)
    add_goals_and_habits(writer)


def seed_database(database: Database, settings: DevSettings) -> None:
    """Does nothing to a database that already has a user."""
    with database.begin_write() as session:
        if session.scalar(select(User.id).limit(1)):
            return

        writers = add_users(session, settings)
        add_teams(session, writers)
        add_personal_records(writers["maya"])

        for writer in writers.values():
            writer.push_changes(session)
