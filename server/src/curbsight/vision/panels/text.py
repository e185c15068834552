"""Reads the text of one panel closely."""

from collections.abc import Sequence

from curbsight.vision.content import PanelContent, Phrase
from curbsight.vision.geometry import Rectangle, TextBox
from curbsight.vision.ocr.engine import OcrEngine
from curbsight.vision.panels.assignment import group_by_panel
from curbsight.vision.panels.gaps import find_printed_gaps
from curbsight.vision.panels.line_assembly import join_fragments
from curbsight.vision.panels.noise import is_noise_box, remove_noise_phrases, remove_noise_symbols
from curbsight.vision.panels.numerals import attach_numerals
from curbsight.vision.pole.rectification import PoleView

# In pixels of the view. The detector misses text that touches the edge of its input.
SEARCH_MARGIN = 14
# A scanned box that is less on its panel spans two panels.
MIN_SCANNED_COVERAGE = 0.7
# A box this much taller than a line belongs to a tall numeral, and its text may omit that line.
MAX_SAME_LINE_HEIGHT_RATIO = 1.8
# A scanned line that the detected boxes cover less was missed by the detector.
MIN_DETECTED_COVERAGE = 0.5
# In line widths. A wider rectangle includes background.
MAX_SIGN_WIDTH = 1.5


def read_panel(
    engine: OcrEngine, view: PoleView, panel: PanelContent, rectangles: Sequence[Rectangle]
) -> PanelContent:
    """Replace the phrases that `panel` has from the scan. `rectangles` lists every panel."""
    boxes = _detect_own_boxes(engine, view, panel.rectangle, panel, rectangles)
    boxes += [phrase.box for phrase in panel.phrases if _is_missed(phrase, panel, boxes)]
    phrases = _read_boxes(engine, view, boxes, panel)

    symbols = remove_noise_symbols(panel.symbols, phrases)
    contents = [phrase.rectangle for phrase in phrases] + [symbol.rectangle for symbol in symbols]
    for gap in find_printed_gaps(view.image, panel.rectangle, contents):
        gap_boxes = _detect_own_boxes(engine, view, gap, panel, rectangles)
        gap_phrases = _read_boxes(engine, view, gap_boxes, panel)
        phrases += [phrase for phrase in gap_phrases if phrase.parking_word_count]

    return PanelContent(
        panel.rectangle,
        attach_numerals(engine, view, panel.rectangle, phrases),
        remove_noise_symbols(panel.symbols, phrases),
    )


def _detect_own_boxes(
    engine: OcrEngine,
    view: PoleView,
    area: Rectangle,
    panel: PanelContent,
    rectangles: Sequence[Rectangle],
) -> list[TextBox]:
    nearby_boxes = engine.detect_boxes(view, area.add_margin(SEARCH_MARGIN, SEARCH_MARGIN))
    own_boxes = group_by_panel(nearby_boxes, rectangles)[panel.rectangle]
    return [box for box in own_boxes if area.top < box.rectangle.center_y < area.bottom]


def _read_boxes(
    engine: OcrEngine, view: PoleView, boxes: Sequence[TextBox], panel: PanelContent
) -> list[Phrase]:
    sign_width = min(panel.rectangle.width, MAX_SIGN_WIDTH * view.line_width)
    text_boxes = [
        box for box in boxes if not is_noise_box(box.rectangle, panel.symbols, sign_width)
    ]
    phrases = engine.read_boxes(view, join_fragments(text_boxes, view.image), panel.phrases)
    return remove_noise_phrases(phrases, panel.symbols, sign_width)


def _is_missed(scanned: Phrase, panel: PanelContent, boxes: Sequence[TextBox]) -> bool:
    line = scanned.rectangle
    detected_coverage = sum(
        box.rectangle.measure_coverage(line)
        for box in boxes
        if box.rectangle.height < MAX_SAME_LINE_HEIGHT_RATIO * line.height
    )
    is_placeholder = scanned.score == 0
    return (
        not is_placeholder
        and detected_coverage < MIN_DETECTED_COVERAGE
        and panel.rectangle.measure_coverage(line) > MIN_SCANNED_COVERAGE
    )
