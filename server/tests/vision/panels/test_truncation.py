from curbsight.vision.panels.truncation import is_cut_off
from tests.vision.builders import build_blank_image, build_identity_view, build_panel, build_phrase

VIEW = build_identity_view(build_blank_image(400, 400))
SIGN = build_panel((100, 65, 300, 365), build_phrase("NO PARKING", (110, 80, 290, 120)))


def test_sign_inside_the_photo_is_whole():
    assert not is_cut_off(SIGN, [SIGN], VIEW)


def test_sign_that_fills_the_photo_is_whole():
    sign = build_panel((-5, -5, 405, 405), build_phrase("NO PARKING", (40, 40, 360, 120)))

    assert not is_cut_off(sign, [sign], VIEW)


def test_sign_whose_text_crosses_the_edge_is_cut_off():
    sign = build_panel((100, 200, 300, 405), build_phrase("8AM-6PM", (110, 380, 290, 420)))

    assert is_cut_off(sign, [sign], VIEW)


def test_sign_whose_last_line_touches_the_bottom_edge_is_cut_off():
    sign = build_panel((100, 200, 300, 398), build_phrase("7AM-9AM", (110, 355, 290, 395)))

    assert is_cut_off(sign, [sign], VIEW)


def test_sign_whose_lines_end_at_the_side_edge_is_cut_off():
    sign = build_panel((250, 100, 405, 300), build_phrase("MON & TH", (260, 150, 405, 190)))

    assert is_cut_off(sign, [sign], VIEW)


def test_end_of_a_plate_above_the_sign_is_cut_off():
    plate_end = build_panel((100, -5, 300, 60))

    assert is_cut_off(plate_end, [plate_end, SIGN], VIEW)


def test_side_of_a_plate_next_to_the_sign_is_cut_off():
    plate_side = build_panel((-5, 65, 95, 365))

    assert is_cut_off(plate_side, [plate_side, SIGN], VIEW)
