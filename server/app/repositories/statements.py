"""Builds and runs statements that work on many rows at once."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CursorResult,
    Executable,
    TableValuedAlias,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import Session

from app.models.column_types import JsonText

Parameters = dict[str, Any]


def expand_parameter(name: str) -> TableValuedAlias:
    """Returns a list or dict parameter as a table; unlike `IN (?, ?)` it has no size limit."""
    return func.json_each(bindparam(name, type_=JsonText)).table_valued("key", "value")


def is_among_keys(key_column: ColumnElement[Any]) -> ColumnElement[bool]:
    return key_column.in_(select(expand_parameter("keys").c.value))


def execute_statement(
    session: Session, statement: Executable, parameters: Parameters | Sequence[Parameters]
) -> CursorResult[Any]:
    """Skips the ORM's execution layer, but still writes its pending changes first."""
    session.flush()
    return session.connection().execute(statement, parameters)
