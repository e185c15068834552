"""A random arrangement of plates on a post."""

from random import Random

from PIL import ImageDraw

from training.rendering.colors import BLACK, GRAY, WHITE, sample_color
from training.rendering.layer import Layer, build_column, build_row, center_layers, resize_layer
from training.synthesis.backgrounds import SANDSTONE, sample_texture
from training.synthesis.plates import PLATE_WIDTH, sample_plate

MAX_HEIGHT_STRETCH = 1.4


def sample_pole(random: Random) -> Layer:
    rows = [
        _sample_plate_pair(random) if random.random() < 0.15 else sample_plate(random)
        for _ in range(random.choice([1, 1, 2, 2, 3]))
    ]
    signs = build_column(rows, gap=random.choice([0, 1, 3, 6, 12, random.randint(0, 90)]))
    return center_layers([_sample_post(signs.image.height + 2 * PLATE_WIDTH, random), signs])


def _sample_plate_pair(random: Random) -> Layer:
    plates = [sample_plate(random), sample_plate(random)]
    height = max(plate.image.height for plate in plates)
    stretched = [
        resize_layer(
            plate,
            0.8 * plate.image.width,
            0.8 * min(height, MAX_HEIGHT_STRETCH * plate.image.height),
        )
        for plate in plates
    ]
    return build_row(stretched, gap=random.choice([0, 1, 3, 6, 20]), alignment=random.randint(0, 1))


def _sample_post(height: int, random: Random) -> Layer:
    is_perforated = random.random() < 0.35
    width = random.randint(26, 50 if is_perforated else 190)
    color = random.choice([GRAY, GRAY, BLACK, SANDSTONE, WHITE])
    image = sample_texture((width, 40), color, random.randint(3, 20), random).resize(
        (width, height)
    )
    if is_perforated:
        draw, hole_color = ImageDraw.Draw(image), random.choice([BLACK, sample_color(random)])
        for y in range(0, height, width // 2):
            draw.circle((width / 2, y), width / 9, hole_color)
    return Layer(image.convert("RGBA"))
