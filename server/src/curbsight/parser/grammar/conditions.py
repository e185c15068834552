"""Triggers that no calendar gives: DURING SNOW EMERGENCY, EVENT DAYS, VEHICLES OVER 6 FT HIGH."""

from curbsight.parser.clauses import Condition, TimeRange
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.free_text import accept_free_text
from curbsight.parser.grammar.times import parse_time_range
from curbsight.parser.tokens import format_tokens
from curbsight.parser.vocabulary import TokenKind

_TRIGGER_KINDS = {TokenKind.TRIGGER, TokenKind.OCCASION}
_KNOWN_KINDS = {*_TRIGGER_KINDS, TokenKind.WHEN, TokenKind.FILLER, TokenKind.MEASURE}
_DETAIL_KINDS = {*_KNOWN_KINDS, TokenKind.UNKNOWN, TokenKind.NUMBER, TokenKind.DASH, TokenKind.OR}
_USER_GROUP_KINDS = (
    TokenKind.ONLY,
    TokenKind.EXCEPTED,
    TokenKind.PARKING,
    TokenKind.PERMIT,
    TokenKind.USER_CLASS,
)


def parse_condition(cursor: Cursor) -> Condition | None:
    """condition = ["&" | OR | "INCLUDING"] free text that has a TRIGGER or an OCCASION

    A condition stops a rule from prohibiting, so WHEN before unknown words is not enough.
    """
    has_conjunction = cursor.accept_text("&", "OR", "INCLUDING") is not None
    if not cursor.has_kind(*_KNOWN_KINDS, TokenKind.UNKNOWN):
        return None
    legible_lines = {token.line_index for token in cursor.tokens if token.kind in _KNOWN_KINDS}
    tokens = accept_free_text(
        cursor, lambda token: token.kind in _DETAIL_KINDS and token.line_index in legible_lines
    )
    kinds = {token.kind for token in tokens}
    if not kinds & _TRIGGER_KINDS:
        return None
    is_explicit = bool(kinds & {TokenKind.WHEN, TokenKind.TRIGGER})
    if is_explicit:
        cursor.accept_suffix("ONLY")
    elif cursor.has_kind(*_USER_GROUP_KINDS):
        # EVENT VEHICLES ONLY names users, not a time.
        return None
    text = format_tokens(tokens).capitalize()
    is_additional = has_conjunction or not is_explicit or cursor.can_parse(_parse_added_hours)
    return Condition(text, is_additional)


def _parse_added_hours(cursor: Cursor) -> TimeRange | None:
    """Match the end of "WHEN FLOODED AND 1AM-5AM". The free text may have consumed an OR."""
    has_conjunction = cursor.accept_text("&", "OR") or cursor.has_kind(TokenKind.OR, offset=-1)
    return parse_time_range(cursor) if has_conjunction else None
