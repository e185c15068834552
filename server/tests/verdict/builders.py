from datetime import datetime
from zoneinfo import ZoneInfo

from curbsight.signs.rule import MINUTES_PER_HOUR, Rule
from curbsight.verdict.evaluation import evaluate_rules

NEW_YORK = ZoneInfo("America/New_York")
SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = range(7)
WEEKDAYS = (MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY)


def build_rule(kind, start_hour=0, end_hour=24, **fields):
    return Rule(
        kind=kind,
        start_minute=int(start_hour * MINUTES_PER_HOUR),
        end_minute=int(end_hour * MINUTES_PER_HOUR),
        **fields,
    )


def build_instant(day, hour, minute=0):
    """Return a New York time in the week that starts on Sunday 10 January 2027."""
    return datetime(2027, 1, 10 + day, hour, minute, tzinfo=NEW_YORK)


def evaluate_headline(rules, taken_at, permit_zones=()):
    return evaluate_rules(rules, taken_at, NEW_YORK, permit_zones).headline
