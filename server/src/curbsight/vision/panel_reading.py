"""Reads the text of one panel closely."""

from collections.abc import Sequence

from curbsight.vision.content import PanelContent
from curbsight.vision.geometry import Rectangle, TextBox
from curbsight.vision.line_assembly import join_fragments
from curbsight.vision.noise import is_noise_box, remove_noise_phrases, remove_noise_symbols
from curbsight.vision.numerals import attach_numerals
from curbsight.vision.ocr import OcrEngine
from curbsight.vision.panel_assignment import group_by_panel
from curbsight.vision.rectification import PoleView

# In pixels of the view. The detector misses text that touches the edge of its input.
SEARCH_MARGIN = 14
# A scanned box that is less on its panel spans two panels.
MIN_SCANNED_COVERAGE = 0.7
# A box this much taller than a line belongs to a tall numeral, and its text may omit that line.
MAX_SAME_LINE_HEIGHT_RATIO = 1.8
MIN_DETECTED_COVERAGE = 0.5
# In line widths. A wider rectangle includes background.
MAX_SIGN_WIDTH = 1.5


def read_panel(
    engine: OcrEngine, view: PoleView, panel: PanelContent, rectangles: Sequence[Rectangle]
) -> PanelContent:
    """Replace the phrases that `panel` has from the scan. `rectangles` lists every panel."""
    search_area = panel.rectangle.add_margin(SEARCH_MARGIN, SEARCH_MARGIN)
    nearby_boxes = engine.detect_boxes(view, search_area)
    detected_boxes = group_by_panel(nearby_boxes, rectangles)[panel.rectangle]
    missed_boxes = [
        phrase.box
        for phrase in panel.phrases
        if phrase.score > 0
        and panel.rectangle.measure_coverage(phrase.rectangle) > MIN_SCANNED_COVERAGE
        and not _is_detected(phrase.rectangle, detected_boxes)
    ]
    sign_width = min(panel.rectangle.width, MAX_SIGN_WIDTH * view.line_width)
    boxes = [
        box
        for box in detected_boxes + missed_boxes
        if not is_noise_box(box.rectangle, panel.symbols, sign_width)
    ]
    phrases = engine.read_boxes(view, join_fragments(boxes, view.image), panel.phrases)
    phrases = remove_noise_phrases(phrases, panel.symbols, sign_width)
    return PanelContent(
        panel.rectangle,
        attach_numerals(engine, view, panel.rectangle, phrases),
        remove_noise_symbols(panel.symbols, phrases),
    )


def _is_detected(line: Rectangle, boxes: Sequence[TextBox]) -> bool:
    coverage = sum(
        box.rectangle.measure_coverage(line)
        for box in boxes
        if box.rectangle.height < MAX_SAME_LINE_HEIGHT_RATIO * line.height
    )
    return coverage >= MIN_DETECTED_COVERAGE
