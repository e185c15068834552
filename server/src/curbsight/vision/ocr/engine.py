"""Finds and reads text: quickly in the whole photo, and closely in the pole's view."""

import math
from collections.abc import Callable, Sequence
from dataclasses import replace
from heapq import nlargest

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.vision.content import Phrase
from curbsight.vision.geometry import Rectangle, TextBox
from curbsight.vision.ocr.consensus import (
    MIN_SINGLE_RECOGNITION_SCORE,
    choose_recognition,
    has_consensus,
)
from curbsight.vision.ocr.detection import TextDetector, get_input_size
from curbsight.vision.ocr.recognition import TextRecognizer, crop_line
from curbsight.vision.pole.rectification import PoleView
from curbsight.vision.warping import warp_quadrilateral

# Returns how many words of a line are typical of parking signs.
ParkingWordCounter = Callable[[str], int]

# Each panel is searched at this many line widths, at which the detector finds its smallest line.
PANEL_SEARCH_WIDTH = 1.55
# These bound the scale for a rectangle that includes background, or is only part of a sign.
MIN_PANEL_SCALE = 0.75
MAX_PANEL_SCALE = 2
MAX_PANEL_PIXEL_COUNT = 350_000
# The range between these percentiles is stretched, but a blank area's noise is not amplified.
CONTRAST_PERCENTILES = (2, 98)
MIN_CONTRAST_RANGE = 40
CONTRAST_SAMPLE_STEP = 4
# The (horizontal stretch, side margin in box heights) of each successive recognition of a line.
# Signs use condensed type, which the recognizer reads better when it is widened.
CROP_VARIANTS = ((1.4, 0.15), (1.0, 0.0), (1.8, 0.1))
# In box heights: two boxes hold the same text if no corner differs by more.
MAX_SAME_BOX_OFFSET = 0.3
# Bounds the time spent on a page of text. The largest real pole has about 50 lines.
MAX_LINE_COUNT = 60
# A longer line has over 55 characters, and belongs to a document.
MAX_LINE_ASPECT_RATIO = 22


class OcrEngine:
    def __init__(self, thread_count: int, count_parking_words: ParkingWordCounter) -> None:
        self._detector = TextDetector(thread_count)
        self._recognizer = TextRecognizer(thread_count)
        self._count_parking_words = count_parking_words

    def read_area(self, photo: MatLike, area: Rectangle, scale: float) -> list[Phrase]:
        """Read each line in `area` once, as it lies in `photo`. Lines are searched at `scale`."""
        image = warp_quadrilateral(photo, area.corners, *get_input_size(area, scale))
        boxes = _limit_boxes(self._detector.detect_boxes(image, area))
        crops = [crop_line(photo, box.corners, box.rectangle.aspect_ratio) for box in boxes]
        return self._read_crops(crops, boxes)

    def detect_boxes(self, view: PoleView, area: Rectangle) -> list[TextBox]:
        """Return the text boxes in the panel `area`. Both are in pixels of `view`."""
        scale = min(
            max(PANEL_SEARCH_WIDTH * view.line_width / area.width, MIN_PANEL_SCALE),
            MAX_PANEL_SCALE,
            math.sqrt(MAX_PANEL_PIXEL_COUNT / area.area),
        )
        corners = view.map_to_photo(area.corners)
        image = warp_quadrilateral(view.photo, corners, *get_input_size(area, scale))
        return _limit_boxes(self._detector.detect_boxes(_enhance_contrast(image), area))

    def read_boxes(
        self, view: PoleView, boxes: Sequence[TextBox], scanned: Sequence[Phrase] = ()
    ) -> list[Phrase]:
        """Read each box until its recognitions agree. A matching `scanned` phrase counts as one."""
        recognitions = {
            box: [replace(phrase, box=box) for phrase in scanned if _is_reusable(phrase, box)]
            for box in boxes
        }
        for stretch, margin in CROP_VARIANTS:
            pending = [box for box in boxes if not has_consensus(recognitions[box])]
            crops = [_crop_box(view, box, stretch, margin) for box in pending]
            for phrase in self._read_crops(crops, pending):
                recognitions[phrase.box].append(phrase)
        return [choose_recognition(recognitions[box]) for box in boxes]

    def _read_crops(self, crops: Sequence[MatLike], boxes: Sequence[TextBox]) -> list[Phrase]:
        phrases = []
        for line, box in zip(self._recognizer.read_lines(crops), boxes, strict=True):
            # Any stain may read as one letter, and the letter P is a parking word.
            word_count = self._count_parking_words(line.text) if len(line.text) > 1 else 0
            phrases.append(Phrase(line.text, line.score, box, word_count))
        return phrases


def _limit_boxes(boxes: Sequence[TextBox]) -> list[TextBox]:
    sign_lines = [box for box in boxes if box.rectangle.aspect_ratio < MAX_LINE_ASPECT_RATIO]
    return nlargest(MAX_LINE_COUNT, sign_lines, key=lambda box: box.rectangle.area)


def _enhance_contrast(image: MatLike) -> MatLike:
    # Faded red, green and blue are each darkest in another channel.
    red, green, blue = cv2.split(image)
    darkest = cv2.min(cv2.min(red, green), blue)
    samples = darkest[::CONTRAST_SAMPLE_STEP, ::CONTRAST_SAMPLE_STEP]
    dark, light = np.percentile(samples, CONTRAST_PERCENTILES)
    gain = 255 / max(light - dark, MIN_CONTRAST_RANGE)
    stretched = cv2.addWeighted(darkest, gain, darkest, 0, -dark * gain)
    return cv2.cvtColor(stretched, cv2.COLOR_GRAY2RGB)


def _crop_box(view: PoleView, box: TextBox, stretch: float, margin: float) -> MatLike:
    rectangle = box.rectangle.add_margin(margin * box.rectangle.height, 0)
    corners = view.map_to_photo(TextBox(rectangle, box.slope).corners)
    return crop_line(view.photo, corners, stretch * rectangle.aspect_ratio)


def _is_reusable(phrase: Phrase, box: TextBox) -> bool:
    offsets = np.abs(phrase.rectangle.corners - box.rectangle.corners)
    return (
        phrase.score >= MIN_SINGLE_RECOGNITION_SCORE
        and offsets.max() < MAX_SAME_BOX_OFFSET * box.rectangle.height
    )
