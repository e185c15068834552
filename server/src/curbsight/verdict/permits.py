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


def _normalize_zone(zone: str) -> str:
    words = re.findall(r"\w+", zone.upper())
    name_words = [word for word in words if word not in LABEL_WORDS]
    return "".join(name_words or words)
