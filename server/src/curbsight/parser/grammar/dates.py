"""Dates: APRIL-NOV, DEC 1 - APR 1, 1 MAY TO 30 SEP, 06/12/26 - 06/14/26, ODD DATES."""

import calendar
from dataclasses import dataclass, replace
from datetime import date

from curbsight.parser.clauses import DateRange, DaysOfMonth
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.times import parse_time
from curbsight.parser.vocabulary import PHRASES_BY_KIND, TokenKind
from curbsight.parser.windows import EVEN_DATES, ODD_DATES

_MONTH_NAMES = PHRASES_BY_KIND[TokenKind.MONTH]
_CENTURY = 2000
# Stands in for the year of a yearly date, so that 29 February is valid.
_LEAP_YEAR = 2000
_MAX_DAY_OF_MONTH = 31


@dataclass(frozen=True)
class _PartialDate:
    month: int
    day: int | None = None
    year: int | None = None


def parse_days_of_month(cursor: Cursor) -> DaysOfMonth | None:
    if cursor.accept_kind(TokenKind.ODD_DATES):
        return DaysOfMonth(ODD_DATES)
    return DaysOfMonth(EVEN_DATES) if cursor.accept_kind(TokenKind.EVEN_DATES) else None


def parse_date_range(cursor: Cursor) -> DateRange | None:
    """date_range = date [TO (date | day [year])]"""
    start = _parse_date(cursor)
    if start is None:
        return None
    end = cursor.try_parse(lambda cursor: _parse_range_end(cursor, start))
    # On its own, 1/2 is more likely a limit that has lost its unit than the 2nd of January.
    if (
        end is None
        and start.year is None
        and (token := cursor.peek_token(-2))
        and token.text == "/"
    ):
        return None
    try:
        return _build_range(start, end or start)
    except ValueError:
        return None


def _parse_range_end(cursor: Cursor, start: _PartialDate) -> _PartialDate | None:
    if not cursor.accept_run(TokenKind.DASH, TokenKind.TO):
        return None
    if end := _parse_date(cursor):
        return end
    day = _parse_day(cursor)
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
    if cursor.can_parse(_parse_start_of_hours):
        return None
    day = _parse_integer(cursor)
    cursor.accept_text("ST", "ND", "RD", "TH")
    return day if day and day <= _MAX_DAY_OF_MONTH else None


def _parse_start_of_hours(cursor: Cursor) -> bool | None:
    """Match the 7 of "NOV 7AM-9AM" and of "NOV 7-9AM", but not of "NOV 7-9"."""
    time = parse_time(cursor)
    if time and not time.has_meridiem and cursor.accept_kind(TokenKind.DASH, TokenKind.TO):
        time = parse_time(cursor)
        if cursor.has_kind(TokenKind.DASH, TokenKind.TO):
            return None
    return True if time and time.has_meridiem else None


def _parse_year(cursor: Cursor) -> int | None:
    cursor.accept_text(",")
    year = _parse_integer(cursor)
    return year if year and _CENTURY < year < _CENTURY + 100 else None


def _parse_integer(cursor: Cursor) -> int | None:
    token = cursor.accept_token(lambda token: token.text.isdigit() and len(token.text) <= 4)
    return int(token.text) if token else None


def _build_range(start: _PartialDate, end: _PartialDate) -> DateRange:
    """Raises ValueError if a date does not exist, or if a range with a year is reversed."""
    year = end.year or start.year
    first = date(start.year or year or _LEAP_YEAR, start.month, start.day or 1)
    _, month_length = calendar.monthrange(year or _LEAP_YEAR, end.month)
    last = date(year or _LEAP_YEAR, end.month, end.day or month_length)
    if year is None:
        return DateRange(f"{first:%m-%d}", f"{last:%m-%d}")
    if last < first:
        raise ValueError(f"end date {last} is before start date {first}")
    return DateRange(first.isoformat(), last.isoformat())
