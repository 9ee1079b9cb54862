import pytest

from app.services.assistant.grammar.intents import Intent, read_intent
from tests.assistant.grammar.support import NOW

MESSAGES = {
    Intent.QUESTION: [
        "got anything on Friday",
        "double check that the demo is at 3 tomorrow",
        "location of my interview on Monday",
        "make sure I have the recital on my calendar",
        "I have squash on Friday, is that right",
        "do i have a workshop at 3pm on friday",
        "did i add the dentist to my calendar",
        "Have you added my dentist appointment for Friday?",
        "can you tell me if you put the party on my calendar",
        "check if i have anything tomorrow at 5",
        "read back what is on my list",
        "remind me what time my flight is tomorrow",
        "remind me of my meetings this week",
        "give me the details of tomorrow's review",
        "for march 5th what is scheduled",
        "tomorrow's agenda",
        "walk me through my schedule on friday",
        "I have a meeting tomorrow, right?",
        "how many days until christmas",
    ],
    Intent.DELETE: [
        "drop squash from Friday",
        "take my 4pm off",
        "the concert on Saturday is off",
        "I'm not seeing Lena tomorrow",
        "throw out the reminder for Monday",
        "cancle the interview at 2",
        "clear my afternoon tomorrow",
        "cancel lunch with bob on friday",
        "take the dentist appointment off my calendar",
        "i need the meeting on friday removed",
        "get rid of the 3pm meeting",
        "the party on saturday is cancelled",
        "i can't make the 4pm meeting tomorrow",
        "don't remind me about the dentist tomorrow",
        "I won't be going to the concert on Saturday",
        "forget about the dinner tomorrow",
    ],
    Intent.CHANGE: [
        "let's have the interview at 2 instead of 11",
        "move my 3pm meeting to 4pm",
        "reschedule dentist for next week",
        "change lunch from tuesday to wednesday",
        "can we move dinner to 8 tonight",
        "the meeting was moved to friday",
        "put off the dentist until friday",
        "i did the dishes, check it off",
    ],
    Intent.UNKNOWN: [
        "order me a curry for 8pm",
        "Easter falls on March 28",
        "send a message to Lena",
        "the museum is closed from 1 to 2",
        "The lease ended on 30 June",
        "It's 4 o'clock.",
        "directions to the stadium at 6pm",
        "text Lena saying I'm late",
        "read my emails",
        "wake me up at 6:20 tomorrow",
        "set a timer for 11 minutes",
        "turn off the lights at 10pm",
        "play jazz at 8 tonight",
        "add this song to my playlist",
        "add 5 and 7",
        "book a flight to chicago on march 3",
        "make me a coffee",
        "i feel great today",
        "have a nice day tomorrow",
        "see you tomorrow",
        "i went to the dentist last tuesday at 3",
        "The store opened on March 3, 2015",
        "It will be sunny tomorrow",
        "I like Mondays",
        "friday at 3",
        "",
    ],
}


@pytest.mark.parametrize(
    ("text", "expected"), [(text, intent) for intent, texts in MESSAGES.items() for text in texts]
)
def test_message_that_creates_nothing(text, expected):
    assert read_intent(text, NOW.date()) is expected
