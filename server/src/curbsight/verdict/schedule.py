"""The restriction in force at each time of the coming week."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import groupby, pairwise

from curbsight.signs.rule import MINUTES_PER_DAY
from curbsight.verdict.assessment import Restriction, ScheduleInterval
from curbsight.verdict.constraints import Constraint
from curbsight.verdict.intervals import Interval, merge_intervals
from curbsight.verdict.timeline import HORIZON_DAYS, Timeline


def build_schedule(
    constraints: Sequence[Constraint], timeline: Timeline
) -> tuple[ScheduleInterval, ...]:
    return tuple(
        interval
        for day in timeline.list_dates(range(HORIZON_DAYS))
        for whole_day in timeline.resolve_window(day, 0, MINUTES_PER_DAY)
        for interval in _split_day(whole_day, constraints)
    )


def _split_day(day: Interval, constraints: Sequence[Constraint]) -> Iterator[ScheduleInterval]:
    boundaries = {day.start, day.end} | {
        boundary
        for constraint in constraints
        for boundary in (constraint.window.start, constraint.window.end)
        if boundary in day
    }
    segments = (Interval(start, end) for start, end in pairwise(sorted(boundaries)))
    for (restriction, max_minutes), equal_segments in groupby(
        segments, key=lambda segment: _get_restriction(constraints, segment.start)
    ):
        [interval] = merge_intervals(equal_segments)
        yield ScheduleInterval(
            start=interval.start, end=interval.end, restriction=restriction, max_minutes=max_minutes
        )


def _get_restriction(
    constraints: Sequence[Constraint], instant: datetime
) -> tuple[Restriction, int | None]:
    """Return the strictest restriction at `instant`, and the time limit in minutes."""
    active_constraints = [constraint for constraint in constraints if instant in constraint.window]
    if not active_constraints:
        return Restriction.FREE, None
    if any(constraint.prohibition for constraint in active_constraints):
        return Restriction.PROHIBITED, None
    is_paid = any(constraint.is_paid for constraint in active_constraints)
    limits = [constraint.max_minutes for constraint in active_constraints if constraint.max_minutes]
    return Restriction.PAID if is_paid else Restriction.LIMITED, min(limits, default=None)
