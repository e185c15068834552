"""Times of day: 8AM-6PM, 7-9A, 10:30 TO NOON, 7.30-18.30, 730-4."""

import re
from dataclasses import dataclass, replace
from itertools import product

from curbsight.parser.clauses import ANY_TIME, TimeRange
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.tokens import format_tokens
from curbsight.parser.vocabulary import LINK_KINDS, TokenKind
from curbsight.parser.windows import measure_duration
from curbsight.signs.rule import MINUTES_PER_DAY, MINUTES_PER_HOUR

_NOON = 12 * MINUTES_PER_HOUR
# Signs use round minutes, or 12:01, 8:29 and 11:59. Others are misreadings or phone numbers.
_POSTED_MINUTES = {*range(0, MINUTES_PER_HOUR, 5), 1, 29, 59}
# Without AM or PM, a start from 7 o'clock is in the morning. "4-6" may be either.
_EARLIEST_IMPLIED_MORNING = 7 * MINUTES_PER_HOUR
_BARE_RANGE_PATTERN = re.compile(r"\d\d?-\d\d?")
_DAY_KINDS = (TokenKind.WEEKDAY, TokenKind.EVERY_DAY, TokenKind.WORKWEEK, TokenKind.SCHOOL_DAYS)
_TIME_WORD_KINDS = (TokenKind.MERIDIEM, TokenKind.NOON, TokenKind.MIDNIGHT)


@dataclass(frozen=True)
class ClockTime:
    # Minutes after midnight: one value, or the AM and the PM value if the sign gives neither.
    candidates: tuple[int, ...]
    is_24_hour: bool = False

    @property
    def has_meridiem(self) -> bool:
        return len(self.candidates) == 1 and not self.is_24_hour


def parse_time_range(cursor: Cursor) -> TimeRange | None:
    """time_range = (ANY_TIME | "24" HOUR | linked_times | adjacent_times) [ONLY]"""
    if cursor.accept_kind(TokenKind.ANY_TIME):
        return ANY_TIME
    time_range = (
        cursor.try_parse(_parse_24_hours)
        or cursor.try_parse(_parse_linked_times)
        or cursor.try_parse(_parse_adjacent_times)
    )
    # In "2P - 8AM-6PM" the second time starts the range, and 2P is a limit.
    if time_range is None or cursor.can_parse(_parse_range_end):
        return None
    cursor.accept_suffix("ONLY")
    return time_range


def parse_time(cursor: Cursor) -> ClockTime | None:
    """time = ["12"] (NOON | MIDNIGHT) | NUMBER [meridiem]"""
    if (named_minute := cursor.try_parse(_parse_named_time)) is not None:
        return ClockTime((named_minute,))
    number = cursor.accept_kind(TokenKind.NUMBER)
    if number is None or (minute := _convert_digits(number.text)) is None:
        return None
    offset = cursor.try_parse(_parse_meridiem)
    if minute >= _NOON + MINUTES_PER_HOUR:
        # "18.30PM" is redundant but clear. "15PM" is misread.
        is_valid = offset is None or (offset == _NOON and not number.text.isdigit())
        return ClockTime((minute,), is_24_hour=True) if is_valid else None
    if offset is not None:
        # "0AM" is 10AM with a digit lost.
        return ClockTime((minute % _NOON + offset,)) if minute >= MINUTES_PER_HOUR else None
    if number.text.startswith("0"):
        return ClockTime((minute,), is_24_hour=True)
    return ClockTime((minute, (minute + _NOON) % MINUTES_PER_DAY))


def _parse_24_hours(cursor: Cursor) -> TimeRange | None:
    is_match = cursor.accept_text("24") and cursor.accept_kind(TokenKind.HOUR)
    is_limit = cursor.has_kind(TokenKind.LIMIT, TokenKind.PARKING)
    return ANY_TIME if is_match and not is_limit else None


