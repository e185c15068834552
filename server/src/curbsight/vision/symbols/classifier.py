"""The second stage: classifies each candidate on a crop of the full-resolution image."""

import math
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.signs.panel import Symbol, SymbolKind
from curbsight.vision.geometry import Rectangle
from curbsight.vision.runtime import create_session
from curbsight.vision.symbols.locator import Candidate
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
# How much more common a kind is on real signs than in the training scenes.
PRIOR_WEIGHTS = {SymbolKind.NO_PARKING: 2, SymbolKind.NO_STOPPING: 0.3}
# A locator score above this value is evidence for a symbol, and one below it is evidence against.
NEUTRAL_CANDIDATE_SCORE = 0.6
CANDIDATE_SCORE_EXPONENT = 4
CROP_WIDTH = 96
CROP_HEIGHT = 32
# Context on each side, as a fraction of the candidate's size. It shows whether a shaft really
# ends, or continues under a sticker or past the photo's edge.
CROP_MARGIN_X = 0.38
CROP_MARGIN_Y = 0.22


class SymbolClassifier:
    def __init__(self, thread_count: int) -> None:
        self._session = create_session(CLASSIFIER_PATH, thread_count)

    def classify_candidate(self, image: MatLike, candidate: Candidate) -> Symbol:
        """Return the most probable symbol kind, with its probability as the score."""
        crop = crop_candidate(image, candidate.rectangle)
        (outputs,) = self._session.run(None, {"images": crop[None]})
        *kind_probabilities, no_symbol_probability = outputs[0].tolist()
        weights = {
            kind: probability * PRIOR_WEIGHTS.get(kind, 1)
            for kind, probability in zip(SYMBOL_CLASSES, kind_probabilities, strict=True)
        }
        # The locator sees the whole sign, so it knows a letter within a word from a pictogram.
        no_symbol_weight = (
            no_symbol_probability
            * (NEUTRAL_CANDIDATE_SCORE / candidate.score) ** CANDIDATE_SCORE_EXPONENT
        )
        kind = max(weights, key=lambda kind: weights[kind])
        return Symbol(kind, weights[kind] / (sum(weights.values()) + no_symbol_weight))


def crop_candidate(image: MatLike, candidate: Rectangle) -> MatLike:
    """Return the classifier's input for `candidate`, which may extend beyond `image`."""
    bounds = candidate.add_margin(CROP_MARGIN_X * candidate.width, CROP_MARGIN_Y * candidate.height)
    size = (math.ceil(bounds.width), math.ceil(bounds.height))
    translation = np.array([(1, 0, -bounds.left), (0, 1, -bounds.top)]).round()
    region = cv2.warpAffine(image, translation, size, borderValue=OUTSIDE_COLOR)
    return cv2.resize(region, (CROP_WIDTH, CROP_HEIGHT), interpolation=cv2.INTER_AREA)
