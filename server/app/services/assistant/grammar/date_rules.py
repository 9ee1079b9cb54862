"""The forms of a single date. Each pattern's named groups are the input of its resolver."""

import re

from app.services.assistant.grammar.calendar_words import MONTH, ORDINAL_SUFFIX, WEEKDAY
from app.services.assistant.grammar.date_resolvers import (
    Resolver,
    resolve_day_in_month,
    resolve_day_of_month,
    resolve_day_of_relative_month,
    resolve_holiday,
    resolve_month_day,
    resolve_month_start,
    resolve_named_day,
    resolve_offset,
    resolve_period,
    resolve_weekday,
    resolve_weekday_after_next,
)
from app.services.assistant.grammar.durations import APPROXIMATELY, CALENDAR_LENGTH
from app.services.assistant.grammar.holidays import HOLIDAY
from app.services.assistant.grammar.phrase import compile_rule, join_alternatives, join_words

# Named groups

DAY_NUMBER = r"(?P<day>[0-3]?\d)"
DAY = rf"{DAY_NUMBER}{ORDINAL_SUFFIX}?"
ORDINAL_DAY = rf"{DAY_NUMBER}{ORDINAL_SUFFIX}"
MONTH_NAME = rf"(?P<month>{MONTH})"
WEEKDAY_NAME = rf"(?P<weekday>{WEEKDAY})"
HOLIDAY_NAME = rf"(?P<holiday>{HOLIDAY})"
WHICH = r"(?:the )?(?P<which>this coming|this|next|last|coming|upcoming|following)"
POSITION = r"(?P<position>[1-4](?:st|nd|rd|th)(?= \w*day)|last|end|beginning|start)"

# Guards, which consume no text

# In "May 3 pm" and "May 3 30 pm", the number is an hour.
NOT_A_TIME = r"(?! (?:am|pm|oclock|hour|minute|(?:15|[2-5]\d) [ap]m)\b)"
# "24/7" and "1/2 cup" are no dates.
NOT_A_FRACTION = r"(?<!24/7)(?! (?:hour|of|cup|inch))"
RANKED_NOUN = join_words(
    "floor, level, street, st, avenue, ave, row, hole, page, chapter, draft, edition, grade",
    "birthday, anniversary, day of, round, train, flight, try, attempt",
    "time, annual, century, reunion, amendment",
)
# "On the 3rd floor" and "on 5th and Main" are no dates.
NOT_A_RANK = rf"(?! (?:{RANKED_NOUN}|and \w+$)\b)"
WORD_AFTER_DAY = join_words(
    "at, from, to, for, with, in, on, by, about, until, through, around, between, before",
    "and, that, as, so, i, is, it, we, my, please, instead, remind, add, put",
    "called, named, titled, saying, regarding",
    "morning, afternoon, evening, noon, of the month, of this month",
)
# "The 3rd at noon" is a day, whereas "the 3rd speaker" is not.
AT_END_OF_DATE = rf"(?= {WORD_AFTER_DAY}\b| [^a-z]|$)"
# "1 on 1" is a meeting.
AFTER_ON = r"(?<=on )(?<!1 on )"
AFTER_PREPOSITION = r"(?:(?<=on )|(?<=by )|(?<=before )|(?<=after )|(?<=until ))"

# Optional parts

YEAR_FORM = join_alternatives(
    r"20\d\d",
    r"20 [2-9]\d",  # twenty twenty-eight
    r"2 thousand(?: and)? \d\d",
    r"(?:next|this) year",
)
OPTIONAL_YEAR = rf"(?:(?: ,| of| in| -)? (?P<year>{YEAR_FORM}){NOT_A_TIME})?"
OPTIONAL_WEEKDAY = rf"(?:(?:this |next |coming ){{0,2}}{WEEKDAY_NAME}(?: ,)? )?"

# Forms that need several lines

# "3/4", "3/4/27", "3-4-2027". Without a year, "3-4" is a range and "3.4" a time.
NUMERIC_DATE = (
    r"(?P<month>[0-3]?\d)(?:/|[-.](?=\d+[-.]))"
    rf"{DAY_NUMBER}"
    r"(?:[-/.](?P<year>(?:20)?\d\d))?"
)
# After a weekday, a bare number up to 12 is an hour.
DAY_AFTER_WEEKDAY = join_alternatives(
    r"the ",  # Friday the 5
    rf"(?=\d+{ORDINAL_SUFFIX})",  # Friday 5th
    r"(?=(?:1[3-9]|[23]\d)(?: at|$))",  # Friday 15
)
OFFSET = (
    rf"(?:(?:in|within|after) {APPROXIMATELY}|(?={CALENDAR_LENGTH} (?:from now|later)))"
    rf"(?P<length>{CALENDAR_LENGTH})"
    # `dates.apply_shift` reads "in 2 weeks from Friday".
    r"(?! (?:from|after|before) (?!now|today|\d))"
    r"(?: from now| from today| later|(?: ')? time)?"
)
# The conditional group requires "end of", or a word such as "next", or both.
PERIOD = rf"(?P<end>(?:the )?end of (?:the )?)?(?:{WHICH} |(?(end)|(?!)))(?P<period>week|month)"


def build_rule(resolve: Resolver, pattern: str) -> tuple[re.Pattern[str], Resolver]:
    return compile_rule(pattern), resolve


