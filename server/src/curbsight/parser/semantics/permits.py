"""Extends a permit exemption to the ban that forms a pair with a time limit."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from curbsight.parser.clauses import Arrow, Heading, Marker, PermitExemption, Zone
from curbsight.parser.semantics.regulation import Regulation
from curbsight.parser.semantics.schedule import build_windows
from curbsight.parser.semantics.sign import Sign
from curbsight.parser.windows import invert_windows


def share_permit_exemptions(signs: Sequence[Sign]) -> list[Sign]:
    """Return `signs` with each paired ban exempting the same permits as its limit.

    Permit districts post NO PARKING 6PM-8AM above 2 HOUR PARKING 8AM-6PM, and one PERMITS EXEMPT
    below both. Any other ban on the pole still applies to permit holders.
    """
    regulations = [regulation for sign in signs for regulation in sign.regulations]
    exempted_bans = {
        ban: ban.add_clauses(PermitExemption(), *limit.get_clauses(Zone))
        for ban, limit in pairwise(regulations)
        if _is_pair(ban, limit)
    }
    return [
        replace(
            sign,
            regulations=tuple(
                exempted_bans.get(regulation, regulation) for regulation in sign.regulations
            ),
        )
        for sign in signs
    ]


def _is_pair(ban: Regulation, limit: Regulation) -> bool:
    has_same_arrows = ban.get_clauses(Arrow) == limit.get_clauses(Arrow)
    if set(ban.headings) != {Heading.NO_PARKING} or not has_same_arrows:
        return False
    if not limit.max_minutes or not limit.exempts_permits:
        return False
    if ban.applies_at_other_times and ban.has_clause(Marker.EXCEPT):
        return True
    unlimited_windows = invert_windows(build_windows(limit))
    return invert_windows(build_windows(ban)) == invert_windows(unlimited_windows)
