from curbsight.vision.pole.selection import select_pole_panels, select_pole_phrases
from tests.vision.builders import build_panel, build_phrase


def test_larger_shop_sign_is_not_selected():
    sign = build_phrase("NO PARKING", (400, 400, 500, 420))
    shop = build_phrase("FRESH BAGELS", (0, 200, 900, 350))

    assert select_pole_phrases([shop, sign]) == [sign]


def test_nearer_of_two_poles_is_selected():
    near = build_phrase("NO PARKING", (100, 400, 400, 460))
    far = build_phrase("NO PARKING", (900, 400, 960, 412))

    assert select_pole_phrases([far, near]) == [near]


def test_panels_side_by_side_belong_to_one_pole():
    left = build_panel((0, 0, 200, 400), build_phrase("NO STOPPING"))
    right = build_panel((205, 0, 405, 400), build_phrase("2P"))

    assert set(select_pole_panels([left, right])) == {left, right}


def test_panel_apart_from_the_pole_is_excluded():
    sign = build_panel((0, 0, 200, 400), build_phrase("NO STOPPING 4PM-6PM"))
    poster = build_panel((400, 0, 600, 400), build_phrase("SUNDAY BRUNCH"))

    assert select_pole_panels([poster, sign]) == [sign]
