"""Bulk reads and writes that work on the table of any record type.

Rows hold ids, instants and dates as wire text, which is how they are stored: Pydantic converts
them several times faster than the column types do.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Date,
    Executable,
    Select,
    String,
    TableClause,
    bindparam,
    column,
    delete,
    insert,
    select,
    table,
    update,
)
from sqlalchemy.orm import Session

from app.instants import format_instant
from app.models.base import Base
from app.models.column_types import InstantText, UuidText
from app.repositories.statements import execute_statement, is_among_keys

RowValues = dict[str, Any]

WIRE_TEXT_TYPES = (UuidText, InstantText, Date)


@cache
def build_text_table(model: type[Base]) -> TableClause:
    columns = [
        column(source.name, String if isinstance(source.type, WIRE_TEXT_TYPES) else source.type)
        for source in model.__table__.columns
    ]
    return table(model.__tablename__, *columns)


@cache
def build_select(model: type[Base], column_names: tuple[str, ...], key_name: str) -> Select[Any]:
    columns = build_text_table(model).c
    return select(*(columns[name] for name in column_names)).where(is_among_keys(columns[key_name]))


@cache
def build_insert(model: type[Base]) -> Executable:
    return insert(build_text_table(model))


@cache
def build_update(model: type[Base]) -> Executable:
    text_table = build_text_table(model)
    return update(text_table).where(text_table.c.id == bindparam("row_id"))


def select_rows(
    session: Session,
    model: type[Base],
    *,
    column_names: tuple[str, ...],
    keys: Collection[UUID],
    key_name: str = "id",
) -> list[RowValues]:
    """Returns `column_names` of each row whose column `key_name` is among `keys`."""
    if not keys:
        return []

    statement = build_select(model, column_names, key_name)
    rows = execute_statement(session, statement, {"keys": list(keys)}).all()
    return [dict(zip(column_names, row, strict=True)) for row in rows]


def select_ids(
    session: Session, model: type[Base], *, key_name: str, keys: Collection[UUID]
) -> list[UUID]:
    rows = select_rows(session, model, column_names=("id",), key_name=key_name, keys=keys)
    return [UUID(row["id"]) for row in rows]


def insert_rows(session: Session, model: type[Base], rows: Sequence[RowValues]) -> None:
    if rows:
        execute_statement(session, build_insert(model), rows)


def update_rows(session: Session, model: type[Base], values_by_id: dict[UUID, RowValues]) -> None:
    rows_by_columns = defaultdict(list)
    for row_id, values in values_by_id.items():
        rows_by_columns[frozenset(values)].append(values | {"row_id": str(row_id)})

    for rows in rows_by_columns.values():
        execute_statement(session, build_update(model), rows)


def delete_rows(session: Session, model: type[Base], *, ids: Collection[UUID]) -> None:
    text_table = build_text_table(model)
    statement = delete(text_table).where(is_among_keys(text_table.c.id))
    execute_statement(session, statement, {"keys": list(ids)})


def list_expired_ids(
    session: Session, model: type[Base], *, cutoff: datetime, limit: int
) -> list[UUID]:
    """Returns the ids of deleted records that nobody has written since `cutoff`."""
    columns = build_text_table(model).c
    is_expired = columns.deleted_at.is_not(None) & (columns.updated_at < format_instant(cutoff))
    row_ids = session.scalars(select(columns.id).where(is_expired).limit(limit))
    return [UUID(row_id) for row_id in row_ids]
