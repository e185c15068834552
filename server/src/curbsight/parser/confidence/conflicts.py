"""Detects rules that no city would post on one pole, and that therefore show a misreading."""

from collections.abc import Sequence
from itertools import product

from curbsight.parser.clauses import Arrow, Condition
from curbsight.parser.semantics.regulation import Regulation
from curbsight.parser.semantics.schedule import build_windows
from curbsight.parser.semantics.sign import Sign
from curbsight.signs.rule import RuleKind, Side, Window


def has_conflict(signs: Sequence[Sign]) -> bool:
    regulations = [
        regulation for sign in signs for regulation in sign.regulations if regulation.kind
    ]
    if all(regulation.applies_at_other_times for regulation in regulations):
        return True
    permanent_bans = filter(_is_permanent_ban, regulations)
    return any(_is_overridden(other, ban) for ban, other in product(permanent_bans, regulations))


def _is_permanent_ban(regulation: Regulation) -> bool:
    return (
        regulation.is_prohibition
        and regulation.kind is not RuleKind.PERMIT
        and not regulation.applies_at_other_times
        and not regulation.get_clauses(Condition)
        and build_windows(regulation) == (Window(),)
    )


def _is_overridden(regulation: Regulation, ban: Regulation) -> bool:
    """If `ban` makes `regulation` ineffective, its own hours or arrow were probably missed."""
    if regulation.is_prohibition:
        return not ban.get_clauses(Arrow) and regulation.side is not Side.BOTH
    return ban.side in (Side.BOTH, regulation.side)
