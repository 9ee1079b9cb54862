"""The wordings that signal each intent. They match text whose details are already masked."""

from app.services.assistant.grammar.phrase import compile_rule, join_alternatives
from app.services.assistant.grammar.vocabulary import (
    CALENDAR,
    COURTESY,
    CREATE_VERB,
    CREATED,
    DEVICE_NOUN,
    ERRAND_VERB,
    EVENT_NOUN,
    FOREIGN_NOUN,
    MASKED,
    PUNCTUATION,
    RECORD_NOUN,
    REMIND,
    STRONG_VERB,
    TASK_LIST,
    WISH,
)

COLLECTION = join_alternatives(CALENDAR, TASK_LIST)
# What may precede the main verb of a message.
OPENING_WORD = join_alternatives(
    COURTESY,
    WISH,
    rf"(?:for |on |at )?{MASKED}",
    rf"(?:for|on|in|to) (?:my|the) {COLLECTION}",
    rf"{COLLECTION} [:,]",
)
OPENING = rf"^(?:{OPENING_WORD} ){{0,8}}"
# The start of a later clause, where another imperative may stand.
CLAUSE_START = r"(?:[,.;:?!]|and|please|then|so|(?:can|could|will|would) you) "
FEW_WORDS = r"(?:\S+ ){0,3}"
OVERVIEW_NOUN = join_alternatives(COLLECTION, r"events|meetings|appointments|plans|items|things")
QUESTION_WORD = r"(?:what|when|where|who|whom|whose|which|why|how(?! about)|whether)"

PLAN_DAY = compile_rule(
    rf"{OPENING}(?:(?:re)?plan|organi[sz]e|schedule|time (?:- )?block|structure)(?: out)? "
    r"(?:the rest of )?(?:my|the) (?:day|morning|afternoon|evening|tasks)"
    rf"(?: (?:for|me|please|{MASKED}|{PUNCTUATION}))*$",
    rf"{OPENING}(?:re)?plan(?: out| for)? D+(?: (?:for|me|please|{PUNCTUATION}))*$",
    rf"{OPENING}fit (?:in )?my (?:open )?tasks",
)

# Creation

OPENING_REQUEST = compile_rule(
    rf"{OPENING}{REMIND}",
    rf"{OPENING}(?:{CREATE_VERB}|give|send|i need|i want|i would like|(?:how|what) about)"
    rf"(?: up| me)? (?:an?|another|new) (?:\S+ )?{RECORD_NOUN}(?! {FEW_WORDS}(?:removed|deleted))",
    rf"{OPENING}(?:{CREATE_VERB} )?(?:reminder|task|todo) (?:to|for|:)",
)
OPENING_STRONG_VERB = compile_rule(rf"{OPENING}{STRONG_VERB}")
OPENING_VERB = compile_rule(rf"{OPENING}{CREATE_VERB}(?! sure)")
OPENING_ERRAND = compile_rule(
    rf"{OPENING}{ERRAND_VERB}(?! (?:me|it|you|that|my name|a look|care|well)\b) \S+"
)
OBLIGATION = compile_rule(rf"{OPENING}(?<=to )(?:{ERRAND_VERB}|do) (?!me|my {COLLECTION})\S+")
LATER_REQUEST = compile_rule(
    rf"{CLAUSE_START}{REMIND}(?! (?:what|when|where|who|if))",
    rf"{CLAUSE_START}{CREATE_VERB} {FEW_WORDS}(?:it|that|this|{RECORD_NOUN}|{COLLECTION})",
    rf"{CLAUSE_START}(?:add|schedule(?! (?:for|on|is|{MASKED})\b)) \w+",
)
INDIRECT_REQUEST = compile_rule(
    rf"{REMIND}",
    rf"{CREATE_VERB}(?: \S+){{0,12}} (?:to|on|in|into|onto) {FEW_WORDS}{COLLECTION}",
    rf"(?:need|needs|want|like|be|get|have) (?:\S+ ){{0,10}}{CREATED}",
    rf"(?:needs?|want|like|should|must|get|sure) (?:\S+ ){{1,10}}(?:to|on|in) \S+ {COLLECTION}",
    rf"{CALENDAR} (?:\w+ )?(?:to )?be updated|(?:let|have) my {CALENDAR} (?:know|show)",
    rf"update (?:my|the) {CALENDAR}(?= (?:with|for|that|to|\W)|$)",
)

