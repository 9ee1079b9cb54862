"""Applies a batch of changes from a device."""

from collections.abc import Sequence
from datetime import datetime
from sqlite3 import IntegrityError
from uuid import UUID

from sqlalchemy.orm import Session

from app.database import Database
from app.errors import DomainError, ValidationFailedError
from app.instants import get_current_instant
from app.repositories.changes import Outcomes, insert_outcomes, load_outcomes
from app.repositories.users import get_signed_in_user
from app.schemas.sync import ChangeResult, PushResponse
from app.services.sync.clamping import TimestampClamp
from app.services.sync.merge import apply_change
from app.services.sync.parsing import ParsedChange, list_referenced_keys, parse_change
from app.services.sync.reader import group_ids_by_type
from app.services.sync.writer import RecordWriter
from app.services.sync.writes import AcceptedChange


def preload_batch(writer: RecordWriter, batch: list[ParsedChange]) -> None:
    record_keys = [parsed.record_key for parsed in batch if parsed.record_key]
    for record_type, ids in group_ids_by_type(record_keys).items():
        writer.preload_records(record_type, ids)

    referenced_keys = [key for parsed in batch for key in list_referenced_keys(parsed)]
    for record_type, ids in group_ids_by_type(referenced_keys).items():
        writer.preload_records(record_type, ids)


def accept_change(
    writer: RecordWriter, parsed: ParsedChange, *, user_id: UUID, clamp: TimestampClamp
) -> AcceptedChange:
    change, record_key = parsed.change, parsed.record_key
    if change is None or record_key is None:
        raise ValidationFailedError("The change is malformed or has an unknown type")

    record_type, record_id = record_key
    updated_at = change.updated_at
    if not clamp.is_trusted(updated_at, record_key=record_key):
        stored = writer.find_visible_record(record_type, record_id, user_id=user_id)
        updated_at = clamp.allocate_timestamp(
            record_key=record_key, record_updated_at=stored.updated_at if stored else None
        )

    return AcceptedChange(
        actor_id=user_id,
        change_id=change.change_id,
        record_type=record_type,
        record_id=record_id,
        is_create=change.is_create,
        fields=change.fields,
        updated_at=updated_at,
    )


def apply_new_changes(
    writer: RecordWriter, batch: list[ParsedChange], *, user_id: UUID, now: datetime
) -> Outcomes:
    timestamps = (parsed.change.updated_at for parsed in batch if parsed.change)
    clamp = TimestampClamp(now=now, timestamps=timestamps)

    outcomes: Outcomes = {}
    for parsed in batch:
        if parsed.change_id is None or parsed.change_id in outcomes:
            continue
        try:
            apply_change(writer, accept_change(writer, parsed, user_id=user_id, clamp=clamp))
            outcomes[parsed.change_id] = None
        except DomainError as error:
            outcomes[parsed.change_id] = error.code
    return outcomes


def build_result(
    writer: RecordWriter, parsed: ParsedChange, *, user_id: UUID, outcomes: Outcomes
) -> ChangeResult:
    code = outcomes[parsed.change_id] if parsed.change_id else ValidationFailedError.code
    record_key = parsed.record_key
    return ChangeResult(
        change_id=parsed.change_id,
        status="rejected" if code else "applied",
        code=code,
        data=writer.find_visible_record(*record_key, user_id=user_id) if record_key else None,
    )


def push_changes(session: Session, *, user_id: UUID, changes: Sequence[object]) -> PushResponse:
    """`changes` are the JSON values of the request, not yet validated."""
    now = get_current_instant()
    batch = [parse_change(change) for change in changes]
    writer = RecordWriter(session)
    preload_batch(writer, batch)

    change_ids = [parsed.change_id for parsed in batch if parsed.change_id]
    earlier_outcomes = load_outcomes(session, user_id=user_id, change_ids=change_ids)
    new_changes = [parsed for parsed in batch if parsed.change_id not in earlier_outcomes]
    new_outcomes = apply_new_changes(writer, new_changes, user_id=user_id, now=now)

    writer.flush()
    insert_outcomes(session, user_id=user_id, outcomes=new_outcomes, today=now.date())

    outcomes = earlier_outcomes | new_outcomes
    results = [build_result(writer, parsed, user_id=user_id, outcomes=outcomes) for parsed in batch]
    return PushResponse(results=results, server_time=get_current_instant())


def commit_changes(database: Database, *, user_id: UUID, changes: Sequence[object]) -> PushResponse:
    try:
        with database.begin_write() as session:
            return push_changes(session, user_id=user_id, changes=changes)
    except IntegrityError:
        # The account may have been deleted while this request waited for the write lock.
        with database.begin_read() as session:
            get_signed_in_user(session, user_id)
        raise
