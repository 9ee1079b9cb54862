"""Reads records in batches, and decides who may see them."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence, Set
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from app.errors import NotFoundError
from app.repositories.teams import Membership, load_memberships
from app.services.sync.record_type import RecordT, RecordType

RecordKey = tuple[RecordType[Any], UUID]

TypeT = TypeVar("TypeT")
IdT = TypeVar("IdT")


def group_ids_by_type(keys: Iterable[tuple[TypeT, IdT]]) -> dict[TypeT, list[IdT]]:
    ids_by_type = defaultdict(list)
    for record_type, record_id in keys:
        ids_by_type[record_type].append(record_id)
    return ids_by_type


class RecordReader:
    """Caches what it has read, so use a new one after any write that bypasses it."""

    def __init__(self, session: Session) -> None:
        self.session = session
        self._records: dict[RecordType[Any], dict[UUID, Any]] = defaultdict(dict)
        self._memberships: dict[UUID, dict[UUID, Membership]] = {}

    def _load_records(
        self, record_type: RecordType[RecordT], ids: Collection[UUID]
    ) -> Sequence[RecordT]:
        return record_type.load_records(self.session, ids)

    def preload_records(self, record_type: RecordType[Any], ids: Iterable[UUID]) -> None:
        """Reads the records and their parents with one query for each table."""
        cache = self._records[record_type]
        missing_ids = set(ids).difference(cache)
        if not missing_ids:
            return

        records = self._load_records(record_type, missing_ids)
        cache.update(dict.fromkeys(missing_ids))
        cache.update((record.id, record) for record in records)

        if parent := record_type.parent:
            parent_ids = (getattr(record, parent.field_name) for record in records)
            self.preload_records(parent.target, parent_ids)

    def find_record(self, record_type: RecordType[RecordT], record_id: UUID) -> RecordT | None:
        cache: dict[UUID, RecordT | None] = self._records[record_type]
        try:
            return cache[record_id]
        except KeyError:
            self.preload_records(record_type, [record_id])
            return cache[record_id]

    def find_visible_record(
        self, record_type: RecordType[RecordT], record_id: UUID, *, user_id: UUID
    ) -> RecordT | None:
        record = self.find_record(record_type, record_id)
        is_visible = record is not None and user_id in self.get_audience(record_type, record)
        return record if is_visible else None

    def get_visible_record(
        self, record_type: RecordType[RecordT], record_id: UUID, *, user_id: UUID
    ) -> RecordT:
        record = self.find_visible_record(record_type, record_id, user_id=user_id)
        if record is None:
            raise NotFoundError(f"No visible {record_type.name} has id={record_id}")
        return record

    def get_memberships(self, team_id: UUID) -> dict[UUID, Membership]:
        """Returns the active members of the team by user id."""
        if team_id not in self._memberships:
            self._memberships[team_id] = load_memberships(self.session, team_id=team_id)
        return self._memberships[team_id]

    def get_audience(self, record_type: RecordType[RecordT], record: RecordT) -> Set[UUID]:
        """Returns the ids of the users who may see `record`."""
        return self.get_scope_audience(record_type, vars(record))

    def get_scope_audience(
        self, record_type: RecordType[Any], values: Mapping[str, Any]
    ) -> Set[UUID]:
        """`values` holds at least the `scope_fields` of a record."""
        if reference := record_type.parent:
            parent = self.find_record(reference.target, values[reference.field_name])
            return self.get_audience(reference.target, parent) if parent else set()

        if record_type.team_field and (team_id := values[record_type.team_field]):
            return self.get_memberships(team_id).keys()

        return {values[record_type.owner_field]} if record_type.owner_field else set()
