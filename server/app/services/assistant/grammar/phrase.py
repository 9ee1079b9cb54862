"""The text that the grammar's rules match and consume."""

import re
from enum import StrEnum

from app.services.assistant.grammar.number_words import convert_number_words
from app.services.assistant.grammar.tokens import QUOTED_WORD, Token, split_tokens


class Mask(StrEnum):
    """The letter that overwrites consumed text. Normalized text has no other capitals."""

    DATE = "D"
    TIME = "T"
    OTHER = "X"


MASKED_CHARACTERS = "".join(Mask) + " "


def join_alternatives(*patterns: str) -> str:
    return f"(?:{'|'.join(patterns)})"


def join_words(*word_lists: str) -> str:
    """Returns a pattern for any entry of `word_lists`, each of which is separated by commas."""
    return join_alternatives(*(word for words in word_lists for word in words.split(", ")))


def skip_words(max_count: int) -> str:
    """Returns a pattern for 0 to `max_count` words of any kind, each with its trailing space."""
    return rf"(?:\S+ ){{0,{max_count}}}"


def compile_rule(*patterns: str) -> re.Pattern[str]:
    """Compiles a rule that matches any of `patterns`, from one token boundary to another."""
    return re.compile(rf"(?<!\S){join_alternatives(*patterns)}(?!\S)")


class Phrase:
    """`text` is the normalized tokens of `source`, joined by single spaces.

    Consuming a span overwrites it with a `Mask` of equal length. Offsets stay valid, no later
    rule matches it again, and a rule can refer to it: `D+ \\d` is a digit after a date.
    """

    def __init__(self, source: str) -> None:
        self.source = source
        self.tokens = convert_number_words(split_tokens(source))
        self.text = " ".join(token.word for token in self.tokens)

    def consume_span(self, span: tuple[int, int], mask: Mask = Mask.OTHER) -> None:
        start, end = span
        self.text = self.text[:start] + mask * (end - start) + self.text[end:]

    def consume_first(self, rule: re.Pattern[str], mask: Mask = Mask.OTHER) -> re.Match[str] | None:
        match = rule.search(self.text)
        if match:
            self.consume_span(match.span(), mask)
        return match

    def consume_all(self, rule: re.Pattern[str], mask: Mask = Mask.OTHER) -> None:
        self.text = rule.sub(lambda match: mask * len(match[0]), self.text)

    def list_token_offsets(self) -> list[tuple[Token, int]]:
        """Returns each token with the offset of its word in `text`."""
        token_offsets = []
        offset = 0
        for token in self.tokens:
            token_offsets.append((token, offset))
            offset += len(token.word) + 1
        return token_offsets

    def get_remaining_source(self) -> str:
        """Returns the tokens that are not wholly consumed, in their original spelling."""
        parts = []
        previous_end = 0
        for token, offset in self.list_token_offsets():
            if self.text[offset : offset + len(token.word)].strip(MASKED_CHARACTERS):
                spelling = self.source[token.start : token.end]
                is_attached = token.start == previous_end or spelling in ",.;:!?"
                parts.append("" if is_attached else " ")
                parts.append(spelling[1:-1] if token.word == QUOTED_WORD else spelling)
                previous_end = token.end
        return " ".join("".join(parts).split())
