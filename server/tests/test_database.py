from concurrent.futures import ThreadPoolExecutor
from sqlite3 import ProgrammingError
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from app.database import mark_feeds_changed
from app.instants import get_current_instant
from app.models.auth_session import AuthSession
from app.models.user import User
from app.repositories.records import update_rows


def add_to_water_goal(database, user_id):
    with database.begin_write() as session:
        session.get(User, user_id).water_goal_ml += 1


def test_concurrent_writes_lose_no_update(database, client):
    with ThreadPoolExecutor(20) as executor:
        list(executor.map(add_to_water_goal, [database] * 40, [client.user_id] * 40))

    with database.begin_read() as session:
        assert session.get(User, client.user_id).water_goal_ml == 2040


def test_read_keeps_its_snapshot_during_a_write(database, client):
    with database.begin_read() as session:
        user = session.get(User, client.user_id)
        add_to_water_goal(database, client.user_id)
        session.refresh(user)

        assert user.water_goal_ml == 2000


def test_read_commits_nothing(database, client):
    with database.begin_read() as session:
        update_rows(session, User, {client.user_id: {"water_goal_ml": 3000}})

    with database.begin_read() as session:
        assert session.get(User, client.user_id).water_goal_ml == 2000


def test_failed_write_rolls_back_orm_and_bulk_changes(database, client):
    def write_and_fail():
        with database.begin_write() as session:
            session.get(User, client.user_id).focus_min = 50
            update_rows(session, User, {client.user_id: {"water_goal_ml": 3000}})
            raise RuntimeError("failed")

    with pytest.raises(RuntimeError, match="failed"):
        write_and_fail()

    with database.begin_write() as session:
        user = session.get(User, client.user_id)
        assert (user.focus_min, user.water_goal_ml) == (25, 2000)


def test_compiled_statement_with_an_unbound_literal_raises(database):
    statement = select(User.id).where(User.email == "ada@example.com")

    with pytest.raises(ProgrammingError, match="did not supply a value"):
        database.look_up_value(statement, {})


def test_listener_receives_the_marked_users_after_the_commit(database):
    notifications, user_id = [], uuid4()
    database.feed_listener = notifications.append

    with database.begin_write() as session:
        mark_feeds_changed(session, [user_id])
        assert notifications == []

    assert notifications == [{user_id}]


def test_failed_commit_raises_and_notifies_nobody(database):
    notifications, unknown_user_id = [], uuid4()
    database.feed_listener = notifications.append

    def write_orphaned_session():
        with database.begin_write() as session:
            mark_feeds_changed(session, [unknown_user_id])
            session.add(AuthSession(user_id=unknown_user_id, expires_at=get_current_instant()))

    with pytest.raises(IntegrityError):
        write_orphaned_session()
    assert notifications == []


def test_lookup_sees_a_commit_made_since_the_previous_lookup(database, client):
    statement = select(User.water_goal_ml)
    database.look_up_value(statement, {})

    add_to_water_goal(database, client.user_id)

    assert database.look_up_value(statement, {}) == 2001
