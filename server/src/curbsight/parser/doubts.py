"""Finds the signs that a sign was misread, or read only in part."""

import re
from collections.abc import Iterator
from enum import Enum, auto
from itertools import pairwise

from curbsight.parser.clauses import (
    ANY_TIME,
    Arrow,
    Days,
    Heading,
    Marker,
    PermitExemption,
    TimeLimit,
    TimeRange,
    Unexplained,
)
from curbsight.parser.regulation import Regulation
from curbsight.parser.schedule import split_rows
from curbsight.parser.sign import Sign
from curbsight.parser.tokens import Token
from curbsight.parser.vocabulary import TokenKind
from curbsight.parser.windows import measure_duration
from curbsight.signs.rule import MINUTES_PER_HOUR, RuleKind


class Doubt(Enum):
    UNRELATED_TEXT = auto()
    CORRECTED_WORD = auto()
    STRAY_KEYWORD = auto()
    DAMAGED_SCHEDULE = auto()
    UNKNOWN_QUALIFIER = auto()
    INCOMPLETE_SCHEDULE = auto()
    IMPLAUSIBLE_HOURS = auto()
    UNCLEAR_ARROW = auto()


_KEYWORD_KINDS = {
    TokenKind.EXCEPTED,
    TokenKind.FRAGMENT,
    TokenKind.HOUR,
    TokenKind.LIMIT,
    TokenKind.MERIDIEM,
    TokenKind.METERED_HOUR,
    TokenKind.METERED_MINUTE,
    TokenKind.MIDNIGHT,
    TokenKind.MINUTE,
    TokenKind.MONTH,
    TokenKind.NOON,
    TokenKind.OF_MONTH,
    TokenKind.ORDINAL,
    TokenKind.WHEN,
}
_SCHEDULE_KINDS = {
    TokenKind.MERIDIEM,
    TokenKind.MIDNIGHT,
    TokenKind.MONTH,
    TokenKind.NOON,
    TokenKind.NUMBER,
    TokenKind.ORDINAL,
    TokenKind.WEEKDAY,
}
_CONNECTIVE_KINDS = {TokenKind.AND, TokenKind.DASH, TokenKind.OR, TokenKind.TO}
_WORD_KINDS = {TokenKind.UNKNOWN, TokenKind.USER_CLASS, TokenKind.GOODS_VEHICLE}
# Shorter unknown words are agency initials, part numbers and bolts read as letters.
_MIN_QUALIFIER_LENGTH = 4
_CLOCK_TIME_PATTERN = re.compile(r"\d\d?:\d\d")
# A longer window most likely has AM and PM confused.
_MAX_WINDOW_MINUTES = 20 * MINUTES_PER_HOUR
_MAX_CLEANING_MINUTES = 12 * MINUTES_PER_HOUR


def find_doubts(sign: Sign) -> set[Doubt]:
    doubts = set(_find_text_doubts(sign))
    for regulation in sign.regulations:
        doubts.update(_find_qualifier_doubts(regulation), _find_schedule_doubts(regulation))
    has_arrows = {bool(regulation.get_clauses(Arrow)) for regulation in sign.regulations}
    if len(has_arrows) > 1:
        doubts.add(Doubt.UNCLEAR_ARROW)
    return doubts


def is_stray_keyword(token: Token) -> bool:
    return token.kind in _KEYWORD_KINDS or bool(_CLOCK_TIME_PATTERN.fullmatch(token.text))


def _find_text_doubts(sign: Sign) -> Iterator[Doubt]:
    if any(token.is_corrected for token in sign.rule_tokens):
        yield Doubt.CORRECTED_WORD
    schedule_tokens = {token for token in sign.rule_tokens if token.kind in _SCHEDULE_KINDS}
    for index, token in enumerate(sign.tokens):
        if token not in sign.unexplained_tokens:
            continue
        neighbors = sign.tokens[max(index - 1, 0) : index] + sign.tokens[index + 1 : index + 2]
        is_in_schedule = any(
            neighbor in schedule_tokens and neighbor.line_index == token.line_index
            for neighbor in neighbors
        )
        if is_stray_keyword(token):
            yield Doubt.STRAY_KEYWORD
        elif token.kind in _CONNECTIVE_KINDS:
            # "MON &" and "- FRI" have lost a day.
            day_count = sum(neighbor.kind is TokenKind.WEEKDAY for neighbor in neighbors)
            if is_in_schedule and day_count == 1 and token.text != ",":
                yield Doubt.DAMAGED_SCHEDULE
        elif is_in_schedule and token.kind in (TokenKind.UNKNOWN, TokenKind.NUMBER):
            yield Doubt.DAMAGED_SCHEDULE
        else:
            yield Doubt.UNRELATED_TEXT


def _find_qualifier_doubts(regulation: Regulation) -> Iterator[Doubt]:
    if not regulation.is_prohibition:
        tokens = [clause.token for clause in regulation.get_clauses(Unexplained)]
        if any(
            token.kind in _WORD_KINDS and len(token.text) >= _MIN_QUALIFIER_LENGTH
            for token in tokens
        ):
            yield Doubt.UNKNOWN_QUALIFIER
        if regulation.max_minutes and set(regulation.get_clauses(PermitExemption)) == {
            PermitExemption(is_explicit=False)
        }:
            yield Doubt.UNKNOWN_QUALIFIER
    elif regulation.prohibitions == {Heading.RESERVED_FOR_UNKNOWN}:
        yield Doubt.UNKNOWN_QUALIFIER


def _find_schedule_doubts(regulation: Regulation) -> Iterator[Doubt]:
    if regulation.has_clause(Marker.EXCEPT) and not regulation.applies_at_other_times:
        yield Doubt.STRAY_KEYWORD
    row_types = [
        {TimeRange, Days}.intersection(map(type, row)) for row in split_rows(regulation.schedule)
    ]
    is_cleaning = regulation.kind is RuleKind.STREET_CLEANING
    if (
        any(first != second for first, second in pairwise(row_types))
        or (is_cleaning and len(set(map(type, regulation.schedule))) < 2)
        or (row_types == [{Days}] and regulation.has_type(Unexplained))
        or (regulation.schedule and regulation.kind is None)
    ):
        yield Doubt.INCOMPLETE_SCHEDULE
    if any(limit.is_ambiguous for limit in regulation.get_clauses(TimeLimit)):
        yield Doubt.IMPLAUSIBLE_HOURS
    max_minutes = _MAX_CLEANING_MINUTES if is_cleaning else _MAX_WINDOW_MINUTES
    for hours in regulation.get_clauses(TimeRange):
        minutes = measure_duration(hours.start_minute, hours.end_minute)
        if hours.is_ambiguous or (hours != ANY_TIME and minutes > max_minutes):
            yield Doubt.IMPLAUSIBLE_HOURS
