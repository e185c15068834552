"""Joins the text boxes that are fragments of one printed line."""

import math
from collections.abc import Callable, Sequence
from itertools import combinations

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.vision.clustering import cluster_items
from curbsight.vision.geometry import Rectangle, TextBox, enclose_rectangles

# In heights of the taller box. The detector skips a dash, which leaves a gap this wide.
MAX_GAP = 2.5
# In heights of the shorter box.
MIN_OVERLAP_Y = 0.7
MIN_SAME_FONT_HEIGHT_RATIO = 0.6
# A smaller font belongs to the line only if it is about two characters: AM, PM, TO or minutes.
MAX_SUFFIX_ASPECT_RATIO = 2.2
MIN_SUFFIX_HEIGHT_RATIO = 0.3
# In heights of the digits that the suffix follows.
MAX_SUFFIX_GAP = 0.6
# A box of at least this shape is a word, and a line's crop shows it if it covers this much of it.
MIN_WORD_ASPECT_RATIO = 1.8
MIN_WORD_COVERAGE = 0.6
# The color difference, of 255, along a ruled line or the edge of a colored field.
MIN_DIVIDER_CONTRAST = 15
# In line heights, so that a divider that ends beside the line is found above or below it.
DIVIDER_SEARCH_HEIGHT = 2.2


def join_fragments(boxes: Sequence[TextBox], image: MatLike) -> list[TextBox]:
    lines = _join_boxes(
        boxes, lambda shorter, taller: _are_words_of_one_line(shorter, taller, image)
    )
    return _join_boxes(lines, _is_suffix)


def _join_boxes(
    boxes: Sequence[TextBox], is_pair: Callable[[Rectangle, Rectangle], bool]
) -> list[TextBox]:
    """Join the boxes for which `is_pair(shorter, taller)` holds."""

    def is_linked(first: TextBox, second: TextBox) -> bool:
        return is_pair(*sorted((first.rectangle, second.rectangle), key=lambda box: box.height))

    joined = []
    for line in cluster_items(boxes, is_linked):
        bounds = enclose_rectangles(box.rectangle for box in line)
        joined += line if len(line) == 1 or _has_stacked_words(bounds, boxes) else [TextBox(bounds)]
    return joined


def _are_words_of_one_line(shorter: Rectangle, taller: Rectangle, image: MatLike) -> bool:
    return (
        shorter.height > MIN_SAME_FONT_HEIGHT_RATIO * taller.height
        and shorter.measure_overlap_y(taller) > MIN_OVERLAP_Y * shorter.height
        and -shorter.measure_overlap_x(taller) < MAX_GAP * taller.height
        and not _has_divider(shorter, taller, image)
    )


def _is_suffix(shorter: Rectangle, taller: Rectangle) -> bool:
    # A word beside a lone numeral is its unit, which the recognizer would skip.
    is_unit = taller.aspect_ratio < MIN_WORD_ASPECT_RATIO < shorter.aspect_ratio
    return (
        not is_unit
        and shorter.aspect_ratio < MAX_SUFFIX_ASPECT_RATIO
        and MIN_SUFFIX_HEIGHT_RATIO < shorter.height / taller.height <= MIN_SAME_FONT_HEIGHT_RATIO
        and shorter.measure_overlap_y(taller) > MIN_OVERLAP_Y * shorter.height
        and taller.left < shorter.left < taller.right + MAX_SUFFIX_GAP * taller.height
    )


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


def _has_divider(first: Rectangle, second: Rectangle, image: MatLike) -> bool:
    """Detect a vertical edge between the boxes that is longer than their characters are tall."""
    left, right = sorted((first, second), key=lambda rectangle: rectangle.center_x)
    line = enclose_rectangles((left, right))
    # The boxes' margins may cover the divider.
    width = max(0, right.left - left.right) + line.height / 4
    center = ((left.right + right.left) / 2, line.center_y)
    height = DIVIDER_SEARCH_HEIGHT * line.height
    # The difference across a pixel needs that pixel and one on each side.
    gap = cv2.getRectSubPix(image, (round(width) + 3, math.ceil(height)), center)
    contrast = cv2.absdiff(gap[:, 2:], gap[:, :-2]).max(axis=2)
    # Dilation tolerates a divider that leans by a pixel.
    contrast = cv2.dilate(contrast, np.ones((1, 3), np.uint8))
    edges = cv2.erode(contrast, np.ones((math.ceil(line.height), 1), np.uint8), borderValue=0)
    return bool(edges.max() > MIN_DIVIDER_CONTRAST)
