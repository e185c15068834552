"""Scores how far to trust a pole's rules. docs/sign-wording.md explains the method."""

import math
from collections.abc import Sequence

from curbsight.parser.conflicts import has_conflict
from curbsight.parser.doubts import Doubt, find_doubts
from curbsight.parser.sign import Sign
from curbsight.signs.reading import FAILURE_THRESHOLD

# One serious doubt takes even a perfectly legible sign below the warning threshold.
SERIOUS_DOUBT_FACTOR = 0.55
_MINOR_DOUBT_FACTOR = 0.93
_MINOR_DOUBTS = {Doubt.UNRELATED_TEXT, Doubt.CORRECTED_WORD}


def estimate_confidence(signs: Sequence[Sign], has_unread_panel: bool) -> float:
    """Return the confidence for `signs`, each of which has a rule."""
    confidence = min(map(_estimate_sign_confidence, signs))
    if has_unread_panel or has_conflict(signs):
        confidence *= SERIOUS_DOUBT_FACTOR
    # A doubtful rule, shown with a warning, helps the driver more than a failed scan.
    return round(max(confidence, FAILURE_THRESHOLD), 2)


def _estimate_sign_confidence(sign: Sign) -> float:
    legibility = min(token.score for token in sign.rule_tokens)
    return legibility * math.prod(
        _MINOR_DOUBT_FACTOR if doubt in _MINOR_DOUBTS else SERIOUS_DOUBT_FACTOR
        for doubt in find_doubts(sign)
    )
