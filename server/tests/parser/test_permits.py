import pytest

from curbsight.signs.rule import RuleKind
from tests.parser.helpers import format_hours, parse_pole, parse_rule


@pytest.mark.parametrize(
    ("text", "expected_zones"),
    [
        ("EXCEPT PERMIT S", ("S",)),
        ("EXCEPT WITH K PERMIT", ("K",)),
        ("EXCEPT ZONE 61 PERMITS", ("61",)),
        ("DISTRICT NO. 112 PERMITS EXEMPT", ("112",)),
        ("RESIDENTS EXCEPTED AREA C7", ("C7",)),
        ("EXCEPT AREA A OR J PERMITS", ("A", "J")),
        ("EXCEPT GREEN PERMIT HOLDERS", ("GREEN",)),
    ],
)
def test_exemption_keeps_the_limit_and_names_its_zones(text, expected_zones):
    rule = parse_rule(f"3 HOUR PARKING 9AM-5PM {text}")

    assert (rule.kind, rule.max_minutes, rule.permit_zones) == (
        RuleKind.PERMIT,
        180,
        expected_zones,
    )


@pytest.mark.parametrize(
    "text", ["PERMIT S ONLY", "NO PARKING EXCEPT ZONE S PERMIT", "3 HOUR PARKING PERMIT S REQUIRED"]
)
def test_permit_only_space_has_no_visitor_limit(text):
    rule = parse_rule(text)

    assert (rule.kind, rule.max_minutes, rule.permit_zones) == (RuleKind.PERMIT, None, ("S",))


@pytest.mark.parametrize(
    "text", ["9am-5pm Permit holders K or 3 hours", "Permit holders K only 9am-5pm or 3 hours"]
)
def test_shared_bay_limits_drivers_without_a_permit(text):
    rule = parse_rule(text)

    assert (rule.max_minutes, rule.permit_zones) == (180, ("K",))


def test_meter_with_an_exemption_stays_a_meter():
    rule = parse_rule("3P METER EXCEPT AREA 61 PERMITS")

    assert (rule.kind, rule.permit_zones) == (RuleKind.METER, ("61",))


def test_first_line_names_a_neighborhood_zone():
    assert parse_rule("North Harbor\nResident Permit Parking Only").permit_zones == (
        "North Harbor",
    )


def test_payment_zone_exempts_nobody():
    assert parse_rule("3 HOUR METER 9AM-5PM ZONE 61").permit_zones == ()


def test_zone_permit_does_not_open_a_car_share_space():
    assert parse_rule("NO PARKING EXCEPT CAR SHARE PERMIT ZONE 61").permit_zones == ()


def test_hours_after_zone_are_not_its_name():
    rule = parse_rule("PERMIT ZONE 9-5PM")

    assert (rule.permit_zones, format_hours(rule)) == ((), "09:00-17:00")


def test_exemption_covers_the_overnight_ban_that_completes_the_limit():
    reading = parse_pole("NO PARKING 5PM-9AM", "3 HR PARKING 9AM-5PM", "DISTRICT 61 PERMITS EXEMPT")

    assert [rule.permit_zones for rule in reading.rules] == [("61",), ("61",)]


def test_exemption_does_not_cover_an_unrelated_ban():
    reading = parse_pole("NO PARKING 1AM-5AM", "3 HR PARKING 9AM-5PM", "DISTRICT 61 PERMITS EXEMPT")

    assert [rule.permit_zones for rule in reading.rules] == [(), ("61",)]


def test_exemption_covers_the_ban_from_which_the_limit_is_excepted():
    reading = parse_pole("NO PARKING EXCEPT 3 HR PARKING 9AM-5PM DISTRICT 61 PERMITS EXEMPT")

    assert {rule.permit_zones for rule in reading.rules} == {("61",)}


@pytest.mark.parametrize("text", ["ZONE 61 PERMITS NOT VALID", "INCLUDING ZONE 61 PERMIT HOLDERS"])
def test_denied_exemption_exempts_nobody(text):
    assert parse_rule(f"NO PARKING 1-5AM {text}").permit_zones == ()
