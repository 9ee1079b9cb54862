"""Applies one change: validation, the merge by field, then authorization."""

from pydantic import ValidationError

from app.errors import NotFoundError, ValidationFailedError
from app.schemas.records import Record
from app.services.sync.fields import (
    FieldValues,
    build_new_record,
    check_create_only_fields,
    validate_fields,
)
from app.services.sync.permissions import authorize_write
from app.services.sync.versions import CREATE_KEY, DELETION_FIELD, format_version, merge_versions
from app.services.sync.writer import RecordWriter
from app.services.sync.writes import AcceptedChange, ProposedWrite


def find_stale_references(
    writer: RecordWriter, change: AcceptedChange, values: FieldValues
) -> dict[str, None]:
    """Returns a null for the weak reference in `values` if its target is absent or hidden."""
    reference = change.record_type.weak_reference
    target_id = values.get(reference.field_name) if reference else None
    if reference is None or target_id is None:
        return {}

    target = writer.find_visible_record(reference.target, target_id, user_id=change.actor_id)
    return {} if target else {reference.field_name: None}


def insert_record(writer: RecordWriter, change: AcceptedChange) -> None:
    record_type, record = change.record_type, build_new_record(change)
    if cleared_values := find_stale_references(writer, change, vars(record)):
        record = record.model_copy(update=cleared_values)
    if change.actor_id not in writer.get_audience(record_type, record):
        raise NotFoundError(f"The parent or team of id={record.id} is not visible")

    write = ProposedWrite(
        actor_id=change.actor_id,
        is_create=True,
        is_delete=record.deleted_at is not None,
        before=None,
        after=record,
        sent_names=record_type.writable_names,
        winning_names=record_type.writable_names,
    )
    versions = {CREATE_KEY: format_version(change.updated_at, change.change_id)}
    writer.stage_record(record_type, authorize_write(writer, record_type, write), versions)


def merge_into_record(writer: RecordWriter, change: AcceptedChange, stored: Record) -> None:
    record_type, values = change.record_type, validate_fields(change, stored)
    values |= find_stale_references(writer, change, values)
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

    write = ProposedWrite(
        actor_id=change.actor_id,
        is_create=change.is_create,
        is_delete=values.get(DELETION_FIELD) is not None,
        before=stored,
        after=record_type.schema.model_validate(merged_values),
        sent_names=values.keys(),
        winning_names=winning_names,
    )
    record = authorize_write(writer, record_type, write)
    if winning_names:
        writer.stage_record(record_type, record, versions)


def apply_change(writer: RecordWriter, change: AcceptedChange) -> None:
    """Stages the result in `writer`, or raises a `DomainError` and stages nothing."""
    record_type, record_id = change.record_type, change.record_id
    try:
        if change.is_create and writer.find_record(record_type, record_id) is None:
            insert_record(writer, change)
        else:
            stored = writer.get_visible_record(record_type, record_id, user_id=change.actor_id)
            merge_into_record(writer, change, stored)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        raise ValidationFailedError(f"{first_error['loc']!a}: {first_error['msg']}") from error