def _parse_linked_times(cursor: Cursor) -> TimeRange | None:
    """linked_times = time TO time | "BETWEEN" time "&" time"""
    start_index = cursor.index
    follows_text = not cursor.is_at_line_start or cursor.has_kind(
        *_DAY_KINDS, *_TIME_WORD_KINDS, offset=-1
    )
    follows_dash = cursor.has_kind(TokenKind.DASH, offset=-1)
    link_kind = TokenKind.AND if cursor.accept_text("BETWEEN") else TokenKind.TO
    start = parse_time(cursor)
    if start is None or not cursor.accept_run(TokenKind.DASH, link_kind):
        return None
    if (end := parse_time(cursor)) is None:
        return None
    tokens = cursor.get_tokens_since(start_index)
    if not _BARE_RANGE_PATTERN.fullmatch(format_tokens(tokens)):
        return _resolve_range(start, end)
    # Two bare numbers may also be a part number (R7-1), a phone number (3-1-1) or a date stamp.
    is_code = tokens[0].is_attached or follows_dash or cursor.has_kind(TokenKind.DASH)
    if is_code or not (follows_text or cursor.has_kind(*_DAY_KINDS, TokenKind.EXCEPT)):
        return None
    return replace(_resolve_range(start, end), is_ambiguous=True)


def _parse_adjacent_times(cursor: Cursor) -> TimeRange | None:
    """OCR often loses or garbles a small dash or TO: 8AM 6PM, 8AM O 6PM."""
    start = _parse_full_time(cursor)
    if not cursor.can_parse(_parse_full_time):
        cursor.accept_token(lambda token: len(token.text) <= len("TO"))
    end = _parse_full_time(cursor)
    return _resolve_range(start, end) if start and end else None


def _parse_full_time(cursor: Cursor) -> ClockTime | None:
    time = parse_time(cursor)
    return time if cursor.has_kind(*_TIME_WORD_KINDS, offset=-1) else None


def _parse_range_end(cursor: Cursor) -> ClockTime | None:
    """Match "-6PM", unless that time starts another range or a limit."""
    if not cursor.accept_kind(*LINK_KINDS):
        return None
    time = parse_time(cursor)
    return None if cursor.has_kind(*LINK_KINDS, TokenKind.HOUR, TokenKind.MINUTE) else time


def _parse_named_time(cursor: Cursor) -> int | None:
    cursor.accept_text("12", "12:00", "12.00")
    if cursor.accept_kind(TokenKind.NOON):
        return _NOON
    return 0 if cursor.accept_kind(TokenKind.MIDNIGHT) else None


def _parse_meridiem(cursor: Cursor) -> int | None:
    """Return the minute at which the named half of the day starts."""
    if cursor.accept_text("AM", "A"):
        return 0
    return _NOON if cursor.accept_text("PM", "P") else None


def _convert_digits(text: str) -> int | None:
    """Return the minutes after midnight for 7, 7:30, 7.30 or 730; None if it is no time."""
    hours, _, minutes = text.replace(".", ":").partition(":")
    if not minutes:
        hours, minutes = (hours[:-2], hours[-2:]) if len(hours) > 2 else (hours, "00")
    if len(hours) > 2 or len(minutes) != 2 or int(minutes) not in _POSTED_MINUTES:
        return None
    minute = int(hours) * MINUTES_PER_HOUR + int(minutes)
    return minute if minute <= MINUTES_PER_DAY else None


def _resolve_range(start: ClockTime, end: ClockTime) -> TimeRange:
    """Choose the shortest range that fits: 7-9AM starts at 07:00, and so does 7-6PM."""
    starts = start.candidates if end.has_meridiem else start.candidates[:1]
    # After 18:00, a sign would not write 8:00 for 20:00.
    ends = end.candidates[:1] if start.is_24_hour and starts[0] > _NOON else end.candidates
    start_minute, end_minute = min(product(starts, ends), key=lambda pair: measure_duration(*pair))
    if len(ends) == 1 or start.is_24_hour:
        is_ambiguous = False
    elif start.has_meridiem:
        # "8AM-10" has lost the word that tells a 2-hour range from a 14-hour one.
        is_ambiguous = (start_minute < _NOON) == (end_minute <= _NOON)
    else:
        is_ambiguous = start_minute < _EARLIEST_IMPLIED_MORNING or end_minute != ends[0]
    return TimeRange(start_minute % MINUTES_PER_DAY, end_minute or MINUTES_PER_DAY, is_ambiguous)
