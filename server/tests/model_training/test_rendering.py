from dataclasses import astuple
from random import Random

import numpy as np
import pytest

from curbsight.signs.panel import SymbolKind
from training.rendering.arrows import ArrowShape, render_arrow
from training.rendering.colors import BLACK
from training.rendering.degradations import DEGRADATIONS
from training.rendering.layer import build_column, composite_layers, resize_layer, warp_layer
from training.rendering.pole import render_pole
from training.rendering.text import render_text

ARROW_SHAPE = ArrowShape(length=120, head_width=30)


@pytest.fixture(scope="module")
def photo():
    return render_pole([["NO PARKING"]]).reduce(4)


def get_annotated_bounds(layer):
    (annotation,) = layer.annotations
    return astuple(annotation.bounds)


@pytest.mark.parametrize(
    ("kind", "expected_heads"),
    [
        (SymbolKind.LEFT_ARROW, [True, False]),
        (SymbolKind.RIGHT_ARROW, [False, True]),
        (SymbolKind.DOUBLE_ARROW, [True, True]),
    ],
)
def test_arrow_has_heads_on_the_sides_of_its_kind(kind, expected_heads):
    alpha = np.asarray(render_arrow(kind, BLACK, ARROW_SHAPE).image.getchannel("A"))

    row_above_shaft = alpha[4]

    assert [half.any() for half in np.split(row_above_shaft, 2)] == expected_heads


def test_long_text_is_condensed_to_max_width():
    text = render_text("PAY AT NEAREST PAY STATION", BLACK, height=40, max_width=200)

    assert text.image.width == 200


def test_annotation_follows_its_pixels_through_layout():
    arrow = render_arrow(SymbolKind.LEFT_ARROW, BLACK, ARROW_SHAPE)
    column = build_column([composite_layers((200, 60), []), arrow], gap=10)

    resized = resize_layer(column, 400, 150)

    assert get_annotated_bounds(resized) == pytest.approx(resized.image.getbbox(), abs=2)


def test_annotation_follows_its_pixels_through_a_warp():
    arrow = render_arrow(SymbolKind.LEFT_ARROW, BLACK, ARROW_SHAPE)
    homography = np.array([(0.5, 0, 40), (0, 2, 25), (0, 0, 1)])

    warped = warp_layer(arrow, homography, (200, 200))

    assert get_annotated_bounds(warped) == pytest.approx(warped.image.getbbox(), abs=2)


@pytest.mark.parametrize("degrade_photo", DEGRADATIONS)
def test_degradation_is_the_same_for_the_same_seed(photo, degrade_photo):
    assert degrade_photo(photo, Random(1)) == degrade_photo(photo, Random(1))


@pytest.mark.parametrize("degrade_photo", DEGRADATIONS)
def test_degradation_differs_between_seeds(photo, degrade_photo):
    assert degrade_photo(photo, Random(1)) != degrade_photo(photo, Random(2))
