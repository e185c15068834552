from curbsight.vision.panels.omissions import find_lost_text, is_illegible
from tests.vision.builders import build_panel, build_phrase

PANEL_EDGES = (0, 0, 200, 300)


def test_panel_of_garbled_lines_is_illegible():
    phrases = [build_phrase(text, score=0.6) for text in ("HCXALP", "DAOQ CM")]

    assert is_illegible(build_panel(PANEL_EDGES, *phrases))


def test_clear_panel_about_something_else_is_legible():
    assert not is_illegible(build_panel(PANEL_EDGES, build_phrase("BIKE"), build_phrase("ROUTE")))


def test_parking_text_outside_every_panel_is_lost():
    phrase = build_phrase("4PM-6PM", (0, 500, 200, 540))

    assert find_lost_text([phrase], [build_panel(PANEL_EDGES)]) == phrase.rectangle


def test_parking_text_on_a_panel_is_not_lost():
    assert find_lost_text([build_phrase("4PM-6PM")], [build_panel(PANEL_EDGES)]) is None
