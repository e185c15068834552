"""The clauses of one regulation, and the kind of rule that they state."""

from dataclasses import dataclass
from types import UnionType
from typing import TypeVar

from curbsight.parser.clauses import (
    Arrow,
    Clause,
    Condition,
    Exemption,
    Heading,
    HeadingClause,
    Marker,
    PermitExemption,
    ScheduleClause,
    TimeLimit,
    Unexplained,
)
from curbsight.parser.vocabulary import USER_KINDS, TokenKind
from curbsight.signs.rule import RuleKind, Side

ClauseType = TypeVar("ClauseType")

PLAIN_BANS = (Heading.NO_PARKING, Heading.NO_STOPPING)
BANS = (*PLAIN_BANS, Heading.STREET_CLEANING)
_RESERVATIONS = (
    Heading.LOADING,
    Heading.RESERVED,
    Heading.RESERVED_FOR_UNKNOWN,
    Heading.PERMIT_ONLY,
)
_PAYMENTS = (Heading.PAYMENT, Heading.PAYMENT_INSTRUCTION)
# Shorter unknown words are agency initials, part numbers and bolts read as letters.
_MIN_UNKNOWN_WORD_LENGTH = 4


@dataclass(frozen=True)
class Regulation:
    """One heading with its schedule and qualifiers: NO PARKING 7-9AM 4-6PM EXCEPT SUNDAY."""

    clauses: tuple[Clause, ...] = ()

    def add_clauses(self, *clauses: Clause) -> "Regulation":
        return Regulation((*self.clauses, *clauses))

    def get_clauses(self, clause_type: type[ClauseType]) -> list[ClauseType]:
        return [clause for clause in self.clauses if isinstance(clause, clause_type)]

    def has_type(self, clause_type: type | UnionType) -> bool:
        return any(isinstance(clause, clause_type) for clause in self.clauses)

    def has_clause(self, *clauses: Clause) -> bool:
        return any(clause in self.clauses for clause in clauses)

    @property
    def headings(self) -> list[HeadingClause]:
        return [clause for clause in self.clauses if isinstance(clause, HeadingClause)]

    @property
    def schedule(self) -> list[ScheduleClause]:
        return [clause for clause in self.clauses if isinstance(clause, ScheduleClause)]

    @property
    def main_clauses(self) -> list[Clause]:
        """The headings, schedule and conditions, in reading order."""
        main_types = HeadingClause | ScheduleClause | Condition
        return [clause for clause in self.clauses if isinstance(clause, main_types)]

    @property
    def body(self) -> "Regulation":
        """The part above the end of the schedule, without the footer."""
        indexes = [
            index for index, clause in enumerate(self.clauses) if isinstance(clause, ScheduleClause)
        ]
        return Regulation(self.clauses[: indexes[-1]]) if indexes else self

    @property
    def side(self) -> Side:
        """Opposite arrows mean both sides, and so does no arrow."""
        sides = {arrow.side for arrow in self.get_clauses(Arrow)}
        return sides.pop() if len(sides) == 1 else Side.BOTH

    @property
    def applies_at_other_times(self) -> bool:
        return self.has_clause(Marker.OTHER_TIMES)

    @property
    def exempts_permits(self) -> bool:
        return self.has_clause(PermitExemption(is_explicit=True))

    @property
    def unknown_words(self) -> list[str]:
        """The words that no clause explains, and that could say who may park."""
        tokens = [clause.token for clause in self.get_clauses(Unexplained)]
        return [
            token.spelling
            for token in tokens
            if token.kind in USER_KINDS
            or (token.kind is TokenKind.UNKNOWN and len(token.text) >= _MIN_UNKNOWN_WORD_LENGTH)
        ]

    @property
    def prohibitions(self) -> set[Heading]:
        return {*BANS, *_RESERVATIONS}.intersection(self.headings)

    @property
    def is_prohibition(self) -> bool:
        return bool(self.prohibitions)

    @property
    def is_total_ban(self) -> bool:
        """Whether it lets nobody park, so that a limit or a fee cannot be part of it."""
        has_users = self.has_clause(*_RESERVATIONS) or self.get_clauses(Exemption)
        return self.has_clause(*BANS) and not has_users

    @property
    def max_minutes(self) -> int | None:
        """The limit for a private car. That of a reserved space is for its own users."""
        limits = [] if self.is_prohibition else self.get_clauses(TimeLimit)
        return min((limit.minutes for limit in limits), default=None)

    @property
    def kind(self) -> RuleKind | None:
        """None if the clauses state no rule."""
        if self.headings == [Heading.RESERVED_FOR_UNKNOWN] and not self._is_about_parking():
            return None
        if self.is_prohibition:
            return self._classify_prohibition()
        limits = self.get_clauses(TimeLimit)
        if self.has_clause(*_PAYMENTS) or any(limit.is_metered for limit in limits):
            return RuleKind.METER
        permits = self.get_clauses(PermitExemption)
        if limits:
            return RuleKind.PERMIT if permits else RuleKind.TIME_LIMIT
        if any(not permit.is_explicit for permit in permits):
            return RuleKind.PERMIT
        if self.has_clause(Heading.PARKING_PERMITTED):
            return RuleKind.NO_PARKING if self.schedule else RuleKind.OTHER
        if self.has_type(ScheduleClause | Condition):
            return RuleKind.TOW_AWAY if self.has_clause(Marker.TOW_AWAY) else None
        return RuleKind.OTHER if self.has_clause(Marker.PARKING_POSITION) else None

    def _is_about_parking(self) -> bool:
        has_evidence = bool(self.schedule) or self.has_clause(Marker.PARKING, Marker.TOW_AWAY)
        return has_evidence and not self.has_clause(Marker.OTHER_SIGN)

    def _classify_prohibition(self) -> RuleKind:
        if self.has_clause(Heading.STREET_CLEANING):
            return RuleKind.STREET_CLEANING
        exempts_loading = any(clause.is_for_loading for clause in self.get_clauses(Exemption))
        if self.has_clause(Heading.LOADING) or exempts_loading:
            return RuleKind.LOADING
        if self.has_clause(Heading.NO_STOPPING):
            return RuleKind.NO_STOPPING
        if self.has_clause(Heading.RESERVED, Heading.RESERVED_FOR_UNKNOWN):
            return RuleKind.NO_PARKING
        if self.has_clause(Heading.PERMIT_ONLY) or self.get_clauses(PermitExemption):
            return RuleKind.PERMIT
        return RuleKind.NO_PARKING
