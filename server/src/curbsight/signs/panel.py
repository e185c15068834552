"""The vision stage's output: the sign panels of one pole."""

from dataclasses import dataclass
from enum import StrEnum, auto


@dataclass(frozen=True)
class Box:
    """A rectangle in fractions of the upright photo's size, from its top-left corner."""

    x: float
    y: float
    width: float
    height: float


FULL_PHOTO_BOX = Box(x=0, y=0, width=1, height=1)


@dataclass(frozen=True)
class TextLine:
    text: str
    score: float = 1.0


class SymbolKind(StrEnum):
    LEFT_ARROW = auto()
    RIGHT_ARROW = auto()
    DOUBLE_ARROW = auto()
    VERTICAL_ARROW = auto()
    NO_PARKING = auto()
    NO_STOPPING = auto()
    WHEELCHAIR = auto()
    BROOM = auto()


@dataclass(frozen=True)
class Symbol:
    kind: SymbolKind
    score: float = 1.0


@dataclass(frozen=True)
class Panel:
    """One sign, or one division of a sign. A pole's panels are ordered from top to bottom."""

    # In reading order. Empty for a panel that was detected but has no legible content.
    elements: tuple[TextLine | Symbol, ...]
    box: Box = FULL_PHOTO_BOX
    is_cut_off: bool = False
