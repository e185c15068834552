"""Who a space is for, or who is exempt: TAXI STAND, TRUCK LOADING ONLY, EXCEPT ZONE 4 PERMIT."""

from dataclasses import dataclass

from curbsight.parser.clauses import (
    Clause,
    Condition,
    Exemption,
    Heading,
    PermitExemption,
    Remark,
    Zone,
)
from curbsight.parser.grammar.conditions import parse_condition
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.dates import parse_days_of_month
from curbsight.parser.grammar.free_text import MAX_FREE_TEXT_LENGTH, is_at_quantity
from curbsight.parser.grammar.zones import parse_zones
from curbsight.parser.tokens import Token, format_tokens
from curbsight.parser.vocabulary import TokenKind

_LOADING_KINDS = (TokenKind.LOADING, TokenKind.LOADING_USER)
_CLASS_KINDS = (*_LOADING_KINDS, TokenKind.USER_CLASS)
_WORD_KINDS = (*_CLASS_KINDS, TokenKind.PERMIT, TokenKind.FILLER, TokenKind.UNKNOWN)
_CONNECTIVE_KINDS = (TokenKind.AND, TokenKind.OR, TokenKind.DASH)
# A class of users needs no ONLY directly after these: 4 HOUR EV CHARGING, PARKING FOR STAFF.
_HEADING_END_KINDS = (TokenKind.HOUR, TokenKind.MINUTE, TokenKind.PARKING)
_SPACE_KINDS = (TokenKind.ZONE, TokenKind.SPACE, TokenKind.PARKING)


@dataclass(frozen=True)
class _UserGroup:
    tokens: tuple[Token, ...]
    zones: list[Zone]

    def has_kind(self, *kinds: TokenKind) -> bool:
        return any(token.kind in kinds for token in self.tokens)

    @property
    def is_permit_holders(self) -> bool:
        """A disabled or car share permit is no zone permit."""
        return self.has_kind(TokenKind.PERMIT, TokenKind.ZONE) and not self.has_kind(*_CLASS_KINDS)


def parse_exemption(cursor: Cursor) -> list[Clause] | None:
    """exemption = EXCEPT (group | condition) | group EXCEPTED"""
    has_except = cursor.accept_kind(TokenKind.EXCEPT)
    if has_except and (condition := cursor.try_parse(parse_condition)):
        return [Exemption(f"Except {condition.text.lower()}")]
    group = _parse_group(cursor)
    # Unknown words alone may be misread days, which must not pass for an exemption.
    # Nor must the ON of "EXCEPT ON DEC 25".
    is_understood = group.has_kind(*_CLASS_KINDS, TokenKind.PERMIT, TokenKind.ZONE) or (
        group.has_kind(TokenKind.FILLER)
        and not cursor.can_parse(parse_days_of_month)
        and not is_at_quantity(cursor)
    )
    if not is_understood or not (cursor.accept_kind(TokenKind.EXCEPTED) or has_except):
        return None
    if group.is_permit_holders:
        cursor.accept_text("ONLY")
        return [PermitExemption(), *group.zones]
    text = f"Except {format_tokens(group.tokens)}"
    return [Exemption(text, is_for_loading=group.has_kind(*_LOADING_KINDS))]


def parse_denied_exemption(cursor: Cursor) -> Remark | None:
    """denied_exemption = "INCLUDING" group | group "NOT" ("VALID" | EXCEPTED)"""
    start_index = cursor.index
    is_included = cursor.accept_text("INCLUDING")
    if not _parse_group(cursor).has_kind(TokenKind.PERMIT, *_CLASS_KINDS):
        return None
    if is_included or (cursor.accept_text("NOT") and cursor.accept_text("VALID", "EXCEPTED")):
        return Remark(cursor.get_tokens_since(start_index))
    return None


def parse_reservation(cursor: Cursor) -> list[Clause] | None:
    """reservation = [RESERVED [PARKING]] group {ZONE | SPACE | PARKING} [ONLY]"""
    follows_heading = cursor.has_kind(*_HEADING_END_KINDS, offset=-1)
    has_reserved = cursor.accept_run(TokenKind.RESERVED)
    if has_reserved:
        cursor.accept_kind(TokenKind.PARKING)
    group = _parse_group(cursor)
    has_space = cursor.accept_run(*_SPACE_KINDS) or group.has_kind(TokenKind.ZONE)
    has_only = cursor.accept_kind(TokenKind.ONLY)
    if group.has_kind(TokenKind.PERMIT) and group.is_permit_holders:
        if _has_alternative_limit(cursor):
            return [PermitExemption(), *group.zones]
        if has_only or has_reserved or (has_space and not group.zones):
            return [Heading.PERMIT_ONLY, *group.zones]
        return [PermitExemption(is_explicit=group.tokens[0].kind is TokenKind.OR), *group.zones]
    is_exclusive = follows_heading or has_reserved or has_space or has_only
    if group.has_kind(TokenKind.LOADING) or (group.has_kind(*_LOADING_KINDS) and is_exclusive):
        return [Heading.LOADING]
    if has_reserved or (group.has_kind(TokenKind.USER_CLASS) and is_exclusive):
        return [Heading.RESERVED]
    names_vehicles = any(token.text in ("VEHICLE", "PLATE") for token in group.tokens)
    if has_only and (has_space or names_vehicles):
        return [Heading.RESERVED]
    return (
        [Heading.RESERVED_FOR_UNKNOWN] if has_only or (follows_heading and names_vehicles) else None
    )


def parse_vehicle_ban(cursor: Cursor) -> list[Clause] | None:
    """vehicle_ban = "NO" group PARKING, as in NO TRUCK PARKING"""
    if not cursor.accept_text("NO"):
        return None
    group = _parse_group(cursor)
    users = [token for token in group.tokens if token.text != "VEHICLE"]
    excludes_cars = all(user.kind in _CLASS_KINDS and user.text != "PASSENGER" for user in users)
    if not users or not excludes_cars or not cursor.accept_kind(TokenKind.PARKING):
        return None
    if cursor.has_kind(TokenKind.ONLY, *_SPACE_KINDS, *_CLASS_KINDS):
        return None
    return [Heading.NO_PARKING, Condition(f"For {format_tokens(group.tokens)} parking")]


def _has_alternative_limit(cursor: Cursor) -> bool:
    """Detect a shared bay, which continues with "OR 2 HOURS" for drivers without a permit."""
    kinds = [token.kind for token in cursor.tokens]
    return any(
        kinds[index : index + 3] == [TokenKind.OR, TokenKind.NUMBER, unit]
        for index in range(cursor.index - 1, len(kinds))
        for unit in (TokenKind.HOUR, TokenKind.MINUTE)
    )


def _parse_group(cursor: Cursor) -> _UserGroup:
    """group = {zones | word | connective}"""
    start_index = cursor.index
    zones: list[Zone] = []
    while cursor.index - start_index < MAX_FREE_TEXT_LENGTH and not is_at_quantity(cursor):
        if (named_zones := cursor.try_parse(parse_zones)) is not None:
            zones += named_zones
        elif not cursor.accept_kind(*_WORD_KINDS, *_CONNECTIVE_KINDS):
            break
    # A final connective belongs to what follows, and shows there that a word was lost.
    while cursor.index > start_index and cursor.has_kind(TokenKind.AND, TokenKind.DASH, offset=-1):
        cursor.index -= 1
    return _UserGroup(cursor.get_tokens_since(start_index), zones)
