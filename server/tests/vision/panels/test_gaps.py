from curbsight.vision.geometry import Rectangle
from curbsight.vision.panels.gaps import find_printed_gaps
from tests.vision.builders import build_blank_image

PANEL = Rectangle(0, 0, 200, 200)
HEADING = Rectangle(10, 10, 190, 100)


def draw_strokes(top, bottom):
    image = build_blank_image(200, 200)
    image[top:bottom, 40:160:8] = 0
    return image


def test_print_below_the_known_content_is_a_gap():
    gaps = find_printed_gaps(draw_strokes(140, 150), PANEL, [HEADING])

    assert gaps == [Rectangle(0, 100, 200, 200)]


def test_blank_band_is_no_gap():
    assert find_printed_gaps(draw_strokes(30, 80), PANEL, [HEADING]) == []
