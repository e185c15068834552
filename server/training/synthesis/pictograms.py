"""Random pictograms, and the distractors that resemble them."""

from collections.abc import Callable
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

from curbsight.signs.panel import SymbolKind
from training.rendering.colors import BLACK, BLUE, GREEN, RED, WHITE, Color, jitter_color
from training.rendering.layer import (
    DISTRACTOR,
    AnnotationKind,
    Layer,
    annotate_layer,
    center_layers,
    colorize_mask,
    fit_layer,
    resize_layer,
)
from training.rendering.pictograms import (
    DIAMETER,
    WHEELCHAIR_ICON,
    render_octagon,
    render_rectangle,
    render_ring,
    render_slash,
)
from training.rendering.text import render_icon, render_text
from training.synthesis.style import Style, fade_color, sample_option

DISTRACTOR_ICONS = {
    "bicycle": 0xF206,
    "bus": 0xF207,
    "car": 0xF1B9,
    "dolly": 0xF472,
    "mobile": 0xF3CD,
    "moon": 0xF186,
    "motorcycle": 0xF21C,
    "pedestrian": 0xF554,
    "pickup": 0xF63C,
    "snowflake": 0xF2DC,
    "taxi": 0xF1BA,
    "truck": 0xF0D1,
}
DISTRACTOR_CHARACTERS = "PPPP1122345ABDEFGNRSUZ"


def sample_pictogram(style: Style, random: Random) -> Layer:
    weights: dict[tuple[AnnotationKind, Callable[[Style, Random], Layer]], int] = {
        (SymbolKind.NO_PARKING, _sample_no_parking): 36,
        (SymbolKind.BROOM, _sample_broom): 4,
        (SymbolKind.NO_STOPPING, _sample_no_stopping): 9,
        (SymbolKind.NO_STOPPING, _sample_clearway): 4,
        (SymbolKind.WHEELCHAIR, _sample_wheelchair): 9,
        (DISTRACTOR, _sample_no_turn): 6,
        (DISTRACTOR, _sample_other_prohibition): 5,
        (DISTRACTOR, _sample_ringed_letter): 7,
        (DISTRACTOR, _sample_letter_tile): 8,
        (DISTRACTOR, _sample_icon): 12,
    }
    kind, sample_layer = sample_option(weights, random)
    return annotate_layer(sample_layer(style, random), kind)


def _sample_no_parking(style: Style, random: Random) -> Layer:
    letter = _sample_letter("P", random.choice([BLACK, BLACK, BLACK, RED]), style, random)
    return _add_prohibition(letter, style, random)


def _sample_broom(style: Style, random: Random) -> Layer:
    letter = _sample_letter("P", random.choice([BLACK, RED]), style, random)
    return _add_prohibition(letter, style, random, has_bristles=True)


def _sample_no_stopping(style: Style, random: Random) -> Layer:
    if random.random() < 0.5:
        subject = _sample_letter("S", BLACK, style, random)
    else:
        subject = _shrink_layer(render_octagon(jitter_color(BLACK, random)), random)
    return _add_prohibition(subject, style, random)


def _sample_clearway(style: Style, random: Random) -> Layer:
    size = (round(DIAMETER * random.uniform(0.85, 1)), DIAMETER)
    tile = render_rectangle(size, jitter_color(RED, random), DIAMETER * random.uniform(0.2, 0.36))
    letter = _sample_letter("C", WHITE, style, random)
    return center_layers([tile, letter])


def _sample_wheelchair(style: Style, random: Random) -> Layer:
    has_tile = random.random() < 0.85
    icon = render_icon(WHEELCHAIR_ICON, WHITE if has_tile else style.foreground)
    # The font's strokes are thicker than those on most signs.
    image = _shrink_layer(icon, random).image.filter(
        ImageFilter.MinFilter(random.choice([3, 3, 5]))
    )
    layers = [Layer(ImageOps.mirror(image) if random.random() < 0.15 else image)]
    if has_tile:
        color = fade_color(BLUE, WHITE, random)
        layers.insert(0, render_rectangle((DIAMETER, DIAMETER), color, random.uniform(0, 20)))
    return center_layers(layers)


