"""Sorts signs into those that give rules, those that are unread and those about something else."""

from curbsight.parser.clauses import Arrow, HeadingClause, Marker, PermitExemption, ScheduleClause
from curbsight.parser.semantics.sign import Sign
from curbsight.parser.vocabulary import TokenKind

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
_REMNANT_KINDS = {
    TokenKind.EXCEPT,
    TokenKind.FRAGMENT,
    TokenKind.HOUR,
    TokenKind.MERIDIEM,
    TokenKind.MINUTE,
    TokenKind.OTHER_TIMES,
}
# A poster or a shop front also has a stray NO or HOURS, but among many other words.
_MIN_REMNANT_SHARE = 0.15


def is_parking_sign(sign: Sign) -> bool:
    """Return whether `sign` states a rule, unlike 1 HOUR PHOTO or a wheelchair on a door."""
    if not any(regulation.kind for regulation in sign.regulations):
        return False
    has_text = any(token.spelling or token.kind is TokenKind.ARROW for token in sign.rule_tokens)
    has_unknown_word = any(token.kind is TokenKind.UNKNOWN for token in sign.unexplained_tokens)
    return (
        (has_text and not has_unknown_word)
        or _mentions_parking(sign)
        or any(token.kind in _REGULATION_KINDS for token in sign.tokens)
        or any(regulation.schedule for regulation in sign.regulations)
    )


def is_unread_sign(sign: Sign) -> bool:
    """Return whether `sign` may restrict parking in a way that its rules do not show."""
    if is_parking_sign(sign):
        return sign.panel.is_cut_off
    if Marker.OTHER_SIGN in sign.clauses:
        return False
    return sign.panel.is_cut_off or not sign.tokens or _has_remnants_of_rule(sign)


def _has_remnants_of_rule(sign: Sign) -> bool:
    rule_types = HeadingClause | ScheduleClause | Arrow | PermitExemption
    remnant_count = sum(token.kind in _REMNANT_KINDS for token in sign.tokens)
    return (
        _mentions_parking(sign)
        or any(isinstance(clause, rule_types) for clause in sign.clauses)
        or (Marker.TOW_AWAY in sign.clauses and bool(sign.unexplained_tokens))
        or remnant_count >= _MIN_REMNANT_SHARE * len(sign.tokens)
    )


def _mentions_parking(sign: Sign) -> bool:
    """A lone P does not count: OCR finds one in many logos and part numbers."""
    return any(token.kind is TokenKind.PARKING and token.text != "P" for token in sign.tokens)
