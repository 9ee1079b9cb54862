"""Decides what a message asks for."""

import re
from datetime import date
from enum import Enum, auto

from app.services.assistant.grammar.details import Details, extract_details
from app.services.assistant.grammar.phrase import Phrase, compile_rule
from app.services.assistant.grammar.vocabulary import (
    CALENDAR,
    COURTESY,
    CREATE_VERB,
    ENTRY_NOUN,
    ERRAND_VERB,
    EVENT_NOUN,
    FOREIGN_NOUN,
    REMIND,
    STRONG_VERB,
    TASK_LIST,
    TASK_NOUN,
    WISH,
)


class Intent(Enum):
    CREATE = auto()
    CHANGE = auto()
    DELETE = auto()
    QUESTION = auto()
    PLAN_DAY = auto()
    UNKNOWN = auto()


OPENING = rf"^(?:(?:{COURTESY}|{WISH}|(?:for |on |at )?[DTX]+) ){{0,8}}"
RECORD_NOUN = rf"(?:{ENTRY_NOUN}|{TASK_NOUN}|reminder|meeting|appointment)"
PLANNER_NOUN = rf"(?:{CALENDAR}|{TASK_LIST}|{RECORD_NOUN})"
OVERVIEW_NOUN = rf"(?:{CALENDAR}|{TASK_LIST}|events|meetings|appointments|plans|items|things)"
QUESTION_WORD = r"(?:what|when|where|who|whom|whose|which|why|how|if|whether)"

PLAN_DAY = compile_rule(
    rf"{OPENING}(?:(?:re)?plan|organi[sz]e|schedule|time (?:- )?block|structure)(?: out)? "
    r"(?:(?:the rest of )?(?:my|the) (?:day|morning|afternoon|evening|tasks)(?! (?:trip|off|out))"
    r"(?: for)?(?: [DT]+)?|(?<=plan )(?:for )?D+)(?: (?:please|for me|[^\w\s]))*$"
    rf"|{OPENING}fit (?:in )?my (?:open )?tasks"
)
RECALL = compile_rule(
    rf"remind me (?:again )?(?:{QUESTION_WORD}(?! .* to )|what|(?:(?:of|about) )?"
    rf"(?:(?:all|any|my|the|of|upcoming|other|D+) )+{OVERVIEW_NOUN}(?! (?:with|to)\b))"
)
OPENING_REQUEST = compile_rule(
    rf"{OPENING}(?:(?:be )?{REMIND}|(?:{CREATE_VERB}|give me|send me|i need|i want|i would like)"
    rf"(?: up| me)? (?:an?|another|new) (?:\S+ )?{RECORD_NOUN}(?! (?:\S+ ){{0,4}}(?:removed|deleted))"
    rf"|(?:{CREATE_VERB} )?(?:reminder|task|todo) (?:to|for|:))"
)
OPENING_STRONG_VERB = compile_rule(rf"{OPENING}{STRONG_VERB}")
OPENING_VERB = compile_rule(rf"{OPENING}{CREATE_VERB}")
OPENING_ERRAND = compile_rule(
    rf"{OPENING}{ERRAND_VERB}(?! (?:me|it|you|that|my name|a (?:look|break))\b) \w+"
)
OBLIGATION = compile_rule(
    rf"{OPENING}(?:i|we) (?:\w+ )?(?:(?:need|have|got) to|must|should) {ERRAND_VERB}"
)
INNER_REQUEST = compile_rule(
    rf"{REMIND}|{CREATE_VERB}(?: \S+){{0,12}} (?:(?:to|on|in|into|onto) (?:\S+ ){{0,3}}"
    rf"(?:{CALENDAR}|{TASK_LIST})|reminder)|{CREATE_VERB} (?:it|that|this|my {CALENDAR})"
    rf"|(?:added|(?:need|want|like) \S+.* (?:to|on|in)|to (?:be|go) (?:\w+ )?(?:on|in)) (?:to )?(?:my|the) "
    rf"(?:{CALENDAR}|{TASK_LIST})"
)

