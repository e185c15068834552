"""Sign colors and color arithmetic."""

from random import Random

Color = tuple[int, int, int]

WHITE: Color = (245, 245, 242)
BLACK: Color = (24, 24, 26)
RED: Color = (196, 30, 42)
GREEN: Color = (12, 118, 72)
BLUE: Color = (20, 66, 160)
YELLOW: Color = (240, 196, 30)
GRAY: Color = (125, 128, 132)
SKY_BLUE: Color = (140, 180, 226)


def mix_colors(first: Color, second: Color, second_weight: float) -> Color:
    red, green, blue = (
        round(start + (end - start) * second_weight)
        for start, end in zip(first, second, strict=True)
    )
    return red, green, blue


def sample_color(random: Random) -> Color:
    """Return a color of any hue and brightness, biased toward low saturation as streets are."""
    level = random.randrange(256)
    saturated = (random.randrange(256), random.randrange(256), random.randrange(256))
    return mix_colors((level, level, level), saturated, random.random() ** 2)


def jitter_color(color: Color, random: Random, max_weight: float = 0.25) -> Color:
    return mix_colors(color, sample_color(random), random.uniform(0, max_weight))
