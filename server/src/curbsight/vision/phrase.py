"""A run of text that the OCR models found and read."""

from dataclasses import dataclass

from curbsight.vision.geometry import Rectangle
from curbsight.vision.text_detection import TextBox


@dataclass(frozen=True)
class Phrase:
    text: str
    score: float
    box: TextBox
    # How many of its words are typical of parking signs.
    parking_word_count: int

    @property
    def rectangle(self) -> Rectangle:
        return self.box.rectangle
