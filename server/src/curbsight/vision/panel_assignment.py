"""Assigns each phrase and symbol of a view to the panel that it is printed on."""

from collections.abc import Sequence

from curbsight.vision.clustering import cluster_items
from curbsight.vision.content import PanelContent, Phrase
from curbsight.vision.geometry import Rectangle, enclose_rectangles
from curbsight.vision.panel_detection import find_panel_rectangles
from curbsight.vision.symbols.detector import SymbolDetection

# In line widths. A narrower region is a post or a bracket.
MIN_PANEL_WIDTH = 0.4
# The fraction of an element that must be on a panel; its box has a margin that may overhang.
MIN_OWNER_COVERAGE = 0.4
# In line widths, around parking text for which the network found no panel.
FALLBACK_MARGIN_X = 0.1
FALLBACK_MARGIN_Y = 0.25


def assign_to_panels(
    detection: SymbolDetection, phrases: Sequence[Phrase], line_width: float
) -> list[PanelContent]:
    rectangles = [
        rectangle
        for rectangle in find_panel_rectangles(detection.panel_map)
        if rectangle.width > MIN_PANEL_WIDTH * line_width
    ]
    fallback_areas = [
        phrase.rectangle.add_margin(FALLBACK_MARGIN_X * line_width, FALLBACK_MARGIN_Y * line_width)
        for phrase in phrases
        if phrase.parking_word_count and not find_owner(phrase.rectangle, rectangles)
    ]
    rectangles += map(enclose_rectangles, cluster_items(fallback_areas, _are_overlapping))
    return [
        PanelContent(
            rectangle,
            [item for item in phrases if find_owner(item.rectangle, rectangles) == rectangle],
            [
                item
                for item in detection.symbols
                if find_owner(item.rectangle, rectangles) == rectangle
            ],
        )
        for rectangle in rectangles
    ]


def find_owner(element: Rectangle, panels: Sequence[Rectangle]) -> Rectangle | None:
    """Return the panel that covers most of `element`; of nested panels, the smallest."""
    return max(
        (panel for panel in panels if panel.measure_coverage(element) > MIN_OWNER_COVERAGE),
        key=lambda panel: (round(panel.measure_coverage(element), 1), -panel.area),
        default=None,
    )


def _are_overlapping(first: Rectangle, second: Rectangle) -> bool:
    return first.measure_coverage(second) > 0
