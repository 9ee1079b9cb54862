"""Decides which question about the user's data a message asks, and for which dates."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from enum import Enum, auto

from dateutil.relativedelta import relativedelta

from app.services.assistant.grammar.calendar_words import get_week_start
from app.services.assistant.grammar.details import Details, extract_details
from app.services.assistant.grammar.phrase import Phrase, compile_rule
from app.services.assistant.grammar.vocabulary import CALENDAR, FOREIGN_NOUN, TASK_LIST


class Topic(Enum):
    REVIEW = auto()
    PRIORITIES = auto()
    FREE_TIME = auto()
    NEXT_EVENT = auto()
    SEARCH = auto()
    TASKS = auto()
    AGENDA = auto()


MAX_DAY_COUNT = 31

# In order of precedence.
TOPIC_RULES = {
    Topic.REVIEW: compile_rule(
        r"how (?:did|was|have|has|am i doing|is (?:my|this) week going|productive)",
        r"did i (?:get done|do|finish|complete|accomplish|achieve|drink|focus)",
        r"how are my habits",
        r"review (?:my|last|this) week|recap|look back|weekly summary|summary of last",
    ),
    Topic.PRIORITIES: compile_rule(
        r"should i (?:do|work|tackle|start|begin|focus)|(?:do|tackle) (?:1st|next)",
        r"most (?:important|urgent)|priorit\w+(?! tasks)",
        r"(?:sort|rank) my|where do i (?:start|begin)",
    ),
    Topic.FREE_TIME: compile_rule(
        r"free|available|availability|gaps?|slots?|busy",
        r"(?:have|find|spare) (?:any |some |a )?time",
        r"when can i (?:fit|squeeze)|find (?:me )?(?:an?|\d+) (?:hour|minute)",
    ),
    Topic.NEXT_EVENT: compile_rule(
        r"what is (?:up )?next(?! \w+day| week)|next (?:event|meeting|appointment|thing)(?: \W)?$"
    ),
    Topic.SEARCH: compile_rule(
        r"(?:when|what time|what day) (?:is|are|do i|does|am i)(?! (?:it|finish|start|done)\b)",
        rf"^is (?!there|any).* on my {TASK_LIST}",
    ),
    Topic.TASKS: compile_rule(TASK_LIST, r"overdue|due|(?:need|have) to (?:do|get done)"),
    Topic.AGENDA: compile_rule(
        CALENDAR,
        r"events?|meetings?|appointments?|plans?|planned|scheduled|happening|coming up|going on",
        r"left|do i have|have i got|am i doing|what is on|anything|look(?:s|ing)? like",
        r"my (?:day|week)|^(?:and )?(?:what|how) about|(?:do|am) i (?:finish|start|done)",
    ),
}
FOREIGN_TOPIC = compile_rule(FOREIGN_NOUN)
SEARCH_FILLER = compile_rule(
    r"(?:meeting|appointment|seeing)(?= with)",
    r"when|what|time|day|is|are|do|does|am|i|have|next|due|start|scheduled|\W",
    rf"on my {TASK_LIST}",
)
PERIOD = re.compile(r"(?<!of )\b(?:this|next|last|my|the) (?P<period>weekend|week|month)\b")


@dataclass(frozen=True)
class Question:
    topic: Topic
    first_date: date
    last_date: date
    details: Details
    subject: str

    def list_dates(self, today: date) -> list[date]:
        """Returns at most `MAX_DAY_COUNT` dates; of a range that includes today, those to come."""
        first_date = today if self.first_date <= today <= self.last_date else self.first_date
        day_count = min((self.last_date - first_date).days + 1, MAX_DAY_COUNT)
        return [first_date + timedelta(days=index) for index in range(max(day_count, 1))]


def parse_question(source: str, today: date) -> Question | None:
    """Returns None for a question that the planner's data cannot answer."""
    phrase = Phrase(source)
    text = phrase.text
    topic = next((topic for topic, rule in TOPIC_RULES.items() if rule.search(text)), None)
    if topic is None or (topic is not Topic.SEARCH and FOREIGN_TOPIC.search(text)):
        return None

    details = extract_details(phrase, today)
    phrase.consume_all(SEARCH_FILLER)
    first_date, last_date = resolve_range(text, details, topic, today)
    return Question(topic, first_date, last_date, details, phrase.get_remaining_source())


def resolve_range(text: str, details: Details, topic: Topic, today: date) -> tuple[date, date]:
    day = details.dates[0] if details.dates else today
    period = None if re.search(r"[a-z]{3}day\b(?<!today)", text) else PERIOD.search(text)

    if period and period["period"] == "weekend":
        saturday = get_week_start(today if "this" in period[0] else day) + timedelta(days=5)
        return saturday, saturday + timedelta(days=1)
    if period and period["period"] == "month":
        return day.replace(day=1), day + relativedelta(day=31)
    if period or (topic is Topic.REVIEW and not details.dates):
        return get_week_start(day), get_week_start(day) + timedelta(days=6)
    return day, details.last_date or max(details.dates, default=day)
