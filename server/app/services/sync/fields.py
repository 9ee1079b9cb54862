"""Validates the `fields` of a change."""

import re
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError

from app.errors import ForbiddenError, ValidationFailedError
from app.schemas.records import Record
from app.services.sync.record_type import RecordType
from app.services.sync.writes import AcceptedChange

FieldValues = dict[str, Any]
ModelT = TypeVar("ModelT", bound=BaseModel)

# NUL and lone surrogates, which pasted text can hold.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def repair_text(value: object) -> object:
    if isinstance(value, str):
        return UNSTORABLE_CHARACTER.sub("\N{REPLACEMENT CHARACTER}", value)
    return value


def repair_text_values(values: FieldValues) -> FieldValues:
    repaired_values = {}
    for name, value in values.items():
        is_list = isinstance(value, list)
        repaired_values[name] = list(map(repair_text, value)) if is_list else repair_text(value)
    return repaired_values


def validate_values(schema: type[ModelT], values: FieldValues) -> ModelT:
    """Replaces the characters that no schema accepts, because a rejection would lose the edit."""
    try:
        return schema.model_validate(values)
    except ValidationError:
        return schema.model_validate(repair_text_values(values))


def read_writable_fields(change: AcceptedChange) -> FieldValues:
    """Returns the unvalidated values by wire name. Raises if a device may not write one."""
    record_type, fields = change.record_type, change.fields
    if record_type.fields_schema is None:
        raise ForbiddenError(f"type={record_type.name} cannot be pushed")

    aliases = record_type.writable_names_by_alias.keys()
    if not isinstance(fields, dict) or not fields.keys() <= aliases:
        raise ValidationFailedError(f"fields must hold only writable {record_type.name} fields")
    return fields


def build_new_record(change: AcceptedChange) -> Record:
    record_type = change.record_type
    values = read_writable_fields(change).copy()
    values.update(change.server_fields, id=change.record_id)
    values.update(created_at=change.updated_at, updated_at=change.updated_at)
    if record_type.owner_field:
        values[record_type.owner_field] = change.actor_id

    record: Record = validate_values(record_type.schema, values)
    return record


def validate_fields(change: AcceptedChange, stored: Record) -> FieldValues:
    """Returns the values that `change` sets, by attribute name. A create sets every field."""
    fields = read_writable_fields(change)
    schema = change.record_type.fields_schema
    assert schema
    if change.is_create:
        return vars(validate_values(schema, fields))

    # The stored values stand in for the required fields that an edit omits.
    names_by_alias = change.record_type.writable_names_by_alias
    stored_fields = {alias: getattr(stored, name) for alias, name in names_by_alias.items()}
    validated = validate_values(schema, stored_fields | fields)
    return {names_by_alias[alias]: getattr(validated, names_by_alias[alias]) for alias in fields}


def check_create_only_fields(
    record_type: RecordType[Any], stored: Record, values: FieldValues
) -> None:
    for name in record_type.create_only_fields:
        if name in values and values[name] != getattr(stored, name):
            raise ValidationFailedError(f"{name} cannot change after the record is created")
