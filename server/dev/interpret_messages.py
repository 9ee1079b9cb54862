"""Prints the creations that the built-in engine proposes for each message on standard input.

An input line is JSON `{text, now, timezone}`. An output line is a JSON list of
`{title, date, start, end}` in local wall time.
"""

import json
import sys
from datetime import datetime
from zoneinfo import ZoneInfo

from pydantic import ValidationError

from app.schemas.proposals import EventPayload, TaskPayload
from app.services.assistant.clashes import get_slot
from app.services.assistant.grammar.creations import parse_creations
from app.services.assistant.grammar.errors import InvalidDateError, InvalidTimeError
from app.services.assistant.grammar.intents import Intent, read_intent
from app.services.assistant.payloads import build_payload

Creation = dict[str, str | None]


def interpret_message(text: str, now: datetime) -> list[Creation]:
    """`now` is in the user's timezone."""
    try:
        if read_intent(text, now.date()) is not Intent.CREATE:
            return []
        payloads = [build_payload(draft, now) for draft in parse_creations(text, now)]
    except (InvalidDateError, InvalidTimeError, ValidationError):
        return []
    return [describe_payload(payload, now) for payload in payloads]


def describe_payload(payload: EventPayload | TaskPayload, now: datetime) -> Creation:
    slot = get_slot(payload)
    if slot is None:
        day = payload.start.date() if isinstance(payload, EventPayload) else payload.due_date
        return {
            "title": payload.title,
            "date": str(day) if day else None,
            "start": None,
            "end": None,
        }

    start, end = (instant.astimezone(now.tzinfo) for instant in slot)
    return {
        "title": payload.title,
        "date": str(start.date()),
        "start": f"{start:%H:%M}",
        "end": f"{end:%H:%M}",
    }


def main() -> None:
    for line in filter(str.strip, sys.stdin):
        message = json.loads(line)
        now = datetime.fromisoformat(message["now"]).astimezone(ZoneInfo(message["timezone"]))
        print(json.dumps(interpret_message(message["text"], now)), flush=True)


if __name__ == "__main__":
    main()
