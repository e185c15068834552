"""Turns the symbol network's panel probabilities into rectangles."""

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.vision.geometry import Rectangle

MIN_PANEL_PROBABILITY = 0.6
# In pixels. Two regions that touch over a shorter length are separate panels.
MIN_CONNECTION_LENGTH = 11
MIN_FILL = 0.45
# The network leaves this many pixels along each panel's edge unmarked.
UNMARKED_MARGIN = 7


def find_panel_rectangles(panel_map: MatLike) -> list[Rectangle]:
    mask = cv2.morphologyEx(
        (panel_map > MIN_PANEL_PROBABILITY).astype(np.uint8),
        cv2.MORPH_OPEN,
        np.ones((MIN_CONNECTION_LENGTH, 3 * MIN_CONNECTION_LENGTH), np.uint8),
    )
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
    return [
        rectangle.add_margin(UNMARKED_MARGIN, UNMARKED_MARGIN)
        for label, (left, top, width, height, _) in enumerate(statistics[1:].tolist(), start=1)
        for rectangle in _split_region(labels[top : top + height, left : left + width] == label, left, top)
    ]


def _split_region(region, left, top):
    """Split `region` at each row or column where it narrows: a boundary that is partly marked."""
    x, y, width, height = cv2.boundingRect(region.astype(np.uint8))
    region = region[y : y + height, x : x + width]
    left, top = left + x, top + y
    row, row_fill = _find_neck(region.sum(axis=1))
    column, column_fill = _find_neck(region.sum(axis=0))
    if min(row_fill, column_fill) >= MIN_FILL:
        return [Rectangle(left, top, left + width, top + height)]
    if row_fill < column_fill:
        return _split_region(region[:row], left, top) + _split_region(region[row:], left, top + row)
    return _split_region(region[:, :column], left, top) + _split_region(region[:, column:], left + column, top)


def _find_neck(profile):
    before = np.maximum.accumulate(profile)
    after = np.maximum.accumulate(profile[::-1])[::-1]
    fill = profile / np.minimum(before, after)
    return int(fill.argmin()), float(fill.min())


def find_owner(rectangle, panels):
    return max((g for g in panels if g.measure_coverage(rectangle) > .3), key=lambda g: (round(g.measure_coverage(rectangle), 1), -g.area), default=None)
