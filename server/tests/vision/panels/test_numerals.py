import numpy as np
import pytest
from PIL import Image, ImageDraw

from curbsight.parser.relevance import count_parking_words
from curbsight.vision.geometry import Rectangle
from curbsight.vision.ocr.engine import OcrEngine
from curbsight.vision.panels.numerals import attach_numerals
from tests.vision.builders import build_identity_view, build_phrase, list_texts

PANEL = Rectangle(0, 0, 240, 200)
UNIT = build_phrase("HOUR", (100, 15, 220, 55))


@pytest.fixture(scope="module")
def engine():
    return OcrEngine(1, count_parking_words)


def draw_view(numeral=""):
    image = Image.new("RGB", (240, 200), "white")
    ImageDraw.Draw(image).text((55, 55), numeral, fill="green", anchor="mm", font_size=90)
    return build_identity_view(np.asarray(image))


def test_numeral_in_its_own_box_joins_its_unit(engine):
    phrases = [UNIT, build_phrase("2", (20, 15, 90, 95))]

    assert list_texts(attach_numerals(engine, draw_view(), PANEL, phrases)) == ["2 HOUR"]


def test_numeral_read_with_the_next_line_moves_to_its_unit(engine):
    phrases = [UNIT, build_phrase("2PARKING", (20, 15, 230, 95))]

    assert list_texts(attach_numerals(engine, draw_view(), PANEL, phrases)) == ["2 HOUR PARKING"]


def test_undetected_numeral_is_read_from_the_space_beside_its_unit(engine):
    assert list_texts(attach_numerals(engine, draw_view("4"), PANEL, [UNIT])) == ["4 HOUR"]


def test_blank_space_beside_a_unit_gives_no_numeral(engine):
    assert list_texts(attach_numerals(engine, draw_view(), PANEL, [UNIT])) == ["HOUR"]
