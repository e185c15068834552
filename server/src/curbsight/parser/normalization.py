"""Reduces a line to upper-case runs of letters and digits, and restores misread digits."""

import re
import unicodedata

_PUNCTUATION = str.maketrans("–—−~_⁄+", "-----/&", "'’")  # noqa: RUF001
_LETTERS_TO_DIGITS = str.maketrans(
    {"O": "0", "I": "1", "L": "1", "Z": "2", "S": "5", "G": "6", "B": "8", "H": "11"}
)

_FRACTION_START_PATTERN = re.compile("(?=[¼½¾])")
# The commonest lookalikes are digits wherever they touch a digit: 7:3O, I8:30.
_NUMBER_PATTERN = re.compile(r"(?<![A-Z])(?=[OIL]?[0-9])[0-9OIL]+([:.][0-9OIL]{2})?(?![A-Z])")
# Before a unit, any lookalike is a digit: BAM is 8AM, and HAM is 11AM.
_QUANTITY_PATTERN = re.compile(
    r"""
    ((?<![A-Z])|(?<=TO))
    ([0-9OILZSGB]{1,2}(:[0-9O]{2})?|H)
    (?=[ ]?(HOUR|MINUTE|(AM|PM|HRS?|MINS?)(TO|[^A-Z]|$)))
    """,
    re.VERBOSE,
)
_ABBREVIATION_DOT_PATTERN = re.compile(r"(?<![0-9])\.|\.(?![0-9])")
# "7 P M", but not the M-F of "7P M-F".
_SPACED_MERIDIEM_PATTERN = re.compile(r"(?<=[0-9]) ?([AP]) M\b(?! ?- ?[A-Z])")
_RUN_PATTERN = re.compile(r"(?:[A-Z0-9]|(?<=[0-9])[:.](?=[0-9]))+|[-/&,#$]")


def split_runs(line: str) -> list[str]:
    """Return the runs of `line` and the punctuation marks that the grammar uses."""
    # The space keeps the whole part of 1½ apart from the numerator.
    text = unicodedata.normalize("NFKD", _FRACTION_START_PATTERN.sub(" ", line))
    text = "".join(character for character in text if not unicodedata.combining(character))
    text = text.upper().translate(_PUNCTUATION)
    text = _NUMBER_PATTERN.sub(_restore_digits, text)
    text = _ABBREVIATION_DOT_PATTERN.sub("", text)
    text = _SPACED_MERIDIEM_PATTERN.sub(r"\1M", text)
    text = _QUANTITY_PATTERN.sub(_restore_digits, text)
    return _RUN_PATTERN.findall(text)


def _restore_digits(match: re.Match[str]) -> str:
    return match[0].translate(_LETTERS_TO_DIGITS)
