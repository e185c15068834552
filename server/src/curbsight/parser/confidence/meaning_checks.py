"""Checks for wording with two meanings. Each returns True if it finds a serious doubt."""

from itertools import pairwise

from curbsight.parser.clauses import (
    ANY_TIME,
    WEEKEND_DAYS,
    Condition,
    Days,
    Exemption,
    Heading,
    Marker,
    PermitExemption,
    TimeLimit,
    TimeRange,
    Unexplained,
    Zone,
)
from curbsight.parser.semantics.regulation import PLAIN_BANS, Regulation
from curbsight.parser.vocabulary import USER_KINDS
from curbsight.signs.rule import RuleKind, Side


def _has_unknown_qualifier(regulation: Regulation) -> bool:
    """Unknown words may reserve a space. One alone, below the schedule, is usually a sticker."""
    if regulation.is_prohibition or not regulation.unknown_words:
        return False
    names_users = any(
        clause.token.kind in USER_KINDS for clause in regulation.get_clauses(Unexplained)
    )
    return names_users or len(regulation.unknown_words) > 1 or bool(regulation.body.unknown_words)


def _has_unknown_users(regulation: Regulation) -> bool:
    return regulation.prohibitions == {Heading.RESERVED_FOR_UNKNOWN}


def _has_unclear_permit(regulation: Regulation) -> bool:
    """A limit beside a permit that may be exempt or required."""
    is_unclear = regulation.has_type(PermitExemption) and not regulation.exempts_permits
    return is_unclear and regulation.max_minutes is not None


def _has_unclear_exception(regulation: Regulation) -> bool:
    """A schedule after an exception may be that of the ban, or that of the exception."""
    match regulation.schedule:
        case [Days(is_excluded=True), TimeRange(), *_] if regulation.is_total_ban:
            return True
        case [first, _, *_] if first == ANY_TIME and regulation.has_type(Exemption):
            return True
    return regulation.has_clause(Marker.EXCEPT) and not regulation.applies_at_other_times


def _has_weekend_after_exemption(regulation: Regulation) -> bool:
    """In "EXCEPT BY PERMIT, SAT & SUN" the days may be a second exception."""
    clauses = [
        clause for clause in regulation.clauses if not isinstance(clause, Zone | Unexplained)
    ]
    return any(
        isinstance(first, Exemption | PermitExemption)
        and isinstance(second, Days)
        and second.days <= WEEKEND_DAYS
        and not second.is_excluded
        for first, second in pairwise(clauses)
    )


def _has_unclear_arrow(regulation: Regulation) -> bool:
    """The arrow of "NO PARKING, VISITOR PARKING →" gives a direction, and not the ban's side."""
    has_single_arrow = regulation.side is not Side.BOTH
    return regulation.is_total_ban and has_single_arrow and regulation.has_clause(Marker.PARKING)


def _has_unclear_condition(regulation: Regulation) -> bool:
    """A condition lifts a rule, so it is trusted only where it clearly qualifies a plain ban."""
    conditions = regulation.get_clauses(Condition)
    if any(condition.is_additional for condition in conditions):
        return not regulation.schedule
    is_plain_ban = set(regulation.headings) <= set(PLAIN_BANS)
    return bool(conditions) and (not is_plain_ban or regulation.has_clause(ANY_TIME))


def _has_unclear_free_period(regulation: Regulation) -> bool:
    """The schedule may say when parking is free or allowed, and not when the rule applies."""
    is_free_meter = regulation.kind is RuleKind.METER and regulation.has_clause(Marker.FREE)
    is_permitted_too = Heading.PARKING_PERMITTED in regulation.headings[1:]
    return bool(regulation.schedule) and (is_free_meter or is_permitted_too)


def _has_unclear_second_heading(regulation: Regulation) -> bool:
    """Two headings share one schedule, though either could be a sign that applies at all times."""
    match regulation.main_clauses:
        case [Heading.RESERVED | Heading.LOADING, Heading.NO_PARKING, TimeRange() | Days(), *_]:
            return True
        case [Heading.NO_PARKING, Heading.NO_STOPPING, TimeRange() | Days(), *_]:
            return True
        case [Heading.RESERVED, TimeLimit(is_qualifier=True), TimeRange() | Days(), *_]:
            return True
        case [first, *_, TimeRange() | Days(), TimeLimit(is_qualifier=False)]:
            return first in regulation.prohibitions
        case [
            Heading() as first,
            *_,
            TimeRange() | Days(),
            Heading.NO_PARKING | Heading.PERMIT_ONLY as last,
        ]:
            return first is not last
    return False


MEANING_CHECKS = (
    _has_unknown_qualifier,
    _has_unknown_users,
    _has_unclear_permit,
    _has_unclear_exception,
    _has_weekend_after_exemption,
    _has_unclear_arrow,
    _has_unclear_condition,
    _has_unclear_free_period,
    _has_unclear_second_heading,
)
