"""The vision stage's entry point: a photo in, the subject pole's panels out."""

from dataclasses import dataclass, field, replace

import numpy as np

from curbsight.signs.panel import Panel, Symbol, TextLine
from curbsight.vision.clustering import cluster_items
from curbsight.vision.geometry import Rectangle, enclose_points, enclose_rectangles
from curbsight.vision.line_assembly import join_fragments
from curbsight.vision.location import ParkingWordCounter, select_pole_phrases
from curbsight.vision.numerals import attach_numerals
from curbsight.vision.ocr import read_view_boxes
from curbsight.vision.panel_detection import find_panel_rectangles
from curbsight.vision.phrase import Phrase
from curbsight.vision.reading_order import order_elements
from curbsight.vision.rectification import rectify_pole
from curbsight.vision.symbols.detector import SymbolDetector
from curbsight.vision.text_detection import TextBox, TextDetector
from curbsight.vision.text_recognition import TextRecognizer, crop_line

SEARCH_LENGTHS = (640, 1280)
MIN_PHRASE_SCORE = 0.5
MIN_SYMBOL_SCORE = 0.35
DEBUG = {}


@dataclass
class Region:
    rectangle: Rectangle
    boxes: list = field(default_factory=list)
    symbols: list = field(default_factory=list)
    phrases: list = field(default_factory=list)


class PanelExtractor:
    def __init__(self, thread_count: int, count_parking_words: ParkingWordCounter) -> None:
        self._text_detector = TextDetector(thread_count)
        self._recognizer = TextRecognizer(thread_count)
        self._symbol_detector = SymbolDetector(thread_count)
        self._count_parking_words = count_parking_words

    def extract_panels(self, photo) -> list[Panel]:
        DEBUG.clear()
        for length in SEARCH_LENGTHS:
            boxes = self._text_detector.detect_boxes(photo, length / max(640, *photo.shape))
            lines = self._recognizer.read_lines(crop_line(photo, b.corners, b.rectangle.width / b.rectangle.height) for b in boxes)
            phrases = [Phrase(l.text, l.score, b) for l, b in zip(lines, boxes)]
            if seeds := select_pole_phrases(phrases, self._count_parking_words):
                break
        else:
            return []
        view = rectify_pole(photo, seeds)

        def project(p):
            c = view.map_from_photo(p.box.corners)
            return replace(p, box=TextBox(enclose_points((c + np.roll(c, 1, axis=0)) / 2)))

        bounds = Rectangle(0, 0, *view.image.shape[1::-1])
        known = [project(p) for p in phrases if p.score > .8]
        known = [p for p in known if bounds.measure_coverage(p.rectangle) > .8]
        seeds = [project(p) for p in seeds]
        detection = self._symbol_detector.detect_symbols(view.image)
        symbols = [s for s in detection.symbols if s.score >= MIN_SYMBOL_SCORE]
        regions = [Region(r) for r in find_panel_rectangles(detection.panel_map)]
        boxes = self._text_detector.detect_boxes(view.image)
        boxes += [p.box for p in known if sum(b.rectangle.measure_coverage(p.rectangle) for b in boxes if b.rectangle.height < 1.8 * p.rectangle.height) < .6]
        boxes = [b for b in boxes if not any(s.score > .5 and s.rectangle.measure_coverage(b.rectangle) > .5 for s in symbols)]
        orphans = []
        for box in boxes:
            r = box.rectangle
            owners = [g for g in regions if g.rectangle.measure_coverage(r) > .3]
            if not owners:
                orphans.append(box)
            elif len(owners) == 2 and owners[0].rectangle.measure_overlap_x(owners[1].rectangle) < 20:
                for g in owners:
                    g.boxes.append(replace(box, rectangle=r.clip_to_bounds(g.rectangle)))
            else:
                max(owners, key=lambda g: (round(g.rectangle.measure_coverage(r), 1), -g.rectangle.area)).boxes.append(box)
        for c in cluster_items(orphans, lambda a, b: a.rectangle.measure_overlap_x(b.rectangle) > 0 and a.rectangle.measure_overlap_y(b.rectangle) > -.3 * view.line_width):
            regions.append(Region(enclose_rectangles(b.rectangle for b in c), c))
        for s in symbols:
            owners = [g for g in regions if g.rectangle.measure_coverage(s.rectangle) > .3]
            if owners:
                max(owners, key=lambda g: (round(g.rectangle.measure_coverage(s.rectangle), 1), -g.rectangle.area)).symbols.append(s)
        DEBUG.update(view=view, regions=regions, symbols=detection.symbols, map=detection.panel_map)
        regions = [g for g in regions if g.boxes or g.symbols]
        for g in regions:
            ps = read_view_boxes(self._recognizer, view, join_fragments(g.boxes), known)
            ps = [p for p in ps if p.score >= (MIN_PHRASE_SCORE if len(p.text) > 2 else .8)]
            g.phrases = attach_numerals(ps, g.rectangle, view, self._recognizer)
        regions = [g for g in regions if g.phrases or g.symbols]

        def linked(a, b):
            a, b = a.rectangle, b.rectangle
            return a.measure_overlap_x(b) > .3 * min(a.width, b.width) or (a.measure_overlap_x(b) > -.25 * min(a.width, b.width) and a.measure_overlap_y(b) > .5 * min(a.height, b.height))

        pole = max(cluster_items(regions, linked), key=lambda c: sum(self._count_parking_words(p.text) for g in c for p in g.phrases), default=[])
        DEBUG.update(pole=pole)
        return [
            Panel(
                tuple(TextLine(e.text, e.score) if isinstance(e, Phrase) else Symbol(e.kind, e.score) for e in order_elements(g.phrases + g.symbols)),
                view.map_to_box(g.rectangle),
            )
            for g in order_elements(pole)
        ]
