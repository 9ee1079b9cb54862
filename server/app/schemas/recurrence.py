"""The subset of RFC 5545 recurrence rules that records may hold.

An expander searches up to the year 9999 for a rule that never matches, which would freeze every
device that pulls the record. So only rules that recur from any start date are accepted.
"""

import re
from calendar import monthrange
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

WEEKDAY = "(MO|TU|WE|TH|FR|SA|SU)"
ORDINAL = "([1-4]|-1)"
MONTH_DAY = "([1-9]|[12][0-9]|3[01]|-1)"
WEEKDAY_LIST = f"{WEEKDAY}(,{WEEKDAY})*"

PART_PATTERNS = {
    "FREQ": "DAILY|WEEKLY|MONTHLY|YEARLY",
    "INTERVAL": "[1-9][0-9]{0,2}",
    "BYDAY": f"{WEEKDAY_LIST}|[+]?{ORDINAL}{WEEKDAY}",
    "BYMONTHDAY": f"{MONTH_DAY}(,{MONTH_DAY})*",
    "BYMONTH": "[1-9]|1[0-2]",
    "BYSETPOS": ORDINAL,
    "UNTIL": "[0-9]{8}T[0-9]{6}",
}

COMMON_YEAR = 2001
SHORTEST_MONTH_DAY_COUNT = 28
LONGEST_MONTH_DAY_COUNT = 31


def parse_rule_parts(rule: str) -> dict[str, str]:
    parts: dict[str, str] = {}
    for part in rule.split(";"):
        name, _, value = part.partition("=")
        if name in parts or name not in PART_PATTERNS:
            raise ValueError("recurrenceRule has an unsupported or repeated part")
        if not re.fullmatch(PART_PATTERNS[name], value):
            raise ValueError(f"recurrenceRule has an unsupported value for {name}")
        parts[name] = value
    return parts


def get_latest_safe_month_day(parts: dict[str, str]) -> int:
    """Returns the highest BYMONTHDAY that some month of the series is certain to have."""
    if "BYMONTH" in parts:
        return monthrange(COMMON_YEAR, int(parts["BYMONTH"]))[1]

    visits_every_month = parts["FREQ"] == "YEARLY" or parts.get("INTERVAL", "1") == "1"
    return LONGEST_MONTH_DAY_COUNT if visits_every_month else SHORTEST_MONTH_DAY_COUNT


def matches_within_month(parts: dict[str, str]) -> bool:
    has_one_position = parts.get("BYSETPOS", "1") in ("1", "-1")

    if "BYMONTHDAY" in parts:
        earliest_day = min(int(day) for day in parts["BYMONTHDAY"].split(","))
        has_day = earliest_day <= get_latest_safe_month_day(parts)
        return has_day and has_one_position and "BYDAY" not in parts

    if "BYDAY" in parts:
        return has_one_position or bool(re.fullmatch(WEEKDAY_LIST, parts["BYDAY"]))

    return "BYMONTH" not in parts and "BYSETPOS" not in parts


def is_certain_to_recur(parts: dict[str, str]) -> bool:
    filter_names = {name for name in parts if name.startswith("BY")}
    has_plain_weekdays = bool(re.fullmatch(WEEKDAY_LIST, parts.get("BYDAY", "")))
    is_weekday_filter = filter_names == {"BYDAY"} and has_plain_weekdays

    match parts.get("FREQ"):
        case "DAILY":
            return not filter_names or (is_weekday_filter and parts.get("INTERVAL", "1") == "1")
        case "WEEKLY":
            return not filter_names or is_weekday_filter
        case "MONTHLY":
            return "BYMONTH" not in parts and matches_within_month(parts)
        case "YEARLY":
            return matches_within_month(parts)
        case _:
            return False


def check_recurrence_rule(rule: str) -> str:
    parts = parse_rule_parts(rule)
    if not is_certain_to_recur(parts):
        raise ValueError("recurrenceRule needs FREQ and BY parts that match from any start date")

    if "UNTIL" in parts:
        datetime.fromisoformat(parts["UNTIL"])
    return rule


RecurrenceRule = Annotated[str, Field(max_length=200), AfterValidator(check_recurrence_rule)]
