"""What the sync protocol needs to know about one type of record."""

from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from app.models.base import Base
from app.repositories.records import select_rows
from app.schemas.records import Record, WritableFields

RecordT = TypeVar("RecordT", bound=Record)


class Reference(NamedTuple):
    field_name: str
    target: "RecordType[Any]"

    @property
    def field_alias(self) -> str:
        return to_camel(self.field_name)


@dataclass(frozen=True, eq=False)
class RecordType(Generic[RecordT]):
    """A record is visible with its `parent`, else to its team, else to its owner."""

    name: str
    model: type[Base]
    schema: type[RecordT]
    # None for a type that devices only pull.
    fields_schema: type[WritableFields] | None = None
    # Set to the creator's user id by a create.
    owner_field: str | None = None
    team_field: str | None = None
    # The record is erased with its parent.
    parent: Reference | None = None
    # Becomes null when its target is absent or hidden.
    weak_reference: Reference | None = None
    create_only_fields: tuple[str, ...] = ()
    # Its columns hold the wire values, so a pull sends a row without parsing it.
    has_wire_columns: bool = False
    # For a schema with fields that are not columns of `model`.
    custom_loader: Callable[[Session, Collection[UUID]], Sequence[RecordT]] | None = None

    @cached_property
    def field_names(self) -> tuple[str, ...]:
        return tuple(self.schema.model_fields)

    @cached_property
    def field_aliases(self) -> tuple[str, ...]:
        return tuple(to_camel(name) for name in self.field_names)

    @cached_property
    def scope_fields(self) -> tuple[str, ...]:
        """The fields that decide who sees a record."""
        if self.parent:
            return (self.parent.field_name,)
        return tuple(name for name in (self.team_field, self.owner_field) if name)

    @cached_property
    def writable_names_by_alias(self) -> dict[str, str]:
        fields = self.fields_schema.model_fields if self.fields_schema else {}
        return {field.alias or name: name for name, field in fields.items()}

    @cached_property
    def writable_names(self) -> frozenset[str]:
        return frozenset(self.writable_names_by_alias.values())

    @cached_property
    def references(self) -> list[Reference]:
        return [reference for reference in (self.parent, self.weak_reference) if reference]

    def load_records(self, session: Session, ids: Collection[UUID]) -> Sequence[RecordT]:
        if self.custom_loader:
            return self.custom_loader(session, ids)

        rows = select_rows(session, self.model, column_names=self.field_names, keys=ids)
        return [self.schema.model_validate(row) for row in rows]
