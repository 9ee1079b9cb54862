"""Finds a recurrence, such as "every other Monday", and writes it as an RRULE value."""

import re

from app.services.assistant.grammar.calendar_words import (
    ORDINAL_SUFFIX,
    WEEKDAY,
    WEEKDAY_NAMES,
    parse_weekday,
)
from app.services.assistant.grammar.phrase import Mask, Phrase, compile_rule
from app.services.recurrence import WEEKDAY_CODES, format_month_day

WEEKDAY_GROUPS = {"weekday": range(5), "workday": range(5), "weekend": range(5, 7)}
FREQUENCIES = {"day": "DAILY", "week": "WEEKLY", "month": "MONTHLY", "year": "YEARLY"}
ADVERBS = {
    **dict.fromkeys(("daily", "nightly"), "FREQ=DAILY"),
    **dict.fromkeys(("biweekly", "fortnightly"), "FREQ=WEEKLY;INTERVAL=2"),
    **dict.fromkeys(("yearly", "annually"), "FREQ=YEARLY"),
    "weekly": "FREQ=WEEKLY",
    "monthly": "FREQ=MONTHLY",
}

EVERY = r"(?:(?:and )?(?:repeat(?:s|ing)?|recurring)(?: it)? )?(?:every|each)"
INTERVAL = r"(?: (?P<interval>other|2nd|[1-9]\d?))?"
DAY_NAME = rf"(?:{WEEKDAY}|sat|sun|{'|'.join(WEEKDAY_GROUPS)})"
MORE_DAYS = rf"(?:(?: ,| and| , and| /| to| through| -)? {DAY_NAME}s?){{0,6}}"
OF_MONTH = r"of (?:every|each|the) month"

MONTHLY_WEEKDAY = compile_rule(
    rf"(?:{EVERY} |(?:{EVERY} month on )?the (?=\S+ \S+ of (?:every|each))|{EVERY} month on the )"
    rf"(?P<position>[134](?:st|rd|th)|2nd(?= \S+ of)|(?<=the )2nd|last) (?P<weekday>{WEEKDAY})"
    rf"(?: {OF_MONTH})?"
)
MONTHLY_DAY = compile_rule(
    rf"(?:(?P<prefix>{EVERY} month on|monthly on|{EVERY}(?= \S+ (?:day )?of)) )?(?:the )?"
    rf"(?:(?P<day>[12]?[1-9]|[123]0|31){ORDINAL_SUFFIX}(?: day)?|last day|end)"
    rf"(?(prefix)(?: {OF_MONTH})?| (?:of )?(?:every|each) month)"
)
WEEKLY_DAYS = compile_rule(
    rf"(?:{EVERY}{INTERVAL}(?: week on)? |weekly on |(?={DAY_NAME}s\b))"
    rf"(?P<days>{DAY_NAME}s?{MORE_DAYS})"
)
EVERY_PERIOD = compile_rule(
    rf"{EVERY}{INTERVAL}(?: (?P<unit>day|week|month|year)|(?= (?:morning|afternoon|evening|night)))"
    r"|once a (?P<once_unit>day|week|month|year)"
)
# Before a noun the adverb may be part of a title, as in "send the weekly report".
ADVERB = compile_rule(
    rf"(?:(?:and )?repeat(?:s|ing)?(?: it)? )?(?P<adverb>{'|'.join(ADVERBS)})"
    r"(?= (?:at|on|from|to|starting|until|reminder|event|[^a-z])|$)"
    rf"|(?<=\ba )(?P<adjective>{'|'.join(ADVERBS)})"
)


def extract_recurrence_rule(phrase: Phrase) -> str | None:
    if match := phrase.consume_first(MONTHLY_WEEKDAY, Mask.DATE):
        position = "-1" if match["position"] == "last" else match["position"][0]
        return f"FREQ=MONTHLY;BYDAY={position}{WEEKDAY_CODES[parse_weekday(match['weekday'])]}"

    if match := phrase.consume_first(MONTHLY_DAY, Mask.DATE):
        days = format_month_day(int(match["day"])) if match["day"] else "BYMONTHDAY=-1"
        return f"FREQ=MONTHLY;{days}"

    if match := phrase.consume_first(WEEKLY_DAYS, Mask.DATE):
        codes = ",".join(WEEKDAY_CODES[weekday] for weekday in parse_weekdays(match["days"]))
        return f"FREQ=WEEKLY{format_interval(match['interval'])};BYDAY={codes}"

    if match := phrase.consume_first(EVERY_PERIOD, Mask.DATE):
        frequency = FREQUENCIES[match["unit"] or match["once_unit"] or "day"]
        return f"FREQ={frequency}{format_interval(match['interval'])}"

    match = phrase.consume_first(ADVERB, Mask.DATE)
    return ADVERBS[match["adverb"] or match["adjective"]] if match else None


def parse_weekdays(text: str) -> list[int]:
    weekdays = {day for name, days in WEEKDAY_GROUPS.items() if name in text for day in days}
    weekdays |= {day for day, name in enumerate(WEEKDAY_NAMES) if re.search(rf"\b{name[:3]}", text)}

    span = re.fullmatch(r"(?!w[eo][er]k)(\w+) (?:to|through|-) (?!w[eo][er]k)(\w+)", text)
    if span:
        first, last = parse_weekday(span[1]), parse_weekday(span[2])
        weekdays |= {(first + offset) % 7 for offset in range((last - first) % 7)}
    return sorted(weekdays)


def format_interval(text: str | None) -> str:
    if text in (None, "1"):
        return ""
    return f";INTERVAL={2 if text in ('other', '2nd') else text}"
