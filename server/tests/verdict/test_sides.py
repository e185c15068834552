import pytest

from curbsight.signs.rule import RuleKind, Side
from curbsight.verdict.assessment import Verdict
from curbsight.verdict.evaluation import evaluate_rules
from tests.verdict.builders import NEW_YORK, TUESDAY, build_instant, build_rule

LEFT_NO_STOPPING = build_rule(RuleKind.NO_STOPPING, side=Side.LEFT)
RIGHT_ONE_HOUR = build_rule(RuleKind.TIME_LIMIT, side=Side.RIGHT, max_minutes=60)


def evaluate_at_noon(*rules):
    return evaluate_rules(rules, build_instant(TUESDAY, 12), NEW_YORK)


def test_differing_sides_get_a_verdict_each():
    assessment = evaluate_at_noon(LEFT_NO_STOPPING, RIGHT_ONE_HOUR)

    verdicts = [(side.side, side.verdict) for side in assessment.sides]
    assert verdicts == [(Side.LEFT, Verdict.NO), (Side.RIGHT, Verdict.YES_LIMITED)]


def test_headline_is_the_stricter_side():
    assert evaluate_at_noon(RIGHT_ONE_HOUR, LEFT_NO_STOPPING).headline.verdict is Verdict.NO


def test_headline_of_equal_verdicts_has_the_earlier_deadline():
    left_two_hours = build_rule(RuleKind.TIME_LIMIT, side=Side.LEFT, max_minutes=120)

    assert evaluate_at_noon(left_two_hours, RIGHT_ONE_HOUR).headline.side is Side.RIGHT


def test_headline_of_equal_deadlines_has_the_earlier_violation():
    left_meter = build_rule(RuleKind.METER, 9, 13, side=Side.LEFT)

    assert evaluate_at_noon(left_meter, RIGHT_ONE_HOUR).headline.side is Side.RIGHT


@pytest.mark.parametrize("right_hours", [(9, 18), (0, 24)])
def test_headline_of_two_prohibited_sides_has_the_longer_prohibition(right_hours):
    assessment = evaluate_at_noon(
        build_rule(RuleKind.NO_PARKING, 9, 13, side=Side.LEFT),
        build_rule(RuleKind.NO_PARKING, *right_hours, side=Side.RIGHT),
    )

    assert assessment.headline.side is Side.RIGHT


def test_equal_sides_share_one_verdict():
    right_no_stopping = build_rule(RuleKind.NO_STOPPING, side=Side.RIGHT)

    assessment = evaluate_at_noon(LEFT_NO_STOPPING, right_no_stopping)

    assert [side.side for side in assessment.sides] == [Side.BOTH]


def test_side_without_a_sign_gets_no_verdict():
    assessment = evaluate_at_noon(RIGHT_ONE_HOUR)

    assert assessment.unsigned_side is Side.LEFT
    assert [side.side for side in assessment.sides] == [Side.RIGHT]


def test_informational_plate_does_not_make_the_other_side_signed():
    assessment = evaluate_at_noon(LEFT_NO_STOPPING, build_rule(RuleKind.OTHER))

    assert assessment.unsigned_side is Side.RIGHT
