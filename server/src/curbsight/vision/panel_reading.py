"""Reads the text of one panel and reconciles it with the panel's symbols."""

from collections.abc import Sequence
from dataclasses import dataclass

from curbsight.vision.geometry import Rectangle
from curbsight.vision.line_assembly import join_fragments
from curbsight.vision.numerals import attach_numerals
from curbsight.vision.ocr import OcrEngine
from curbsight.vision.panel_detection import find_owner
from curbsight.vision.phrase import Phrase
from curbsight.vision.rectification import PoleView
from curbsight.vision.symbols.detector import DetectedSymbol
from curbsight.vision.text_detection import TextBox

SEARCH_MARGIN = 14
MIN_PHRASE_SCORE = 0.5
MAX_SHORT_TEXT_LENGTH = 2
MIN_SHORT_TEXT_SCORE = 0.8
SMALL_PRINT_HEIGHT = 0.06
MIN_TEXT_HEIGHT = 0.035


@dataclass(frozen=True)
class PanelContent:
    rectangle: Rectangle
    phrases: Sequence[Phrase]
    symbols: Sequence[DetectedSymbol]


def read_panel(
    engine: OcrEngine,
    view: PoleView,
    panel: PanelContent,
    all_rectangles: Sequence[Rectangle],
) -> PanelContent:
    boxes = engine.detect_boxes(view, panel.rectangle.add_margin(SEARCH_MARGIN, SEARCH_MARGIN))
    boxes = [box for box in boxes if find_owner(box.rectangle, all_rectangles) == panel.rectangle]
    boxes += [phrase.box for phrase in panel.phrases if _is_missed(phrase.box, boxes) and panel.rectangle.measure_coverage(phrase.rectangle) > .7]
    boxes = [b for b in boxes if not any(s.score > .6 and "arrow" not in s.kind and s.rectangle.measure_coverage(b.rectangle) > .6 for s in panel.symbols)]
    width = min(panel.rectangle.width, 1.5 * view.line_width)
    boxes = [b for b in boxes if b.rectangle.height > MIN_TEXT_HEIGHT * width]
    phrases = engine.read_boxes(view, join_fragments(boxes, view.image), panel.phrases)
    phrases = [p for p in phrases if p.score >= (MIN_PHRASE_SCORE if len(p.text) > 2 else .8)]
    phrases = [p for p in phrases if p.parking_word_count or p.rectangle.height > SMALL_PRINT_HEIGHT * width]
    phrases = [p for p in phrases if len(p.text) > 2 or not any(s.rectangle.measure_coverage(p.rectangle) > .4 and s.score > .6 for s in panel.symbols)]
    phrases = [p for p in phrases if not any(o is not p and len(o.text) > len(p.text) and p.text in o.text and o.rectangle.measure_coverage(p.rectangle) > .6 for o in phrases)]
    symbols = [s for s in panel.symbols if s.score > .9 or not any(p.score > .9 and p.rectangle.measure_coverage(s.rectangle) > (.85 if s.score > .5 else .4) for p in phrases)]
    return PanelContent(panel.rectangle, attach_numerals(engine, view, panel.rectangle, phrases), symbols)


def _is_missed(box: TextBox, detected: Sequence[TextBox]) -> bool:
    return sum(b.rectangle.measure_coverage(box.rectangle) for b in detected if b.rectangle.height < 1.8 * box.rectangle.height) < .5
