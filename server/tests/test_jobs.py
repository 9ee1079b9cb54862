import os
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.instants import get_current_instant
from app.jobs import run_scheduler
from app.models.auth_session import AuthSession
from app.models.email_code import EmailCode
from app.models.sync import ProcessedChange
from app.models.tasks import Task
from tests.accounts.requests import encode_image, pull_by_type, sign_up, upload_avatar
from tests.sync_client import apply_change, build_delete, create_task


@pytest.fixture
def run_jobs(database, settings):
    """Returns a function that runs each scheduled job once."""

    def run_each_job():
        with run_scheduler(database=database, settings=settings) as scheduler:
            for job in scheduler.get_jobs():
                job.func(*job.args)

    return run_each_job


def list_rows(database, model):
    with database.begin_read() as session:
        return session.scalars(select(model)).all()


@pytest.mark.parametrize(
    ("status", "days_past_end", "expected_status"),
    [
        ("active", -1, "active"),
        ("active", 1, "expired"),
        ("canceled", 1, "expired"),
        ("past_due", 2, "past_due"),
        ("past_due", 4, "expired"),
    ],
)
def test_subscription_expires_when_premium_ends(
    client, set_plan, run_jobs, status, days_past_end, expected_status
):
    set_plan(client, "monthly", status, get_current_instant() - timedelta(days=days_past_end))

    run_jobs()

    assert pull_by_type(client, "subscription")[0]["status"] == expected_status


@pytest.mark.parametrize(
    ("age", "expected_code_count", "expected_session_count"),
    [(timedelta(minutes=1), 1, 1), (timedelta(hours=1), 0, 1), (timedelta(days=91), 0, 0)],
)
def test_codes_and_sessions_are_purged_once_expired(
    anonymous_client,
    database,
    run_jobs,
    time_machine,
    age,
    expected_code_count,
    expected_session_count,
):
    sign_up(anonymous_client)
    time_machine.move_to(get_current_instant() + age)

    run_jobs()

    assert len(list_rows(database, EmailCode)) == expected_code_count
    assert len(list_rows(database, AuthSession)) == expected_session_count


def test_deleted_record_is_erased_after_30_days(client, database, run_jobs, time_machine):
    apply_change(client, build_delete("task", create_task(client)))
    time_machine.move_to(get_current_instant() + timedelta(days=31))

    run_jobs()

    assert list_rows(database, Task) == []


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(179, 1), (182, 0)])
def test_change_ids_are_purged_after_180_days(
    client, database, run_jobs, time_machine, age_in_days, expected_count
):
    create_task(client)
    time_machine.move_to(get_current_instant() + timedelta(days=age_in_days))

    run_jobs()

    assert len(list_rows(database, ProcessedChange)) == expected_count


def test_only_old_unreferenced_avatar_files_are_purged(client, settings, run_jobs):
    upload_avatar(client, encode_image())
    [used_path] = settings.avatar_directory.iterdir()
    old_path, recent_path = used_path.with_stem("old"), used_path.with_stem("recent")
    old_path.touch()
    recent_path.touch()
    os.utime(old_path, (0, 0))
    os.utime(used_path, (0, 0))

    run_jobs()

    assert set(settings.avatar_directory.iterdir()) == {used_path, recent_path}
