"""Finds clock times, ranges of them and parts of the day."""

import re
from dataclasses import dataclass

from app.services.assistant.grammar.errors import InvalidTimeError
from app.services.assistant.grammar.phrase import Mask, Phrase, compile_rule

NAMED_HOURS = {"noon": 12, "midday": 12, "midnight": 24}
FRACTION_MINUTES = {"half": 30, "quarter": 15}

MERIDIEM = r"(?:[ap]m|[ap] m|(?<=\d )p|(?<=:\d\d )a(?! [a-z]))"
NAMED_TIME = r"(?:12(?::00)?(?: oclock)? )?(?:noon|midday|midnight)"
HOUR = r"(?:2[0-4]|[01]?\d)"
# Each of these is a time wherever it stands.
CERTAIN_TIME = (
    rf"(?:(?:(?:a )?quarter|half|\d\d?(?: minute)?) (?:past|after) (?:{NAMED_TIME}|{HOUR})"
    rf"(?: oclock)?(?: {MERIDIEM})?"
    rf"|(?:(?:a )?quarter|\d\d? minute|(?<=at )(?:5|10|20|25)(?= \w+ (?!1[12]\b)|(?<=2\d))) (?:to|until|before|of) "
    rf"(?:{NAMED_TIME}|{HOUR})(?: oclock)?(?: {MERIDIEM})?"
    rf"|{NAMED_TIME}"
    rf"|(?:\d\d?(?:(?:[:.]| | : | and )[0-5]\d)?(?::00)?|\d{{3,4}})(?: oclock)? {MERIDIEM}"
    rf"|\d\d?:\d\d(?::\d\d)?(?: oclock| hour| h)?|{HOUR}(?: [0-5]\d)? oclock|{HOUR} hundred(?: hour)?)"
)
# These are times only where the words around them say so.
BARE_TIME = rf"(?:half {HOUR}|{HOUR}(?:[. ][0-5]\d)?|{HOUR}[0-5]\d(?: hour)?)"
ANY_TIME = rf"(?:{CERTAIN_TIME}|{BARE_TIME})"
NOT_A_QUANTITY = (
    r"(?! (?:%|percent|people|persons?|guests?|dollars?|bucks|euros?|pounds?|day|week|month|year"
    r"|hour|minute|times|of|degrees|miles?|km|(?:[a-z]+ ){1,2}(?:street|st|avenue|ave|road|rd|drive|lane))\b)"
)
BEFORE_BOUNDARY = r"(?= [^a-z\d]| (?:on|in|at|to|with|for|and|please|instead|sharp|about|that)\b|$)"
DAY_PART = r"(?:morning|afternoon|evening|night|tonight)"
SUFFIX = r"(?: (?:sharp|ish|exactly|on the dot))?"

END_WORD = (
    r"(?:to|until|through|-|(?:, |and )*(?:it )?(?:will )?(?:end|finish)(?:s|es|ing)? (?:at|by))"
)
RANGE_RULES = [
    compile_rule(pattern)
    for pattern in (
        rf"between (?P<start>{ANY_TIME}) (?:and|to|-) (?P<end>{ANY_TIME}){NOT_A_QUANTITY}",
        rf"(?<!at )(?P<start>{ANY_TIME}) {END_WORD} (?P<end>{CERTAIN_TIME})",
        rf"(?P<start>{CERTAIN_TIME}) {END_WORD} (?P<end>{ANY_TIME}){NOT_A_QUANTITY}",
        rf"(?:from|(?<=D )|at (?!(?:5|10|20|25) to (?!1[12]\b))) ?(?P<start>{ANY_TIME}) {END_WORD} "
        rf"(?P<end>{ANY_TIME}){NOT_A_QUANTITY}",
        rf"(?P<start>{BARE_TIME}) {END_WORD} (?P<end>{BARE_TIME})(?=(?: on)? [DX])",
    )
]
START_RULES = [
    compile_rule(rf"{pattern}{SUFFIX}")
    for pattern in (
        rf"(?<!until )(?P<time>{CERTAIN_TIME})",
        rf"(?:at|around|at about) (?P<time>{BARE_TIME}){NOT_A_QUANTITY}",
        rf"(?P<time>{BARE_TIME})(?= (?:in the |this |at |D+ )?{DAY_PART}| ish)",
        rf"(?:by|from|before|after|about) (?P<time>{BARE_TIME}){BEFORE_BOUNDARY}",
        rf"(?:(?<=D )|(?<=D , )|(?<=morning )|(?<=afternoon )|(?<=evening )|(?<=night ))"
        rf"(?P<time>{BARE_TIME}){BEFORE_BOUNDARY}",
        rf"(?<!table )(?<!reservation )(?<!dinner )(?<!lunch )for (?P<time>{BARE_TIME}){BEFORE_BOUNDARY}",
        rf"(?P<time>{HOUR} [0-5]\d){BEFORE_BOUNDARY}(?= D| on D)",
    )
]
END_RULE = compile_rule(
    rf"(?:until|(?:and )?(?:it )?(?:end|finish)(?:s|es|ing)?(?: it)? at|(?<=[TD] )(?:to|-)) "
    rf"(?P<time>{CERTAIN_TIME}|{BARE_TIME}{BEFORE_BOUNDARY})"
)
DAY_PART_RULES = [
    compile_rule(pattern)
    for pattern in (
        rf"(?:later )?(?:this (?P<part>{DAY_PART})|tonight(?:'s)?)",
        rf"(?:(?:early|late|1st thing) )?(?:in the|at|during the|(?:on |for )?the(?= \w+ of D)) "
        rf"(?:early |late )?(?P<part>{DAY_PART})(?: of(?= D))?",
        rf"(?:(?<=[DT] )|(?<=D , ))(?:early |late )?(?P<part>{DAY_PART})",
    )
]

