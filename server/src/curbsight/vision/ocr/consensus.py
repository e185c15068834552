"""Decides when a line has been read often enough, and which recognition to keep.

The parser corrects a misread word, but 8AM misread as 6AM is still a valid time. Only
disagreement between recognitions reveals it, so every line with a digit is read at least twice.
"""

import re
from collections.abc import Sequence
from dataclasses import replace

from curbsight.vision.content import DOUBTFUL_SCORE, Phrase

# A first recognition below this score is texture or a bolt, and is not repeated.
MIN_RETRY_SCORE = 0.4
MIN_SINGLE_RECOGNITION_SCORE = 0.97
MIN_CONFIRMED_RECOGNITION_SCORE = 0.9
# A score is a mean over characters, so a line below this one probably has a wrong character.
MIN_RELIABLE_SCORE = 0.82
# A conflicting recognition that scores this much lower than the chosen one is disregarded.
MAX_CONFLICT_SCORE_GAP = 0.08


def has_consensus(recognitions: Sequence[Phrase]) -> bool:
    best_score = max((recognition.score for recognition in recognitions), default=0)
    digit_variants = set(map(_extract_digits, recognitions))
    if len(recognitions) == 1:
        is_clear_word = best_score >= MIN_SINGLE_RECOGNITION_SCORE and digit_variants == {""}
        return is_clear_word or best_score < MIN_RETRY_SCORE
    return len(digit_variants) == 1 and best_score >= MIN_CONFIRMED_RECOGNITION_SCORE


def choose_recognition(recognitions: Sequence[Phrase]) -> Phrase:
    votes = list(map(_extract_digits, recognitions))
    best = max(
        recognitions,
        key=lambda recognition: (
            votes.count(_extract_digits(recognition)),
            recognition.parking_word_count,
            recognition.score,
        ),
    )
    has_conflict = any(_has_digit_mismatch(recognition, best) for recognition in recognitions)
    if has_conflict or best.score < MIN_RELIABLE_SCORE:
        return replace(best, score=min(best.score, DOUBTFUL_SCORE))
    return best


def _has_digit_mismatch(recognition: Phrase, best: Phrase) -> bool:
    """Detect a substituted digit. An extra digit is usually a border or a bolt."""
    digits, best_digits = _extract_digits(recognition), _extract_digits(best)
    return (
        len(digits) == len(best_digits)
        and digits != best_digits
        and recognition.score > best.score - MAX_CONFLICT_SCORE_GAP
    )


def _extract_digits(recognition: Phrase) -> str:
    """Skip leading zeros, which are the letter O of a word such as TO."""
    return "".join(re.findall(r"[1-9]\d*", recognition.text))
