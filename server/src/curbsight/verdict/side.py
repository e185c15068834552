"""The verdict for one side of the pole."""

from collections.abc import Collection, Iterable, Sequence

from curbsight.signs.rule import Rule, RuleKind, Side
from curbsight.verdict.assessment import RuleStatus, SideVerdict, Verdict
from curbsight.verdict.constraints import Constraint, build_constraints
from curbsight.verdict.deadlines import find_deadline, find_first_violation, find_prohibition_end
from curbsight.verdict.permits import list_exempting_zones
from curbsight.verdict.schedule import build_schedule
from curbsight.verdict.timeline import Timeline


def evaluate_side(
    side: Side,
    statuses: dict[Rule, RuleStatus],
    timeline: Timeline,
    permit_zones: Collection[str],
) -> SideVerdict:
    """`statuses` holds every rule of the pole."""
    side_rules = [rule for rule in statuses if rule.side in (side, Side.BOTH)]
    binding_rules = [rule for rule in side_rules if not statuses[rule].is_exempt]
    constraints = build_constraints(binding_rules, timeline)
    active_constraints = [
        constraint for constraint in constraints if timeline.taken_at in constraint.window
    ]
    conditions = _sort_unique(
        rule.condition
        for rule in binding_rules
        if rule.condition and (statuses[rule].is_active or statuses[rule].next_start)
    )
    verdict = _decide_verdict(active_constraints, conditions)
    deadline = find_deadline(constraints, timeline)
    violation = find_first_violation(constraints, timeline)
    extension = violation if violation != deadline else None
    return SideVerdict(
        side=side,
        verdict=verdict,
        park_until=deadline.instant if deadline and verdict is not Verdict.NO else None,
        move_reason=deadline.reason if deadline else None,
        extended_park_until=extension.instant if extension else None,
        extended_move_reason=extension.reason if extension else None,
        allowed_from=(
            find_prohibition_end(constraints, deadline.instant, timeline) if deadline else None
        ),
        is_payment_required=(
            verdict is not Verdict.NO
            and any(constraint.is_paid for constraint in active_constraints)
        ),
        required_permit_zones=_sort_unique(
            zone
            for rule in binding_rules
            if rule.kind is RuleKind.PERMIT and statuses[rule].is_active
            for zone in rule.permit_zones
        ),
        used_permit_zones=_sort_unique(
            zone for rule in side_rules for zone in list_exempting_zones(rule, permit_zones)
        ),
        conditions=conditions,
        schedule=build_schedule(constraints, timeline),
    )


def _decide_verdict(active_constraints: Sequence[Constraint], conditions: Sequence[str]) -> Verdict:
    if any(constraint.prohibition for constraint in active_constraints):
        return Verdict.NO
    return Verdict.YES_LIMITED if active_constraints or conditions else Verdict.YES


def _sort_unique(values: Iterable[str]) -> tuple[str, ...]:
    return tuple(sorted(set(values)))
