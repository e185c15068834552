import pytest

from tests.parser.helpers import format_hours, parse_pole, parse_rule


@pytest.mark.parametrize(
    ("text", "expected_condition"),
    [
        ("NO STOPPING DURING SNOW EMERGENCY", "During snow emergency"),
        ("NO PARKING WHEN LIGHTS ARE FLASHING", "When lights are flashing"),
        ("NO PARKING 5PM-11PM GAME DAYS ONLY", "Game days"),
        ("NO PARKING VEHICLES OVER 7 FT HIGH", "Vehicles over 7 ft high"),
        ("NO TRAILER PARKING", "For trailer parking"),
    ],
)
def test_trigger_becomes_the_condition(text, expected_condition):
    assert parse_rule(text).condition == expected_condition


@pytest.mark.parametrize(
    "text",
    [
        "NO PARKING 1AM-5AM OR WHEN FLOODED",
        "NO PARKING WHEN FLOODED AND 1AM-5AM",
        "NO PARKING WHEN FLOODED OR 1AM-5AM",
        "SNOW ROUTE NO PARKING 1AM-5AM",
        "NO PARKING 1AM-5AM MON-FRI DURING EVENTS",
    ],
)
def test_posted_hours_also_apply_without_the_trigger(text):
    rules = parse_pole(text).rules

    assert [format_hours(rule) for rule in rules if rule.condition is None] == ["01:00-05:00"]


@pytest.mark.parametrize(
    "text",
    [
        "NO PARKING WHEN FERRY DOCKS",
        "NO PARKING EXCEPT DURING EVENTS",
        "NO PARKING EVENT VEHICLES ONLY",
    ],
)
def test_ban_stays_unconditional_without_a_known_trigger(text):
    assert parse_rule(text).condition is None


@pytest.mark.parametrize(
    ("text", "expected_exception"),
    [
        ("NO STOPPING EXCEPT LOCAL BUSES", "Except local buses"),
        ("NO PARKING COUNCIL VEHICLES EXCEPTED", "Except council vehicles"),
        ("3P RESIDENTS EXCEPTED", "Except permit holders"),
    ],
)
def test_exemption_is_worded_for_the_driver(text, expected_exception):
    assert parse_rule(text).exceptions == (expected_exception,)
