"""Reads a photo of a parking pole: pixels to panels to rules."""

from collections.abc import Iterator, Sequence

import numpy as np
from PIL import Image, ImageDraw

from curbsight.parser.pole import parse_panels
from curbsight.parser.relevance import count_parking_words
from curbsight.signs.panel import Panel, TextLine
from curbsight.signs.reading import WARNING_THRESHOLD, Reading
from curbsight.vision.extraction import PanelExtractor

# A view that loses more words than this may be confident only because it missed a doubtful line.
MAX_LOST_WORD_COUNT = 1


class SignReader:
    """Holds the loaded models. Create one per process."""

    def __init__(self, thread_count: int) -> None:
        self._extractor = PanelExtractor(thread_count, count_parking_words)
        # Each model allocates its buffers on first use, which the first scan should not wait for.
        self.read_photo(_draw_warm_up_photo())

    def read_photo(self, photo: Image.Image) -> Reading:
        """Return the rules in `photo`, an upright RGB image."""
        return select_reading(self._extractor.extract_panels(np.asarray(photo)))


def select_reading(views: Iterator[Sequence[Panel]]) -> Reading:
    """Parse the panels of each view in turn, until one gives a confident reading."""
    panels = next(views, ())
    reading = parse_panels(panels)
    # No view shows what is outside the photo.
    if any(panel.is_cut_off for panel in panels):
        return reading
    min_word_count = _count_pole_words(panels) - MAX_LOST_WORD_COUNT
    while reading.confidence < WARNING_THRESHOLD and (panels := next(views, ())):
        candidate = parse_panels(panels)
        if (
            candidate.confidence >= reading.confidence
            and _count_pole_words(panels) >= min_word_count
        ):
            reading = candidate
    return reading


def _count_pole_words(panels: Sequence[Panel]) -> int:
    return sum(
        count_parking_words(element.text)
        for panel in panels
        for element in panel.elements
        if isinstance(element, TextLine)
    )


def _draw_warm_up_photo() -> Image.Image:
    photo = Image.new("RGB", (480, 640), "white")
    ImageDraw.Draw(photo).text((240, 320), "NO PARKING", fill="red", anchor="mm", font_size=48)
    return photo