# Questions

RECALL = compile_rule(
    rf"remind me (?:again )?(?:what|(?:{QUESTION_WORD}|if)(?! .* to | (?:it is|i \w+ to) ))",
    rf"remind me (?:of |about )?(?:(?:all|any|my|the|of|upcoming|other|D+) )+{OVERVIEW_NOUN}"
    r"(?! (?:with|to)\b)",
    r"(?:do you|not) remember",
)
OVERVIEW = compile_rule(
    rf"^(?:(?:{COURTESY}|i need|i want|get|my|the|all|for|on|of|next|upcoming|open|overdue"
    rf"|{MASKED}) )*"
    rf"(?:{OVERVIEW_NOUN}|free time|(?:weekly )?(?:summary|recap)|(?<=next ){RECORD_NOUN})"
    rf"(?: (?:for|on|of|due|please|{MASKED}|{PUNCTUATION}))*$"
)
QUESTION = compile_rule(
    rf"{OPENING}(?:{QUESTION_WORD}(?! do not we)|any|anything)",
    rf"{OPENING}(?:do|did|am|have|has|will|should|shall(?! we)) (?:i|we|there|it|any\w+)",
    rf"{OPENING}(?<![DTX] )(?:is|are|was|were|does|did|do you|have you|has|will (?:my|the))",
    rf"{OPENING}(?:show|list|tell|display|give me|open|find|search|look|view|know|hear|repeat)",
    rf"{OPENING}(?:recite|confirm|describe|verify|pull up|bring up|go (?:over|through))",
    rf"{OPENING}(?:summari[sz]e|provide|walk me through|brief me|keep me)",
    r"(?:, (?:right|correct)|(?:do|did|is|are|have) not (?:i|we|it))(?: \?)?$",
    rf"{OPENING}(?:read|see|review|get|check) (?:me|out|back|off|what|if|whether|to see|all|for)",
    rf"{OPENING}(?:read|see|review|get|check|do) {FEW_WORDS}(?:{OVERVIEW_NOUN}|{RECORD_NOUN}s?"
    r"(?<!meeting)(?<!appointment))",
    r"(?:do|did|have|am) i (?:have|got|free|busy|need|\w+ing)|(?:is|are) there",
    r"what (?:is|are|do|time|i have)|(?:let me|to) know|tell me|i wonder|yes or no",
    r"(?:info|information|details) (?:on|of|about|for)",
    r"(?:sort|rank|prioriti[sz]e) my (?:tasks|day)",
)

# Deletions and changes

