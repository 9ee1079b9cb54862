"""Finds the titles that a few approximate words refer to."""

import re
import unicodedata
from collections.abc import Sequence
from difflib import get_close_matches

from app.services.assistant.grammar.phrase import Phrase

STOP_WORDS = frozenset(
    ["a", "an", "the", "my", "to", "for", "of", "on", "in", "at", "with", "and", "s", "one", "task"]
)
MAX_QUERY_WORD_COUNT = 12
MIN_MATCHED_SHARE = 0.65
MIN_PREFIX_LENGTH = 3
MIN_SIMILARITY = 0.8

POSITION = re.compile(
    r"(?:i meant? )?(?:the |number )?(?:(?P<position>[1-9])(?:st|nd|rd|th)?|last)(?: 1| task)?"
    r"(?: \W| please)*"
)
CHOICE_FILLER = re.compile(r"\b(?:i meant?|please|about|called)\b", re.IGNORECASE)


def split_words(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = re.sub(r"[\u0300-\u036f]", "", decomposed)
    return [word for word in re.findall(r"\w+", unaccented) if word not in STOP_WORDS]


def find_title_indexes(
    query: str, titles: Sequence[str], *, min_share: float = MIN_MATCHED_SHARE
) -> list[int]:
    """Returns the indexes of the `titles` that match `query` best; several if they tie."""
    query_words = split_words(query)[:MAX_QUERY_WORD_COUNT]
    if not query_words:
        return []

    title_words = [set(split_words(title)) for title in titles]
    exact_indexes = [index for index, words in enumerate(title_words) if words == set(query_words)]
    if exact_indexes:
        return exact_indexes

    vocabulary = set().union(*title_words)
    variants = [list_variants(word, vocabulary) for word in query_words]
    scores = [sum(not words.isdisjoint(forms) for forms in variants) for words in title_words]

    best_score = max(scores, default=0)
    if best_score < min_share * len(query_words):
        return []
    return [index for index, score in enumerate(scores) if score == best_score]


def list_variants(word: str, vocabulary: set[str]) -> set[str]:
    """Returns the words of `vocabulary` that `word` may abbreviate, inflect or misspell."""
    if len(word) < MIN_PREFIX_LENGTH or not word.isalpha():
        return {word}

    candidates = [candidate for candidate in vocabulary if candidate[0] == word[0]]
    stem = re.sub(r"(?<=\w{3})(?:ing|ed|s)$", "", word)
    completions = {candidate for candidate in candidates if candidate.startswith(stem)}
    return completions or set(get_close_matches(word, candidates, cutoff=MIN_SIMILARITY))


def find_choice_index(answer: str, titles: Sequence[str]) -> int | None:
    """Returns which of `titles` an answer picks, by position or by words of that title alone."""
    if not titles:
        return None

    if match := POSITION.fullmatch(Phrase(answer).text):
        index = int(match["position"] or len(titles)) - 1
        return index if index < len(titles) else None

    indexes = find_title_indexes(CHOICE_FILLER.sub("", answer), titles, min_share=1)
    return indexes[0] if len(indexes) == 1 else None
