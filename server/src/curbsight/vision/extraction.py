"""The vision stage's entry point: a photo in, the subject pole's panels out."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import replace

from cv2.typing import MatLike

from curbsight.signs.panel import Panel, Symbol, TextLine
from curbsight.vision.content import PanelContent, Phrase
from curbsight.vision.geometry import Points, fit_text_box
from curbsight.vision.ocr.engine import OcrEngine, ParkingWordCounter
from curbsight.vision.panels.arrows import review_arrows
from curbsight.vision.panels.assignment import assign_to_panels
from curbsight.vision.panels.omissions import find_lost_text, is_illegible
from curbsight.vision.panels.reading_order import order_elements
from curbsight.vision.panels.text import read_panel
from curbsight.vision.panels.truncation import is_cut_off
from curbsight.vision.pole.rectification import PoleView, rectify_pole
from curbsight.vision.pole.scanning import scan_photo
from curbsight.vision.pole.selection import (
    select_candidate_panels,
    select_pole_panels,
    select_pole_phrases,
)
from curbsight.vision.symbols.detector import DetectedSymbol, SymbolDetector
from curbsight.vision.warping import get_image_bounds

# The longest line's width in pixels in each view. The networks err differently at each scale.
VIEW_LINE_WIDTHS = (190, 240)
# A scanned phrase that scores lower was read too small or too skewed to be of further use.
MIN_SCANNED_SCORE = 0.8
# A phrase that is less inside the view belongs to something else in the photo.
MIN_VIEW_COVERAGE = 0.7


class PanelExtractor:
    def __init__(self, thread_count: int, count_parking_words: ParkingWordCounter) -> None:
        self._engine = OcrEngine(thread_count, count_parking_words)
        self._symbol_detector = SymbolDetector(thread_count)

    def extract_panels(self, photo: MatLike) -> Iterator[list[Panel]]:
        """Yield the pole's panels once per view of the RGB `photo`, or nothing if it has no pole.

        Each view is built on demand, from the text that the previous one revealed.
        """
        phrases = scan_photo(photo, self._engine, self._symbol_detector)
        for line_width in VIEW_LINE_WIDTHS:
            pole_phrases = select_pole_phrases(phrases)
            if not pole_phrases:
                return
            view = rectify_pole(photo, pole_phrases, line_width)
            panels = self._read_view(view, phrases)
            yield _build_panels(view, panels, _map_phrases(pole_phrases, view.map_from_photo))
            view_phrases = [phrase for panel in panels for phrase in panel.phrases]
            phrases = _map_phrases(view_phrases, view.map_to_photo)

    def _read_view(self, view: PoleView, photo_phrases: Sequence[Phrase]) -> list[PanelContent]:
        useful_phrases = [
            phrase
            for phrase in _map_phrases(photo_phrases, view.map_from_photo)
            if (phrase.parking_word_count or phrase.score > MIN_SCANNED_SCORE)
            and get_image_bounds(view.image).measure_coverage(phrase.rectangle) > MIN_VIEW_COVERAGE
        ]
        detection = self._symbol_detector.detect_symbols(view.image)
        candidates = assign_to_panels(detection, useful_phrases, view.line_width)
        rectangles = [candidate.rectangle for candidate in candidates]
        panels = [
            review_arrows(
                self._symbol_detector, view, read_panel(self._engine, view, candidate, rectangles)
            )
            for candidate in select_candidate_panels(candidates)
        ]
        return select_pole_panels(
            panel for panel in panels if _has_content(panel) or is_cut_off(panel, panels, view)
        )


def _map_phrases(phrases: Sequence[Phrase], map_points: Callable[[Points], Points]) -> list[Phrase]:
    return [replace(phrase, box=fit_text_box(map_points(phrase.box.corners))) for phrase in phrases]


def _has_content(panel: PanelContent) -> bool:
    return bool(panel.symbols) or any(len(phrase.text) > 1 for phrase in panel.phrases)


def _build_panels(
    view: PoleView, contents: Sequence[PanelContent], pole_phrases: Sequence[Phrase]
) -> list[Panel]:
    panels = [
        Panel(
            elements=() if is_illegible(content) else _build_elements(content),
            box=view.map_to_box(content.rectangle),
            is_cut_off=is_cut_off(content, contents, view),
        )
        for content in order_elements(contents)
    ]
    if lost_text := find_lost_text(pole_phrases, contents):
        panels.append(Panel(elements=(), box=view.map_to_box(lost_text)))
    return panels


def _build_elements(content: PanelContent) -> tuple[TextLine | Symbol, ...]:
    items: list[Phrase | DetectedSymbol] = [*content.phrases, *content.symbols]
    return tuple(
        TextLine(item.text, item.score)
        if isinstance(item, Phrase)
        else Symbol(item.kind, item.score)
        for item in order_elements(items)
    )
