"""Trains the locator and writes it into the `curbsight` package."""

from random import Random

import torch
from torch import Tensor, nn
from torch.nn import functional

from curbsight.vision.symbols.locator import INPUT_ALIGNMENT, LOCATOR_PATH
from training.datasets.locator import generate_locator_examples
from training.models.export import export_model
from training.models.networks import LOCATOR_OUTPUT_CHANNELS, LocatorNetwork
from training.models.optimization import fit_network, jitter_colors

BATCH_SIZE = 16
# Scenes are tiled into larger images of these (row, column) counts. On small images alone, the
# network infers plates from the distance to the image's edge, and marks open sky as a plate.
MOSAIC_SHAPES = ((1, 2), (2, 2), (4, 2))
CENTER_LOSS_WEIGHT = 3
REGION_LOSS_WEIGHT = 4
# The extra weight of cells near a region's outline, where one error merges two panels.
OUTLINE_WEIGHT = 6
# Edge distances are learned only where the target peak is at least this high.
MIN_REGRESSION_PEAK = 0.2


class LocatorModel(nn.Module):
    """The exported form of the network, with probabilities in place of logits."""

    def __init__(self, network: LocatorNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        centers, distances, regions = self.network(images)
        return centers.sigmoid(), distances, regions.sigmoid()


def train_locator(scene_count: int, epoch_count: int, random: Random) -> None:
    examples = generate_locator_examples(scene_count, random)
    network = LocatorNetwork()
    fit_network(network, examples, _compute_loss, epoch_count, BATCH_SIZE)
    export_model(
        LocatorModel(network),
        LOCATOR_PATH,
        sample_image=torch.zeros(6 * INPUT_ALIGNMENT, 4 * INPUT_ALIGNMENT, 3, dtype=torch.uint8),
        output_names=list(LOCATOR_OUTPUT_CHANNELS),
        dynamic_axes={
            1: INPUT_ALIGNMENT * torch.export.Dim("rows"),
            2: INPUT_ALIGNMENT * torch.export.Dim("columns"),
        },
    )


def _compute_loss(
    network: LocatorNetwork, images: Tensor, centers: Tensor, distances: Tensor, regions: Tensor
) -> Tensor:
    if torch.rand(()) < 0.5:
        images, centers, regions = images.flip(2), centers.flip(3), regions.flip(3)
        # Mirroring also exchanges the distances to the left and right edges.
        distances = distances.flip(3)[:, [2, 1, 0, 3]]
    shape = MOSAIC_SHAPES[int(torch.randint(len(MOSAIC_SHAPES), ()))]
    images = _build_mosaics(images.permute(0, 3, 1, 2), shape).permute(0, 2, 3, 1).contiguous()
    centers, distances, regions = (
        _build_mosaics(maps, shape).float() for maps in (centers, distances, regions)
    )
    center_logits, predicted_distances, region_logits = network(jitter_colors(images))
    return (
        CENTER_LOSS_WEIGHT * _compute_center_loss(center_logits, centers)
        + _compute_iou_loss(predicted_distances, distances, centers[:, 0])
        + REGION_LOSS_WEIGHT * _compute_region_loss(region_logits, regions)
    )


def _build_mosaics(tiles: Tensor, shape: tuple[int, int]) -> Tensor:
    """Join consecutive NCHW `tiles` into grids of `shape`."""
    grids = torch.unflatten(tiles, 0, (-1, *shape))
    return grids.permute(0, 3, 1, 4, 2, 5).flatten(4, 5).flatten(2, 3)


def _compute_center_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Compute the quality focal loss, which discounts the many easy background cells."""
    entropy = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none")
    return (entropy * (logits.sigmoid() - targets).square()).sum() / targets.sum().clamp(min=1)


def _compute_iou_loss(predicted: Tensor, targets: Tensor, peaks: Tensor) -> Tensor:
    is_near_center = peaks > MIN_REGRESSION_PEAK
    predicted = predicted.permute(0, 2, 3, 1)[is_near_center]
    targets = targets.permute(0, 2, 3, 1)[is_near_center].clamp(min=0)
    intersection = _compute_areas(torch.minimum(predicted, targets))
    union = _compute_areas(predicted) + _compute_areas(targets) - intersection
    weights = peaks[is_near_center]
    return -(weights * torch.log(intersection / union)).sum() / weights.sum().clamp(min=1)


def _compute_areas(distances: Tensor) -> Tensor:
    left, top, right, bottom = distances.unbind(dim=1)
    return (left + right) * (top + bottom)


def _compute_region_loss(logits: Tensor, targets: Tensor) -> Tensor:
    local_means = functional.avg_pool2d(targets, kernel_size=5, stride=1, padding=2)
    weights = 1 + OUTLINE_WEIGHT * (targets - local_means).abs()
    return functional.binary_cross_entropy_with_logits(logits, targets, weights)
