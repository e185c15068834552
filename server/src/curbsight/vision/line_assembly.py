"""Joins the text boxes that are fragments of one printed line."""

from collections.abc import Sequence
from itertools import combinations

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.vision.clustering import cluster_items
from curbsight.vision.geometry import Rectangle, TextBox, enclose_rectangles

# In heights of the taller box. The detector skips a dash, which leaves a gap this wide.
MAX_GAP = 2.5
MAX_AFFIX_GAP = 0.6
# In heights of the shorter box.
MIN_OVERLAP_Y = 0.75
MIN_AFFIX_OVERLAP_Y = 0.6
MIN_SAME_FONT_HEIGHT_RATIO = 0.7
# A smaller font belongs to the line only if it is about two characters: AM, PM, TO or minutes.
MAX_AFFIX_ASPECT_RATIO = 2.2
MIN_AFFIX_HEIGHT_RATIO = 0.3
# A box of at least this shape is a word, and a line's crop shows it if it covers this much of it.
MIN_WORD_ASPECT_RATIO = 1.8
MIN_WORD_COVERAGE = 0.6
# The color difference, of 255, along a ruled line or the edge of a colored field.
MIN_DIVIDER_CONTRAST = 15


def join_fragments(boxes: Sequence[TextBox], image: MatLike) -> list[TextBox]:
    joined = []
    for line in cluster_items(boxes, lambda first, second: _is_same_line(first, second, image)):
        bounds = enclose_rectangles(box.rectangle for box in line)
        joined += line if len(line) == 1 or _has_stacked_words(bounds, boxes) else [TextBox(bounds)]
    return joined


def _has_stacked_words(bounds: Rectangle, boxes: Sequence[TextBox]) -> bool:
    """Detect two lines beside a tall numeral, which the recognizer would blend into one."""
    words = [
        box.rectangle
        for box in boxes
        if box.rectangle.aspect_ratio > MIN_WORD_ASPECT_RATIO
        and bounds.measure_coverage(box.rectangle) > MIN_WORD_COVERAGE
    ]
    return any(
        first.measure_overlap_x(second) > 0
        and first.measure_overlap_y(second) < MIN_OVERLAP_Y * min(first.height, second.height)
        for first, second in combinations(words, 2)
    )


def _is_same_line(first: TextBox, second: TextBox, image: MatLike) -> bool:
    short, tall = sorted((first.rectangle, second.rectangle), key=lambda item: item.height)
    if -short.measure_overlap_x(tall) > MAX_GAP * tall.height:
        return False
    overlap_y = short.measure_overlap_y(tall) / short.height
    if short.height > MIN_SAME_FONT_HEIGHT_RATIO * tall.height:
        return overlap_y > MIN_OVERLAP_Y and not _has_divider(short, tall, image)
    # A short word beside a lone numeral is its unit, which the recognizer would skip.
    is_unit = tall.aspect_ratio < MIN_WORD_ASPECT_RATIO < short.aspect_ratio
    return (
        not is_unit
        and overlap_y > MIN_AFFIX_OVERLAP_Y
        and -short.measure_overlap_x(tall) < MAX_AFFIX_GAP * tall.height
        and short.aspect_ratio < MAX_AFFIX_ASPECT_RATIO
        and short.height > MIN_AFFIX_HEIGHT_RATIO * tall.height
    )


def _has_divider(first: Rectangle, second: Rectangle, image: MatLike) -> bool:
    """Detect a vertical edge between the boxes that is longer than their characters are tall."""
    left, right = sorted((first, second), key=lambda rectangle: rectangle.center_x)
    line = enclose_rectangles((left, right))
    # The boxes' margins may cover the divider.
    width = max(0, right.left - left.right) + line.height / 2
    center = ((left.right + right.left) / 2, line.center_y)
    gap = cv2.getRectSubPix(image, (round(width) + 3, round(2.2 * line.height) + 1), center)
    contrast = cv2.absdiff(gap[:, 2:], gap[:, :-2]).max(axis=2)
    # Dilation tolerates a divider that leans by a pixel.
    contrast = cv2.dilate(contrast, np.ones((1, 3), np.uint8))
    edges = cv2.erode(contrast, np.ones((round(line.height) + 1, 1), np.uint8), borderValue=0)
    return bool(edges.max() > MIN_DIVIDER_CONTRAST)
