"""Text and icons, from fonts in Python packages so that output is the same on every system."""

from dataclasses import dataclass
from functools import cache, lru_cache

import font_font_awesome
from fontpkg.pil import truetype
from PIL import Image, ImageDraw, ImageFont

from training.rendering.colors import Color
from training.rendering.layer import Layer, colorize_mask, resize_layer

FONT_SIZE = 72
# Text that needs more horizontal compression than this also loses height.
MIN_WIDTH_RATIO = 0.6


@dataclass(frozen=True)
class Typeface:
    family: str
    weight: int


# Overpass derives from Highway Gothic, the lettering of US road signs.
HIGHWAY_TYPEFACE = Typeface("Overpass", weight=700)


def render_text(
    text: str,
    color: Color,
    height: float,
    max_width: float,
    typeface: Typeface = HIGHWAY_TYPEFACE,
) -> Layer:
    """Render one line of `text`, condensed where needed to fit `max_width`."""
    mask = _rasterize_text(text, _load_font(typeface))
    natural_width = mask.width * height / mask.height
    width = min(natural_width, max_width)
    fitted_height = height * min(1, width / natural_width / MIN_WIDTH_RATIO)
    return colorize_mask(resize_layer(Layer(mask), width, fitted_height).image, color)


def render_icon(code_point: int, color: Color) -> Layer:
    """Render the Font Awesome 5 Solid glyph at `code_point`."""
    return colorize_mask(_rasterize_text(chr(code_point), _load_icon_font()), color)


@cache
def _load_font(typeface: Typeface) -> ImageFont.FreeTypeFont:
    font: ImageFont.FreeTypeFont = truetype(typeface.family, FONT_SIZE, weight=typeface.weight)
    return font


@cache
def _load_icon_font() -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(font_font_awesome.font_files_otf["FontAwesome5FreeSolid"], FONT_SIZE)


@lru_cache(maxsize=8192)
def _rasterize_text(text: str, font: ImageFont.FreeTypeFont) -> Image.Image:
    left, top, right, bottom = font.getbbox(text)
    mask = Image.new("L", (round(right - left), round(bottom - top)))
    ImageDraw.Draw(mask).text((-left, -top), text, fill=255, font=font)
    return mask.crop(mask.getbbox())
