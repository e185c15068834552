"""Puts a pole's panels, or a panel's phrases and symbols, in reading order."""

from collections.abc import Sequence

from curbsight.vision.clustering import cluster_items
from curbsight.vision.geometry import Element, HasRectangle, Rectangle, enclose_rectangles

# In widths of the narrower element. The margins of neighboring boxes overlap by less.
MIN_COLUMN_OVERLAP = 0.25
# Overlapping elements are read downwards, but from the left if they are this near to level.
LEVEL_SLOPE = 0.1


def order_elements(elements: Sequence[Element]) -> list[Element]:
    """Sort by recursive XY-cut: row by row, but column by column where rows form two columns."""
    blocks = _merge_two_column_rows(_split_rows(elements))
    if len(blocks) == 1:
        blocks = _split_columns(elements)
    if len(blocks) == 1:
        return sorted(
            elements,
            key=lambda item: item.rectangle.center_y + LEVEL_SLOPE * item.rectangle.center_x,
        )
    return [element for block in blocks for element in order_elements(block)]


def _merge_two_column_rows(rows: Sequence[list[Element]]) -> list[list[Element]]:
    blocks: list[list[Element]] = []
    for row in rows:
        if blocks and _has_two_columns(blocks[-1]) and _has_two_columns(blocks[-1] + row):
            blocks[-1] += row
        else:
            blocks.append(row)
    return blocks


def _has_two_columns(elements: Sequence[HasRectangle]) -> bool:
    return len(_split_columns(elements)) == 2


def _split_rows(elements: Sequence[Element]) -> list[list[Element]]:
    rows = cluster_items(
        elements, lambda first, second: first.rectangle.shares_row(second.rectangle)
    )
    return sorted(rows, key=lambda row: _enclose_elements(row).center_y)


def _split_columns(elements: Sequence[Element]) -> list[list[Element]]:
    columns = cluster_items(elements, _share_column)
    return sorted(columns, key=lambda column: _enclose_elements(column).center_x)


def _share_column(first: HasRectangle, second: HasRectangle) -> bool:
    width = min(first.rectangle.width, second.rectangle.width)
    return first.rectangle.measure_overlap_x(second.rectangle) > MIN_COLUMN_OVERLAP * width


def _enclose_elements(elements: Sequence[HasRectangle]) -> Rectangle:
    return enclose_rectangles(element.rectangle for element in elements)
