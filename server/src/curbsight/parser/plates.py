"""Joins panels that are parts of one sign: a header and its body, or a sign and its plate."""

from collections.abc import Sequence

from curbsight.parser.clauses import (
    Arrow,
    Condition,
    Exemption,
    Heading,
    Marker,
    PermitExemption,
    ScheduleClause,
)
from curbsight.parser.regulation import Regulation
from curbsight.parser.sign import Sign, parse_sign
from curbsight.signs.panel import Box, Panel

_BAN_HEADINGS = {Heading.NO_PARKING, Heading.NO_STOPPING}


def assemble_signs(panels: Sequence[Panel]) -> list[Sign]:
    """Parse `panels`, and join each one that continues the sign above it to that sign."""
    signs: list[Sign] = []
    for panel in panels:
        sign = parse_sign(panel)
        upper_index = _find_upper_sign(signs, panel.box)
        if upper_index is not None and _continues_sign(sign, signs[upper_index]):
            signs[upper_index] = parse_sign(_join_panels(signs[upper_index].panel, panel))
        else:
            signs.append(sign)
    return signs


def _find_upper_sign(signs: Sequence[Sign], box: Box) -> int | None:
    """Return the index of the last sign in the same column as `box`."""
    for index in reversed(range(len(signs))):
        upper_box = signs[index].panel.box
        if upper_box.x <= box.x + box.width / 2 <= upper_box.x + upper_box.width:
            return index
    return None


def _continues_sign(lower: Sign, upper: Sign) -> bool:
    above, below = upper.regulations[-1], lower.regulations[0]
    if above.has_clause(Marker.OTHER_SIGN) or below.has_clause(Marker.OTHER_SIGN):
        return False
    return _is_header(above, below) or (above.kind is not None and _is_plate(below))


def _is_header(above: Regulation, below: Regulation) -> bool:
    """Detect a lone TOW-AWAY, or a lone NO PARKING above the reason for it."""
    if any(isinstance(clause, ScheduleClause | Arrow | Condition) for clause in above.clauses):
        return False
    if not above.headings:
        return above.has_clause(Marker.TOW_AWAY) and bool(below.kind or below.schedule)
    is_reason = below.is_prohibition and not below.has_clause(*_BAN_HEADINGS)
    return set(above.headings) <= _BAN_HEADINGS and is_reason


def _is_plate(regulation: Regulation) -> bool:
    """Detect an arrow, an exemption, a reason or a schedule with no regulation of its own."""
    if regulation.headings == [Heading.STREET_CLEANING] and not regulation.schedule:
        return True
    if regulation.headings:
        return False
    modifier_types = ScheduleClause | Condition | Exemption | PermitExemption
    if any(isinstance(clause, modifier_types) for clause in regulation.clauses):
        return True
    # An arrow beside other words points the way to something else.
    return bool(regulation.clauses) and all(
        isinstance(clause, Arrow) or clause is Marker.OTHER_TIMES for clause in regulation.clauses
    )


def _join_panels(upper: Panel, lower: Panel) -> Panel:
    boxes = (upper.box, lower.box)
    left, top = min(box.x for box in boxes), min(box.y for box in boxes)
    right = max(box.x + box.width for box in boxes)
    bottom = max(box.y + box.height for box in boxes)
    return Panel(
        upper.elements + lower.elements,
        Box(left, top, right - left, bottom - top),
        is_cut_off=upper.is_cut_off or lower.is_cut_off,
    )
