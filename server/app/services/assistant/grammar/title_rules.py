"""The wording around a title. It matches text whose dates and times are already masked.

Each rule's comment quotes what it removes; words in brackets are context, and stay.
"""

import re

from app.services.assistant.grammar.phrase import compile_rule, join_alternatives, join_words
from app.services.assistant.grammar.vocabulary import (
    ASSISTANT_NAME,
    CALENDAR,
    COURTESY,
    CREATE_VERB,
    CREATED,
    ENTRY_NOUN,
    MASKED,
    NEW_ITEM,
    REMIND,
    REMINDER_NOUN,
    TASK_LIST,
    TASK_NOUN,
    WISH,
)

# "it", "this date", "that one"
PRONOUN = r"(?:it|that|this)(?: (?:date|event|day|1|meeting|appointment))?"
ABOUT_IT = rf"(?:for|about|of) {PRONOUN}"
GENERIC_NOUN = join_alternatives(ENTRY_NOUN, REMINDER_NOUN, rf"{TASK_NOUN}s?", "note")
POLITE_PREFIX = rf"(?:(?:{COURTESY}|{WISH}) ){{0,5}}"
I_WANT = r"(?:i (?:need|want|would (?:like|love|appreciate))|^need)"
HOW_ABOUT = r"(?:how|what) about"
AT_CLAUSE_END = r"(?= [^a-z\d]| please| thank| so |$)"

INTO = join_words("on ?to, in ?to, to, on, in")
LIST_POSITION = r"(?:at|on|to) (?:the )?(?:top|bottom|end) of"
# The "family" of "my family calendar".
COLLECTION_NAME = r"(?:(?!to )[a-z']+ ){0,2}?"
DESTINATION = join_alternatives(
    # "on my work calendar", "to tomorrow's list"
    rf"(?:{INTO}|for|under|{LIST_POSITION}) (?:my|the|our|D+) "
    rf"{COLLECTION_NAME}(?:{CALENDAR}|{TASK_LIST})",
    r"(?:on|in) there(?= [^a-z]| please| too|$)",
    # "to calendar", "on todo list"
    rf"{INTO} (?:calendar|tasks|reminders|(?=\S+ list|list of){TASK_LIST})",
)

# The words that introduce a date or a time

LINKING_VERB = r"(?:that |which |it )?(?:is|are|will be|should be)"
SCHEDULE_VERB = join_words(
    "due, scheduled, planned, set up, set, happening, held, taking place, coming up",
    "starting, starts?, beginning, begins",
)
SCHEDULE_PREPOSITION = join_words(
    "on, at, for, by, from, before, around, about, of, between, sometime, later, no later than",
    "the date of, the date, this, the, coming, 1st thing",
)
# "which is scheduled for Friday", "at 3 booked"
SCHEDULE_WORDS = (
    rf"(?:{LINKING_VERB} )?(?:{SCHEDULE_VERB} )?(?:{SCHEDULE_PREPOSITION} ){{0,3}}"
    r"(?:D+|T+)"
    r"(?: (?:scheduled|planned|booked|marked|set up))?"
)

# The request

ASK_FOR_REMINDER = join_alternatives(
    rf"(?:{CREATE_VERB}|give|send|get|have|leave)(?: up)?(?: me)?(?: up)?",
    I_WANT,
    HOW_ABOUT,
    "with|as",
)
REMINDER_MODIFIER = join_words("an?, the, another, new, calendar", MASKED)

# Removed wherever they stand, in this order.
REQUEST_RULES = (
    compile_rule(SCHEDULE_WORDS),
    # "open my calendar and"
    compile_rule(
        rf"(?:open|go (?:in)?to|check) (?:up )?(?:my |the )?{CALENDAR}(?: app)? (?:and|,)"
    ),
    compile_rule(
        # "let my calendar know"
        rf"(?:let |have )?my {CALENDAR} (?:to )?(?:know|show|say)",
        # "tell my calendar", "have my calendar [remind me]"
        rf"(?:tell|have|ask) my {CALENDAR}(?! (?:to )?(?:be )?(?:{CREATED}|updated))",
        # "update my list with", "one more thing for my list"
        rf"update my {TASK_LIST} (?:with|to include|by adding)",
        rf"{NEW_ITEM} for my {TASK_LIST}",
        # "my list needs [milk] added to it"
        rf"my (?:{CALENDAR}|{TASK_LIST}) needs(?! (?:to be )?(?:{CREATED}|updated))",
        rf"{CREATED} (?:to|on) it$",
        # "get [jury duty on my calendar]"
        rf"get(?= .* on my {CALENDAR})",
    ),
    # "please put that down in my calendar as an event for me"
    compile_rule(
        rf"{POLITE_PREFIX}{CREATE_VERB} {PRONOUN}(?: (?:down|in|up))?(?: {DESTINATION})?"
        rf"(?: as an? {GENERIC_NOUN})?(?: for me)?{AT_CLAUSE_END}"
    ),
    compile_rule(
        # "add to my calendar"
        rf"{POLITE_PREFIX}{CREATE_VERB}(?: {PRONOUN})?(?: down)? {DESTINATION}",
        # "shopping list:"
        rf"^{TASK_LIST}(?: :|(?= add ))",
    ),
    # "and I need it added to my list", "my calendar should be updated with this"
    compile_rule(
        rf"(?:and )?(?:{I_WANT} )?(?:{PRONOUN}|my {CALENDAR}) "
        rf"(?:needs |has |is |should )?(?:to )?(?:be )?(?:{CREATED}|updated)"
        rf"(?: with {PRONOUN}| {DESTINATION})?"
    ),
    # "mark my calendar with"
    compile_rule(
        rf"{POLITE_PREFIX}(?:{CREATE_VERB}|update)(?: off| out)? "
        rf"(?:(?:my|the) {CALENDAR}|calendar)(?! (?:event|entry|invite|item|reminder))"
        rf"(?: with)?(?: {PRONOUN}$)?"
    ),
    # "needs to go on my list", "be added to my calendar"
    compile_rule(
        r"(?:(?:(?:needs |has )?to |should |must )?(?:be|go|goes|is|gets) )?"
        rf"(?:{CREATED} |down )?{DESTINATION}"
    ),
    # "set a new reminder for it", "I need an alert set"
    compile_rule(
        rf"{POLITE_PREFIX}{ASK_FOR_REMINDER} (?:{REMINDER_MODIFIER} ){{0,3}}{REMINDER_NOUN}"
        rf"(?: {CREATED}| go off)?(?: for me)?(?: {ABOUT_IT}{AT_CLAUSE_END})?"
    ),
    # "[vet visit] and create an event for it"
    compile_rule(
        rf"(?<=\S ){POLITE_PREFIX}{CREATE_VERB} an? (?:new )?{GENERIC_NOUN}"
        rf"(?: {ABOUT_IT})?(?: X+)*(?: please| \.)*$"
    ),
    # "can you remind me about it"
    compile_rule(
        rf"{POLITE_PREFIX}(?:to |that will |so i )?(?!remember){REMIND}"
        r"(?: later| again| at a later time)?"
        rf"(?: (?:about |of )?{PRONOUN}{AT_CLAUSE_END})?"
    ),
    compile_rule(
        # "[a meeting] set up [with Sam]"
        rf"(?:(?<=meeting )|(?<=appointment )){CREATED}(?= with| for| [DTX])",
        # "[a birthday] reminder [for Max]"
        r"(?<=[a-z] )(?<! an )(?<!new )(?<!the )(?<! a )reminder(?= for| [DTX]|$)",
    ),
    # "as a new task"
    compile_rule(rf"as an? (?:new )?{GENERIC_NOUN}"),
    compile_rule(
        "for me(?= [DTX])",
        "please|thanks|um+|uh+|erm",
        "thank you(?! (?:note|card|letter|email)s?)",
    ),
)

