"""Detects signs that were seen but not read, so that the parser can list them as unread."""

from collections.abc import Sequence

from curbsight.vision.content import PanelContent, Phrase
from curbsight.vision.geometry import Rectangle, enclose_rectangles
from curbsight.vision.ocr.consensus import MIN_RELIABLE_SCORE

# One illegible line, or one isolated parking word, is as likely a sticker or a shop front.
MIN_ILLEGIBLE_LINE_COUNT = 2
MIN_LOST_WORD_COUNT = 2


def is_illegible(panel: PanelContent) -> bool:
    """Return whether `panel` has text, but too little is legible to tell what it is about."""
    illegible_count = sum(phrase.score < MIN_RELIABLE_SCORE for phrase in panel.phrases)
    min_count = max(MIN_ILLEGIBLE_LINE_COUNT, len(panel.phrases) / 2)
    return not panel.parking_word_count and not panel.symbols and illegible_count >= min_count


def find_lost_text(
    pole_phrases: Sequence[Phrase], panels: Sequence[PanelContent]
) -> Rectangle | None:
    """Return the bounds of the text that located the pole, but is on none of its `panels`."""
    lost_phrases = [
        phrase
        for phrase in pole_phrases
        if not any(panel.rectangle.measure_coverage(phrase.rectangle) for panel in panels)
    ]
    if sum(phrase.parking_word_count for phrase in lost_phrases) < MIN_LOST_WORD_COUNT:
        return None
    return enclose_rectangles(phrase.rectangle for phrase in lost_phrases)
