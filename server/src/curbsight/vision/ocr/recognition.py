"""Reads lines of text with the PP-OCR recognizer, a CTC network."""

import string
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import onnx
from cv2.typing import MatLike
from numpy.typing import NDArray
from onnx import numpy_helper

from curbsight.signs.panel import TextLine
from curbsight.vision.geometry import Points
from curbsight.vision.runtime import create_session, load_ocr_model, run_ocr_model
from curbsight.vision.warping import warp_quadrilateral

MODEL_FILE_NAME = "PP-OCRv6_rec_small.onnx"
INPUT_HEIGHT = 48
MIN_INPUT_WIDTH = 32
MAX_INPUT_WIDTH = 640
# The model's 18,710 classes are cut down to the CTC blank, these and the lowercase letters.
ALPHABET = string.ascii_uppercase + string.digits + "#$&'(),-./:½¼ "


class TextRecognizer:
    def __init__(self, thread_count: int) -> None:
        model = load_ocr_model(MODEL_FILE_NAME)
        _restrict_alphabet(model)
        # A line is too small to divide among threads, so each thread reads lines of its own.
        self._session = create_session(model.SerializeToString(), thread_count=1)
        self._thread_count = thread_count

    def read_lines(self, crops: Iterable[MatLike]) -> list[TextLine]:
        with ThreadPoolExecutor(self._thread_count) as executor:
            return list(executor.map(self._read_line, crops))

    def _read_line(self, crop: MatLike) -> TextLine:
        probabilities = _fold_case(run_ocr_model(self._session, crop))
        classes = probabilities.argmax(axis=1)
        run_starts = np.flatnonzero(np.diff(classes, prepend=-1))
        run_scores = np.maximum.reduceat(probabilities.max(axis=1), run_starts)
        characters = [
            (ALPHABET[class_index - 1], float(score))
            for class_index, score in zip(classes[run_starts], run_scores, strict=True)
            if class_index > 0
        ]
        scores = [score for character, score in characters if character.isalnum()]
        text = "".join(character for character, _ in characters).strip()
        return TextLine(text, float(np.mean(scores)) if scores else 0)


def crop_line(photo: MatLike, corners: Points, aspect_ratio: float) -> MatLike:
    """Warp the quadrilateral `corners` of `photo` to the recognizer's input height."""
    width = int(np.clip(INPUT_HEIGHT * aspect_ratio, MIN_INPUT_WIDTH, MAX_INPUT_WIDTH))
    return warp_quadrilateral(photo, corners, width, INPUT_HEIGHT)


def _fold_case(output: NDArray[np.float32]) -> NDArray[np.float32]:
    """Add each lowercase letter's probability to its capital's, so that case lowers no score."""
    probabilities, lowercase = np.hsplit(output, [1 + len(ALPHABET)])
    probabilities[:, 1 : 1 + len(string.ascii_uppercase)] += lowercase
    return probabilities.clip(max=1)


def _restrict_alphabet(model: onnx.ModelProto) -> None:
    metadata = {entry.key: entry.value for entry in model.metadata_props}
    classes = ["", *metadata["character"].splitlines(), " "]
    kept_indices = [0, *map(classes.index, ALPHABET + string.ascii_lowercase)]
    for initializer in model.graph.initializer:
        if initializer.dims[-1:] == [len(classes)]:
            weights = numpy_helper.to_array(initializer)[..., kept_indices]
            initializer.CopyFrom(numpy_helper.from_array(weights, initializer.name))
    model.graph.output[0].type.tensor_type.shape.dim[-1].dim_value = len(kept_indices)
    model.graph.ClearField("value_info")
