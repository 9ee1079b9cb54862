"""The per-user feed of changed records, which a pull reads by range."""

from collections.abc import Iterable, Mapping
from time import time_ns
from uuid import UUID

from sqlalchemy import Select, bindparam, func, literal_column, select, true
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.orm import Session

from app.database import Database, mark_feeds_changed
from app.models.sync import FeedClock, FeedEntry
from app.repositories.statements import (
    encode_json,
    execute_many,
    execute_statement,
    expand_parameter,
)

ADVANCE_CLOCK = (
    insert(FeedClock)
    .values(id=literal_column("1"), synced_at=bindparam("now") + bindparam("count"))
    .on_conflict_do_update(
        set_={"synced_at": func.max(FeedClock.synced_at, bindparam("now")) + bindparam("count")}
    )
    .returning(FeedClock.synced_at)
)

# `key` is the index in the list. SQLite needs a WHERE between a SELECT and its ON CONFLICT.
RECORD_IDS = expand_parameter("record_ids")
NEW_ENTRIES: Select[str, str, str, int] = select(
    bindparam("user_id"),
    bindparam("record_type"),
    RECORD_IDS.c.value,
    RECORD_IDS.c.key + bindparam("first_timestamp"),
).where(true())

UPSERT_ENTRIES = (
    insert(FeedEntry)
    .from_select(["user_id", "record_type", "record_id", "synced_at"], NEW_ENTRIES)
    .on_conflict_do_update(set_={"synced_at": insert(FeedEntry).excluded.synced_at})
)

IS_UNSEEN = (FeedEntry.user_id == bindparam("user_id")) & (FeedEntry.synced_at > bindparam("since"))

SELECT_ENTRIES = (
    select(FeedEntry.record_type, FeedEntry.record_id, FeedEntry.synced_at)
    .where(IS_UNSEEN)
    .order_by(FeedEntry.synced_at)
    .limit(bindparam("limit"))
    .offset(literal_column("0"))
)

COUNT_ENTRIES = select(func.count()).select_from(SELECT_ENTRIES.subquery())


def allocate_timestamps(session: Session, *, count: int) -> int:
    """Returns the first of `count` consecutive microseconds, later than any allocated before."""
    parameters = {"now": time_ns() // 1000, "count": count}
    last_timestamp: int = execute_statement(session, ADVANCE_CLOCK, parameters)[0][0]
    return last_timestamp - count + 1


def upsert_feed_entries(
    session: Session, *, record_type: str, record_ids_by_user: Mapping[UUID, list[UUID]]
) -> None:
    entry_count = sum(len(record_ids) for record_ids in record_ids_by_user.values())
    if entry_count == 0:
        return

    timestamp = allocate_timestamps(session, count=entry_count)
    parameter_sets = []
    for user_id, record_ids in record_ids_by_user.items():
        parameter_sets.append(
            {
                "user_id": str(user_id),
                "record_type": record_type,
                "record_ids": encode_json(record_ids),
                "first_timestamp": timestamp,
            }
        )
        timestamp += len(record_ids)

    execute_many(session, UPSERT_ENTRIES, parameter_sets)
    mark_feeds_changed(session, record_ids_by_user)


def add_feed_entries(
    session: Session, *, user_ids: Iterable[UUID], record_type: str, record_ids: Iterable[UUID]
) -> None:
    """Makes the next pull of each of `user_ids` return the current state of the records."""
    record_id_list = list(record_ids)
    record_ids_by_user = dict.fromkeys(user_ids, record_id_list)
    upsert_feed_entries(session, record_type=record_type, record_ids_by_user=record_ids_by_user)


def count_feed_entries(database: Database, *, user_id: UUID, since: int, limit: int) -> int:
    """Stops counting at `limit`, so that it is short enough for the event loop."""
    parameters = {"user_id": str(user_id), "since": since, "limit": limit}
    return int(database.look_up_value(COUNT_ENTRIES, parameters))


def list_feed_entries(
    session: Session, *, user_id: UUID, since: int, limit: int
) -> list[tuple[str, str, int]]:
    """Returns the `record_type`, `record_id` and `synced_at` of each entry."""
    parameters = {"user_id": str(user_id), "since": since, "limit": limit}
    return execute_statement(session, SELECT_ENTRIES, parameters)
