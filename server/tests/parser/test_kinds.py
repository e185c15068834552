import pytest

from curbsight.parser.pole import parse_panels
from curbsight.signs.panel import SymbolKind
from curbsight.signs.rule import RuleKind
from tests.parser.helpers import build_panel, parse_rule


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("NO PARKING THIS SIDE OF STREET", RuleKind.NO_PARKING),
        ("Parking prohibited", RuleKind.NO_PARKING),
        ("No waiting", RuleKind.NO_PARKING),
        ("DO NOT BLOCK GATE", RuleKind.NO_PARKING),
        ("FIRE ROUTE", RuleKind.NO_PARKING),
        ("NO STOPPING BETWEEN SIGNS", RuleKind.NO_STOPPING),
        ("NO STANDING OR PARKING", RuleKind.NO_STOPPING),
        ("RED ROUTE CLEARWAY", RuleKind.NO_STOPPING),
        ("STREET SWEEPING FRI 1PM-4PM", RuleKind.STREET_CLEANING),
        ("NO PARKING FRI 1PM-4PM FOR STREET CLEANING", RuleKind.STREET_CLEANING),
        ("TOW-AWAY 3PM-7PM", RuleKind.TOW_AWAY),
        ("Goods vehicles loading only", RuleKind.LOADING),
        ("STUDENT DROP-OFF ZONE", RuleKind.LOADING),
        ("10 MINUTE PASSENGER ZONE", RuleKind.LOADING),
        ("NO STANDING EXCEPT DELIVERY VEHICLES", RuleKind.LOADING),
        ("3 HR PARKING", RuleKind.TIME_LIMIT),
        ("PAID PARKING 9AM-9PM", RuleKind.METER),
        ("Pay & display", RuleKind.METER),
        ("METERED PARKING ONLY", RuleKind.METER),
        ("8P TICKET", RuleKind.METER),
        ("4 HMP", RuleKind.METER),
        ("3 HOUR PARKING 9AM-5PM PAY AT KIOSK", RuleKind.METER),
        ("PARKING FOR RESIDENTS ONLY", RuleKind.PERMIT),
        ("NO PARKING WITHOUT PERMIT", RuleKind.PERMIT),
        ("HEAD-IN 45 DEGREE PARKING ONLY", RuleKind.OTHER),
        ("UNRESTRICTED PARKING", RuleKind.OTHER),
    ],
)
def test_wording_gives_kind(text, expected_kind):
    assert parse_rule(text).kind is expected_kind


@pytest.mark.parametrize(
    "text",
    [
        "SHUTTLE BUS STOP",
        "LIMOUSINE STAND",
        "RESERVED PARKING\nVAN ACCESSIBLE",
        "HANDICAPPED PERMIT REQUIRED",
        "4 HOUR EV CHARGING",
        "PARKING FOR STAFF",
        "COACH ZONE 20 MINUTE LIMIT",
        "HARBORMASTER VEHICLES ONLY",
    ],
)
def test_reserved_space_prohibits_parking_without_a_limit(text):
    rule = parse_rule(text)

    assert (rule.kind, rule.max_minutes) == (RuleKind.NO_PARKING, None)


@pytest.mark.parametrize(
    ("pictogram", "expected_kind"),
    [
        (SymbolKind.NO_PARKING, RuleKind.NO_PARKING),
        (SymbolKind.NO_STOPPING, RuleKind.NO_STOPPING),
        (SymbolKind.WHEELCHAIR, RuleKind.NO_PARKING),
        (SymbolKind.BROOM, RuleKind.STREET_CLEANING),
    ],
)
def test_pictogram_gives_kind(pictogram, expected_kind):
    (rule,) = parse_panels([build_panel(pictogram, "WED 1PM-3PM")]).rules

    assert rule.kind is expected_kind


@pytest.mark.parametrize(
    ("text", "expected_minutes"),
    [
        ("3 HR PARKING", 180),
        ("3-HOUR LIMIT", 180),
        ("THREE HOUR PARKING ONLY", 180),
        ("90 MIN PARKING", 90),
        ("HALF HOUR PARKING", 30),
        (".5 HOUR PARKING", 30),
        ("Max stay 2.5 hours", 150),
        ("24 HOUR LIMIT", 1440),
        ("5P", 300),
        ("3/4 P", 45),
        ("1½P", 90),
        ("P20", 20),
        ("P 5 MINUTE", 5),
        ("20 MMP", 20),
        ("P 3 hours No return within 1 hour", 180),
        ("3 HOUR METER 50 CENTS PER 20 MINUTES", 180),
        ("3P 1/2P FREE METER", 180),
    ],
)
def test_wording_gives_limit(text, expected_minutes):
    assert parse_rule(text).max_minutes == expected_minutes
