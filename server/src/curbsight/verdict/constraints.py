"""Rules as dated constraints on a parked car."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from curbsight.signs.rule import Rule, RuleKind
from curbsight.verdict.assessment import MoveReason
from curbsight.verdict.intervals import Interval, merge_intervals
from curbsight.verdict.timeline import Timeline
from curbsight.verdict.windows import list_windows

PROHIBITIONS_BY_KIND = {
    RuleKind.NO_STOPPING: MoveReason.NO_STOPPING,
    RuleKind.TOW_AWAY: MoveReason.TOW_AWAY,
    RuleKind.STREET_CLEANING: MoveReason.STREET_CLEANING,
    RuleKind.NO_PARKING: MoveReason.NO_PARKING,
    RuleKind.LOADING: MoveReason.LOADING,
}


@dataclass(frozen=True)
class Constraint:
    """One continuous window of the rules that share a kind and a time limit."""

    kind: RuleKind
    max_minutes: int | None
    window: Interval

    @property
    def prohibition(self) -> MoveReason | None:
        if self.kind is RuleKind.PERMIT and self.max_minutes is None:
            return MoveReason.PERMIT_ONLY
        return PROHIBITIONS_BY_KIND.get(self.kind)

    @property
    def is_paid(self) -> bool:
        return self.kind is RuleKind.METER


def build_constraints(rules: Iterable[Rule], timeline: Timeline) -> list[Constraint]:
    """Informational and conditional rules give no constraint."""
    windows_by_effect: dict[tuple[RuleKind, int | None], list[Interval]] = defaultdict(list)
    for rule in rules:
        if rule.kind is not RuleKind.OTHER and rule.condition is None:
            windows_by_effect[rule.kind, rule.max_minutes] += list_windows(rule, timeline)
    return [
        Constraint(kind, max_minutes, window)
        for (kind, max_minutes), windows in windows_by_effect.items()
        for window in merge_intervals(windows)
    ]
