from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import JSON, MetaData
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from app.instants import get_current_instant
from app.models.column_types import InstantText, UuidText

# Alembic's batch mode can only alter constraints that have a name.
NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: InstantText, UUID: UuidText}


class PulledRecord:
    """The columns of every record that devices pull."""

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_instant)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_instant)
    deleted_at: Mapped[datetime | None]


class SyncedRecord(PulledRecord):
    """A record that devices also push; `field_versions` holds each field's latest write."""

    field_versions: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
