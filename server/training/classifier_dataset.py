"""Builds the classifier's training examples from the locator's own candidates.

The classifier thus learns on the same false positives and imprecise rectangles that it gets in
production.
"""

from collections.abc import Iterator
from itertools import islice
from random import Random
from typing import NamedTuple

import numpy as np
from cv2.typing import MatLike

from curbsight.signs.panel import SymbolKind
from curbsight.vision.geometry import Rectangle
from curbsight.vision.symbols.classifier import SYMBOL_CLASSES, crop_candidate
from curbsight.vision.symbols.locator import INPUT_SCALE, SymbolLocator
from training.locator_dataset import SCENE_SIZE
from training.rendering.layer import Layer, resize_layer
from training.synthesis.scenes import generate_scenes

NO_SYMBOL_INDEX = len(SYMBOL_CLASSES)
# Scenes are rendered at these multiples of SCENE_SIZE, then enlarged as distant poles are.
RENDERING_SCALES = (1.1, 1.6)
MIN_POSITIVE_IOU = 0.3
MAX_NEGATIVE_IOU = 0.08


class ClassifierExample(NamedTuple):
    crop: MatLike
    class_index: int


def generate_classifier_examples(scene_count: int, random: Random) -> Iterator[ClassifierExample]:
    locator = SymbolLocator(thread_count=1)
    for scene in _generate_full_size_scenes(scene_count, random):
        image = np.asarray(scene.image)
        for candidate in [
            *locator.locate_symbols(image).candidates,
            _sample_rectangle(scene, random),
        ]:
            class_index = label_candidate(candidate, scene)
            if class_index is not None:
                yield ClassifierExample(crop_candidate(image, candidate), class_index)


def label_candidate(candidate: Rectangle, scene: Layer) -> int | None:
    """Return the class index of `candidate`, or None if its overlap with a symbol is ambiguous."""
    overlaps = [
        (_compute_iou(candidate, item.bounds), SYMBOL_CLASSES.index(item.kind))
        for item in scene.annotations
        if isinstance(item.kind, SymbolKind)
    ]
    iou, class_index = max(overlaps, default=(0, NO_SYMBOL_INDEX))
    if iou <= MAX_NEGATIVE_IOU:
        return NO_SYMBOL_INDEX
    return class_index if iou >= MIN_POSITIVE_IOU else None


def _generate_full_size_scenes(scene_count: int, random: Random) -> Iterator[Layer]:
    width, height = SCENE_SIZE
    for scale in RENDERING_SCALES:
        scenes = generate_scenes((round(width * scale), round(height * scale)), random)
        for scene in islice(scenes, scene_count // len(RENDERING_SCALES)):
            yield resize_layer(scene, width / INPUT_SCALE, height / INPUT_SCALE)


def _sample_rectangle(scene: Layer, random: Random) -> Rectangle:
    """Sample an arbitrary candidate: real photos mislead the locator more often than scenes do."""
    x, y = (extent * random.triangular(0, 0.8) for extent in scene.image.size)
    width = scene.image.width * random.uniform(0.08, 0.4)
    return Rectangle(x, y, x + width, y + width * random.triangular(0.15, 1.3, 0.2))


def _compute_iou(first: Rectangle, second: Rectangle) -> float:
    width = max(0, min(first.right, second.right) - max(first.left, second.left))
    height = max(0, min(first.bottom, second.bottom) - max(first.top, second.top))
    total = sum((item.right - item.left) * (item.bottom - item.top) for item in (first, second))
    return width * height / (total - width * height)
