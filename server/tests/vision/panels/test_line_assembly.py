import pytest

from curbsight.vision.geometry import Rectangle, TextBox
from curbsight.vision.panels.line_assembly import join_fragments
from tests.vision.builders import build_blank_image


@pytest.fixture
def image():
    return build_blank_image(300, 200)


def build_boxes(*box_edges):
    return [TextBox(Rectangle(*edges)) for edges in box_edges]


def test_words_of_one_line_are_joined(image):
    boxes = build_boxes((20, 50, 120, 80), (150, 50, 250, 80))

    assert join_fragments(boxes, image) == build_boxes((20, 50, 250, 80))


def test_small_suffix_is_joined_to_its_digits(image):
    boxes = build_boxes((20, 50, 120, 100), (120, 75, 150, 100))

    assert join_fragments(boxes, image) == build_boxes((20, 50, 150, 100))


def test_ruled_line_separates_two_columns(image):
    image[20:150, 134:137] = 0
    boxes = build_boxes((20, 50, 120, 80), (150, 50, 250, 80))

    assert join_fragments(boxes, image) == boxes


def test_two_lines_beside_a_tall_numeral_stay_separate(image):
    boxes = build_boxes((20, 50, 70, 120), (80, 48, 180, 72), (80, 68, 250, 120))

    assert set(join_fragments(boxes, image)) == set(boxes)
