"""Reads a photo of a parking pole: pixels to panels to rules."""

import numpy as np
from PIL import Image

from curbsight.parser.pole import parse_panels
from curbsight.parser.relevance import count_parking_words
from curbsight.signs.reading import Reading
from curbsight.vision.extraction import PanelExtractor


class SignReader:
    """Holds the loaded models. Create one per process."""

    def __init__(self, thread_count: int) -> None:
        self._extractor = PanelExtractor(thread_count, count_parking_words)

    def read_photo(self, photo: Image.Image) -> Reading:
        """Return the rules in `photo`, an upright RGB image."""
        return parse_panels(self._extractor.extract_panels(np.asarray(photo)))
