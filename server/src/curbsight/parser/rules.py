"""Builds the rules of a pole's signs."""

from collections.abc import Iterator, Sequence
from dataclasses import asdict, replace

from curbsight.parser.clauses import (
    ANY_TIME,
    Arrow,
    Condition,
    DateRange,
    Days,
    Exemption,
    Marker,
    PermitExemption,
    TimeLimit,
    Zone,
)
from curbsight.parser.regulation import Regulation
from curbsight.parser.schedule import build_windows
from curbsight.parser.sign import Sign
from curbsight.parser.windows import Window, invert_windows
from curbsight.signs.rule import Rule, RuleKind, Side


def build_rules(sign: Sign, pole: Sequence[Sign]) -> Iterator[Rule]:
    """Yield a rule for each window of `sign`. `pole` gives the meaning of OTHER TIMES."""
    for regulation in sign.regulations:
        if regulation.kind is None:
            continue
        limits = [] if regulation.is_prohibition else regulation.get_clauses(TimeLimit)
        rule = Rule(
            kind=regulation.kind,
            side=_get_side(regulation, sign),
            max_minutes=min((limit.minutes for limit in limits), default=None),
            permit_zones=_list_permit_zones(regulation),
            exceptions=tuple(dict.fromkeys(_list_exceptions(regulation))),
            raw_text=sign.raw_text,
            box=sign.box,
        )
        if conditions := regulation.get_clauses(Condition):
            conditional_rule = replace(rule, condition=conditions[-1].text)
            if _applies_without_condition(regulation):
                yield conditional_rule
            else:
                rule = conditional_rule
        if _applies_at_other_times(regulation):
            windows_by_side = _find_other_times(
                rule.side, [sign] if len(sign.regulations) > 1 else pole
            )
        else:
            windows_by_side = {rule.side: build_windows(regulation)}
        for side, windows in windows_by_side.items():
            yield from (replace(rule, side=side, **asdict(window)) for window in windows)


def _get_side(regulation: Regulation, sign: Sign) -> Side:
    """A regulation without an arrow takes those of its sign. Opposite arrows mean both sides."""
    arrows = regulation.get_clauses(Arrow) or Regulation(sign.clauses).get_clauses(Arrow)
    sides = {arrow.side for arrow in arrows}
    return sides.pop() if len(sides) == 1 else Side.BOTH


def _list_permit_zones(regulation: Regulation) -> tuple[str, ...]:
    """A zone on a sign that mentions no permit is a payment zone, and exempts nobody."""
    if regulation.kind is not RuleKind.PERMIT and not regulation.get_clauses(PermitExemption):
        return ()
    return tuple(dict.fromkeys(zone.name for zone in regulation.get_clauses(Zone)))


def _list_exceptions(regulation: Regulation) -> Iterator[str]:
    for days in regulation.get_clauses(Days):
        if days.is_school_days:
            yield "Except school days" if days.is_excluded else "School days only"
        if days.has_holidays and days.is_excluded:
            yield "Except holidays"
    yield from (exemption.text for exemption in regulation.get_clauses(Exemption))
    if regulation.has_clause(PermitExemption()) and not _list_permit_zones(regulation):
        yield "Except permit holders"


def _applies_without_condition(regulation: Regulation) -> bool:
    """A condition narrows bare hours. Posted days and dates are taken to apply regardless."""
    is_additional = any(clause.is_additional for clause in regulation.get_clauses(Condition))
    return any(
        is_additional or clause == ANY_TIME or isinstance(clause, Days | DateRange)
        for clause in regulation.schedule
    )


def _applies_at_other_times(regulation: Regulation) -> bool:
    """NO PARKING ANY TIME EXCEPT, before another regulation, also means at other times."""
    is_open_exception = regulation.clauses[-1] is Marker.EXCEPT and regulation.schedule in (
        [],
        [ANY_TIME],
    )
    return regulation.has_clause(Marker.OTHER_TIMES) or is_open_exception


def _find_other_times(side: Side, signs: Sequence[Sign]) -> dict[Side, tuple[Window, ...]]:
    if side is not Side.BOTH:
        return {side: invert_windows(_list_posted_windows(side, signs))}
    left, right = (
        invert_windows(_list_posted_windows(side, signs)) for side in (Side.LEFT, Side.RIGHT)
    )
    return {Side.BOTH: left} if left == right else {Side.LEFT: left, Side.RIGHT: right}


def _list_posted_windows(side: Side, signs: Sequence[Sign]) -> list[Window]:
    return [
        window
        for sign in signs
        for regulation in sign.regulations
        if regulation.kind
        and regulation.schedule
        and _get_side(regulation, sign) in (side, Side.BOTH)
        and not _applies_at_other_times(regulation)
        and not regulation.get_clauses(Condition)
        for window in build_windows(regulation)
    ]
