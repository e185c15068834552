"""Arrows of any proportions."""

from dataclasses import dataclass

from PIL import Image, ImageChops, ImageDraw, ImageOps

from curbsight.signs.panel import SymbolKind
from training.rendering.colors import Color
from training.rendering.layer import Layer, annotate_layer, colorize_mask

HORIZONTAL_ARROWS = (SymbolKind.LEFT_ARROW, SymbolKind.RIGHT_ARROW, SymbolKind.DOUBLE_ARROW)
# Pillow does not antialias polygons, so they are drawn larger and reduced.
SUPERSAMPLING = 3


@dataclass(frozen=True)
class ArrowShape:
    """`length` and `head_width` are in pixels; the ratios are relative to `head_width`."""

    length: int
    head_width: int
    head_length_ratio: float = 0.95
    shaft_width_ratio: float = 0.36
    # How far the shaft enters the head: 0 is a plain triangle, more gives swept-back barbs.
    notch_ratio: float = 0.1
    # The length of each barb's flat end: with a deep notch, the head becomes a chevron.
    barb_ratio: float = 0.0


def render_arrow(kind: SymbolKind, color: Color, shape: ArrowShape) -> Layer:
    mask = _draw_left_arrow(shape, has_tail=kind is not SymbolKind.DOUBLE_ARROW)
    match kind:
        case SymbolKind.RIGHT_ARROW:
            mask = ImageOps.mirror(mask)
        case SymbolKind.DOUBLE_ARROW:
            mask = ImageChops.lighter(mask, ImageOps.mirror(mask))
        case SymbolKind.VERTICAL_ARROW:
            mask = mask.transpose(Image.Transpose.ROTATE_270)
    return annotate_layer(colorize_mask(mask.reduce(SUPERSAMPLING), color), kind)


def _draw_left_arrow(shape: ArrowShape, has_tail: bool) -> Image.Image:
    """Draw a supersampled mask. Without `has_tail`, the shaft ends at the middle."""
    length = shape.length * SUPERSAMPLING
    head_width = shape.head_width * SUPERSAMPLING
    head_length = head_width * shape.head_length_ratio
    shaft_top = head_width * (1 - shape.shaft_width_ratio) / 2
    upper_outline = [
        (0, head_width / 2),
        (head_length - head_width * shape.barb_ratio, 0),
        (head_length, 0),
        (head_length - head_width * shape.notch_ratio, shaft_top),
        (length if has_tail else length / 2, shaft_top),
    ]
    lower_outline = [(x, head_width - y) for x, y in reversed(upper_outline)]
    mask = Image.new("L", (length, head_width))
    ImageDraw.Draw(mask).polygon(upper_outline + lower_outline, fill=255)
    return mask
