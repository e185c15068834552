"""Joins each plate that states no rule of its own to the sign that it modifies."""

from collections.abc import Sequence
from dataclasses import replace

from curbsight.parser.clauses import Arrow, Exemption, Marker, PermitExemption, ScheduleClause
from curbsight.parser.sign import Sign


def attach_plates(signs: Sequence[Sign]) -> list[Sign]:
    joined: list[Sign] = []
    for sign in signs:
        if joined and joined[-1].has_rule and _is_plate(sign):
            joined[-1] = replace(
                joined[-1],
                tokens=joined[-1].tokens + sign.tokens,
                clauses=joined[-1].clauses + sign.clauses,
                raw_text=f"{joined[-1].raw_text} {sign.raw_text}".strip(),
            )
        else:
            joined.append(sign)
    return joined


def _is_plate(sign: Sign) -> bool:
    if sign.has_rule or sign.is_cut_off or Marker.OTHER_SIGN in sign.clauses:
        return False
    return any(
        isinstance(clause, Arrow | Exemption | PermitExemption | ScheduleClause)
        for clause in sign.clauses
    )
