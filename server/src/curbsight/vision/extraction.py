"""The vision stage's entry point: a photo in, the subject pole's panels out."""

from dataclasses import replace

import numpy as np

from curbsight.signs.panel import Panel, Symbol, TextLine
from curbsight.vision.clustering import cluster_items
from curbsight.vision.geometry import Rectangle, enclose_points, enclose_rectangles
from curbsight.vision.location import select_pole_phrases
from curbsight.vision.ocr import OcrEngine, ParkingWordCounter
from curbsight.vision.panel_detection import find_owner, find_panel_rectangles
from curbsight.vision.panel_reading import PanelContent, read_panel
from curbsight.vision.phrase import Phrase
from curbsight.vision.reading_order import order_elements
from curbsight.vision.rectification import rectify_pole
from curbsight.vision.symbols.detector import SymbolDetector
from curbsight.vision.text_detection import TextBox

SEARCH_LENGTHS = (640, 1280)
MIN_ARROW_SCORE = 0.4
MIN_PICTOGRAM_SCORE = 0.5
DEBUG = {}


class PanelExtractor:
    def __init__(self, thread_count: int, count_parking_words: ParkingWordCounter) -> None:
        self._engine = OcrEngine(thread_count, count_parking_words)
        self._symbol_detector = SymbolDetector(thread_count)

    def extract_panels(self, photo) -> list[Panel]:
        DEBUG.clear()
        for length in SEARCH_LENGTHS:
            phrases = self._engine.scan_photo(photo, length / max(SEARCH_LENGTHS[0], *photo.shape))
            if seeds := select_pole_phrases(phrases):
                break
        else:
            return []
        view = rectify_pole(photo, seeds)

        def project(p):
            c = view.map_from_photo(p.box.corners)
            return replace(p, box=TextBox(enclose_points((c + np.roll(c, 1, axis=0)) / 2)))

        bounds = Rectangle(0, 0, *view.image.shape[1::-1])
        known = [project(p) for p in phrases if p.score > .8 or p in seeds]
        known = [p for p in known if bounds.measure_coverage(p.rectangle) > .7]
        detection = self._symbol_detector.detect_symbols(view.image)
        symbols = [s for s in detection.symbols if s.score >= (MIN_ARROW_SCORE if "arrow" in s.kind else MIN_PICTOGRAM_SCORE)]
        rects = [r for r in find_panel_rectangles(detection.panel_map) if r.width > .4 * view.line_width]
        orphans = [p for p in known if p.parking_word_count and sum(g.measure_coverage(p.rectangle) for g in rects) < .5]
        for c in cluster_items(orphans, lambda a, b: a.rectangle.measure_overlap_x(b.rectangle) > 0 and a.rectangle.measure_overlap_y(b.rectangle) > -.5 * view.line_width):
            rects.append(enclose_rectangles(b.rectangle for b in c).add_margin(10, 10))
        regions = [PanelContent(r, [p for p in known if find_owner(p.rectangle, rects) == r], [s for s in symbols if find_owner(s.rectangle, rects) == r]) for r in rects]

        def linked(a, b):
            a, b = a.rectangle, b.rectangle
            narrow, wide = sorted((a.width, b.width))
            return wide < 2.6 * narrow and (a.measure_overlap_x(b) > .3 * narrow or (a.measure_overlap_x(b) > -.25 * narrow and a.measure_overlap_y(b) > .5 * min(a.height, b.height)))

        count = lambda g: sum(p.parking_word_count for p in g.phrases)
        anchors = [g for g in regions if count(g)]
        DEBUG.update(view=view, regions=regions, symbols=detection.symbols, map=detection.panel_map)
        regions = [read_panel(self._engine, view, g, rects) for g in regions if any(linked(g, a) for a in anchors)]
        regions = [g for g in regions if any(len(p.text) > 1 for p in g.phrases) or any(s.score > .8 for s in g.symbols)]
        pole = max(cluster_items(regions, linked), key=lambda c: sum(map(count, c)), default=[])
        DEBUG.update(pole=pole)
        return [
            Panel(
                tuple(TextLine(e.text, e.score) if isinstance(e, Phrase) else Symbol(e.kind, e.score) for e in order_elements([*g.phrases, *g.symbols])),
                view.map_to_box(g.rectangle),
            )
            for g in order_elements(pole)
        ]
