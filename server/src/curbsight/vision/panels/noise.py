"""Removes what is not part of a sign's message: bolts, small print and duplicate detections."""

from collections.abc import Sequence

from curbsight.vision.content import Phrase
from curbsight.vision.geometry import Rectangle
from curbsight.vision.panels.arrows import ARROW_KINDS
from curbsight.vision.symbols.detector import DetectedSymbol

# In sign widths. No rule is printed smaller than the first; makers' marks reach the second.
MIN_RULE_TEXT_HEIGHT = 0.035
MAX_SMALL_PRINT_HEIGHT = 0.06
MIN_PHRASE_SCORE = 0.5
# Bolts, stains and parts of symbols read as up to two characters.
MAX_MARK_LENGTH = 2
MIN_MARK_SCORE = 0.88
MAX_LETTER_ASPECT_RATIO = 2
# A doubtful arrow is kept, so that it lowers the confidence. A false pictogram would add a rule.
MIN_ARROW_SCORE = 0.4
MIN_PICTOGRAM_SCORE = 0.5
# Without parking text beside it, a weaker symbol is more likely a logo.
MIN_LONE_SYMBOL_SCORE = 0.8
# Where text and a symbol overlap, the one with this score is trusted.
TRUSTED_SCORE = 0.9
# The fraction of an element that another must cover for the two to conflict.
MIN_CONFLICT_COVERAGE = 0.6
# Higher, since a text box may overlap most of an arrow that is printed next to it.
MIN_LETTER_COVERAGE = 0.85


def is_noise_box(box: Rectangle, symbols: Sequence[DetectedSymbol], sign_width: float) -> bool:
    """Detect unreadably small print and the letter of a pictogram, before they are read."""
    pictograms = [symbol for symbol in symbols if symbol.kind not in ARROW_KINDS]
    is_pictogram_letter = box.aspect_ratio < MAX_LETTER_ASPECT_RATIO and _is_on_symbol(
        box, pictograms
    )
    return is_pictogram_letter or box.height < MIN_RULE_TEXT_HEIGHT * sign_width


def remove_noise_phrases(
    phrases: Sequence[Phrase], symbols: Sequence[DetectedSymbol], sign_width: float
) -> list[Phrase]:
    legible = [
        phrase
        for phrase in phrases
        if _is_text(phrase, symbols) and not _is_small_print(phrase, sign_width)
    ]
    return [
        phrase for phrase in legible if not any(_is_part_of(phrase, other) for other in legible)
    ]


def remove_noise_symbols(
    symbols: Sequence[DetectedSymbol], phrases: Sequence[Phrase]
) -> list[DetectedSymbol]:
    has_parking_text = any(phrase.parking_word_count for phrase in phrases)
    return [
        symbol
        for symbol in symbols
        if _is_plausible(symbol)
        and (has_parking_text or symbol.score >= MIN_LONE_SYMBOL_SCORE)
        and not any(_is_letter_of(symbol, phrase) for phrase in phrases)
    ]


def _is_plausible(symbol: DetectedSymbol) -> bool:
    return symbol.score >= (MIN_ARROW_SCORE if symbol.kind in ARROW_KINDS else MIN_PICTOGRAM_SCORE)


def _is_on_symbol(box: Rectangle, symbols: Sequence[DetectedSymbol]) -> bool:
    return any(
        _is_plausible(symbol) and symbol.rectangle.measure_coverage(box) > MIN_CONFLICT_COVERAGE
        for symbol in symbols
    )


def _is_text(phrase: Phrase, symbols: Sequence[DetectedSymbol]) -> bool:
    if len(phrase.text) > MAX_MARK_LENGTH:
        return phrase.score >= MIN_PHRASE_SCORE
    return phrase.score >= MIN_MARK_SCORE and not _is_on_symbol(phrase.rectangle, symbols)


def _is_small_print(phrase: Phrase, sign_width: float) -> bool:
    is_small = phrase.rectangle.height < MAX_SMALL_PRINT_HEIGHT * sign_width
    return is_small and not phrase.parking_word_count


def _is_part_of(phrase: Phrase, other: Phrase) -> bool:
    return (
        phrase.rectangle.area < other.rectangle.area
        and phrase.text in other.text
        and other.rectangle.measure_coverage(phrase.rectangle) > MIN_CONFLICT_COVERAGE
    )


def _is_letter_of(symbol: DetectedSymbol, phrase: Phrase) -> bool:
    return (
        symbol.score < TRUSTED_SCORE <= phrase.score
        and phrase.rectangle.measure_coverage(symbol.rectangle) > MIN_LETTER_COVERAGE
    )
