"""Who a space is for, or who is exempt: TAXI STAND, TRUCK LOADING ONLY, EXCEPT ZONE 4 PERMIT."""

from dataclasses import dataclass

from curbsight.parser.clauses import Clause, Exemption, Heading, PermitExemption, Zone
from curbsight.parser.grammar.cursor import Cursor, format_tokens
from curbsight.parser.grammar.days import parse_days
from curbsight.parser.grammar.times import parse_time_range
from curbsight.parser.grammar.zones import parse_zones
from curbsight.parser.tokenizer import Token
from curbsight.parser.vocabulary import TokenKind

_LOADING_KINDS = (TokenKind.LOADING, TokenKind.GOODS_VEHICLE)
_CLASS_KINDS = (*_LOADING_KINDS, TokenKind.USER_CLASS)
_WORD_KINDS = (*_CLASS_KINDS, TokenKind.PERMIT, TokenKind.FILLER, TokenKind.UNKNOWN)
_CONNECTIVE_KINDS = (TokenKind.AND, TokenKind.OR, TokenKind.DASH)
_SPACE_KINDS = (TokenKind.ZONE, TokenKind.SPACE, TokenKind.PARKING)
# Bounds the lookahead from each token. The longest real descriptions have about 12 words.
_MAX_GROUP_LENGTH = 16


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
    """exemption = EXCEPT group [ONLY] | group EXCEPTED"""
    has_except = cursor.accept_kind(TokenKind.EXCEPT)
    group = _parse_group(cursor)
    if not group.tokens or not (cursor.accept_kind(TokenKind.EXCEPTED) or has_except):
        return None
    if group.is_permit_holders:
        cursor.accept_text("ONLY")
        return [PermitExemption(), *group.zones]
    exemption = Exemption(f"Except {format_tokens(group.tokens)}", group.has_kind(*_LOADING_KINDS))
    return [exemption]


def parse_reservation(cursor: Cursor) -> list[Clause] | None:
    """reservation = [RESERVED [PARKING]] group {ZONE | SPACE | PARKING} [ONLY]"""
    has_reserved = cursor.accept_run(TokenKind.RESERVED)
    if has_reserved:
        cursor.accept_kind(TokenKind.PARKING)
    group = _parse_group(cursor)
    has_space = cursor.accept_run(*_SPACE_KINDS) or group.has_kind(TokenKind.ZONE)
    has_only = cursor.accept_kind(TokenKind.ONLY)
    if group.has_kind(TokenKind.PERMIT) and group.is_permit_holders:
        if has_only or has_reserved:
            return [Heading.PERMIT_ONLY, *group.zones]
        is_alternative = group.has_kind(TokenKind.OR)
        return [PermitExemption(is_explicit=is_alternative), *group.zones]
    is_exclusive = has_reserved or has_space or has_only
    if group.has_kind(TokenKind.LOADING) or (group.has_kind(*_LOADING_KINDS) and is_exclusive):
        return [Heading.LOADING]
    if has_reserved or (group.has_kind(TokenKind.USER_CLASS) and is_exclusive):
        return [Heading.RESERVED]
    return [Heading.RESERVED_FOR_UNKNOWN] if has_only else None


def _parse_group(cursor: Cursor) -> _UserGroup:
    """group = {zones | word | connective}"""
    start_index = cursor.index
    zones: list[Zone] = []
    while cursor.index - start_index < _MAX_GROUP_LENGTH:
        if cursor.can_parse(parse_days, parse_time_range):
            break
        if named_zones := cursor.try_parse(parse_zones):
            zones += named_zones
        elif not cursor.accept_kind(*_WORD_KINDS, *_CONNECTIVE_KINDS):
            break
    return _UserGroup(cursor.get_tokens_since(start_index), zones)
