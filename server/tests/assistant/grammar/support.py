"""Interprets messages at `NOW`, Tuesday 12 January 2027, 09:41 in New York."""

from datetime import datetime
from zoneinfo import ZoneInfo

from app.services.assistant.grammar.creations import parse_creations
from app.services.assistant.grammar.intents import Intent, read_intent

NOW = datetime(2027, 1, 12, 9, 41, tzinfo=ZoneInfo("America/New_York"))


def parse_drafts(text, now=NOW):
    assert read_intent(text, now.date()) is Intent.CREATE
    return parse_creations(text, now)


def parse_draft(text, now=NOW):
    [draft] = parse_drafts(text, now)
    return draft


def format_start(draft):
    return f"{draft.start:%m-%d %H:%M}" if draft.start else f"{draft.first_date:%m-%d}"
