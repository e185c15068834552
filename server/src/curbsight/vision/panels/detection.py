"""Turns the symbol network's panel probabilities into rectangles."""

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.vision.geometry import Rectangle

MIN_PANEL_PROBABILITY = 0.6
# (height, width) in pixels. Smaller regions, and narrower links between panels, are removed.
MIN_REGION_SHAPE = (11, 33)
# A row or column that is filled less than this, relative to those on both sides of it, is a
# boundary that the network marked only in part.
MIN_INTERIOR_FILL = 0.45
# The network leaves this many pixels along each panel's edge unmarked.
UNMARKED_MARGIN = 7


def find_panel_rectangles(panel_map: MatLike) -> list[Rectangle]:
    mask = cv2.morphologyEx(
        (panel_map > MIN_PANEL_PROBABILITY).astype(np.uint8),
        cv2.MORPH_OPEN,
        np.ones(MIN_REGION_SHAPE, np.uint8),
    )
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
    rectangles = []
    for label, (left, top, width, height, _) in enumerate(statistics[1:].tolist(), start=1):
        region = labels[top : top + height, left : left + width] == label
        rectangles += _split_region(region.astype(np.uint8), left, top)
    return [rectangle.add_margin(UNMARKED_MARGIN, UNMARKED_MARGIN) for rectangle in rectangles]


def _split_region(mask: MatLike, left: int, top: int) -> list[Rectangle]:
    """Return the panels in `mask`, whose first pixel is at (`left`, `top`)."""
    offset_x, offset_y, width, height = cv2.boundingRect(mask)
    mask = mask[offset_y : offset_y + height, offset_x : offset_x + width]
    left, top = left + offset_x, top + offset_y
    row, row_fill = _find_constriction(mask.sum(axis=1))
    column, column_fill = _find_constriction(mask.sum(axis=0))
    if min(row_fill, column_fill) >= MIN_INTERIOR_FILL:
        return [Rectangle(left, top, left + width, top + height)]
    if row_fill < column_fill:
        return [*_split_region(mask[:row], left, top), *_split_region(mask[row:], left, top + row)]
    return [
        *_split_region(mask[:, :column], left, top),
        *_split_region(mask[:, column:], left + column, top),
    ]


def _find_constriction(pixel_counts: MatLike) -> tuple[int, float]:
    """Return the index and the relative fill of the deepest local minimum of `pixel_counts`."""
    maxima_before = np.maximum.accumulate(pixel_counts)
    maxima_after = np.maximum.accumulate(pixel_counts[::-1])[::-1]
    fills = pixel_counts / np.minimum(maxima_before, maxima_after)
    return int(fills.argmin()), float(fills.min())
