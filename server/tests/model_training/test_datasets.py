from random import Random

import numpy as np
import pytest
from PIL import Image

from curbsight.signs.panel import SymbolKind
from curbsight.vision.geometry import Rectangle
from curbsight.vision.symbols.classifier import SYMBOL_CLASSES
from training.datasets.classifier import NO_SYMBOL_INDEX, label_candidate
from training.datasets.locator import OUTPUT_STRIDE, encode_scene
from training.rendering.layer import Annotation, Layer, RegionKind
from training.synthesis.poles import sample_pole

ARROW_BOUNDS = Rectangle(left=22, top=34, right=78, bottom=50)
ARROW_SCENE = Layer(
    Image.new("RGB", (96, 96)), (Annotation(SymbolKind.RIGHT_ARROW, ARROW_BOUNDS.corners),)
)


def test_sampled_pole_is_the_same_for_the_same_seed():
    assert sample_pole(Random(1)).image == sample_pole(Random(1)).image


def test_sampled_pole_differs_between_seeds():
    assert sample_pole(Random(1)).image != sample_pole(Random(2)).image


def test_distances_at_the_peak_give_the_symbol_bounds():
    example = encode_scene(ARROW_SCENE)

    _, row, column = np.unravel_index(example.centers.argmax(), example.centers.shape)
    x, y = (column + 0.5) * OUTPUT_STRIDE, (row + 0.5) * OUTPUT_STRIDE
    left, top, right, bottom = example.distances[:, row, column] * OUTPUT_STRIDE

    assert Rectangle(x - left, y - top, x + right, y + bottom) == ARROW_BOUNDS


def test_division_separates_panels_but_not_their_plate():
    annotations = (
        Annotation(RegionKind.PLATE, Rectangle(8, 8, 88, 88).corners),
        Annotation(RegionKind.PANEL, Rectangle(8, 8, 88, 50).corners),
        Annotation(RegionKind.PANEL, Rectangle(8, 50, 88, 88).corners),
    )

    plate_map, panel_map = encode_scene(Layer(ARROW_SCENE.image, annotations)).regions

    division_cell = (50 // OUTPUT_STRIDE, 48 // OUTPUT_STRIDE)
    assert (plate_map[division_cell], panel_map[division_cell]) == (1, 0)


@pytest.mark.parametrize(
    ("candidate", "expected_index"),
    [
        pytest.param(
            Rectangle(20, 32, 74, 52), SYMBOL_CLASSES.index(SymbolKind.RIGHT_ARROW), id="match"
        ),
        pytest.param(Rectangle(22, 70, 78, 86), NO_SYMBOL_INDEX, id="no overlap"),
        pytest.param(Rectangle(22, 34, 34, 50), None, id="ambiguous overlap"),
    ],
)
def test_candidate_is_labeled_by_its_overlap_with_a_symbol(candidate, expected_index):
    assert label_candidate(candidate, ARROW_SCENE) == expected_index
