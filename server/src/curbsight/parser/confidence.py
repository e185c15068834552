"""How far to trust the rules of one sign."""

from curbsight.parser.clauses import Marker, ScheduleClause, Unexplained
from curbsight.parser.sign import Sign
from curbsight.parser.vocabulary import TokenKind

_UNKNOWN_WORD_FACTOR = 0.93
_STRAY_KEYWORD_FACTOR = 0.55
_HARMLESS_KINDS = (TokenKind.AND, TokenKind.OR, TokenKind.DASH, TokenKind.ZONE)


def estimate_confidence(sign: Sign) -> float:
    confidence = min(token.score for token in sign.tokens)
    for clause in sign.clauses:
        if isinstance(clause, Unexplained) and clause.token.kind not in _HARMLESS_KINDS:
            is_unknown = clause.token.kind is TokenKind.UNKNOWN
            confidence *= _UNKNOWN_WORD_FACTOR if is_unknown else _STRAY_KEYWORD_FACTOR
    return confidence


def is_unread(sign: Sign) -> bool:
    if sign.is_cut_off or not sign.tokens:
        return True
    if sign.has_rule or Marker.OTHER_SIGN in sign.clauses:
        return False
    return any(
        isinstance(clause, ScheduleClause) or clause is Marker.PARKING for clause in sign.clauses
    )
