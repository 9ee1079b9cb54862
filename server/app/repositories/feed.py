"""The per-user feed of changed records, which a pull reads by range."""

from collections.abc import Collection, Iterable, Sequence
from time import time_ns
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.orm import Session

from app.database import mark_feeds_changed
from app.models.sync import FeedClock, FeedEntry


class FeedKey(NamedTuple):
    user_id: UUID
    record_type: str
    record_id: UUID


ADVANCE_CLOCK = (
    insert(FeedClock)
    .values(id=1, synced_at=bindparam("now") + bindparam("count"))
    .on_conflict_do_update(
        set_={"synced_at": func.max(FeedClock.synced_at, bindparam("now")) + bindparam("count")}
    )
    .returning(FeedClock.synced_at)
)

UPSERT_ENTRY = insert(FeedEntry).on_conflict_do_update(
    set_={"synced_at": insert(FeedEntry).excluded.synced_at}
)

SELECT_ENTRIES = (
    select(FeedEntry.record_type, FeedEntry.record_id, FeedEntry.synced_at)
    .where(FeedEntry.user_id == bindparam("user_id"), FeedEntry.synced_at > bindparam("since"))
    .order_by(FeedEntry.synced_at)
    .limit(bindparam("limit"))
)


def allocate_timestamps(session: Session, *, count: int) -> range:
    """Returns `count` microsecond timestamps, all later than any allocated before."""
    parameters = {"now": time_ns() // 1000, "count": count}
    last_timestamp = session.connection().execute(ADVANCE_CLOCK, parameters).scalar_one()
    return range(last_timestamp - count + 1, last_timestamp + 1)


def upsert_feed_entries(session: Session, keys: Collection[FeedKey]) -> None:
    if not keys:
        return

    # A user whom the caller has just added must be stored before a feed row refers to them.
    session.flush()

    timestamps = allocate_timestamps(session, count=len(keys))
    rows = [
        {**key._asdict(), "synced_at": timestamp}
        for key, timestamp in zip(keys, timestamps, strict=True)
    ]
    session.connection().execute(UPSERT_ENTRY, rows)
    mark_feeds_changed(session, (key.user_id for key in keys))


def add_feed_entries(
    session: Session, *, user_ids: Iterable[UUID], record_type: str, record_ids: Iterable[UUID]
) -> None:
    """Makes the next pull of each of `user_ids` return the current state of the records."""
    record_ids = list(record_ids)
    for user_id in user_ids:
        keys = [FeedKey(user_id, record_type, record_id) for record_id in record_ids]
        upsert_feed_entries(session, keys)


def list_feed_entries(
    session: Session, *, user_id: UUID, since: int, limit: int
) -> Sequence[Row[str, UUID, int]]:
    parameters = {"user_id": user_id, "since": since, "limit": limit}
    return session.connection().execute(SELECT_ENTRIES, parameters).all()
