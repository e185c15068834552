"""The grammar's output: the units of meaning on a panel, in reading order."""

from dataclasses import dataclass
from enum import Enum, auto

from curbsight.parser.tokens import Token
from curbsight.signs.rule import MINUTES_PER_DAY, Side, Window


class Heading(Enum):
    """What a sign orders or allows."""

    NO_PARKING = auto()
    NO_STOPPING = auto()
    STREET_CLEANING = auto()
    LOADING = auto()
    RESERVED = auto()
    # ONLY after words that are not in the vocabulary.
    RESERVED_FOR_UNKNOWN = auto()
    PERMIT_ONLY = auto()
    PAYMENT = auto()
    PAYMENT_INSTRUCTION = auto()
    PARKING_PERMITTED = auto()


class Marker(Enum):
    """Wording that qualifies a regulation, but starts none."""

    TOW_AWAY = auto()
    PARKING = auto()
    PARKING_POSITION = auto()
    FREE = auto()
    OTHER_TIMES = auto()
    # EXCEPT before hours or another regulation.
    EXCEPT = auto()
    OTHER_SIGN = auto()


@dataclass(frozen=True)
class TimeLimit:
    minutes: int
    is_metered: bool = False
    # "30 MINUTE LIMIT" can end a loading zone's text; "30 MINUTE PARKING" cannot.
    is_qualifier: bool = False
    # Whether the text may also mean another limit.
    is_ambiguous: bool = False


@dataclass(frozen=True)
class TimeRange:
    start_minute: int
    end_minute: int
    # Whether the sign leaves open which half of the day it means.
    is_ambiguous: bool = False


ANY_TIME = TimeRange(0, MINUTES_PER_DAY)
WEEKEND_DAYS = frozenset({0, 6})


@dataclass(frozen=True)
class Days:
    days: frozenset[int]
    weeks_of_month: tuple[int, ...] = ()
    has_holidays: bool = False
    is_school_days: bool = False
    is_excluded: bool = False
    # "AND WEEKENDS" may mean the posted hours, or all day.
    is_ambiguous: bool = False


@dataclass(frozen=True)
class DaysOfMonth:
    days: tuple[int, ...]


@dataclass(frozen=True)
class DateRange:
    # Both None for YEAR ROUND.
    start_date: str | None
    end_date: str | None
    # Whether numeric dates may have the day first, as in the UK and Australia.
    is_ambiguous: bool = False


@dataclass(frozen=True)
class Span:
    """One continuous period over several days: 6PM FRI TO 6AM MON."""

    windows: tuple[Window, ...]


@dataclass(frozen=True)
class Condition:
    text: str
    # Whether it applies besides the posted hours ("OR WHEN..."), instead of narrowing them.
    is_additional: bool = False


@dataclass(frozen=True)
class Exemption:
    """Vehicles other than permit holders to which a regulation does not apply."""

    text: str
    is_for_loading: bool = False


@dataclass(frozen=True)
class PermitExemption:
    # False if the sign mentions permits, but no word says whether they are exempt or required.
    is_explicit: bool = True


@dataclass(frozen=True)
class Zone:
    name: str


@dataclass(frozen=True)
class Arrow:
    side: Side


@dataclass(frozen=True)
class Remark:
    """Tokens that are understood to have no effect on the rules."""

    tokens: tuple[Token, ...]


@dataclass(frozen=True)
class Unexplained:
    """A token that no production of the grammar accepts."""

    token: Token


HeadingClause = Heading | TimeLimit
ScheduleClause = TimeRange | Days | DaysOfMonth | DateRange | Span
Clause = (
    HeadingClause
    | ScheduleClause
    | Marker
    | Condition
    | Exemption
    | PermitExemption
    | Zone
    | Arrow
    | Remark
    | Unexplained
)
