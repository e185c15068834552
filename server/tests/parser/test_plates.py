import pytest

from curbsight.parser.pole import parse_panels
from curbsight.signs.panel import Box, SymbolKind
from curbsight.signs.rule import RuleKind, Side
from tests.parser.helpers import build_panel, format_hours, parse_pole, parse_rule

TOP_LEFT_BOX = Box(x=0, y=0, width=0.5, height=0.5)
TOP_RIGHT_BOX = Box(x=0.5, y=0, width=0.5, height=0.5)
BOTTOM_LEFT_BOX = Box(x=0, y=0.5, width=0.5, height=0.25)


def test_rule_carries_the_text_and_box_of_its_panel():
    (rule,) = parse_panels([build_panel("No Parking", "1am-5am", box=TOP_RIGHT_BOX)]).rules

    assert (rule.raw_text, rule.box) == ("No Parking 1am-5am", TOP_RIGHT_BOX)


@pytest.mark.parametrize(
    "panel_texts", [("TOW-AWAY ZONE", "NO STOPPING 3-7PM"), ("NO STOPPING 3-7PM", "TOW-AWAY ZONE")]
)
def test_tow_away_plate_is_no_rule_of_its_own(panel_texts):
    assert format_hours(parse_rule(*panel_texts)) == "15:00-19:00"


def test_arrow_plate_gives_the_side_of_the_sign_above():
    reading = parse_pole("NO STOPPING 3-7PM", "3P 9AM-3PM", "←")

    assert [rule.side for rule in reading.rules] == [Side.BOTH, Side.LEFT]


@pytest.mark.parametrize("text", ["ONE WAY ←", "MUSEUM ←"])
def test_arrow_of_another_sign_gives_no_side(text):
    assert parse_rule("NO WAITING", text).side is Side.BOTH


def test_exemption_plate_modifies_the_sign_above():
    assert parse_rule("3P 9AM-3PM", "EXCEPT ZONE 61 PERMITS").permit_zones == ("61",)


def test_hours_plate_modifies_the_sign_above():
    assert format_hours(parse_rule("3 HOUR PARKING", "9AM-3PM")) == "09:00-15:00"


@pytest.mark.parametrize(
    "text", ["SCHOOL ZONE 7AM-4PM", "RECYCLING TUESDAY", "SCHOOL WHEN FLASHING"]
)
def test_schedule_of_another_subject_does_not_narrow_the_ban_above(text):
    assert parse_rule("NO WAITING", text) == parse_rule("NO WAITING")


def test_lone_ban_joins_the_reason_below_it():
    assert parse_rule("NO PARKING", "STREET SWEEPING FRI 1-3PM").kind is RuleKind.STREET_CLEANING


def test_plate_modifies_the_sign_in_its_own_column():
    panels = [
        build_panel("NO STOPPING 3-7PM", box=TOP_LEFT_BOX),
        build_panel("3P 9AM-3PM", box=TOP_RIGHT_BOX),
        build_panel(SymbolKind.LEFT_ARROW, box=BOTTOM_LEFT_BOX),
    ]

    assert [rule.side for rule in parse_panels(panels).rules] == [Side.LEFT, Side.BOTH]


def test_box_covers_the_sign_and_its_plate():
    panels = [build_panel("3P", box=TOP_LEFT_BOX), build_panel("9AM-3PM", box=BOTTOM_LEFT_BOX)]

    assert parse_panels(panels).rules[0].box == Box(x=0, y=0, width=0.5, height=0.75)


def test_weight_limit_is_no_condition_of_the_ban_above():
    assert parse_rule("NO PARKING", "TRUCKS OVER 3 TONS PROHIBITED").condition is None


def test_ban_with_a_lost_no_does_not_give_its_hours_to_the_limit_above():
    assert format_hours(parse_rule("3 HOUR PARKING", "PARKING 3-7PM")) == "00:00-24:00"


def test_payment_plate_adds_nothing_to_a_meter():
    assert format_hours(parse_rule("3P METER 9AM-3PM", "PAY BY PHONE ZONE 4410")) == "09:00-15:00"


def test_payment_plate_makes_a_limit_a_meter():
    assert parse_rule("3 HOUR PARKING 9AM-3PM", "PAY AT KIOSK").kind is RuleKind.METER


def test_payment_plate_beside_a_ban_is_a_meter():
    reading = parse_pole("NO STOPPING 3-7PM", "PAY AT KIOSK")

    assert [rule.kind for rule in reading.rules] == [RuleKind.NO_STOPPING, RuleKind.METER]


def test_payment_heading_covers_every_limit_below_it():
    reading = parse_pole("PAY TO PARK 1 HOUR LIMIT 9AM-3PM 3 HOUR LIMIT 3PM-9PM")

    assert [rule.kind for rule in reading.rules] == [RuleKind.METER, RuleKind.METER]


def test_meter_sign_without_hours_is_not_a_payment_plate():
    reading = parse_pole("3P METER 9AM-3PM", "METERED PARKING")

    assert [format_hours(rule) for rule in reading.rules] == ["09:00-15:00", "00:00-24:00"]
