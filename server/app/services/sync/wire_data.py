"""Reads records in order to send them, which for the numerous types needs no parsing."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from app.repositories.records import RowValues, select_rows
from app.services.sync.reader import RecordReader
from app.services.sync.record_type import RecordType

# The stored values of a record's `scope_fields`. Records with the same scope have one audience.
Scope = tuple[str | None, ...]


def parse_scope(record_type: RecordType[Any], scope: Scope) -> dict[str, Any]:
    ids = [UUID(text) if text else None for text in scope]
    return dict(zip(record_type.scope_fields, ids, strict=True))


def filter_visible_scopes(
    reader: RecordReader, record_type: RecordType[Any], scopes: set[Scope], *, user_id: UUID
) -> set[Scope]:
    values_by_scope = {scope: parse_scope(record_type, scope) for scope in scopes}
    if parent := record_type.parent:
        parent_ids = (values[parent.field_name] for values in values_by_scope.values())
        reader.preload_records(parent.target, parent_ids)

    return {
        scope
        for scope, values in values_by_scope.items()
        if user_id in reader.get_scope_audience(record_type, values)
    }


def load_visible_rows(
    reader: RecordReader, record_type: RecordType[Any], ids: Collection[str], *, user_id: UUID
) -> dict[str, RowValues]:
    model, names = record_type.model, record_type.field_names
    rows = select_rows(reader.session, model, column_names=names, keys=ids)

    scopes = [tuple(row[name] for name in record_type.scope_fields) for row in rows]
    visible_scopes = filter_visible_scopes(reader, record_type, set(scopes), user_id=user_id)
    return {
        row["id"]: dict(zip(record_type.field_aliases, row.values(), strict=True))
        for row, scope in zip(rows, scopes, strict=True)
        if scope in visible_scopes
    }


def load_visible_data(
    reader: RecordReader, record_type: RecordType[Any], ids: Collection[str], *, user_id: UUID
) -> dict[str, Any]:
    """Returns a model or a wire dict by id, for each of `ids` that exists and the user may see."""
    if record_type.has_wire_columns:
        return load_visible_rows(reader, record_type, ids, user_id=user_id)

    records = record_type.load_records(reader.session, [UUID(record_id) for record_id in ids])
    return {
        str(record.id): record
        for record in records
        if user_id in reader.get_audience(record_type, record)
    }
