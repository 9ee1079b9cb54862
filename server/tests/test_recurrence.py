import json
from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from app.instants import format_instant
from app.services.recurrence import list_occurrence_starts

CASES = json.loads(
    (Path(__file__).parents[2] / "fixtures/recurrence-cases.json").read_text("utf-8")
)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_expansion_agrees_with_the_app(case):
    starts = list_occurrence_starts(
        rule=case["rule"],
        timezone=ZoneInfo(case["timezone"]),
        start=datetime.fromisoformat(case["start"]),
        range_start=datetime.fromisoformat(case["rangeStart"]),
        range_end=datetime.fromisoformat(case["rangeEnd"]),
    )

    assert [format_instant(start) for start in starts] == case["expectedStarts"]
