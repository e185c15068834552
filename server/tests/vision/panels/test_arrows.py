from curbsight.signs.panel import SymbolKind
from curbsight.signs.reading import WARNING_THRESHOLD
from curbsight.vision.geometry import Rectangle
from curbsight.vision.panels.arrows import flag_doubtful_arrows
from curbsight.vision.symbols.detector import DetectedSymbol
from tests.vision.builders import build_phrase

DAYS = build_phrase("MON-FRI", (50, 0, 150, 30))
BELOW_DAYS = Rectangle(40, 50, 160, 80)
LEFT_HEAD = DetectedSymbol(SymbolKind.LEFT_ARROW, 0.95, Rectangle(10, 0, 45, 30))
RIGHT_HEAD = DetectedSymbol(SymbolKind.RIGHT_ARROW, 0.95, Rectangle(155, 0, 190, 30))


def test_clear_single_arrow_keeps_its_score():
    arrow = DetectedSymbol(SymbolKind.LEFT_ARROW, 0.95, BELOW_DAYS)

    assert flag_doubtful_arrows([arrow], [DAYS]) == [arrow]


def test_weak_single_arrow_is_doubtful():
    (arrow,) = flag_doubtful_arrows([DetectedSymbol(SymbolKind.LEFT_ARROW, 0.7, BELOW_DAYS)], [])

    assert arrow.score < WARNING_THRESHOLD


def test_lone_arrowhead_beside_text_is_doubtful():
    (arrow,) = flag_doubtful_arrows([RIGHT_HEAD], [DAYS])

    assert arrow.score < WARNING_THRESHOLD


def test_pair_of_arrowheads_keeps_its_scores():
    assert flag_doubtful_arrows([LEFT_HEAD, RIGHT_HEAD], [DAYS]) == [LEFT_HEAD, RIGHT_HEAD]
