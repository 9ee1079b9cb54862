"""Maintenance that runs every hour in a thread of the server's process."""

from collections.abc import Iterator
from contextlib import contextmanager

from apscheduler.schedulers.background import BackgroundScheduler

from app.database import Database
from app.instants import get_current_instant
from app.services.accounts.apple_tokens import revoke_orphaned_tokens
from app.services.accounts.auth_sessions import purge_expired_sessions
from app.services.accounts.avatars import purge_orphaned_avatars
from app.services.accounts.email_codes import purge_expired_codes
from app.services.subscriptions import expire_subscriptions
from app.services.sync.erasure import erase_expired_outcomes, erase_expired_records
from app.settings import Settings


def run_subscription_expiry(database: Database) -> None:
    with database.begin_write() as session:
        expire_subscriptions(session, now=get_current_instant())


def run_credential_purge(database: Database) -> None:
    with database.begin_write() as session:
        purge_expired_codes(session, now=get_current_instant())
        purge_expired_sessions(session, now=get_current_instant())


def run_record_erasure(database: Database) -> None:
    with database.begin_write() as session:
        erase_expired_records(session)
        erase_expired_outcomes(session)


def run_avatar_purge(database: Database, settings: Settings) -> None:
    with database.begin_read() as session:
        purge_orphaned_avatars(session, settings=settings, now=get_current_instant())


@contextmanager
def run_scheduler(*, database: Database, settings: Settings) -> Iterator[BackgroundScheduler]:
    # By default APScheduler skips a run that is more than a second late.
    scheduler = BackgroundScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_subscription_expiry, "interval", [database], hours=1)
    scheduler.add_job(run_credential_purge, "interval", [database], hours=1)
    scheduler.add_job(run_record_erasure, "interval", [database], hours=1)
    scheduler.add_job(run_avatar_purge, "interval", [database, settings], hours=1)
    scheduler.add_job(revoke_orphaned_tokens, "interval", [database, settings], hours=1)

    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
