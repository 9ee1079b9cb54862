from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from app.schemas.base import Instant, WireInstant

INSTANT = TypeAdapter(Instant)
WIRE_INSTANT = TypeAdapter(WireInstant)

NEARLY_VALID_TEXT = (
    r"(1899|1900|2027|2028|8999|9000)-[01][0-9]-[0-3][0-9]"
    r"T[0-2][0-9]:[056][09]:[056][09]\.[0-9]{3}(Z|Z\n|\+01:00)"
)


def find_wire_text(adapter, text):
    with suppress(ValidationError):
        return adapter.dump_python(adapter.validate_python(text), mode="json")


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("2027-03-10T09:00:00Z", "2027-03-10T09:00:00.000Z"),
        ("2027-03-10T09:00:00.999999Z", "2027-03-10T09:00:00.999Z"),
        ("2027-03-10T00:30:00+01:00", "2027-03-09T23:30:00.000Z"),
    ],
)
def test_instant_is_written_in_utc_with_three_decimals(text, expected_text):
    assert INSTANT.dump_python(INSTANT.validate_python(text), mode="json") == expected_text


@pytest.mark.parametrize(
    "text", ["1900-01-01T00:00:00+01:00", "8999-12-31T23:30:00-01:00", "0001-01-01T00:00:00+01:00"]
)
def test_instant_whose_utc_value_is_out_of_range_is_refused(text):
    with pytest.raises(ValidationError, match=r"(greater|less) than"):
        INSTANT.validate_python(text)


@settings(max_examples=1000, derandomize=True, deadline=None)
@given(st.from_regex(NEARLY_VALID_TEXT, fullmatch=True))
def test_wire_instant_accepts_and_writes_what_instant_does(text):
    assert find_wire_text(WIRE_INSTANT, text) == find_wire_text(INSTANT, text)
