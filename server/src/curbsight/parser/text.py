"""Builds panels from typed sign text, in place of a photo."""

import re
from collections.abc import Iterable, Iterator
from itertools import groupby

from curbsight.signs.panel import Panel, Symbol, SymbolKind, TextLine

_ARROW_KINDS = {
    "←": SymbolKind.LEFT_ARROW,
    "→": SymbolKind.RIGHT_ARROW,
    "↔": SymbolKind.DOUBLE_ARROW,
}
_ARROW_PATTERN = re.compile(f"([{''.join(_ARROW_KINDS)}])")


def split_panels(text: str) -> tuple[Panel, ...]:
    """Return one panel for each block of `text` between blank lines."""
    lines = (line.strip() for line in text.splitlines())
    return tuple(
        Panel(tuple(_split_elements(block))) for has_text, block in groupby(lines, bool) if has_text
    )


def _split_elements(lines: Iterable[str]) -> Iterator[TextLine | Symbol]:
    for line in lines:
        for part in _ARROW_PATTERN.split(line):
            if part in _ARROW_KINDS:
                yield Symbol(_ARROW_KINDS[part])
            elif part.strip():
                yield TextLine(part.strip())
