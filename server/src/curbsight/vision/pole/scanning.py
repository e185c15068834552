"""Scans a photo for enough of a parking sign to locate the pole."""

from cv2.typing import MatLike

from curbsight.vision.content import Phrase
from curbsight.vision.geometry import Rectangle, TextBox, enclose_points
from curbsight.vision.ocr.engine import OcrEngine
from curbsight.vision.panels.detection import find_panel_rectangles
from curbsight.vision.symbols.detector import SymbolDetector
from curbsight.vision.warping import get_image_bounds, warp_quadrilateral

# The photo's longer side in pixels at each scan. A scan runs only if the last one found no sign.
WHOLE_SCAN_LENGTH = 640
CENTER_SCAN_LENGTH = 1280
PANEL_SCAN_LENGTH = 960
# The fraction of the photo on each side that the center scan omits, to bound its memory.
CENTER_MARGIN_X = 0.25
CENTER_MARGIN_Y = 0.125
# In panel widths: the size of a typical line of text.
TYPICAL_LINE_WIDTH = 0.8
TYPICAL_LINE_HEIGHT = 0.15


def scan_photo(photo: MatLike, engine: OcrEngine, symbol_detector: SymbolDetector) -> list[Phrase]:
    # A smaller photo is not enlarged for the first scan.
    photo_length = max(WHOLE_SCAN_LENGTH, *photo.shape)
    scans = ((get_image_bounds(photo), WHOLE_SCAN_LENGTH), (_get_center(photo), CENTER_SCAN_LENGTH))
    for area, scan_length in scans:
        phrases = engine.read_area(photo, area, scale=scan_length / photo_length)
        if any(phrase.parking_word_count for phrase in phrases):
            return phrases
    panel = _find_central_panel(photo, symbol_detector)
    return [_build_placeholder(panel)] if panel else []


def _find_central_panel(photo: MatLike, symbol_detector: SymbolDetector) -> Rectangle | None:
    bounds = get_image_bounds(photo)
    scale = PANEL_SCAN_LENGTH / max(PANEL_SCAN_LENGTH, *photo.shape)
    image = warp_quadrilateral(photo, bounds.corners, bounds.width * scale, bounds.height * scale)
    panels = [
        enclose_points(rectangle.corners / scale)
        for rectangle in find_panel_rectangles(symbol_detector.detect_symbols(image).panel_map)
    ]
    center = _get_center(photo)
    return max(panels, key=lambda panel: panel.measure_coverage(center), default=None)


def _get_center(photo: MatLike) -> Rectangle:
    bounds = get_image_bounds(photo)
    return bounds.add_margin(-CENTER_MARGIN_X * bounds.width, -CENTER_MARGIN_Y * bounds.height)


def _build_placeholder(panel: Rectangle) -> Phrase:
    """Return a phrase of score 0 that locates a sign whose text is absent or not yet legible."""
    center = Rectangle(panel.center_x, panel.center_y, panel.center_x, panel.center_y)
    line = center.add_margin(
        panel.width * TYPICAL_LINE_WIDTH / 2, panel.width * TYPICAL_LINE_HEIGHT / 2
    )
    return Phrase("?", score=0, box=TextBox(line), parking_word_count=1)
