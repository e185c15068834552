"""The two convolutional networks. Both take batches of RGB images, from 0 to 255, in NHWC order."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional

from curbsight.vision.symbols.classifier import CROP_HEIGHT, CROP_WIDTH, SYMBOL_CLASSES

KERNEL_SIZE = 3
# Limits the gain that standardization applies to a nearly uniform image.
MIN_STANDARD_DEVIATION = 8
# Symbol centers are rare, and a matching initial logit keeps the first gradients small.
INITIAL_CENTER_LOGIT = -3
LOCATOR_OUTPUT_CHANNELS = {"centers": 1, "distances": 4, "regions": 2}


class ConvolutionBlock(nn.Module):
    """Convolution, batch normalization and ReLU.

    The kernel is stored as a matrix because the Muon optimizer accepts only 2D parameters.
    """

    def __init__(self, input_channels: int, output_channels: int, stride: int = 1) -> None:
        super().__init__()
        self.stride = stride
        self.kernel = nn.Parameter(torch.empty(output_channels, KERNEL_SIZE**2 * input_channels))
        nn.init.kaiming_uniform_(self.kernel, nonlinearity="linear")
        self.normalization = nn.BatchNorm2d(output_channels)

    def forward(self, features: Tensor) -> Tensor:
        weight = torch.unflatten(self.kernel, 1, (KERNEL_SIZE, KERNEL_SIZE, -1)).permute(0, 3, 1, 2)
        features = functional.conv2d(features, weight, stride=self.stride, padding=KERNEL_SIZE // 2)
        return functional.relu(self.normalization(features), inplace=True)


class LocatorNetwork(nn.Module):
    """An encoder and decoder whose output maps have a quarter of the input's width and height."""

    def __init__(self) -> None:
        super().__init__()
        stem_channels, *stage_channels = channel_counts = (16, 32, 48, 64, 64)
        self.stem = ConvolutionBlock(3, stem_channels, stride=2)
        self.encoder = nn.ModuleList(_create_stages(channel_counts, block_counts=(2, 2, 3, 3)))
        decoder_steps = list(pairwise(reversed(stage_channels)))
        self.projections = nn.ModuleList(
            nn.Conv2d(coarse, fine, kernel_size=1) for coarse, fine in decoder_steps
        )
        self.decoder = nn.ModuleList(ConvolutionBlock(fine, fine) for _, fine in decoder_steps)
        self.head = nn.Conv2d(
            stage_channels[0], sum(LOCATOR_OUTPUT_CHANNELS.values()), kernel_size=1
        )

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Return center logits, distances to the symbol's four edges, and region logits."""
        features = self.stem(_standardize_images(images))
        skip_connections = []
        for stage in self.encoder:
            features = stage(features)
            skip_connections.append(features)
        features = skip_connections.pop()
        for projection, block in zip(self.projections, self.decoder, strict=True):
            upsampled = functional.interpolate(projection(features), scale_factor=2)
            features = block(upsampled + skip_connections.pop())
        outputs = self.head(features).contiguous()
        centers, log_distances, regions = outputs.split(
            list(LOCATOR_OUTPUT_CHANNELS.values()), dim=1
        )
        return centers + INITIAL_CENTER_LOGIT, torch.exp(log_distances), regions


class ClassifierNetwork(nn.Module):
    """Maps a crop to logits: one for each of `SYMBOL_CLASSES`, then one for "no symbol"."""

    def __init__(self) -> None:
        super().__init__()
        channel_counts = (3, 16, 32, 48, 64)
        stages = _create_stages(channel_counts, block_counts=(2, 2, 2, 2))
        cell_count = CROP_WIDTH * CROP_HEIGHT // 4 ** len(stages)
        self.layers = nn.Sequential(
            *stages,
            nn.Flatten(),
            nn.Dropout(0.2),
            nn.Linear(channel_counts[-1] * cell_count, len(SYMBOL_CLASSES) + 1),
        )

    def forward(self, images: Tensor) -> Tensor:
        logits: Tensor = self.layers(_standardize_images(images))
        return logits


def _standardize_images(images: Tensor) -> Tensor:
    """Convert `images` to NCHW floats, each with zero mean and about unit variance."""
    pixels = images.float()
    centered = pixels - pixels.mean(dim=(1, 2, 3), keepdim=True)
    variance = (centered * centered).mean(dim=(1, 2, 3), keepdim=True)
    return (centered / torch.sqrt(variance + MIN_STANDARD_DEVIATION**2)).permute(0, 3, 1, 2)


def _create_stages(
    channel_counts: tuple[int, ...], block_counts: tuple[int, ...]
) -> list[nn.Module]:
    """Create one stage for each of `block_counts`. A stage halves the width and height."""
    return [
        nn.Sequential(
            ConvolutionBlock(inputs, outputs, stride=2),
            *(ConvolutionBlock(outputs, outputs) for _ in range(block_count - 1)),
        )
        for (inputs, outputs), block_count in zip(
            pairwise(channel_counts), block_counts, strict=True
        )
    ]
