"""The verdict stage's output. Every datetime carries the scan time zone's UTC offset."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto

from curbsight.signs.rule import Side


class Verdict(StrEnum):
    """Ordered from the strictest to the most permissive."""

    NO = auto()
    YES_LIMITED = auto()
    YES = auto()


class MoveReason(StrEnum):
    """Ordered by severity: of two reasons at the same instant, the first is reported."""

    NO_STOPPING = auto()
    TOW_AWAY = auto()
    STREET_CLEANING = auto()
    NO_PARKING = auto()
    LOADING = auto()
    PERMIT_ONLY = auto()
    TIME_LIMIT = auto()
    METER_STARTS = auto()
    METER_ENDS = auto()


class Restriction(StrEnum):
    FREE = auto()
    LIMITED = auto()
    PAID = auto()
    PROHIBITED = auto()


@dataclass(frozen=True, kw_only=True)
class ScheduleInterval:
    start: datetime
    end: datetime
    restriction: Restriction
    max_minutes: int | None


@dataclass(frozen=True, kw_only=True)
class SideVerdict:
    side: Side
    verdict: Verdict
    # None if the verdict is NO, or if there is no deadline within 7 days.
    park_until: datetime | None
    # The cause of park_until or, if the verdict is NO, the active prohibition.
    move_reason: MoveReason | None
    # The first violation, if a limit's window ends first and so puts it after park_until.
    extended_park_until: datetime | None
    extended_move_reason: MoveReason | None
    # The end of the prohibition that move_reason names; None if it does not end within 7 days.
    allowed_from: datetime | None
    is_payment_required: bool
    # Zones of the active permit rules from which the user is not exempt.
    required_permit_zones: tuple[str, ...]
    # The user's zones that exempted them from a rule.
    used_permit_zones: tuple[str, ...]
    # Triggers of the conditional rules, which the user has to check.
    conditions: tuple[str, ...]
    # Covers 7 local days from the scan day's midnight. No interval crosses a midnight.
    schedule: tuple[ScheduleInterval, ...]


@dataclass(frozen=True, kw_only=True)
class RuleStatus:
    is_active: bool
    # None if the rule is active, or does not start within 7 days.
    next_start: datetime | None
    # Whether one of the user's permits exempts them from the rule.
    is_exempt: bool


@dataclass(frozen=True, kw_only=True)
class Assessment:
    # One entry for BOTH if the sides agree; otherwise one per signed side, left first.
    sides: tuple[SideVerdict, ...]
    # The strictest entry of `sides`.
    headline: SideVerdict
    # The side to which no rule applies. It gets no verdict, since another pole governs it.
    unsigned_side: Side | None
    # One per rule, in the order of the rules.
    rule_statuses: tuple[RuleStatus, ...]
