"""Whether a message is about a planner, or is meant for another kind of assistant."""

from app.services.assistant.grammar.intent_rules.fragments import (
    COLLECTION,
    COURTEOUS_OPENING,
    FEW_WORDS,
    OPENING,
)
from app.services.assistant.grammar.phrase import compile_rule, join_words, skip_words
from app.services.assistant.grammar.vocabulary import (
    DEVICE_NOUN,
    EVENT_NOUN,
    FOREIGN_NOUN,
    RECORD_NOUN,
    REMIND,
)

FOREIGN_VERB = join_words(
    "turn, switch, dim, brew, wake me, convert, translate, calculate, define, navigate",
    "recommend, suggest, transfer, start the, order me, mute, silence(?= my| the| all)",
)
BOOKING_VERB = join_words("book, reserve, find, get, call, rent")
TRAVEL_NOUN = join_words("flight, car, train, hotel, taxi, cab, uber, ride")

FOREIGN_COMMAND = compile_rule(
    # "dim the lights"
    rf"{OPENING}{FOREIGN_VERB}",
    # "play jazz"; "play tennis with Sam" and "play date" are plans
    rf"{COURTEOUS_OPENING}play(?! (?:\w+ )?(?:with|at \w)| date)",
    # "book me a cheap flight"
    rf"{OPENING}{BOOKING_VERB} (?:me )?an? {skip_words(2)}{TRAVEL_NOUN}",
    # "email Sam saying hello"
    rf"{COURTEOUS_OPENING}(?:send|email|text|write|reply) {skip_words(6)}(?:saying|and say)",
    # "send a text to Sam", with no date or time
    rf"{COURTEOUS_OPENING}send an? (?:text|message|sms|tweet) [^DT]*$",
    # "traffic on my way home"
    rf"{OPENING}(?:traffic|news|directions) (?:on|to|for|in|at|from|about|update)",
    # "add 5 and 7"
    rf"{OPENING}add \d+ (?:and|to) \d+$",
    # "make a new packing list"
    rf"{OPENING}(?:make|create|start) (?:me )?an? {skip_words(2)}list(?! :)",
)
DEVICE_TOPIC = compile_rule(DEVICE_NOUN)
FOREIGN_TOPIC = compile_rule(FOREIGN_NOUN)

# "my work calendar", "a task", "remind me"
PLANNER_TOPIC = compile_rule(
    rf"(?:my|the|to|on|in|onto) {FEW_WORDS}{COLLECTION}", RECORD_NOUN, REMIND
)
EVENT_TOPIC = compile_rule(EVENT_NOUN)
