"""Applies "how to pay" wording to the time limits that it belongs to."""

from collections.abc import Sequence
from dataclasses import replace

from curbsight.parser.clauses import Heading, Marker, TimeLimit
from curbsight.parser.semantics.sign import Sign
from curbsight.signs.rule import RuleKind


def apply_payment_instructions(signs: Sequence[Sign]) -> list[Sign]:
    """Return `signs` with payment added to their limits, and without the plates that asked for it.

    On a pole with no limit and no meter hours, such a plate stays, as a meter at all times.
    """
    other_signs = [sign for sign in signs if not _is_payment_plate(sign)]
    regulations = [regulation for sign in other_signs for regulation in sign.regulations]
    has_meter = any(regulation.kind is RuleKind.METER for regulation in regulations)
    if not has_meter and not any(regulation.max_minutes for regulation in regulations):
        return list(signs)
    has_plate_without_meter = len(other_signs) < len(signs) and not has_meter
    return [_add_payment(sign, has_plate_without_meter) for sign in other_signs]


def _is_payment_plate(sign: Sign) -> bool:
    regulation, *others = sign.regulations
    has_terms = bool(others or regulation.schedule) or regulation.applies_at_other_times
    return set(regulation.headings) == {Heading.PAYMENT_INSTRUCTION} and not has_terms


def _add_payment(sign: Sign, has_plate: bool) -> Sign:
    has_instruction = has_plate or Heading.PAYMENT_INSTRUCTION in sign.clauses
    regulations = []
    for regulation in sign.regulations:
        # PAY TO PARK heads every LIMIT below it, but not a separate 2 HOUR PARKING.
        is_below_payment = Heading.PAYMENT in sign.clauses and any(
            limit.is_qualifier for limit in regulation.get_clauses(TimeLimit)
        )
        is_paid = (
            regulation.kind is RuleKind.TIME_LIMIT
            and (has_instruction or is_below_payment)
            and not regulation.has_clause(Marker.FREE)
        )
        regulations.append(regulation.add_clauses(Heading.PAYMENT) if is_paid else regulation)
    return replace(sign, regulations=tuple(regulations))
