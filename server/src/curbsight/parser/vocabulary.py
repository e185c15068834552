"""Loads vocabulary.toml, the table of known words and phrases."""

import tomllib
from enum import StrEnum, auto
from importlib.resources import files


class TokenKind(StrEnum):
    """The keys of the vocabulary's phrase table, then the kinds that have no phrase."""

    NO_PARKING = auto()
    NO_STOPPING = auto()
    STREET_CLEANING = auto()
    TOW_AWAY = auto()
    PAYMENT = auto()
    PAYMENT_INSTRUCTION = auto()
    FREE = auto()
    PARKING = auto()
    PARKING_PERMITTED = auto()
    PARKING_POSITION = auto()

    LOADING = auto()
    LOADING_USER = auto()
    USER_CLASS = auto()
    PERMIT = auto()
    ZONE = auto()
    COLOR = auto()
    SPACE = auto()
    RESERVED = auto()
    ONLY = auto()
    EXCEPT = auto()
    EXCEPTED = auto()

    HOUR = auto()
    MINUTE = auto()
    METERED_HOUR = auto()
    METERED_MINUTE = auto()
    HALF = auto()
    LIMIT = auto()
    NO_RETURN = auto()

    MERIDIEM = auto()
    NOON = auto()
    MIDNIGHT = auto()
    ANY_TIME = auto()
    OTHER_TIMES = auto()
    WEEKDAY = auto()
    EVERY_DAY = auto()
    WORKWEEK = auto()
    WEEKEND = auto()
    SCHOOL_DAYS = auto()
    HOLIDAY = auto()
    ORDINAL = auto()
    OF_MONTH = auto()
    ODD_DATES = auto()
    EVEN_DATES = auto()
    MONTH = auto()
    ALL_YEAR = auto()
    BOUNDARY = auto()

    WHEN = auto()
    TRIGGER = auto()
    OCCASION = auto()

    DASH = auto()
    TO = auto()
    AND = auto()
    OR = auto()

    REMARK = auto()
    MEASURE = auto()
    OTHER_SIGN = auto()
    FRAGMENT = auto()
    FILLER = auto()

    NUMBER = auto()
    ARROW = auto()
    UNKNOWN = auto()


# The kinds that join the two ends of a range.
LINK_KINDS = (TokenKind.DASH, TokenKind.TO)
USER_KINDS = (TokenKind.USER_CLASS, TokenKind.LOADING_USER)

_TABLES = tomllib.loads(files(__package__).joinpath("vocabulary.toml").read_text(encoding="utf-8"))

PHRASES_BY_KIND: dict[TokenKind, list[str]] = {
    TokenKind(kind): phrases for kind, phrases in _TABLES["phrases"].items()
}
KINDS_BY_PHRASE = {
    tuple(phrase.split()): kind for kind, phrases in PHRASES_BY_KIND.items() for phrase in phrases
}
# Maps every known spelling to its canonical word.
CANONICAL_WORDS: dict[str, str] = {
    **{word: word for phrase in KINDS_BY_PHRASE for word in phrase},
    **{spelling: word for word, others in _TABLES["spellings"].items() for spelling in others},
}
