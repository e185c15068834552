"""Builds the locator's training examples: scenes and the maps that it should predict."""

from itertools import islice
from random import Random
from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray

from curbsight.signs.panel import SymbolKind
from training.rendering.layer import DISTRACTOR, Layer, RegionKind
from training.synthesis.scenes import generate_scenes

SCENE_SIZE = (176, 192)
OUTPUT_STRIDE = 4
# The band along a region's outline that counts as outside it, in pixels.
REGION_GAP = 6
# The standard deviation of a symbol's peak is this fraction of its size, within limits in cells.
PEAK_SIGMA_RATIO = 0.14
PEAK_SIGMA_RANGE = (0.7, 2.0)


class LocatorExample(NamedTuple):
    image: NDArray[np.uint8]
    # Shape (1, rows, columns): a Gaussian peak of height 1 at each symbol's center.
    centers: NDArray[np.float16]
    # Shape (4, rows, columns): distances in cells to the nearest symbol's left, top, right, bottom.
    distances: NDArray[np.float16]
    # Shape (2, rows, columns): the fraction of each cell inside a plate, and inside a panel.
    regions: NDArray[np.float16]


def generate_locator_examples(scene_count: int, random: Random) -> list[LocatorExample]:
    return [
        encode_scene(scene) for scene in islice(generate_scenes(SCENE_SIZE, random), scene_count)
    ]


def encode_scene(scene: Layer) -> LocatorExample:
    shape = (scene.image.height // OUTPUT_STRIDE, scene.image.width // OUTPUT_STRIDE)
    cell_y, cell_x = np.indices(shape) + 0.5
    centers = np.zeros((1, *shape), np.float16)
    distances = np.zeros((4, *shape), np.float16)
    # Distractors are targets too: the classifier, at full resolution, is better at rejecting them.
    for symbol in scene.get_annotations(*SymbolKind, DISTRACTOR):
        left, top = symbol.corners.min(axis=0) / OUTPUT_STRIDE
        right, bottom = symbol.corners.max(axis=0) / OUTPUT_STRIDE
        peak = _compute_peak(cell_x, left, right) * _compute_peak(cell_y, top, bottom)
        edge_distances = [cell_x - left, cell_y - top, right - cell_x, bottom - cell_y]
        is_nearest = peak > centers[0]
        np.copyto(distances, edge_distances, where=is_nearest)
        np.copyto(centers, peak, where=is_nearest)
    regions = np.stack([_draw_regions(scene, kind) for kind in RegionKind])
    return LocatorExample(np.array(scene.image), centers, distances, regions)


def _compute_peak(positions: NDArray[np.float64], start: float, end: float) -> NDArray[np.float64]:
    sigma = np.clip((end - start) * PEAK_SIGMA_RATIO, *PEAK_SIGMA_RANGE)
    squared_offsets = (positions - (start + end) / 2) ** 2
    peak: NDArray[np.float64] = np.exp((squared_offsets.min() - squared_offsets) / (2 * sigma**2))
    return peak


def _draw_regions(scene: Layer, kind: RegionKind) -> NDArray[np.float16]:
    mask = np.zeros((scene.image.height, scene.image.width), np.float32)
    polygons = [annotation.corners.astype(np.int32) for annotation in scene.get_annotations(kind)]
    for polygon in polygons:
        cv2.fillConvexPoly(mask, polygon, color=1)
    cv2.polylines(mask, polygons, isClosed=True, color=0, thickness=REGION_GAP)
    scale = 1 / OUTPUT_STRIDE
    coverage = cv2.resize(mask, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    return coverage.astype(np.float16)
