import pytest

from curbsight.parser.pole import MAX_CHARACTER_COUNT, MAX_PANEL_COUNT, parse_panels
from curbsight.signs.panel import Box, SymbolKind
from curbsight.signs.reading import FAILURE_THRESHOLD, WARNING_THRESHOLD, UnreadPanel
from tests.parser.helpers import build_panel, parse_pole

CLEAR_SIGN = "3 HOUR PARKING 9AM-5PM MON-FRI →"
OTHER_SIGNS = ["SPEED LIMIT 35", "NO LEFT TURN 6-8AM", "ONE WAY ←", "EXIT ONLY", "MAPLE AVENUE"]


@pytest.mark.parametrize(
    "text", ["HOUR PARKING 6-8AM", "3PM-7PM SAT", "TOW ZONE XQZV", "XQZV ←", "CLERGY ONLY"]
)
def test_parking_panel_that_is_not_understood_is_listed(text):
    reading = parse_pole(CLEAR_SIGN, text)

    assert (len(reading.rules), len(reading.unread_panels)) == (1, 1)


def test_cut_off_panel_is_listed_with_its_text_and_box():
    box = Box(x=0.2, y=0.9, width=0.4, height=0.1)

    reading = parse_panels([build_panel("NO", "WAITING", box=box, is_cut_off=True)])

    assert reading.unread_panels == (UnreadPanel("NO WAITING", box),)


def test_illegible_panel_gives_a_warning():
    assert parse_panels([build_panel("3P"), build_panel()]).confidence < WARNING_THRESHOLD


@pytest.mark.parametrize("text", OTHER_SIGNS)
def test_sign_about_something_else_is_ignored(text):
    assert parse_pole(CLEAR_SIGN, text) == parse_pole(CLEAR_SIGN)


@pytest.mark.parametrize("text", [*OTHER_SIGNS, "", "1 HOUR PHOTO", "DRY CLEANING", "9AM-5PM"])
def test_text_without_a_rule_fails(text):
    assert parse_pole(text).confidence < FAILURE_THRESHOLD


def test_more_text_than_any_pole_has_fails():
    assert not parse_pole("NO WAITING " * MAX_CHARACTER_COUNT).is_usable


def test_more_rules_than_any_pole_has_fails():
    assert not parse_pole("NO WAITING " + "6-8AM " * 20 + "MAR-JUN " * 20).is_usable


def test_more_panels_than_any_pole_has_fails():
    assert not parse_pole(*["3P"] * (MAX_PANEL_COUNT + 1)).is_usable


def test_pictogram_among_unknown_words_gives_no_rule():
    assert parse_panels([build_panel("LAUNDROMAT", SymbolKind.NO_STOPPING)]).rules == ()
