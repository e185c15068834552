"""Sorts signs into those that give rules, those that are unread and those about something else."""

from curbsight.parser.clauses import Arrow, HeadingClause, Marker, PermitExemption, ScheduleClause
from curbsight.parser.doubts import is_stray_keyword
from curbsight.parser.sign import Sign
from curbsight.parser.vocabulary import TokenKind

_PARKING_KINDS = {
    TokenKind.NO_PARKING,
    TokenKind.NO_STOPPING,
    TokenKind.PARKING,
    TokenKind.TOW_AWAY,
    TokenKind.PERMIT,
    TokenKind.LIMIT,
    TokenKind.ONLY,
    TokenKind.ZONE,
    TokenKind.SPACE,
}
_INCOMPLETE_CLAUSES = (
    Marker.EXCEPT,
    Marker.OTHER_TIMES,
)
# A poster or a shop front also has a stray NO or MAY, but among many other words.
_MIN_KEYWORD_SHARE = 0.15


def is_parking_sign(sign: Sign) -> bool:
    """Return whether `sign` states a rule, unlike 1 HOUR PHOTO or DRY CLEANING."""
    kinds = {token.kind for token in sign.tokens}
    has_unknown_word = any(token.kind is TokenKind.UNKNOWN for token in sign.unexplained_tokens)
    has_evidence = bool(kinds & _PARKING_KINDS) or _has_schedule(sign) or not has_unknown_word
    return has_evidence and any(regulation.kind for regulation in sign.regulations)


def is_unread_sign(sign: Sign) -> bool:
    """Return whether `sign` may restrict parking in a way that its rules do not show."""
    if Marker.OTHER_SIGN in sign.clauses and not is_parking_sign(sign):
        return False
    if sign.panel.is_cut_off or not sign.tokens:
        return True
    keyword_count = sum(map(is_stray_keyword, sign.unexplained_tokens))
    return not is_parking_sign(sign) and (
        any(
            isinstance(clause, HeadingClause | ScheduleClause | Arrow | PermitExemption)
            or clause in _INCOMPLETE_CLAUSES
            for clause in sign.clauses
        )
        or any(token.text.startswith("PARKING") for token in sign.tokens)
        or (Marker.TOW_AWAY in sign.clauses and bool(sign.unexplained_tokens))
        or keyword_count >= _MIN_KEYWORD_SHARE * len(sign.tokens)
    )


def _has_schedule(sign: Sign) -> bool:
    return any(isinstance(clause, ScheduleClause) for clause in sign.clauses)
