import pytest

from curbsight.signs.rule import ALL_DAYS, LAST_WEEK_OF_MONTH
from tests.parser.helpers import (
    FRIDAY,
    MONDAY,
    MONDAY_TO_FRIDAY,
    MONDAY_TO_SATURDAY,
    SATURDAY,
    SUNDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    WEEKEND,
    parse_rule,
)


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("", ALL_DAYS),
        ("7 DAYS A WEEK", ALL_DAYS),
        ("INCLUDING SAT & SUN", ALL_DAYS),
        ("INCLUDING HOLIDAYS", ALL_DAYS),
        ("SUNDAYS & HOLIDAYS INCLUDED", ALL_DAYS),
        ("WEDNESDAYS ONLY", (WEDNESDAY,)),
        ("Tues. through Thurs.", (TUESDAY, WEDNESDAY, THURSDAY)),
        ("FRI-MON", (SUNDAY, MONDAY, FRIDAY, SATURDAY)),
        ("M-F", MONDAY_TO_FRIDAY),
        ("WEEKDAYS", MONDAY_TO_FRIDAY),
        ("WEEKENDS", WEEKEND),
        ("TUE, THU AND SAT", (TUESDAY, THURSDAY, SATURDAY)),
        ("TUE-THU-SAT", (TUESDAY, THURSDAY, SATURDAY)),
        ("MON THU", (MONDAY, THURSDAY)),
        ("MON.THU.", (MONDAY, THURSDAY)),
        ("MON-WED & SAT", (MONDAY, TUESDAY, WEDNESDAY, SATURDAY)),
        ("EXCEPT SUNDAYS", MONDAY_TO_SATURDAY),
        ("EXCEPT ON WEEKENDS", MONDAY_TO_FRIDAY),
        ("DAILY EXCEPT SUN", MONDAY_TO_SATURDAY),
        ("SUNDAYS & HOLIDAYS EXCEPTED", MONDAY_TO_SATURDAY),
        ("MON-FRI HOLIDAYS EXCEPTED", MONDAY_TO_FRIDAY),
        ("WHEN SCHOOL IS IN SESSION", MONDAY_TO_FRIDAY),
        ("EXCEPT SUN & COUNTY HOLIDAYS", MONDAY_TO_SATURDAY),
        ("EXCEPT CITY HOLIDAYS", ALL_DAYS),
        ("EXCEPT FOR WEEKENDS", MONDAY_TO_FRIDAY),
        ("SAT, SUN, HOLIDAYS EXCEPTED", MONDAY_TO_FRIDAY),
        ("MON-FRI EXEMPT VEHICLES ONLY", MONDAY_TO_FRIDAY),
        ("MON-SAT FREE SUNDAY", MONDAY_TO_SATURDAY),
        ("BETWEEN MONDAY AND FRIDAY", MONDAY_TO_FRIDAY),
        ("M-F & SA", MONDAY_TO_SATURDAY),
        ("T & TH", (TUESDAY, THURSDAY)),
        ("EXCEPT ZONE M & W PERMITS", ALL_DAYS),
        ("EXCEPT HOLIDAYS TUESDAY", (TUESDAY,)),
        ("EXCEPT SUN MON-SAT", MONDAY_TO_SATURDAY),
        ("TUE\N{NON-BREAKING HYPHEN}THU", (TUESDAY, WEDNESDAY, THURSDAY)),
        ("EXCEPT SCHOOL DAYS", ALL_DAYS),
        ("SUNDAYS FREE", ALL_DAYS),
    ],
)
def test_wording_gives_days(text, expected_days):
    assert parse_rule(f"3 HOUR PARKING 9AM-5PM {text}").days == expected_days


@pytest.mark.parametrize(
    ("text", "expected_weeks"),
    [
        ("2ND & 4TH FRIDAY", (2, 4)),
        ("FIRST, THIRD AND FIFTH FRIDAY OF THE MONTH", (1, 3, 5)),
        ("FRIDAY 2ND AND 4TH OF EACH MONTH", (2, 4)),
        ("LAST FRIDAY MONTHLY", (LAST_WEEK_OF_MONTH,)),
    ],
)
def test_ordinals_give_weeks_of_month(text, expected_weeks):
    rule = parse_rule(f"NO PARKING {text}")

    assert (rule.days, rule.weeks_of_month) == ((FRIDAY,), expected_weeks)


def test_listed_holidays_are_included():
    assert parse_rule("3P SAT-SUN & BANK HOLIDAYS").includes_holidays


def test_excepted_holidays_are_only_shown():
    rule = parse_rule("3P MON-FRI 9AM-5PM EXCEPT HOLIDAYS")

    assert (rule.days, rule.exceptions) == (MONDAY_TO_FRIDAY, ("Except holidays",))


def test_school_days_are_shown():
    assert parse_rule("NO STOPPING ON SCHOOL DAYS").exceptions == ("School days only",)
