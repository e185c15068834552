"""The second stage: classifies each candidate on a crop of the full-resolution image."""

import math
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.signs.panel import Symbol, SymbolKind
from curbsight.vision.geometry import Rectangle
from curbsight.vision.runtime import create_session
from curbsight.vision.warping import OUTSIDE_COLOR

CLASSIFIER_PATH = Path(__file__).with_name("classifier.onnx")
# The order of the model's outputs. One more output follows them, for "no symbol".
SYMBOL_CLASSES = (
    SymbolKind.LEFT_ARROW,
    SymbolKind.RIGHT_ARROW,
    SymbolKind.DOUBLE_ARROW,
    SymbolKind.VERTICAL_ARROW,
    SymbolKind.NO_PARKING,
    SymbolKind.NO_STOPPING,
    SymbolKind.WHEELCHAIR,
    SymbolKind.BROOM,
)
CROP_WIDTH = 96
CROP_HEIGHT = 32
# Context on each side, as a fraction of the candidate's size. It shows whether a shaft really
# ends, or continues under a sticker or past the photo's edge.
CROP_MARGIN = 0.22


class SymbolClassifier:
    def __init__(self, thread_count: int) -> None:
        self._session = create_session(CLASSIFIER_PATH, thread_count)

    def classify_candidate(self, image: MatLike, candidate: Rectangle) -> Symbol:
        """Return the most probable symbol kind, with its probability as the score."""
        (probabilities,) = self._session.run(
            None, {"images": crop_candidate(image, candidate)[None]}
        )
        index = int(np.argmax(probabilities[0, : len(SYMBOL_CLASSES)]))
        return Symbol(SYMBOL_CLASSES[index], float(probabilities[0, index]))


def crop_candidate(image: MatLike, candidate: Rectangle) -> MatLike:
    """Return the classifier's input for `candidate`, which may extend beyond `image`."""
    bounds = candidate.add_margin(CROP_MARGIN * candidate.width, CROP_MARGIN * candidate.height)
    size = (math.ceil(bounds.width), math.ceil(bounds.height))
    translation = np.array([(1, 0, -bounds.left), (0, 1, -bounds.top)]).round()
    region = cv2.warpAffine(image, translation, size, borderValue=OUTSIDE_COLOR)
    return cv2.resize(region, (CROP_WIDTH, CROP_HEIGHT), interpolation=cv2.INTER_AREA)
