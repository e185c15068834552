"""Finds text boxes with the PP-OCR detector, a differentiable binarization (DB) network."""

import cv2
import numpy as np
import onnx
from cv2.typing import MatLike
from onnx import numpy_helper

from curbsight.vision.geometry import Points, Rectangle, TextBox
from curbsight.vision.runtime import create_session, load_ocr_model

MODEL_FILE_NAME = "PP-OCRv6_det_small.onnx"
MODEL_STRIDE = 32
# Both are below PP-OCR's defaults (0.3 and 0.5), which drop faded lines and lone digits.
MIN_PIXEL_PROBABILITY = 0.2
MIN_BOX_PROBABILITY = 0.3
# The network marks a shrunk core of each line. DB restores it by area * ratio / perimeter.
UNCLIP_RATIO = 1.4
MIN_CORE_AREA = 6
# The slope of a shorter core follows its glyphs' shapes, not the baseline.
MIN_SLOPED_ASPECT_RATIO = 2
# Smaller weights cannot change an output, but yield subnormal floats, on which x86 is slow.
NEGLIGIBLE_WEIGHT = 1e-15


class TextDetector:
    def __init__(self, thread_count: int) -> None:
        model = load_ocr_model(MODEL_FILE_NAME)
        _zero_negligible_weights(model)
        self._session = create_session(model.SerializeToString(), thread_count)

    def detect_boxes(self, image: MatLike, scale: float = 1) -> list[TextBox]:
        """Return the boxes in pixels of the RGB `image`, which is searched at `scale`."""
        image_size = np.array(image.shape[1::-1])
        input_size = np.maximum(1, np.round(image_size * scale / MODEL_STRIDE)) * MODEL_STRIDE
        resized = cv2.resize(image, input_size.astype(int).tolist(), interpolation=cv2.INTER_AREA)
        blob = cv2.dnn.blobFromImage(resized, 1 / 127.5, mean=(127.5,) * 3, swapRB=True)
        probabilities = self._session.run(None, {"x": blob})[0][0, 0]

        mask = (probabilities > MIN_PIXEL_PROBABILITY).astype(np.uint8)
        _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
        boxes = []
        for label, (left, top, width, height, area) in enumerate(statistics[1:], start=1):
            window = np.s_[top : top + height, left : left + width]
            core = labels[window] == label
            if area >= MIN_CORE_AREA and probabilities[window][core].mean() >= MIN_BOX_PROBABILITY:
                pixels = np.argwhere(core)[:, ::-1] + (left, top)
                boxes.append(_fit_box(pixels, image_size / input_size))
        return boxes


def _zero_negligible_weights(model: onnx.ModelProto) -> None:
    for initializer in model.graph.initializer:
        weights = numpy_helper.to_array(initializer).copy()
        weights[np.abs(weights) < NEGLIGIBLE_WEIGHT] = 0
        initializer.CopyFrom(numpy_helper.from_array(weights, initializer.name))


def _fit_box(core_pixels: Points, pixel_size: Points) -> TextBox:
    x, y = ((core_pixels + 0.5) * pixel_size).T
    pixel_width, pixel_height = pixel_size
    offsets_x = x - (x.min() + x.max()) / 2
    slope = float(np.mean(offsets_x * (y - y.mean())) / (x.var() + pixel_width**2 / 12))
    if np.ptp(x) < MIN_SLOPED_ASPECT_RATIO * np.ptp(y - slope * offsets_x):
        slope = 0
    level_y = y - slope * offsets_x
    core = Rectangle(x.min(), level_y.min(), x.max(), level_y.max())
    core = core.add_margin(pixel_width / 2, pixel_height / 2)
    margin = core.area * UNCLIP_RATIO / (2 * (core.width + core.height))
    return TextBox(core.add_margin(margin, margin), slope)
