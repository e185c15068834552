import pytest

from curbsight.signs.rule import ALL_DAYS
from tests.parser.helpers import format_hours, parse_pole, parse_rule


@pytest.mark.parametrize(
    ("text", "expected_dates"),
    [
        ("NOV 15 - MAR 31", ("11-15", "03-31")),
        ("November 1st to March 22nd", ("11-01", "03-22")),
        ("15 NOV TO 31 MAR", ("11-15", "03-31")),
        ("11/20-3/31", ("11-20", "03-31")),
        ("MARCH THRU JUNE", ("03-01", "06-30")),
        ("DEC-FEB", ("12-01", "02-29")),
        ("AUG 9-13", ("08-09", "08-13")),
        ("AUG 9, 2031", ("2031-08-09", "2031-08-09")),
        ("AUG 9 - SEPT 2, 2031", ("2031-08-09", "2031-09-02")),
        ("12/30/31 TO 01/02/32", ("2031-12-30", "2032-01-02")),
        ("BETWEEN NOV 15 AND MAR 31", ("11-15", "03-31")),
        ("START DATE 8/9/31 END DATE 8/13/31", ("2031-08-09", "2031-08-13")),
        ("YEAR ROUND", (None, None)),
    ],
)
def test_wording_gives_dates(text, expected_dates):
    rule = parse_rule(f"NO PARKING {text}")

    assert (rule.start_date, rule.end_date) == expected_dates


@pytest.mark.parametrize(
    "text", ["FEB 30 - MAR 5", "08/09/31 - 08/02/31", "- MAR 31", "NOV 15 -", "EFFECTIVE 8/9/31"]
)
def test_invalid_or_partial_dates_do_not_narrow_the_rule(text):
    assert parse_rule(f"NO PARKING {text}").start_date is None


@pytest.mark.parametrize(
    ("text", "expected_dates"),
    [
        ("ODD DATES", range(1, 32, 2)),
        ("ON EVEN NUMBERED DAYS", range(2, 32, 2)),
        ("1ST-15TH OF EACH MONTH", range(1, 16)),
        ("16TH TO END OF MONTH", range(16, 32)),
    ],
)
def test_wording_gives_days_of_month(text, expected_dates):
    assert parse_rule(f"NO PARKING {text}").days_of_month == tuple(expected_dates)


def test_weekdays_of_two_dates_do_not_exclude_the_days_between():
    rule = parse_rule("NO PARKING MON AUG 11 - FRI AUG 15")

    assert (rule.days, rule.start_date, rule.end_date) == (ALL_DAYS, "08-11", "08-15")


def test_hours_after_a_month_are_not_its_date():
    rule = parse_rule("NO PARKING MAR-JUN 5-8AM")

    assert (rule.end_date, format_hours(rule)) == ("06-30", "05:00-08:00")


def test_limit_after_a_month_is_not_its_date():
    ban, limit = parse_pole("NO PARKING 5-8AM MAR-JUN\n1/2P 9AM-5PM").rules

    assert (ban.end_date, limit.max_minutes) == ("06-30", 30)
