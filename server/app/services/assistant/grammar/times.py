"""Finds clock times, ranges of them and parts of the day."""

import re
from dataclasses import dataclass

from app.services.assistant.grammar.errors import InvalidTimeError
from app.services.assistant.grammar.phrase import Mask, Phrase, compile_rule, join_alternatives

NAMED_HOURS = {"noon": 12, "midday": 12, "midnight": 24}
FRACTION_MINUTES = {"half": 30, "quarter": 15}

MERIDIEM = join_alternatives(
    r"[ap] ?m|(?<=\d )p|(?<=:\d\d )a(?! [a-z])|(?<=\d )a(?= (?:to|-) \d)",
    r"in the (?:morning|afternoon|evening)",
)
NAMED_TIME = r"(?:12(?::00)?(?: oclock)? )?(?:noon|midday|midnight)"
HOUR = r"(?:2[0-4]|[01]?\d)"
MINUTES = r"(?:(?:[:.]| | : | and )[0-5]\d| - (?:15|[2-5]\d))"
FULL_HOUR = rf"(?:{NAMED_TIME}|{HOUR})(?: oclock)?(?: {MERIDIEM})?"
# "At ten to three" counts back from an hour, whereas "at ten to eleven" is a range.
MINUTES_TO = r"(?:(?<=at )(?:5(?! to [67]\b)|10(?! to 1[12]\b))|2[05](?= to (?:\d|1[0-2])\b))"

# Each of these is a time wherever it stands.
CERTAIN_TIME = join_alternatives(
    rf"(?:(?:a )?quarter|half|\d\d?(?: minute)?) (?:past|after) {FULL_HOUR}",
    rf"(?:(?:a )?quarter|\d\d? minute|{MINUTES_TO}) (?:to|until|before|of) {FULL_HOUR}",
    NAMED_TIME,
    rf"(?:\d\d?{MINUTES}?|\d{{3,4}})(?: oclock)? {MERIDIEM}",
    rf"\d\d?:\d\d(?::\d\d)?(?: oclock| hour| h| {MERIDIEM})?",
    rf"{HOUR}(?: [0-5]\d)? oclock|{HOUR} hundred(?: hour)?",
)
# These are times only where the words around them say so.
BARE_TIME = join_alternatives(
    rf"half {HOUR}|(?<=at ){HOUR} hour",
    rf"{HOUR}(?:[. ][0-5]\d| - [34][05])?",
    rf"{HOUR}[0-5]\d(?: hour)?",
)
ANY_TIME = join_alternatives(CERTAIN_TIME, BARE_TIME)

QUANTITY_NOUN = join_alternatives(
    r"%|percent|people|persons?|guests?|dollars?|bucks|euros?|pounds?|degrees|miles?|km",
    r"day|week|month|year|hour|minute|times|of",
    r"(?:(?!(?:at|on|in) )[a-z]+ ){1,2}(?:street|st|avenue|ave|road|rd|drive|lane)",
)
NOT_A_QUANTITY = rf"(?! {QUANTITY_NOUN}(?!\S))"
BEFORE_BOUNDARY = (
    r"(?= [^a-z\d]| (?:on|in|at|to|with|for|and|please|instead|sharp|about|that|this|tonight)\b|$)"
)
AFTER_DATE = r"(?:(?<=D )|(?<=D , )|(?<=morning )|(?<=afternoon )|(?<=evening )|(?<=night ))"
DAY_PART = r"(?:morning|afternoon|evening|night)"
SUFFIX = r"(?: (?:sharp|ish|exactly|on the dot))?"
END_VERB = r"(?:, )?(?:and )?(?:it )?(?:will )?(?:end|finish)(?:s|es|ing)?(?: it)? (?:at|by)"
END_WORD = rf"(?:to|until|through|-(?! [34][05]\b)|{END_VERB})"

