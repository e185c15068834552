"""When a rule is in force."""

from calendar import monthrange
from datetime import date
from math import ceil

from curbsight.signs.rule import LAST_WEEK_OF_MONTH, MINUTES_PER_DAY, Rule
from curbsight.verdict.intervals import Interval, merge_intervals
from curbsight.verdict.public_holidays import is_public_holiday
from curbsight.verdict.timeline import HORIZON_DAYS, Timeline

DAYS_PER_WEEK = 7
# Starts at -1 because an overnight window belongs to the day on which it starts.
START_DAY_OFFSETS = range(-1, HORIZON_DAYS + 1)


def list_windows(rule: Rule, timeline: Timeline) -> list[Interval]:
    """Return the rule's windows, in order, from the day before the scan to the horizon's day."""
    is_overnight = rule.end_minute <= rule.start_minute
    end_minute = rule.end_minute + MINUTES_PER_DAY if is_overnight else rule.end_minute
    return merge_intervals(
        window
        for day in timeline.list_dates(START_DAY_OFFSETS)
        if _is_start_day(rule, day, timeline.timezone.key)
        for window in timeline.resolve_window(day, rule.start_minute, end_minute)
    )


def _is_start_day(rule: Rule, day: date, timezone_name: str) -> bool:
    if not _is_in_date_range(rule, day):
        return False
    if rule.includes_holidays and is_public_holiday(day, timezone_name):
        return True
    return (
        day.isoweekday() % DAYS_PER_WEEK in rule.days
        and (not rule.days_of_month or day.day in rule.days_of_month)
        and (not rule.weeks_of_month or _is_in_weeks(day, rule.weeks_of_month))
    )


def _is_in_weeks(day: date, weeks_of_month: tuple[int, ...]) -> bool:
    _, day_count = monthrange(day.year, day.month)
    if LAST_WEEK_OF_MONTH in weeks_of_month and day.day + DAYS_PER_WEEK > day_count:
        return True
    return ceil(day.day / DAYS_PER_WEEK) in weeks_of_month


def _is_in_date_range(rule: Rule, day: date) -> bool:
    if rule.start_date is None or rule.end_date is None:
        return True
    is_yearly = len(rule.start_date) == len("MM-DD")
    date_text = f"{day:%m-%d}" if is_yearly else day.isoformat()
    if rule.start_date <= rule.end_date:
        return rule.start_date <= date_text <= rule.end_date
    # The season wraps over New Year.
    return date_text >= rule.start_date or date_text <= rule.end_date
