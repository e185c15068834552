"""Reduces a line to upper-case runs of letters and digits, and restores misread digits."""

import re
import unicodedata
from collections.abc import Callable

_DASHES = "\N{HYPHEN}\N{FIGURE DASH}\N{EN DASH}\N{EM DASH}\N{MINUS SIGN}~_"
_PUNCTUATION = str.maketrans(
    {**dict.fromkeys(_DASHES, "-"), "\N{FRACTION SLASH}": "/", "+": "&", "'": "", "’": ""}
)
# G, S and Z each resemble several digits, so they are left unread.
_LETTERS_TO_DIGITS = str.maketrans({"O": "0", "I": "1", "L": "1", "B": "8", "H": "11"})

_FRACTION_START_PATTERN = re.compile("(?=[¼½¾])")
_RUN_PATTERN = re.compile(r"(?:[A-Z0-9]|(?<=[0-9])[:.](?=[0-9]))+|[-/&,#$]")


def _restore_digits(match: re.Match[str]) -> str:
    return match[0].translate(_LETTERS_TO_DIGITS)


_QUANTITY = r"((?<![A-Z])|(?<=TO))([0-9OIB]{1,2}(:[0-9O]{2})?|H)"
_UNIT = r" ?(HOUR|MINUTE|(AM|PM|HRS?|MINS?)(TO|[^A-Z]|$))"
_WEEKDAY = r"\b(?:MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*"
# Repairs to numbers and dots, which the vocabulary cannot correct. They apply in this order.
_REPAIRS: tuple[tuple[str, str | Callable[[re.Match[str]], str]], ...] = (
    # The commonest lookalikes are digits wherever they touch a digit: 7:3O, I8:30.
    (r"(?<![A-Z])(?=[OIL]?[0-9])[0-9OIL]+([:.][0-9OIL]{2})?(?![A-Z])", _restore_digits),
    # .5 HOUR is 0.5 HOUR.
    (r"(?<!\S)\.(?=5 ?H)", "0."),
    # A short dash reads as a dot: WED.SAT. An abbreviation has one after both days.
    (rf"({_WEEKDAY})\.(?={_WEEKDAY}\b(?!\.))", r"\1-"),
    # Any other dot matters only between digits: 7.30 A.M.
    (r"(?<![0-9])\.|\.(?![0-9])", ""),
    # "7 P M" is 7PM, but "7P M-F" is not.
    (r"(?<=[0-9]) ?([AP]) M\b(?! ?- ?[A-Z])", r"\1M"),
    # A small TO joins the next hour as 0 or 10: "8AM 102PM".
    (r"(?<=[AP]M) ?[I1T]?[O0](?=1?[0-9](:[0-9]{2})? ?([AP]M|NOON|MID))", " TO "),
    # Before a unit, a lookalike needs no digit beside it: BAM is 8AM, and HAM is 11AM.
    (f"{_QUANTITY}(?={_UNIT})", _restore_digits),
)


def split_runs(line: str) -> list[str]:
    """Return the runs of `line` and the punctuation marks that the grammar uses."""
    # The space keeps the whole part of 1½ apart from the numerator.
    text = unicodedata.normalize("NFKD", _FRACTION_START_PATTERN.sub(" ", line))
    text = "".join(character for character in text if not unicodedata.combining(character))
    text = text.upper().translate(_PUNCTUATION)
    for pattern, replacement in _REPAIRS:
        text = re.sub(pattern, replacement, text)
    return _RUN_PATTERN.findall(text)
