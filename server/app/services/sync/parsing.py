"""Reads the envelope of each pushed change, which may be any JSON value."""

from contextlib import suppress
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from app.schemas.sync import Change, ChangeId
from app.services.sync.reader import RecordKey
from app.services.sync.record_types import RECORD_TYPES_BY_NAME

ValueT = TypeVar("ValueT")

CHANGE_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(ChangeId)
UUID_ADAPTER = TypeAdapter(UUID)


class ParsedChange(NamedTuple):
    """Each part is None if it is invalid."""

    change_id: str | None
    record_key: RecordKey | None
    change: Change | None


def parse_value(adapter: TypeAdapter[ValueT], value: object) -> ValueT | None:
    try:
        return adapter.validate_python(value)
    except ValidationError:
        return None


def build_record_key(type_name: object, record_id: UUID | None) -> RecordKey | None:
    record_type = RECORD_TYPES_BY_NAME.get(type_name) if isinstance(type_name, str) else None
    return (record_type, record_id) if record_type and record_id else None


def parse_change(raw_change: Any) -> ParsedChange:
    if not isinstance(raw_change, dict):
        return ParsedChange(None, None, None)

    with suppress(ValidationError):
        change = Change.model_validate(raw_change)
        return ParsedChange(change.change_id, build_record_key(change.type, change.id), change)

    # The rejection must still carry the record: a null would make the device remove it.
    change_id = parse_value(CHANGE_ID_ADAPTER, raw_change.get("changeId"))
    record_id = parse_value(UUID_ADAPTER, raw_change.get("id"))
    return ParsedChange(change_id, build_record_key(raw_change.get("type"), record_id), None)


def list_referenced_keys(parsed: ParsedChange) -> list[RecordKey]:
    """Returns the records that the change's fields refer to, so that they can be preloaded."""
    if parsed.record_key is None or parsed.change is None:
        return []

    record_type, fields = parsed.record_key[0], parsed.change.fields
    if not isinstance(fields, dict):
        return []

    return [
        (reference.target, target_id)
        for reference in record_type.references
        if (target_id := parse_value(UUID_ADAPTER, fields.get(reference.field_alias)))
    ]
