"""Puts a panel's phrases and symbols in reading order."""

from collections.abc import Sequence
from itertools import groupby

from curbsight.signs.panel import Symbol, TextLine
from curbsight.vision.clustering import cluster_items
from curbsight.vision.geometry import Rectangle, enclose_rectangles
from curbsight.vision.phrase import Phrase
from curbsight.vision.symbols.detector import DetectedSymbol

Element = Phrase | DetectedSymbol
MIN_ROW_OVERLAP = 0.5


def is_same_row(first, second) -> bool:
    a, b = first.rectangle, second.rectangle
    return a.measure_overlap_y(b) > MIN_ROW_OVERLAP * min(a.height, b.height)


def _is_same_column(first, second) -> bool:
    a, b = first.rectangle, second.rectangle
    return a.measure_overlap_x(b) > 0.25 * min(a.width, b.width)


def _enclose(elements):
    return enclose_rectangles(element.rectangle for element in elements)


def _split_columns(elements):
    return sorted(cluster_items(elements, _is_same_column), key=lambda c: _enclose(c).center_x)


def _split_rows(elements):
    return sorted(cluster_items(elements, is_same_row), key=lambda c: _enclose(c).center_y)


def order_elements(elements):
    blocks = []
    for row in _split_rows(elements):
        if blocks and all(len(_split_columns(part)) == 2 for part in (blocks[-1], blocks[-1] + row)):
            blocks[-1] += row
        else:
            blocks.append(row)
    if len(blocks) == 1:
        blocks = _split_columns(elements)
    if len(blocks) == 1:
        return sorted(elements, key=lambda element: element.rectangle.center_y + .1 * element.rectangle.center_x)
    return [element for block in blocks for element in order_elements(block)]
