"""Checks of a sign's text. Each returns True if it finds a reason for doubt."""

from itertools import pairwise

from curbsight.parser.clauses import Arrow, DateRange, Days, TimeRange
from curbsight.parser.semantics.sign import Sign
from curbsight.parser.vocabulary import TokenKind
from curbsight.signs.rule import RuleKind

_SCHEDULE_KINDS = {
    TokenKind.HOLIDAY,
    TokenKind.MERIDIEM,
    TokenKind.MIDNIGHT,
    TokenKind.MONTH,
    TokenKind.NOON,
    TokenKind.OF_MONTH,
    TokenKind.ORDINAL,
    TokenKind.WEEKDAY,
    TokenKind.WEEKEND,
    TokenKind.WORKWEEK,
}
_KEYWORD_KINDS = {
    *_SCHEDULE_KINDS,
    TokenKind.EXCEPTED,
    TokenKind.FRAGMENT,
    TokenKind.HOUR,
    TokenKind.LIMIT,
    TokenKind.METERED_HOUR,
    TokenKind.METERED_MINUTE,
    TokenKind.MINUTE,
    TokenKind.WHEN,
}
_LINK_WORDS = ("-", "/", "&", "THRU", "TO")
# Headings of the UK and Australia, where numeric dates have the day first.
_DAY_FIRST_HEADINGS = {"BAY SUSPENDED", "CLEARWAY", "NO LOADING", "NO WAITING", "PARKING SUSPENDED"}


def _has_unexplained_keyword(sign: Sign) -> bool:
    """HOUR without its number, or half a time range."""
    return any(
        token.kind in _KEYWORD_KINDS or ":" in token.text for token in sign.unexplained_tokens
    )


def _has_garbled_schedule(sign: Sign) -> bool:
    """An unknown word or an unexplained number directly beside a day or a time."""
    schedule_tokens = {
        token for token in sign.rule_tokens if token.kind in {*_SCHEDULE_KINDS, TokenKind.NUMBER}
    }
    garbled_tokens = {
        token
        for token in sign.unexplained_tokens
        if token.kind in (TokenKind.UNKNOWN, TokenKind.NUMBER)
    }
    tokens = [token for token in sign.tokens if token.text not in _LINK_WORDS]
    return any(
        {first, second} & schedule_tokens and {first, second} & garbled_tokens
        for first, second in pairwise(tokens)
        if first.line_index == second.line_index
    )


def _has_lost_day(sign: Sign) -> bool:
    """A link with a day on one side only: "MON &", "- FRI"."""
    unexplained_links = {token for token in sign.unexplained_tokens if token.text in _LINK_WORDS}
    return any(
        {first, second} & unexplained_links
        and {first.kind, second.kind} & {TokenKind.WEEKDAY, TokenKind.WEEKEND}
        for first, second in pairwise(sign.tokens)
        if first.line_index == second.line_index
    )


def _has_unread_addition(sign: Sign) -> bool:
    """AND after a schedule adds times that no clause explains: TUESDAY AND MARKET DAYS."""
    return any(
        first.kind in _SCHEDULE_KINDS
        and second.text == "&"
        and second in sign.unexplained_tokens
        and third not in sign.rule_tokens
        for first, second, third in zip(sign.tokens, sign.tokens[1:], sign.tokens[2:], strict=False)
    )


def _has_lost_hours(sign: Sign) -> bool:
    """Days without hours are rare, so they are trusted only on a cleanly read sign."""
    has_days_alone = any(
        set(map(type, regulation.schedule)) == {Days} for regulation in sign.regulations
    )
    return has_days_alone and (_has_corrected_word(sign) or _has_unexplained_text(sign))


def _has_duration_alone(sign: Sign) -> bool:
    """30 MINUTE with nothing after it has lost PARKING, or LOADING ZONE."""
    duration_kinds = (TokenKind.NUMBER, TokenKind.HOUR, TokenKind.MINUTE)
    return all(token.kind in duration_kinds for token in sign.tokens)


def _has_unposted_hours(sign: Sign) -> bool:
    """NO OVERNIGHT PARKING leaves its hours to local law."""
    has_hours = any(regulation.has_type(TimeRange) for regulation in sign.regulations)
    return not has_hours and any("OVERNIGHT" in token.text for token in sign.rule_tokens)


def _has_unclear_date_order(sign: Sign) -> bool:
    """The grammar reads 01/02/27 with the month first."""
    texts = {token.text for token in sign.rule_tokens}
    has_dates = any(regulation.has_type(DateRange) for regulation in sign.regulations)
    return has_dates and "/" in texts and bool(texts & _DAY_FIRST_HEADINGS)


def _has_unclear_permission(sign: Sign) -> bool:
    """PARALLEL or UNRESTRICTED gives a yes without limits, so the sign must be about parking."""
    is_permission = all(regulation.kind is RuleKind.OTHER for regulation in sign.regulations)
    return is_permission and not any(
        token.kind is TokenKind.PARKING or "PARK" in token.text for token in sign.tokens
    )


def _has_unassigned_arrow(sign: Sign) -> bool:
    """One regulation has an arrow, which may or may not be meant for the others too."""
    return len({regulation.has_type(Arrow) for regulation in sign.regulations}) > 1


def _has_corrected_word(sign: Sign) -> bool:
    return any(token.is_corrected for token in sign.rule_tokens)


def _has_unexplained_text(sign: Sign) -> bool:
    return any(token.text.isalnum() for token in sign.unexplained_tokens)


SERIOUS_SIGN_CHECKS = (
    _has_unexplained_keyword,
    _has_garbled_schedule,
    _has_lost_day,
    _has_unread_addition,
    _has_lost_hours,
    _has_duration_alone,
    _has_unposted_hours,
    _has_unclear_date_order,
    _has_unclear_permission,
    _has_unassigned_arrow,
)
MINOR_SIGN_CHECKS = (_has_corrected_word, _has_unexplained_text)
