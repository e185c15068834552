from curbsight.signs.rule import RuleKind
from curbsight.verdict.assessment import Restriction, RuleStatus
from curbsight.verdict.evaluation import evaluate_rules
from tests.verdict.builders import NEW_YORK, TUESDAY, build_instant, build_rule, evaluate_headline

TAKEN_AT = build_instant(TUESDAY, 15)
EVENING_PROHIBITION = build_rule(RuleKind.NO_PARKING, 16, 18)


def test_schedule_gives_the_strictest_restriction_at_each_time():
    rules = [
        build_rule(RuleKind.TIME_LIMIT, 8, 18, max_minutes=120),
        build_rule(RuleKind.METER, 12, 17),
        EVENING_PROHIBITION,
    ]

    schedule = evaluate_headline(rules, TAKEN_AT).schedule

    assert [
        (interval.start.hour, interval.restriction, interval.max_minutes)
        for interval in schedule
        if interval.start.date() == TAKEN_AT.date()
    ] == [
        (0, Restriction.FREE, None),
        (8, Restriction.LIMITED, 120),
        (12, Restriction.PAID, 120),
        (16, Restriction.PROHIBITED, None),
        (18, Restriction.FREE, None),
    ]


def test_schedule_covers_seven_days_split_at_midnight():
    schedule = evaluate_headline([build_rule(RuleKind.NO_PARKING)], TAKEN_AT).schedule

    assert [(interval.start, interval.end) for interval in schedule] == [
        (build_instant(day, 0), build_instant(day + 1, 0)) for day in range(TUESDAY, TUESDAY + 7)
    ]


def test_inactive_rule_reports_its_next_start():
    [status] = evaluate_rules([EVENING_PROHIBITION], TAKEN_AT, NEW_YORK).rule_statuses

    assert status == RuleStatus(
        is_active=False, next_start=build_instant(TUESDAY, 16), is_exempt=False
    )
