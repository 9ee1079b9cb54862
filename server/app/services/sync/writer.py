"""Collects the writes of one batch, and stores and feeds them in bulk."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from app.repositories.feed import add_feed_entries, upsert_feed_entries
from app.repositories.records import RowValues, insert_rows, select_ids, select_rows, update_rows
from app.schemas.records import Record
from app.services.sync.publishing import list_children, publish_member_profile
from app.services.sync.reader import RecordReader
from app.services.sync.record_type import RecordT, RecordType
from app.services.sync.record_types import RECORD_TYPES, USER
from app.services.sync.versions import FieldVersions


@dataclass(slots=True)
class PendingWrite:
    # The record before the batch; None for an insert.
    stored: Record | None
    # Everyone who could see the record before the batch or after any of its changes.
    recipient_ids: set[UUID] = field(default_factory=set)
    has_changed_audience: bool = False


def dump_changed_values(record: Record, *, stored: Record | None) -> RowValues:
    """Assigning an unchanged value would still rewrite its indexes and check its references."""
    if stored is None:
        return record.model_dump(mode="json", by_alias=False, exclude_none=True)

    names = {name for name, value in vars(stored).items() if getattr(record, name) != value}
    return record.model_dump(mode="json", by_alias=False, include=names)


class RecordWriter(RecordReader):
    """Its reads see the records that it has staged."""

    def __init__(self, session: Session) -> None:
        super().__init__(session)
        self._versions: dict[RecordType[Any], dict[UUID, FieldVersions]] = defaultdict(dict)
        self._writes: dict[RecordType[Any], dict[UUID, PendingWrite]] = defaultdict(dict)

    def _load_records(
        self, record_type: RecordType[RecordT], ids: Collection[UUID]
    ) -> Sequence[RecordT]:
        """Reads the field versions of a pushed type in the same query as its records."""
        if record_type.fields_schema is None:
            return super()._load_records(record_type, ids)

        column_names = (*record_type.field_names, "field_versions")
        records = []
        for row in select_rows(
            self.session, record_type.model, column_names=column_names, keys=ids
        ):
            record = record_type.schema.model_validate(row)
            self._versions[record_type][record.id] = row["field_versions"]
            records.append(record)
        return records

    def get_versions(self, record_type: RecordType[Any], record_id: UUID) -> FieldVersions:
        """For a record that this writer has read or staged."""
        return self._versions[record_type][record_id]

    def list_children(self, child_type: RecordType[RecordT], *, parent_id: UUID) -> list[RecordT]:
        """Returns the stored and the staged children of a record."""
        assert child_type.parent
        key_name = child_type.parent.field_name
        stored_ids = select_ids(self.session, child_type.model, key_name=key_name, keys=[parent_id])
        self.preload_records(child_type, stored_ids)

        records = self._records[child_type].values()
        return [record for record in records if record and getattr(record, key_name) == parent_id]

    def stage_record(
        self, record_type: RecordType[RecordT], record: RecordT, versions: FieldVersions
    ) -> None:
        previous = self.find_record(record_type, record.id)
        write = self._writes[record_type].setdefault(record.id, PendingWrite(previous))

        audience = self.get_audience(record_type, record)
        write.recipient_ids.update(audience)
        if previous is not None:
            previous_audience = self.get_audience(record_type, previous)
            write.recipient_ids.update(previous_audience)
            write.has_changed_audience |= previous_audience != audience

        self._records[record_type][record.id] = record
        self._versions[record_type][record.id] = versions

    def flush(self) -> None:
        written_types = [record_type for record_type in RECORD_TYPES if record_type in self._writes]
        for record_type in written_types:
            self._store_records(record_type)
        for record_type in written_types:
            self._feed_records(record_type)

        for user_id in self._writes.get(USER, {}):
            publish_member_profile(self.session, user_id=user_id)
        self._writes.clear()

    def _store_records(self, record_type: RecordType[Any]) -> None:
        records, versions = self._records[record_type], self._versions[record_type]
        new_rows: list[RowValues] = []
        changed_rows: dict[UUID, RowValues] = {}

        for record_id, write in self._writes[record_type].items():
            row = dump_changed_values(records[record_id], stored=write.stored)
            row["field_versions"] = versions[record_id]
            if write.stored is None:
                new_rows.append(row)
            else:
                changed_rows[record_id] = row

        insert_rows(self.session, record_type.model, new_rows)
        update_rows(self.session, record_type.model, changed_rows)

    def _feed_records(self, record_type: RecordType[Any]) -> None:
        writes = self._writes[record_type]
        ids_by_user = defaultdict(list)
        for record_id, write in writes.items():
            for user_id in write.recipient_ids:
                ids_by_user[user_id].append(record_id)
        upsert_feed_entries(
            self.session, record_type=record_type.name, record_ids_by_user=ids_by_user
        )

        for record_id, write in writes.items():
            if write.has_changed_audience:
                self._feed_children(record_type, record_id, user_ids=write.recipient_ids)

    def _feed_children(
        self, record_type: RecordType[Any], record_id: UUID, *, user_ids: set[UUID]
    ) -> None:
        for child_type, child_ids in list_children(self.session, record_type, [record_id]):
            add_feed_entries(
                self.session, user_ids=user_ids, record_type=child_type.name, record_ids=child_ids
            )
