"""Joins panels that are parts of one sign: a header and its body, or a sign and its plate."""

from collections.abc import Sequence

from curbsight.parser.clauses import (
    ANY_TIME,
    Arrow,
    Condition,
    Exemption,
    Heading,
    Marker,
    PermitExemption,
    ScheduleClause,
    TimeLimit,
)
from curbsight.parser.semantics.regulation import BANS, PLAIN_BANS, Regulation
from curbsight.parser.semantics.sign import Sign, parse_sign
from curbsight.parser.vocabulary import USER_KINDS, TokenKind
from curbsight.signs.panel import Box, Panel

_OTHER_SUBJECT_KINDS = (TokenKind.REMARK, TokenKind.FILLER, TokenKind.UNKNOWN, *USER_KINDS)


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
    """Return the index of the sign directly above `box`."""
    for index in reversed(range(len(signs))):
        upper = signs[index].panel.box
        overlap = min(upper.x + upper.width, box.x + box.width) - max(upper.x, box.x)
        if overlap > min(upper.width, box.width) / 2:
            gap = box.y - (upper.y + upper.height)
            return index if gap < max(upper.height, box.height) else None
    return None


def _continues_sign(lower: Sign, upper: Sign) -> bool:
    above, below = upper.regulations[-1], lower.regulations[0]
    if not above.clauses or Marker.OTHER_SIGN in above.clauses + below.clauses:
        return False
    if above.has_type(Arrow) and below.has_type(Arrow):
        return False
    # Hours or a condition after other words belong to those words: SCHOOL ZONE 7AM-4PM.
    if below.has_type(ScheduleClause | Condition) and lower.tokens[0].kind in _OTHER_SUBJECT_KINDS:
        return False
    # A sign says PARKING once, so a second one has lost its NO or its slash.
    if below.has_clause(Marker.PARKING) and any(
        token.kind is TokenKind.PARKING for token in upper.tokens
    ):
        return False
    return _is_header(above, below) or (above.kind is not None and _is_plate(below, above))


def _is_header(above: Regulation, below: Regulation) -> bool:
    """Return whether `above` is unfinished, and `below` can finish it."""
    if above.clauses[-1] is Marker.EXCEPT:
        return True
    if above.has_type(ScheduleClause | Arrow | Condition) or not (below.kind or below.schedule):
        return False
    if above.is_prohibition:
        is_reason = below.is_prohibition and not below.has_clause(*PLAIN_BANS)
        return set(above.headings) <= set(PLAIN_BANS) and is_reason
    if above.has_type(TimeLimit):
        return not below.has_type(TimeLimit) and not below.has_clause(*BANS)
    return not above.headings and above.has_clause(Marker.TOW_AWAY, Marker.PARKING)


def _is_plate(below: Regulation, above: Regulation) -> bool:
    """Return whether `below` only qualifies `above`, and states no rule of its own."""
    if below.headings:
        is_reason = below.headings == [Heading.STREET_CLEANING]
        names_same_users = (
            set(below.headings) == {Heading.RESERVED} <= above.prohibitions and not above.schedule
        )
        return (is_reason or names_same_users) and not below.schedule
    if below.schedule:
        # A second set of hours belongs to another sign, whose heading was missed.
        shared_types = set(map(type, below.schedule)) & set(map(type, above.schedule))
        is_repeated = bool(shared_types) or above.has_clause(ANY_TIME)
        return not is_repeated and not (above.is_prohibition and below.has_clause(Marker.PARKING))
    # An arrow beside other words gives a direction, and not a side.
    is_arrow_plate = set(map(type, below.clauses)) == {Arrow}
    is_condition_plate = below.has_type(Condition) and not above.schedule
    return is_arrow_plate or is_condition_plate or below.has_type(Exemption | PermitExemption)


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
