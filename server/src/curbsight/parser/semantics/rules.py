"""Builds the rules of a pole's signs."""

from collections.abc import Iterator, Sequence
from dataclasses import asdict, replace

from curbsight.parser.clauses import Condition, Days, Exemption, Zone
from curbsight.parser.semantics.other_times import find_other_times
from curbsight.parser.semantics.regulation import PLAIN_BANS, Regulation
from curbsight.parser.semantics.schedule import build_windows
from curbsight.parser.semantics.sign import Sign
from curbsight.signs.rule import ALL_DAYS, Rule, RuleKind


def build_rules(signs: Sequence[Sign]) -> Iterator[Rule]:
    """Yield a rule for each window of each regulation on one pole."""
    for sign in signs:
        for regulation in sign.regulations:
            yield from _build_regulation_rules(regulation, sign, signs)


def _build_regulation_rules(
    regulation: Regulation, sign: Sign, pole_signs: Sequence[Sign]
) -> Iterator[Rule]:
    if regulation.kind is None:
        return
    conditions = regulation.get_clauses(Condition)
    rule = Rule(
        kind=regulation.kind,
        side=regulation.side,
        max_minutes=regulation.max_minutes,
        permit_zones=_list_permit_zones(regulation),
        condition=conditions[-1].text if conditions else None,
        exceptions=tuple(dict.fromkeys(_list_exceptions(regulation))),
        raw_text=sign.raw_text,
        box=sign.panel.box,
    )
    if conditions and _applies_without_condition(regulation):
        yield rule
        rule = replace(rule, condition=None)
    if regulation.applies_at_other_times:
        windows_by_side = find_other_times(rule.side, sign, pole_signs)
    else:
        windows_by_side = {rule.side: build_windows(regulation)}
    for side, windows in windows_by_side.items():
        yield from (replace(rule, side=side, **asdict(window)) for window in windows)


def _list_permit_zones(regulation: Regulation) -> tuple[str, ...]:
    """A zone on any other sign is a payment zone, and exempts nobody."""
    if regulation.kind is RuleKind.PERMIT or regulation.exempts_permits:
        return tuple(dict.fromkeys(zone.name for zone in regulation.get_clauses(Zone)))
    return ()


def _list_exceptions(regulation: Regulation) -> Iterator[str]:
    for days in regulation.get_clauses(Days):
        if days.is_school_days:
            yield "Except school days" if days.is_excluded else "School days only"
        if days.has_holidays and days.is_excluded:
            yield "Except holidays"
    yield from (exemption.text for exemption in regulation.get_clauses(Exemption))
    if regulation.exempts_permits and not regulation.has_type(Zone):
        yield "Except permit holders"
    if regulation.unknown_words and not regulation.is_prohibition:
        yield f"Also says “{' '.join(regulation.unknown_words)}”"


def _applies_without_condition(regulation: Regulation) -> bool:
    """A condition narrows daily hours. Named days and dates are taken to apply regardless."""
    if any(clause.is_additional for clause in regulation.get_clauses(Condition)):
        return bool(regulation.schedule) or not set(regulation.headings) <= set(PLAIN_BANS)
    return any(window.days != ALL_DAYS or window.start_date for window in build_windows(regulation))
