import pytest

from curbsight.signs.rule import RuleKind
from curbsight.verdict.assessment import MoveReason, Verdict
from tests.verdict.builders import (
    MONDAY,
    SATURDAY,
    TUESDAY,
    WEEKDAYS,
    build_instant,
    build_rule,
    evaluate_headline,
)

STREET_CLEANING = build_rule(RuleKind.STREET_CLEANING, 8, 10, days=(TUESDAY,))
OVERNIGHT_RULE = build_rule(RuleKind.NO_PARKING, 22, 6, days=WEEKDAYS)


@pytest.mark.parametrize(
    "kind", ["no_parking", "no_stopping", "tow_away", "loading", "street_cleaning"]
)
def test_active_prohibition_gives_no_with_its_reason(kind):
    headline = evaluate_headline([build_rule(RuleKind(kind))], build_instant(TUESDAY, 9))

    assert (headline.verdict, headline.move_reason, headline.park_until) == (Verdict.NO, kind, None)


def test_loading_zone_with_a_time_limit_still_prohibits():
    rule = build_rule(RuleKind.LOADING, max_minutes=30)

    assert evaluate_headline([rule], build_instant(TUESDAY, 9)).verdict is Verdict.NO


def test_parking_is_allowed_from_the_end_of_street_cleaning():
    headline = evaluate_headline([STREET_CLEANING], build_instant(TUESDAY, 9))

    assert headline.allowed_from == build_instant(TUESDAY, 10)


def test_allowed_from_skips_an_adjoining_prohibition():
    rules = [STREET_CLEANING, build_rule(RuleKind.LOADING, 10, 12)]

    headline = evaluate_headline(rules, build_instant(TUESDAY, 9))

    assert headline.allowed_from == build_instant(TUESDAY, 12)


def test_permanent_prohibition_has_no_allowed_from():
    headline = evaluate_headline([build_rule(RuleKind.NO_STOPPING)], build_instant(TUESDAY, 9))

    assert headline.allowed_from is None


def test_upcoming_street_cleaning_gives_yes_until_it_starts():
    headline = evaluate_headline([STREET_CLEANING], build_instant(MONDAY, 20))

    assert headline.verdict is Verdict.YES
    assert headline.park_until == build_instant(TUESDAY, 8)
    assert headline.move_reason is MoveReason.STREET_CLEANING


def test_window_includes_its_start():
    assert evaluate_headline([STREET_CLEANING], build_instant(TUESDAY, 8)).verdict is Verdict.NO


def test_window_excludes_its_end():
    assert evaluate_headline([STREET_CLEANING], build_instant(TUESDAY, 10)).verdict is Verdict.YES


def test_weekly_prohibition_that_just_ended_gives_a_deadline_next_week():
    headline = evaluate_headline([STREET_CLEANING], build_instant(TUESDAY, 10))

    assert headline.park_until == build_instant(TUESDAY + 7, 8)


def test_overnight_window_continues_into_an_unlisted_day():
    assert evaluate_headline([OVERNIGHT_RULE], build_instant(SATURDAY, 1)).verdict is Verdict.NO


def test_overnight_window_does_not_start_on_an_unlisted_day():
    assert evaluate_headline([OVERNIGHT_RULE], build_instant(MONDAY, 1)).verdict is Verdict.YES


def test_conditional_prohibition_gives_yes_limited_with_its_condition():
    rule = build_rule(RuleKind.NO_PARKING, condition="Snow emergency")

    headline = evaluate_headline([rule], build_instant(TUESDAY, 9))

    assert (headline.verdict, headline.conditions) == (Verdict.YES_LIMITED, ("Snow emergency",))


def test_conditional_prohibition_out_of_season_has_no_effect():
    rule = build_rule(
        RuleKind.NO_PARKING, condition="Game days", start_date="04-01", end_date="10-31"
    )

    assert evaluate_headline([rule], build_instant(TUESDAY, 9)).verdict is Verdict.YES


def test_informational_rule_gives_yes_without_a_deadline():
    headline = evaluate_headline([build_rule(RuleKind.OTHER)], build_instant(TUESDAY, 9))

    assert (headline.verdict, headline.park_until) == (Verdict.YES, None)


def test_empty_rule_list_has_no_verdict():
    with pytest.raises(ValueError, match="rules is empty"):
        evaluate_headline([], build_instant(TUESDAY, 9))
