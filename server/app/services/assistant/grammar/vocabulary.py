"""Word classes that several rules share. Each is a regular expression over normalized text."""

from app.services.assistant.grammar.phrase import join_alternatives, skip_words

MASKED = r"[DTX]+"
PUNCTUATION = r"[^\w\s<]"

ASSISTANT_NAME = r"(?:daytile|assistant|siri|alexa|google|cortana|olly|pda)"
COURTESY = join_alternatives(
    r"hey|hi|hello|ok|okay|oh|um|uh|so|yes|yeah|and|also|then|now|just|please|kindly|actually",
    r"do(?= add| put| set| remind| schedule)",
    r"good (?:morning|afternoon|evening)",
    r"(?:can|could|would|will) (?:you|we)(?: mind| be able to| like(?! to))?",
    r"do you (?:mind|think you could)|are you able to",
    r"(?:i (?:want|need|would like|would love)(?: for)?|i am asking) you to",
    r"i (?:was wondering|wonder|would (?:like|love|appreciate) it) if you(?: could| would| can)?",
    r"is it possible (?:for you )?to|go ahead and|do me a favou?r(?: and)?",
    r"help me(?: to)?(?! remember)",
    ASSISTANT_NAME,
    PUNCTUATION,
)
WISH = join_alternatives(
    r"(?:i|we) (?:really |also |still |just )?(?:want|need|would like|would love|wish) to",
    r"(?:i|we) (?:really |also |still |just )?(?:have|have got|got|will need|will have) to",
    r"(?:i am|we are) going to (?:need|have) to",
    r"(?:i|we) (?:must|should)",
    r"(?:need|have|want|would like) to",
    r"let us|let me|(?:can|could|may) i|(?:shall|how about|why do not) we",
    r"(?:be|make) sure (?:to|you|(?:that )?i)",
)

# Verbs that ask for a record whatever their object is.
STRONG_VERB = r"(?:add(?:ing)?|schedul(?:e|ing)|pencil|jot|block|note(?= (?:down|that|to)))"
# Verbs that ask for a record when a date or a planner noun comes with them.
WEAK_VERB = join_alternatives(
    r"set(?:ting)?|put(?:ting)?|creat(?:e|ing)|make|mark|enter|insert|include|place|plan|arrange",
    r"organi[sz]e|save|record|log|note|reserve|slot|register|input|stick|pop|hold|new",
    r"throw(?! out| away)",
    r"book(?! (?:club|fair|launch|signing|report|group))",
    r"write(?= (?:down|in|on|that|it|this|X))",
    # "write milk on my list", before and after the title rules mask the list
    rf"(?:write|chuck|toss|tack|append)(?= {skip_words(8)}(?:on|onto|to) my {skip_words(2)}list)",
    rf"(?:(?<=you )write|chuck|toss|tack|append)(?= {skip_words(8)}X+)",
    r"(?:squeeze|lock|fit) in(?! my)|line up|sign me up",
    r"(?:fix|get|keep|start|open|find|send)(?= (?:up |me |us )?an? (?:new )?"
    r"(?:meeting|appointment|event|reminder|calendar|time|slot))",
    r"find(?= (?:us )?X| (?:us |me )?(?:some )?time)",
    r"(?:clear|free up|carve out)(?= (?:(?:some )?time|X+) )",
)
CREATE_VERB = join_alternatives(STRONG_VERB, WEAK_VERB)
CREATED = r"(?:added|scheduled|put|placed|set(?: up)?|marked|created|entered|booked|noted|made)"
STARTED = r"(?:i (?:have |just ){0,2}started(?: working)?(?: on)?|(?:start|i am) working on)"
ERRAND_VERB = join_alternatives(
    r"buy|call|phone|email|text|pay|renew|pick up|drop off|return|clean|wash|fix|submit|send",
    r"write|prepare|review|finish|water|feed|take|get|bring|print|file|pack|read|study",
)
REMIND = join_alternatives(
    r"(?:remind|alert|notify|ping|nudge|warn|prompt) (?:me|us)",
    r"inform me(?= about (?:the|my) )|give me a (?:heads up|shout|nudge)|keep me reminded",
    r"(?:i )?(?:will )?need reminding|(?:i )?do not (?:want to|let me) miss",
    r"remind|(?:be|get|(?:make sure )?i am) (?:reminded|notified|alerted)|(?:help me )?remember",
    r"(?:(?:i )?do not|never|must not|can not|not to)(?: want to| let me)? forget",
    # "tell me at 6 to leave", "let me know at 6 that it starts"
    r"(?:tell me|let me know)(?= (?:(?:[DTX]+|at|on|in) ){0,4}to )",
    r"(?:tell me|let me know)(?= (?:(?:D+|at|on) ){0,3}T+ (?:D+ )?(?:that|about) )",
    r"(?:tell me|let me know) when it is(?= T+ (?:D+ )?(?:so|to) )",
)

CALENDAR = r"(?:calendar|schedule|agenda|diary|planner)"
TASK_LIST = join_alternatives(
    r"(?:todo|to do|tasks?|chores?|reminders?|errands?|shopping|grocery) list",
    r"list of (?:\w+ )?(?:things|stuff|tasks|chores|reminders|items|errands|housework|todo|to dos?)"
    r"(?: (?:(?:that )?(?:i )?(?:have|need) )?to (?:do|complete|accomplish|remember|\w+ done))?",
    r"todo|to do'?s?|checklist|list|tasks|chores|reminders",
)
NEW_ITEM = r"(?:1 more|another|a new|new) (?:thing|item|task)"
REMINDER_NOUN = r"(?:reminder|alert|notification|alarm)"
TASK_NOUN = r"(?:task|todo|to do(?= :)|(?<=\ba )to do|chore)"
ENTRY_NOUN = r"(?:(?:calendar|meeting) (?:invite|invitation)|(?:calendar )?(?:event|entry|item))"
RECORD_NOUN = join_alternatives(ENTRY_NOUN, TASK_NOUN, r"reminder|notification|meeting|appointment")
EVENT_NOUN = join_alternatives(
    r"meeting|meet|appointment|event|interview|conference|session|standup|workshop|call with",
    r"lunch|dinner|breakfast|brunch|coffee|drinks|party|date with|concert|game|match",
    r"birthday|anniversary|wedding|graduation|funeral|reunion|class|lesson|practice|exam",
    r"flight|trip|vacation|holiday|dentist|doctor'?s?",
)

# Things that other voice assistants control or look up. A plan rarely names the first kind.
DEVICE_NOUN = join_alternatives(
    r"playlists?|volume|lights?|lamps?|thermostat|timer|alarms?|contacts",
    r"weather|temperature|forecast|near me|nearby|headlines|time ?zone",
)
FOREIGN_NOUN = join_alternatives(
    DEVICE_NOUN,
    r"songs?|music|radio|podcasts?|rain|news|jokes?|recipes?|stocks?|traffic|directions",
    r"my (?:messages|e-?mails?|inbox|voicemail)",
    r"tweet|uber|taxi|cab|tickets?|account|plus",
)
