"""Simulates the locator's candidates on an annotated scene: imprecise, and often false."""

from collections.abc import Iterable, Iterator
from dataclasses import replace
from random import Random

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from curbsight.signs.panel import SymbolKind
from curbsight.vision.geometry import Rectangle
from training.rendering.arrows import HORIZONTAL_ARROWS
from training.rendering.colors import YELLOW, sample_color
from training.rendering.layer import DISTRACTOR, AnnotationKind, Layer, RegionKind, fit_layer
from training.rendering.pictograms import render_rectangle
from training.synthesis.obstructions import sample_bolt, sample_sticker

OTHER_KINDS = tuple(kind for kind in SymbolKind if kind not in HORIZONTAL_ARROWS)
# In pixels. Smaller symbols are illegible, and training on them causes false positives.
MIN_ARROW_AREA = 330
MIN_PICTOGRAM_AREA = 700
# Pictograms are rarer than arrows, so each yields several candidates.
CANDIDATES_PER_PICTOGRAM = 2
BLOBS_PER_SCENE = 2
# A blob differs by this many gray levels from the mean of a window of this many pixels.
BLOB_CONTRAST = 10
BLOB_WINDOW_SIZE = 31
MIN_BLOB_WIDTH = 12
MAX_BLOB_HEIGHT_RATIO = 2.5
# The sampling weight of a blob in the background. Lying on a plate adds 1.
BACKGROUND_BLOB_WEIGHT = 0.2
# The height of a thin arrow is about this many pixels plus this fraction of its length.
THIN_ARROW_BASE_HEIGHT = 8
THIN_ARROW_HEIGHT_RATIO = 0.125
# The standard deviation of each edge of a candidate, as a fraction of the symbol's size.
EDGE_JITTER = 0.07


def simulate_candidates(scene: Layer, random: Random) -> Iterator[tuple[MatLike, Rectangle]]:
    """Yield each candidate with the image to crop it from."""
    image = np.asarray(scene.image)
    arrows = _get_legible_bounds(scene, HORIZONTAL_ARROWS, MIN_ARROW_AREA)
    pictograms = _get_legible_bounds(scene, [*OTHER_KINDS, DISTRACTOR], MIN_PICTOGRAM_AREA)
    for bounds in arrows + pictograms * CANDIDATES_PER_PICTOGRAM + _sample_blobs(scene, random):
        yield image, _jitter_rectangle(bounds, random)
    # Double arrows count twice, so that a hidden end is not presumed to be a tail.
    for arrow in arrows + _get_legible_bounds(scene, [SymbolKind.DOUBLE_ARROW], MIN_ARROW_AREA):
        if arrow.width > 2 * arrow.height:
            yield _obstruct_arrow(scene, arrow, random)


def _get_legible_bounds(
    scene: Layer, kinds: Iterable[AnnotationKind], min_area: int
) -> list[Rectangle]:
    return [
        annotation.bounds
        for annotation in scene.get_annotations(*kinds)
        if annotation.bounds.area >= min_area
    ]


def _jitter_rectangle(bounds: Rectangle, random: Random) -> Rectangle:
    left, top, right, bottom = (random.gauss(0, EDGE_JITTER) for _ in range(4))
    return Rectangle(
        bounds.left + left * bounds.width,
        bounds.top + top * bounds.height,
        bounds.right + right * bounds.width,
        bounds.bottom + bottom * bounds.height,
    ).add_margin(random.uniform(0, 3), random.uniform(0, 3))


def _sample_blobs(scene: Layer, random: Random) -> list[Rectangle]:
    """Sample connected dark or light shapes: letters, words, dashes, bolts and border segments."""
    polarity, offset = random.choice(
        [(cv2.THRESH_BINARY_INV, BLOB_CONTRAST)] * 2 + [(cv2.THRESH_BINARY, -BLOB_CONTRAST)]
    )
    gray = np.asarray(scene.image.convert("L"))
    mask = cv2.adaptiveThreshold(
        gray, 255, cv2.ADAPTIVE_THRESH_MEAN_C, polarity, BLOB_WINDOW_SIZE, offset
    )
    _, _, statistics, _ = cv2.connectedComponentsWithStats(mask)
    blobs = [
        _pad_to_arrow_height(Rectangle(x, y, x + width, y + height))
        for x, y, width, height, _ in statistics.tolist()
        if MIN_BLOB_WIDTH <= width <= scene.image.width / 2
        and height <= MAX_BLOB_HEIGHT_RATIO * width
    ]
    if not blobs:
        return []
    plates = [plate.bounds for plate in scene.get_annotations(RegionKind.PLATE)]
    weights = [
        blob.width
        * (BACKGROUND_BLOB_WEIGHT + sum(plate.measure_coverage(blob) for plate in plates))
        for blob in blobs
    ]
    return random.choices(blobs, weights, k=BLOBS_PER_SCENE)


def _pad_to_arrow_height(blob: Rectangle) -> Rectangle:
    min_height = THIN_ARROW_BASE_HEIGHT + THIN_ARROW_HEIGHT_RATIO * blob.width
    return blob.add_margin(0, max(0, min_height - blob.height) / 2)


def _sample_obstruction(arrow: Rectangle, random: Random) -> Image.Image:
    if random.random() < 0.45:
        diameter = arrow.height * random.uniform(0.3, 0.75)
        return fit_layer(sample_bolt(random), diameter, diameter).image
    if random.random() < 0.3:
        color = random.choice([YELLOW, sample_color(random), sample_color(random)])
        sticker = render_rectangle((random.randint(30, 90), 40), color, random.choice([0, 20]))
    else:
        sticker = sample_sticker(random)
    return fit_layer(sticker, 0.9 * arrow.width, arrow.height * random.uniform(1.1, 2.4)).image


def _obstruct_arrow(scene: Layer, arrow: Rectangle, random: Random) -> tuple[MatLike, Rectangle]:
    """Put a bolt or a sticker at one end of `arrow`: the two usual causes of a wrong direction."""
    obstruction = _sample_obstruction(arrow, random)
    is_left_end = random.random() < 0.5
    x = (arrow.left if is_left_end else arrow.right) + arrow.height * random.uniform(-0.45, 0.45)
    y = random.gauss(arrow.center_y, arrow.height / 4)
    image = scene.image.copy()
    position = (round(x - obstruction.width / 2), round(y - obstruction.height / 2))
    image.paste(obstruction, position, obstruction)
    # The locator may end its rectangle anywhere on the obstruction.
    end = x + obstruction.width * random.uniform(-0.5, 0.5)
    candidate = replace(arrow, left=end) if is_left_end else replace(arrow, right=end)
    return np.asarray(image), _jitter_rectangle(candidate, random)