def _sample_no_turn(style: Style, random: Random) -> Layer:
    mask = Image.new("L", (100, 100))
    draw = ImageDraw.Draw(mask)
    left_turn = ([(84, 100), (84, 38), (72, 24), (30, 24)], [(0, 24), (36, 0), (36, 48)])
    u_turn = (
        [(84, 100), (84, 28), (68, 10), (42, 10), (26, 28), (26, 70)],
        [(2, 64), (50, 64), (26, 100)],
    )
    shaft, head = random.choice([left_turn, left_turn, u_turn])
    draw.line(shaft, fill=255, width=random.randint(14, 24), joint="curve")
    draw.polygon(head, fill=255)
    arrow = colorize_mask(random.choice([mask, ImageOps.mirror(mask)]), jitter_color(BLACK, random))
    return _add_prohibition(_shrink_layer(arrow, random, max_ratio=0.62), style, random)


def _sample_other_prohibition(style: Style, random: Random) -> Layer:
    icon = render_icon(random.choice(list(DISTRACTOR_ICONS.values())), jitter_color(BLACK, random))
    return _add_prohibition(_shrink_layer(icon, random), style, random)


def _sample_ringed_letter(style: Style, random: Random) -> Layer:
    ring = render_ring(jitter_color(GREEN, random), random.randint(9, 22))
    letter = _sample_letter("P", random.choice([BLACK, GREEN]), style, random)
    return center_layers([ring, letter])


def _sample_letter_tile(style: Style, random: Random) -> Layer:
    color = jitter_color(random.choice([BLUE, BLUE, RED, GREEN, BLACK]), random)
    tile = render_rectangle((DIAMETER, DIAMETER), color, random.choice([0, 16, DIAMETER / 2]))
    letter = _sample_letter(random.choice(DISTRACTOR_CHARACTERS), WHITE, style, random)
    return center_layers([tile, letter])


def _sample_icon(style: Style, random: Random) -> Layer:
    code_point = random.choice(list(DISTRACTOR_ICONS.values()))
    if random.random() < 0.7:
        return render_icon(code_point, style.foreground)
    color = jitter_color(random.choice([BLUE, BLUE, RED, BLACK]), random)
    tile = render_rectangle((DIAMETER, DIAMETER), color, random.uniform(0, 20))
    return center_layers([tile, _shrink_layer(render_icon(code_point, WHITE), random)])


def _sample_letter(letter: str, color: Color, style: Style, random: Random) -> Layer:
    height = DIAMETER * random.uniform(0.46, 0.7)
    glyph = render_text(letter, fade_color(color, WHITE, random), height, DIAMETER, style.typeface)
    return resize_layer(glyph, glyph.image.width * random.uniform(0.9, 1.2), height)


def _add_prohibition(
    subject: Layer, style: Style, random: Random, has_bristles: bool = False
) -> Layer:
    """Add a ring and a slash, in front of `subject` or behind it."""
    disk_color = max(style.background, style.foreground, key=sum)
    color = fade_color(RED, disk_color, random)
    thickness = random.randint(8, 21)
    angle_degrees = random.choice([-45, -45, 45]) + random.uniform(-7, 7)
    slash = render_slash(
        color, round(thickness * random.uniform(0.6, 1.1)), angle_degrees, has_bristles
    )
    disk = render_rectangle((DIAMETER, DIAMETER), disk_color, radius=DIAMETER / 2)
    return center_layers([disk, render_ring(color, thickness), *random.sample([subject, slash], 2)])


def _shrink_layer(layer: Layer, random: Random, max_ratio: float = 0.82) -> Layer:
    extent = DIAMETER * max_ratio * random.uniform(0.7, 1)
    return fit_layer(layer, extent, extent)
