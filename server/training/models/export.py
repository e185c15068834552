"""Writes a trained model as one ONNX file."""

from pathlib import Path

import onnx
import torch
from torch import Tensor, nn


def export_model(
    model: nn.Module,
    path: Path,
    sample_image: Tensor,
    output_names: list[str],
    dynamic_axes: dict[int, torch.export.Dim],
) -> None:
    """Export `model` for one image, shaped like `sample_image` but for `dynamic_axes`."""
    torch.onnx.export(
        model.eval(),
        (sample_image[None],),
        path,
        input_names=["images"],
        output_names=output_names,
        dynamic_shapes={"images": dynamic_axes},
        external_data=False,
        verbose=False,
    )
    # The exporter records stack traces with absolute paths, which differ between checkouts.
    exported = onnx.load(path)
    for node in exported.graph.node:
        node.ClearField("metadata_props")
    onnx.save(exported, path)
