"""The base classes and field types of synced records."""

from datetime import date
from typing import Annotated, Any
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints

from app.schemas.base import MAX_INSTANT, MIN_INSTANT, ApiModel, WireInstant

WITHOUT_NUL = r"^[^\x00]*$"

Text = Annotated[str, StringConstraints(pattern=WITHOUT_NUL)]
TrimmedText = Annotated[str, StringConstraints(pattern=WITHOUT_NUL, strip_whitespace=True)]
Integer = Annotated[int, Field(strict=True)]
Number = Annotated[float, Field(strict=True, allow_inf_nan=False)]
Date = Annotated[date, Field(ge=MIN_INSTANT.date(), lt=MAX_INSTANT.date())]

Title = Annotated[TrimmedText, Field(min_length=1, max_length=200)]
Notes = Annotated[Text, Field(max_length=10_000)]
Counter = Annotated[Integer, Field(ge=0, le=1_000_000_000)]
ReminderMinutes = Annotated[Integer, Field(ge=0, le=40_320)]
FocusMinutes = Annotated[Integer, Field(ge=1, le=180)]


def make_properties_optional(schema: dict[str, Any]) -> None:
    schema.pop("required", None)


class WritableFields(ApiModel):
    """The fields that a device may push.

    A create needs every field that has no default. An edit holds any subset, so OpenAPI marks
    none as required.
    """

    model_config = ConfigDict(extra="forbid", json_schema_extra=make_properties_optional)

    deleted_at: WireInstant | None = None


class Record(ApiModel):
    """A whole record, as devices pull it. Rules that span several fields belong here.

    List it after the `WritableFields` subclass among the bases, so that its configuration wins.
    """

    model_config = ConfigDict(
        extra="ignore", json_schema_extra=None, json_schema_serialization_defaults_required=True
    )

    id: UUID
    created_at: WireInstant
    updated_at: WireInstant
    deleted_at: WireInstant | None = None
