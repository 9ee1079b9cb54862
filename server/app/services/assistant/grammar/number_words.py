"""Rewrites number words as digits: "forty five" is 45 and "twenty-first" is 21st."""

from app.services.assistant.grammar.tokens import Token

UNIT_WORDS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen "
    "sixteen seventeen eighteen nineteen"
)
ORDINAL_WORDS = (
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth "
    "thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth"
)
TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety"

UNITS = {word: value for value, word in enumerate(UNIT_WORDS.split(), start=1)}
TENS = {word: value * 10 for value, word in enumerate(TENS_WORDS.split(), start=2)}
ORDINALS = {word: value for value, word in enumerate(ORDINAL_WORDS.split(), start=1)}
ORDINALS["thirtieth"] = 30
ZERO_WORDS = {"oh", "o", "zero"}


def format_ordinal(value: int) -> str:
    suffix = "th" if 11 <= value <= 13 else {1: "st", 2: "nd", 3: "rd"}.get(value % 10, "th")
    return f"{value}{suffix}"


def convert_number_words(tokens: list[Token]) -> list[Token]:
    converted = []
    index = 0
    while index < len(tokens):
        word, token_count = read_number([token.word for token in tokens[index : index + 3]])
        converted.append(Token(word, tokens[index].start, tokens[index + token_count - 1].end))
        index += token_count
    return converted


def read_number(words: list[str]) -> tuple[str, int]:
    """Returns the digits of the number that `words` start with, and its token count.

    A first word that is not a number is returned unchanged.
    """
    first, second, third = [*words, "", ""][:3]

    if first in TENS:
        unit, token_count = (third, 3) if second == "-" else (second, 2)
        if UNITS.get(unit, 10) < 10:
            return str(TENS[first] + UNITS[unit]), token_count
        if ORDINALS.get(unit, 10) < 10:
            return format_ordinal(TENS[first] + ORDINALS[unit]), token_count
        return str(TENS[first]), 1

    if first in ZERO_WORDS and UNITS.get(second, 10) < 10:
        return f"0{UNITS[second]}", 2
    if first in ORDINALS:
        return format_ordinal(ORDINALS[first]), 1
    return str(UNITS.get(first, first)), 1
