"""Requests to create an event or a task."""

from app.services.assistant.grammar.intent_rules.fragments import COLLECTION, FEW_WORDS, OPENING
from app.services.assistant.grammar.phrase import (
    compile_rule,
    join_alternatives,
    join_words,
    skip_words,
)
from app.services.assistant.grammar.vocabulary import (
    CALENDAR,
    CREATE_VERB,
    CREATED,
    ERRAND_VERB,
    MASKED,
    NEW_ITEM,
    RECORD_NOUN,
    REMIND,
    STRONG_VERB,
    TASK_LIST,
)

ASK_FOR = join_alternatives(
    CREATE_VERB,
    join_words(
        "give, send, i need, i want, i would (?:like|love|appreciate), need, how about, what about"
    ),
)
NOT_REMOVED = rf"(?! {FEW_WORDS}(?:removed|deleted))"
# "Call me Sam" and "take a look" are no errands.
NOT_AN_IDIOM = r"(?! (?:me|it|you|that|my name|a look|care|well|attention)\b)"
# The start of a later clause, where another imperative may stand.
CLAUSE_START = r"(?:[,.;:?!]|and|please|then|so|(?:can|could|will|would) you) "

OPENING_REQUEST = compile_rule(
    # "remind me"
    rf"{OPENING}{REMIND}",
    # "set up a team meeting", "I need a reminder"
    rf"{OPENING}{ASK_FOR}(?: up| me)? (?:an?|another|new) (?:\S+ )?{RECORD_NOUN}{NOT_REMOVED}",
    # "give me an alert at 6"
    rf"{OPENING}(?:give|send) me an alert(?= (?:\S+ )?[DTX])",
    # "reminder to", "todo:"
    rf"{OPENING}(?:{CREATE_VERB} )?(?:reminder|task|todo) (?:to|for|:)",
    # "give me reminder of"
    rf"{OPENING}{ASK_FOR}(?: me)? (?:reminder|notification) (?:of|about|on|at|that)",
    # "update my list with"
    rf"{OPENING}update my {TASK_LIST} (?:with|to include|by adding)",
    # "one more thing for my list"
    rf"{OPENING}{NEW_ITEM} for my {COLLECTION}",
    # "reminder pay rent"
    rf"{OPENING}reminder {ERRAND_VERB}",
    # "let my calendar know", "tell my calendar that"
    rf"{OPENING}(?:i (?:need|want) |let |have )my {CALENDAR} (?:to )?(?:know|show(?! me)|say)",
    rf"{OPENING}tell my {CALENDAR} (?:that|about|i|we)",
    # "put mopping on there"
    rf"{OPENING}put {skip_words(6)}(?:on|in) there",
)
# "add", "schedule"
OPENING_STRONG_VERB = compile_rule(rf"{OPENING}{STRONG_VERB}")
# Those, and "put", "make"
OPENING_VERB = compile_rule(rf"{OPENING}{CREATE_VERB}(?! sure)")
# "buy stamps"
OPENING_ERRAND = compile_rule(rf"{OPENING}{ERRAND_VERB}{NOT_AN_IDIOM} \S+")
# "I have to buy stamps"
OBLIGATION = compile_rule(rf"{OPENING}(?<=to )(?:{ERRAND_VERB}|do) (?!me|my {COLLECTION})\S+")

LATER_REQUEST = compile_rule(
    # "..., can you remind me"
    rf"{CLAUSE_START}{REMIND}(?! (?:what|when|where|who|if))",
    # "..., so put it in"
    rf"{CLAUSE_START}{CREATE_VERB} {FEW_WORDS}(?:it|that|this|{RECORD_NOUN}|{COLLECTION})",
    # "... and add lunch"; in "and schedule for Friday" the word is a noun
    rf"{CLAUSE_START}(?:add|schedule(?! (?:for|on|is|{MASKED})\b)) \w+",
)
INDIRECT_REQUEST = compile_rule(
    # "a meeting that I must be reminded of"
    REMIND,
    # "put the party on my calendar"
    rf"{CREATE_VERB} {skip_words(12)}(?:to|on|in|into|onto) {FEW_WORDS}{COLLECTION}",
    # "I need the party added"
    rf"(?:need|needs|want|like|be|get|have) {skip_words(10)}{CREATED}",
    # "I want the party on my calendar"
    rf"(?:needs?|want|like|should|must|get|sure) \S+ {skip_words(9)}(?:to|on|in) \S+ {COLLECTION}",
    # "my calendar needs to be updated"
    rf"{CALENDAR} (?:\w+ )?(?:to )?be updated",
    # "update my calendar with"
    rf"update (?:my|the) {CALENDAR}(?= (?:with|for|that|to|\W)|$)",
)
