"""Random street-like backgrounds: sky, facades, trees, wires, clutter and shop lettering."""

from itertools import product
from random import Random

from PIL import Image, ImageDraw, ImageEnhance, ImageOps

from training.rendering.colors import (
    BLACK,
    GRAY,
    SKY_BLUE,
    WHITE,
    Color,
    jitter_color,
    mix_colors,
    sample_color,
)
from training.rendering.degradations import sample_noise, sample_perspective
from training.rendering.layer import Layer, Size, create_translation, warp_layer
from training.synthesis.rows import sample_text_row
from training.synthesis.style import sample_style

DEEP_SKY_BLUE: Color = (50, 105, 215)
BRICK_RED: Color = (150, 82, 64)
SANDSTONE: Color = (205, 190, 160)
LEAF_GREEN: Color = (105, 140, 60)


def sample_background(size: Size, random: Random) -> Image.Image:
    base_color = random.choice([SKY_BLUE, DEEP_SKY_BLUE, WHITE, BLACK, sample_color(random)])
    image = sample_texture(size, base_color, random.randint(2, 8), random)
    draw_functions = [
        _draw_facade,
        _draw_facade,
        _draw_foliage,
        _draw_branches,
        _draw_wires,
        _draw_clutter,
        _draw_clutter,
        _draw_lettering,
    ]
    for draw_feature in random.choices(draw_functions, k=random.randint(0, 5)):
        draw_feature(image, random)
    return image


def sample_texture(size: Size, color: Color, cell_count: int, random: Random) -> Image.Image:
    first, second = (Image.new("RGB", size, jitter_color(color, random, 0.5)) for _ in range(2))
    return Image.composite(first, second, sample_noise(size, cell_count, random))


def _draw_facade(image: Image.Image, random: Random) -> None:
    """Draw a grid of windows or bricks, the rectangles most easily mistaken for plates."""
    width, height = (round(extent * random.uniform(0.5, 1.8)) for extent in image.size)
    wall_color = random.choice([BRICK_RED, SANDSTONE, GRAY, WHITE, sample_color(random)])
    wall = Image.new("RGBA", (width, height), jitter_color(wall_color, random, 0.5))
    draw = ImageDraw.Draw(wall)
    step_x, step_y = (round(image.width * 2 ** random.uniform(-4.5, 0)) for _ in range(2))
    coverage = random.choice([0.9, random.uniform(0.4, 0.9)])
    cell_color = random.choice([BRICK_RED, BLACK, wall_color, sample_color(random)])
    frame_color, frame_width = sample_color(random), random.randint(0, 3)
    for y, x in product(range(0, height, step_y), range(0, width, step_x)):
        bounds = (x, y, x + step_x * coverage, y + step_y * coverage)
        draw.rectangle(bounds, jitter_color(cell_color, random), frame_color, frame_width)
    homography = (
        create_translation(random.uniform(0, image.width), random.uniform(0, image.height))
        @ sample_perspective(random, extent=max(width, height), strength=2)
        @ create_translation(-width / 2, -height / 2)
    )
    facade = warp_layer(Layer(wall), homography, image.size).image
    image.paste(facade, mask=facade)


def _draw_foliage(image: Image.Image, random: Random) -> None:
    coarse_noise = sample_noise(image.size, random.randint(3, 8), random)
    fine_noise = sample_noise(image.size, random.randint(20, 90), random)
    mask = ImageEnhance.Contrast(Image.blend(coarse_noise, fine_noise, 0.45)).enhance(12)
    shading = Image.blend(
        coarse_noise, sample_noise(image.size, random.randint(20, 90), random), 0.7
    )
    foliage = ImageOps.colorize(
        shading, "black", jitter_color(LEAF_GREEN, random, 0.7), blackpoint=50
    )
    image.paste(foliage, mask=random.choice([mask, mask, None]))


def _draw_branches(image: Image.Image, random: Random) -> None:
    draw = ImageDraw.Draw(image)
    color = mix_colors(sample_color(random), BLACK, random.random())
    step = image.width * random.uniform(0.06, 0.6)
    for _ in range(random.randint(2, 30)):
        x, y = random.uniform(0, image.width), random.uniform(0, image.height)
        points = [(random.gauss(x, step), random.gauss(y, step)) for _ in range(3)]
        draw.line(points, color, random.choice([1, 1, 1, 2, 3, 6]))


def _draw_wires(image: Image.Image, random: Random) -> None:
    draw = ImageDraw.Draw(image)
    color, thickness = sample_color(random), random.randint(1, 6)
    rise = random.gauss(0, 0.2) * image.width
    for y in range(random.randrange(image.height), image.height, random.randint(12, 70)):
        draw.line((0, y, image.width, y + rise), color, thickness)


def _draw_clutter(image: Image.Image, random: Random) -> None:
    """Draw overlapping shapes of all sizes, which approximate cars and street furniture."""
    draw = ImageDraw.Draw(image, "RGBA")
    palette = [BLACK, WHITE, *(sample_color(random) for _ in range(4))]
    center_y = random.uniform(0, image.height)
    for _ in range(random.randint(10, 160)):
        x, y = random.uniform(-20, image.width), random.gauss(center_y, image.height / 4)
        width, height = (image.width * 2 ** random.uniform(-6.5, -1.3) for _ in range(2))
        color = (*random.choice(palette), random.randint(120, 255))
        shape = random.choice(["ellipse", "rectangle", "polygon"])
        if shape == "ellipse":
            draw.ellipse((x, y, x + width, y + height), color, random.choice(palette))
        elif shape == "rectangle":
            draw.rectangle((x, y, x + width, y + height), color)
        else:
            draw.polygon(
                [(random.gauss(x, width), random.gauss(y, height)) for _ in range(4)], color
            )


def _draw_lettering(image: Image.Image, random: Random) -> None:
    text = sample_text_row(image.width // 2, sample_style(random), random).image
    image.paste(text, (random.randrange(image.width), random.randrange(image.height)), text)
