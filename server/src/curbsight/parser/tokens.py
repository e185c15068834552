"""The tokenizer's output."""

from collections.abc import Iterable
from dataclasses import dataclass

from curbsight.parser.vocabulary import TokenKind


# Compared by identity, because one line can hold the same word twice.
@dataclass(frozen=True, eq=False)
class Token:
    kind: TokenKind
    # Canonical words, such as MONDAY for MON. For an arrow, the value of its Side.
    text: str
    # The words as printed, after correction. Empty for a symbol.
    spelling: str
    line_index: int
    score: float
    is_corrected: bool = False
    # Whether no space separates the token from the previous one, as with the 2 of B2.
    is_attached: bool = False


def format_tokens(tokens: Iterable[Token]) -> str:
    """Return the printed words of `tokens` in lower case, for text that users see."""
    text = " ".join(token.spelling for token in tokens if token.spelling)
    return text.replace(" - ", "-").replace(" / ", "/").replace(" ,", ",").strip("-/,& ").lower()
