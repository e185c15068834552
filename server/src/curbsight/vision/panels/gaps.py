"""Finds the bands of a panel that have print but no detected content.

The text detector skips small or faded lines next to large, sharp ones, and finds them when it
is given their band alone.
"""

from collections.abc import Iterable

import cv2
from cv2.typing import MatLike

from curbsight.vision.geometry import Rectangle

# In panel widths. A lower band is a margin or the space between two lines.
MIN_GAP_HEIGHT = 0.13
# In panel widths; keeps the panel's border out of the contrast measurement.
SIDE_MARGIN = 0.15
# The mean difference, of 255, between neighboring pixels in a row that crosses characters.
MIN_PRINT_CONTRAST = 4


def find_printed_gaps(
    image: MatLike, panel: Rectangle, contents: Iterable[Rectangle]
) -> list[Rectangle]:
    gaps = []
    top = panel.top
    for content in sorted(contents, key=lambda rectangle: rectangle.top):
        gaps.append(Rectangle(panel.left, top, panel.right, content.top))
        top = max(top, content.bottom)
    gaps.append(Rectangle(panel.left, top, panel.right, panel.bottom))
    return [
        gap
        for gap in gaps
        if MIN_GAP_HEIGHT * panel.width < gap.height < panel.height and _has_print(image, gap)
    ]


def _has_print(image: MatLike, gap: Rectangle) -> bool:
    size = (round(gap.width * (1 - 2 * SIDE_MARGIN)), round(gap.height))
    band = cv2.getRectSubPix(image, size, (gap.center_x, gap.center_y))
    row_contrasts = cv2.absdiff(band[:, 1:], band[:, :-1]).mean(axis=(1, 2))
    return bool(row_contrasts.max() > MIN_PRINT_CONTRAST)
