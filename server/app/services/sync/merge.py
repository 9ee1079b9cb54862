"""Applies one change: validation, the merge by field, then authorization."""

from collections.abc import Set
from typing import Any

from pydantic import ValidationError

from app.errors import ForbiddenError, NotFoundError, ValidationFailedError
from app.schemas.records import Record
from app.services.sync.permissions import authorize_write
from app.services.sync.record_type import RecordType
from app.services.sync.versions import (
    CREATE_KEY,
    DELETION_FIELD,
    format_version,
    merge_versions,
)
from app.services.sync.writer import RecordWriter
from app.services.sync.writes import AcceptedChange, ProposedWrite

FieldValues = dict[str, Any]


def validate_fields(change: AcceptedChange, stored: Record | None) -> FieldValues:
    """Returns the values that `change` sets, by attribute name. A create sets every field."""
    record_type, fields = change.record_type, change.fields
    if record_type.fields_schema is None:
        raise ForbiddenError(f"type={record_type.name} cannot be pushed")

    # Checked first, because Pydantic would build an error for each of any number of unknown keys.
    names_by_alias = record_type.writable_names_by_alias
    if not isinstance(fields, dict) or not fields.keys() <= names_by_alias.keys():
        raise ValidationFailedError(f"fields must hold only writable {record_type.name} fields")

    if stored is None or change.is_create:
        return vars(record_type.fields_schema.model_validate(fields))

    # The stored values stand in for the required fields that an edit omits.
    stored_fields = {alias: getattr(stored, name) for alias, name in names_by_alias.items()}
    validated = record_type.fields_schema.model_validate(stored_fields | fields)
    return {names_by_alias[alias]: getattr(validated, names_by_alias[alias]) for alias in fields}


def check_create_only_fields(
    record_type: RecordType[Any], stored: Record, values: FieldValues
) -> None:
    for name in record_type.create_only_fields:
        if name in values and values[name] != getattr(stored, name):
            raise ValidationFailedError(f"{name} cannot change after the record is created")


def clear_stale_reference(
    writer: RecordWriter, change: AcceptedChange, values: FieldValues
) -> None:
    reference = change.record_type.weak_reference
    target_id = values.get(reference.field_name) if reference else None
    if reference is None or target_id is None:
        return

    if not writer.find_visible_record(reference.target, target_id, user_id=change.actor_id):
        values[reference.field_name] = None


def propose_write(
    change: AcceptedChange,
    *,
    before: Record | None,
    after: Record,
    values: FieldValues,
    winning_names: Set[str],
) -> ProposedWrite[Record]:
    is_delete = values.get(DELETION_FIELD) is not None
    return ProposedWrite(
        change.actor_id, change.is_create, before, after, values.keys(), winning_names, is_delete
    )


def insert_record(writer: RecordWriter, change: AcceptedChange, values: FieldValues) -> None:
    record_type = change.record_type
    metadata = {"created_at": change.updated_at, "updated_at": change.updated_at}
    owner = {record_type.owner_field: change.actor_id} if record_type.owner_field else {}
    record = record_type.schema.model_validate(
        {**values, **metadata, **owner, **change.server_fields, "id": change.record_id}
    )
    if change.actor_id not in writer.get_audience(record_type, record):
        raise NotFoundError(f"The parent or team of id={record.id} is not visible")

    write = propose_write(
        change, before=None, after=record, values=values, winning_names=values.keys()
    )
    versions = {CREATE_KEY: format_version(change.updated_at, change.change_id)}
    writer.stage_record(record_type, authorize_write(writer, record_type, write), versions)


def merge_into_record(
    writer: RecordWriter, change: AcceptedChange, stored: Record, values: FieldValues
) -> None:
    record_type = change.record_type
    check_create_only_fields(record_type, stored, values)

    winning_names, versions = merge_versions(
        writer.get_versions(record_type, stored.id),
        values.keys(),
        version=format_version(change.updated_at, change.change_id),
        is_create=change.is_create,
    )
    merged_values = vars(stored) | {name: values[name] for name in winning_names}
    if winning_names:
        merged_values["updated_at"] = max(stored.updated_at, change.updated_at)
    record = record_type.schema.model_validate(merged_values)

    write = propose_write(
        change, before=stored, after=record, values=values, winning_names=winning_names
    )
    record = authorize_write(writer, record_type, write)
    if winning_names:
        writer.stage_record(record_type, record, versions)


def apply_change(writer: RecordWriter, change: AcceptedChange) -> None:
    """Stages the result in `writer`, or raises a `DomainError` and stages nothing."""
    record_type, record_id = change.record_type, change.record_id
    stored = writer.find_record(record_type, record_id)
    if stored or not change.is_create:
        stored = writer.get_visible_record(record_type, record_id, user_id=change.actor_id)

    try:
        values = validate_fields(change, stored)
        clear_stale_reference(writer, change, values)
        if stored is None:
            insert_record(writer, change, values)
        else:
            merge_into_record(writer, change, stored, values)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        raise ValidationFailedError(f"{first_error['loc']!a}: {first_error['msg']}") from error
