"""Sorts signs into those that give rules, those that are unread and those about something else."""

from curbsight.parser.clauses import Arrow, HeadingClause, Marker, PermitExemption, ScheduleClause
from curbsight.parser.semantics.regulation import PLAIN_BANS
from curbsight.parser.semantics.sign import Sign
from curbsight.parser.vocabulary import USER_KINDS, TokenKind

_REGULATION_KINDS = {
    TokenKind.LIMIT,
    TokenKind.NO_PARKING,
    TokenKind.NO_STOPPING,
    TokenKind.ONLY,
    TokenKind.PERMIT,
    TokenKind.SPACE,
    TokenKind.TOW_AWAY,
    TokenKind.ZONE,
}
_KEYWORD_KINDS = {
    TokenKind.EXCEPT,
    TokenKind.FRAGMENT,
    TokenKind.HOUR,
    TokenKind.MERIDIEM,
    TokenKind.MINUTE,
    TokenKind.OTHER_TIMES,
}
# A poster or a shop front also has a NO or HOURS, but among many other words.
_MIN_KEYWORD_SHARE = 0.15


def is_parking_sign(sign: Sign) -> bool:
    """Return whether `sign` states a rule, unlike 1 HOUR PHOTO or a wheelchair on a door."""
    if not any(regulation.kind for regulation in sign.regulations):
        return False
    # A pictogram has no spelling. Logos resemble them, so one among unknown words is ignored.
    kinds = {token.kind for token in sign.tokens if token.spelling or token.kind is TokenKind.ARROW}
    has_ban = any(regulation.has_clause(*PLAIN_BANS) for regulation in sign.regulations)
    has_unknown_word = any(token.kind is TokenKind.UNKNOWN for token in sign.unexplained_tokens)
    return (
        (bool(kinds or has_ban) and not has_unknown_word)
        or (has_ban and TokenKind.ARROW in kinds)
        or bool(kinds & _REGULATION_KINDS)
        or _mentions_parking(sign)
        or any(regulation.schedule for regulation in sign.regulations)
    )


def is_unread_sign(sign: Sign) -> bool:
    """Return whether `sign` may restrict parking in a way that its rules do not show."""
    if is_parking_sign(sign):
        return sign.panel.is_cut_off
    if Marker.OTHER_SIGN in sign.clauses:
        return False
    return sign.panel.is_cut_off or not sign.tokens or _has_partial_rule(sign)


def _has_partial_rule(sign: Sign) -> bool:
    rule_types = HeadingClause | ScheduleClause | Arrow | PermitExemption
    keyword_count = sum(token.kind in _KEYWORD_KINDS for token in sign.tokens)
    return (
        _mentions_parking(sign)
        or any(isinstance(clause, rule_types) for clause in sign.clauses)
        or (Marker.TOW_AWAY in sign.clauses and bool(sign.unexplained_tokens))
        or all(token.kind in USER_KINDS for token in sign.tokens)
        or keyword_count >= _MIN_KEYWORD_SHARE * len(sign.tokens)
    )


def _mentions_parking(sign: Sign) -> bool:
    """A lone P does not count: OCR finds one in many logos and part numbers."""
    return any(token.kind is TokenKind.PARKING and token.text != "P" for token in sign.tokens)
