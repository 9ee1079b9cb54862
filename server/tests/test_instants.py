import pytest
from pydantic import TypeAdapter, ValidationError

from app.schemas.base import Instant

INSTANT = TypeAdapter(Instant)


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
