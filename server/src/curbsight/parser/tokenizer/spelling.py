"""Splits joined words and corrects misread ones against the vocabulary."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from curbsight.parser.vocabulary import CANONICAL_WORDS

NUMBER_PATTERN = re.compile(r"[0-9]+([:.][0-9]+)?")

# Shorter words are one edit away from too many others: HOUR, FOUR, TOUR, YOUR.
_MIN_CORRECTED_LENGTH = 5
_CORRECTABLE_WORDS = [word for word in CANONICAL_WORDS if len(word) >= _MIN_CORRECTED_LENGTH]
_MAX_WORD_LENGTH = max(map(len, CANONICAL_WORDS)) + 1
# Longer than any printed line. Splitting takes time quadratic in the length.
_MAX_RUN_LENGTH = 48

# A run is split into the words with the lowest total cost. Two exact words beat one correction,
# so ZONE5 is not ZONES; a correction beats an unknown word of four letters or more.
_EXACT_COST = 4
_LOOKALIKE_COST = 9
_MISSPELLED_COST = 11
_UNKNOWN_LETTER_COST = 2
# Keeps short words from being found inside unknown ones: SAT in SATELLITE.
_JOINED_UNKNOWN_COST = 6

_DIGITS_TO_LETTERS = str.maketrans("012568", "OIZSGB")


@dataclass(frozen=True)
class Word:
    spelling: str
    is_corrected: bool = False


@lru_cache(maxsize=4096)
def split_words(run: str) -> tuple[Word, ...]:
    """Return the most likely words of a run without spaces: N0PARKING8AM is NO PARKING 8 AM."""
    if run in CANONICAL_WORDS or len(run) > _MAX_RUN_LENGTH:
        return (Word(run),)
    # The cost and the words of the best split of each prefix, by its length.
    best_splits: dict[int, tuple[int, tuple[Word, ...]]] = {0: (0, ())}
    for end in range(1, len(run) + 1):
        candidates = [
            (cost + match[0], (*words, match[1]))
            for start, (cost, words) in best_splits.items()
            if (match := _match_word(run, start, end))
        ]
        if candidates:
            best_splits[end] = min(candidates, key=lambda candidate: candidate[0])
    return best_splits[len(run)][1] if len(run) in best_splits else (Word(run),)


def find_similar_word(text: str, spellings: Iterable[str]) -> str | None:
    """Return the spelling one edit from `text`, or None unless all such have one meaning."""
    matches = [
        match[0] for match in process.extract(text, spellings, scorer=OSA.distance, score_cutoff=1)
    ]
    return matches[0] if len({CANONICAL_WORDS[match] for match in matches}) == 1 else None


def _match_word(run: str, start: int, end: int) -> tuple[int, Word] | None:
    """Return the cost and the word of reading `run[start:end]` as one word."""
    text = run[start:end]
    is_delimited = not run[start - 1 : start].isalpha() and not run[end : end + 1].isalpha()
    follows_digit = run[start - 1 : start].isdigit()
    if NUMBER_PATTERN.fullmatch(text):
        return _EXACT_COST, Word(text)
    if text[0].isdigit() and follows_digit:
        return None
    if text in CANONICAL_WORDS and (len(text) > 1 or is_delimited or follows_digit):
        return _EXACT_COST, Word(text)
    letters = text.translate(_DIGITS_TO_LETTERS)
    if letters in CANONICAL_WORDS and len(text) > 1:
        return _LOOKALIKE_COST, Word(letters, is_corrected=True)
    # A digit at either end is a number beside the word, and must not be edited away.
    has_letter_ends = text[0].isalpha() and text[-1].isalpha()
    # Only a word that stands alone is matched after it has lost one of five letters.
    min_length = _MIN_CORRECTED_LENGTH - 1 if is_delimited else _MIN_CORRECTED_LENGTH
    is_correctable = has_letter_ends and min_length <= len(text) <= _MAX_WORD_LENGTH
    if is_correctable and (spelling := find_similar_word(letters, _CORRECTABLE_WORDS)):
        return _MISSPELLED_COST, Word(spelling, is_corrected=True)
    if text.isalpha():
        cost = _EXACT_COST + _UNKNOWN_LETTER_COST * len(text)
        return cost if is_delimited else cost + _JOINED_UNKNOWN_COST, Word(text)
    return None
