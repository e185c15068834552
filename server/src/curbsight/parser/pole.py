"""The parser's entry point: the panels of one pole in, a reading out."""

from collections.abc import Sequence

from curbsight.parser.confidence import estimate_confidence, is_unread
from curbsight.parser.plates import attach_plates
from curbsight.parser.rules import build_rules
from curbsight.parser.sign import parse_sign
from curbsight.signs.panel import Panel
from curbsight.signs.reading import FAILURE_THRESHOLD, Reading, UnreadPanel

_UNREAD_PANEL_CONFIDENCE = 0.5


def parse_panels(panels: Sequence[Panel]) -> Reading:
    signs = attach_plates([parse_sign(panel) for panel in panels])
    rules = tuple(rule for sign in signs for rule in build_rules(sign, signs))
    unread_panels = tuple(UnreadPanel(sign.raw_text, sign.box) for sign in signs if is_unread(sign))
    if not rules:
        return Reading((), 0, unread_panels)
    confidence = min(estimate_confidence(sign) for sign in signs if sign.has_rule)
    if unread_panels:
        confidence = min(confidence, _UNREAD_PANEL_CONFIDENCE)
    return Reading(rules, round(max(confidence, FAILURE_THRESHOLD), 2), unread_panels)
