"""Detects panels that continue beyond the photo's edge."""

from collections.abc import Sequence

import numpy as np

from curbsight.vision.content import PanelContent
from curbsight.vision.geometry import Rectangle
from curbsight.vision.rectification import PoleView

GRID_SIZE = 12
# In pixels of the view: a panel that ends this near the photo's edge touches it.
EDGE_TOLERANCE = 5
# A text box has a margin, so its characters are whole while this much of it is in the photo.
MIN_TEXT_VISIBILITY = 0.75
# In widths of the neighboring sign. A shorter stub may be a bracket; a longer one is a whole sign.
MIN_STUB_LENGTH = 0.15
MAX_STUB_LENGTH = 0.7
MAX_STUB_GAP = 0.25
MIN_STUB_OVERLAP = 0.5


def is_cut_off(panel: PanelContent, panels: Sequence[PanelContent], view: PoleView) -> bool:
    """Return whether the photo's edge cuts the text of `panel`, or leaves only a stub of it."""
    if _measure_visibility(panel.rectangle.add_margin(EDGE_TOLERANCE, EDGE_TOLERANCE), view) == 1:
        return False
    has_cut_text = panel.parking_word_count > 0 and any(
        _measure_visibility(phrase.rectangle, view) < MIN_TEXT_VISIBILITY
        for phrase in panel.phrases
    )
    return has_cut_text or any(
        _is_stub(panel.rectangle, other.rectangle)
        for other in panels
        if other is not panel and other.parking_word_count
    )


def _is_stub(panel: Rectangle, sign: Rectangle) -> bool:
    """Return whether `panel` is the near end of a plate that is mounted next to `sign`."""
    negative_gap, overlap = sorted((panel.measure_overlap_x(sign), panel.measure_overlap_y(sign)))
    return (
        MIN_STUB_LENGTH < min(panel.width, panel.height) / sign.width < MAX_STUB_LENGTH
        and abs(negative_gap) < MAX_STUB_GAP * sign.width
        and overlap > MIN_STUB_OVERLAP * max(panel.width, sign.width)
    )


def _measure_visibility(rectangle: Rectangle, view: PoleView) -> float:
    """Return the fraction of `rectangle` that is inside the photo."""
    grid = np.meshgrid(
        np.linspace(rectangle.left, rectangle.right, GRID_SIZE),
        np.linspace(rectangle.top, rectangle.bottom, GRID_SIZE),
    )
    fractions = view.map_to_fractions(np.stack(grid, axis=-1).reshape(-1, 2))
    return float(((fractions >= 0) & (fractions <= 1)).all(axis=1).mean())
