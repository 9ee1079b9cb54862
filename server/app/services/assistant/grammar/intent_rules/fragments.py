"""Parts of a sentence that the rules of several intents share."""

from app.services.assistant.grammar.phrase import join_alternatives, join_words, skip_words
from app.services.assistant.grammar.vocabulary import CALENDAR, COURTESY, MASKED, TASK_LIST, WISH

COLLECTION = join_alternatives(CALENDAR, TASK_LIST)
FEW_WORDS = skip_words(3)
QUESTION_WORD = join_words(
    "what, when, where, who, whom, whose, which, why, how(?! about), whether"
)

OPENING_WORD = join_alternatives(
    COURTESY,  # could you
    WISH,  # I need to
    rf"(?:for |on |at )?{MASKED}",  # on Friday
    rf"(?:for|on|in|to) (?:my|the) {COLLECTION}",  # on my list
    rf"{COLLECTION}(?: [:,]|(?= add ))",  # calendar:
)
# From the start of a message to its main verb.
OPENING = rf"^(?:{OPENING_WORD} ){{0,8}}"
# The same, for a verb that means something else after a wish: "finish X", "I need to finish X".
COURTEOUS_OPENING = rf"^(?:{COURTESY} ){{0,8}}"
