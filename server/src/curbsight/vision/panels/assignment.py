"""Assigns each phrase and symbol of a view to the panel that it is printed on."""

from collections.abc import Sequence

from curbsight.vision.clustering import cluster_items
from curbsight.vision.content import PanelContent, Phrase
from curbsight.vision.geometry import Element, Rectangle, enclose_rectangles
from curbsight.vision.panels.arrows import ARROW_KINDS
from curbsight.vision.panels.detection import find_panel_rectangles
from curbsight.vision.symbols.detector import SymbolDetection

# In line widths. A narrower region is a post or a bracket; a wider one includes background.
MIN_PANEL_WIDTH = 0.4
MAX_PANEL_WIDTH = 2.5
# A region is nested in another that covers this fraction of it.
MIN_INSET_COVERAGE = 0.85
# The columns of one panel are this many line widths apart, and share this much of their height.
MAX_COLUMN_GAP = 0.1
MIN_COLUMN_ALIGNMENT = 0.7
# The fraction of an element that must be on a panel; its box has a margin that may overhang.
MIN_OWNER_COVERAGE = 0.4
# In line widths, around parking text for which the network found no panel.
FALLBACK_MARGIN_X = 0.1
FALLBACK_MARGIN_Y = 0.25


def assign_to_panels(
    detection: SymbolDetection, phrases: Sequence[Phrase], line_width: float
) -> list[PanelContent]:
    arrows = [symbol.rectangle for symbol in detection.symbols if symbol.kind in ARROW_KINDS]
    groups = cluster_items(
        find_panel_rectangles(detection.panel_map),
        lambda first, second: (
            _is_inset(first, second, arrows, line_width)
            or _are_columns_of_one_panel(first, second, arrows, line_width)
        ),
    )
    rectangles = [
        rectangle
        for rectangle in map(enclose_rectangles, groups)
        if rectangle.width > MIN_PANEL_WIDTH * line_width
    ]
    fallback_areas = [
        phrase.rectangle.add_margin(FALLBACK_MARGIN_X * line_width, FALLBACK_MARGIN_Y * line_width)
        for phrase in phrases
        if phrase.parking_word_count and not _find_owner(phrase.rectangle, rectangles)
    ]
    rectangles += map(enclose_rectangles, cluster_items(fallback_areas, _are_overlapping))
    phrases_by_panel = group_by_panel(phrases, rectangles)
    symbols_by_panel = group_by_panel(detection.symbols, rectangles)
    return [
        PanelContent(rectangle, phrases_by_panel[rectangle], symbols_by_panel[rectangle])
        for rectangle in rectangles
    ]


def group_by_panel(
    elements: Sequence[Element], panels: Sequence[Rectangle]
) -> dict[Rectangle, list[Element]]:
    groups: dict[Rectangle, list[Element]] = {panel: [] for panel in panels}
    for element in elements:
        if owner := _find_owner(element.rectangle, panels):
            groups[owner].append(element)
    return groups


def _find_owner(element: Rectangle, panels: Sequence[Rectangle]) -> Rectangle | None:
    """Return the panel that covers most of `element`; of nested panels, the smallest."""
    return max(
        (panel for panel in panels if panel.measure_coverage(element) > MIN_OWNER_COVERAGE),
        key=lambda panel: (round(panel.measure_coverage(element), 1), -panel.area),
        default=None,
    )


def _is_inset(
    first: Rectangle, second: Rectangle, arrows: Sequence[Rectangle], line_width: float
) -> bool:
    """Detect a ruled cell within a sign, as opposed to a sign within a region of background."""
    inner, outer = sorted((first, second), key=lambda rectangle: rectangle.area)
    is_nested = outer.measure_coverage(inner) > MIN_INSET_COVERAGE
    return (
        is_nested and outer.width < MAX_PANEL_WIDTH * line_width and not _has_arrow(inner, arrows)
    )


def _are_columns_of_one_panel(
    first: Rectangle, second: Rectangle, arrows: Sequence[Rectangle], line_width: float
) -> bool:
    """Detect a false boundary, such as the edge of the colored field around a numeral.

    Signs that really are side by side each have an arrow, or are upright plates of full width.
    """
    height = max(first.height, second.height)
    are_adjacent = (
        abs(first.measure_overlap_x(second)) < MAX_COLUMN_GAP * line_width
        and first.measure_overlap_y(second) > MIN_COLUMN_ALIGNMENT * height
    )
    return are_adjacent and any(
        (column.width < line_width or column.aspect_ratio > 1) and not _has_arrow(column, arrows)
        for column in (first, second)
    )


def _has_arrow(panel: Rectangle, arrows: Sequence[Rectangle]) -> bool:
    return any(_find_owner(arrow, [panel]) for arrow in arrows)


def _are_overlapping(first: Rectangle, second: Rectangle) -> bool:
    return first.measure_coverage(second) > 0
