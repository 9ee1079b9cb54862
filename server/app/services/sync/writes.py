"""The inputs of the merge and of the permission functions."""

from collections.abc import Mapping, Set
from dataclasses import dataclass, field
from typing import Any, Generic
from uuid import UUID

from app.services.sync.record_type import RecordT, RecordType
from app.services.sync.versions import DELETION_FIELD


@dataclass(slots=True)
class AcceptedChange:
    """A change with a trusted timestamp, whose `fields` are not validated yet."""

    actor_id: UUID
    change_id: str
    record_type: RecordType[Any]
    record_id: UUID
    is_create: bool
    fields: object
    updated_at: str
    # Server-owned values for a new record, by attribute name.
    server_fields: Mapping[str, Any] = field(default_factory=dict)


@dataclass(slots=True)
class ProposedWrite(Generic[RecordT]):
    """The result of merging a change, which a permission function accepts, amends or refuses."""

    actor_id: UUID
    is_create: bool
    before: RecordT | None
    after: RecordT
    sent_names: Set[str]
    winning_names: Set[str]
    # True even if a later edit beats the deletion.
    is_delete: bool

    @property
    def edited_names(self) -> Set[str]:
        return self.sent_names - {DELETION_FIELD}

    @property
    def is_restore(self) -> bool:
        return bool(self.before and self.before.deleted_at and not self.after.deleted_at)
