import pytest

from curbsight.signs.rule import ALL_DAYS, RuleKind, Side
from tests.parser.helpers import MONDAY_TO_FRIDAY, WEEKEND, format_hours, list_windows, parse_pole


def parse_bans(*panel_texts):
    return [rule for rule in parse_pole(*panel_texts).rules if rule.kind is RuleKind.NO_PARKING]


@pytest.mark.parametrize(
    "text",
    [
        "3P 9AM-5PM MON-FRI NO PARKING ALL OTHER TIMES",
        "3P 9AM-5PM MON-FRI OTHER TIMES NO PARKING",
        "3P 9AM-5PM MON-FRI\n\nNO PARKING AT OTHER TIMES",
        "NO PARKING AT ANY TIME EXCEPT 3 HR PARKING 9AM-5PM MON-FRI",
    ],
)
def test_other_times_are_those_left_uncovered(text):
    assert list_windows(parse_bans(text)) == [
        (WEEKEND, "00:00-24:00"),
        (MONDAY_TO_FRIDAY, "00:00-09:00"),
        (MONDAY_TO_FRIDAY, "17:00-24:00"),
    ]


def test_overnight_window_covers_the_next_morning():
    bans = parse_bans("3P 9PM-5AM NO PARKING OTHER TIMES")

    assert list_windows(bans) == [(ALL_DAYS, "05:00-21:00")]


def test_seasonal_window_does_not_lift_the_ban():
    bans = parse_bans("3P 9AM-5PM JUN-AUG NO PARKING OTHER TIMES")

    assert list_windows(bans) == [(ALL_DAYS, "00:00-24:00")]


def test_each_side_has_its_own_other_times():
    bans = parse_bans("3P MIDNIGHT-5PM ←", "3P MIDNIGHT-9PM →", "NO PARKING OTHER TIMES ↔")

    assert [(rule.side, format_hours(rule)) for rule in bans] == [
        (Side.LEFT, "17:00-24:00"),
        (Side.RIGHT, "21:00-24:00"),
    ]
