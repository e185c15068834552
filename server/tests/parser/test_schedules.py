import pytest

from curbsight.signs.rule import ALL_DAYS, RuleKind
from tests.parser.helpers import (
    FRIDAY,
    MONDAY,
    MONDAY_TO_FRIDAY,
    MONDAY_TO_SATURDAY,
    SATURDAY,
    SUNDAY,
    WEEKEND,
    format_hours,
    list_windows,
    parse_pole,
    parse_rule,
)


@pytest.mark.parametrize(
    "text",
    [
        "NO STOPPING 6-8AM 3-5PM MON-FRI 1-2PM SAT",
        "NO STOPPING MON-FRI 6-8AM & 3-5PM SAT 1-2PM",
    ],
)
def test_hours_pair_with_their_own_days(text):
    assert list_windows(parse_pole(text).rules) == [
        (MONDAY_TO_FRIDAY, "06:00-08:00"),
        (MONDAY_TO_FRIDAY, "15:00-17:00"),
        ((SATURDAY,), "13:00-14:00"),
    ]


@pytest.mark.parametrize(
    "text", ["NO PARKING JUN-AUG FRI 5-9PM SAT 1-9PM", "NO PARKING FRI 5-9PM SAT 1-9PM JUN-AUG"]
)
def test_season_above_or_below_applies_to_every_window(text):
    assert [rule.start_date for rule in parse_pole(text).rules] == ["06-01", "06-01"]


def test_hours_pair_with_their_own_seasons():
    rules = parse_pole("3P 7AM-9PM JUN-AUG 9AM-5PM SEP-MAY").rules

    assert [(rule.start_date, format_hours(rule)) for rule in rules] == [
        ("06-01", "07:00-21:00"),
        ("09-01", "09:00-17:00"),
    ]


def test_each_weekday_keeps_its_own_week_of_month():
    rules = parse_pole("NO PARKING 1ST MONDAY & 3RD FRIDAY 1-3PM").rules

    assert [(rule.weeks_of_month, rule.days) for rule in rules] == [
        ((1,), (MONDAY,)),
        ((3,), (FRIDAY,)),
    ]


@pytest.mark.parametrize("text", ["9PM FRI TO 5AM MON", "FRIDAY 9PM - MONDAY 5AM"])
def test_span_covers_the_days_between_its_ends(text):
    assert list_windows(parse_pole(f"NO PARKING {text}").rules) == [
        ((FRIDAY,), "21:00-24:00"),
        (WEEKEND, "00:00-24:00"),
        ((MONDAY,), "00:00-05:00"),
    ]


@pytest.mark.parametrize("text", ["NO PARKING EXCEPT 10AM-3PM", "PARKING ALLOWED 10AM-3PM ONLY"])
def test_posted_free_period_bans_the_remaining_hours(text):
    assert [(rule.kind, rule.days, format_hours(rule)) for rule in parse_pole(text).rules] == [
        (RuleKind.NO_PARKING, ALL_DAYS, "00:00-10:00"),
        (RuleKind.NO_PARKING, ALL_DAYS, "15:00-24:00"),
    ]


def test_exception_to_any_time_frees_only_its_own_hours():
    assert list_windows(parse_pole("NO STOPPING ANY TIME EXCEPT SUN 9AM-1PM").rules) == [
        ((SUNDAY,), "00:00-09:00"),
        ((SUNDAY,), "13:00-24:00"),
        (MONDAY_TO_SATURDAY, "00:00-24:00"),
    ]


def test_alternate_side_parking_bans_the_other_dates():
    rule = parse_rule("PARKING ALLOWED 5PM ODD DATES TO 5PM EVEN DATES")

    assert (rule.days_of_month, format_hours(rule)) == (tuple(range(2, 32, 2)), "17:00-17:00")
