"""Matching of the user's permit zones against a rule's."""

import re
from collections.abc import Collection

from curbsight.signs.rule import Rule

# Users copy these from the sign along with the zone's name: "District No. 34".
LABEL_WORDS = frozenset({"AREA", "DISTRICT", "NO", "PERMIT", "ZONE"})


def list_exempting_zones(rule: Rule, permit_zones: Collection[str]) -> list[str]:
    """Return the rule's zones that are among the user's `permit_zones`."""
    user_zones = {_normalize_zone(zone) for zone in permit_zones}
    return [zone for zone in rule.permit_zones if _normalize_zone(zone) in user_zones]


def _normalize_zone(zone: str) -> tuple[str, ...]:
    """Return the runs of letters and of digits, so that B-2 equals B2 but 1-2 does not equal 12."""
    tokens = tuple(re.findall(r"\d+|[^\W\d]+", zone.upper()))
    return tuple(token for token in tokens if token not in LABEL_WORDS) or tokens
