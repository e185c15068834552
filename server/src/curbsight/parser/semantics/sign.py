"""A parsed panel, or several panels that form one sign."""

from dataclasses import dataclass
from functools import cached_property

from curbsight.parser.clauses import Clause, Remark, Unexplained
from curbsight.parser.grammar.panel import parse_clauses
from curbsight.parser.semantics.regulation import Regulation
from curbsight.parser.semantics.segmentation import split_regulations
from curbsight.parser.tokenizer.panel import tokenize_panel
from curbsight.parser.tokens import Token
from curbsight.signs.panel import Panel, TextLine


@dataclass(frozen=True)
class Sign:
    panel: Panel
    tokens: tuple[Token, ...]
    regulations: tuple[Regulation, ...]

    @property
    def clauses(self) -> tuple[Clause, ...]:
        return tuple(clause for regulation in self.regulations for clause in regulation.clauses)

    @cached_property
    def unexplained_tokens(self) -> list[Token]:
        return [clause.token for clause in self.clauses if isinstance(clause, Unexplained)]

    @cached_property
    def rule_tokens(self) -> set[Token]:
        """The tokens from which the rules are derived."""
        remarks = [clause.tokens for clause in self.clauses if isinstance(clause, Remark)]
        return set(self.tokens).difference(self.unexplained_tokens, *remarks)

    @property
    def raw_text(self) -> str:
        return " ".join(line.text for line in self.panel.elements if isinstance(line, TextLine))


def parse_sign(panel: Panel) -> Sign:
    tokens = tokenize_panel(panel)
    return Sign(panel, tuple(tokens), split_regulations(parse_clauses(tokens)))
