"""One parking regulation with one time window."""

from dataclasses import dataclass
from enum import StrEnum, auto

from curbsight.signs.panel import FULL_PHOTO_BOX, Box

MINUTES_PER_HOUR = 60
MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR
# 0 is Sunday.
ALL_DAYS = (0, 1, 2, 3, 4, 5, 6)
LAST_WEEK_OF_MONTH = -1


class RuleKind(StrEnum):
    NO_PARKING = auto()
    NO_STOPPING = auto()
    TIME_LIMIT = auto()
    METER = auto()
    PERMIT = auto()
    STREET_CLEANING = auto()
    LOADING = auto()
    TOW_AWAY = auto()
    OTHER = auto()


class Side(StrEnum):
    LEFT = auto()
    RIGHT = auto()
    BOTH = auto()


@dataclass(frozen=True, kw_only=True)
class Window:
    """When a rule applies. The defaults mean all times."""

    # The days on which the window starts.
    days: tuple[int, ...] = ALL_DAYS
    # Wall-clock minutes after midnight; the start is inclusive and the end exclusive.
    # If end_minute <= start_minute, the window ends on the next day.
    start_minute: int = 0
    end_minute: int = MINUTES_PER_DAY
    # (1, 3) is the 1st and 3rd such weekday of the month. Empty means every week.
    weeks_of_month: tuple[int, ...] = ()
    # Empty means every date.
    days_of_month: tuple[int, ...] = ()
    # Inclusive, and either both or neither. MM-DD repeats yearly; YYYY-MM-DD does not.
    start_date: str | None = None
    end_date: str | None = None
    # Whether the window also starts on public holidays that are not in `days`.
    includes_holidays: bool = False


@dataclass(frozen=True, kw_only=True)
class Rule(Window):
    """What a sign means for a private car during one window."""

    kind: RuleKind
    side: Side = Side.BOTH
    max_minutes: int | None = None
    # Holders of a permit for any of these zones are exempt.
    permit_zones: tuple[str, ...] = ()
    # A trigger that no calendar gives, as text for the user: "Snow emergency".
    condition: str | None = None
    # Exemptions that are shown to the user but not evaluated: "Except holidays".
    exceptions: tuple[str, ...] = ()
    raw_text: str = ""
    box: Box = FULL_PHOTO_BOX
