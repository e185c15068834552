"""Shorthand for parsing sign text and describing the rules."""

from curbsight.parser.pole import parse_panels
from curbsight.parser.text import split_panels
from curbsight.signs.panel import Panel, Symbol, SymbolKind, TextLine
from curbsight.signs.schemas import RuleSchema

SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = range(7)
MONDAY_TO_FRIDAY = (MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY)
MONDAY_TO_SATURDAY = (*MONDAY_TO_FRIDAY, SATURDAY)
WEEKEND = (SUNDAY, SATURDAY)


def parse_pole(*panel_texts):
    return parse_panels(split_panels("\n\n".join(panel_texts)))


def parse_rule(*panel_texts):
    """Return the pole's only rule."""
    (rule,) = parse_pole(*panel_texts).rules
    return rule


def build_panel(*elements, **fields):
    """Build a panel from strings, symbol kinds and ready-made elements."""
    return Panel(tuple(map(_build_element, elements)), **fields)


def format_hours(rule):
    schema = RuleSchema.from_rule(rule)
    return f"{schema.start_time}-{schema.end_time}"


def list_windows(rules):
    return [(rule.days, format_hours(rule)) for rule in rules]


def _build_element(element):
    if isinstance(element, SymbolKind):
        return Symbol(element)
    return TextLine(element) if isinstance(element, str) else element
