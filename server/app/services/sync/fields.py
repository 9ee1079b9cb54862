"""Validates the `fields` of a change."""

import re
from typing import Any

from app.errors import ForbiddenError, ValidationFailedError
from app.schemas.records import Record
from app.services.sync.record_type import RecordType
from app.services.sync.writes import AcceptedChange

FieldValues = dict[str, Any]

# NUL and lone surrogates, which pasted text can hold.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def repair_text(text: str) -> str:
    return UNSTORABLE_CHARACTER.sub("\N{REPLACEMENT CHARACTER}", text)


def repair_text_values(fields: FieldValues) -> FieldValues:
    """Replaces unstorable characters, because a rejection would lose the whole edit."""
    repaired_fields = fields.copy()
    for alias, value in fields.items():
        if isinstance(value, str) and not value.isprintable():
            repaired_fields[alias] = repair_text(value)
        elif isinstance(value, list):
            repaired_fields[alias] = [
                repair_text(item) if isinstance(item, str) else item for item in value
            ]
    return repaired_fields


def read_writable_fields(change: AcceptedChange) -> FieldValues:
    """Returns the unvalidated values by wire name. Raises if a device may not write one."""
    record_type, fields = change.record_type, change.fields
    if record_type.fields_schema is None:
        raise ForbiddenError(f"type={record_type.name} cannot be pushed")

    aliases = record_type.writable_names_by_alias.keys()
    if not isinstance(fields, dict) or not fields.keys() <= aliases:
        raise ValidationFailedError(f"fields must hold only writable {record_type.name} fields")
    return repair_text_values(fields)


def build_new_record(change: AcceptedChange) -> Record:
    record_type = change.record_type
    values = read_writable_fields(change)
    values.update(change.server_fields, id=change.record_id)
    values.update(created_at=change.updated_at, updated_at=change.updated_at)
    if record_type.owner_field:
        values[record_type.owner_field] = change.actor_id

    record: Record = record_type.schema.model_validate(values)
    return record


def validate_fields(change: AcceptedChange, stored: Record) -> FieldValues:
    """Returns the values that `change` sets, by attribute name. A create sets every field."""
    fields = read_writable_fields(change)
    schema = change.record_type.fields_schema
    assert schema
    if change.is_create:
        return vars(schema.model_validate(fields))

    # The stored values stand in for the required fields that an edit omits.
    names_by_alias = change.record_type.writable_names_by_alias
    stored_fields = {alias: getattr(stored, name) for alias, name in names_by_alias.items()}
    validated = schema.model_validate(stored_fields | fields)
    return {names_by_alias[alias]: getattr(validated, names_by_alias[alias]) for alias in fields}


def check_create_only_fields(
    record_type: RecordType[Any], stored: Record, values: FieldValues
) -> None:
    for name in record_type.create_only_fields:
        if name in values and values[name] != getattr(stored, name):
            raise ValidationFailedError(f"{name} cannot change after the record is created")
