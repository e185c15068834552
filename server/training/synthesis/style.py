"""The colors and lettering of a random panel."""

from dataclasses import dataclass, replace
from random import Random
from typing import TypeVar

from training.rendering.colors import (
    BLACK,
    BLUE,
    GREEN,
    RED,
    WHITE,
    YELLOW,
    Color,
    jitter_color,
    mix_colors,
)
from training.rendering.text import Typeface

Option = TypeVar("Option")

# Keyed by (foreground, background).
COLOR_SCHEME_WEIGHTS = {
    (RED, WHITE): 32,
    (GREEN, WHITE): 22,
    (BLACK, WHITE): 16,
    (BLUE, WHITE): 8,
    (WHITE, RED): 11,
    (WHITE, BLUE): 4,
    (WHITE, GREEN): 2,
    (WHITE, BLACK): 2,
    (BLACK, YELLOW): 3,
}
FONT_FAMILIES = ("Overpass", "Arimo", "Roboto Condensed")
FONT_WEIGHTS = (500, 700)


@dataclass(frozen=True)
class Style:
    foreground: Color
    background: Color
    typeface: Typeface

    def invert_colors(self) -> "Style":
        return replace(self, foreground=self.background, background=self.foreground)


def sample_style(random: Random) -> Style:
    foreground, background = sample_option(COLOR_SCHEME_WEIGHTS, random)
    background = jitter_color(background, random, max_weight=0.35)
    return Style(
        foreground=fade_color(foreground, background, random),
        background=background,
        typeface=Typeface(random.choice(FONT_FAMILIES), random.choice(FONT_WEIGHTS)),
    )


def fade_color(color: Color, background: Color, random: Random) -> Color:
    """Vary `color`. Each ink of a sign fades on its own, and red can almost disappear."""
    max_fading = 0.85 if color == RED else 0.55
    fading = random.uniform(0, max_fading) if random.random() < 0.3 else 0
    return mix_colors(jitter_color(color, random), background, fading)


def sample_option(weights: dict[Option, int], random: Random) -> Option:
    return random.choices(list(weights), list(weights.values()))[0]
