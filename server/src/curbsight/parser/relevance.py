"""Tells parking text from other text in a photo, one line at a time."""

from curbsight.parser.tokenizer.panel import tokenize_panel
from curbsight.parser.vocabulary import TokenKind
from curbsight.signs.panel import Panel, TextLine

# These are as common on shop fronts and other road signs as on parking signs.
_GENERAL_KINDS = {
    TokenKind.AND,
    TokenKind.BOUNDARY,
    TokenKind.COLOR,
    TokenKind.DASH,
    TokenKind.FILLER,
    TokenKind.FREE,
    TokenKind.LIMIT,
    TokenKind.MEASURE,
    TokenKind.NUMBER,
    TokenKind.OR,
    TokenKind.OTHER_SIGN,
    TokenKind.REMARK,
    TokenKind.SPACE,
    TokenKind.TO,
    TokenKind.UNKNOWN,
    TokenKind.USER_CLASS,
    TokenKind.WHEN,
}


def count_parking_words(line: str) -> int:
    """Return how many words of `line`, after OCR correction, are typical of parking signs."""
    tokens = tokenize_panel(Panel((TextLine(line),)))
    return sum(len(token.text.split()) for token in tokens if token.kind not in _GENERAL_KINDS)
