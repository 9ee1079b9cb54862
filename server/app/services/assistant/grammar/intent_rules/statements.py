"""Whether a message with a date or a time, but with no request, states a plan."""

from app.services.assistant.grammar.intent_rules.fragments import QUESTION_WORD
from app.services.assistant.grammar.phrase import compile_rule, join_words
from app.services.assistant.grammar.vocabulary import CALENDAR, COURTESY, EVENT_NOUN, WISH

NOT_A_PLAN = compile_rule(
    # The past: "it was on Monday", "we moved in on the 3rd"
    join_words("was, were, had, went, did, ago, saw, met, came, forgot, used to"),
    r"(?:i|we|he|she|they|it) \w+[^e]ed",
    r"(?:ended|started|began|happened|opened|closed|died|took place)(?= (?:on |at |in )?[DT])",
    r"(?:i|we) (?:have )?already",
    # A query: "meetings on Friday", "my calendar tomorrow"
    QUESTION_WORD,
    join_words("events, meetings, appointments, reminders"),
    rf"(?<!on )(?<!in )(?<!to )(?:my|the) (?:{CALENDAR}|reminder)",
    # An observation: "it is 3pm here", "it will be sunny tomorrow"
    r"^it is T+(?: \w+)?(?: \W)?$",
    r"^(?:you|it will be)",
    # A plan that is off: "no gym tomorrow", "Sam can't do lunch"
    r"^(?:no|not|nothing)|can not|fell through|skipping",
    # A lookup: "train times tomorrow", "gold price today"
    join_words("times(?! square), showtimes, prices?, horoscope, sunset time, sunrise time"),
    # A farewell: "see you at 5"
    r"^(?:see|talk to|speak to) you",
    # General knowledge: "Easter falls on a Sunday"
    r"falls on|(?:is|are) (?:celebrated|observed)",
)
PLAN_MARKER = compile_rule(
    EVENT_NOUN,
    WISH,
    join_words("due, deadline, going to"),
    # "I'll fly on Friday"
    r"(?:i|we) (?:will|have|got)",
    # "Sam is arriving on Friday", "I'm off on Friday"
    r"(?:am|are|is) (?:(?!feeling)\w+ing|off|out|away|on|scheduled|booked)",
)
# Without a `PLAN_MARKER`, this states a fact: "the store is open from 9 to 5".
DESCRIPTION = compile_rule(
    r"^(?:the|it) (?:.* )?(?:is|are) (?!(?:at|on|from|in|here|an?|the|my|our)\b|[a-z]+'s)[a-z]+"
)
# "Thanks for adding the meeting" and "you forgot to remind me" quote a request, and make none.
FEEDBACK = compile_rule(r"^(?:thanks|thank you) for \w+ing", r"^you (?:forgot|did not|never)")
# Without a `PLAN_MARKER` or a time, these make a message small talk: "I love Fridays".
REMARK = compile_rule(
    join_words(r"is, are, am, feel\w*, love, like, hate, hope, think, you, not"),
    join_words("thanks?, bye, goodbye, good, nice, great, happy"),
)

FUNCTION_WORD = join_words("at, on, for, by, from, in, the, please", COURTESY)
# Any word that could be a title. "On Friday at 3, please" has none.
CONTENT_WORD = compile_rule(rf"(?!{FUNCTION_WORD}(?: |$))[^\sA-Z]+")
