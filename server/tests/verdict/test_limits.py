import pytest

from curbsight.signs.rule import RuleKind
from curbsight.verdict.assessment import MoveReason, Verdict
from tests.verdict.builders import TUESDAY, WEDNESDAY, build_instant, build_rule, evaluate_headline

TWO_HOUR_LIMIT = build_rule(RuleKind.TIME_LIMIT, 8, 18, max_minutes=120)
METER = build_rule(RuleKind.METER, 9, 18)


def test_active_limit_counts_from_the_scan():
    headline = evaluate_headline([TWO_HOUR_LIMIT], build_instant(TUESDAY, 15))

    assert headline.verdict is Verdict.YES_LIMITED
    assert headline.park_until == build_instant(TUESDAY, 17)
    assert headline.extended_park_until is None


def test_prohibition_shortens_a_limit():
    rules = [TWO_HOUR_LIMIT, build_rule(RuleKind.NO_PARKING, 16, 18, days=(TUESDAY,))]

    headline = evaluate_headline(rules, build_instant(TUESDAY, 15))

    assert headline.verdict is Verdict.YES_LIMITED
    assert headline.park_until == build_instant(TUESDAY, 16)
    assert headline.allowed_from == build_instant(TUESDAY, 18)


def test_prohibition_is_the_reason_when_it_starts_as_the_limit_ends():
    rules = [TWO_HOUR_LIMIT, build_rule(RuleKind.TOW_AWAY, 17, 19)]

    assert evaluate_headline(rules, build_instant(TUESDAY, 15)).move_reason is MoveReason.TOW_AWAY


def test_upcoming_limit_counts_from_the_start_of_its_window():
    headline = evaluate_headline([TWO_HOUR_LIMIT], build_instant(TUESDAY, 7))

    assert (headline.verdict, headline.park_until) == (Verdict.YES, build_instant(TUESDAY, 10))


def test_limit_that_outlasts_its_window_extends_to_the_next_violation():
    headline = evaluate_headline([TWO_HOUR_LIMIT], build_instant(TUESDAY, 17))

    assert headline.verdict is Verdict.YES_LIMITED
    assert headline.park_until == build_instant(TUESDAY, 19)
    assert headline.extended_park_until == build_instant(WEDNESDAY, 10)


def test_all_day_limit_does_not_restart_at_midnight():
    rule = build_rule(RuleKind.TIME_LIMIT, max_minutes=120)

    headline = evaluate_headline([rule], build_instant(TUESDAY, 23))

    assert headline.park_until == build_instant(WEDNESDAY, 1)
    assert headline.extended_park_until is None


@pytest.mark.parametrize(
    "earlier_rule",
    [
        build_rule(RuleKind.METER, 8, 18, max_minutes=120),
        build_rule(RuleKind.PERMIT, 8, 18, max_minutes=120),
        build_rule(RuleKind.TIME_LIMIT, 8, 18, max_minutes=90),
    ],
)
def test_limit_counts_the_time_under_an_adjoining_equal_or_shorter_limit(earlier_rule):
    evening_limit = build_rule(RuleKind.TIME_LIMIT, 18, 22, max_minutes=120)

    headline = evaluate_headline([earlier_rule, evening_limit], build_instant(TUESDAY, 17))

    assert (headline.extended_park_until or headline.park_until) == build_instant(TUESDAY, 19)


def test_shorter_limit_counts_from_the_start_of_its_own_window():
    evening_limit = build_rule(RuleKind.TIME_LIMIT, 18, 22, max_minutes=30)

    headline = evaluate_headline([TWO_HOUR_LIMIT, evening_limit], build_instant(TUESDAY, 17))

    assert headline.park_until == build_instant(TUESDAY, 18, 30)


def test_active_meter_requires_payment():
    headline = evaluate_headline([METER], build_instant(TUESDAY, 17, 30))

    assert (headline.verdict, headline.is_payment_required) == (Verdict.YES_LIMITED, True)


def test_active_meter_ends_with_its_window_and_extends_to_the_next():
    headline = evaluate_headline([METER], build_instant(TUESDAY, 17, 30))

    assert headline.park_until == build_instant(TUESDAY, 18)
    assert headline.extended_park_until == build_instant(WEDNESDAY, 9)


def test_meter_limit_applies_before_the_window_ends():
    rule = build_rule(RuleKind.METER, 9, 18, max_minutes=60)

    headline = evaluate_headline([rule], build_instant(TUESDAY, 12))

    assert headline.park_until == build_instant(TUESDAY, 13)


def test_upcoming_meter_gives_yes_until_payment_starts():
    headline = evaluate_headline([METER], build_instant(TUESDAY, 21))

    assert headline.verdict is Verdict.YES
    assert headline.park_until == build_instant(WEDNESDAY, 9)
    assert headline.move_reason is MoveReason.METER_STARTS


def test_touching_meter_windows_are_continuous():
    rules = [build_rule(RuleKind.METER, 9, 19), build_rule(RuleKind.METER, 19, 22)]

    headline = evaluate_headline(rules, build_instant(TUESDAY, 18))

    assert headline.park_until == build_instant(TUESDAY, 22)


def test_permanent_meter_has_no_deadline():
    headline = evaluate_headline([build_rule(RuleKind.METER)], build_instant(TUESDAY, 18))

    assert (headline.verdict, headline.park_until) == (Verdict.YES_LIMITED, None)
