"""Finds text boxes with the PP-OCR detector, a differentiable binarization (DB) network."""

import cv2
import numpy as np
import onnx
from cv2.typing import MatLike
from onnx import numpy_helper

from curbsight.vision.geometry import Points, Rectangle, TextBox
from curbsight.vision.runtime import create_session, load_ocr_model, run_ocr_model

MODEL_FILE_NAME = "PP-OCRv6_det_small.onnx"
MODEL_STRIDE = 32
# Lower values merge a tall numeral with the lines beside it. PP-OCR's second threshold, on each
# box's mean, is omitted: it drops faded lines and lone digits.
MIN_PIXEL_PROBABILITY = 0.25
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

    def detect_boxes(self, image: MatLike, area: Rectangle) -> list[TextBox]:
        """Return the boxes in the RGB `image`, in the coordinates of the `area` that it shows.

        The size of `image` must come from get_input_size.
        """
        pixel_size = np.divide((area.width, area.height), image.shape[1::-1])
        probabilities = run_ocr_model(self._session, image)[0]
        mask = (probabilities > MIN_PIXEL_PROBABILITY).astype(np.uint8)
        _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
        boxes = []
        for label, (left, top, width, height, core_area) in enumerate(statistics[1:], start=1):
            window = np.s_[top : top + height, left : left + width]
            core = labels[window] == label
            if core_area >= MIN_CORE_AREA:
                pixel_centers = np.argwhere(core)[:, ::-1] + (left + 0.5, top + 0.5)
                boxes.append(_fit_box(area.corners[0] + pixel_centers * pixel_size, pixel_size))
        return boxes


def get_input_size(area: Rectangle, scale: float) -> tuple[int, int]:
    """Return the (width, height) nearest to `area` at `scale` that the detector accepts."""
    width, height = (
        max(1, round(length * scale / MODEL_STRIDE)) * MODEL_STRIDE
        for length in (area.width, area.height)
    )
    return width, height


def _zero_negligible_weights(model: onnx.ModelProto) -> None:
    for initializer in model.graph.initializer:
        weights = numpy_helper.to_array(initializer).copy()
        weights[np.abs(weights) < NEGLIGIBLE_WEIGHT] = 0
        initializer.CopyFrom(numpy_helper.from_array(weights, initializer.name))


def _fit_box(core_points: Points, pixel_size: Points) -> TextBox:
    """Enclose a line's core along its least-squares slope, and restore the line's full size."""
    x, y = core_points.T
    pixel_width, pixel_height = pixel_size
    offsets_x = x - (x.min() + x.max()) / 2
    # A pixel's own variance is width² / 12, which keeps a core of one column finite.
    slope = float(np.mean(offsets_x * (y - y.mean())) / (x.var() + pixel_width**2 / 12))
    if np.ptp(x) < MIN_SLOPED_ASPECT_RATIO * np.ptp(y - slope * offsets_x):
        slope = 0
    level_y = y - slope * offsets_x
    core = Rectangle(x.min(), level_y.min(), x.max(), level_y.max())
    core = core.add_margin(pixel_width / 2, pixel_height / 2)
    margin = core.area * UNCLIP_RATIO / (2 * (core.width + core.height))
    return TextBox(core.add_margin(margin, margin), slope)
