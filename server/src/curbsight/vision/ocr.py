"""Finds and reads the text in a photo or in a pole's view."""

import re
from collections.abc import Sequence
from dataclasses import replace

from cv2.typing import MatLike

from curbsight.vision.phrase import Phrase
from curbsight.vision.rectification import PoleView
from curbsight.vision.text_detection import TextBox
from curbsight.vision.text_recognition import TextRecognizer, crop_line

STRETCHES = (1.4, 1.0, 1.9)
CERTAIN_SCORE = 0.97
HOPELESS_SCORE = 0.4
MIN_MATCH_COVERAGE = 0.6


def read_view_boxes(recognizer: TextRecognizer, view: PoleView, boxes: Sequence[TextBox], known) -> list[Phrase]:
    readings = {box: [] for box in boxes}
    for box in boxes:
        r = box.rectangle
        for p in known:
            k = p.rectangle
            if p.score >= CERTAIN_SCORE and abs(k.left - r.left) < .3 * r.height and abs(k.right - r.right) < .3 * r.height and min(k.measure_coverage(r), r.measure_coverage(k)) > MIN_MATCH_COVERAGE:
                readings[box].append(replace(p, box=box))
    for stretch in STRETCHES:
        pending = [box for box in boxes if not _is_settled(readings[box])]
        lines = recognizer.read_lines(
            crop_line(view.photo, view.map_to_photo(box.corners), stretch * box.rectangle.width / box.rectangle.height) for box in pending
        )
        for box, line in zip(pending, lines, strict=True):
            readings[box].append(Phrase(line.text, line.score, box))
    return [_choose_reading(readings[box]) for box in boxes]


def _get_digits(phrase: Phrase) -> str:
    return "".join(re.findall(r"[1-9]\d*", phrase.text))


def _is_settled(readings: Sequence[Phrase]) -> bool:
    if not readings:
        return False
    best = max(reading.score for reading in readings)
    digits = {_get_digits(reading) for reading in readings}
    if len(readings) == 1:
        return best < HOPELESS_SCORE or (best >= CERTAIN_SCORE and digits == {""})
    return len(digits) == 1 and best > .9


def _choose_reading(readings: Sequence[Phrase]) -> Phrase:
    digits = [_get_digits(reading) for reading in readings]
    best = max(readings, key=lambda reading: (digits.count(_get_digits(reading)), reading.score))
    if any(len(d) == len(_get_digits(best)) and d != _get_digits(best) for d in digits):
        return replace(best, score=min(best.score, .5))
    return best
