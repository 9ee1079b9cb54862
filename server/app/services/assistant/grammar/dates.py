"""Finds the dates of a phrase: one date, a range of dates or a list of dates."""

import re
from dataclasses import dataclass, replace
from datetime import date, timedelta

from app.services.assistant.grammar.calendar_words import (
    MONTH,
    ORDINAL_SUFFIX,
    list_next_dates,
)
from app.services.assistant.grammar.date_resolvers import Resolver
from app.services.assistant.grammar.date_rules import DATE_RULES, FALLBACK_DATE_RULES
from app.services.assistant.grammar.durations import CALENDAR_LENGTH, parse_calendar_length
from app.services.assistant.grammar.errors import InvalidDateError
from app.services.assistant.grammar.phrase import Mask, Phrase, compile_rule

MAX_MENTION_COUNT = 12
MAX_YEAR = 2199

RANGE_WORD = r"(?:to|until|through|-)"
RANGE_GAP = re.compile(rf"(?: at \S+(?: [ap]m)?)? {RANGE_WORD} ")
LIST_GAP = re.compile(r" (?:, )?and (?:on )?| , ")
APPOSITION_GAP = re.compile(r" (?:[,(-] |on |which is |that is )?")
SHIFT_PREFIX = compile_rule(
    rf"(?:in )?(?P<length>{CALENDAR_LENGTH}|(?:the )?(?:day|night|week)) "
    r"(?P<direction>from|after|before) $"
)
DAY_BEFORE_RANGE = compile_rule(
    rf"(?:between )?(?:the )?(?P<day>[0-3]?\d){ORDINAL_SUFFIX}? (?:{RANGE_WORD}|and) "
    rf"(?=(?:the )?\d+{ORDINAL_SUFFIX}? (?:of )?{MONTH}\b)(?P<last>\S+)"
)
DAY_AFTER_RANGE = re.compile(
    rf" {RANGE_WORD} (?:the )?(?P<day>[0-3]?\d){ORDINAL_SUFFIX}?(?= (?!am|pm|oclock|\d|hour)|$)"
)


@dataclass(frozen=True)
class DateMention:
    value: date
    start: int
    end: int
    precedence: int


@dataclass(frozen=True)
class StatedDates:
    """Each of `dates` starts one item. `last_date` ends a range that starts on the only date."""

    dates: tuple[date, ...] = ()
    last_date: date | None = None


def extract_dates(phrase: Phrase, today: date) -> StatedDates:
    mentions = find_mentions(phrase.text, today, DATE_RULES) or find_mentions(
        phrase.text, today, FALLBACK_DATE_RULES
    )
    if not mentions:
        return StatedDates()

    mentions = [apply_shift(phrase.text, mention) for mention in mentions]
    stated = extract_range(phrase, mentions, today) or extract_list(phrase, mentions)
    if any(day.year > MAX_YEAR for day in (*stated.dates, stated.last_date or today)):
        raise InvalidDateError(f"dates={stated} exceed MAX_YEAR={MAX_YEAR}")
    return stated


def find_mentions(
    text: str, today: date, rules: list[tuple[re.Pattern[str], Resolver]]
) -> list[DateMention]:
    """Returns the matches of `rules` that do not overlap, in text order."""
    mentions: list[DateMention] = []
    for precedence, (rule, resolve) in enumerate(rules):
        while len(mentions) < MAX_MENTION_COUNT and (match := rule.search(text)):
            value = resolve(match, today)
            if value is None:
                raise InvalidDateError(f"text={match[0]!r} names no existing date")

            mentions.append(DateMention(value, match.start(), match.end(), precedence))
            text = text[: match.start()] + Mask.DATE * len(match[0]) + text[match.end() :]
    return sorted(mentions, key=lambda mention: mention.start)


def apply_shift(text: str, mention: DateMention) -> DateMention:
    """Extends `mention` over a prefix such as "the day after" or "two weeks from"."""
    match = SHIFT_PREFIX.search(text[: mention.start])
    if not match:
        return mention

    length = parse_calendar_length(match["length"]) or timedelta(
        days=7 if "week" in match["length"] else 1
    )
    value = mention.value - length if match["direction"] == "before" else mention.value + length
    return replace(mention, value=value, start=match.start())


def extract_range(phrase: Phrase, mentions: list[DateMention], today: date) -> StatedDates | None:
    first, last = mentions[0], mentions[-1]
    gap = phrase.text[first.end : last.start]
    is_between = gap == " and " and phrase.text[: first.start].endswith("between ")

    prefix = DAY_BEFORE_RANGE.search(phrase.text)
    if prefix and prefix.start("last") == last.start and 0 < int(prefix["day"]) < last.value.day:
        phrase.consume_span((prefix.start(), last.end), Mask.DATE)
        return StatedDates((last.value.replace(day=int(prefix["day"])),), last.value)

    if len(mentions) == 2 and (is_between or RANGE_GAP.fullmatch(gap)):
        phrase.consume_span((first.start, first.end), Mask.DATE)
        connector_start = phrase.text.rfind(" ", 0, last.start - 1) + 1
        phrase.consume_span((connector_start, last.end), Mask.DATE)
        return build_range(first.value, last.value, today)

    suffix = DAY_AFTER_RANGE.match(phrase.text, first.end)
    has_day_number = re.search(rf"\d{ORDINAL_SUFFIX}?$", phrase.text[: first.end])
    if suffix and has_day_number and (ends := list_next_dates(first.value, day=int(suffix["day"]))):
        phrase.consume_span((first.start, suffix.end()), Mask.DATE)
        return StatedDates((first.value,), ends[0])
    return None


def build_range(first_date: date, last_date: date, today: date) -> StatedDates:
    """Orders the ends of a range, each of which was resolved to its own next occurrence."""
    if last_date >= first_date:
        return StatedDates((first_date,), last_date)
    if first_date - today <= timedelta(days=7):
        return StatedDates((first_date,), last_date + timedelta(days=7))

    ends = list_next_dates(first_date, day=last_date.day, month=last_date.month)
    return StatedDates((first_date,), ends[0] if ends else None)


def extract_list(phrase: Phrase, mentions: list[DateMention]) -> StatedDates:
    """Consumes the most specific mention and its neighbours. Other dates stay in the title."""
    primary = min(mentions, key=lambda mention: mention.precedence)
    phrase.consume_span((primary.start, primary.end), Mask.DATE)

    dates = [primary.value]
    has_list = any(" and " in get_gap(phrase.text, primary, mention) for mention in mentions)
    previous = primary
    for mention in mentions:
        gap = get_gap(phrase.text, previous, mention)
        is_listed = (
            has_list and mention.precedence == primary.precedence and LIST_GAP.fullmatch(gap)
        )
        if is_listed:
            dates.append(mention.value)
            phrase.consume_span((previous.start, mention.end), Mask.DATE)
            previous = mention
        elif mention.value == primary.value or APPOSITION_GAP.fullmatch(gap):
            phrase.consume_span((mention.start, mention.end), Mask.DATE)
    return StatedDates(tuple(dict.fromkeys(dates)))


def get_gap(text: str, first: DateMention, second: DateMention) -> str:
    return text[min(first.end, second.end) : max(first.start, second.start)]