RANGE_RULES = [
    compile_rule(rf"{prefix}(?!{MINUTES_TO} to )(?P<start>{start}) {link} (?P<end>{end}){suffix}")
    for prefix, start, link, end, suffix in (
        ("between ", ANY_TIME, "(?:and|to|-)", ANY_TIME, NOT_A_QUANTITY),
        ("", ANY_TIME, END_WORD, CERTAIN_TIME, ""),
        ("", CERTAIN_TIME, END_WORD, rf"{HOUR} a", r"(?= [^a-z]|$)"),
        ("", CERTAIN_TIME, END_WORD, ANY_TIME, NOT_A_QUANTITY),
        ("(?:from |at |(?<=D ))", BARE_TIME, END_WORD, BARE_TIME, NOT_A_QUANTITY),
        ("", BARE_TIME, END_WORD, BARE_TIME, r"(?=(?: on)? [DX]| this | in the )"),
    )
]
# In order of precedence: the words before a time, the time, and what must follow it.
START_RULES = [
    compile_rule(rf"{prefix}(?P<time>{time}){suffix}{SUFFIX}")
    for prefix, time, suffix in (
        ("(?<!until )", CERTAIN_TIME, ""),
        ("(?:at|around|at about|at like) ", BARE_TIME, NOT_A_QUANTITY),
        ("", BARE_TIME, rf"(?= (?:in the|at|D+) {DAY_PART}| ish)"),
        ("(?:by|from|before|after|about) ", BARE_TIME, BEFORE_BOUNDARY),
        (AFTER_DATE, BARE_TIME, BEFORE_BOUNDARY),
        ("(?<!table )(?<!reservation )(?<!dinner )(?<!lunch )for ", BARE_TIME, BEFORE_BOUNDARY),
        ("", rf"{HOUR} [0-5]\d", r"(?= D| on D| this | tonight)"),
    )
]
END_RULE = compile_rule(
    rf"(?:until|{END_VERB}|(?<=T )(?:to|-)|(?<=D )(?:to|-)(?= {CERTAIN_TIME})) "
    rf"(?P<time>{CERTAIN_TIME}|{BARE_TIME}{BEFORE_BOUNDARY})"
)
TODAY_PART = compile_rule(rf"(?:later )?(?:this (?P<part>{DAY_PART})|tonight(?:'s)?)")
DAY_PART_RULES = (
    TODAY_PART,
    compile_rule(
        r"(?:(?:early|late|1st thing) )?(?:in the|at|during the|the(?= \w+ of D)) "
        rf"(?:early |late )?(?P<part>{DAY_PART})(?: of(?= D))?"
    ),
    compile_rule(rf"(?:(?<=[DT] )|(?<=D , ))(?:early |late |in )?(?P<part>{DAY_PART})"),
    compile_rule(r"(?:for the )?(?P<part>morning|afternoon|evening)(?= (?:at )?T+)"),
)
REMINDER_TIME = compile_rule(
    r"(?:and )?(?:remind me|(?:set |with )?an? (?:reminder|alert|alarm))(?: about it)? (?:at|for) "
    rf"(?P<time>{CERTAIN_TIME}|{BARE_TIME}{BEFORE_BOUNDARY})"
)

RELATIVE_TIME = re.compile(r"(?:a )?(\w+)(?: minute)? (past|after|to|until|before|of) (.+)")
DIGITS = re.compile(r"(\d\d??)(?:(?:[:.]| | [:-] | and )?(\d\d))?(?!\d)")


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
    """Parses a match of `ANY_TIME`."""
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

    meridiem = re.search(r" (?:(?P<am>a ?m?|morning)|p ?m?|afternoon|evening)$", text)
    if meridiem and hour <= 12:
        hour = hour % 12 + (0 if meridiem["am"] else 12)
    elif 1 <= hour <= 12 and not text.startswith("0"):
        return ClockTime(hour % 12 * 60 + minute, is_ambiguous=True)
    return ClockTime(hour * 60 + minute, is_ambiguous=False)


def extract_times(phrase: Phrase) -> tuple[ClockTime | None, ClockTime | None]:
    """Consumes and returns the start and the end."""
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


def extract_reminder_time(phrase: Phrase) -> ClockTime | None:
    """Consumes the second time in "call at 3, remind me at 2"; the first must be consumed."""
    match = phrase.consume_first(REMINDER_TIME)
    return parse_clock_time(match["time"]) if match else None


def extract_day_part(phrase: Phrase) -> DayPart | None:
    day_parts = [
        DayPart(match["part"] or "night", is_today=rule is TODAY_PART)
        for rule in DAY_PART_RULES
        if (match := phrase.consume_first(rule, Mask.TIME))
    ]
    return day_parts[0] if day_parts else None
