from curbsight.parser.text import split_panels
from curbsight.signs.panel import SymbolKind
from tests.parser.helpers import build_panel


def test_blank_line_separates_panels():
    assert split_panels("NO\nPARKING\n\n2P") == (build_panel("NO", "PARKING"), build_panel("2P"))


def test_windows_line_endings_and_outer_spaces_are_ignored():
    assert split_panels("\r\n 1P \r\n  \r\n\r\n2P\r\n") == (build_panel("1P"), build_panel("2P"))


def test_arrow_characters_become_symbols_in_reading_order():
    expected = build_panel(SymbolKind.LEFT_ARROW, "MON-FRI", SymbolKind.RIGHT_ARROW)

    assert split_panels("← MON-FRI →") == (expected,)


def test_empty_text_has_no_panels():
    assert split_panels("") == ()
