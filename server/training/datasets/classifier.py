"""Builds the classifier's training examples: imprecise crops of symbols and of everything else."""

from collections.abc import Iterable, Iterator
from itertools import islice
from random import Random
from typing import NamedTuple

import numpy as np
from cv2.typing import MatLike

from curbsight.vision.geometry import Rectangle
from curbsight.vision.symbols.classifier import SYMBOL_CLASSES, crop_candidate
from curbsight.vision.symbols.locator import SymbolLocator
from training.datasets.candidates import simulate_candidates
from training.datasets.locator import SCENE_SIZE
from training.rendering.layer import Layer, resize_layer
from training.synthesis.scenes import generate_scenes

NO_SYMBOL_INDEX = len(SYMBOL_CLASSES)
# Scenes are rendered at these multiples of SCENE_SIZE, then enlarged as distant poles are.
RENDERING_SCALES = (1.1, 1.5)
FULL_SCALE = 2
MIN_POSITIVE_IOU = 0.3
MAX_NEGATIVE_IOU = 0.08


class ClassifierExample(NamedTuple):
    crop: MatLike
    class_index: int


def generate_classifier_scenes(scene_count: int, random: Random) -> list[Layer]:
    scenes: list[Layer] = []
    for scale in RENDERING_SCALES:
        size = (round(SCENE_SIZE[0] * scale), round(SCENE_SIZE[1] * scale))
        scenes += islice(generate_scenes(size, random), scene_count // len(RENDERING_SCALES))
    return scenes


def simulate_examples(scenes: Iterable[Layer], random: Random) -> list[ClassifierExample]:
    examples: list[ClassifierExample] = []
    for scene in map(_enlarge_scene, scenes):
        examples += _crop_examples(simulate_candidates(scene, random), scene)
    return examples


def mine_examples(scenes: Iterable[Layer]) -> list[ClassifierExample]:
    """Crop the trained locator's own candidates, with its typical false positives and offsets."""
    locator = SymbolLocator(thread_count=1)
    examples: list[ClassifierExample] = []
    for scene in map(_enlarge_scene, scenes):
        image = np.asarray(scene.image)
        candidates = locator.locate_symbols(image).candidates
        examples += _crop_examples(
            [(image, candidate.rectangle) for candidate in candidates], scene
        )
    return examples


def label_candidate(candidate: Rectangle, scene: Layer) -> int | None:
    """Return the class index of `candidate`, or None if its overlap with a symbol is ambiguous."""
    overlaps = [
        (_compute_iou(candidate, symbol.bounds), class_index)
        for class_index, kind in enumerate(SYMBOL_CLASSES)
        for symbol in scene.get_annotations(kind)
    ]
    iou, class_index = max(overlaps, default=(0, NO_SYMBOL_INDEX))
    if iou <= MAX_NEGATIVE_IOU:
        return NO_SYMBOL_INDEX
    return class_index if iou >= MIN_POSITIVE_IOU else None


def _enlarge_scene(scene: Layer) -> Layer:
    return resize_layer(scene, SCENE_SIZE[0] * FULL_SCALE, SCENE_SIZE[1] * FULL_SCALE)


def _crop_examples(
    candidates: Iterable[tuple[MatLike, Rectangle]], scene: Layer
) -> Iterator[ClassifierExample]:
    for image, candidate in candidates:
        class_index = label_candidate(candidate, scene)
        if class_index is not None:
            yield ClassifierExample(crop_candidate(image, candidate), class_index)


def _compute_iou(first: Rectangle, second: Rectangle) -> float:
    intersection = first.measure_coverage(second) * second.area
    return intersection / (first.area + second.area - intersection)
