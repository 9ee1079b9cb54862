"""Removes the wording of a request, which leaves the title."""

import re

from app.services.assistant.grammar.phrase import Phrase, compile_rule, join_alternatives
from app.services.assistant.grammar.vocabulary import (
    ASSISTANT_NAME,
    CALENDAR,
    COURTESY,
    CREATE_VERB,
    CREATED,
    ENTRY_NOUN,
    MASKED,
    REMIND,
    REMINDER_NOUN,
    TASK_LIST,
    TASK_NOUN,
    WISH,
)

MAX_TITLE_LENGTH = 200

PRONOUN = r"(?:it|that|this)(?: (?:date|event|day|1|meeting|appointment))?"
GENERIC_NOUN = join_alternatives(ENTRY_NOUN, REMINDER_NOUN, rf"{TASK_NOUN}s?", "note")
POLITE = rf"(?:(?:{COURTESY}|{WISH}) ){{0,5}}"
AT_CLAUSE_END = r"(?= [^a-z\d]| please| thank| so |$)"
DESTINATION = join_alternatives(
    r"(?:on ?to|in ?to|to|on|in|for|under) (?:my|the|our|D+) (?:(?!to )[a-z']+ ){0,2}?"
    rf"(?:{CALENDAR}|{TASK_LIST})",
    rf"(?:on ?to|in ?to|to|on|in) (?:calendar|tasks|reminders|(?=\S+ list|list of){TASK_LIST})",
)

SCHEDULE_WORDS = compile_rule(
    r"(?:(?:that |which |it )?(?:is|are|will be|should be) )?"
    r"(?:(?:due|scheduled|planned|set(?: up)?|happening|starting|starts?|beginning|begins|held"
    r"|taking place|coming up) )?"
    r"(?:(?:on|at|for|by|from|before|around|about|of|between|sometime|later|no later than"
    r"|the date(?: of)?|this|the|coming) ){0,3}(?:D+|T+)"
    r"(?: (?:scheduled|planned|booked|marked|set up))?"
)
# Removed wherever they stand, in this order.
REQUEST_RULES = (
    SCHEDULE_WORDS,
    # "open my calendar and"
    compile_rule(
        rf"(?:open|go (?:in)?to|check) (?:up )?(?:my |the )?{CALENDAR}(?: app)? (?:and|,)"
    ),
    compile_rule(
        rf"(?:let |have )?my {CALENDAR} (?:know|show|needs)", rf"get(?= .* on my {CALENDAR})"
    ),
    # "please add that to my calendar"
    compile_rule(
        rf"{POLITE}{CREATE_VERB} {PRONOUN}(?: (?:down|in|up))?(?: {DESTINATION})?"
        rf"(?: as an? {GENERIC_NOUN})?(?: for me)?{AT_CLAUSE_END}"
    ),
    # "add to my calendar"
    compile_rule(
        rf"{POLITE}{CREATE_VERB}(?: {PRONOUN})?(?: down)? {DESTINATION}", rf"^{TASK_LIST} :"
    ),
    # "I need it added"
    compile_rule(
        rf"(?:and )?(?:i (?:need|want|would like) )?(?:{PRONOUN}|my {CALENDAR}) "
        rf"(?:needs |has |is |should )?(?:to )?(?:be )?(?:{CREATED}|updated)"
        rf"(?: with {PRONOUN}| {DESTINATION})?"
    ),
    # "mark my calendar"
    compile_rule(
        rf"{POLITE}(?:{CREATE_VERB}|update)(?: off| out)? (?:(?:my|the) {CALENDAR}|calendar)"
        rf"(?! (?:event|entry|invite|item|reminder))(?: with)?(?: {PRONOUN}$)?"
    ),
    # "needs to go on my list"
    compile_rule(
        r"(?:(?:(?:needs |has )?to |should |must )?(?:be|go|goes|is|gets) )?"
        rf"(?:{CREATED} |down )?{DESTINATION}"
    ),
    # "set a reminder for it"
    compile_rule(
        rf"{POLITE}(?:(?:{CREATE_VERB}|give|send|get|have|leave)(?: up)?(?: me)?"
        rf"|i (?:need|want|would like)|(?:how|what) about|with|as) "
        rf"(?:(?:an?|the|another|new|calendar|{MASKED}) ){{0,3}}{REMINDER_NOUN}"
        rf"(?: {CREATED}| go off)?(?: for me)?(?: (?:for|about|of) {PRONOUN}{AT_CLAUSE_END})?"
    ),
    # "and create an event for it"
    compile_rule(
        rf"(?<=\S ){POLITE}{CREATE_VERB} an? (?:new )?{GENERIC_NOUN}"
        rf"(?: (?:for|about|of) {PRONOUN})?(?: X+)*(?: please| \.)*$"
    ),
    # "can you remind me about it"
    compile_rule(
        rf"{POLITE}(?:to |that will |so i )?(?!remember){REMIND}(?: later| again)?"
        rf"(?: (?:about |of )?{PRONOUN}{AT_CLAUSE_END})?"
    ),
    compile_rule(rf"as an? (?:new )?{GENERIC_NOUN}"),
    compile_rule(r"for me(?= [DTX])|please|thanks|thank you(?! (?:note|card|letter|email)s?)"),
)

