"""Periods that run from a time on one day to a time on another: 6PM FRI TO 6AM MON."""

from curbsight.parser.clauses import Span
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.dates import parse_days_of_month
from curbsight.parser.grammar.days import parse_weekday
from curbsight.parser.grammar.times import parse_time
from curbsight.parser.vocabulary import LINK_KINDS, TokenKind
from curbsight.parser.windows import MINUTES_PER_WEEK, build_daily_windows
from curbsight.signs.rule import MINUTES_PER_DAY, Window


def parse_weekly_span(cursor: Cursor) -> Span | None:
    """weekly_span = weekday time TO weekday time | time weekday TO time weekday"""
    is_day_first = cursor.has_kind(TokenKind.WEEKDAY)
    start = _parse_week_minute(cursor)
    if start is None or not cursor.accept_kind(*LINK_KINDS):
        return None
    if cursor.has_kind(TokenKind.WEEKDAY) != is_day_first:
        return None
    end = _parse_week_minute(cursor)
    if end is None:
        return None
    return Span(build_daily_windows([(start, end if end > start else end + MINUTES_PER_WEEK)]))


def parse_alternate_date_span(cursor: Cursor) -> Span | None:
    """alternate_date_span = time days_of_month TO time days_of_month"""
    start = _parse_exact_time(cursor)
    dates = parse_days_of_month(cursor)
    if start is None or dates is None or not cursor.accept_kind(*LINK_KINDS):
        return None
    end = _parse_exact_time(cursor)
    if end is None or end > start or parse_days_of_month(cursor) is None:
        return None
    return Span((Window(start_minute=start, end_minute=end, days_of_month=dates.days),))


def _parse_week_minute(cursor: Cursor) -> int | None:
    """week_minute = weekday time | time weekday"""
    day = parse_weekday(cursor)
    minute = _parse_exact_time(cursor)
    if day is None:
        day = parse_weekday(cursor)
    return None if day is None or minute is None else day * MINUTES_PER_DAY + minute


def _parse_exact_time(cursor: Cursor) -> int | None:
    time = parse_time(cursor)
    return time.candidates[0] % MINUTES_PER_DAY if time and len(time.candidates) == 1 else None
