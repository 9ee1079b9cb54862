"""Lengths of time: durations, offsets from now and reminder lead times."""

import re

from dateutil.relativedelta import relativedelta

from app.services.assistant.grammar.phrase import Mask, Phrase, compile_rule

UNIT_MINUTES = {"minute": 1, "m": 1, "hour": 60, "h": 60, "day": 1440, "week": 10080}
WORD_AMOUNTS = {"half": 0.5, "quarter": 0.25, "couple": 2, "few": 3}

AMOUNT = (
    r"(?:\d{1,3}(?:\.\d{1,2})?(?: and a half)?|(?:a )?half(?: an?)?|(?:a |3 )?quarters?(?: of)? an"
    r"|(?:a )?couple(?: of)?|a few|an?)(?: -)?"
)
CLOCK_TERM = rf"{AMOUNT} (?:hour|minute|h|m)(?: and a half)?"
CLOCK_LENGTH = rf"{CLOCK_TERM}(?:(?: and| ,)? {CLOCK_TERM}|(?<=h) [0-5]\d)?"
CALENDAR_TERM = rf"{AMOUNT} (?:day|week|fortnight|month|year)"
CALENDAR_LENGTH = rf"{CALENDAR_TERM}(?:(?: and| ,)? {CALENDAR_TERM}){{0,2}}"
LENGTH = rf"(?:{CLOCK_LENGTH}|{AMOUNT} (?:day|week))"
APPROXIMATELY = r"(?:(?:about|around|roughly|exactly|another|the next) )?"

TERM = re.compile(
    rf"(?P<amount>{AMOUNT}) (?P<unit>hour|minute|day|week|fortnight|month|year|h|m)\b"
    r"(?P<half> and a half)?(?:(?<=h) (?P<minutes>\d\d)$)?"
)
OFFSET = compile_rule(
    rf"(?:in|after|within) {APPROXIMATELY}(?P<prefixed>{CLOCK_LENGTH})(?: from now| time)?"
    rf"|(?P<suffixed>{CLOCK_LENGTH}) (?:from now|later)"
    # "remind me in 15 to stretch"
    r"|(?<=remind me )in (?P<bare_minutes>5|[1-5][05])(?= to [a-z]| about|$)"
)
DURATION = compile_rule(
    r"(?:(?:(?:that |which |it )?(?:will |should )?(?:lasts?|lasting|takes?|runs?)(?: for)?|for"
    rf"|(?:with a )?duration(?: of)?) )?{APPROXIMATELY}(?P<length>{CLOCK_LENGTH})(?: (?:- )?long)?"
    r"(?! (?:past|after|to|before) \d)"
)
CALENDAR_DURATION = compile_rule(rf"for (?P<length>{CALENDAR_TERM})(?! (?:from|after|before))")

REMINDER_NOUN = r"(?:reminder|alert|alarm|notification|warning|heads up)"
REMINDER_LEAD = compile_rule(
    r"(?:(?:and |with )?(?:please )?(?:(?:remind|alert|notify|warn|ping) me"
    rf"|(?:(?:set|add|give me|send me) )?(?:an? |the )?{REMINDER_NOUN}(?: for| of| to)?) )?"
    rf"(?P<before>{LENGTH}|the day) (?:before(?:hand)?|prior(?: to)?|ahead(?: of time| of)?"
    r"|early|in advance(?: of)?)(?! \d| D)(?: it(?: starts)?| that)?"
    rf"|(?:and |with )?(?:an? )?(?P<named>{LENGTH}) {REMINDER_NOUN}"
)


def parse_amount(text: str) -> float:
    number = re.match(r"[\d.]+", text)
    word_amount = next((value for word, value in WORD_AMOUNTS.items() if word in text), None)

    if number and "half" in text:
        return float(number[0]) + 0.5
    return (float(number[0]) if number else 1) * (word_amount or 1)


def parse_minutes(length: str) -> int:
    """Returns the minutes in a match of `LENGTH`."""
    total = 0.0
    for term in TERM.finditer(length):
        amount = parse_amount(term["amount"]) + (0.5 if term["half"] else 0)
        total += amount * UNIT_MINUTES[term["unit"]] + int(term["minutes"] or 0)
    return round(total)


def parse_calendar_length(length: str) -> relativedelta:
    """Returns the years, months and days in a match of `CALENDAR_LENGTH`."""
    total = relativedelta()
    for term in TERM.finditer(length):
        amount = parse_amount(term["amount"])
        month_count = amount * {"year": 12, "month": 1}.get(term["unit"], 0)
        day_count = amount * {"fortnight": 14, "week": 7, "day": 1}.get(term["unit"], 0)
        total += relativedelta(months=int(month_count), days=int(day_count + month_count % 1 * 30))
    return total


def extract_offset_min(phrase: Phrase) -> int | None:
    match = phrase.consume_first(OFFSET, Mask.TIME)
    if not match:
        return None
    return parse_minutes(
        match["prefixed"] or match["suffixed"] or f"{match['bare_minutes']} minute"
    )


def extract_duration_min(phrase: Phrase) -> int | None:
    match = phrase.consume_first(DURATION)
    return parse_minutes(match["length"]) or None if match else None


def extract_calendar_duration(phrase: Phrase) -> relativedelta | None:
    match = phrase.consume_first(CALENDAR_DURATION)
    return parse_calendar_length(match["length"]) if match else None


def extract_reminder_min(phrase: Phrase) -> int | None:
    match = phrase.consume_first(REMINDER_LEAD)
    if not match:
        return None
    return parse_minutes((match["before"] or match["named"]).replace("the day", "1 day"))
