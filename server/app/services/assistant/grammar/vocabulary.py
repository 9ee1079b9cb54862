"""Word classes that intent and title rules share. Each is a regular expression."""

ASSISTANT_NAME = r"(?:daytile|assistant|siri|alexa|google|cortana|olly|computer|pda)"
COURTESY = (
    rf"(?:hey|hi|hello|ok|okay|oh|um|uh|so|well|yes|yeah|and|also|then|now|just|please|kindly"
    rf"|actually|good (?:morning|afternoon|evening)|{ASSISTANT_NAME}|[^\w\s<]"
    r"|(?:can|could|would|will) (?:you|we)(?: mind| be able to)?|do you (?:mind|think you could)"
    r"|i (?:want|need|would like|would love) (?:for )?you to|i was wondering if you could"
    r"|is it possible to|go ahead and|do me a favou?r(?: and)?|help me(?: to)?(?! remember))"
)
WISH = (
    r"(?:(?:i|we) (?:really |also |still )?(?:want|need|would like|would love|wish|have|have got)"
    r" to|(?:i am|we are) going to (?:need|have) to|(?:i|we) (?:must|should|will need to)"
    r"|(?:need|have|want) to|let us|let me|can i|(?:be|make) sure (?:to|you))"
)

# Verbs that ask for a record whatever their object is.
STRONG_VERB = r"(?:add(?:ing)?|schedul(?:e|ing)|pencil|jot|block|note(?= (?:down|that|to)))"
# Verbs that ask for a record when a date or a planner noun comes with them.
WEAK_VERB = (
    r"(?:set(?:ting)?|put(?:ting)?|creat(?:e|ing)|make|book|mark|enter|insert|include|place|plan"
    r"|arrange|organi[sz]e|save|record|log|note|write(?= (?:down|in|that|it|this))|reserve|slot"
    r"|register|input|throw|stick|pop|fix(?= (?:up |an? )+(?:meeting|appointment))|new)"
)
CREATE_VERB = rf"(?:{STRONG_VERB}|{WEAK_VERB})"
ERRAND_VERB = (
    r"(?:buy|call|phone|email|text|pay|renew|pick up|drop off|return|clean|wash|fix|submit|send"
    r"|write|prepare|review|finish|order|water|feed|take|get|bring|print|file|pack|read|study)"
)
REMIND = (
    r"(?:(?:remind|alert|notify|ping|nudge|warn) (?:me|us)|remind|reminded|(?:help me )?remember"
    r"|(?:do not|never|must not|can not|not to)(?: let me)? forget|tell me(?= to )"
    r"|(?:tell me|let me know)(?= (?:[DT]+ |at |on |in )+to ))"
)

CALENDAR = r"(?:calendar|schedule|agenda|diary|planner)"
TASK_LIST = (
    r"(?:(?:todo|to do|tasks?|chores?|reminders?|errands?|shopping|grocery) list|todo|to do'?s?"
    r"|list of (?:\w+ )?(?:things|stuff|tasks|chores|reminders|items|errands|todo|to dos?)"
    r"(?: (?:i (?:have|need) |that need )?to (?:do|complete|accomplish|remember|(?:get|be) done))?"
    r"|checklist|list|tasks|chores|reminders)"
)
REMINDER_NOUN = r"(?:reminder|alert|notification|alarm|note)"
TASK_NOUN = r"(?:task|todo|to do(?= :)|chore)"
ENTRY_NOUN = r"(?:(?:calendar )?(?:event|entry|invite|invitation|item)|calendar)"
EVENT_NOUN = (
    r"(?:meetings?|meet|appointment|event|lunch|dinner|breakfast|brunch|coffee|drinks|party"
    r"|birthday|anniversary|wedding|class|lesson|interview|conference|concert|game|match|practice"
    r"|flight|trip|vacation|holiday|session|standup|dentist|doctor'?s?|call with|date with)"
)
# Things that other voice assistants control or look up.
FOREIGN_NOUN = (
    r"(?:playlists?|songs?|music|radio|podcasts?|volume|lights?|lamps?|thermostat|temperature"
    r"|weather|forecast|rain|news|timer|alarms?|contacts?|jokes?|recipes?|stocks?|traffic|tweet"
    r"|time ?zone|uber|taxi|cab|tickets?|hotel|emails?|account|plus)"
)
