"""Replies that do not depend on the user's data."""

import re

from app.services.assistant.model import MAX_PROPOSAL_COUNT, AssistantReply

ABILITIES = (
    "I can add events and tasks, complete, move or reprioritise a task, and tell you what's on, "
    "when you're free, what to do first and how your week went."
)
STARTERS = ["What's on today?", "What should I do first?", "Plan my day"]

HELP = AssistantReply(f"Hello! {ABILITIES}", suggestions=STARTERS)
THANKS = AssistantReply("You're welcome.")
NOT_UNDERSTOOD = AssistantReply(
    f"I'm not sure what you need, so I haven't drafted anything. {ABILITIES} "
    "Try “Lunch with Sam tomorrow at 1pm”.",
    suggestions=STARTERS,
)
CANNOT_DELETE = AssistantReply(
    "I can't delete anything. Swipe a task left in Tasks, or open an event in Calendar. "
    + ABILITIES
)
USE_CARD_BUTTONS = AssistantReply(
    "Tap **Confirm** on the card to save it, or **Discard** to drop it."
)
NOTHING_TO_AMEND = AssistantReply(
    "There's no draft to change. To change a task, name it, like “Move the report to Friday”."
)
UNCHANGED_DRAFT = AssistantReply(
    "That leaves the draft as it is. Only a task has a priority, and a length or a task's reminder "
    "needs a start time, like “Make it 3pm”."
)
MISSING_TITLE = AssistantReply(
    "Tell me what to add and when, like “Remind me to call the bank tomorrow at 10”."
)
MISSING_CHANGE = AssistantReply(
    "I can complete a task, move it or change its priority, like “Move the report to Friday”. "
    "For anything else, open it in Tasks or Calendar."
)
ONE_TASK_AT_A_TIME = AssistantReply(
    "I can change one task at a time. Name the first, like “Move the report to Friday”."
)
TOO_MANY_ITEMS = AssistantReply(
    f"I can draft up to {MAX_PROPOSAL_COUNT} items at a time. Please send them in smaller groups."
)
INVALID_DATE = AssistantReply(
    "I can't find that date in the calendar. Please check it and try again."
)
INVALID_TIME = AssistantReply("I can't read that time. Try something like “3:30pm” or “15:30”.")
LIMIT_EXCEEDED = AssistantReply(
    "I can't draft that. A task can take up to 24 hours, and a reminder can be 4 weeks early."
)

GREETING = re.compile(
    r"\W*(?:hi(?:ya)?|hey|hello|help|good (?:morning|afternoon|evening))(?: \w+)?\W*"
    r"|.*\b(?:(?:what|how) (?:else )?can you (?:do|help)|who are you|how are you)\b.*",
    re.IGNORECASE,
)
GRATITUDE = re.compile(r"\b(?:thanks|thank you|cheers)\b(?: \w+){0,2}\W*$", re.IGNORECASE)


def reply_to_remark(text: str) -> AssistantReply:
    if GREETING.fullmatch(text):
        return HELP
    return THANKS if len(text.split()) <= 5 and GRATITUDE.search(text) else NOT_UNDERSTOOD
