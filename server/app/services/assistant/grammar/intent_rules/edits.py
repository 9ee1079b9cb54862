"""Requests to delete or to change something that exists."""

from app.services.assistant.grammar.intent_rules.fragments import (
    COLLECTION,
    COURTEOUS_OPENING,
    FEW_WORDS,
    OPENING,
)
from app.services.assistant.grammar.phrase import (
    compile_rule,
    join_alternatives,
    join_words,
    skip_words,
)
from app.services.assistant.grammar.vocabulary import (
    CALENDAR,
    ERRAND_VERB,
    EVENT_NOUN,
    RECORD_NOUN,
    STARTED,
)

ITEM_NOUN = join_alternatives(RECORD_NOUN, EVENT_NOUN)

DELETE_STEM = join_words(
    "delet, remov, eras, cancell?, clear, wip, eliminat, unschedul, unbook, purg"
)
# "Clear some time for reading" creates a block.
NOT_TIME_FOR = r"(?! (?:(?:some )?time|X+) (?:.* )?(?:for|to) [a-z])"
# These mean "delete" only as the main verb.
DISMISS_VERB = join_words(
    "scratch, scrap, forget, nix, reset, empty, stop, undo, ditch, nuke, dismiss, discard",
    "disable, skip, decline, strike, kill, abort, get out of, disregard, never mind, ignore",
    "abandon, axe, omit, back out of, pull out of, (?:bin|lose)(?= the| my)",
    "throw (?:away|out)(?= .* (?:reminder|event|meeting|appointment))",
)
REFUSED_VERB = join_words(
    "need, have, want(?! to forget), remind, add, schedule, set, create, book, put"
)
ATTEND_VERB = join_words(
    r"make, go, going, attend\w*, be, have, having, happening, meeting, seeing"
)

DELETE = compile_rule(
    # "remove the party", "the party is cancelled"
    rf"{DELETE_STEM}(?:e|ed|ing)?{NOT_TIME_FOR}",
    # "scrap the party"
    rf"{OPENING}{DISMISS_VERB}",
    join_words("get rid of, call off, called off, no longer, no more, any ?more"),
    rf"free up{NOT_TIME_FOR}",
    # "don't remind me"
    rf"(?:do|will) not {REFUSED_VERB}",
    # "I can't make the party"
    rf"(?:can|will|should|am|are|is) not {ATTEND_VERB}",
    # "take it off my calendar"
    rf"(?:off|off of|from|out of) (?:my|the|D+) (?:\S+ )?{COLLECTION}",
    # "drop the meeting"
    rf"(?:drop|trash|turn off|take off|take out) {FEW_WORDS}(?:{RECORD_NOUN}s|{ITEM_NOUN})",
    # "take the 3pm off", "the party on Friday is off"
    rf"{OPENING}take (?:the|my|that) (?:T+|{FEW_WORDS}{ITEM_NOUN}) {FEW_WORDS}(?:off|out)",
    rf"{ITEM_NOUN} {skip_words(6)}is off(?= [^a-z]| now|$)",
    # "drop yoga from Thursday"
    rf"{OPENING}(?:drop|pull)(?! off| by| in) {FEW_WORDS}from D+",
    # "make my list blank"
    rf"{COLLECTION} (?:blank|empty)",
    # "clean out my calendar"
    rf"(?:clean|blank)(?: up| out)? (?:my|the) {COLLECTION}",
)

# These also start an errand, as in "move the car", so they need a `MOVE_TARGET`.
MOVE_VERB = join_words(
    "move, push, shift, bump, change, switch, update, extend, shorten, bring(?= .* forward)"
)
MOVE_TARGET = join_alternatives(
    r"(?:to|until|for) (?:[DT]+|\d+)",
    join_words("back, forward, earlier, later"),
    ITEM_NOUN,
    r"by (?:X+|\S+ (?:day|week))",
    r"to (?:high|medium|low)$",
)
EDIT_VERB = join_words(r"resched\w+, postpone, delay, defer, snooze, rename, edit, modify, put off")
OPENING_MOVE_VERB = compile_rule(rf"{OPENING}{MOVE_VERB}")

SCHEDULE_CHANGE = join_alternatives(
    # "postpone the report"
    rf"{OPENING}{EDIT_VERB}",
    # "swap the meeting"
    rf"{OPENING}(?:replace|swap) {FEW_WORDS}{ITEM_NOUN}",
    # "make the demo an hour earlier"
    rf"{OPENING}(?:make|set) (?:my|the) .*(?:earlier|sooner|longer|shorter|instead|T+ T+)",
    # "make the report due on Friday", "make the demo 45 minutes"
    rf"{OPENING}make (?:my|the) .* (?:due(?: on| by)? D+|X+$)",
    # "move the report to Friday"
    rf"{OPENING}{MOVE_VERB}(?! my {CALENDAR}) (?:.* )?{MOVE_TARGET}",
    # "do the demo at 4 instead of 3"
    r"[DT]+ (?:instead of|rather than) (?:at |on )?(?:[DT]+|\d\S*|\w+day)",
    # "the demo was moved"
    r"(?:been|was|got|is) (?:moved|rescheduled|postponed|changed|pushed)",
)
PRIORITY_CHANGE = join_alternatives(
    # "deprioritise the report"
    rf"{OPENING}(?:de|re)?prioriti[sz]e(?! my (?:tasks|day))",
    # "raise the report's priority"
    rf"{OPENING}(?:set|change|raise|lower|make) .*priority",
)
NOT_TIME_OFF = r"(?<!day )(?<!time )(?<!week )"
STATUS_CHANGE = join_alternatives(
    # "tick the report off"; "mark off Friday" blocks time
    rf"(?:tick|check|cross|mark|scratch) (?:.* )?{NOT_TIME_OFF}off(?! (?:[DT]+|for|on|as|work))",
    # "I'm done with the report"
    rf"{OPENING}(?:i am )?(?:done|finished) with",
    # "the report is done"; "done by Friday" is a deadline
    r"(?:is|are|as|been|mark .*|set .*) (?:now |all )?(?:done|completed?|finished)(?! by)",
    # "report done"
    r"(?<!get )(?:done|finished)(?: [.!])?$",
    # "I just finished the report"
    r"^(?:i|we) (?:have |just |already ){0,2}(?:finished|completed|did(?! not)|done)",
    # "I've started the report", "start working on the report"
    rf"{COURTEOUS_OPENING}{STARTED}(?! .*[DT]{{2}})",
    "in progress",
)
CHANGE = compile_rule(SCHEDULE_CHANGE, PRIORITY_CHANGE, STATUS_CHANGE)

# "complete the report". With a date or a time, it is a new task.
COMPLETE = compile_rule(rf"{COURTEOUS_OPENING}(?:complete|finish|finished|completed)")
# Applies to a message that states a priority, and no date or time.
REPRIORITIZE = compile_rule(
    # "make the report urgent"
    rf"{OPENING}(?:make|set|mark|flag|change|raise|lower|bump|give)(?! an?\b)",
    # "the report is urgent"
    rf"^(?!{ERRAND_VERB} |i )[a-z].* X+$",
)
