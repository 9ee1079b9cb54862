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
    RECORD_NOUN,
    REMIND,
    STRONG_VERB,
)

ASK_FOR = join_alternatives(
    CREATE_VERB, join_words("give, send, i need, i want, i would like, how about, what about")
)
NOT_REMOVED = rf"(?! {FEW_WORDS}(?:removed|deleted))"
# "Call me Sam" and "take a look" are no errands.
NOT_AN_IDIOM = r"(?! (?:me|it|you|that|my name|a look|care|well)\b)"
# The start of a later clause, where another imperative may stand.
CLAUSE_START = r"(?:[,.;:?!]|and|please|then|so|(?:can|could|will|would) you) "

OPENING_REQUEST = compile_rule(
    # "remind me"
    rf"{OPENING}{REMIND}",
    # "set up a team meeting", "I need a reminder"
    rf"{OPENING}{ASK_FOR}(?: up| me)? (?:an?|another|new) (?:\S+ )?{RECORD_NOUN}{NOT_REMOVED}",
    # "reminder to", "todo:"
    rf"{OPENING}(?:{CREATE_VERB} )?(?:reminder|task|todo) (?:to|for|:)",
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
    # "let my calendar know"
    rf"(?:let|have) my {CALENDAR} (?:know|show)",
    # "update my calendar with"
    rf"update (?:my|the) {CALENDAR}(?= (?:with|for|that|to|\W)|$)",
)
