from collections import Counter

from curbsight.parser.tokenizer.panel import tokenize_panel
from curbsight.parser.vocabulary import PHRASES_BY_KIND
from tests.parser.helpers import build_panel


def test_no_phrase_is_listed_twice():
    counts = Counter(phrase for phrases in PHRASES_BY_KIND.values() for phrase in phrases)

    assert [phrase for phrase, count in counts.items() if count > 1] == []


def test_every_phrase_becomes_one_token_of_its_kind():
    unreachable_phrases = [
        phrase
        for kind, phrases in PHRASES_BY_KIND.items()
        for phrase in phrases
        if [token.kind for token in tokenize_panel(build_panel(phrase))] != [kind]
    ]

    assert unreachable_phrases == []
