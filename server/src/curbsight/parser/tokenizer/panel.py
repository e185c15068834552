"""Turns a panel's lines and symbols into tokens, by the longest phrase in the vocabulary."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from curbsight.parser.tokenizer.damaged_lines import correct_line
from curbsight.parser.tokenizer.normalization import split_runs
from curbsight.parser.tokenizer.short_words import correct_short_words
from curbsight.parser.tokenizer.spelling import NUMBER_PATTERN, split_words
from curbsight.parser.tokens import Token
from curbsight.parser.vocabulary import CANONICAL_WORDS, KINDS_BY_PHRASE, TokenKind
from curbsight.signs.panel import Panel, Symbol, SymbolKind, TextLine
from curbsight.signs.rule import Side

_MAX_PHRASE_LENGTH = max(map(len, KINDS_BY_PHRASE))
_ARROW_SIDES = {
    SymbolKind.LEFT_ARROW: Side.LEFT,
    SymbolKind.RIGHT_ARROW: Side.RIGHT,
    SymbolKind.DOUBLE_ARROW: Side.BOTH,
    SymbolKind.VERTICAL_ARROW: Side.BOTH,
}
_PICTOGRAM_KINDS = {
    SymbolKind.NO_PARKING: TokenKind.NO_PARKING,
    SymbolKind.NO_STOPPING: TokenKind.NO_STOPPING,
    SymbolKind.WHEELCHAIR: TokenKind.RESERVED,
    SymbolKind.BROOM: TokenKind.STREET_CLEANING,
}


def tokenize_panel(panel: Panel) -> list[Token]:
    words: list[Token] = []
    for line_index, element in enumerate(panel.elements):
        if isinstance(element, Symbol):
            words.append(_tokenize_symbol(element, line_index))
        else:
            words.extend(_tokenize_line(element, line_index))
    return list(_merge_phrases(correct_short_words(words)))


def _tokenize_symbol(symbol: Symbol, line_index: int) -> Token:
    if symbol.kind in _ARROW_SIDES:
        return Token(TokenKind.ARROW, _ARROW_SIDES[symbol.kind], "", line_index, symbol.score)
    return Token(_PICTOGRAM_KINDS[symbol.kind], symbol.kind, "", line_index, symbol.score)


def _tokenize_line(line: TextLine, line_index: int) -> Iterator[Token]:
    runs = split_runs(line.text)
    corrected_runs = correct_line(runs)
    for run in corrected_runs or runs:
        for word_index, word in enumerate(split_words(run)):
            text = CANONICAL_WORDS.get(word.spelling, word.spelling)
            yield Token(
                TokenKind.NUMBER if NUMBER_PATTERN.fullmatch(text) else TokenKind.UNKNOWN,
                text,
                word.spelling,
                line_index,
                line.score,
                is_corrected=word.is_corrected or corrected_runs is not None,
                is_attached=word_index > 0,
            )


def _merge_phrases(words: Sequence[Token]) -> Iterator[Token]:
    index = 0
    while index < len(words):
        token, word_count = _match_phrase(words[index : index + _MAX_PHRASE_LENGTH])
        yield token
        index += word_count


def _match_phrase(words: Sequence[Token]) -> tuple[Token, int]:
    """Return the token for the longest phrase at the start of `words`, and its word count."""
    for word_count in range(len(words), 0, -1):
        candidate = words[:word_count]
        # A hyphen inside a phrase is a space: TOW-AWAY.
        phrase = tuple(
            word.text
            for index, word in enumerate(candidate)
            if word.text != "-" or index in (0, word_count - 1)
        )
        if phrase in KINDS_BY_PHRASE:
            token = replace(
                words[0],
                kind=KINDS_BY_PHRASE[phrase],
                text=" ".join(phrase),
                spelling=" ".join(word.spelling for word in candidate),
                score=min(word.score for word in candidate),
                is_corrected=any(word.is_corrected for word in candidate),
            )
            return token, word_count
    return words[0], 1
