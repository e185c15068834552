import pytest

from curbsight.signs.rule import RuleKind
from curbsight.verdict.assessment import MoveReason, Verdict
from curbsight.verdict.permits import list_exempting_zones
from tests.verdict.builders import TUESDAY, build_instant, build_rule, evaluate_headline

NOON = build_instant(TUESDAY, 12)
PERMIT_ONLY = build_rule(RuleKind.PERMIT, permit_zones=("S",))


def test_visitor_gets_the_non_permit_limit():
    rule = build_rule(RuleKind.PERMIT, max_minutes=120, permit_zones=("S",))

    headline = evaluate_headline([rule], NOON)

    assert headline.verdict is Verdict.YES_LIMITED
    assert headline.park_until == build_instant(TUESDAY, 14)
    assert headline.required_permit_zones == ("S",)


def test_permit_rule_without_a_visitor_limit_prohibits():
    headline = evaluate_headline([PERMIT_ONLY], NOON)

    assert (headline.verdict, headline.move_reason) == (Verdict.NO, MoveReason.PERMIT_ONLY)
    assert headline.required_permit_zones == ("S",)


def test_verdict_names_the_permit_that_it_relies_on():
    headline = evaluate_headline([PERMIT_ONLY], NOON, permit_zones=["S", "T"])

    assert (headline.verdict, headline.used_permit_zones) == (Verdict.YES, ("S",))


def test_permit_for_another_zone_does_not_exempt():
    assert evaluate_headline([PERMIT_ONLY], NOON, permit_zones=["SS"]).verdict is Verdict.NO


def test_permit_does_not_exempt_from_a_rule_that_names_no_zone():
    rule = build_rule(RuleKind.PERMIT)

    assert evaluate_headline([rule], NOON, permit_zones=["S"]).verdict is Verdict.NO


def test_permit_does_not_exempt_from_the_other_rules():
    rules = [PERMIT_ONLY, build_rule(RuleKind.STREET_CLEANING, 13, 15)]

    headline = evaluate_headline(rules, NOON, permit_zones=["S"])

    assert headline.park_until == build_instant(TUESDAY, 13)


@pytest.mark.parametrize("typed_zone", ["b2", " B-2 ", "Zone B2", "District No. B2", "#b2"])
def test_zone_matches_as_users_type_it(typed_zone):
    rule = build_rule(RuleKind.PERMIT, permit_zones=("A", "B2"))

    assert list_exempting_zones(rule, [typed_zone]) == ["B2"]


@pytest.mark.parametrize("typed_zone", ["1 2", "1/2", "1-2", "A & B", "A B"])
def test_separate_names_do_not_match_their_concatenation(typed_zone):
    rule = build_rule(RuleKind.PERMIT, permit_zones=("12", "AB"))

    assert list_exempting_zones(rule, [typed_zone]) == []
