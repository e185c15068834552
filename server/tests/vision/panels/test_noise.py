from curbsight.signs.panel import SymbolKind
from curbsight.vision.geometry import Rectangle
from curbsight.vision.panels.noise import remove_noise_phrases, remove_noise_symbols
from curbsight.vision.symbols.detector import DetectedSymbol
from tests.vision.builders import build_phrase

SIGN_WIDTH = 200
SMALL_LINE_EDGES = (20, 280, 180, 290)
SYMBOL_RECTANGLE = Rectangle(10, 10, 50, 50)


def test_small_print_without_parking_words_is_removed():
    phrases = [build_phrase("ACME SIGNS 2605", SMALL_LINE_EDGES)]

    assert remove_noise_phrases(phrases, [], SIGN_WIDTH) == []


def test_small_print_with_parking_words_is_kept():
    phrases = [build_phrase("EXCEPT SUNDAY", SMALL_LINE_EDGES)]

    assert remove_noise_phrases(phrases, [], SIGN_WIDTH) == phrases


def test_letter_of_a_pictogram_is_removed():
    pictogram = DetectedSymbol(SymbolKind.NO_PARKING, 0.95, SYMBOL_RECTANGLE)

    assert (
        remove_noise_phrases([build_phrase("P", (20, 15, 40, 45))], [pictogram], SIGN_WIDTH) == []
    )


def test_second_detection_of_part_of_a_line_is_removed():
    line = build_phrase("8AM-6PM", (0, 0, 200, 50))
    suffix = build_phrase("PM", (160, 25, 200, 50))

    assert remove_noise_phrases([line, suffix], [], SIGN_WIDTH) == [line]


def test_doubtful_symbol_inside_a_clear_word_is_removed():
    symbol = DetectedSymbol(SymbolKind.NO_STOPPING, 0.7, SYMBOL_RECTANGLE)

    assert remove_noise_symbols([symbol], [build_phrase("CLEANING", (0, 0, 200, 60))]) == []


def test_doubtful_arrow_is_kept():
    arrow = DetectedSymbol(SymbolKind.LEFT_ARROW, 0.45, SYMBOL_RECTANGLE)

    assert remove_noise_symbols([arrow], [build_phrase("NO PARKING", (0, 60, 200, 100))]) == [arrow]
