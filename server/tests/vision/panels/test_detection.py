import numpy as np
import pytest

from curbsight.vision.geometry import Rectangle
from curbsight.vision.panels.detection import find_panel_rectangles


@pytest.fixture
def panel_map():
    probabilities = np.zeros((400, 400), np.float32)
    probabilities[50:350, 50:350] = 1
    return probabilities


def test_rectangle_includes_the_unmarked_margin(panel_map):
    assert find_panel_rectangles(panel_map) == [Rectangle(43, 43, 357, 357)]


def test_small_region_is_no_panel(panel_map):
    panel_map[10:16, 10:16] = 1

    assert len(find_panel_rectangles(panel_map)) == 1


@pytest.mark.parametrize("boundary", [np.s_[195:205, :270], np.s_[:270, 195:205]])
def test_mostly_marked_boundary_separates_two_panels(panel_map, boundary):
    panel_map[boundary] = 0

    assert len(find_panel_rectangles(panel_map)) == 2


def test_short_gap_does_not_split_a_panel(panel_map):
    panel_map[195:205, :120] = 0

    assert len(find_panel_rectangles(panel_map)) == 1
