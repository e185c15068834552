"""Compares the verdict with a minute-by-minute simulation that shares none of its code."""

from datetime import UTC, datetime, timedelta
from math import inf
from zoneinfo import ZoneInfo

from hypothesis import given, settings, strategies

from curbsight.signs.rule import Rule, RuleKind
from curbsight.verdict.assessment import Verdict
from curbsight.verdict.evaluation import evaluate_rules

PROHIBITING_KINDS = [
    RuleKind.NO_PARKING,
    RuleKind.NO_STOPPING,
    RuleKind.TOW_AWAY,
    RuleKind.LOADING,
    RuleKind.STREET_CLEANING,
]
# Each date but Kolkata's has a daylight-saving change. Santiago's are at midnight, and
# Lord Howe's is by 30 minutes.
TIMEZONES_AND_DATES = [
    ("America/New_York", "2027-03-14"),
    ("America/New_York", "2027-11-07"),
    ("America/Santiago", "2027-04-04"),
    ("America/Santiago", "2027-09-05"),
    ("Asia/Kolkata", "2027-12-31"),
    ("Australia/Lord_Howe", "2027-04-04"),
    ("Australia/Sydney", "2027-10-03"),
    ("Europe/London", "2027-10-31"),
]
MAX_INSTANT = datetime.max.replace(tzinfo=UTC)

SEEDED_SETTINGS = settings(derandomize=True, max_examples=300, deadline=None)


def generate_rules(kinds):
    return strategies.builds(
        Rule,
        kind=strategies.sampled_from(kinds),
        days=strategies.sets(strategies.integers(0, 6), min_size=1).map(tuple),
        start_minute=strategies.sampled_from(range(0, 1440, 30)),
        end_minute=strategies.sampled_from(range(30, 1441, 30)),
        max_minutes=strategies.sampled_from([None, 15, 120, 600]),
    )


@strategies.composite
def generate_scans(draw):
    rules = draw(strategies.lists(generate_rules(list(RuleKind)), min_size=1, max_size=4))
    timezone_name, date_text = draw(strategies.sampled_from(TIMEZONES_AND_DATES))
    offset = timedelta(minutes=draw(strategies.integers(-3 * 1440, 1440)))
    return rules, datetime.fromisoformat(f"{date_text}T00:00Z") + offset, ZoneInfo(timezone_name)


def is_in_force(rule, local_time):
    day = local_time.isoweekday() % 7
    minute = local_time.hour * 60 + local_time.minute
    if rule.start_minute < rule.end_minute:
        return day in rule.days and rule.start_minute <= minute < rule.end_minute
    return (day in rule.days and minute >= rule.start_minute) or (
        (day - 1) % 7 in rule.days and minute < rule.end_minute
    )


def is_prohibition(rule):
    return rule.kind in PROHIBITING_KINDS or (rule.kind is RuleKind.PERMIT and not rule.max_minutes)


def simulate_first_violation(rules, taken_at, timezone):
    """The simulated driver pays only for a meter that is running at `taken_at`."""
    horizon = (taken_at.astimezone(timezone) + timedelta(days=7)).astimezone(UTC)
    binding_rules = [rule for rule in rules if rule.kind is not RuleKind.OTHER]
    minutes_by_limit = {rule.max_minutes: 0 for rule in binding_rules if rule.max_minutes}
    paid_meter_limits = set()
    instant = taken_at
    while instant <= horizon:
        local_time = instant.astimezone(timezone)
        active_rules = [rule for rule in binding_rules if is_in_force(rule, local_time)]
        for limit, parked_minutes in minutes_by_limit.items():
            is_counted = any((rule.max_minutes or inf) <= limit for rule in active_rules)
            minutes_by_limit[limit] = parked_minutes + 1 if is_counted else 0
        is_over_limit = any(minutes > limit for limit, minutes in minutes_by_limit.items())
        meter_limits = {rule.max_minutes for rule in active_rules if rule.kind is RuleKind.METER}
        is_unpaid = instant > taken_at and not meter_limits <= paid_meter_limits
        if is_over_limit or is_unpaid or any(map(is_prohibition, active_rules)):
            return instant
        paid_meter_limits = meter_limits
        instant += timedelta(minutes=1)
    return MAX_INSTANT


def get_departure_time(rules, taken_at, timezone):
    headline = evaluate_rules(rules, taken_at, timezone).headline
    return taken_at if headline.verdict is Verdict.NO else headline.park_until or MAX_INSTANT


@SEEDED_SETTINGS
@given(generate_scans())
def test_staying_until_the_deadline_breaks_no_rule(scan):
    assert get_departure_time(*scan) <= simulate_first_violation(*scan)


@SEEDED_SETTINGS
@given(generate_scans())
def test_verdict_is_no_exactly_when_parking_breaks_a_rule_immediately(scan):
    _, taken_at, _ = scan

    is_prohibited = evaluate_rules(*scan).headline.verdict is Verdict.NO

    assert is_prohibited == (simulate_first_violation(*scan) == taken_at)


@SEEDED_SETTINGS
@given(generate_scans().filter(lambda scan: simulate_first_violation(*scan) != MAX_INSTANT))
def test_latest_deadline_is_the_first_violation(scan):
    extended_park_until = evaluate_rules(*scan).headline.extended_park_until

    assert (extended_park_until or get_departure_time(*scan)) == simulate_first_violation(*scan)


@SEEDED_SETTINGS
@given(generate_scans(), generate_rules(PROHIBITING_KINDS))
def test_adding_a_prohibition_never_gives_a_later_deadline(scan, prohibition):
    rules, taken_at, timezone = scan

    stricter_departure_time = get_departure_time([*rules, prohibition], taken_at, timezone)

    assert stricter_departure_time <= get_departure_time(rules, taken_at, timezone)
