"""Runs of words that the grammar takes as a whole, without parsing them."""

from collections.abc import Callable

from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.dates import parse_date_range
from curbsight.parser.grammar.days import parse_days
from curbsight.parser.grammar.limits import parse_time_limit
from curbsight.parser.grammar.times import parse_time_range
from curbsight.parser.tokens import Token
from curbsight.parser.vocabulary import TokenKind

# Bounds the lookahead from each token. The longest real descriptions have about 12 words.
MAX_FREE_TEXT_LENGTH = 16
_DETAIL_KINDS = (
    TokenKind.NUMBER,
    TokenKind.UNKNOWN,
    TokenKind.FILLER,
    TokenKind.DASH,
    TokenKind.AND,
)


def is_at_quantity(cursor: Cursor) -> bool:
    """Return whether hours, days, dates or a limit start here. Free text must not absorb them."""
    return cursor.can_parse(parse_time_range, parse_time_limit, parse_days, parse_date_range)


def accept_free_text(cursor: Cursor, predicate: Callable[[Token], bool]) -> tuple[Token, ...]:
    """Consume and return the tokens that satisfy `predicate`, up to the next quantity."""
    start_index = cursor.index
    for _ in range(MAX_FREE_TEXT_LENGTH):
        if is_at_quantity(cursor) or not cursor.accept_token(predicate):
            break
    return cursor.get_tokens_since(start_index)


def accept_details(cursor: Cursor) -> None:
    """Consume the names and numbers that finish the current line."""
    accept_free_text(
        cursor, lambda token: token.kind in _DETAIL_KINDS and not cursor.is_at_line_start
    )
