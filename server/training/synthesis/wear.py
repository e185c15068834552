"""Bolts, stickers and graffiti on a plate.

A covered symbol keeps its annotation, so the classifier learns to divide its probability between
the directions that the visible part allows.
"""

from random import Random

from PIL import Image, ImageDraw

from curbsight.signs.panel import SymbolKind
from training.rendering.colors import BLACK, GRAY, WHITE, jitter_color, mix_colors, sample_color
from training.rendering.layer import Layer, Position, center_layers, composite_layers, fit_layer
from training.rendering.pictograms import render_rectangle
from training.synthesis.rows import sample_text_row
from training.synthesis.style import sample_style

RUST_COLOR = (110, 62, 36)


def add_wear(face: Layer, random: Random) -> Layer:
    width, height = face.image.size
    placements = [(face, (0, 0))]
    bolt_margin = random.uniform(8, 42)
    for y in (bolt_margin, height - bolt_margin):
        placements.append(_place_layer(_sample_bolt(random), random.gauss(width / 2, 4), y))
    for symbol in (item for item in face.annotations if isinstance(item.kind, SymbolKind)):
        (left, top), _, (right, bottom), _ = symbol.corners
        y = random.triangular(top, bottom)
        if random.random() < 0.2:
            x = random.uniform(left - 8, right + 8)
            placements.append(_place_layer(_sample_bolt(random), x, y))
        if right - left > width / 3 and random.random() < 0.07:
            placements.append(
                _place_layer(_sample_sticker(random), random.choice([left, right]), y)
            )
    for _ in range(random.choice([0, 0, 0, 0, 0, 1, 1, 2])):
        x, y = random.uniform(0, width), random.uniform(0, height)
        placements.append(_place_layer(_sample_sticker(random), x, y))
    worn = composite_layers(face.image.size, placements)
    if random.random() < 0.15:
        _draw_graffiti(worn.image, random)
    return worn


def _place_layer(layer: Layer, center_x: float, center_y: float) -> tuple[Layer, Position]:
    width, height = layer.image.size
    return layer, (round(center_x - width / 2), round(center_y - height / 2))


def _sample_bolt(random: Random) -> Layer:
    diameter = round(random.triangular(7, 24, 11))
    color = jitter_color(random.choice([GRAY, GRAY, WHITE, BLACK, RUST_COLOR]), random)
    return center_layers(
        [
            render_rectangle(
                (size, size), mix_colors(color, BLACK, random.uniform(0, 0.6)), size / 2
            )
            for size in (diameter, diameter - 3, diameter // 2)
        ]
    )


def _sample_sticker(random: Random) -> Layer:
    style = sample_style(random)
    width, height = random.randint(24, 80), random.randint(22, 60)
    color = random.choice([style.background, sample_color(random)])
    paper = render_rectangle((width, height), color, random.choice([0, 3, min(width, height) / 2]))
    text = fit_layer(sample_text_row(width, style, random), 0.85 * width, 0.7 * height)
    image = center_layers([paper, text]).image
    return Layer(image.rotate(random.gauss(0, 15), Image.Resampling.BILINEAR, expand=True))


def _draw_graffiti(image: Image.Image, random: Random) -> None:
    x, y = random.uniform(0, image.width), random.uniform(0, image.height)
    points = [(random.gauss(x, 26), random.gauss(y, 26)) for _ in range(random.randint(2, 10))]
    color = random.choice([BLACK, WHITE, RUST_COLOR, sample_color(random)])
    ImageDraw.Draw(image).line(points, color, random.randint(1, 4), joint="curve")