COMMAND = re.compile(
    rf"(?:(?:{MASKED}|{COURTESY}|{WISH}|(?:do not forget|remember) to|to|(?:i |we )?will) ){{0,12}}"
    r"(?:(?:make|take) (?:a )?note(?: of)?|make sure(?: i)?|note to self|save the date|can|could"
    rf"|{CREATE_VERB}(?: (?:and|or) {CREATE_VERB})?(?: me| us| something)?"
    r"(?: (?:up|down|in|off|out|aside))?)"
    r"(?: |$)"
)
LEADING_WORD = join_alternatives(
    MASKED,
    COURTESY,
    WISH,
    REMIND,
    r"note to self|there (?:is|will be)|it is|(?:how|what) about",
    r"(?:i|we) (?:will )?(?:have got|have|got|need|want|would like)|got(?= an? )",
    r"(?:i am|we are)(?: going to| supposed to| planning to| having)?|(?:i|we) will(?: be)?",
    r"(?:go|going) for|(?:have|do)(?= (?:an?|lunch|dinner|breakfast|coffee|drinks)\b)",
    rf"(?:some )?time(?= for| to| {MASKED})|for us",
    rf"(?:{GENERIC_NOUN}|calendar)(?= (?!(?:{MASKED} )*(?:with|at|in) [a-z]))",
    r"an?|the|my|our|another|new(?! york| year)|that|this|to|for|about|of|as|is|me|following",
    r"regarding|saying|says|called|named|titled|entitled|labell?ed|with the (?:title|name|subject)",
)
LEADING_FILLER = re.compile(rf"(?:{LEADING_WORD}(?: |$))*")
TRAILING_WORD = join_alternatives(
    MASKED,
    ASSISTANT_NAME,
    r"[,.;:!?(-]|(?<=[DTX] )(?:\)|on|in|it)",
    r"and|is|for|to|with|of|that|at|the|an?|so|okay|ok|too|as well|instead|for me|for us",
    r"(?:will|would|can|could) you|scheduled|added|(?<=time )down",
)
TRAILING_FILLER = compile_rule(rf"(?:{TRAILING_WORD}(?: |$)){{1,20}}$")


def extract_title(phrase: Phrase, *, keeps_verb: bool = False) -> str:
    """Returns the title of a `phrase` whose details are consumed; empty if it has none.

    `keeps_verb` is for text such as "remind me to book a table", where the verb is the task.
    """
    for rule in REQUEST_RULES:
        phrase.consume_all(rule)

    if not keeps_verb:
        consume_prefix(phrase, COMMAND)
    consume_prefix(phrase, LEADING_FILLER)
    phrase.consume_first(TRAILING_FILLER)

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
