"""Random arrows."""

from random import Random

from PIL import Image

from curbsight.signs.panel import SymbolKind
from training.rendering.arrows import ArrowShape, render_arrow
from training.rendering.colors import BLACK, GREEN, RED, jitter_color
from training.rendering.layer import Layer, annotate_layer, center_layers
from training.rendering.pictograms import render_rectangle
from training.synthesis.style import Style, fade_color

MIN_HEAD_WIDTH = 11


def sample_arrow(kind: SymbolKind, length: int, style: Style, random: Random) -> Layer:
    shape = _sample_shape(kind, length, random)
    if kind is SymbolKind.VERTICAL_ARROW:
        arrow = render_arrow(kind, style.foreground, shape)
        return _rotate_arrow(arrow, kind, random.choice([0, 180]))
    has_light_background = sum(style.background) > sum(style.foreground)
    if has_light_background and random.random() < 0.3:
        return _sample_decal(kind, shape, style, random)
    return render_arrow(kind, style.foreground, shape)


def _sample_shape(kind: SymbolKind, length: int, random: Random) -> ArrowShape:
    max_head_width = length * (0.3 if kind is SymbolKind.DOUBLE_ARROW else 1)
    head_width = max(
        MIN_HEAD_WIDTH, min(length**0.5 * random.triangular(1.3, 5.6, 2.6), max_head_width)
    )
    head_length_ratio = min(random.triangular(0.5, 1.6, 0.8), 0.65 * length / head_width)
    is_chevron = random.random() < 0.15
    notch_range = (0.35, 0.55) if is_chevron else (-0.15, 0.3)
    return ArrowShape(
        length=length,
        head_width=round(head_width),
        head_length_ratio=head_length_ratio,
        shaft_width_ratio=random.uniform(0.1, 0.3 if is_chevron else 0.52),
        notch_ratio=head_length_ratio * max(0, random.uniform(*notch_range)),
        barb_ratio=head_length_ratio * (0.38 if is_chevron else random.uniform(0, 0.12)),
    )


def _sample_decal(kind: SymbolKind, shape: ArrowShape, style: Style, random: Random) -> Layer:
    """Sample an arrow that was stuck on at installation: tilted, and in colors of its own."""
    color = fade_color(random.choice([BLACK, BLACK, RED, GREEN]), style.background, random)
    arrow = _rotate_arrow(render_arrow(kind, color, shape), kind, random.gauss(0, 3))
    size = (arrow.image.width + random.randint(0, 24), arrow.image.height + random.randint(0, 6))
    return center_layers([render_rectangle(size, jitter_color(style.background, random)), arrow])


def _rotate_arrow(arrow: Layer, kind: SymbolKind, angle_degrees: float) -> Layer:
    image = arrow.image.rotate(angle_degrees, Image.Resampling.BILINEAR, expand=True)
    return annotate_layer(Layer(image.crop(image.getbbox())), kind)
