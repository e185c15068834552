"""Pictograms and the shapes that they are built from."""

from PIL import Image, ImageDraw

from curbsight.signs.panel import SymbolKind
from training.rendering.colors import BLACK, BLUE, RED, WHITE, Color
from training.rendering.layer import (
    Layer,
    Size,
    annotate_layer,
    center_layers,
    colorize_mask,
    fit_layer,
)
from training.rendering.text import render_icon, render_text

# Pictograms are drawn at this size in pixels, then scaled by the caller.
DIAMETER = 160
WHEELCHAIR_ICON = 0xF193


def render_pictogram(kind: SymbolKind) -> Layer:
    """Render the standard form of the pictogram `kind`."""
    if kind is SymbolKind.WHEELCHAIR:
        icon = fit_layer(render_icon(WHEELCHAIR_ICON, WHITE), 0.75 * DIAMETER, 0.75 * DIAMETER)
        layers = [render_rectangle((DIAMETER, DIAMETER), BLUE, radius=12), icon]
    else:
        letter = "S" if kind is SymbolKind.NO_STOPPING else "P"
        layers = [
            render_text(letter, BLACK, height=0.56 * DIAMETER, max_width=DIAMETER),
            render_ring(RED),
            render_slash(RED, has_bristles=kind is SymbolKind.BROOM),
        ]
    return annotate_layer(center_layers(layers), kind)


def render_rectangle(size: Size, color: Color, radius: float = 0) -> Layer:
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, size[0] - 1, size[1] - 1), radius, fill=255)
    return colorize_mask(mask, color)


def render_outline(size: Size, color: Color, radius: float, thickness: int) -> Layer:
    mask = Image.new("L", size)
    bounds = (0, 0, size[0] - 1, size[1] - 1)
    ImageDraw.Draw(mask).rounded_rectangle(bounds, radius, outline=255, width=thickness)
    return colorize_mask(mask, color)


def render_ring(color: Color, thickness: int = 15) -> Layer:
    return render_outline((DIAMETER, DIAMETER), color, DIAMETER / 2, thickness)


def render_slash(
    color: Color, thickness: int = 13, angle_degrees: float = -45, has_bristles: bool = False
) -> Layer:
    """Render a ring's diagonal. With `has_bristles`, it is New York's street cleaning broom."""
    mask = Image.new("L", (DIAMETER, DIAMETER))
    draw = ImageDraw.Draw(mask)
    draw.line((2, DIAMETER / 2, DIAMETER - 2, DIAMETER / 2), fill=255, width=thickness)
    if has_bristles:
        outline = [(0.76, 0.36), (1, 0.28), (1, 0.72), (0.76, 0.64)]
        draw.polygon([(x * DIAMETER, y * DIAMETER) for x, y in outline], fill=255)
    return colorize_mask(mask.rotate(angle_degrees), color)


def render_octagon(color: Color) -> Layer:
    mask = Image.new("L", (DIAMETER, DIAMETER))
    radius = DIAMETER / 2
    ImageDraw.Draw(mask).regular_polygon((radius, radius, radius), n_sides=8, fill=255)
    return colorize_mask(mask, color)
