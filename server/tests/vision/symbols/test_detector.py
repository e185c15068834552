from random import Random

import cv2
import numpy as np
import pytest
from PIL import Image

from curbsight.signs.panel import SymbolKind
from curbsight.vision.symbols.detector import SymbolDetector
from training.rendering.arrows import HORIZONTAL_ARROWS
from training.rendering.colors import BLACK, GREEN, SKY_BLUE, WHITE, YELLOW
from training.rendering.degradations import DEGRADATIONS
from training.rendering.layer import center_layers
from training.rendering.pictograms import DIAMETER, render_rectangle, render_ring
from training.rendering.pole import render_pole
from training.rendering.text import render_text

LINES = ["2 HOUR", "PARKING", "8AM - 6PM", "MON - FRI"]
CONFIDENT_SCORE = 0.8
# Brings a rendered plate to the width that the detector expects.
REDUCTION = 2


@pytest.fixture(scope="module")
def detector():
    return SymbolDetector(thread_count=1)


def detect_symbols(detector, photo):
    return detector.detect_symbols(np.asarray(photo.reduce(REDUCTION)))


def get_confident_kinds(detection):
    symbols = sorted(detection.symbols, key=lambda symbol: symbol.rectangle.left)
    return [symbol.kind for symbol in symbols if symbol.score >= CONFIDENT_SCORE]


def count_regions(probability_map):
    label_count, _ = cv2.connectedComponents((probability_map > 0.5).astype(np.uint8))
    return label_count - 1


def paste_layer(photo, layer, detected_x, detected_y):
    left = round(detected_x * REDUCTION - layer.image.width / 2)
    top = round(detected_y * REDUCTION - layer.image.height / 2)
    photo.paste(layer.image, (left, top), layer.image)


@pytest.mark.parametrize("kind", SymbolKind)
def test_detects_each_symbol_kind(detector, kind):
    detection = detect_symbols(detector, render_pole([[*LINES, kind]]))

    assert get_confident_kinds(detection) == [kind]


@pytest.mark.parametrize("degrade_photo", DEGRADATIONS)
@pytest.mark.parametrize("kind", HORIZONTAL_ARROWS)
def test_reads_the_arrow_direction_in_a_degraded_photo(detector, kind, degrade_photo):
    photo = degrade_photo(render_pole([[*LINES, kind]]), Random(1))

    assert get_confident_kinds(detect_symbols(detector, photo)) == [kind]


def test_opposite_arrows_on_adjacent_plates_stay_separate(detector):
    panels = [[*LINES, SymbolKind.LEFT_ARROW], [*LINES, SymbolKind.RIGHT_ARROW]]

    detection = detect_symbols(detector, render_pole(panels, is_side_by_side=True))

    assert get_confident_kinds(detection) == [SymbolKind.LEFT_ARROW, SymbolKind.RIGHT_ARROW]


def test_rectangle_encloses_the_symbol(detector):
    photo = render_pole([["8AM", SymbolKind.NO_PARKING, "6PM"]])

    (symbol,) = detect_symbols(detector, photo).symbols

    rectangle = symbol.rectangle
    actual = np.array([rectangle.center_x, rectangle.center_y, rectangle.width, rectangle.height])
    expected = [photo.width / 2, photo.height / 2, DIAMETER, DIAMETER]
    assert actual * REDUCTION == pytest.approx(expected, abs=DIAMETER / 5)


@pytest.fixture
def bolted_right_arrow(detector):
    photo = render_pole([[*LINES, SymbolKind.RIGHT_ARROW]])
    (arrow,) = detect_symbols(detector, photo).symbols
    bolt = render_rectangle((34, 34), BLACK, radius=17)
    paste_layer(photo, bolt, arrow.rectangle.left, arrow.rectangle.center_y)
    return photo


def test_bolt_at_the_tail_is_not_a_second_arrowhead(detector, bolted_right_arrow):
    (symbol,) = detect_symbols(detector, bolted_right_arrow).symbols

    assert symbol.kind is SymbolKind.RIGHT_ARROW


@pytest.mark.xfail(reason="The classifier scores this arrow below CONFIDENT_SCORE.", strict=True)
def test_bolt_at_the_tail_keeps_the_score_confident(detector, bolted_right_arrow):
    assert get_confident_kinds(detect_symbols(detector, bolted_right_arrow)) == [
        SymbolKind.RIGHT_ARROW
    ]


def test_double_arrow_with_a_covered_head_is_not_confidently_single(detector):
    photo = render_pole([[*LINES, SymbolKind.DOUBLE_ARROW]])
    (arrow,) = detect_symbols(detector, photo).symbols
    sticker = render_rectangle((130, 80), YELLOW)
    paste_layer(photo, sticker, arrow.rectangle.left, arrow.rectangle.center_y)

    (symbol,) = detect_symbols(detector, photo).symbols

    assert symbol.kind is SymbolKind.DOUBLE_ARROW or symbol.score < CONFIDENT_SCORE


def test_letter_p_in_a_green_ring_is_not_a_prohibition(detector):
    photo = render_pole([[SymbolKind.NO_PARKING, *LINES]])
    (original,) = detect_symbols(detector, photo).symbols
    blank = render_rectangle((DIAMETER + 24, DIAMETER + 24), WHITE)
    permission = center_layers([blank, render_ring(GREEN), render_text("P", BLACK, 90, DIAMETER)])
    paste_layer(photo, permission, original.rectangle.center_x, original.rectangle.center_y)

    assert detect_symbols(detector, photo).symbols == ()


def test_dashes_and_letters_are_not_symbols(detector):
    photo = render_pole([["P", "8AM — 6PM", "MON – FRI", "ZONE C"]])

    assert detect_symbols(detector, photo).symbols == ()


@pytest.mark.parametrize("is_side_by_side", [False, True])
def test_adjacent_plates_are_separate_panels(detector, is_side_by_side):
    photo = render_pole([LINES, ["NO PARKING", "ANY TIME"], LINES], is_side_by_side=is_side_by_side)

    assert count_regions(detect_symbols(detector, photo).panel_map) == 3


def test_open_sky_has_no_panel(detector):
    detection = detect_symbols(detector, Image.new("RGB", (900, 2400), SKY_BLUE))

    assert count_regions(detection.panel_map) == 0


@pytest.mark.parametrize(("width", "height"), [(1, 1), (7, 900), (333, 517)])
def test_panel_map_has_the_size_of_the_image(detector, width, height):
    detection = detect_symbols(detector, Image.new("RGB", (width * REDUCTION, height * REDUCTION)))

    assert detection.panel_map.shape == (height, width)
