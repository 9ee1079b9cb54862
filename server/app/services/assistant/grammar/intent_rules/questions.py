"""Questions, and requests to show or to plan what the user already has."""

from app.services.assistant.grammar.intent_rules.fragments import (
    COLLECTION,
    FEW_WORDS,
    OPENING,
    QUESTION_WORD,
)
from app.services.assistant.grammar.phrase import compile_rule, join_alternatives, join_words
from app.services.assistant.grammar.vocabulary import COURTESY, MASKED, PUNCTUATION, RECORD_NOUN

OVERVIEW_NOUN = join_words(COLLECTION, "events, meetings, appointments, plans, items, things")

PLAN_VERB = join_words("plan, replan, organi[sz]e, schedule, time (?:- )?block, structure")
PLAN_DAY = compile_rule(
    # "plan the rest of my day"
    rf"{OPENING}{PLAN_VERB}(?: out)? (?:the rest of )?"
    r"(?:my|the) (?:day|morning|afternoon|evening|tasks)"
    rf"(?: (?:for|me|please|{MASKED}|{PUNCTUATION}))*$",
    # "plan tomorrow for me"
    rf"{OPENING}(?:re)?plan(?: out| for)? D+(?: (?:for|me|please|{PUNCTUATION}))*$",
    # "fit in my open tasks"
    rf"{OPENING}fit (?:in )?my (?:open )?tasks",
)

# "Remind me when I get home to call" and "remind me when it is 5" ask for a reminder.
NOT_A_CONDITION = r"(?! .* to | (?:it is|i \w+ to) )"
DETERMINER = join_words("all, any, my, the, of, upcoming, other, D+")
RECALL = compile_rule(
    # "remind me where the party is"
    rf"remind me (?:again )?(?:what|(?:{QUESTION_WORD}|if){NOT_A_CONDITION})",
    # "remind me of all my meetings"
    rf"remind me (?:of |about )?(?:{DETERMINER} )+{OVERVIEW_NOUN}(?! (?:with|to)\b)",
    r"(?:do you|not) remember",
)

BEFORE_OVERVIEW = join_words(
    COURTESY,
    "i need, i want, get, my, the, all, for, on, of, next, upcoming, open, overdue",
    MASKED,
)
OVERVIEW_SUBJECT = join_alternatives(
    OVERVIEW_NOUN, "free time", r"(?:weekly )?(?:summary|recap)", rf"(?<=next ){RECORD_NOUN}"
)
AFTER_OVERVIEW = join_words("for, on, of, due, please", MASKED, PUNCTUATION)
# A message with no verb: "my schedule for Friday, please"
OVERVIEW = compile_rule(rf"^(?:{BEFORE_OVERVIEW} )*{OVERVIEW_SUBJECT}(?: {AFTER_OVERVIEW})*$")

AUXILIARY = join_words("do, did, am, have, has, will, should, shall(?! we)")
YES_NO_OPENER = join_words(
    "is, are, was, were, does, did, do you, have you, has, will my, will the"
)
SHOW_VERB = join_words(
    "show, (?<!todo )list, tell, display, give me, open, search, look, view, know, hear, repeat",
    "find(?! us X+)",
    "recite, confirm, describe, verify, pull up, bring up, go over, go through, summari[sz]e",
    "provide, walk me through, brief me, keep me",
)
# These also start an errand, as in "read chapter 3", so their object decides.
READ_VERB = join_words("read, see, review, get, check")
READ_PARTICLE = join_words("me, out, back, off, what, if, whether, to see, all, for")
READ_OBJECT = rf"(?:{OVERVIEW_NOUN}|{RECORD_NOUN}s?(?<!meeting)(?<!appointment))"

QUESTION = compile_rule(
    # "where is the party", "anything tomorrow"; "why don't we" is a suggestion
    rf"{OPENING}(?:{QUESTION_WORD}(?! do not we)|any|anything)",
    # "do I have", "will there be"
    rf"{OPENING}{AUXILIARY} (?:i|we|there|it|any\w+)",
    # "is the party on Friday"; "Friday is the party" is a statement
    rf"{OPENING}(?<![DTX] ){YES_NO_OPENER}",
    # "show my week"
    rf"{OPENING}{SHOW_VERB}",
    # "check if", "read back"
    rf"{OPENING}{READ_VERB} {READ_PARTICLE}",
    # "check my calendar"
    rf"{OPENING}(?:{READ_VERB}|do) {FEW_WORDS}{READ_OBJECT}",
    # "got anything tomorrow", "double check that", "time of my flight"
    rf"{OPENING}(?:got any\w*|double (?:- )?check|(?:time|date|location|status) of)",
    # "not sure if the party is on Friday"
    rf"{OPENING}(?:i am )?(?:wondering|not sure|curious) (?:if|whether|about)",
    # "make sure I have the party on my calendar"
    rf"{OPENING}make sure (?:that )?i have .* (?:on|in) my {COLLECTION}",
    # "..., right?", "..., don't I?"
    r"(?:(?:,|is that) (?:right|correct)|(?:do|did|is|are|have) not (?:i|we|it))(?: \?)?$",
    # Anywhere in the message: "at 3 am I free", "on Friday what do I have"
    r"(?:do|did|have|am) i (?:have|got|free|busy|need|\w+ing)",
    r"what (?:is|are|do|time|i have)",
    join_words("is there, are there, let me know, to know, tell me, i wonder, yes or no"),
    r"(?:info|information|details) (?:on|of|about|for)",
    r"(?:sort|rank|prioriti[sz]e) my (?:tasks|day)",
)
