"""The parser's entry point: the panels of one pole in, a reading out."""

from collections.abc import Sequence

from curbsight.parser.confidence import estimate_confidence
from curbsight.parser.payment import apply_payment_instructions
from curbsight.parser.permits import share_permit_exemptions
from curbsight.parser.plates import assemble_signs
from curbsight.parser.rules import build_rules
from curbsight.parser.triage import is_parking_sign, is_unread_sign
from curbsight.signs.panel import Panel, TextLine
from curbsight.signs.reading import Reading, UnreadPanel

# Over three times the busiest real pole. These bound the parsing time for any input.
MAX_PANEL_COUNT = 30
MAX_PANEL_LENGTH = 1000


def parse_panels(panels: Sequence[Panel]) -> Reading:
    signs = assemble_signs(_limit_panels(panels))
    signs = share_permit_exemptions(apply_payment_instructions(signs))
    unread_panels = tuple(
        UnreadPanel(sign.raw_text, sign.panel.box) for sign in signs if is_unread_sign(sign)
    )
    parking_signs = [sign for sign in signs if is_parking_sign(sign)]
    rules = tuple(rule for sign in parking_signs for rule in build_rules(sign, parking_signs))
    confidence = estimate_confidence(parking_signs, bool(unread_panels)) if rules else 0
    return Reading(rules, confidence, unread_panels)


def _limit_panels(panels: Sequence[Panel]) -> list[Panel]:
    """Empty each overlong panel and the first surplus one, so that they are listed as unread."""
    return [
        panel
        if index < MAX_PANEL_COUNT and _measure_length(panel) <= MAX_PANEL_LENGTH
        else Panel((), panel.box)
        for index, panel in enumerate(panels[: MAX_PANEL_COUNT + 1])
    ]


def _measure_length(panel: Panel) -> int:
    return sum(len(item.text) if isinstance(item, TextLine) else 1 for item in panel.elements)
