"""Splits a message that names several items into one text for each."""

import re
from datetime import date

from app.services.assistant.grammar.calendar_words import WEEKDAY_NAMES
from app.services.assistant.grammar.details import extract_details
from app.services.assistant.grammar.errors import InvalidDateError, InvalidTimeError
from app.services.assistant.grammar.phrase import Phrase
from app.services.assistant.grammar.titles import extract_title

# Each separator stays at the start of the piece that follows it.
PIECE_START = re.compile(
    r"(?=[;\n]|, )|(?<![,;])(?= (?:and|then|also|plus) )"
    r"|(?:(?<=\w{4}[.!])|(?<=[\d ][ap]m[.!])|(?<=\d[.!]))(?= )",
    re.IGNORECASE,
)
# Wording that adds to the previous item, although it may have a date or time of its own.
CONTINUATION = re.compile(
    r"\W*(?:(?:and|then|please) )*"
    r"(?:it|that|which|ends?|ending|finish(?:es|ing)|lasts?|lasting|until|with|so|because"
    r"|remind me (?:at|on|about it|of it)|set an? (?:reminder|alert|alarm) (?:for|at)"
    r"|\d\S* ?(?:[ap]m )?(?:with|for|at|in|to))\b",
    re.IGNORECASE,
)
NEW_REQUEST = re.compile(
    r"\W*(?:(?:and|then|also) )+(?:remind me to|add an? (?:task|to-?do)|i (?:need|have) to) \w",
    re.IGNORECASE,
)
WEEKDAY = rf"(?:{'|'.join(WEEKDAY_NAMES)})s?"
SCHEDULE_WORD = r"(?:\d|(?:at|from|for|with|in|until|starting|mornings?|evenings?|nights?)\b)"
LAST_WEEKDAY = re.compile(rf"\b{WEEKDAY}$", re.IGNORECASE)
FIRST_WEEKDAY = re.compile(rf",? (?:and )?{WEEKDAY}(?:$| {SCHEDULE_WORD})", re.IGNORECASE)
MAX_PIECE_COUNT = 40


def split_clauses(source: str, today: date) -> list[str]:
    """Splits only between two parts that each have a title and a date, or a title and a time."""
    pieces = split_pieces(source)
    if len(pieces) < 2:
        return [source]

    clauses = [pieces[0]]
    facts = list_facts(pieces[0], today)
    undecided = ""
    for piece in pieces[1:]:
        piece_facts = list_facts(piece, today)
        if starts_item(undecided + piece, piece_facts, facts):
            clauses.append(undecided + piece)
            facts, undecided = piece_facts, ""
        elif piece_facts == {"title"} and len(piece.split()) > 2 and len(facts) > 1:
            # The piece may open the next item, as in "... and dinner with Tom and Ann at 8".
            undecided += piece
        else:
            clauses[-1] += undecided + piece
            facts, undecided = facts | piece_facts, ""

    clauses[-1] += undecided
    return clauses


def split_pieces(source: str) -> list[str]:
    """Splits at each separator, except inside a list of weekdays: "every Monday and Thursday"."""
    pieces: list[str] = []
    for piece in filter(str.strip, PIECE_START.split(source, MAX_PIECE_COUNT)):
        if pieces and LAST_WEEKDAY.search(pieces[-1]) and FIRST_WEEKDAY.match(piece):
            pieces[-1] += piece
        else:
            pieces.append(piece)
    return pieces


def starts_item(text: str, facts: set[str], previous_facts: set[str]) -> bool:
    if facts == {"date", "time"} and facts < previous_facts:
        # "Dentist on Monday at 3 and Tuesday at 4" repeats the title.
        return text.lower().lstrip(", ").startswith("and ")
    if "title" not in facts & previous_facts or CONTINUATION.match(text):
        return False
    return len(facts & previous_facts) > 1 or bool(NEW_REQUEST.match(text))


def list_facts(piece: str, today: date) -> set[str]:
    phrase = Phrase(piece)
    try:
        details = extract_details(phrase, today)
    except (InvalidDateError, InvalidTimeError):
        # The split cut a value in two, as in "three and forty five pm".
        return set()

    facts = {"date": details.has_date, "time": details.has_time, "title": extract_title(phrase)}
    return {name for name, value in facts.items() if value}
