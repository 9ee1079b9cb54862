"""The base class and field types of all request and response schemas."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    TypeAdapter,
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


INSTANT_JSON_SCHEMA = WithJsonSchema({"type": "string", "format": "date-time"})

Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, lt=MAX_INSTANT),
    AfterValidator(truncate_instant),
    PlainSerializer(format_instant, when_used="json"),
    INSTANT_JSON_SCHEMA,
]
INSTANT_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Instant)


def normalize_instant(value: object) -> str:
    return format_instant(INSTANT_ADAPTER.validate_python(value))


# Wire text that is valid without parsing: in range, and on a day that every month has.
CANONICAL_DATE = "(19|[2-8][0-9])[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])"
CANONICAL_TIME = r"([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}"

# Accepts what `Instant` does and holds its wire text, which sync stores, compares and sends as is.
WireInstant = Annotated[
    Annotated[str, Field(pattern=f"^{CANONICAL_DATE}T{CANONICAL_TIME}Z$")]
    | Annotated[str, BeforeValidator(normalize_instant)],
    Field(union_mode="left_to_right"),
    INSTANT_JSON_SCHEMA,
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
