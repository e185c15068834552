"""Triggers that no calendar gives: DURING SNOW EMERGENCY, EVENT DAYS, VEHICLES OVER 6 FT HIGH."""

from curbsight.parser.clauses import Condition
from curbsight.parser.grammar.cursor import Cursor, format_tokens
from curbsight.parser.grammar.remarks import parse_measurement
from curbsight.parser.vocabulary import TokenKind

_TRIGGER_KINDS = (TokenKind.TRIGGER, TokenKind.OVERSIZE)
_WORD_KINDS = (*_TRIGGER_KINDS, TokenKind.WHEN, TokenKind.FILLER, TokenKind.UNKNOWN)


def parse_condition(cursor: Cursor) -> Condition | None:
    """condition = [AND | OR] {word | measurement}, with a trigger among the words

    A condition stops a rule from prohibiting, so WHEN before unknown words is not enough.
    """
    is_additional = cursor.accept_text("&", "OR") is not None
    start_index = cursor.index
    while cursor.accept_run(*_WORD_KINDS) and cursor.try_parse(parse_measurement):
        pass
    tokens = cursor.get_tokens_since(start_index)
    if not any(token.kind in _TRIGGER_KINDS for token in tokens):
        return None
    return Condition(format_tokens(tokens).capitalize(), is_additional)
