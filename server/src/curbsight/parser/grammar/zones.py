"""Permit zone names: ZONE 14, AREA B2, DISTRICT NO. 34, AREA F OR N, PERMIT S."""

from curbsight.parser.clauses import Zone
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.free_text import is_at_quantity
from curbsight.parser.tokens import Token, format_tokens
from curbsight.parser.vocabulary import TokenKind

# A longer unknown word is more likely other text than a zone's name.
_MAX_NAME_LETTERS = 2
_COMPASS_POINTS = ("NORTH", "SOUTH", "EAST", "WEST")
_NEIGHBORHOOD_KINDS = {
    TokenKind.UNKNOWN,
    TokenKind.FILLER,
    TokenKind.AND,
    TokenKind.BOUNDARY,
    TokenKind.SPACE,
    TokenKind.ZONE,
}


def parse_zones(cursor: Cursor) -> list[Zone] | None:
    """zones = (ZONE | PERMIT) ["NO" | "#"] names | names, if PERMIT follows"""
    if cursor.accept_kind(TokenKind.ZONE, TokenKind.PERMIT):
        cursor.accept_text("NO", "#")
        # The name of "DISTRICT NO. PERMITS" is a sticker, and often illegible.
        return cursor.try_parse(_parse_names) or ([] if cursor.has_kind(TokenKind.PERMIT) else None)
    zones = _parse_names(cursor)
    return zones if cursor.has_kind(TokenKind.PERMIT) else None


def parse_neighborhood(cursor: Cursor) -> Zone | None:
    """A permit sign that numbers no zone names its neighborhood on the first line."""
    if not all(token.kind is TokenKind.TOW_AWAY for token in cursor.get_tokens_since(0)):
        return None
    line = cursor.accept_line()
    later_kinds = {token.kind for token in cursor.tokens[cursor.index :]}
    if TokenKind.PERMIT not in later_kinds or TokenKind.ZONE in later_kinds:
        return None
    kinds = {token.kind for token in line}
    is_name = TokenKind.UNKNOWN in kinds or line[0].text in _COMPASS_POINTS
    return Zone(format_tokens(line).title()) if is_name and kinds <= _NEIGHBORHOOD_KINDS else None


def _parse_names(cursor: Cursor) -> list[Zone] | None:
    """names = name {(AND | OR) name}"""
    if (first_zone := _parse_name(cursor)) is None:
        return None
    zones = [first_zone]
    while zone := cursor.try_parse(_parse_next_name):
        zones.append(zone)
    return zones


def _parse_next_name(cursor: Cursor) -> Zone | None:
    return _parse_name(cursor) if cursor.accept_run(TokenKind.AND, TokenKind.OR) else None


def _parse_name(cursor: Cursor) -> Zone | None:
    """name = name_part {name_part, with no space before it}"""
    starts_line = cursor.is_at_line_start
    if is_at_quantity(cursor) or (first_part := cursor.accept_token(_is_name_part)) is None:
        return None
    name = first_part.text
    while part := cursor.accept_token(lambda token: token.is_attached and _is_name_part(token)):
        name += part.text
    # Small print below PERMIT may start with a fragment that looks like a name.
    starts_other_text = (
        starts_line
        and not cursor.is_at_line_start
        and cursor.has_kind(TokenKind.FILLER, TokenKind.UNKNOWN, TokenKind.DASH)
    )
    is_serial_number = cursor.has_kind(TokenKind.DASH) and cursor.has_kind(
        TokenKind.NUMBER, offset=1
    )
    is_time = cursor.has_kind(TokenKind.MERIDIEM)
    return None if starts_other_text or is_serial_number or is_time else Zone(name)


def _is_name_part(token: Token) -> bool:
    is_letter = len(token.text) == 1 and token.text.isalpha()
    is_short_word = token.kind is TokenKind.UNKNOWN and len(token.text) <= _MAX_NAME_LETTERS
    return is_letter or is_short_word or token.text.isdigit() or token.kind is TokenKind.COLOR
