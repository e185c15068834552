"""When a car that is parked at the time of the scan has to move."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime

from curbsight.verdict.assessment import MoveReason
from curbsight.verdict.constraints import Constraint
from curbsight.verdict.intervals import merge_intervals
from curbsight.verdict.timeline import MINUTE, Timeline


@dataclass(frozen=True)
class Deadline:
    instant: datetime
    reason: MoveReason


def find_first_violation(constraints: Sequence[Constraint], timeline: Timeline) -> Deadline | None:
    """Return when the car first breaks a rule: the time of the scan, if parking is prohibited."""
    return _select_earliest(_list_violations(constraints, timeline), timeline)


def find_deadline(constraints: Sequence[Constraint], timeline: Timeline) -> Deadline | None:
    """Return the first violation, or the end of an active limit or meter if that is earlier."""
    return _select_earliest(
        [*_list_violations(constraints, timeline), *_list_limit_ends(constraints, timeline)],
        timeline,
    )


def find_prohibition_end(
    constraints: Sequence[Constraint], instant: datetime, timeline: Timeline
) -> datetime | None:
    """Return when the prohibitions in force at `instant` end, if there are any and they do."""
    windows = merge_intervals(
        constraint.window for constraint in constraints if constraint.prohibition
    )
    for window in windows:
        if instant in window and window.end <= timeline.horizon:
            return window.end
    return None


def _list_violations(constraints: Sequence[Constraint], timeline: Timeline) -> Iterator[Deadline]:
    for constraint in constraints:
        window = constraint.window
        if constraint.prohibition and window.end > timeline.taken_at:
            yield Deadline(max(window.start, timeline.taken_at), constraint.prohibition)
        # Only a meter that is active at taken_at can be paid without returning to the car.
        if constraint.is_paid and window.start > timeline.taken_at:
            yield Deadline(window.start, MoveReason.METER_STARTS)
    yield from _list_limit_violations(constraints, timeline)


def _list_limit_violations(
    constraints: Sequence[Constraint], timeline: Timeline
) -> Iterator[Deadline]:
    """A limit counts continuous time under equal or shorter limits, of any kind."""
    limits = {constraint.max_minutes for constraint in constraints if constraint.max_minutes}
    for max_minutes in limits:
        windows = merge_intervals(
            constraint.window
            for constraint in constraints
            if constraint.max_minutes and constraint.max_minutes <= max_minutes
        )
        for window in windows:
            limit_end = max(window.start, timeline.taken_at) + max_minutes * MINUTE
            if limit_end in window:
                yield Deadline(limit_end, MoveReason.TIME_LIMIT)


def _list_limit_ends(constraints: Iterable[Constraint], timeline: Timeline) -> Iterator[Deadline]:
    for constraint in constraints:
        if timeline.taken_at not in constraint.window:
            continue
        if constraint.is_paid:
            yield Deadline(constraint.window.end, MoveReason.METER_ENDS)
        if constraint.max_minutes is not None:
            limit_end = timeline.taken_at + constraint.max_minutes * MINUTE
            yield Deadline(limit_end, MoveReason.TIME_LIMIT)


def _select_earliest(deadlines: Iterable[Deadline], timeline: Timeline) -> Deadline | None:
    earliest = min(
        deadlines,
        key=lambda deadline: (deadline.instant, list(MoveReason).index(deadline.reason)),
        default=None,
    )
    if earliest is None or earliest.instant > timeline.horizon:
        return None
    return Deadline(timeline.localize_instant(earliest.instant), earliest.reason)
