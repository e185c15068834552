"""Finds the number of a time limit, which signs print large and apart from its unit."""

import re
from dataclasses import replace

from curbsight.vision.geometry import Rectangle
from curbsight.vision.text_recognition import crop_line

BARE_UNIT = re.compile(r"\W*(HOUR|HR|MIN)")
LEADING_NUMBER = re.compile(r"(\d{1,3})(?![\d:.]| ?[AP]\.?M)\s*(.*)")


def attach_numerals(phrases, panel, view, recognizer):
    phrases = list(phrases)
    for unit in [p for p in phrases if BARE_UNIT.match(p.text)]:
        u = unit.rectangle
        near = [p for p in phrases if p is not unit and p.rectangle.left < u.center_x and p.rectangle.top < u.bottom and p.rectangle.measure_overlap_y(u) > -.5 * u.height and LEADING_NUMBER.match(p.text)
                and (p.text.isdigit() or (p.rectangle.left < u.left - u.height and "PARK" in p.text))]
        if near:
            source = max(near, key=lambda p: p.rectangle.height)
            number, rest = LEADING_NUMBER.match(source.text).groups()
            phrases.remove(source)
            if rest:
                phrases.append(replace(source, text=rest, box=replace(source.box, rectangle=replace(source.rectangle, top=min(u.center_y, source.rectangle.center_y)))))
            score = source.score
        else:
            if u.left - panel.left < .2 * panel.width:
                continue
            left = max(panel.left + .05 * panel.width, u.left - 4 * u.height)
            rs = []
            for k in (1.3, 2, 2.8):
                r = Rectangle(left, u.top - .1 * u.height, u.left, u.top + k * u.height)
                right = min(p.rectangle.left for p in phrases if p is unit or (p.rectangle.left > r.center_x and r.measure_overlap_y(p.rectangle) > 0))
                rs.append(replace(r, right=right))
            lines = recognizer.read_lines(crop_line(view.photo, view.map_to_photo(r.corners), r.width / r.height) for r in rs)
            lines = [l for l in lines if l.text.isdigit()]
            if not lines:
                continue
            best = max(lines, key=lambda l: l.score)
            number, score = best.text, best.score
        phrases[phrases.index(unit)] = replace(unit, text=f"{number} {unit.text}", score=min(score, unit.score))
    return phrases
