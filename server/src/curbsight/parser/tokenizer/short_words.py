"""Corrects words that are too short to correct on their own, from the words around them.

ZOME is ZONE after TOW, and FRL is FRI after "MON -". Elsewhere both stay unknown.
"""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from functools import lru_cache
from itertools import pairwise, product

from curbsight.parser.tokenizer.spelling import find_similar_word
from curbsight.parser.tokens import Token
from curbsight.parser.vocabulary import CANONICAL_WORDS, KINDS_BY_PHRASE, PHRASES_BY_KIND, TokenKind

_SHORT_WORD_LENGTHS = range(2, 6)


def _list_words(*kinds: TokenKind) -> list[str]:
    return [phrase for kind in kinds for phrase in PHRASES_BY_KIND[kind] if " " not in phrase]


_WEEKDAYS = _list_words(TokenKind.WEEKDAY)
_MONTHS = _list_words(TokenKind.MONTH)
_USERS = _list_words(TokenKind.USER_CLASS, TokenKind.LOADING, TokenKind.PERMIT)
_ANY_NUMBER = "0"
_LINKS = {"-", "&", ",", "THRU", "TO"}
# Words that follow one another, apart from any link between them.
_WORD_PAIRS = {
    *(pair for phrase in KINDS_BY_PHRASE for pair in pairwise(phrase)),
    *product([_ANY_NUMBER], ["AM", "PM", "NOON", "HOUR", "MINUTE"]),
    *product(["AM", "PM", "EXCEPT", *_WEEKDAYS], _WEEKDAYS),
    *product([*_WEEKDAYS, *_MONTHS], ["THRU"]),
    *product(_MONTHS, _MONTHS),
    *product([*_USERS, "PARKING", "VEHICLE"], ["ONLY", "ZONE", "STAND", "STOP"]),
}


def correct_short_words(words: Sequence[Token]) -> list[Token]:
    corrected_words: list[Token] = []
    for index, word in enumerate(words):
        is_unknown = word.kind is TokenKind.UNKNOWN and word.text not in CANONICAL_WORDS
        if is_unknown and len(word.text) in _SHORT_WORD_LENGTHS:
            previous_word = _find_neighbor(reversed(corrected_words))
            next_word = _find_neighbor(words[index + 1 :])
            if spelling := find_similar_word(word.text, _list_spellings(previous_word, next_word)):
                word = replace(
                    word, text=CANONICAL_WORDS[spelling], spelling=spelling, is_corrected=True
                )
        corrected_words.append(word)
    return corrected_words


def _find_neighbor(words: Iterable[Token]) -> str | None:
    """Return the first of `words` that is not a link."""
    for word in words:
        if word.text not in _LINKS:
            return _ANY_NUMBER if word.kind is TokenKind.NUMBER else word.text
    return None


@lru_cache(maxsize=1024)
def _list_spellings(previous_word: str | None, next_word: str | None) -> list[str]:
    """Return every spelling that can follow `previous_word` or precede `next_word`."""
    expected_words = {second for first, second in _WORD_PAIRS if first == previous_word}
    expected_words |= {first for first, second in _WORD_PAIRS if second == next_word}
    # EXCEPT inverts the days after it, and its spelling EX is close to too many words.
    return [
        spelling
        for spelling, word in CANONICAL_WORDS.items()
        if word in expected_words and spelling != "EX"
    ]
