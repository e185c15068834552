"""Finds the symbols and panels in a rectified image of a pole."""

from dataclasses import dataclass

import cv2
from cv2.typing import MatLike

from curbsight.signs.panel import SymbolKind
from curbsight.vision.geometry import Rectangle
from curbsight.vision.symbols.classifier import SymbolClassifier
from curbsight.vision.symbols.locator import SymbolLocator

# Low enough to keep an arrow whose probability is divided among three directions.
MIN_SYMBOL_SCORE = 0.25
# Weaker candidates are numerous and almost all false, so only training uses them.
MIN_CANDIDATE_SCORE = 0.25
# A symbol must overlap a pixel with at least this probability of being on a plate.
MIN_PLATE_SCORE = 0.4


@dataclass(frozen=True)
class DetectedSymbol:
    kind: SymbolKind
    # The probability that there is a symbol and that it is of this kind.
    score: float
    rectangle: Rectangle


@dataclass(frozen=True)
class SymbolDetection:
    symbols: tuple[DetectedSymbol, ...]
    # For each pixel of the image, the probability that it is inside a panel. A panel excludes a
    # margin along its edges, so that adjacent panels are separate connected components.
    panel_map: MatLike


class SymbolDetector:
    def __init__(self, thread_count: int) -> None:
        self._locator = SymbolLocator(thread_count)
        self._classifier = SymbolClassifier(thread_count)

    def detect_symbols(self, image: MatLike) -> SymbolDetection:
        """Analyze an RGB `image` in which a plate is about 100 to 320 pixels wide."""
        locator_output = self._locator.locate_symbols(image)
        height, width = image.shape[:2]
        plate_map = cv2.resize(locator_output.plate_map, (width, height))
        panel_map = cv2.resize(locator_output.panel_map, (width, height))
        symbols = []
        for candidate in locator_output.candidates:
            if candidate.score < MIN_CANDIDATE_SCORE or not _is_on_plate(
                candidate.rectangle, plate_map
            ):
                continue
            symbol = self._classifier.classify_candidate(image, candidate)
            if symbol.score >= MIN_SYMBOL_SCORE:
                symbols.append(DetectedSymbol(symbol.kind, symbol.score, candidate.rectangle))
        return SymbolDetection(tuple(symbols), panel_map)


def _is_on_plate(candidate: Rectangle, plate_map: MatLike) -> bool:
    rows = slice(max(0, round(candidate.top)), round(candidate.bottom))
    columns = slice(max(0, round(candidate.left)), round(candidate.right))
    return bool((plate_map[rows, columns] >= MIN_PLATE_SCORE).any())
