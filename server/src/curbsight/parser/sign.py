"""A parsed panel, together with any plates that modify it."""

from dataclasses import dataclass
from functools import cached_property

from curbsight.parser.clauses import Clause
from curbsight.parser.grammar.panel import parse_clauses
from curbsight.parser.regulation import Regulation
from curbsight.parser.segmentation import split_regulations
from curbsight.parser.tokenizer import Token, tokenize_panel
from curbsight.signs.panel import Box, Panel, TextLine


@dataclass(frozen=True)
class Sign:
    tokens: tuple[Token, ...]
    clauses: tuple[Clause, ...]
    raw_text: str
    box: Box
    is_cut_off: bool

    @cached_property
    def regulations(self) -> list[Regulation]:
        return split_regulations(self.clauses)

    @property
    def has_rule(self) -> bool:
        return any(regulation.kind for regulation in self.regulations)


def parse_sign(panel: Panel) -> Sign:
    tokens = tokenize_panel(panel)
    raw_text = " ".join(line.text for line in panel.elements if isinstance(line, TextLine))
    return Sign(tuple(tokens), tuple(parse_clauses(tokens)), raw_text, panel.box, panel.is_cut_off)
