"""Divides a panel's clauses into regulations."""

from collections.abc import Iterable, Sequence
from itertools import dropwhile, takewhile

from curbsight.parser.clauses import (
    ANY_TIME,
    Arrow,
    Clause,
    Condition,
    Heading,
    HeadingClause,
    Marker,
    PermitExemption,
    ScheduleClause,
    TimeLimit,
)
from curbsight.parser.regulation import BANS, RESERVATIONS, Regulation


def split_regulations(clauses: Sequence[Clause]) -> tuple[Regulation, ...]:
    regulations = [Regulation()]
    for index, clause in enumerate(clauses):
        if _starts_regulation(clause, regulations[-1], clauses[index + 1 :]):
            if _is_exception_to(clause, regulations[-1]):
                regulations[-1] = regulations[-1].add_clauses(Marker.OTHER_TIMES)
            # A condition with hours of its own repeats no heading.
            inherited = regulations[-1].headings if isinstance(clause, Condition) else []
            regulations.append(Regulation(tuple(inherited[:1])))
        regulations[-1] = regulations[-1].add_clauses(clause)
    return tuple(regulations)


def _is_exception_to(clause: Clause, ban: Regulation) -> bool:
    """Detect NO PARKING ANY TIME EXCEPT 2 HOUR PARKING, which bans only the other times."""
    ends_with_except = ban.clauses[-1] is Marker.EXCEPT and set(ban.schedule) <= {ANY_TIME}
    return ends_with_except and isinstance(clause, TimeLimit)


def _starts_regulation(clause: Clause, current: Regulation, rest: Sequence[Clause]) -> bool:
    if current.has_clause(Marker.OTHER_SIGN):
        return isinstance(clause, HeadingClause) and clause is not Heading.RESERVED_FOR_UNKNOWN
    if current.kind is None:
        # The rest of a sign whose heading is in another panel, or was missed.
        is_remainder = current.has_clause(PermitExemption(), Marker.PARKING)
        return (
            clause in BANS and is_remainder and current.has_type(PermitExemption | ScheduleClause)
        )
    match clause:
        case Marker.OTHER_SIGN:
            return True
        case Marker.OTHER_TIMES:
            return bool(current.schedule)
        case Condition():
            return bool(
                _list_timing_types(current.clauses) & _list_next_timing_types(rest) - {Condition}
            )
        case Heading() | TimeLimit():
            if _contradicts_regulation(clause, current) or _is_between_arrows(current, rest):
                return True
            return _has_own_schedule(current, rest) and not _is_footer(clause, rest)
    return isinstance(clause, ScheduleClause) and _starts_leading_schedule(clause, current, rest)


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
    is_other_limit = isinstance(heading, TimeLimit) and any(
        limit.minutes != heading.minutes for limit in current.get_clauses(TimeLimit)
    )
    return is_other_limit or current.is_total_ban


def _is_between_arrows(current: Regulation, rest: Sequence[Clause]) -> bool:
    """Detect two signs in one panel, each of which ends with its own arrow."""
    return isinstance(current.clauses[-1], Arrow) and any(
        isinstance(clause, Arrow) for clause in rest[1:]
    )


def _has_own_schedule(current: Regulation, rest: Sequence[Clause]) -> bool:
    """Return whether the next schedule is a new one, and not the remainder of the current one."""
    from_heading = dropwhile(lambda clause: not _is_heading(clause), current.clauses)
    current_types = _list_timing_types(from_heading if current.headings else current.clauses)
    next_types = _list_next_timing_types(rest)
    if not current_types or not next_types:
        return False
    return bool(current_types & next_types or (current_types | next_types) & {Marker, Condition})


def _list_next_timing_types(rest: Sequence[Clause]) -> set[type]:
    from_timing = dropwhile(lambda clause: not _is_timing(clause), rest)
    return _list_timing_types(takewhile(lambda clause: not _is_heading(clause), from_timing))


def _list_timing_types(clauses: Iterable[Clause]) -> set[type]:
    return {type(clause) for clause in clauses if _is_timing(clause)}


def _is_heading(clause: Clause) -> bool:
    return isinstance(clause, HeadingClause)


def _is_footer(heading: HeadingClause, rest: Sequence[Clause]) -> bool:
    """Return whether `heading` ends the current regulation, and a later one starts the next."""
    upcoming = Regulation(tuple(takewhile(lambda clause: not _is_timing(clause), rest)))
    if isinstance(heading, TimeLimit):
        needs_no_limit = upcoming.has_clause(*BANS) or bool(upcoming.get_clauses(TimeLimit))
        return heading.is_qualifier and needs_no_limit
    is_footer_wording = heading in (Heading.STREET_CLEANING, Heading.PAYMENT_INSTRUCTION)
    return is_footer_wording and bool(upcoming.headings)


def _is_timing(clause: Clause) -> bool:
    return isinstance(clause, ScheduleClause | Condition) or clause is Marker.OTHER_TIMES
