"""Time limits: 2 HOUR PARKING, 90 MIN LIMIT, MAX STAY 1.5 HOURS, 1/2P, P10, 3 HMP."""

from fractions import Fraction

from curbsight.parser.clauses import TimeLimit
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.times import parse_time_range
from curbsight.parser.vocabulary import TokenKind
from curbsight.signs.rule import MINUTES_PER_HOUR

_UNIT_MINUTES = {
    TokenKind.HOUR: MINUTES_PER_HOUR,
    TokenKind.METERED_HOUR: MINUTES_PER_HOUR,
    TokenKind.MINUTE: 1,
    TokenKind.METERED_MINUTE: 1,
}
_METERED_UNITS = (TokenKind.METERED_HOUR, TokenKind.METERED_MINUTE)
# A larger number without a unit is taken as minutes, the stricter reading.
_MAX_IMPLIED_HOURS = 4
# 12P is more often a misread 1/2P than twelve hours.
_FRACTIONS_WITHOUT_SLASH = {12: Fraction(1, 2), 14: Fraction(1, 4)}
# Any other limit, such as 21 hours, is a misreading.
_POSTED_LIMIT_MINUTES = {
    *(1, 2, 3),
    *range(5, 181, 5),
    *(hours * MINUTES_PER_HOUR for hours in (*range(4, 15), 16, 18, 24, 36, 48, 72)),
}


def parse_time_limit(cursor: Cursor) -> TimeLimit | None:
    """time_limit = limit [limit FREE] [ONLY]"""
    limit = _parse_limit(cursor)
    if limit is None or limit.minutes not in _POSTED_LIMIT_MINUTES:
        return None
    cursor.try_parse(_parse_free_period)
    cursor.accept_suffix("ONLY")
    return limit


def _parse_free_period(cursor: Cursor) -> TimeLimit | None:
    """The unpaid start of a paid stay does not shorten the stay."""
    period = _parse_limit(cursor)
    return period if cursor.accept_kind(TokenKind.FREE) else None


def _parse_limit(cursor: Cursor) -> TimeLimit | None:
    return (
        cursor.try_parse(_parse_limit_with_unit)
        or cursor.try_parse(_parse_hours_before_p)
        or cursor.try_parse(_parse_minutes_after_p)
        or cursor.try_parse(_parse_limit_without_unit)
    )


def _parse_limit_with_unit(cursor: Cursor) -> TimeLimit | None:
    """limit_with_unit = [LIMIT] amount ["PARKING" [LIMIT]] unit {PARKING | LIMIT}"""
    prefixes = cursor.accept_run(TokenKind.LIMIT)
    amount = _parse_amount(cursor)
    cursor.accept_kind(TokenKind.DASH)
    # A unit that is printed below its digit is read after the words beside it.
    if cursor.accept_text("PARKING"):
        cursor.accept_kind(TokenKind.LIMIT)
    unit = cursor.accept_kind(*_UNIT_MINUTES)
    if amount is None or unit is None:
        return None
    suffixes = cursor.accept_run(TokenKind.PARKING, TokenKind.LIMIT)
    return TimeLimit(
        int(amount * _UNIT_MINUTES[unit.kind]),
        is_metered=unit.kind in _METERED_UNITS,
        is_qualifier={token.kind for token in prefixes + suffixes} == {TokenKind.LIMIT},
    )


def _parse_limit_without_unit(cursor: Cursor) -> TimeLimit | None:
    """limit_without_unit = amount [UNKNOWN], first on a line, before PARKING, LIMIT or PAYMENT

    The small unit beside a tall digit is often missed or garbled.
    """
    amount = _parse_amount(cursor) if cursor.is_at_line_start else None
    garbled_unit = cursor.accept_kind(TokenKind.UNKNOWN)
    if amount is None or not cursor.has_kind(TokenKind.PARKING, TokenKind.LIMIT, TokenKind.PAYMENT):
        return None
    cursor.accept_run(TokenKind.PARKING, TokenKind.LIMIT)
    unit_minutes = MINUTES_PER_HOUR if amount <= _MAX_IMPLIED_HOURS else 1
    return TimeLimit(int(amount * unit_minutes), is_ambiguous=garbled_unit is not None)


def _parse_hours_before_p(cursor: Cursor) -> TimeLimit | None:
    """Australian 2P is two hours."""
    amount = _parse_amount(cursor)
    if amount is None or not cursor.accept_text("P"):
        return None
    hours = _FRACTIONS_WITHOUT_SLASH.get(int(amount), amount)
    return TimeLimit(int(hours * MINUTES_PER_HOUR), is_ambiguous=hours != amount)


def _parse_minutes_after_p(cursor: Cursor) -> TimeLimit | None:
    """Australian P10 is ten minutes. After a dash it is a part number."""
    if cursor.has_kind(TokenKind.DASH, offset=-1) or not cursor.accept_text("P"):
        return None
    if cursor.can_parse(parse_time_range, _parse_limit_with_unit, _parse_hours_before_p):
        return None
    number = cursor.accept_token(lambda token: token.text.isdigit())
    return TimeLimit(int(number.text)) if number else None


def _parse_amount(cursor: Cursor) -> Fraction | None:
    """amount = fraction | NUMBER [fraction]"""
    if fraction := cursor.try_parse(_parse_fraction):
        return fraction
    number = cursor.accept_kind(TokenKind.NUMBER)
    if number is None or ":" in number.text:
        return None
    return Fraction(number.text) + (cursor.try_parse(_parse_fraction) or 0)


def _parse_fraction(cursor: Cursor) -> Fraction | None:
    """A line that starts with /2 has lost a small numerator."""
    is_at_line_start = cursor.is_at_line_start
    numerator = cursor.accept_text("1", "3")
    if cursor.accept_kind(TokenKind.HALF):
        return Fraction(1, 2)
    if not (numerator or is_at_line_start) or not cursor.accept_text("/"):
        return None
    if (denominator := cursor.accept_text("2", "4")) is None:
        return None
    return Fraction(int(numerator.text) if numerator else 1, int(denominator.text))
