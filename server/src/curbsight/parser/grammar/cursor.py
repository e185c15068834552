"""A position in a list of tokens, with backtracking."""

from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from curbsight.parser.tokens import Token
from curbsight.parser.vocabulary import TokenKind

Result = TypeVar("Result")


class Cursor:
    """A production takes a cursor and returns None if it does not match.

    It may leave the cursor anywhere when it fails, so callers go through `try_parse`.
    """

    def __init__(self, tokens: Sequence[Token]) -> None:
        self.tokens = tokens
        self.index = 0
        # Memoized by production and start index, because lookahead repeats most attempts.
        self._results: dict[tuple[object, int], Any] = {}
        self._end_indexes: dict[tuple[object, int], int] = {}

    @property
    def is_at_line_start(self) -> bool:
        previous_token, token = self.peek_token(-1), self.peek_token()
        return not previous_token or not token or previous_token.line_index != token.line_index

    def peek_token(self, offset: int = 0) -> Token | None:
        index = self.index + offset
        return self.tokens[index] if 0 <= index < len(self.tokens) else None

    def has_kind(self, *kinds: TokenKind, offset: int = 0) -> bool:
        token = self.peek_token(offset)
        return token is not None and token.kind in kinds

    def accept_token(self, predicate: Callable[[Token], bool]) -> Token | None:
        """Consume and return the next token if it satisfies `predicate`."""
        token = self.peek_token()
        if token is None or not predicate(token):
            return None
        self.index += 1
        return token

    def accept_kind(self, *kinds: TokenKind) -> Token | None:
        return self.accept_token(lambda token: token.kind in kinds)

    def accept_text(self, *texts: str) -> Token | None:
        return self.accept_token(lambda token: token.text in texts)

    def accept_suffix(self, text: str) -> Token | None:
        """Consume and return `text` only if it is on the same line as the previous token."""
        return None if self.is_at_line_start else self.accept_text(text)

    def accept_run(self, *kinds: TokenKind) -> list[Token]:
        """Consume and return all consecutive tokens of `kinds`."""
        tokens = []
        while token := self.accept_kind(*kinds):
            tokens.append(token)
        return tokens

    def accept_line(self) -> list[Token]:
        """Consume and return the tokens up to the end of the next token's line."""
        line_index = self.tokens[self.index].line_index
        tokens = []
        while token := self.accept_token(lambda token: token.line_index == line_index):
            tokens.append(token)
        return tokens

    def try_parse(self, production: Callable[["Cursor"], Result | None]) -> Result | None:
        """Run `production`, and restore the position if it does not match."""
        start_index = self.index
        key = (production, start_index)
        if key not in self._results:
            self._results[key] = production(self)
            self._end_indexes[key] = start_index if self._results[key] is None else self.index
        self.index = self._end_indexes[key]
        result: Result | None = self._results[key]
        return result

    def can_parse(self, *productions: Callable[["Cursor"], object]) -> bool:
        """Return whether any of `productions` matches here, without consuming a token."""
        start_index = self.index
        is_match = any(self.try_parse(production) is not None for production in productions)
        self.index = start_index
        return is_match

    def get_tokens_since(self, start_index: int) -> tuple[Token, ...]:
        return tuple(self.tokens[start_index : self.index])
