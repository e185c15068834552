"""The training loop and the augmentation that both networks share."""

import logging
from collections.abc import Callable, Sequence

import torch
from torch import Tensor, nn
from torch.optim.lr_scheduler import OneCycleLR
from torch.utils.data import BatchSampler, RandomSampler, default_collate

logger = logging.getLogger(__name__)

KERNEL_LEARNING_RATE = 0.02
KERNEL_WEIGHT_DECAY = 0.02
DEFAULT_LEARNING_RATE = 0.005
WARMUP_FRACTION = 0.03


def fit_network(
    network: nn.Module,
    examples: Sequence[tuple[object, ...]],
    compute_loss: Callable[..., Tensor],
    epoch_count: int,
    batch_size: int,
    learning_rate_scale: float = 1,
) -> None:
    """Minimize `compute_loss(network, *batch)` over shuffled batches of `examples`."""
    optimizers = _create_optimizers(network)
    batches = BatchSampler(RandomSampler(examples), batch_size, drop_last=True)
    schedulers = [
        OneCycleLR(
            optimizer,
            max_lr=optimizer.defaults["lr"] * learning_rate_scale,
            total_steps=epoch_count * len(batches),
            pct_start=WARMUP_FRACTION,
            anneal_strategy="linear",
            cycle_momentum=False,
        )
        for optimizer in optimizers
    ]
    for epoch in range(1, epoch_count + 1):
        total_loss = 0.0
        for indices in batches:
            batch = default_collate([examples[index] for index in indices])
            loss = compute_loss(network, *batch)
            network.zero_grad()
            torch.autograd.backward(loss)
            for optimizer, scheduler in zip(optimizers, schedulers, strict=True):
                optimizer.step()
                scheduler.step()
            total_loss += loss.item()
        logger.info("Epoch %d of %d: mean loss %.4f", epoch, epoch_count, total_loss / len(batches))


def jitter_colors(images: Tensor) -> Tensor:
    """Apply a random saturation and white balance to each of the NHWC `images`."""
    saturation = torch.empty(len(images), 1, 1).uniform_(0.5, 1.3)
    gains = torch.empty(len(images), 1, 3).uniform_(0.88, 1.12)
    color_matrices = torch.lerp(torch.full((3, 3), 1 / 3), torch.eye(3), saturation) * gains
    return (images.float().flatten(1, 2) @ color_matrices).clamp(0, 255).reshape(images.shape)


def _create_optimizers(network: nn.Module) -> list[torch.optim.Optimizer]:
    parameters = dict(network.named_parameters())
    kernels = [value for name, value in parameters.items() if name.endswith("kernel")]
    others = [value for name, value in parameters.items() if not name.endswith("kernel")]
    return [
        torch.optim.Muon(kernels, lr=KERNEL_LEARNING_RATE, weight_decay=KERNEL_WEIGHT_DECAY),
        torch.optim.AdamW(others, lr=DEFAULT_LEARNING_RATE, fused=True),
    ]
