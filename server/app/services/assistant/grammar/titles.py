"""Removes the wording of a request, which leaves the title."""

import re

from app.services.assistant.grammar.phrase import Phrase, compile_rule
from app.services.assistant.grammar.vocabulary import (
    ASSISTANT_NAME,
    CALENDAR,
    COURTESY,
    CREATE_VERB,
    ENTRY_NOUN,
    REMIND,
    REMINDER_NOUN,
    TASK_LIST,
    TASK_NOUN,
    WISH,
)

MAX_TITLE_LENGTH = 200

PRONOUN = r"(?:it|that|this)(?: (?:date|event|day|one|1))?"
PARTICIPLE = (
    r"(?:added|scheduled|put|placed|set(?: up)?|marked|created|entered|booked|updated|noted)"
)
OWNER = r"(?:my|the|our|D+)"
DESTINATION = (
    rf"(?:(?:on ?to|in ?to|to|on|in|for|under) (?:{OWNER} (?:(?!to )[a-z']+ ){{0,2}}?)?"
    rf"(?:{CALENDAR}|{TASK_LIST}))"
)
BARE_DESTINATION = r"(?:on ?to|in ?to|to|on|in) (?:calendar|todo list|tasks|reminders)"
OWNED_DESTINATION = rf"(?=\w+ (?:to )?{OWNER} ){DESTINATION}|{BARE_DESTINATION}"
REQUEST_PREFIX = rf"(?:(?:{COURTESY}|{WISH}) ){{0,5}}"
AT_CLAUSE_END = r"(?= [^a-z\d]| please| thank| (?:at|on|for) [DT]|$)"

# Removed wherever they stand, in this order.
REQUEST_RULES = [
    compile_rule(pattern)
    for pattern in (
        r"(?:(?:that |which |it )?(?:is|are|will be|should be) )?"
        r"(?:(?:due|scheduled|planned|set|happening|starting|starts?|beginning|begins|held"
        r"|taking place|coming up) )?(?:(?:on|at|for|by|from|before|around|about|of|between|sometime"
        r"|later|no later than|the date of|this) ){0,2}(?:D+|T+)",
        rf"{REQUEST_PREFIX}{CREATE_VERB} {PRONOUN}(?: (?:down|in|up))?(?: {DESTINATION})?"
        rf"(?: as an? (?:{ENTRY_NOUN}|{REMINDER_NOUN}|{TASK_NOUN}))?(?: for me)?{AT_CLAUSE_END}",
        rf"(?:and )?(?:i (?:need|want) )?(?:{PRONOUN}|my {CALENDAR}) (?:needs |has |is )?(?:to be )?"
        rf"{PARTICIPLE}(?: with {PRONOUN}| {DESTINATION})?",
        rf"{REQUEST_PREFIX}(?:{CREATE_VERB}|update) (?:my|the) {CALENDAR}(?: with)?(?: {PRONOUN}$)?",
        rf"(?:(?:(?:needs |has )?to |should |must )(?:be|go) )?(?:{PARTICIPLE} )?"
        rf"(?:{OWNED_DESTINATION})",
        rf"{REQUEST_PREFIX}(?:(?:{CREATE_VERB}|give|send|get|have|leave)(?: up)?(?: me)? "
        rf"|i (?:need|want|would like) |with |as )(?:(?:an?|the|another|new|X+|D+|T+|calendar) ){{0,3}}"
        rf"(?:reminder|alert|notification|alarm)(?: {PARTICIPLE})?(?: for me)?"
        rf"(?: (?:for|about|of) {PRONOUN}{AT_CLAUSE_END})?",
        rf"{REQUEST_PREFIX}(?:to )?(?:be )?(?=remind(?:ed| me| us)|\w+ me|do not){REMIND}"
        rf"(?: (?:about|of) {PRONOUN}{AT_CLAUSE_END})?",
        rf"as an? (?:new )?(?:{ENTRY_NOUN}|{TASK_NOUN})",
        r"please|thanks|thank you(?! (?:note|card|letter|email)s?)",
    )
]

GENERIC_NOUN = rf"(?:{ENTRY_NOUN}|{REMINDER_NOUN}|{TASK_NOUN}s?)"
# Removed from the start, for as long as one matches.
LEADING_WORDS = (
    rf"[DTX]+|{COURTESY}(?<!well)|{WISH}|{REMIND}|(?:make|take) a note(?: of)?|note to self"
    r"|(?:i|we) (?:will )?(?:have got|have|got|need|want|would like)|there (?:is|will be)|it is"
    r"|(?:i am|we are) (?:going to|supposed to|planning to|having|going(?= for))|(?:i|we) will(?: be)?"
    r"|i am|we are|(?:go|going) for|have(?= an? )|(?:some )?time(?= for| to| [DTX])"
    rf"|{GENERIC_NOUN}(?= (?!with |at [a-z]|in [a-z]))"
    r"|an?|the|my|our|another|new(?! york| year)|that|this|to|for|about|of|as|is|regarding|saying"
    r"|called|named|titled|entitled|labell?ed|says|following|me|with the (?:title|name|subject)"
)
LEADING_FILLER = re.compile(rf"(?:(?:{LEADING_WORDS})(?: |$))*")
COMMAND_PREFIX = rf"(?:(?:[DTX]+|{COURTESY}|{WISH}|(?:do not forget|remember) to) )*"
COMMAND = re.compile(
    rf"{COMMAND_PREFIX}{CREATE_VERB}(?: me| us)?(?: (?:up|down|in|off|out|aside))?(?: |$)"
)
TRAILING_FILLER = compile_rule(
    r"(?:(?:[DTX]+|[,.;:!?(-]|(?<=[DTX] )\)|and|is|for|to|with|that|at|the|an?|so|okay|ok|too|as well"
    rf"|for me|for us|will you|would you|can you|could you|instead|scheduled|added|{ASSISTANT_NAME}"
    r"|(?<=[DTX] )(?:on|in|it)|(?<=time )down)(?: |$)){1,20}$"
)


def extract_title(phrase: Phrase, *, keeps_verb: bool = False) -> str:
    """Return the title of a `phrase` whose details are consumed; empty if it has none.

    `keeps_verb` is for text such as "remind me to book a table", where the verb is the task.
    """
    for rule in REQUEST_RULES:
        phrase.consume_all(rule)

    command = None if keeps_verb else COMMAND.match(phrase.text)
    if command:
        phrase.consume_span((0, len(command[0].rstrip())))
    return trim_title(phrase)


def trim_title(phrase: Phrase) -> str:
    leading = LEADING_FILLER.match(phrase.text)
    phrase.consume_span((0, len(leading[0].rstrip()) if leading else 0))
    phrase.consume_first(TRAILING_FILLER)

    title = re.sub(r"([,;:-])(?: ?[,;:-])+", r"\1", phrase.get_remaining_source())
    return format_title(title) if re.search(r"[^\W_]", title) else ""


def format_title(text: str) -> str:
    """Capitalize `text`, unless its first word has capitals of its own, as in "iPhone"."""
    if text.split()[0].islower():
        text = text[0].upper() + text[1:]
    return text[:MAX_TITLE_LENGTH].rstrip()
