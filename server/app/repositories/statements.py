"""Builds and runs statements that work on many rows at once. See `app.compilation`."""

from collections.abc import Iterable
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ClauseElement, ColumnElement, TableValuedAlias, bindparam, func, select
from sqlalchemy.orm import Session

from app.compilation import compile_statement
from app.database import get_driver_connection

Parameters = dict[str, Any]


def encode_json(value: object) -> str:
    return to_json(value).decode()


def expand_parameter(name: str) -> TableValuedAlias:
    """Returns a JSON array or object as a table; unlike `IN (?, ?)` it has no size limit."""
    return func.json_each(bindparam(name)).table_valued("key", "value")


def is_among_keys(key_column: ColumnElement[Any]) -> ColumnElement[bool]:
    return key_column.in_(select(expand_parameter("keys").c.value))


def execute_statement(
    session: Session, statement: ClauseElement, parameters: Parameters
) -> list[tuple[Any, ...]]:
    """Writes the session's pending changes first, and returns the rows of the result."""
    session.flush()
    sql = compile_statement(statement)
    return get_driver_connection(session).execute(sql, parameters).fetchall()


def execute_many(
    session: Session, statement: ClauseElement, parameter_sets: Iterable[Parameters]
) -> None:
    session.flush()
    get_driver_connection(session).executemany(compile_statement(statement), parameter_sets)
