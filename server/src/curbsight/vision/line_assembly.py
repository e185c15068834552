"""Joins the text boxes that are fragments of one printed line."""

from curbsight.vision.clustering import cluster_items
from curbsight.vision.geometry import enclose_rectangles
from curbsight.vision.text_detection import TextBox

MAX_GAP = 0.5


def join_fragments(boxes):
    return [
        line[0] if len(line) == 1 else TextBox(enclose_rectangles(box.rectangle for box in line))
        for line in cluster_items(boxes, _is_same_line)
    ]


def _is_same_line(first, second):
    short, tall = sorted((first.rectangle, second.rectangle), key=lambda r: r.height)
    if short.measure_overlap_y(tall) < 0.7 * short.height or -short.measure_overlap_x(tall) > MAX_GAP * tall.height:
        return False
    return short.height > 0.7 * tall.height or (short.width < 1.1 * tall.height and short.width < 2 * short.height)