# In order of precedence: a rule cannot match text that an earlier rule matched.
DATE_RULES = [
    # "2027-03-04"
    build_rule(resolve_month_day, r"(?P<year>20\d\d)[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)"),
    # "the last Friday of May", "the end of next month"
    build_rule(
        resolve_day_in_month,
        rf"(?:the )?{POSITION}(?: day| {WEEKDAY_NAME})? (?:of|in) "
        rf"(?:{MONTH_NAME}|(?:{WHICH} |the )?month)",
    ),
    # "Thursday the 4th of March"
    build_rule(
        resolve_month_day,
        rf"{OPTIONAL_WEEKDAY}(?:the )?{ORDINAL_DAY}(?: day)?(?: of| in)? "
        rf"(?:this |next |coming ){{0,2}}{MONTH_NAME}{OPTIONAL_YEAR}",
    ),
    # "March 4, 2027"
    build_rule(
        resolve_month_day,
        rf"{OPTIONAL_WEEKDAY}(?:this |next )?{MONTH_NAME}(?: the| [.-])? "
        rf"{DAY}{NOT_A_TIME}{OPTIONAL_YEAR}",
    ),
    # "4 March"
    build_rule(
        resolve_month_day,
        rf"{OPTIONAL_WEEKDAY}(?:the )?{DAY}(?: of| -)? {MONTH_NAME}{OPTIONAL_YEAR}",
    ),
    # "Thursday 3/4"
    build_rule(resolve_month_day, rf"{OPTIONAL_WEEKDAY}{NUMERIC_DATE}{NOT_A_FRACTION}"),
    # "the 4th of next month"
    build_rule(
        resolve_day_of_relative_month,
        rf"{OPTIONAL_WEEKDAY}(?:the )?{ORDINAL_DAY}(?: of)? {WHICH} month",
    ),
    # "next month on the 4th"
    build_rule(resolve_day_of_relative_month, rf"{WHICH} month(?: on)?(?: the)? {ORDINAL_DAY}"),
    # "Thursday the 4th"
    build_rule(
        resolve_day_of_month,
        rf"(?:this |next )?{WEEKDAY_NAME}(?: ,)? {DAY_AFTER_WEEKDAY}{DAY}{NOT_A_TIME}",
    ),
    # "in 3 days", "Friday in 2 weeks", "2 weeks from now on Friday"
    build_rule(
        resolve_offset,
        rf"(?:{WEEKDAY_NAME} )?{OFFSET}(?: on (?P<later_weekday>{WEEKDAY}))?",
    ),
    # "the Friday after next"
    build_rule(resolve_weekday_after_next, rf"(?:the )?(?P<weekday>{WEEKDAY}|week) after next"),
    # "Friday of next week"
    build_rule(resolve_weekday, rf"{WEEKDAY_NAME}(?: of| ,| in)? {WHICH} week"),
    # "next week on Friday"
    build_rule(resolve_weekday, rf"{WHICH} week(?:'s| on| ,)? {WEEKDAY_NAME}"),
    # "on Christmas Eve"
    build_rule(resolve_holiday, rf"{AFTER_PREPOSITION}{HOLIDAY_NAME}"),
    # "until March"
    build_rule(
        resolve_month_start, rf"(?:(?<=until )|(?<=starting )|(?<=starting in )){MONTH_NAME}"
    ),
    build_rule(resolve_named_day, r"today|tomorrow|yesterday"),
    # "Friday", "next Friday"
    build_rule(resolve_weekday, rf"(?:{WHICH} )?(?<!good )(?<!black ){WEEKDAY_NAME}"),
    # "the 4th", "by 4th"
    build_rule(
        resolve_day_of_month,
        rf"(?:the |(?<=on )|(?<=by )){ORDINAL_DAY}{AT_END_OF_DATE}(?: of the month)?",
    ),
    # "on the 4th visit Sam"
    build_rule(resolve_day_of_month, rf"{AFTER_ON}(?:the )?{ORDINAL_DAY}{NOT_A_RANK}"),
    # "on the 4 at noon"
    build_rule(resolve_day_of_month, rf"{AFTER_ON}(?:the )?{DAY}(?= at| [,.]|$)"),
    # "this weekend", "over the weekend"
    build_rule(resolve_weekday, rf"(?:{WHICH}|(?:over|at|on|for) the) (?P<weekday>weekend)"),
    # "next week", "the end of the week"
    build_rule(resolve_period, PERIOD),
    build_rule(resolve_named_day, r"(?:the )?end of (?:the )?day|eod"),
]

# Tried only when no rule above matches, because each can also be part of a title.
FALLBACK_DATE_RULES = [
    # "tomorrow's meeting"
    build_rule(resolve_named_day, r"(?:today|tomorrow)'s"),
    # "next Friday's meeting"
    build_rule(resolve_weekday, rf"(?:{WHICH} )?{WEEKDAY_NAME}'s"),
    # "pay rent 25th"; a small ordinal is more often a rank, as in "call Sam first"
    build_rule(
        resolve_day_of_month,
        rf"(?<!'s )(?<!my )(?<!our )(?<!his )(?<!her )(?=\d\d){ORDINAL_DAY}(?= at| [,.]|$)",
    ),
    # "for the 19th lunch with Sam"
    build_rule(resolve_day_of_month, rf"(?<=for )the (?=\d\d){ORDINAL_DAY}{NOT_A_RANK}"),
    # "dinner for Thanksgiving"
    build_rule(
        resolve_holiday,
        rf"(?:for|this|next) {HOLIDAY_NAME}(?= [^a-z]| at| to| on| in|$)",
    ),
]
