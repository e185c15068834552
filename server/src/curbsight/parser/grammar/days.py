"""Days of the week: MON THRU FRI, SAT-SUN-HOL, EXCEPT SUNDAY, 1ST & 3RD TUESDAY."""

from dataclasses import replace

from curbsight.parser.clauses import WEEKEND_DAYS, Days, Exemption
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.times import parse_time_range
from curbsight.parser.tokens import format_tokens
from curbsight.parser.vocabulary import LINK_KINDS, PHRASES_BY_KIND, TokenKind
from curbsight.signs.rule import ALL_DAYS, LAST_WEEK_OF_MONTH

_WEEKDAY_NAMES = PHRASES_BY_KIND[TokenKind.WEEKDAY]
# These are also zone names and misread marks, so they count only in a range or a list: M-F.
_WEEKDAY_INITIALS = {
    initial: day
    for day, initials in enumerate(["SU", "M MO", "T TU", "W", "TH", "F FR", "SA"])
    for initial in initials.split()
}
_WORKWEEK = frozenset(ALL_DAYS) - WEEKEND_DAYS
_NAMED_DAYS = {
    TokenKind.EVERY_DAY: Days(frozenset(ALL_DAYS)),
    TokenKind.WORKWEEK: Days(_WORKWEEK),
    TokenKind.WEEKEND: Days(WEEKEND_DAYS),
    TokenKind.SCHOOL_DAYS: Days(_WORKWEEK, is_school_days=True),
}


def parse_days(cursor: Cursor) -> Days | None:
    """days = [EXCEPT] [weeks] day_list [weeks OF_MONTH] [ONLY | EXCEPTED]"""
    has_except = cursor.accept_kind(TokenKind.EXCEPT)
    cursor.accept_text("ON", "FOR")
    cursor.accept_text("THE")
    weeks = cursor.try_parse(_parse_weeks)
    days = _parse_day_list(cursor)
    if days is None:
        return None
    weeks = weeks or cursor.try_parse(_parse_trailing_weeks)
    cursor.accept_kind(TokenKind.OF_MONTH)
    cursor.accept_suffix("ONLY")
    has_excepted = not _is_most_of_week(days) and cursor.accept_kind(TokenKind.EXCEPTED)
    return replace(days, weeks_of_month=weeks or (), is_excluded=bool(has_except or has_excepted))


def parse_included_days(cursor: Cursor) -> Days | None:
    """included_days = "INCLUDING" day_list | day_list "INCLUDED"; no day is left out"""
    has_prefix = cursor.accept_text("INCLUDING")
    if _parse_day_list(cursor) and (has_prefix or cursor.accept_text("INCLUDED")):
        return _NAMED_DAYS[TokenKind.EVERY_DAY]
    return None


def parse_free_days(cursor: Cursor) -> Exemption | None:
    """free_days = day_list "FREE" | "FREE" [PARKING] ["ON"] day_list

    A limit may still apply on a free day, so the days are only shown.
    """
    start_index = cursor.index
    if has_prefix := cursor.accept_text("FREE"):
        cursor.accept_kind(TokenKind.PARKING)
        cursor.accept_text("ON")
    if _parse_day_list(cursor) is None:
        return None
    # In "MON-SAT FREE SUNDAY" the word belongs to the schedule after it.
    if not has_prefix and (
        not cursor.accept_text("FREE") or cursor.can_parse(parse_days, parse_time_range)
    ):
        return None
    return Exemption(format_tokens(cursor.get_tokens_since(start_index)).title())


def parse_weekday(cursor: Cursor) -> int | None:
    token = cursor.accept_kind(TokenKind.WEEKDAY)
    return _WEEKDAY_NAMES.index(token.text) if token else None


def _parse_day_list(cursor: Cursor) -> Days | None:
    """day_list = item {[AND | OR | DASH] item}"""
    first_item = cursor.try_parse(_parse_item) or _parse_listed_initial(cursor)
    if first_item is None:
        return None
    first_end_index = cursor.index
    items = [first_item]
    while item := cursor.try_parse(_parse_next_item):
        items.append(item)
    # "MON-FRI, HOLIDAYS EXCEPTED" excepts only the holidays; "SAT, SUN EXCEPTED" both days.
    if cursor.has_kind(TokenKind.EXCEPTED) and _is_most_of_week(first_item):
        cursor.index = first_end_index
        return first_item
    return Days(
        frozenset(day for item in items for day in item.days),
        has_holidays=any(item.has_holidays for item in items),
        is_school_days=any(item.is_school_days for item in items),
        is_ambiguous=len(items) > 1 and cursor.has_kind(TokenKind.WEEKEND, offset=-1),
    )


