"""Chooses the subject pole among everything that has text in a photo."""

from collections.abc import Iterable, Sequence
from heapq import nlargest

from curbsight.signs.panel import SymbolKind
from curbsight.vision.clustering import cluster_items
from curbsight.vision.content import PanelContent, Phrase

# The largest gaps between two lines of one pole, in widths of the longer line.
MAX_PHRASE_GAP_X = 0.8
MAX_PHRASE_GAP_Y = 4
# A plate may span two half-width panels; a much wider one is a shop front or a billboard.
MAX_PANEL_WIDTH_RATIO = 2.6
# In widths of the narrower panel.
MIN_STACKED_OVERLAP = 0.3
MAX_SIDE_BY_SIDE_GAP = 0.25
# Fewer parking words also occur on shop fronts.
MIN_SIGN_WORD_COUNT = 2
# These bound the processing time. The largest real pole has 10 panels and about 300 characters.
MAX_CANDIDATE_COUNT = 14
MAX_PARKING_TEXT_LENGTH = 600


def select_pole_phrases(phrases: Iterable[Phrase]) -> list[Phrase]:
    """Return the cluster of `phrases` with the most and the largest parking text."""
    parking_phrases = [phrase for phrase in phrases if phrase.parking_word_count]
    if sum(len(phrase.text) for phrase in parking_phrases) > MAX_PARKING_TEXT_LENGTH:
        return []
    return max(
        cluster_items(parking_phrases, _are_phrases_near),
        key=lambda cluster: sum(
            phrase.parking_word_count * phrase.rectangle.height for phrase in cluster
        ),
        default=[],
    )


def select_candidate_panels(panels: Sequence[PanelContent]) -> list[PanelContent]:
    """Return the `panels` to read: known parking signs and their neighbors."""
    signs = [panel for panel in panels if _is_parking_sign(panel)]
    candidates = [
        panel for panel in panels if any(_are_on_same_pole(panel, sign) for sign in signs)
    ]
    return nlargest(MAX_CANDIDATE_COUNT, candidates, key=_is_parking_sign)


def select_pole_panels(panels: Iterable[PanelContent]) -> list[PanelContent]:
    """Return the cluster of `panels` with the most parking text."""
    return max(
        cluster_items(panels, _are_on_same_pole),
        key=lambda cluster: sum(panel.parking_word_count for panel in cluster),
        default=[],
    )


def _is_parking_sign(panel: PanelContent) -> bool:
    return panel.parking_word_count > 0 or any(
        symbol.kind is SymbolKind.NO_PARKING for symbol in panel.symbols
    )


def _are_on_same_pole(first: PanelContent, second: PanelContent) -> bool:
    narrow, wide = sorted((first.rectangle, second.rectangle), key=lambda panel: panel.width)
    overlap = narrow.measure_overlap_x(wide) / narrow.width
    is_stacked = overlap > MIN_STACKED_OVERLAP
    is_side_by_side = overlap > -MAX_SIDE_BY_SIDE_GAP and narrow.shares_row(wide)
    # A sign's rectangle may be too wide, since it includes background.
    are_signs = min(first.parking_word_count, second.parking_word_count) >= MIN_SIGN_WORD_COUNT
    are_alike = are_signs or wide.width < MAX_PANEL_WIDTH_RATIO * narrow.width
    return are_alike and (is_stacked or is_side_by_side)


def _are_phrases_near(first: Phrase, second: Phrase) -> bool:
    width = max(first.rectangle.width, second.rectangle.width)
    return (
        -first.rectangle.measure_overlap_x(second.rectangle) < MAX_PHRASE_GAP_X * width
        and -first.rectangle.measure_overlap_y(second.rectangle) < MAX_PHRASE_GAP_Y * width
    )
