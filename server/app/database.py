"""The SQLite engine and its two kinds of transaction."""

import sqlite3
from collections.abc import Callable, Iterable, Iterator, Mapping
from contextlib import contextmanager
from threading import Lock
from typing import Any, cast
from uuid import UUID

from sqlalchemy import ClauseElement, Connection, Engine, create_engine, event
from sqlalchemy.orm import Session

from app.compilation import compile_statement

FeedListener = Callable[[set[UUID]], None]

CHANGED_FEEDS_KEY = "changed_feed_user_ids"
DRIVER_CONNECTION_KEY = "driver_connection"
BUSY_TIMEOUT_SECONDS = 30
# Holds the index pages that a full batch dirties, which would otherwise be written repeatedly.
WRITER_CACHE_KIBIBYTES = 16 * 1024


def create_sqlite_engine(database_url: str, *, enforce_foreign_keys: bool = True) -> Engine:
    # With unlimited overflow a checkout never waits, so it cannot deadlock the thread pool.
    engine = create_engine(
        database_url,
        pool_size=10,
        max_overflow=-1,
        # The connection that was used last is the likeliest to have a valid page cache.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={"timeout": BUSY_TIMEOUT_SECONDS},
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        # Callers issue BEGIN themselves; the driver's implicit BEGIN omits reads and DDL.
        connection.isolation_level = None
        connection.execute("PRAGMA journal_mode=WAL")
        connection.execute("PRAGMA synchronous=FULL")
        connection.execute("PRAGMA secure_delete=ON")
        connection.execute(f"PRAGMA foreign_keys={int(enforce_foreign_keys)}")

    return engine


def mark_feeds_changed(session: Session, user_ids: Iterable[UUID]) -> None:
    """Adds `user_ids` to those that the feed listener receives once `session` has committed."""
    session.info.setdefault(CHANGED_FEEDS_KEY, set()).update(user_ids)


def get_driver_connection(session: Session) -> sqlite3.Connection:
    return cast(sqlite3.Connection, session.info[DRIVER_CONNECTION_KEY])


@contextmanager
def open_session(connection: Connection, begin_sql: str) -> Iterator[Session]:
    """Leaves the commit to the owner of `connection`, so the ORM costs little until it is used."""
    with Session(connection) as session:
        session.info[DRIVER_CONNECTION_KEY] = connection.connection.driver_connection
        get_driver_connection(session).execute(begin_sql)
        yield session


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_sqlite_engine(database_url)
        self.feed_listener: FeedListener | None = None
        self._write_lock = Lock()
        self._write_connection: Connection | None = None
        self._lookup_lock = Lock()
        self._lookup_connection: Connection | None = None

    @property
    def is_writing(self) -> bool:
        return self._write_lock.locked()

    def look_up_value(self, statement: ClauseElement, parameters: Mapping[str, object]) -> Any:
        """Returns the first value of an index lookup that is short enough for the event loop.

        It keeps its connection, because a checkout costs more than such a query. Parameters and the
        result are in their stored form: see `app.compilation`.
        """
        with self._lookup_lock:
            self._lookup_connection = self._lookup_connection or self.engine.connect()
            sql = compile_statement(statement)
            rows = self._lookup_connection.connection.execute(sql, parameters).fetchall()
        return rows[0][0] if rows else None

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        """Yields a session that reads one snapshot and never commits."""
        with self.engine.connect() as connection, open_session(connection, "BEGIN") as session:
            yield session

    @contextmanager
    def begin_write(self) -> Iterator[Session]:
        """Yields the process's only writing session, and commits it unless the block raises.

        It blocks and is not reentrant: do not nest it, and call it on the event loop only for a
        short write while `is_writing` is false.
        """
        with self._write_lock:
            connection = self._write_connection = self._write_connection or self._connect_writer()
            with connection.begin(), open_session(connection, "BEGIN IMMEDIATE") as session:
                yield session
                session.flush()

        changed_user_ids = session.info.get(CHANGED_FEEDS_KEY)
        if changed_user_ids and self.feed_listener:
            self.feed_listener(changed_user_ids)

    def _connect_writer(self) -> Connection:
        connection = self.engine.connect()
        connection.connection.execute(f"PRAGMA cache_size=-{WRITER_CACHE_KIBIBYTES}")
        return connection

    def close(self) -> None:
        for connection in (self._write_connection, self._lookup_connection):
            if connection:
                connection.close()

        self._write_connection = self._lookup_connection = None
        self.engine.dispose()
