"""Bolts, stickers and graffiti on a plate.

A partly covered arrow keeps its annotation, so the classifier learns to divide its probability
among the directions that the visible part allows.
"""

from random import Random

from PIL import Image, ImageDraw

from curbsight.signs.panel import SymbolKind
from curbsight.vision.geometry import Rectangle
from training.rendering.colors import BLACK, GRAY, WHITE, jitter_color, mix_colors, sample_color
from training.rendering.layer import (
    DISTRACTOR,
    Layer,
    Position,
    annotate_layer,
    center_layers,
    composite_layers,
    resize_layer,
)
from training.rendering.pictograms import render_outline, render_rectangle
from training.synthesis.rows import ARROW_WEIGHTS, sample_caption
from training.synthesis.style import sample_style

RUST_COLOR = (110, 62, 36)
# Keeps a randomly placed sticker from hiding a whole symbol, which would make its label wrong.
SYMBOL_CLEARANCE = 24


def add_obstructions(surface: Layer, random: Random) -> Layer:
    width, height = surface.image.size
    placements = [(surface, (0, 0))]
    bolt_margin = random.uniform(8, 42)
    for y in (bolt_margin, height - bolt_margin):
        placements.append(_place_layer(sample_bolt(random), random.gauss(width / 2, 4), y))
    for arrow in surface.get_annotations(*ARROW_WEIGHTS):
        (left, top), _, (right, bottom), _ = arrow.corners
        y = random.triangular(top, bottom)
        if random.random() < 0.3:
            x = random.choice(
                [random.uniform(left, right), random.gauss(random.choice([left, right]), 10)]
            )
            placements.append(_place_layer(sample_bolt(random), x, y))
        if right - left > width / 3 and random.random() < 0.11:
            placements.append(_place_layer(sample_sticker(random), random.choice([left, right]), y))
    for _ in range(random.choice([0, 0, 0, 0, 1, 2])):
        x, y = random.uniform(0, width), random.uniform(0, height)
        if not _is_near_symbol(surface, x, y):
            placements.append(
                _place_layer(annotate_layer(sample_sticker(random), DISTRACTOR), x, y)
            )
    composite = composite_layers(surface.image.size, placements)
    if random.random() < 0.15:
        _draw_graffiti(composite.image, random)
    return composite


def sample_bolt(random: Random) -> Layer:
    diameter = round(random.triangular(7, 28, 11))
    color = jitter_color(random.choice([GRAY, GRAY, WHITE, BLACK, RUST_COLOR]), random)
    return center_layers(
        [
            render_rectangle(
                (size, size), mix_colors(color, BLACK, random.uniform(0, 0.6)), size / 2
            )
            for size in (diameter, diameter - 3, diameter // 2)
        ]
    )


def sample_sticker(random: Random) -> Layer:
    style = sample_style(random)
    height = random.randint(22, 62)
    width = round(height * random.choice([1, random.uniform(0.8, 2.2)]))
    radius = random.choice([0, 3, height / 2])
    color = random.choice([style.background, style.background, sample_color(random)])
    layers = [
        render_rectangle((width, height), color, radius),
        render_outline((width, height), style.foreground, radius, random.choice([0, 0, 2, 5])),
        resize_layer(
            sample_caption(2 * width, style, random),
            0.85 * width,
            random.uniform(0.4, 0.85) * height,
        ),
    ]
    image = center_layers(layers).image
    if random.random() < 0.3:
        _draw_graffiti(image, random)
    return Layer(image.rotate(random.gauss(0, 15), Image.Resampling.BILINEAR, expand=True))


def _is_near_symbol(surface: Layer, x: float, y: float) -> bool:
    surroundings = Rectangle(x, y, x, y).add_margin(SYMBOL_CLEARANCE, SYMBOL_CLEARANCE)
    return any(
        symbol.bounds.measure_coverage(surroundings) > 0
        for symbol in surface.get_annotations(*SymbolKind)
    )


def _place_layer(layer: Layer, center_x: float, center_y: float) -> tuple[Layer, Position]:
    width, height = layer.image.size
    return layer, (round(center_x - width / 2), round(center_y - height / 2))


def _draw_graffiti(image: Image.Image, random: Random) -> None:
    x, y = random.uniform(0, image.width), random.uniform(0, image.height)
    points = [(random.gauss(x, 26), random.gauss(y, 26)) for _ in range(random.randint(2, 10))]
    color = random.choice([BLACK, WHITE, RUST_COLOR, sample_color(random)])
    ImageDraw.Draw(image).line(points, color, random.randint(1, 4), joint="curve")