def _is_most_of_week(days: Days) -> bool:
    return len(days.days) >= len(_WORKWEEK)


def _parse_listed_initial(cursor: Cursor) -> Days | None:
    """Match the M of "M, W, F", but not of "ZONE M & W"."""
    if cursor.has_kind(TokenKind.ZONE, TokenKind.PERMIT, offset=-1):
        return None
    day = _parse_weekday_or_initial(cursor)
    if day is None or not cursor.has_kind(TokenKind.AND) or not cursor.can_parse(_parse_next_item):
        return None
    return Days(frozenset({day}))


def _parse_next_item(cursor: Cursor) -> Days | None:
    separators = cursor.accept_run(TokenKind.AND, TokenKind.OR, TokenKind.DASH)
    if separators:
        cursor.accept_text("ON")
    follows_holidays = cursor.has_kind(TokenKind.HOLIDAY, offset=-1)
    if item := cursor.try_parse(_parse_item):
        # In "EXCEPT HOLIDAYS TUESDAY" and "EXCEPT SUN MON-SAT" a second list starts.
        starts_list = not separators and (follows_holidays or _is_most_of_week(item))
        return None if starts_list else item
    day = _parse_weekday_or_initial(cursor) if separators else None
    return None if day is None else Days(frozenset({day}))


def _parse_item(cursor: Cursor) -> Days | None:
    """item = named_days | holidays | weekday_chain | unlinked_range | weekday"""
    if token := cursor.accept_kind(*_NAMED_DAYS):
        return _NAMED_DAYS[token.kind]
    if holidays := cursor.try_parse(_parse_holidays):
        return holidays
    if chain := cursor.try_parse(_parse_weekday_chain) or cursor.try_parse(_parse_unlinked_range):
        return chain
    weekday = parse_weekday(cursor)
    return None if weekday is None else Days(frozenset({weekday}))


def _parse_holidays(cursor: Cursor) -> Days | None:
    """holidays = [any adjective, such as PUBLIC or FEDERAL] HOLIDAY"""
    cursor.accept_kind(TokenKind.FILLER, TokenKind.UNKNOWN)
    return Days(frozenset(), has_holidays=True) if cursor.accept_kind(TokenKind.HOLIDAY) else None


def _parse_weekday_chain(cursor: Cursor) -> Days | None:
    """Two linked days are a range, MON-FRI. More are a list, MON-WED-FRI."""
    is_between = cursor.accept_text("BETWEEN")
    if (first_day := _parse_weekday_or_initial(cursor)) is None:
        return None
    if is_between and cursor.accept_text("&") and (last_day := parse_weekday(cursor)) is not None:
        return _build_range(first_day, last_day)
    days = [first_day]
    while (day := cursor.try_parse(_parse_linked_weekday)) is not None:
        days.append(day)
    if len(days) == 2:
        return _build_range(*days)
    return Days(frozenset(days)) if len(days) > 2 else None


def _parse_unlinked_range(cursor: Cursor) -> Days | None:
    """MON FRI has lost its dash. MON THU has not: many streets are cleaned on those two days."""
    if not cursor.accept_text("MONDAY"):
        return None
    last_day = cursor.accept_text("FRIDAY", "SATURDAY", "SUNDAY")
    return _build_range(1, _WEEKDAY_NAMES.index(last_day.text)) if last_day else None


def _build_range(first_day: int, last_day: int) -> Days:
    week = ALL_DAYS[first_day:] + ALL_DAYS[:first_day]
    return Days(frozenset(week[: week.index(last_day) + 1]))


def _parse_linked_weekday(cursor: Cursor) -> int | None:
    is_linked = cursor.accept_run(*LINK_KINDS)
    return _parse_weekday_or_initial(cursor) if is_linked else None


def _parse_weekday_or_initial(cursor: Cursor) -> int | None:
    initial = cursor.accept_text(*_WEEKDAY_INITIALS)
    return _WEEKDAY_INITIALS[initial.text] if initial else parse_weekday(cursor)


def _parse_weeks(cursor: Cursor) -> tuple[int, ...] | None:
    """weeks = ORDINAL {[AND] ORDINAL}"""
    weeks = []
    while ordinal := cursor.accept_kind(TokenKind.ORDINAL):
        weeks.append(LAST_WEEK_OF_MONTH if ordinal.text == "LAST" else int(ordinal.text[0]))
        cursor.accept_run(TokenKind.AND)
    return tuple(weeks) or None


def _parse_trailing_weeks(cursor: Cursor) -> tuple[int, ...] | None:
    weeks = _parse_weeks(cursor)
    return weeks if cursor.accept_text("WEEK") or cursor.has_kind(TokenKind.OF_MONTH) else None
