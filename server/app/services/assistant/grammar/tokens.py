"""Splits text into tokens and normalizes their spelling."""

import re
from dataclasses import dataclass

QUOTED_WORD = "<quoted>"

# Each character maps to one character, so offsets in the source stay valid.
PLAIN_PUNCTUATION = str.maketrans(
    {
        **dict.fromkeys("\N{LEFT SINGLE QUOTATION MARK}\N{RIGHT SINGLE QUOTATION MARK}", "'"),
        **dict.fromkeys("\N{LEFT DOUBLE QUOTATION MARK}\N{RIGHT DOUBLE QUOTATION MARK}", '"'),
        **dict.fromkeys("\N{EN DASH}\N{EM DASH}~", "-"),
    }
)

TOKEN_PATTERN = re.compile(
    r"""
      (?P<quoted>(?<![\w'])["'][^\W\d](?:[^"'\d\n]|'(?=\w)){0,200}["'](?!\w))
    | [ap]\.\s?m\b\.?                     # a.m.
    | (?:dr|mr|mrs|ms|st|prof|jan|feb|apr|aug|sept?|oct|nov|dec|tues?|thur?s?|fri)\.
    | o['\s]?\s?clock
    | to[-\s]?dos?(?=\s(?:list|item)) | to-dos?\b
    | [0-9]{4}-[0-9]{1,2}-[0-9]{1,2}      # 2027-03-04
    | [0-9]{1,2}-[0-9]{1,2}-[0-9]{4}      # 3-4-2027
    | [0-9]+(?:[:./][0-9]+)+              # 3:30, 1.5, 3/4
    | [0-9]+(?:st|nd|rd|th)\b
    | [0-9]+
    | w/ | (?<=[0-9])h(?=[0-9])           # w/ Sam, 1h30
    | [^\W\d]\w*(?:'\w+)*
    | \n | \S
    """,
    re.VERBOSE | re.IGNORECASE,
)

# Pattern of a whole lowercase token -> the spelling that the grammar's rules use.
CANONICAL_SPELLINGS = {
    r"a\.\s?m\.?": "am",
    r"p\.\s?m\.?": "pm",
    r"o'?\s*clock": "oclock",
    r"to[-\s]?dos?": "todo",
    r"tom+[oa]?r+ow?|tmrw?|tmw|tomo": "tomorrow",
    r"tomorrows": "tomorrow's",
    r"todays": "today's",
    r"tonite": "tonight",
    r"noonish|noontime": "noon",
    r"w/": "with",
    r"cal+[ae]nd[ae]rs?": "calendar",
    r"remainder|remider|remindr": "reminder",
    r"s[ch]+edual|shedule|scedule|schdule": "schedule",
    r"cancle|cancell|cansel": "cancel",
    r"delet|delte": "delete",
    r"remve|remov": "remove",
    r"remaind|remnd|remid|reming": "remind",
    r"mtg|meting": "meeting",
    r"hour's": "hour",
    r"appts?|ap+oint?ment": "appointment",
    r"mon": "monday",
    r"tues?\.?|teusday|tusday": "tuesday",
    r"weds?|wed?ne?sday|wendsday": "wednesday",
    r"thur?s?\.?|thrusday|thusday": "thursday",
    r"fri\.?|firday": "friday",
    r"sat[ae]rday|satuday": "saturday",
    r"feb[ur]+ary": "february",
    r"mins?|minutes": "minute",
    r"hrs?|hours": "hour",
    r"days": "day",
    r"wks?|weeks": "week",
    r"months": "month",
    r"yrs?|years": "year",
    r"till?|untill": "until",
    r"thru": "through",
    r"pl[sz]": "please",
    r"u": "you",
    r"setup": "set up",
    r"everyday": "every day",
    r"wanna": "want to",
    r"gonna": "going to",
    r"gotta": "have to",
    r"let'?s": "let us",
    r"can'?t|cannot": "can not",
    r"won'?t": "will not",
    r"im": "i am",
    r"ive": "i have",
    r"its": "it is",
    r"@": "at",
    r"&": "and",
    r"\n": ";",
}
SPELLING_PATTERN = re.compile("|".join(f"({pattern})" for pattern in CANONICAL_SPELLINGS))
SPELLINGS = list(CANONICAL_SPELLINGS.values())

CONTRACTIONS = (
    (re.compile(r"^(do|does|did|is|are|was|have|should|could|would)n'?t$"), r"\1 not"),
    (re.compile(r"^(what|when|where|who|how|that|there|here|it)'?s$"), r"\1 is"),
    (re.compile(r"'m$"), " am"),
    (re.compile(r"'re$"), " are"),
    (re.compile(r"'ve$"), " have"),
    (re.compile(r"'ll$"), " will"),
    (re.compile(r"'d$"), " would"),
)


@dataclass(frozen=True)
class Token:
    """A normalized `word` and the offsets of its original spelling in the source text."""

    word: str
    start: int
    end: int


def split_tokens(source: str) -> list[Token]:
    return [
        Token(QUOTED_WORD if match["quoted"] else normalize_word(match[0]), *match.span())
        for match in TOKEN_PATTERN.finditer(source.translate(PLAIN_PUNCTUATION))
    ]


def normalize_word(original: str) -> str:
    word = original.lower()

    spelling = SPELLING_PATTERN.fullmatch(word)
    if spelling and spelling.lastindex:
        return SPELLINGS[spelling.lastindex - 1]

    for pattern, expansion in CONTRACTIONS:
        if pattern.search(word):
            return pattern.sub(expansion, word)
    return word.rstrip(".") or word
