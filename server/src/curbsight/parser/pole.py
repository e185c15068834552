"""The parser's entry point: the panels of one pole in, a reading out."""

from collections.abc import Sequence

from curbsight.parser.confidence.classification import is_parking_sign, is_unread_sign
from curbsight.parser.confidence.score import estimate_confidence
from curbsight.parser.semantics.payment import apply_payment_instructions
from curbsight.parser.semantics.permits import share_permit_exemptions
from curbsight.parser.semantics.plates import assemble_signs
from curbsight.parser.semantics.rules import build_rules
from curbsight.signs.panel import Panel, TextLine
from curbsight.signs.reading import Reading, UnreadPanel

# Several times those of the largest real pole. They bound the work here and in later stages.
MAX_PANEL_COUNT = 30
MAX_CHARACTER_COUNT = 2000
_MAX_RULE_COUNT = 100

_FAILED_READING = Reading(rules=(), confidence=0)


def parse_panels(panels: Sequence[Panel]) -> Reading:
    if len(panels) > MAX_PANEL_COUNT or sum(map(_count_characters, panels)) > MAX_CHARACTER_COUNT:
        return _FAILED_READING
    signs = share_permit_exemptions(apply_payment_instructions(assemble_signs(panels)))
    parking_signs = [sign for sign in signs if is_parking_sign(sign)]
    rules = tuple(build_rules(parking_signs))
    if len(rules) > _MAX_RULE_COUNT:
        return _FAILED_READING
    unread_panels = tuple(
        UnreadPanel(sign.raw_text, sign.panel.box) for sign in signs if is_unread_sign(sign)
    )
    if not rules:
        return Reading(rules, 0, unread_panels)
    confidence = estimate_confidence(parking_signs, has_unread_panel=bool(unread_panels))
    return Reading(rules, confidence, unread_panels)


def _count_characters(panel: Panel) -> int:
    return sum(
        len(element.text) if isinstance(element, TextLine) else 1 for element in panel.elements
    )
