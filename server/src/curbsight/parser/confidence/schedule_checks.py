"""Checks for a misread schedule. Each returns True if it finds a serious doubt."""

from itertools import dropwhile, pairwise, permutations

from curbsight.parser.clauses import (
    ANY_TIME,
    DateRange,
    Days,
    Marker,
    Remark,
    TimeLimit,
    TimeRange,
    Unexplained,
)
from curbsight.parser.semantics.regulation import Regulation
from curbsight.parser.semantics.schedule import split_rows
from curbsight.parser.vocabulary import TokenKind
from curbsight.parser.windows import measure_duration
from curbsight.signs.rule import MINUTES_PER_DAY, MINUTES_PER_HOUR, RuleKind

# A longer window most likely has AM and PM confused.
_MAX_WINDOW_MINUTES = 20 * MINUTES_PER_HOUR
_MAX_CLEANING_MINUTES = 12 * MINUTES_PER_HOUR


def _has_uneven_rows(regulation: Regulation) -> bool:
    """One row of the schedule lacks the hours or the days that another has."""
    rows = split_rows(regulation.schedule)
    return len({frozenset(map(type, row)) & {TimeRange, Days} for row in rows}) > 1


def _has_overlapping_hours(regulation: Regulation) -> bool:
    """Two ranges in one row overlap or touch only if the days or heading of one were missed."""
    return any(
        (second.start_minute - first.start_minute) % MINUTES_PER_DAY
        <= measure_duration(first.start_minute, first.end_minute)
        for row in split_rows(regulation.schedule)
        for first, second in permutations(
            {hours for hours in row if isinstance(hours, TimeRange)}, 2
        )
    )


def _has_garbled_row(regulation: Regulation) -> bool:
    """PARKING or an unexplained token inside the schedule is what remains of a line."""
    if not regulation.schedule:
        return False
    first_clause = regulation.schedule[0]
    body = list(dropwhile(lambda clause: clause is not first_clause, regulation.body.clauses))
    return Marker.PARKING in body or any(
        clause.token.kind is TokenKind.NUMBER
        or (clause.token.kind is TokenKind.UNKNOWN and len(clause.token.text) > 1)
        for clause in body
        if isinstance(clause, Unexplained)
    )


def _has_schedule_after_notice(regulation: Regulation) -> bool:
    """The days of "NO PERMIT REQUIRED SUNDAY" are those of the notice, and not of the rule."""
    return any(
        isinstance(first, Remark)
        and first.tokens[0].kind is TokenKind.REMARK
        and isinstance(second, TimeRange | Days)
        for first, second in pairwise(regulation.clauses)
    )


def _has_incomplete_cleaning(regulation: Regulation) -> bool:
    """Street cleaning always has both hours and days."""
    clause_types = set(map(type, regulation.schedule))
    return regulation.kind is RuleKind.STREET_CLEANING and clause_types in (
        set(),
        {Days},
        {TimeRange},
    )


def _has_holidays_alone(regulation: Regulation) -> bool:
    return any(not days.days and not days.is_excluded for days in regulation.get_clauses(Days))


def _has_lost_heading(regulation: Regulation) -> bool:
    return regulation.kind is None and bool(
        regulation.schedule or regulation.applies_at_other_times
    )


def _has_ambiguous_clause(regulation: Regulation) -> bool:
    return any(
        isinstance(clause, TimeRange | TimeLimit | Days | DateRange) and clause.is_ambiguous
        for clause in regulation.clauses
    )


def _has_implausible_hours(regulation: Regulation) -> bool:
    is_cleaning = regulation.kind is RuleKind.STREET_CLEANING
    max_minutes = _MAX_CLEANING_MINUTES if is_cleaning else _MAX_WINDOW_MINUTES
    return any(
        hours != ANY_TIME and measure_duration(hours.start_minute, hours.end_minute) > max_minutes
        for hours in regulation.get_clauses(TimeRange)
    )


SCHEDULE_CHECKS = (
    _has_uneven_rows,
    _has_overlapping_hours,
    _has_garbled_row,
    _has_schedule_after_notice,
    _has_incomplete_cleaning,
    _has_holidays_alone,
    _has_lost_heading,
    _has_ambiguous_clause,
    _has_implausible_hours,
)
