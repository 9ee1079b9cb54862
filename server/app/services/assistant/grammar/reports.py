"""Reads statements that may be about an existing task, although they ask for no change."""

from datetime import date

from app.services.assistant.grammar.changes import RECENT_TIME, Change, parse_task_change
from app.services.assistant.grammar.phrase import Phrase, compile_rule

IRREGULAR_PAST_TENSES = {
    "bought": "buy",
    "paid": "pay",
    "sent": "send",
    "wrote": "write",
    "written": "write",
    "made": "make",
    "took": "take",
    "fed": "feed",
}

# "I've just watered"
PAST_ACTION = compile_rule(
    rf"^i (?:have |just |already ){{0,2}}(?P<verb>\w+[^e]ed|{'|'.join(IRREGULAR_PAST_TENSES)})"
)
# "I watered some of the plants" completes nothing.
QUALIFIER = compile_rule(r"not|but|half|some|part|most|\?")
# "the report is now due on Friday"
DUE_STATEMENT = compile_rule(r"^(?:the|my) .* (?:is|are) (?:now )?due")


def parse_past_action(source: str) -> Change | None:
    """Reads "I watered the plants" as the completion of "water the plants"."""
    phrase = Phrase(source)
    match = phrase.consume_first(PAST_ACTION)
    if not match or QUALIFIER.search(phrase.text):
        return None

    phrase.consume_all(RECENT_TIME)
    verb = IRREGULAR_PAST_TENSES.get(match["verb"], match["verb"])
    activity_object = phrase.get_remaining_source()
    return Change(f"{verb} {activity_object}", status="done") if activity_object else None


def parse_due_statement(source: str, today: date) -> Change | None:
    if not DUE_STATEMENT.search(Phrase(source).text):
        return None

    change = parse_task_change(source, today)
    return change if change.details.dates else None