DELETE = compile_rule(
    r"(?:delet|remov|eras|cancell?|clear|wip|eliminat|unschedul|discard|purg)(?:e|ed|ing)?"
    rf"|{OPENING}(?:scratch|scrap|forget|nix|reset|empty|stop|undo|ditch|nuke|dismiss|disable|skip)"
    r"|get rid of|call(?:ed)? off|no longer|any ?more|(?:do not|will not) (?:need|want|remind|add"
    r"|schedule|set|create|book|put)|(?:can|will|am|are|is) not (?:make|go|going|attend\w*|be|happening)"
    rf"|(?:off|off of|from|out of) (?:my|the) (?:\S+ )?(?:{CALENDAR}|{TASK_LIST})"
    rf"|(?:drop|trash|turn off|take (?:off|out)) (?:my|the|all) (?:\S+ ){{0,2}}{RECORD_NOUN}s?"
    rf"|{CALENDAR} (?:blank|empty)|free up"
)
CHANGE = compile_rule(
    rf"{OPENING}(?:resched\w+|postpone|delay|defer|rename|edit|modify|(?:de|re)?prioriti[sz]e"
    r"|(?:move|push|shift|bump|change|switch|update|bring(?= .* forward)|extend|shorten)"
    rf"(?! my {CALENDAR} with) (?:.* )?(?:(?:to|until|for) (?:[DT]+|\d+)|back|forward|earlier|later"
    rf"|priority|{RECORD_NOUN}|{EVENT_NOUN})"
    r"|(?:tick|check|cross|mark|scratch) (?:.* )?off(?! [DT])|(?:done|finished) with)"
    r"|(?:is|are|as|been|mark .*|set .*) (?:now |all )?(?:done|completed?|finished|in progress)(?! by)"
    r"|^(?:i|we) (?:\w+ ){0,2}(?:finished|completed|did(?! not)|done)|(?:done|finished)(?: [.!])?$"
    r"|(?:been|was|got|is) (?:moved|rescheduled|postponed|changed|pushed)"
)
COMPLETE = compile_rule(rf"^(?:{COURTESY} )*(?:complete|finish|finished|completed)")
REPRIORITIZE = compile_rule(
    rf"{OPENING}(?:make|set|mark|flag|change|raise|lower|bump|give)(?! an?\b)|(?:is|are) X+"
)

QUESTION = compile_rule(
    rf"{OPENING}(?:{QUESTION_WORD}(?! about)|any|anything|(?:do|does|did|is|are|am|was|were|has)(?! not)"
    r"(?= (?:i|we|you|my|the|there|it|that|this|any\w*|[DT]+)\b(?<!do my)(?<!do the))|is|are|does"
    r"|(?:have|will|should|shall) (?:i|you|it|there|my|the)|show|list|tell|read(?= (?:me|my|out|back|off|the list))"
    r"|display|give me|check(?! (?:in|on|out|up)\b)|open|find(?! (?:a |some )?time (?:for|to))|search|look"
    r"|see|view|know|hear|pull up|bring up|go (?:over|through)|repeat|recite|confirm|describe|verify)"
    r"|(?:do|did|have|am) i (?:have|got|free|busy|need|\w+ing)|(?:is|are) there|what (?:is|are|do|time)"
    r"|(?:let me|to) know|tell me|i wonder|yes or no|(?:sort|rank|prioriti[sz]e) my (?:tasks|day)"
)
OVERVIEW = compile_rule(
    rf"^(?:(?:{COURTESY}|i need|i want|get|my|the|all|for|on|of|next|upcoming|open|overdue|[DTX]+) )*"
    rf"(?:{OVERVIEW_NOUN}|free time|(?:weekly )?(?:review|summary|recap)|(?<=next ){RECORD_NOUN})"
    r"(?: (?:for|on|of|due|please|[DTX]+|[^\w\s]))*$"
)

