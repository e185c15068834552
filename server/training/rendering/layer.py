"""An RGBA image with ground-truth annotations, and layout operations that preserve them."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Final, Literal

import numpy as np
from PIL import Image

from curbsight.signs.panel import SymbolKind
from curbsight.vision.geometry import Points, Rectangle, enclose_points
from curbsight.vision.warping import Homography, transform_points
from training.rendering.colors import Color

Size = tuple[int, int]
Position = tuple[int, int]


class RegionKind(StrEnum):
    PLATE = auto()
    PANEL = auto()


# A logo, icon or sticker that resembles a symbol.
DISTRACTOR: Final = "distractor"
AnnotationKind = SymbolKind | RegionKind | Literal["distractor"]


@dataclass(frozen=True)
class Annotation:
    kind: AnnotationKind
    # A convex polygon as rows of x and y. Until it is clipped, 4 corners clockwise from top left.
    corners: Points

    @property
    def bounds(self) -> Rectangle:
        return enclose_points(self.corners)


@dataclass(frozen=True)
class Layer:
    image: Image.Image
    annotations: tuple[Annotation, ...] = ()

    def get_annotations(self, *kinds: AnnotationKind) -> list[Annotation]:
        return [annotation for annotation in self.annotations if annotation.kind in kinds]


def get_corners(size: Size) -> Points:
    return Rectangle(0, 0, *size).corners


def create_translation(x: float, y: float) -> Homography:
    return np.array([(1, 0, x), (0, 1, y), (0, 0, 1)], dtype=np.float64)


def colorize_mask(mask: Image.Image, color: Color) -> Layer:
    image = Image.new("RGBA", mask.size, color)
    image.putalpha(mask)
    return Layer(image)


def annotate_layer(layer: Layer, kind: AnnotationKind) -> Layer:
    return Layer(layer.image, (*layer.annotations, Annotation(kind, get_corners(layer.image.size))))


def resize_layer(layer: Layer, width: float, height: float) -> Layer:
    size = (max(1, round(width)), max(1, round(height)))
    scale = np.divide(size, layer.image.size)
    return Layer(
        layer.image.resize(size, Image.Resampling.BILINEAR),
        tuple(
            Annotation(annotation.kind, annotation.corners * scale)
            for annotation in layer.annotations
        ),
    )


def fit_layer(layer: Layer, max_width: float, max_height: float) -> Layer:
    """Scale `layer` to the largest size within the limits that keeps its aspect ratio."""
    width, height = layer.image.size
    scale = min(max_width / width, max_height / height)
    return resize_layer(layer, width * scale, height * scale)


def warp_layer(layer: Layer, homography: Homography, size: Size) -> Layer:
    """Project `layer` onto a transparent canvas of `size`."""
    inverse = np.linalg.inv(homography)
    coefficients = (inverse / inverse[2, 2]).flatten()[:8].tolist()
    return Layer(
        layer.image.transform(
            size, Image.Transform.PERSPECTIVE, coefficients, Image.Resampling.BILINEAR
        ),
        tuple(
            Annotation(annotation.kind, transform_points(annotation.corners, homography))
            for annotation in layer.annotations
        ),
    )


def composite_layers(size: Size, placements: Iterable[tuple[Layer, Position]]) -> Layer:
    """Draw each layer at its position on a transparent canvas, later layers on top."""
    canvas = Image.new("RGBA", size)
    annotations: list[Annotation] = []
    for layer, position in placements:
        canvas.alpha_composite(layer.image, position)
        annotations += [
            Annotation(annotation.kind, annotation.corners + position)
            for annotation in layer.annotations
        ]
    return Layer(canvas, tuple(annotations))


def center_layers(layers: Sequence[Layer]) -> Layer:
    """Draw `layers` around a common center, later layers on top."""
    width = max(layer.image.width for layer in layers)
    height = max(layer.image.height for layer in layers)
    placements = [
        (layer, ((width - layer.image.width) // 2, (height - layer.image.height) // 2))
        for layer in layers
    ]
    return composite_layers((width, height), placements)


def build_column(layers: Sequence[Layer], gap: int = 0, alignment: float = 0.5) -> Layer:
    """Stack `layers` from top to bottom. `alignment` runs from 0 (left) to 1 (right)."""
    width = max(layer.image.width for layer in layers)
    placements = []
    top = 0
    for layer in layers:
        placements.append((layer, (round((width - layer.image.width) * alignment), top)))
        top += layer.image.height + gap
    return composite_layers((width, top - gap), placements)


def build_row(layers: Sequence[Layer], gap: int = 0, alignment: float = 0.5) -> Layer:
    """Place `layers` from left to right. `alignment` runs from 0 (top) to 1 (bottom)."""
    height = max(layer.image.height for layer in layers)
    placements = []
    left = 0
    for layer in layers:
        placements.append((layer, (left, round((height - layer.image.height) * alignment))))
        left += layer.image.width + gap
    return composite_layers((left - gap, height), placements)
