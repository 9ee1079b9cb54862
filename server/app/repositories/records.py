"""Bulk reads and writes that work on the table of any record type."""

from collections.abc import Collection, Iterator, Sequence
from datetime import datetime
from functools import cache
from typing import Any, cast
from uuid import UUID

from sqlalchemy import Select, Table, bindparam, delete, insert, select, update
from sqlalchemy.orm import Session

from app.models.base import Base

RowValues = dict[str, Any]

# SQLite limits the number of parameters in one statement.
MAX_PARAMETER_COUNT = 1000


def get_table(model: type[Base]) -> Table:
    return cast(Table, model.__table__)


def split_into_chunks(ids: Collection[UUID]) -> Iterator[list[UUID]]:
    id_list = list(ids)
    for start in range(0, len(id_list), MAX_PARAMETER_COUNT):
        yield id_list[start : start + MAX_PARAMETER_COUNT]


@cache
def build_select(model: type[Base], column_names: tuple[str, ...], key_name: str) -> Select[Any]:
    table = get_table(model)
    columns = [table.c[name] for name in column_names]
    return select(*columns).where(table.c[key_name].in_(bindparam("keys", expanding=True)))


def select_rows(
    session: Session,
    model: type[Base],
    *,
    column_names: tuple[str, ...],
    keys: Collection[UUID],
    key_name: str = "id",
) -> list[RowValues]:
    """Returns `column_names` of each row whose column `key_name` is among `keys`."""
    statement = build_select(model, column_names, key_name)
    return [
        dict(zip(column_names, row, strict=True))
        for chunk in split_into_chunks(keys)
        for row in session.execute(statement, {"keys": chunk}).all()
    ]


def select_ids(
    session: Session, model: type[Base], *, key_name: str, keys: Collection[UUID]
) -> list[UUID]:
    rows = select_rows(session, model, column_names=("id",), key_name=key_name, keys=keys)
    return [row["id"] for row in rows]


def insert_rows(session: Session, model: type[Base], rows: Sequence[RowValues]) -> None:
    if rows:
        session.execute(insert(get_table(model)), rows)


def update_rows(session: Session, model: type[Base], rows: Sequence[RowValues]) -> None:
    """Updates the columns that each of `rows` names, in the row with its `id`."""
    if rows:
        session.execute(update(model), rows)


def set_columns(
    session: Session, model: type[Base], *, ids: Collection[UUID], values: RowValues
) -> None:
    table = get_table(model)
    for chunk in split_into_chunks(ids):
        session.execute(update(table).where(table.c.id.in_(chunk)).values(values))


def delete_rows(session: Session, model: type[Base], *, ids: Collection[UUID]) -> None:
    table = get_table(model)
    for chunk in split_into_chunks(ids):
        session.execute(delete(table).where(table.c.id.in_(chunk)))


def list_expired_ids(
    session: Session, model: type[Base], *, cutoff: datetime, limit: int
) -> list[UUID]:
    """Returns the ids of deleted records that nobody has written since `cutoff`."""
    table = get_table(model)
    is_expired = table.c.deleted_at.is_not(None) & (table.c.updated_at < cutoff)
    return list(session.scalars(select(table.c.id).where(is_expired).limit(limit)))
