from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from curbsight.signs.rule import RuleKind
from curbsight.verdict.evaluation import evaluate_rules
from tests.verdict.builders import build_rule, evaluate_headline


def get_park_until(rule, taken_at_text):
    return evaluate_headline([rule], datetime.fromisoformat(taken_at_text)).park_until.isoformat()


@pytest.mark.parametrize(
    ("taken_at_text", "expected"),
    [
        ("2027-03-14T01:00-05:00", "2027-03-14T04:00:00-04:00"),
        ("2027-11-07T00:30-04:00", "2027-11-07T01:30:00-05:00"),
    ],
)
def test_time_limit_counts_elapsed_minutes(taken_at_text, expected):
    rule = build_rule(RuleKind.TIME_LIMIT, max_minutes=120)

    assert get_park_until(rule, taken_at_text) == expected


def test_window_follows_the_wall_clock():
    rule = build_rule(RuleKind.NO_PARKING, 8, 10)

    assert get_park_until(rule, "2027-03-13T22:00-05:00") == "2027-03-14T08:00:00-04:00"


def test_window_that_starts_in_the_skipped_hour_starts_at_the_change():
    rule = build_rule(RuleKind.NO_PARKING, 2.5, 6)

    assert get_park_until(rule, "2027-03-13T22:00-05:00") == "2027-03-14T03:00:00-04:00"


def test_window_in_the_repeated_hour_applies_twice():
    rule = build_rule(RuleKind.NO_PARKING, 1, 1.5)

    assert get_park_until(rule, "2027-11-07T01:45-04:00") == "2027-11-07T01:00:00-05:00"


def test_time_zone_rules_do_not_depend_on_the_operating_system():
    """Databases older than 2026 put Vancouver at UTC-8 in winter."""
    rule = build_rule(RuleKind.NO_PARKING, 16, 18)
    taken_at = datetime.fromisoformat("2027-01-12T20:00Z")

    headline = evaluate_rules([rule], taken_at, ZoneInfo("America/Vancouver")).headline

    assert headline.park_until.isoformat() == "2027-01-12T16:00:00-07:00"
