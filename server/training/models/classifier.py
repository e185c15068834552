"""Trains the classifier and writes it into the `curbsight` package."""

from random import Random

import torch
from torch import Tensor, nn
from torch.nn import functional

from curbsight.signs.panel import SymbolKind
from curbsight.vision.symbols.classifier import CLASSIFIER_PATH, SYMBOL_CLASSES
from training.datasets.classifier import (
    NO_SYMBOL_INDEX,
    generate_classifier_scenes,
    mine_examples,
    simulate_examples,
)
from training.models.export import export_model
from training.models.networks import ClassifierNetwork
from training.models.optimization import fit_network, jitter_colors

BATCH_SIZE = 96
FINE_TUNING_EPOCH_COUNT = 3
FINE_TUNING_RATE_SCALE = 0.3
LABEL_SMOOTHING = 0.01
# Standard deviations of the entries of a random affine transform, in half-sizes of the crop.
AFFINE_JITTER = torch.tensor([(0.06, 0.03, 0.05), (0.1, 0.08, 0.07)])
MIRRORED_KINDS = {
    SymbolKind.LEFT_ARROW: SymbolKind.RIGHT_ARROW,
    SymbolKind.RIGHT_ARROW: SymbolKind.LEFT_ARROW,
}
MIRRORED_CLASS_INDICES = torch.tensor(
    [SYMBOL_CLASSES.index(MIRRORED_KINDS.get(kind, kind)) for kind in SYMBOL_CLASSES]
    + [NO_SYMBOL_INDEX]
)


class ClassifierModel(nn.Module):
    """The exported form of the network: mean probabilities for a crop and its mirror image.

    It has no bias toward left or right, and its score falls when the two views disagree.
    """

    def __init__(self, network: ClassifierNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, images: Tensor) -> Tensor:
        logits: Tensor = self.network(torch.cat([images, images.flip(2)]))
        original, mirrored = logits.softmax(dim=1).chunk(2)
        return (original + mirrored[:, MIRRORED_CLASS_INDICES]) / 2


def train_classifier(scene_count: int, epoch_count: int, random: Random) -> None:
    scenes = generate_classifier_scenes(scene_count, random)
    examples = simulate_examples(scenes, random)
    network = ClassifierNetwork()
    fit_network(network, examples, _compute_loss, epoch_count, BATCH_SIZE)
    # Simulated examples are kept because they include most of the obstructed arrows.
    mixed_examples = mine_examples(scenes[::2]) + random.sample(examples, len(examples) // 3)
    fit_network(
        network,
        mixed_examples,
        _compute_loss,
        FINE_TUNING_EPOCH_COUNT,
        BATCH_SIZE,
        FINE_TUNING_RATE_SCALE,
    )
    export_model(
        ClassifierModel(network),
        CLASSIFIER_PATH,
        sample_image=torch.tensor(examples[0].crop),
        output_names=["probabilities"],
        dynamic_axes={},
    )


def _compute_loss(network: ClassifierNetwork, crops: Tensor, class_indices: Tensor) -> Tensor:
    if torch.rand(()) < 0.5:
        crops, class_indices = crops.flip(2), MIRRORED_CLASS_INDICES[class_indices]
    logits = network(_jitter_geometry(jitter_colors(crops)))
    return functional.cross_entropy(logits, class_indices, label_smoothing=LABEL_SMOOTHING)


def _jitter_geometry(crops: Tensor) -> Tensor:
    planes = crops.permute(0, 3, 1, 2)
    transforms = torch.eye(2, 3) + AFFINE_JITTER * torch.randn(len(crops), 2, 3)
    grid = functional.affine_grid(transforms, list(planes.shape), align_corners=False)
    warped = functional.grid_sample(planes, grid, padding_mode="border", align_corners=False)
    return warped.permute(0, 2, 3, 1).contiguous()
