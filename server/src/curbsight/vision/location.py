"""Chooses the subject pole among all the text in a photo."""

from collections.abc import Callable, Iterable

from curbsight.vision.clustering import cluster_items
from curbsight.vision.phrase import Phrase

# Returns how many words of a line are typical of parking signs.
ParkingWordCounter = Callable[[str], int]

# The largest gaps between two lines of one pole, in widths of the longer line.
MAX_GAP_X = 0.8
MAX_GAP_Y = 4


def select_pole_phrases(
    phrases: Iterable[Phrase], count_parking_words: ParkingWordCounter
) -> list[Phrase]:
    """Return the cluster of `phrases` with the most and the largest parking text."""
    weights = {
        phrase: count_parking_words(phrase.text) * phrase.rectangle.height for phrase in phrases if len(phrase.text) > 1
    }
    clusters = cluster_items((phrase for phrase in weights if weights[phrase]), _is_same_pole)
    return max(clusters, key=lambda cluster: sum(weights[item] for item in cluster), default=[])


def _is_same_pole(first: Phrase, second: Phrase) -> bool:
    width = max(first.rectangle.width, second.rectangle.width)
    return (
        -first.rectangle.measure_overlap_x(second.rectangle) < MAX_GAP_X * width
        and -first.rectangle.measure_overlap_y(second.rectangle) < MAX_GAP_Y * width
    )
