"""Raised when text has the form of a date or time but names none."""


class InvalidDateError(ValueError):
    """The text names a date that does not exist, such as 30 February."""


class InvalidTimeError(ValueError):
    """The text names a time that does not exist, such as 25:00."""
