"""Resolves OTHER TIMES into the windows that the posted schedules leave uncovered."""

from collections.abc import Sequence

from curbsight.parser.clauses import Condition
from curbsight.parser.semantics.regulation import Regulation
from curbsight.parser.semantics.schedule import build_windows
from curbsight.parser.semantics.sign import Sign
from curbsight.parser.windows import invert_windows
from curbsight.signs.rule import Side, Window


def find_other_times(
    side: Side, sign: Sign, pole_signs: Sequence[Sign]
) -> dict[Side, tuple[Window, ...]]:
    """OTHER TIMES refers to the rest of its own sign, or to the pole if it fills the sign."""
    signs = [sign] if len(sign.regulations) > 1 else pole_signs
    regulations = [regulation for other_sign in signs for regulation in other_sign.regulations]
    if side is not Side.BOTH:
        return {side: _find_uncovered_windows(side, regulations)}
    left = _find_uncovered_windows(Side.LEFT, regulations)
    right = _find_uncovered_windows(Side.RIGHT, regulations)
    return {Side.BOTH: left} if left == right else {Side.LEFT: left, Side.RIGHT: right}


def _find_uncovered_windows(side: Side, regulations: Sequence[Regulation]) -> tuple[Window, ...]:
    posted_windows = [
        window
        for regulation in regulations
        if regulation.side in (side, Side.BOTH) and _has_fixed_schedule(regulation)
        for window in build_windows(regulation)
    ]
    return invert_windows(posted_windows)


def _has_fixed_schedule(regulation: Regulation) -> bool:
    is_dependent = regulation.applies_at_other_times or regulation.has_type(Condition)
    return bool(regulation.kind and regulation.schedule) and not is_dependent
