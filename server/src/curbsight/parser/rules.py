"""Builds the rules of a pole's signs."""

from collections.abc import Iterator, Sequence
from dataclasses import asdict, replace

from curbsight.parser.clauses import (
    Condition,
    Days,
    Exemption,
    PermitExemption,
    Zone,
)
from curbsight.parser.regulation import Regulation
from curbsight.parser.schedule import build_windows
from curbsight.parser.sign import Sign
from curbsight.parser.windows import Window, invert_windows
from curbsight.signs.rule import ALL_DAYS, Rule, RuleKind, Side


def build_rules(sign: Sign, pole: Sequence[Sign]) -> Iterator[Rule]:
    """Yield a rule for each window of `sign`. `pole` gives the meaning of OTHER TIMES."""
    for regulation in sign.regulations:
        if regulation.kind is None:
            continue
        rule = Rule(
            kind=regulation.kind,
            side=regulation.side,
            max_minutes=regulation.max_minutes,
            permit_zones=_list_permit_zones(regulation),
            exceptions=tuple(dict.fromkeys(_list_exceptions(regulation))),
            raw_text=sign.raw_text,
            box=sign.panel.box,
        )
        if conditions := regulation.get_clauses(Condition):
            conditional_rule = replace(rule, condition=conditions[-1].text)
            if _applies_without_condition(regulation):
                yield conditional_rule
            else:
                rule = conditional_rule
        if regulation.applies_at_other_times:
            windows_by_side = _find_other_times(
                rule.side, [sign] if len(sign.regulations) > 1 else pole
            )
        else:
            windows_by_side = {rule.side: build_windows(regulation)}
        for side, windows in windows_by_side.items():
            yield from (replace(rule, side=side, **asdict(window)) for window in windows)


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
    """A condition narrows daily hours. Named days and dates are taken to apply regardless."""
    is_additional = any(clause.is_additional for clause in regulation.get_clauses(Condition))
    return bool(regulation.schedule) and (
        is_additional
        or any(window.days != ALL_DAYS or window.start_date for window in build_windows(regulation))
    )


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
        and regulation.side in (side, Side.BOTH)
        and not regulation.applies_at_other_times
        and not regulation.get_clauses(Condition)
        for window in build_windows(regulation)
    ]
