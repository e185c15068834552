"""The grammar's start rule: a panel is a sequence of clauses."""

from collections.abc import Callable, Sequence

from curbsight.parser.clauses import Arrow, Clause, Heading, Marker, Unexplained
from curbsight.parser.grammar.conditions import parse_condition
from curbsight.parser.grammar.cursor import Cursor
from curbsight.parser.grammar.dates import (
    parse_date_range,
    parse_dates_with_weekdays,
    parse_days_of_month,
)
from curbsight.parser.grammar.days import parse_days, parse_free_days, parse_included_days
from curbsight.parser.grammar.free_text import accept_details
from curbsight.parser.grammar.limits import parse_time_limit
from curbsight.parser.grammar.remarks import parse_remark
from curbsight.parser.grammar.spans import parse_alternate_date_span, parse_weekly_span
from curbsight.parser.grammar.times import parse_time_range
from curbsight.parser.grammar.users import (
    parse_denied_exemption,
    parse_exemption,
    parse_reservation,
    parse_vehicle_ban,
)
from curbsight.parser.grammar.zones import parse_neighborhood, parse_zones
from curbsight.parser.tokens import Token
from curbsight.parser.vocabulary import TokenKind
from curbsight.signs.rule import Side

_KEYWORD_CLAUSES: dict[TokenKind, Clause] = {
    TokenKind.STREET_CLEANING: Heading.STREET_CLEANING,
    TokenKind.PARKING_PERMITTED: Heading.PARKING_PERMITTED,
    TokenKind.TOW_AWAY: Marker.TOW_AWAY,
    TokenKind.PARKING: Marker.PARKING,
    TokenKind.FREE: Marker.FREE,
    TokenKind.OTHER_TIMES: Marker.OTHER_TIMES,
    TokenKind.EXCEPT: Marker.EXCEPT,
    TokenKind.OTHER_SIGN: Marker.OTHER_SIGN,
}


def _parse_keyword(cursor: Cursor) -> Clause | None:
    token = cursor.accept_kind(*_KEYWORD_CLAUSES)
    return _KEYWORD_CLAUSES[token.kind] if token else None


def _parse_ban(cursor: Cursor) -> Heading | None:
    """ban = ["NO"] (NO_PARKING | NO_STOPPING); a pictogram may stand between NO and its word"""
    cursor.accept_text("NO")
    if cursor.accept_kind(TokenKind.NO_PARKING):
        return Heading.NO_PARKING
    return Heading.NO_STOPPING if cursor.accept_kind(TokenKind.NO_STOPPING) else None


def _parse_arrow(cursor: Cursor) -> Arrow | None:
    token = cursor.accept_kind(TokenKind.ARROW)
    return Arrow(Side(token.text)) if token else None


def _parse_payment(cursor: Cursor) -> Heading | None:
    """payment = PAYMENT_INSTRUCTION details | PAYMENT {PARKING} [ONLY]"""
    if cursor.accept_kind(TokenKind.PAYMENT_INSTRUCTION):
        accept_details(cursor)
        return Heading.PAYMENT_INSTRUCTION
    if not cursor.accept_kind(TokenKind.PAYMENT):
        return None
    cursor.accept_run(TokenKind.PARKING)
    cursor.accept_suffix("ONLY")
    return Heading.PAYMENT


def _parse_parking_position(cursor: Cursor) -> Marker | None:
    """parking_position = [angle] PARKING_POSITION {PARKING_POSITION | PARKING} [ONLY]"""
    cursor.accept_text("30", "45", "60", "90")
    if not cursor.accept_kind(TokenKind.PARKING_POSITION):
        return None
    cursor.accept_run(TokenKind.PARKING_POSITION, TokenKind.PARKING)
    cursor.accept_kind(TokenKind.ONLY)
    return Marker.PARKING_POSITION


# The first match wins, so a production stands before any that matches a prefix of it.
_PRODUCTIONS: tuple[Callable[[Cursor], Clause | Sequence[Clause] | None], ...] = (
    _parse_arrow,
    _parse_ban,
    parse_weekly_span,
    parse_alternate_date_span,
    parse_time_range,
    parse_time_limit,
    parse_dates_with_weekdays,
    parse_included_days,
    parse_free_days,
    parse_days,
    parse_days_of_month,
    parse_date_range,
    _parse_payment,
    _parse_parking_position,
    parse_neighborhood,
    parse_condition,
    parse_denied_exemption,
    parse_exemption,
    parse_vehicle_ban,
    parse_reservation,
    parse_zones,
    _parse_keyword,
    parse_remark,
)


def parse_clauses(tokens: Sequence[Token]) -> list[Clause]:
    """Return the clauses of one panel. A token that fits none becomes an Unexplained clause."""
    cursor = Cursor(tokens)
    clauses: list[Clause] = []
    while token := cursor.peek_token():
        match = next(filter(None, map(cursor.try_parse, _PRODUCTIONS)), None)
        if match is None:
            clauses.append(Unexplained(token))
            cursor.index += 1
        else:
            clauses.extend(match if isinstance(match, Sequence) else [match])
    return clauses