FOREIGN_TOPIC = compile_rule(
    rf"{FOREIGN_NOUN}|{OPENING}(?:play(?! (?:\w+ )?(?:with|at)\b)|turn|switch|dim|wake me|convert|translate"
    r"|calculate|define|navigate|transfer|(?:book|reserve|find|get) (?:me )?an? (?:\S+ )?(?:flight|car|train))"
)
PLANNER_TOPIC = compile_rule(rf"{PLANNER_NOUN}|{REMIND}")
PAST_TENSE = compile_rule(
    r"was|were|had|went|did|ago|left|saw|met|came|used to|(?:i|we|he|she|they|it) \w+[^e]ed"
)
REMARK = compile_rule(
    r"is|are|am|feel\w*|love|like|hate|hope|think|you|thanks?|bye|goodbye|good|nice|great|happy|not"
)
PLAN_MARKER = compile_rule(
    rf"{EVENT_NOUN}|{WISH}|due|deadline|(?:i|we) (?:will|have|got)|going to|(?:am|are|is) (?!feeling)\w+ing"
    r"|(?:am|are|is) (?:off|out|away|on)"
)
EVENT = compile_rule(EVENT_NOUN)


def read_intent(source: str, today: date) -> Intent:
    """Raises `InvalidDateError` or `InvalidTimeError` if `source` names one that does not exist."""
    phrase = Phrase(source)
    details = extract_details(phrase, today)
    return classify_intent(phrase.text, details)


def classify_intent(text: str, details: Details) -> Intent:
    """Classifies the `text` of a phrase from which `details` were consumed."""
    if PLAN_DAY.search(text):
        return Intent.PLAN_DAY
    if RECALL.search(text) or (OVERVIEW.search(text) and not details.has_time):
        return Intent.QUESTION
    if OPENING_REQUEST.search(text):
        return Intent.CREATE
    if OPENING_STRONG_VERB.search(text):
        return Intent.UNKNOWN if is_foreign_request(text, details) else Intent.CREATE
    if QUESTION.search(text) and not is_question_with_request(text):
        return Intent.QUESTION
    if is_change(text, details):
        return Intent.CHANGE
    if DELETE.search(text):
        return Intent.DELETE
    return Intent.CREATE if is_creation(text, details) else Intent.UNKNOWN


def is_question_with_request(text: str) -> bool:
    """Detects "when I get home, remind me to ..." and "tell me to ...", which ask nothing."""
    return bool(re.search(r"^(?:when|if) (?:i|it|we)\b.* remind me|tell me (?:\S+ ){0,3}to ", text))


def is_change(text: str, details: Details) -> bool:
    if CHANGE.search(text):
        return True
    is_reprioritized = details.priority and (REPRIORITIZE.search(text) or text.endswith("X"))
    return bool(COMPLETE.search(text) or is_reprioritized) and not details.has_schedule


def is_foreign_request(text: str, details: Details) -> bool:
    is_planned = PLANNER_TOPIC.search(text) or (details.has_schedule and EVENT.search(text))
    return bool(FOREIGN_TOPIC.search(text)) and not is_planned


def is_creation(text: str, details: Details) -> bool:
    if INNER_REQUEST.search(text) and PLANNER_TOPIC.search(text):
        return True
    if OBLIGATION.search(text) or (OPENING_ERRAND.search(text) and details.has_schedule):
        return True
    if is_foreign_request(text, details):
        return False
    if OPENING_VERB.search(text):
        return details.has_schedule or bool(PLANNER_TOPIC.search(text))
    return bool(OPENING_ERRAND.search(text)) or is_planned_statement(text, details)


def is_planned_statement(text: str, details: Details) -> bool:
    """Tells "dentist on Friday" and "I fly on Friday" from "I feel great today"."""
    if not details.has_schedule or PAST_TENSE.search(text):
        return False
    if PLAN_MARKER.search(text):
        return True
    return not text.endswith("?") and (details.has_time or not REMARK.search(text))
