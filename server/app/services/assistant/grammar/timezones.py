"""Finds the timezone that follows a time, as in "3pm EST"."""

from zoneinfo import ZoneInfo

from app.services.assistant.grammar.phrase import Mask, Phrase, compile_rule

# People write "EST" in summer too, so a name selects a region and not a fixed offset.
ZONE_KEYS = {
    **dict.fromkeys(("est", "edt", "et", "eastern"), "America/New_York"),
    **dict.fromkeys(("cst", "cdt", "central"), "America/Chicago"),
    **dict.fromkeys(("mst", "mdt", "mountain"), "America/Denver"),
    **dict.fromkeys(("pst", "pdt", "pacific"), "America/Los_Angeles"),
    **dict.fromkeys(("cet", "cest"), "Europe/Berlin"),
    **dict.fromkeys(("utc", "gmt"), "UTC"),
    "bst": "Europe/London",
}
# A long name must end the time, which excludes "at 3pm Central Park".
TIMEZONE = compile_rule(
    rf"(?<=T )(?P<name>{'|'.join(ZONE_KEYS)})"
    r"(?:(?: standard| daylight)? time|(?<![a-z]{5})|(?= [^a-z]| (?:on|with|for)\b|$))(?! [+-] \d)"
)


def extract_timezone(phrase: Phrase) -> ZoneInfo | None:
    match = phrase.consume_first(TIMEZONE, Mask.TIME)
    return ZoneInfo(ZONE_KEYS[match["name"]]) if match else None
