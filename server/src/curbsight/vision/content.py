"""The intermediate results that the vision stages share, with positions in pixels."""

from collections.abc import Sequence
from dataclasses import dataclass

from curbsight.vision.geometry import Rectangle, TextBox
from curbsight.vision.symbols.detector import DetectedSymbol

# An element with this score takes the pole's confidence below the warning threshold.
DOUBTFUL_SCORE = 0.5


@dataclass(frozen=True)
class Phrase:
    """The text of one box."""

    text: str
    score: float
    box: TextBox
    # How many of its words are typical of parking signs.
    parking_word_count: int

    @property
    def rectangle(self) -> Rectangle:
        return self.box.rectangle


@dataclass(frozen=True)
class PanelContent:
    rectangle: Rectangle
    phrases: Sequence[Phrase]
    symbols: Sequence[DetectedSymbol]

    @property
    def parking_word_count(self) -> int:
        return sum(phrase.parking_word_count for phrase in self.phrases)
