"""Detects panels that continue beyond the photo's edge."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from curbsight.vision.content import PanelContent
from curbsight.vision.geometry import Rectangle
from curbsight.vision.pole.rectification import PoleView

# Visibility is sampled on a grid with this many points a side.
GRID_SIZE = 12
# A panel reaches the photo's edge if about half of the points on one of its sides are outside.
MIN_PANEL_VISIBILITY = 0.96
# A text box has a margin, so its characters are whole while this much of it is in the photo.
MIN_TEXT_VISIBILITY = 0.7
# In line heights, at each end of a box. A line that lost its end has no margin in the photo.
TEXT_MARGIN = 0.25
# In line heights. A whole sign shows at least this much margin and border below its last line.
MIN_BOTTOM_CLEARANCE = 0.4
# A short plate whose text all scores higher, such as a zone number, is whole.
MIN_WHOLE_TEXT_SCORE = 0.9
# In widths of the neighboring sign. A shorter end may be a bracket; a longer one is a whole sign.
MIN_PLATE_END_LENGTH = 0.15
MAX_PLATE_END_LENGTH = 0.7
MAX_PLATE_END_GAP = 0.25
# Plates on one pole are about equally wide; a post or a bracket is narrower.
MIN_PLATE_END_OVERLAP = 0.75


def is_cut_off(panel: PanelContent, panels: Sequence[PanelContent], view: PoleView) -> bool:
    """Return whether the photo's edge cuts the text of `panel`, or leaves only one end of it."""
    lines = [phrase.rectangle for phrase in panel.phrases if phrase.parking_word_count]
    if any(_is_line_cut(line, view) or _ends_at_bottom_edge(line, panel, view) for line in lines):
        return True
    if _measure_visibility(panel.rectangle, view) > MIN_PANEL_VISIBILITY:
        return False
    neighbors = [
        other.rectangle
        for other in panels
        if other.parking_word_count and _is_plate_end(panel.rectangle, other.rectangle)
    ]
    if not panel.parking_word_count:
        score = min((phrase.score for phrase in panel.phrases), default=0)
        return bool(neighbors) and score < MIN_WHOLE_TEXT_SCORE
    # The parser detects a lost heading, but not lines that are lost from the bottom.
    return any(panel.rectangle.top > neighbor.center_y for neighbor in neighbors)


def _is_line_cut(line: Rectangle, view: PoleView) -> bool:
    margin = TEXT_MARGIN * line.height
    parts = (line, replace(line, right=line.left + margin), replace(line, left=line.right - margin))
    return any(_measure_visibility(part, view) < MIN_TEXT_VISIBILITY for part in parts)


def _ends_at_bottom_edge(line: Rectangle, panel: PanelContent, view: PoleView) -> bool:
    """Return whether the photo ends directly below `line`, so that more lines may follow."""
    clearance = MIN_BOTTOM_CLEARANCE * line.height
    band = Rectangle(line.left, line.bottom, line.right, line.bottom + 2 * clearance)
    is_last_element = all(symbol.rectangle.center_y < line.top for symbol in panel.symbols)
    return is_last_element and _measure_visibility(band, view) < 1 / 2


def _is_plate_end(panel: Rectangle, sign: Rectangle) -> bool:
    """Return whether `panel` is the near end of a plate that is mounted next to `sign`."""
    overlaps = (panel.measure_overlap_x(sign), panel.measure_overlap_y(sign))
    return (
        MIN_PLATE_END_LENGTH < min(panel.width, panel.height) / sign.width < MAX_PLATE_END_LENGTH
        and abs(min(overlaps)) < MAX_PLATE_END_GAP * sign.width
        and max(overlaps) > MIN_PLATE_END_OVERLAP * max(panel.width, sign.width)
    )


def _measure_visibility(rectangle: Rectangle, view: PoleView) -> float:
    """Return the fraction of `rectangle` that is inside the photo."""
    grid = np.meshgrid(
        np.linspace(rectangle.left, rectangle.right, GRID_SIZE),
        np.linspace(rectangle.top, rectangle.bottom, GRID_SIZE),
    )
    fractions = view.map_to_fractions(np.stack(grid, axis=-1).reshape(-1, 2))
    return float(((fractions >= 0) & (fractions <= 1)).all(axis=1).mean())
