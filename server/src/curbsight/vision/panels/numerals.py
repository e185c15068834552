"""Finds the number of a time limit, which signs print large and apart from its unit.

The text detector may give such a number a box of its own, join it to the wrong line
("HOUR" above "2 PARKING") or miss it.
"""

import re
from collections.abc import Sequence
from dataclasses import replace

from curbsight.vision.content import DOUBTFUL_SCORE, Phrase
from curbsight.vision.geometry import Rectangle, TextBox
from curbsight.vision.ocr.engine import OcrEngine
from curbsight.vision.pole.rectification import PoleView

# A bolt in front of the unit may read as one character.
BARE_UNIT_PATTERN = re.compile(r"\D?(?=HOU[^S]|HR|MIN(?!I))")
NUMERAL_PATTERN = re.compile(r"(?P<number>[1-9]\d?)\s*(?P<trailing_text>PARK.*|METER.*|)")
# The unit is right of the panel's center by at least this many panel widths if a number is
# printed beside it. A centered unit has its number on the line above.
MIN_UNIT_OFFSET = 0.05
# In panel widths; keeps the border, which reads as 1, out of the search.
BORDER_WIDTH = 0.05
# A numeral is one, two or three lines tall. In heights of the unit's box.
NUMERAL_HEIGHTS = (1.3, 2, 2.8)


def attach_numerals(
    engine: OcrEngine, view: PoleView, panel: Rectangle, phrases: Sequence[Phrase]
) -> list[Phrase]:
    """Return `phrases` with a number at the start of each one that starts with a time unit."""
    attached = list(phrases)
    for unit in [phrase for phrase in phrases if BARE_UNIT_PATTERN.match(phrase.text)]:
        neighbors = [
            phrase for phrase in attached if _precedes_unit(phrase.rectangle, unit.rectangle)
        ]
        matches = _match_numerals(neighbors) or _match_numerals(
            [
                phrase
                for phrase in engine.read_boxes(view, _list_search_boxes(panel, unit, phrases))
                if phrase.score > DOUBTFUL_SCORE
            ]
        )
        if matches:
            numeral = max(matches, key=lambda phrase: phrase.score)
            trailing_texts = [match["trailing_text"] for match in matches.values()]
            unit_text = BARE_UNIT_PATTERN.sub("", unit.text, count=1)
            text = " ".join([matches[numeral]["number"], unit_text, *trailing_texts]).strip()
            attached = [phrase for phrase in attached if phrase != unit and phrase not in matches]
            attached.append(replace(unit, text=text, score=min(unit.score, numeral.score)))
    return attached


def _match_numerals(phrases: Sequence[Phrase]) -> dict[Phrase, re.Match[str]]:
    return {
        phrase: match for phrase in phrases if (match := NUMERAL_PATTERN.fullmatch(phrase.text))
    }


def _precedes_unit(candidate: Rectangle, unit: Rectangle) -> bool:
    """Return whether `candidate` is left of `unit` or directly above it."""
    return (
        candidate.left < unit.center_x
        and candidate.top < unit.bottom
        and candidate.bottom > unit.top - unit.height / 2
    )


def _list_search_boxes(panel: Rectangle, unit: Phrase, phrases: Sequence[Phrase]) -> list[TextBox]:
    """Return boxes of each NUMERAL_HEIGHTS that fill the free space left of `unit`."""
    anchor = unit.rectangle
    left = panel.left + BORDER_WIDTH * panel.width
    if anchor.center_x - panel.center_x < MIN_UNIT_OFFSET * panel.width or anchor.left <= left:
        return []
    boxes = []
    for height in NUMERAL_HEIGHTS:
        space = Rectangle(left, anchor.top, anchor.left, anchor.top + height * anchor.height)
        # The space ends at the unit, or at a longer line below it.
        right = min(
            phrase.rectangle.left
            for phrase in phrases
            if phrase.rectangle.left > space.center_x
            and space.measure_overlap_y(phrase.rectangle) > 0
        )
        boxes.append(TextBox(replace(space, right=right)))
    return boxes
