from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from curbsight.signs.rule import LAST_WEEK_OF_MONTH, RuleKind
from curbsight.verdict.assessment import Verdict
from curbsight.verdict.evaluation import evaluate_rules
from curbsight.verdict.public_holidays import is_public_holiday
from tests.verdict.builders import (
    NEW_YORK,
    SATURDAY,
    SUNDAY,
    TUESDAY,
    WEEKDAYS,
    build_instant,
    build_rule,
    evaluate_headline,
)

THANKSGIVING = "2027-11-25"


def is_active_on(date_text, **rule_fields):
    rule = build_rule(RuleKind.NO_PARKING, **rule_fields)
    noon = datetime.fromisoformat(f"{date_text}T12:00-05:00")
    return evaluate_rules([rule], noon, NEW_YORK).rule_statuses[0].is_active


@pytest.mark.parametrize(
    ("date_text", "expected"),
    [("2027-01-05", True), ("2027-01-12", False), ("2027-01-19", True), ("2027-09-07", True)],
)
def test_rule_for_the_first_and_third_tuesday(date_text, expected):
    assert is_active_on(date_text, days=(TUESDAY,), weeks_of_month=(1, 3)) is expected


@pytest.mark.parametrize(
    ("date_text", "expected"), [("2027-02-23", True), ("2027-03-23", False), ("2027-03-30", True)]
)
def test_rule_for_the_last_tuesday(date_text, expected):
    assert (
        is_active_on(date_text, days=(TUESDAY,), weeks_of_month=(LAST_WEEK_OF_MONTH,)) is expected
    )


@pytest.mark.parametrize(("date_text", "expected"), [("2027-01-31", True), ("2027-01-30", False)])
def test_rule_for_odd_dates(date_text, expected):
    assert is_active_on(date_text, days_of_month=tuple(range(1, 32, 2))) is expected


@pytest.mark.parametrize(
    ("date_text", "expected"),
    [("2027-11-30", False), ("2027-12-01", True), ("2028-03-31", True), ("2028-04-01", False)],
)
def test_season_wraps_over_new_year(date_text, expected):
    assert is_active_on(date_text, start_date="12-01", end_date="03-31") is expected


@pytest.mark.parametrize(("date_text", "expected"), [("2027-02-03", True), ("2028-02-03", False)])
def test_temporary_rule_does_not_repeat_yearly(date_text, expected):
    assert is_active_on(date_text, start_date="2027-02-01", end_date="2027-02-03") is expected


def test_weekend_and_holiday_rule_applies_on_a_weekday_holiday():
    assert is_active_on(THANKSGIVING, days=(SUNDAY, SATURDAY), includes_holidays=True)


def test_weekend_and_holiday_rule_does_not_apply_on_other_weekdays():
    assert not is_active_on("2027-11-24", days=(SUNDAY, SATURDAY), includes_holidays=True)


def test_holiday_exception_is_not_evaluated():
    assert is_active_on(THANKSGIVING, days=WEEKDAYS, exceptions=("Except holidays",))


@pytest.mark.parametrize(
    ("timezone_name", "expected"),
    [
        ("Australia/Sydney", True),
        ("Australia/Canberra", True),
        ("Australia/Perth", False),
        ("America/New_York", False),
        ("UTC", False),
    ],
)
def test_regional_holiday_follows_the_time_zone(timezone_name, expected):
    kings_birthday = date(2027, 6, 14)

    assert is_public_holiday(kings_birthday, timezone_name) is expected


def test_prohibition_more_than_seven_days_away_gives_no_deadline():
    rule = build_rule(RuleKind.STREET_CLEANING, 8, 10, days=(TUESDAY,), weeks_of_month=(3,))

    headline = evaluate_headline([rule], build_instant(TUESDAY, 7))

    assert (headline.verdict, headline.park_until) == (Verdict.YES, None)


def test_rules_are_evaluated_in_the_scan_time_zone():
    rule = build_rule(RuleKind.NO_PARKING, 8, 10, days=(TUESDAY,))
    taken_at = datetime.fromisoformat("2027-01-11T20:00Z")

    headline = evaluate_rules([rule], taken_at, ZoneInfo("Australia/Sydney")).headline

    assert headline.park_until.isoformat() == "2027-01-12T08:00:00+11:00"
