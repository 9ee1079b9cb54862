"""Removes the wording of a request, which leaves the title."""

import re

from app.services.assistant.grammar import title_rules
from app.services.assistant.grammar.phrase import Phrase

MAX_TITLE_LENGTH = 200


def extract_title(phrase: Phrase, *, keeps_verb: bool = False) -> str:
    """Returns the title of a `phrase` whose details are consumed; empty if it has none.

    `keeps_verb` is for text such as "remind me to book a table", where the verb is the task.
    """
    for rule in title_rules.REQUEST_RULES:
        phrase.consume_all(rule)

    if not keeps_verb:
        consume_prefix(phrase, title_rules.COMMAND)
    consume_prefix(phrase, title_rules.LEADING_FILLER)
    phrase.consume_first(title_rules.TRAILING_FILLER)

    title = re.sub(r"([,;:-])(?: ?[,;:-])+", r"\1", phrase.get_remaining_source())
    title = re.sub(r"^with ", "Meeting with ", title)
    return format_title(title) if re.search(r"[^\W_]", title) else ""


def consume_prefix(phrase: Phrase, rule: re.Pattern[str]) -> None:
    if match := rule.match(phrase.text):
        phrase.consume_span((0, len(match[0].rstrip())))


def format_title(text: str) -> str:
    """Capitalizes `text`, unless its first word has capitals of its own, as in "iPhone"."""
    if text.split()[0].islower():
        text = text[0].upper() + text[1:]
    return text[:MAX_TITLE_LENGTH].rstrip()
