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
    Remark,
    ScheduleClause,
    TimeLimit,
    TimeRange,
    Unexplained,
)
from curbsight.parser.semantics.regulation import BANS, PLAIN_BANS, Regulation
from curbsight.signs.rule import RuleKind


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


def _starts_regulation(
    clause: Clause, current: Regulation, later_clauses: Sequence[Clause]
) -> bool:
    if current.kind is None:
        return _ends_unrelated_text(clause, current)
    match clause:
        case Marker.OTHER_SIGN:
            return True
        case Marker.OTHER_TIMES:
            return bool(current.schedule)
        case Marker.TOW_AWAY:
            return _starts_tow_away(current, later_clauses)
        case Condition():
            return current.has_type(TimeRange) and TimeRange in _list_next_timing_types(
                later_clauses
            )
        case Heading() | TimeLimit():
            return (
                _contradicts_regulation(clause, current)
                or _follows_final_arrow(clause, current, later_clauses)
                or (
                    _has_own_schedule(current, later_clauses)
                    and not _is_footer(clause, later_clauses)
                )
            )
    return isinstance(clause, ScheduleClause) and _starts_leading_schedule(
        clause, current, later_clauses
    )


def _ends_unrelated_text(clause: Clause, current: Regulation) -> bool:
    """Detect a heading after a traffic sign, or after a sign whose own heading was missed."""
    if current.has_clause(Marker.OTHER_SIGN):
        return _is_heading(clause) and clause is not Heading.RESERVED_FOR_UNKNOWN
    if current.has_type(Arrow) and current.has_type(Remark | Unexplained):
        return _is_heading(clause)
    has_parking_hours = current.has_clause(Marker.PARKING) and bool(current.schedule)
    return clause in PLAIN_BANS and (has_parking_hours or current.exempts_permits)


def _starts_tow_away(current: Regulation, later_clauses: Sequence[Clause]) -> bool:
    """Detect TOW-AWAY as a heading. Within a ban it is a footer, even above the hours."""
    own_types = _list_timing_types(takewhile(lambda clause: not _is_heading(clause), later_clauses))
    if Condition in own_types:
        return bool(current.schedule) or not current.is_total_ban
    return TimeRange in own_types and not current.is_prohibition


def _starts_leading_schedule(
    clause: ScheduleClause, current: Regulation, later_clauses: Sequence[Clause]
) -> bool:
    """Detect the second schedule on a sign that prints each one above its heading."""
    return (
        bool(current.headings)
        and type(current.main_clauses[0]) is type(clause)
        and _is_heading(current.main_clauses[-1])
        and any(map(_is_heading, later_clauses))
    )


def _contradicts_regulation(heading: HeadingClause, current: Regulation) -> bool:
    """Return whether no sign would print `heading` as a part of `current`."""
    if current.headings and isinstance(current.main_clauses[-1], Condition):
        return True
    match heading:
        case Heading.NO_PARKING | Heading.NO_STOPPING:
            return current.kind in (RuleKind.TIME_LIMIT, RuleKind.METER, RuleKind.PERMIT)
        case Heading.STREET_CLEANING:
            return not set(current.headings) <= set(BANS)
        case Heading.PERMIT_ONLY:
            return current.kind in (RuleKind.STREET_CLEANING, RuleKind.NO_STOPPING)
        case Heading.LOADING | Heading.RESERVED | Heading.RESERVED_FOR_UNKNOWN:
            return current.kind is RuleKind.STREET_CLEANING
        case TimeLimit(minutes, is_qualifier=is_qualifier):
            is_for_visitors = current.has_clause(Heading.PERMIT_ONLY) and not is_qualifier
            is_other_limit = any(
                limit.minutes != minutes for limit in current.get_clauses(TimeLimit)
            )
            return is_for_visitors or is_other_limit or current.is_total_ban
    return current.is_total_ban


def _follows_final_arrow(
    heading: HeadingClause, current: Regulation, later_clauses: Sequence[Clause]
) -> bool:
    """Detect the second sign in a panel, where the first one ends with an arrow."""
    if not current.has_type(Arrow):
        return False
    # An arrow directly after the heading is the other half of "← CLEARWAY →".
    has_own_arrow = any(isinstance(clause, Arrow) for clause in later_clauses[1:])
    return has_own_arrow or (heading in PLAIN_BANS and any(map(_is_timing, later_clauses)))


def _has_own_schedule(current: Regulation, later_clauses: Sequence[Clause]) -> bool:
    """Return whether the next schedule is a new one, and not the remainder of the current one."""
    from_heading = dropwhile(lambda clause: not _is_heading(clause), current.clauses)
    current_types = _list_timing_types(from_heading if current.headings else current.clauses)
    next_types = _list_next_timing_types(later_clauses)
    if not current_types or not next_types:
        return False
    if current.has_clause(ANY_TIME):
        return True
    return bool(current_types & next_types or (current_types | next_types) & {Marker, Condition})


def _list_next_timing_types(later_clauses: Sequence[Clause]) -> set[type]:
    from_timing = dropwhile(lambda clause: not _is_timing(clause), later_clauses)
    return _list_timing_types(takewhile(lambda clause: not _is_heading(clause), from_timing))


def _list_timing_types(clauses: Iterable[Clause]) -> set[type]:
    return {type(clause) for clause in clauses if _is_timing(clause)}


def _is_heading(clause: Clause) -> bool:
    return isinstance(clause, HeadingClause)


def _is_footer(heading: HeadingClause, later_clauses: Sequence[Clause]) -> bool:
    """Return whether `heading` ends the current regulation, and a later one starts the next."""
    upcoming = Regulation(tuple(takewhile(lambda clause: not _is_timing(clause), later_clauses)))
    if isinstance(heading, TimeLimit):
        needs_no_limit = upcoming.has_clause(*BANS) or upcoming.has_type(TimeLimit)
        return heading.is_qualifier and needs_no_limit
    is_footer_wording = heading in (Heading.STREET_CLEANING, Heading.PAYMENT_INSTRUCTION)
    return is_footer_wording and bool(upcoming.headings)


def _is_timing(clause: Clause) -> bool:
    return isinstance(clause, ScheduleClause | Condition) or clause is Marker.OTHER_TIMES
