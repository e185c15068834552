import pytest

from curbsight.signs.rule import ALL_DAYS, RuleKind, Side
from tests.parser.helpers import MONDAY_TO_FRIDAY, format_hours, parse_pole, parse_rule


def describe_rules(text):
    return [(rule.kind, rule.max_minutes, format_hours(rule)) for rule in parse_pole(text).rules]


def test_new_heading_takes_the_hours_after_it():
    assert describe_rules("NO STOPPING 6-8AM 3 HOUR PARKING 8AM-5PM") == [
        (RuleKind.NO_STOPPING, None, "06:00-08:00"),
        (RuleKind.TIME_LIMIT, 180, "08:00-17:00"),
    ]


def test_tow_away_hours_are_not_those_of_the_limit_above():
    assert describe_rules("3 HOUR PARKING 8AM-3PM TOW-AWAY 3-7PM") == [
        (RuleKind.TIME_LIMIT, 180, "08:00-15:00"),
        (RuleKind.TOW_AWAY, None, "15:00-19:00"),
    ]


def test_conditional_tow_away_leaves_the_rule_above_unconditional():
    rules = parse_pole("PERMIT PARKING ONLY TOW ZONE DURING SNOW EMERGENCY").rules

    assert [rule.condition for rule in rules] == [None, "During snow emergency"]


def test_ban_at_any_time_does_not_take_the_days_of_the_next_heading():
    rules = parse_pole("NO PARKING ANY TIME NO STOPPING WEEKDAYS").rules

    assert [rule.days for rule in rules] == [ALL_DAYS, MONDAY_TO_FRIDAY]


def test_hours_may_stand_above_their_headings():
    assert describe_rules("6-8AM NO STOPPING 8AM-5PM METERED PARKING 3 HR LIMIT") == [
        (RuleKind.NO_STOPPING, None, "06:00-08:00"),
        (RuleKind.METER, 180, "08:00-17:00"),
    ]


def test_loading_zone_keeps_the_limit_below_its_hours():
    assert describe_rules("LOADING ZONE 6-8AM 20 MINUTE LIMIT 3 HOUR PARKING 8AM-5PM") == [
        (RuleKind.LOADING, None, "06:00-08:00"),
        (RuleKind.TIME_LIMIT, 180, "08:00-17:00"),
    ]


def test_ban_keeps_the_reason_below_its_hours():
    assert describe_rules("NO PARKING 6-8AM FRI STREET SWEEPING 3 HOUR PARKING 8AM-5PM") == [
        (RuleKind.STREET_CLEANING, None, "06:00-08:00"),
        (RuleKind.TIME_LIMIT, 180, "08:00-17:00"),
    ]


def test_limit_does_not_take_the_hours_of_the_ban_below_it():
    assert describe_rules("3 HOUR PARKING NO PARKING 1-5AM") == [
        (RuleKind.TIME_LIMIT, 180, "00:00-24:00"),
        (RuleKind.NO_PARKING, None, "01:00-05:00"),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "PERMIT PARKING ONLY\nNO PARKING STREET SWEEPING FRI 6-8AM",
        "NO PARKING STREET SWEEPING FRI 6-8AM\nPERMIT PARKING ONLY",
        "NO PARKING DURING SNOW EMERGENCY\nPERMIT PARKING ONLY",
    ],
)
def test_permit_sign_keeps_its_own_rule_in_a_merged_panel(text):
    assert (RuleKind.PERMIT, None, "00:00-24:00") in describe_rules(text)


def test_condition_with_its_own_hours_repeats_the_ban():
    rules = parse_pole("NO PARKING 1-5AM\nDURING SNOW EMERGENCY 9AM-5PM").rules

    assert [(rule.condition, format_hours(rule)) for rule in rules] == [
        (None, "01:00-05:00"),
        ("During snow emergency", "09:00-17:00"),
    ]


def test_heading_between_hours_and_days_does_not_split_them():
    rule = parse_rule("NO PARKING 6-8AM STREET SWEEPING MON-FRI")

    assert (rule.days, format_hours(rule)) == (MONDAY_TO_FRIDAY, "06:00-08:00")


@pytest.mark.parametrize(
    "text", ["NO LEFT TURN 6-8AM\nNO PARKING", "NO PARKING\nNO LEFT TURN 6-8AM"]
)
def test_ban_does_not_take_the_hours_of_a_traffic_sign(text):
    assert format_hours(parse_rule(text)) == "00:00-24:00"


def test_arrows_divide_two_signs_in_one_panel():
    rules = parse_pole("NO STOPPING\n←\nLOADING ZONE 6-8AM\n→").rules

    assert [(rule.side, format_hours(rule)) for rule in rules] == [
        (Side.LEFT, "00:00-24:00"),
        (Side.RIGHT, "06:00-08:00"),
    ]


@pytest.mark.parametrize(
    ("text", "expected_side"),
    [
        ("NO WAITING", Side.BOTH),
        ("NO WAITING ←", Side.LEFT),
        ("→ NO WAITING", Side.RIGHT),
        ("NO WAITING ↔", Side.BOTH),
        ("NO WAITING ← TUE →", Side.BOTH),
    ],
)
def test_arrows_give_side(text, expected_side):
    assert parse_rule(text).side is expected_side
