"""Bulk reads and writes that work on the table of any record type.

Rows hold ids, instants and dates as wire text, which is how they are stored.
"""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable
from datetime import datetime
from functools import cache, lru_cache
from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import JSON, Boolean, ClauseElement, bindparam, delete, insert, select, update
from sqlalchemy.orm import Session

from app.compilation import STATEMENT_CACHE_SIZE
from app.models.base import Base
from app.models.column_types import JsonText
from app.repositories.statements import encode_json, execute_many, execute_statement, is_among_keys

RowValues = dict[str, Any]
ColumnNames = tuple[str, ...]
Converters = dict[type, Callable[[Any], Any]]

# The column types whose stored value differs from the wire value.
DECODERS: Converters = {Boolean: bool, JSON: from_json, JsonText: from_json}
ENCODERS: Converters = {JSON: encode_json, JsonText: encode_json}


@cache
def get_column_types(model: type[Base]) -> dict[str, type]:
    return {column.name: type(column.type) for column in model.__table__.columns}


def convert_rows(model: type[Base], rows: list[RowValues], converters: Converters) -> None:
    """Converts in place. All of `rows` have the same columns."""
    column_types = get_column_types(model)
    for name in rows[0] if rows else ():
        if convert := converters.get(column_types[name]):
            for row in rows:
                row[name] = None if row[name] is None else convert(row[name])


@cache
def build_select(model: type[Base], column_names: ColumnNames, key_name: str) -> ClauseElement:
    columns = model.__table__.c
    return select(*(columns[name] for name in column_names)).where(is_among_keys(columns[key_name]))


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_insert(model: type[Base], column_names: ColumnNames) -> ClauseElement:
    return insert(model).values({name: bindparam(name) for name in column_names})


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_update(model: type[Base], column_names: ColumnNames) -> ClauseElement:
    values: RowValues = {name: bindparam(name) for name in column_names if name != "id"}
    return update(model).values(values).where(model.__table__.c.id == bindparam("id"))


@cache
def build_delete(model: type[Base]) -> ClauseElement:
    return delete(model).where(is_among_keys(model.__table__.c.id))


def select_rows(
    session: Session,
    model: type[Base],
    *,
    column_names: ColumnNames,
    keys: Collection[UUID | str],
    key_name: str = "id",
) -> list[RowValues]:
    """Returns `column_names` of each row whose column `key_name` is among `keys`."""
    if not keys:
        return []

    statement = build_select(model, column_names, key_name)
    results = execute_statement(session, statement, {"keys": encode_json(list(keys))})
    rows = [dict(zip(column_names, result, strict=True)) for result in results]
    convert_rows(model, rows, DECODERS)
    return rows


def select_ids(
    session: Session, model: type[Base], *, key_name: str, keys: Collection[UUID]
) -> list[UUID]:
    rows = select_rows(session, model, column_names=("id",), key_name=key_name, keys=keys)
    return [UUID(row["id"]) for row in rows]


def write_rows(
    session: Session,
    model: type[Base],
    rows: Iterable[RowValues],
    build_statement: Callable[[type[Base], ColumnNames], ClauseElement],
) -> None:
    rows_by_columns = defaultdict(list)
    for row in rows:
        rows_by_columns[tuple(row)].append(row.copy())

    for column_names, similar_rows in rows_by_columns.items():
        convert_rows(model, similar_rows, ENCODERS)
        execute_many(session, build_statement(model, column_names), similar_rows)


def insert_rows(session: Session, model: type[Base], rows: Iterable[RowValues]) -> None:
    """A row may omit its nulls, which the driver binds slowly."""
    write_rows(session, model, rows, build_insert)


def update_rows(session: Session, model: type[Base], values_by_id: dict[UUID, RowValues]) -> None:
    rows = (values | {"id": str(row_id)} for row_id, values in values_by_id.items())
    write_rows(session, model, rows, build_update)


def delete_rows(session: Session, model: type[Base], *, ids: Collection[UUID]) -> None:
    execute_statement(session, build_delete(model), {"keys": encode_json(list(ids))})


def list_expired_ids(
    session: Session, model: type[Base], *, cutoff: datetime, limit: int
) -> list[UUID]:
    """Returns the ids of deleted records that nobody has written since `cutoff`."""
    columns = model.__table__.c
    is_expired = columns.deleted_at.is_not(None) & (columns.updated_at < cutoff)
    return list(session.scalars(select(columns.id).where(is_expired).limit(limit)))
