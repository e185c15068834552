"""Dates: APRIL-NOV, DEC 1 - APR 1, 1 MAY TO 30 SEP, 06/12/26 - 06/14/26, ODD DATES."""

import calendar
from dataclasses import dataclass, replace
from datetime import date

from curbsight.parser.clauses import DateRange, DaysOfMonth
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.limits import parse_time_limit
from curbsight.parser.grammar.times import parse_time
from curbsight.parser.vocabulary import LINK_KINDS, PHRASES_BY_KIND, TokenKind
from curbsight.parser.windows import ALL_DATES

_MONTH_NAMES = PHRASES_BY_KIND[TokenKind.MONTH]
_CENTURY = 2000
_YEAR_LENGTH = 4
# Replaces the missing year of a yearly date, so that 29 February is valid.
_LEAP_YEAR = 2000


@dataclass(frozen=True)
class _PartialDate:
    month: int
    day: int | None = None
    year: int | None = None


def parse_days_of_month(cursor: Cursor) -> DaysOfMonth | None:
    """days_of_month = ODD_DATES | EVEN_DATES | day TO (day | "END") OF_MONTH"""
    if parity := cursor.accept_kind(TokenKind.ODD_DATES, TokenKind.EVEN_DATES):
        return DaysOfMonth(
            ALL_DATES[::2] if parity.kind is TokenKind.ODD_DATES else ALL_DATES[1::2]
        )
    first = _parse_day(cursor)
    if first is None or not cursor.accept_kind(*LINK_KINDS):
        return None
    last = ALL_DATES[-1] if cursor.accept_text("END") else _parse_day(cursor)
    if last is None or last < first or not cursor.accept_kind(TokenKind.OF_MONTH):
        return None
    return DaysOfMonth(tuple(range(first, last + 1)))


def parse_date_range(cursor: Cursor) -> DateRange | None:
    """date_range = ALL_YEAR | date [TO (date | day [year])]"""
    if cursor.accept_kind(TokenKind.ALL_YEAR):
        return DateRange(None, None)
    is_numeric = cursor.can_parse(_parse_numeric_date)
    is_open_range = cursor.has_kind(*LINK_KINDS, TokenKind.BOUNDARY, offset=-1)
    start = _parse_date(cursor)
    if start is None:
        return None
    if end := cursor.try_parse(lambda cursor: _parse_range_end(cursor, start)):
        date_range = _build_range(start, end)
        is_ambiguous = is_numeric and _may_have_day_first(start, end)
        return date_range and replace(date_range, is_ambiguous=is_ambiguous)
    # A date narrows a rule sharply, so a single one must be unmistakable: not the fraction 1/2,
    # the verb MAY, or one end of a range.
    is_complete = start.day and (start.year or not is_numeric)
    if not is_complete or is_open_range or cursor.has_kind(*LINK_KINDS):
        return None
    return _build_range(start, start)


def parse_dates_with_weekdays(cursor: Cursor) -> DateRange | None:
    """dates_with_weekdays = WEEKDAY date TO WEEKDAY date, which includes the days between"""
    start = _parse_weekday_and_date(cursor)
    end = _parse_weekday_and_date(cursor) if cursor.accept_run(*LINK_KINDS) else None
    return _build_range(start, end) if start and end else None


def _parse_weekday_and_date(cursor: Cursor) -> _PartialDate | None:
    weekday = cursor.accept_kind(TokenKind.WEEKDAY)
    cursor.accept_text(",")
    return _parse_date(cursor) if weekday else None


def _parse_range_end(cursor: Cursor, start: _PartialDate) -> _PartialDate | None:
    """Even without a link, a second date ends a range: that reading covers both dates."""
    is_linked = cursor.accept_run(*LINK_KINDS)
    cursor.accept_kind(TokenKind.AND, TokenKind.BOUNDARY)
    if end := _parse_date(cursor):
        return end
    day = _parse_day(cursor) if is_linked else None
    return replace(start, day=day, year=cursor.try_parse(_parse_year)) if day else None


def _parse_date(cursor: Cursor) -> _PartialDate | None:
    return cursor.try_parse(_parse_numeric_date) or cursor.try_parse(_parse_named_date)


def _parse_named_date(cursor: Cursor) -> _PartialDate | None:
    """named_date = (day MONTH | MONTH [day]) [year]"""
    day = cursor.try_parse(_parse_day)
    month = cursor.accept_kind(TokenKind.MONTH)
    if month is None:
        return None
    day = day or cursor.try_parse(_parse_day)
    return _PartialDate(_MONTH_NAMES.index(month.text) + 1, day, cursor.try_parse(_parse_year))


def _parse_numeric_date(cursor: Cursor) -> _PartialDate | None:
    """numeric_date = month "/" day ["/" year], in the US order"""
    month = _parse_integer(cursor)
    if not month or not cursor.accept_text("/") or not (day := _parse_integer(cursor)):
        return None
    if not cursor.accept_text("/"):
        return _PartialDate(month, day)
    year = _parse_integer(cursor)
    return None if year is None else _PartialDate(month, day, _CENTURY + year % 100)


def _parse_day(cursor: Cursor) -> int | None:
    if ordinal := cursor.accept_kind(TokenKind.ORDINAL):
        return int(ordinal.text[0]) if ordinal.text != "LAST" else None
    if cursor.can_parse(_parse_start_of_hours, parse_time_limit):
        return None
    day = _parse_integer(cursor)
    cursor.accept_text("ST", "ND", "RD", "TH")
    return day if day in ALL_DATES else None


def _parse_start_of_hours(cursor: Cursor) -> bool | None:
    """Match the 7 of "NOV 7AM-9AM" and of "NOV 7-9AM", but not of "NOV 7-9"."""
    time = parse_time(cursor)
    if time and not time.has_meridiem and cursor.accept_kind(*LINK_KINDS):
        time = parse_time(cursor)
        if cursor.has_kind(*LINK_KINDS):
            return None
    return True if time and time.has_meridiem else None


def _parse_year(cursor: Cursor) -> int | None:
    cursor.accept_text(",")
    year = _parse_integer(cursor)
    return year if year and _CENTURY < year < _CENTURY + 100 else None


def _parse_integer(cursor: Cursor) -> int | None:
    token = cursor.accept_token(
        lambda token: token.text.isdigit() and len(token.text) <= _YEAR_LENGTH
    )
    return int(token.text) if token else None


def _may_have_day_first(start: _PartialDate, end: _PartialDate) -> bool:
    """Detect a range that is valid and shorter with the day first: 03/04 - 05/04."""
    if not start.day or not end.day or max(start.day, end.day) > len(_MONTH_NAMES):
        return False
    return 0 <= end.day - start.day < abs(end.month - start.month)


def _build_range(start: _PartialDate, end: _PartialDate) -> DateRange | None:
    """Return None if a date does not exist, or if a range with a year is reversed."""
    year = end.year or start.year
    try:
        first = date(start.year or year or _LEAP_YEAR, start.month, start.day or 1)
        _, month_length = calendar.monthrange(year or _LEAP_YEAR, end.month)
        last = date(year or _LEAP_YEAR, end.month, end.day or month_length)
    except ValueError:
        return None
    if year is None:
        return DateRange(f"{first:%m-%d}", f"{last:%m-%d}")
    return DateRange(first.isoformat(), last.isoformat()) if first <= last else None
