"""Checks of a regulation's meaning. Each returns True if it finds a serious reason for doubt."""

from itertools import dropwhile, permutations, takewhile

from curbsight.parser.clauses import (
    ANY_TIME,
    Days,
    Heading,
    Marker,
    PermitExemption,
    TimeLimit,
    TimeRange,
    Unexplained,
)
from curbsight.parser.semantics.regulation import Regulation
from curbsight.parser.semantics.schedule import split_rows
from curbsight.parser.vocabulary import TokenKind
from curbsight.parser.windows import measure_duration
from curbsight.signs.rule import MINUTES_PER_HOUR, RuleKind

# A longer window most likely has AM and PM confused.
_MAX_WINDOW_MINUTES = 20 * MINUTES_PER_HOUR
_MAX_CLEANING_MINUTES = 12 * MINUTES_PER_HOUR


def _has_unknown_qualifier(regulation: Regulation) -> bool:
    """Unknown words may reserve a space. One alone, below the schedule, is usually a sticker."""
    if regulation.is_prohibition or not regulation.unknown_words:
        return False
    if len(regulation.unknown_words) > 1 or not regulation.schedule:
        return True
    return bool(_get_body(regulation).unknown_words)


def _has_unknown_users(regulation: Regulation) -> bool:
    return regulation.prohibitions == {Heading.RESERVED_FOR_UNKNOWN}


def _has_unclear_permit(regulation: Regulation) -> bool:
    """A limit beside a permit that may be exempt or required."""
    is_unclear = regulation.has_type(PermitExemption) and not regulation.exempts_permits
    return is_unclear and regulation.max_minutes is not None


def _has_unclear_exception(regulation: Regulation) -> bool:
    """Hours after EXCEPT or EXCEPT SUNDAY may be those of the ban, or those of the exception."""
    match regulation.schedule:
        case [Days(is_excluded=True), TimeRange(), *_] if regulation.is_total_ban:
            return True
    return regulation.has_clause(Marker.EXCEPT) and not regulation.applies_at_other_times


def _has_uneven_rows(regulation: Regulation) -> bool:
    """One row of the schedule lacks the hours or the days that another has."""
    rows = split_rows(regulation.schedule)
    return len({frozenset(map(type, row)) & {TimeRange, Days} for row in rows}) > 1


def _has_overlapping_hours(regulation: Regulation) -> bool:
    """Two ranges in one row overlap only if the days of one were missed."""
    return any(
        measure_duration(first.start_minute, second.start_minute + 1)
        <= measure_duration(first.start_minute, first.end_minute)
        for row in split_rows(regulation.schedule)
        for first, second in permutations(
            {hours for hours in row if isinstance(hours, TimeRange)}, 2
        )
    )


def _has_garbled_row(regulation: Regulation) -> bool:
    """A spare number inside the schedule is what remains of a row."""
    if not regulation.schedule:
        return False
    body = dropwhile(
        lambda clause: clause is not regulation.schedule[0], _get_body(regulation).clauses
    )
    return any(
        isinstance(clause, Unexplained) and clause.token.kind is TokenKind.NUMBER for clause in body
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


def _has_ambiguous_number(regulation: Regulation) -> bool:
    return any(
        isinstance(clause, TimeRange | TimeLimit) and clause.is_ambiguous
        for clause in regulation.clauses
    )


def _has_implausible_hours(regulation: Regulation) -> bool:
    is_cleaning = regulation.kind is RuleKind.STREET_CLEANING
    max_minutes = _MAX_CLEANING_MINUTES if is_cleaning else _MAX_WINDOW_MINUTES
    return any(
        hours != ANY_TIME and measure_duration(hours.start_minute, hours.end_minute) > max_minutes
        for hours in regulation.get_clauses(TimeRange)
    )


def _get_body(regulation: Regulation) -> Regulation:
    """Return the part above the last clause of the schedule, which must not be empty."""
    last_clause = regulation.schedule[-1]
    return Regulation(
        tuple(takewhile(lambda clause: clause is not last_clause, regulation.clauses))
    )


REGULATION_CHECKS = (
    _has_unknown_qualifier,
    _has_unknown_users,
    _has_unclear_permit,
    _has_unclear_exception,
    _has_uneven_rows,
    _has_overlapping_hours,
    _has_garbled_row,
    _has_incomplete_cleaning,
    _has_holidays_alone,
    _has_lost_heading,
    _has_ambiguous_number,
    _has_implausible_hours,
)
