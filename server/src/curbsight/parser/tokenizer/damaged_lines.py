"""Restores a line that OCR split into pieces, or that a bolt or a sticker partly covers."""

from rapidfuzz import fuzz, process

from curbsight.parser.vocabulary import CANONICAL_WORDS, PHRASES_BY_KIND, TokenKind

# Phrases that fill a line, and are distinctive enough to match with several wrong letters.
_LINE_PHRASES = {
    phrase.replace(" ", ""): phrase.split()
    for kind in (
        TokenKind.NO_PARKING,
        TokenKind.NO_STOPPING,
        TokenKind.STREET_CLEANING,
        TokenKind.TOW_AWAY,
        TokenKind.SCHOOL_DAYS,
        TokenKind.REMARK,
    )
    for phrase in PHRASES_BY_KIND[kind]
    if " " in phrase
}
# In percent: about one wrong letter in four.
_MIN_SIMILARITY = 75


def correct_line(runs: list[str]) -> list[str] | None:
    """Return the word or phrase of which `runs`, a whole line, is a damaged reading, if any."""
    letters = "".join(runs)
    if not letters.isalpha() or all(run in CANONICAL_WORDS for run in runs):
        return None
    if letters in CANONICAL_WORDS or letters in _LINE_PHRASES:
        return [letters] if len(runs) > 1 else None
    candidates = [
        text for text in _LINE_PHRASES if text[0] == letters[0] and len(text) >= len(letters)
    ]
    match = process.extractOne(letters, candidates, scorer=fuzz.ratio, score_cutoff=_MIN_SIMILARITY)
    return _LINE_PHRASES[match[0]] if match else None
