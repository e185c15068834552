"""The verdict stage's entry point."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import datetime
from math import inf
from zoneinfo import ZoneInfo

from curbsight.signs.rule import Rule, RuleKind, Side
from curbsight.verdict.assessment import Assessment, RuleStatus, SideVerdict, Verdict
from curbsight.verdict.permits import list_exempting_zones
from curbsight.verdict.side import evaluate_side
from curbsight.verdict.timeline import Timeline
from curbsight.verdict.windows import list_windows


def evaluate_rules(
    rules: Sequence[Rule],
    taken_at: datetime,
    timezone: ZoneInfo,
    permit_zones: Collection[str] = (),
) -> Assessment:
    """Assess a car parked at `taken_at` by a user who holds permits for `permit_zones`."""
    if not rules:
        raise ValueError("rules is empty: a pole without rules has no verdict")
    timeline = Timeline(taken_at, timezone)
    statuses = {rule: _get_rule_status(rule, timeline, permit_zones) for rule in rules}
    unsigned_side = _find_unsigned_side(rules)
    sides = _merge_equal_sides(
        [
            evaluate_side(side, statuses, timeline, permit_zones)
            for side in (Side.LEFT, Side.RIGHT)
            if side is not unsigned_side
        ]
    )
    return Assessment(
        sides=sides,
        headline=min(sides, key=_get_strictness_key),
        unsigned_side=unsigned_side,
        rule_statuses=tuple(statuses[rule] for rule in rules),
    )


def _get_rule_status(rule: Rule, timeline: Timeline, permit_zones: Collection[str]) -> RuleStatus:
    windows = list_windows(rule, timeline)
    is_active = any(timeline.taken_at in window for window in windows)
    upcoming_starts = (
        window.start for window in windows if timeline.taken_at < window.start <= timeline.horizon
    )
    return RuleStatus(
        is_active=is_active,
        next_start=None if is_active else min(upcoming_starts, default=None),
        is_exempt=bool(list_exempting_zones(rule, permit_zones)),
    )


def _find_unsigned_side(rules: Sequence[Rule]) -> Side | None:
    # An informational plate without an arrow (ANGLE PARKING) says nothing about the other side.
    signed_sides = {
        rule.side for rule in rules if (rule.kind, rule.side) != (RuleKind.OTHER, Side.BOTH)
    }
    if signed_sides == {Side.LEFT}:
        return Side.RIGHT
    if signed_sides == {Side.RIGHT}:
        return Side.LEFT
    return None


def _merge_equal_sides(sides: Sequence[SideVerdict]) -> tuple[SideVerdict, ...]:
    match [replace(side_verdict, side=Side.BOTH) for side_verdict in sides]:
        case [left, right] if left == right:
            return (left,)
        case _:
            return tuple(sides)


def _get_strictness_key(side_verdict: SideVerdict) -> tuple[int, float, float, float]:
    """Sort by verdict, earliest deadline, earliest violation, then longest prohibition."""
    return (
        list(Verdict).index(side_verdict.verdict),
        _get_timestamp(side_verdict.park_until),
        _get_timestamp(side_verdict.extended_park_until or side_verdict.park_until),
        -_get_timestamp(side_verdict.allowed_from) if side_verdict.verdict is Verdict.NO else 0,
    )


def _get_timestamp(instant: datetime | None) -> float:
    """None stands for an instant beyond the horizon."""
    return instant.timestamp() if instant else inf