RELATIVE_TIME = re.compile(r"(?:a )?(\w+)(?: minute)? (past|after|to|until|before|of) (.+)")
DIGITS = re.compile(r"(\d\d??)(?:(?:[:.]| | : | and )?(\d\d))?(?!\d)")


@dataclass(frozen=True)
class ClockTime:
    """`minute_of_day` is under 720 when `is_ambiguous`, which means that am or pm is unknown.

    Midnight is 1440, the end of the day that it is named with.
    """

    minute_of_day: int
    is_ambiguous: bool


@dataclass(frozen=True)
class DayPart:
    name: str
    is_today: bool


def parse_clock_time(text: str) -> ClockTime:
    """Parse a match of `ANY_TIME`."""
    relative = RELATIVE_TIME.fullmatch(re.sub(r"^half (?=\d)", "half past ", text))
    if relative:
        amount, direction, hour_text = relative.groups()
        minutes = FRACTION_MINUTES.get(amount) or int(amount)
        base = parse_clock_time(hour_text)
        total = base.minute_of_day + (minutes if direction in ("past", "after") else -minutes)
        return ClockTime(total % (720 if base.is_ambiguous else 1440), base.is_ambiguous)

    named_hour = NAMED_HOURS.get(text.split()[-1])
    if named_hour:
        return ClockTime(named_hour * 60, is_ambiguous=False)
    return parse_digits(text)


def parse_digits(text: str) -> ClockTime:
    digits = DIGITS.match(text)
    hour, minute = (int(digits[1]), int(digits[2] or 0)) if digits else (-1, 0)
    if not 0 <= hour <= 24 or minute > 59:
        raise InvalidTimeError(f"text={text!r} names no time of day")

    meridiem = re.search(r" ([ap]) ?m?$", text)
    if meridiem and hour <= 12:
        hour = hour % 12 + (12 if meridiem[1] == "p" else 0)
    elif 1 <= hour <= 12 and not text.startswith("0"):
        return ClockTime(hour % 12 * 60 + minute, is_ambiguous=True)
    return ClockTime(hour * 60 + minute, is_ambiguous=False)


def extract_times(phrase: Phrase) -> tuple[ClockTime | None, ClockTime | None]:
    """Consume and return the start and the end."""
    for rule in RANGE_RULES:
        if match := phrase.consume_first(rule, Mask.TIME):
            return parse_clock_time(match["start"]), parse_clock_time(match["end"])

    start = None
    for rule in START_RULES:
        if match := phrase.consume_first(rule, Mask.TIME):
            start = parse_clock_time(match["time"])
            break

    end = phrase.consume_first(END_RULE, Mask.TIME)
    return start, parse_clock_time(end["time"]) if end else None


def extract_day_part(phrase: Phrase) -> DayPart | None:
    day_parts = [
        DayPart(match["part"] or "night", is_today=rule is DAY_PART_RULES[0])
        for rule in DAY_PART_RULES
        if (match := phrase.consume_first(rule, Mask.TIME))
    ]
    return day_parts[0] if day_parts else None
