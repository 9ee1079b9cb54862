"""The base class and field types of all request and response schemas."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from app.instants import format_instant, truncate_instant

# The margin to the limits of `datetime` lets services add offsets without overflow.
MIN_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9000, 1, 1, tzinfo=UTC)

list_timezones = cache(available_timezones)


def check_timezone(timezone: str) -> str:
    if timezone not in list_timezones():
        raise ValueError("timezone must be an IANA name such as Europe/Berlin")
    return timezone


Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, lt=MAX_INSTANT),
    AfterValidator(truncate_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Timezone = Annotated[str, AfterValidator(check_timezone)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]


class ApiModel(BaseModel):
    """Has snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