DELETE = compile_rule(
    r"(?:delet|remov|eras|cancell?|clear|wip|eliminat|unschedul|unbook|purg)(?:e|ed|ing)?",
    rf"{OPENING}(?:scratch|scrap|forget|nix|reset|empty|stop|undo|ditch|nuke|dismiss|discard)",
    rf"{OPENING}(?:disable|skip|decline|strike|kill|abort|get out of|disregard|never mind|ignore)",
    r"get rid of|call(?:ed)? off|no longer|no more|any ?more|free up",
    r"(?:do not|will not) (?:need|have|want(?! to forget)|remind|add|schedule|set|create|book|put)",
    r"(?:can|will|should|am|are|is) not (?:make|go|going|attend\w*|be|have|happening)",
    rf"(?:off|off of|from|out of) (?:my|the|D+) (?:\S+ )?{COLLECTION}",
    rf"(?:drop|trash|turn off|take (?:off|out)) {FEW_WORDS}(?:{RECORD_NOUN}s?|{EVENT_NOUN})",
    rf"{COLLECTION} (?:blank|empty)|(?:clean|blank)(?: up| out)? (?:my|the) {COLLECTION}",
)
MOVE_VERB = r"(?:move|push|shift|bump|change|switch|update|extend|shorten|bring(?= .* forward))"
OPENING_MOVE_VERB = compile_rule(rf"{OPENING}{MOVE_VERB}")
CHANGE = compile_rule(
    rf"{OPENING}(?:resched\w+|postpone|delay|defer|snooze|rename|edit|modify|put off)",
    rf"{OPENING}(?:replace|swap) {FEW_WORDS}(?:{RECORD_NOUN}|{EVENT_NOUN})",
    rf"{OPENING}(?:make|set) (?:my|the) .*(?:earlier|sooner|longer|shorter|instead|T+ T+)",
    rf"{OPENING}make (?:my|the) .* (?:due(?: on| by)? D+|X+$)",
    rf"{OPENING}{MOVE_VERB}(?! my {CALENDAR}) (?:.* )?(?:(?:to|until|for) (?:[DT]+|\d+)"
    rf"|back|forward|earlier|later|by X+|{RECORD_NOUN}|{EVENT_NOUN})",
    r"(?:been|was|got|is) (?:moved|rescheduled|postponed|changed|pushed)",
    rf"{OPENING}(?:de|re)?prioriti[sz]e(?! my (?:tasks|day))",
    rf"{OPENING}(?:set|change|raise|lower|make) .*priority",
    r"(?:tick|check|cross|mark|scratch) (?:.* )?off(?! (?:[DT]+|for|on|as|work))",
    rf"{OPENING}(?:i am )?(?:done|finished) with",
    r"(?:is|are|as|been|mark .*|set .*) (?:now |all )?(?:done|completed?|finished)(?! by)",
    r"in progress|(?<!get )(?:done|finished)(?: [.!])?$",
    r"^(?:i|we) (?:have |just |already ){0,2}(?:finished|completed|did(?! not)|done)",
)
COMPLETE = compile_rule(rf"^(?:{COURTESY} ){{0,8}}(?:complete|finish|finished|completed)")
REPRIORITIZE = compile_rule(
    rf"{OPENING}(?:make|set|mark|flag|change|raise|lower|bump|give)(?! an?\b)",
    rf"^(?!{ERRAND_VERB} |i )[a-z].* X+$",
)

# Statements and other assistants' requests

FOREIGN_COMMAND = compile_rule(
    rf"{OPENING}(?:turn|switch|dim|brew|wake me|convert|translate|calculate|define|navigate)",
    rf"{OPENING}(?:recommend|suggest|transfer|start the)",
    rf"^(?:{COURTESY} ){{0,8}}play(?! (?:\w+ )?(?:with|at \w)| date)",
    rf"{OPENING}(?:book|reserve|find|get|call|rent) (?:me )?an? (?:\S+ ){{0,2}}"
    r"(?:flight|car|train|hotel|taxi|cab|uber|ride)",
    rf"{OPENING}add \d+ (?:and|to) \d+$",
    rf"{OPENING}(?:make|create|start) (?:me )?an? (?:\S+ ){{0,2}}list(?! :)",
)
DEVICE_TOPIC = compile_rule(DEVICE_NOUN)
FOREIGN_TOPIC = compile_rule(FOREIGN_NOUN)
PLANNER_TOPIC = compile_rule(
    rf"(?:my|the|to|on|in|onto) {FEW_WORDS}{COLLECTION}", RECORD_NOUN, REMIND
)
EVENT_TOPIC = compile_rule(EVENT_NOUN)
NOT_A_PLAN = compile_rule(
    r"was|were|had|went|did|ago|saw|met|came|forgot|used to",
    r"(?:i|we|he|she|they|it) \w+[^e]ed",
    rf"{QUESTION_WORD}|events|meetings|appointments|reminders|^it is T+ \w+$",
    rf"(?<!on )(?<!in )(?<!to )(?:my|the) (?:{CALENDAR}|reminder)|^(?:you|it will be)",
)
REMARK = compile_rule(
    r"is|are|am|feel\w*|love|like|hate|hope|think|you|thanks?|bye|goodbye|good|nice|great|happy|not"
)
PLAN_MARKER = compile_rule(
    EVENT_NOUN,
    WISH,
    r"due|deadline|(?:i|we) (?:will|have|got)|going to",
    r"(?:am|are|is) (?:(?!feeling)\w+ing|off|out|away|on|scheduled|booked)",
)
CONTENT_WORD = compile_rule(rf"(?!(?:at|on|for|by|from|in|the|please|{COURTESY})(?: |$))[^\sA-Z]+")
