"""The second stage: classifies each candidate on a crop of the full-resolution image."""

import math
from dataclasses import replace
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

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
# At half the neutral score, the odds of a symbol fall 16-fold.
CANDIDATE_SCORE_EXPONENT = 4
CROP_WIDTH = 96
CROP_HEIGHT = 32
# Context on each side, as a fraction of the candidate's size. It shows whether a shaft really
# ends, or continues under a sticker or past the photo's edge.
CROP_MARGIN_X = 0.38
CROP_MARGIN_Y = 0.22
# As a fraction of the arrow's length. More makes a bolt near the tail resemble a second head.
TAIL_EXTENSION = 0.15


class SymbolClassifier:
    def __init__(self, thread_count: int) -> None:
        self._session = create_session(CLASSIFIER_PATH, thread_count)

    def classify_candidate(self, image: MatLike, candidate: Candidate) -> Symbol:
        """Return the most probable symbol kind, with its probability as the score."""
        probabilities = self._predict_probabilities(image, candidate.rectangle)
        kind = _select_symbol(probabilities, candidate).kind
        # A hidden arrowhead looks like a tail, so a single arrow gets a second crop past its tail.
        if extended := _extend_tail(candidate.rectangle, kind):
            probabilities = (probabilities + self._predict_probabilities(image, extended)) / 2
        return _select_symbol(probabilities, candidate)

    def _predict_probabilities(self, image: MatLike, rectangle: Rectangle) -> NDArray[np.floating]:
        (outputs,) = self._session.run(None, {"images": crop_candidate(image, rectangle)[None]})
        return np.asarray(outputs[0])


def crop_candidate(image: MatLike, candidate: Rectangle) -> MatLike:
    """Return the classifier's input for `candidate`, which may extend beyond `image`."""
    bounds = candidate.add_margin(CROP_MARGIN_X * candidate.width, CROP_MARGIN_Y * candidate.height)
    size = (math.ceil(bounds.width), math.ceil(bounds.height))
    translation = np.array([(1, 0, -bounds.left), (0, 1, -bounds.top)]).round()
    region = cv2.warpAffine(image, translation, size, borderValue=OUTSIDE_COLOR)
    return cv2.resize(region, (CROP_WIDTH, CROP_HEIGHT), interpolation=cv2.INTER_AREA)


def _select_symbol(probabilities: NDArray[np.floating], candidate: Candidate) -> Symbol:
    """Weight the model's `probabilities` by the priors and by the locator's score."""
    *kind_probabilities, no_symbol_probability = probabilities.tolist()
    weights = {
        kind: probability * PRIOR_WEIGHTS.get(kind, 1)
        for kind, probability in zip(SYMBOL_CLASSES, kind_probabilities, strict=True)
    }
    # The locator sees the whole sign, so it distinguishes a letter in a word from a pictogram.
    no_symbol_factor = (NEUTRAL_CANDIDATE_SCORE / candidate.score) ** CANDIDATE_SCORE_EXPONENT
    total_weight = sum(weights.values()) + no_symbol_probability * no_symbol_factor
    best_kind = max(weights, key=lambda kind: weights[kind])
    return Symbol(best_kind, weights[best_kind] / total_weight)


def _extend_tail(rectangle: Rectangle, kind: SymbolKind) -> Rectangle | None:
    extension = TAIL_EXTENSION * rectangle.width
    match kind:
        case SymbolKind.LEFT_ARROW:
            return replace(rectangle, right=rectangle.right + extension)
        case SymbolKind.RIGHT_ARROW:
            return replace(rectangle, left=rectangle.left - extension)
        case _:
            return None
