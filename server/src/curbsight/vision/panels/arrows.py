"""Checks a panel's arrows, which decide the side of the pole that its rules apply to."""

from collections.abc import Sequence
from dataclasses import replace

from curbsight.signs.panel import SymbolKind
from curbsight.vision.content import DOUBTFUL_SCORE, PanelContent, Phrase
from curbsight.vision.geometry import Rectangle, enclose_points
from curbsight.vision.pole.rectification import PoleView
from curbsight.vision.symbols.detector import DetectedSymbol, SymbolDetector
from curbsight.vision.warping import warp_quadrilateral

SINGLE_ARROW_KINDS = {SymbolKind.LEFT_ARROW, SymbolKind.RIGHT_ARROW}
ARROW_KINDS = SINGLE_ARROW_KINDS | {SymbolKind.DOUBLE_ARROW, SymbolKind.VERTICAL_ARROW}
# A sign without an arrow is searched again, enlarged, with this many view pixels around it.
SEARCH_SCALE = 2
SEARCH_MARGIN = 20
# In view pixels. A larger rectangle is mostly background, or already shows its arrows large.
MAX_SEARCH_AREA = 300_000
# The margin shows parts of the neighboring signs, whose arrows must not count.
MIN_PANEL_COVERAGE = 0.9
# Higher than noise.MIN_ARROW_SCORE, since the first search found no arrow here.
MIN_SEARCHED_SCORE = 0.5
# A double arrow that is misread as single frees the other side of the pole.
MIN_TRUSTED_SINGLE_ARROW_SCORE = 0.8
# An arrow this short is a head without a shaft. Such heads flank a line of text in pairs.
MAX_ARROWHEAD_ASPECT_RATIO = 1.9


def review_arrows(detector: SymbolDetector, view: PoleView, panel: PanelContent) -> PanelContent:
    symbols = list(panel.symbols)
    if panel.parking_word_count and not any(symbol.kind in ARROW_KINDS for symbol in symbols):
        symbols += _search_small_arrows(detector, view, panel.rectangle)
    return replace(panel, symbols=flag_doubtful_arrows(symbols, panel.phrases))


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


def _search_small_arrows(
    detector: SymbolDetector, view: PoleView, panel: Rectangle
) -> list[DetectedSymbol]:
    area = panel.add_margin(SEARCH_MARGIN, SEARCH_MARGIN)
    if area.area > MAX_SEARCH_AREA:
        return []
    corners = view.map_to_photo(area.corners)
    image = warp_quadrilateral(
        view.photo, corners, area.width * SEARCH_SCALE, area.height * SEARCH_SCALE
    )
    arrows = [
        replace(
            symbol,
            rectangle=enclose_points(symbol.rectangle.corners / SEARCH_SCALE + area.corners[0]),
        )
        for symbol in detector.detect_symbols(image).symbols
        if symbol.kind in ARROW_KINDS and symbol.score >= MIN_SEARCHED_SCORE
    ]
    return [
        arrow for arrow in arrows if panel.measure_coverage(arrow.rectangle) > MIN_PANEL_COVERAGE
    ]


def _may_be_double(symbol: DetectedSymbol, phrases: Sequence[Phrase]) -> bool:
    is_flanking_head = symbol.rectangle.aspect_ratio < MAX_ARROWHEAD_ASPECT_RATIO and any(
        phrase.rectangle.shares_row(symbol.rectangle) for phrase in phrases
    )
    is_weak = symbol.score < MIN_TRUSTED_SINGLE_ARROW_SCORE
    return symbol.kind in SINGLE_ARROW_KINDS and (is_weak or is_flanking_head)
