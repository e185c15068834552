"""Chooses the subject pole among all the text in a photo."""

from collections.abc import Callable, Iterable

from curbsight.vision.clustering import cluster_items
from curbsight.vision.phrase import Phrase

# The largest gaps between two lines of one pole, in widths of the longer line.
MAX_GAP_X = 0.8
MAX_GAP_Y = 4


def select_pole_phrases(phrases: Iterable[Phrase]) -> list[Phrase]:
    """Return the cluster of `phrases` with the most and the largest parking text."""
    return max(
        cluster_items((phrase for phrase in phrases if phrase.parking_word_count), _is_same_pole),
        key=lambda cluster: sum(item.parking_word_count * item.rectangle.height for item in cluster),
        default=[],
    )


def _is_same_pole(first: Phrase, second: Phrase) -> bool:
    width = max(first.rectangle.width, second.rectangle.width)
    return (
        -first.rectangle.measure_overlap_x(second.rectangle) < MAX_GAP_X * width
        and -first.rectangle.measure_overlap_y(second.rectangle) < MAX_GAP_Y * width
    )
