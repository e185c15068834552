"""Divides a panel's clauses into regulations."""

from collections.abc import Sequence
from itertools import dropwhile, takewhile

from curbsight.parser.clauses import (
    Arrow,
    Clause,
    Condition,
    Heading,
    HeadingClause,
    Marker,
    ScheduleClause,
    TimeLimit,
)
from curbsight.parser.regulation import BANS, RESERVATIONS, Regulation


def split_regulations(clauses: Sequence[Clause]) -> list[Regulation]:
    regulations = [Regulation()]
    for index, clause in enumerate(clauses):
        if _starts_regulation(clause, regulations[-1], clauses[index + 1 :]):
            regulations.append(Regulation())
        regulations[-1] = regulations[-1].add_clauses(clause)
    return regulations


def _starts_regulation(clause: Clause, current: Regulation, rest: Sequence[Clause]) -> bool:
    if current.kind is None:
        return False
    if clause is Marker.OTHER_TIMES:
        return bool(current.schedule)
    if isinstance(clause, ScheduleClause):
        return _starts_leading_schedule(clause, current, rest)
    if not isinstance(clause, HeadingClause):
        return False
    if _contradicts_regulation(clause, current) or _is_between_arrows(current, rest):
        return True
    return _has_own_schedule(current, rest) and not _is_footer(clause, rest)


def _starts_leading_schedule(
    clause: ScheduleClause, current: Regulation, rest: Sequence[Clause]
) -> bool:
    """Detect the second schedule on a sign that prints each one above its heading."""
    parts = [part for part in current.clauses if isinstance(part, HeadingClause | ScheduleClause)]
    return (
        bool(parts)
        and type(parts[0]) is type(clause)
        and isinstance(parts[-1], HeadingClause)
        and any(isinstance(later, HeadingClause) for later in rest)
    )


def _contradicts_regulation(heading: HeadingClause, current: Regulation) -> bool:
    if heading in BANS:
        return bool(current.headings) and not current.is_prohibition
    if heading in RESERVATIONS:
        return False
    is_second_limit = isinstance(heading, TimeLimit) and bool(current.get_clauses(TimeLimit))
    return is_second_limit or current.is_total_ban


def _is_between_arrows(current: Regulation, rest: Sequence[Clause]) -> bool:
    """Detect two signs in one panel, each of which ends with its own arrow."""
    return isinstance(current.clauses[-1], Arrow) and any(
        isinstance(clause, Arrow) for clause in rest[1:]
    )


def _has_own_schedule(current: Regulation, rest: Sequence[Clause]) -> bool:
    """Return whether the next schedule is a new one, and not the remainder of the current one."""
    from_schedule = dropwhile(lambda clause: not _is_timing(clause), rest)
    until_heading = takewhile(lambda clause: not isinstance(clause, HeadingClause), from_schedule)
    next_types = {type(clause) for clause in until_heading if _is_timing(clause)}
    current_types = {type(clause) for clause in current.clauses if _is_timing(clause)}
    if not current_types or not next_types:
        return False
    return bool(current_types & next_types or (current_types | next_types) & {Marker, Condition})


def _is_footer(heading: HeadingClause, rest: Sequence[Clause]) -> bool:
    """Return whether `heading` ends the current regulation, and a later one starts the next."""
    upcoming = Regulation(tuple(takewhile(lambda clause: not _is_timing(clause), rest)))
    if isinstance(heading, TimeLimit):
        needs_no_limit = upcoming.has_clause(*BANS) or bool(upcoming.get_clauses(TimeLimit))
        return heading.can_be_footer and needs_no_limit
    is_footer_wording = heading in (Heading.STREET_CLEANING, Heading.PAYMENT_INSTRUCTION)
    return is_footer_wording and bool(upcoming.headings)


def _is_timing(clause: Clause) -> bool:
    return isinstance(clause, ScheduleClause | Condition) or clause is Marker.OTHER_TIMES