# The start of the message

BEFORE_COMMAND = join_alternatives(
    MASKED, COURTESY, WISH, r"(?:do not forget|remember) to", "to", r"(?:i |we )?will"
)
COMMAND_VERB = join_alternatives(
    r"(?:make|take) (?:a )?note(?: of)?",
    r"make sure(?: i)?",
    join_words("note to self, save the date, can(?! you), could(?! you)"),
    # "create and add", "put me down"
    rf"{CREATE_VERB}(?: (?:and|or) {CREATE_VERB})?(?: me| us| something)?"
    r"(?: (?:up|down|in|off|out|aside))?",
)
# "could you please set up"
COMMAND = re.compile(rf"(?:{BEFORE_COMMAND} ){{0,12}}{COMMAND_VERB}(?: |$)")

STATEMENT_OPENING = join_alternatives(
    join_words("note to self, there is, there will be, it is"),
    HOW_ABOUT,
    r"(?:i|we) (?:will )?(?:have got|have|got|need|want|would like)",
    r"(?:got|need)(?= an? )",
    r"plans (?:to|for)",
    r"or so|so (?:that )?i can|i (?:can |will )?remember",
    r"(?:i am|we are)(?: going to| scheduled| booked| supposed to| planning to| having)?",
    r"(?:i|we) will(?: be)?",
)
EMPTY_VERB = join_alternatives(
    r"(?:go|going) for",
    r"(?:have|do)(?= (?:an?|lunch|dinner|breakfast|coffee|drinks)\b)",
)
EMPTY_NOUN = join_alternatives(
    # "some time [for reading]"
    rf"(?:some )?time(?= for| to| {MASKED})",
    "for us",
    rf"1(?= {GENERIC_NOUN})",
    # "event [pool party]", but the noun stays in "event with Amy"
    rf"(?:{GENERIC_NOUN}|calendar)(?= (?!(?:{MASKED} )*(?:with|at|in) [a-z]))",
)
LEADING_FUNCTION_WORD = join_words(
    "an?, the, my, our, another, new(?! york| year), that, this",
    "to, for, about, of, as, is, me, following, regarding",
)
NAMING_WORD = join_words(
    "saying, says, called, named, titled, entitled, labell?ed, with the (?:title|name|subject)"
)
LEADING_WORD = join_alternatives(
    MASKED,
    COURTESY,
    WISH,
    REMIND,
    STATEMENT_OPENING,
    EMPTY_VERB,
    EMPTY_NOUN,
    LEADING_FUNCTION_WORD,
    NAMING_WORD,
)
# "I have a [dentist appointment]", "an event called [Kickoff]"
LEADING_FILLER = re.compile(rf"(?:{LEADING_WORD}(?: |$))*")

# The end of the message

TRAILING_WORD = join_alternatives(
    MASKED,
    ASSISTANT_NAME,
    r"[,.;:!?(-]",
    # These end a title too, as in "let the plumber in", unless they follow consumed text.
    r"(?<=[DTX] )(?:\)|on|in|it)",
    r"(?<=time )down",
    r"(?:will|would|can|could) you",
    join_words("and, is, for, to, with, of, that, at, the, an?, so, okay, ok, too, as well"),
    join_words("instead, for me, for us, scheduled, added, save the date, or so, or whatever"),
    join_words("later on, later, sometime, at some point"),
    # "[party on Friday, please] add"
    r"(?<=[DTX,] )(?:add|save|schedule|book)",
)
# "[lunch] for me, will you?"
TRAILING_FILLER = compile_rule(rf"(?:{TRAILING_WORD}(?: |$)){{1,20}}$")
