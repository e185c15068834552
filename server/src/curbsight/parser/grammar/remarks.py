"""Text with no effect on the rules: fines, phone numbers, distances, the city's name."""

from curbsight.parser.clauses import Remark
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.free_text import accept_details
from curbsight.parser.grammar.limits import parse_time_limit
from curbsight.parser.tokens import Token
from curbsight.parser.vocabulary import TokenKind


def parse_remark(cursor: Cursor) -> Remark | None:
    """remark = notice | other_duration | measurement | price | FILLER | BOUNDARY"""
    start_index = cursor.index
    is_match = (
        cursor.try_parse(_parse_notice)
        or cursor.try_parse(_parse_other_duration)
        or cursor.try_parse(_parse_measurement)
        or cursor.try_parse(_parse_price)
        or cursor.accept_kind(TokenKind.FILLER, TokenKind.BOUNDARY)
    )
    return Remark(cursor.get_tokens_since(start_index)) if is_match else None


def _parse_measurement(cursor: Cursor) -> Token | None:
    """measurement = NUMBER [DASH] MEASURE"""
    number = cursor.accept_kind(TokenKind.NUMBER)
    cursor.accept_kind(TokenKind.DASH)
    return number if cursor.accept_kind(TokenKind.MEASURE) else None


def _parse_notice(cursor: Cursor) -> Token | None:
    """notice = REMARK details"""
    if remark := cursor.accept_kind(TokenKind.REMARK):
        accept_details(cursor)
    return remark


def _parse_other_duration(cursor: Cursor) -> Token | None:
    """A duration that is no limit: NO RETURN WITHIN 1 HOUR, 25 CENTS PER 15 MIN."""
    prefix = cursor.accept_kind(TokenKind.NO_RETURN) or cursor.accept_text("PER")
    has_duration = cursor.accept_kind(TokenKind.HOUR) or parse_time_limit(cursor)
    return prefix if has_duration else None


def _parse_price(cursor: Cursor) -> Token | None:
    return cursor.accept_text("$", "#") and cursor.accept_kind(TokenKind.NUMBER)
