"""Weighs the risk in an arrow: one that is misread as single frees the other side of the pole."""

from collections.abc import Sequence
from dataclasses import replace

from curbsight.signs.panel import SymbolKind
from curbsight.vision.content import DOUBTFUL_SCORE, Phrase
from curbsight.vision.symbols.detector import DetectedSymbol

SINGLE_ARROW_KINDS = {SymbolKind.LEFT_ARROW, SymbolKind.RIGHT_ARROW}
ARROW_KINDS = SINGLE_ARROW_KINDS | {SymbolKind.DOUBLE_ARROW, SymbolKind.VERTICAL_ARROW}
MIN_TRUSTED_SINGLE_ARROW_SCORE = 0.8
# An arrow this short is a head without a shaft. Such heads flank a line of text in pairs.
MAX_ARROWHEAD_ASPECT_RATIO = 1.9


def flag_doubtful_arrows(
    symbols: Sequence[DetectedSymbol], phrases: Sequence[Phrase]
) -> list[DetectedSymbol]:
    """Lower the score of a single arrow whose other head may have been missed."""
    has_both_directions = SINGLE_ARROW_KINDS.issubset(symbol.kind for symbol in symbols)
    return [
        replace(symbol, score=DOUBTFUL_SCORE * symbol.score)
        if not has_both_directions and _may_be_double(symbol, phrases)
        else symbol
        for symbol in symbols
    ]


def _may_be_double(symbol: DetectedSymbol, phrases: Sequence[Phrase]) -> bool:
    is_flanking_head = symbol.rectangle.aspect_ratio < MAX_ARROWHEAD_ASPECT_RATIO and any(
        phrase.rectangle.shares_row(symbol.rectangle) for phrase in phrases
    )
    is_weak = symbol.score < MIN_TRUSTED_SINGLE_ARROW_SCORE
    return symbol.kind in SINGLE_ARROW_KINDS and (is_weak or is_flanking_head)
