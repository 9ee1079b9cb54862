import json
from pathlib import Path

import pytest

from app.schemas.recurrence import check_recurrence_rule

CASES = json.loads((Path(__file__).parents[3] / "fixtures/recurrence-cases.json").read_text())


@pytest.mark.parametrize("rule", sorted({case["rule"] for case in CASES}))
def test_rule_of_the_shared_cases_is_accepted(rule):
    assert check_recurrence_rule(rule) == rule


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
        "FREQ=DAILY;INTERVAL=7;BYDAY=MO",
        "FREQ=WEEKLY;BYDAY=MO;BYSETPOS=2",
        "FREQ=MONTHLY;INTERVAL=12;BYMONTHDAY=31",
        "FREQ=MONTHLY;BYMONTHDAY=1;BYSETPOS=2",
        "FREQ=MONTHLY;BYMONTHDAY=1;BYDAY=2MO",
        "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30",
    ],
)
def test_rule_that_may_never_match_is_refused(rule):
    with pytest.raises(ValueError, match="match from any start date"):
        check_recurrence_rule(rule)


@pytest.mark.parametrize(
    "rule",
    ["", "FREQ=SECONDLY", "FREQ=DAILY;COUNT=3", "FREQ=DAILY;INTERVAL=0", "FREQ=DAILY;FREQ=DAILY"],
)
def test_rule_outside_the_subset_is_refused(rule):
    with pytest.raises(ValueError, match="unsupported"):
        check_recurrence_rule(rule)


def test_impossible_end_date_is_refused():
    with pytest.raises(ValueError, match="day"):
        check_recurrence_rule("FREQ=DAILY;UNTIL=20270231T235959")
