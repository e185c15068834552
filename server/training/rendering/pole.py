"""Renders a clean photo of a pole whose panels have given contents."""

from collections.abc import Sequence

from PIL import Image

from curbsight.signs.panel import SymbolKind
from training.rendering.arrows import HORIZONTAL_ARROWS, ArrowShape, render_arrow
from training.rendering.colors import GRAY, GREEN, RED, SKY_BLUE, WHITE, Color
from training.rendering.layer import Layer, build_column, build_row, center_layers
from training.rendering.pictograms import render_outline, render_pictogram, render_rectangle
from training.rendering.text import render_text

PanelContents = Sequence[str | SymbolKind]

MIN_PHOTO_SIZE = (900, 1200)
PHOTO_MARGIN = 160
POST_WIDTH = 44
PLATE_WIDTH = 440
PLATE_PADDING = 44
PLATE_GAP = 14
BORDER_INSET = 10
TEXT_HEIGHT = 48
LINE_GAP = 26
HORIZONTAL_ARROW_SHAPE = ArrowShape(length=260, head_width=56)
VERTICAL_ARROW_SHAPE = ArrowShape(length=120, head_width=56)


def render_pole(panels: Sequence[PanelContents], *, is_side_by_side: bool = False) -> Image.Image:
    """Render an RGB photo with one plate per panel, from top to bottom or from left to right.

    Each panel lists its text lines and symbols from top to bottom.
    """
    plates = [_render_plate(contents) for contents in panels]
    signs = (
        build_row(plates, PLATE_GAP, alignment=0)
        if is_side_by_side
        else build_column(plates, PLATE_GAP)
    )
    width = max(MIN_PHOTO_SIZE[0], signs.image.width + 2 * PHOTO_MARGIN)
    height = max(MIN_PHOTO_SIZE[1], signs.image.height + 2 * PHOTO_MARGIN)
    sky = render_rectangle((width, height), SKY_BLUE)
    post = render_rectangle((POST_WIDTH, height), GRAY)
    return center_layers([sky, post, signs]).image.convert("RGB")


def _render_plate(contents: PanelContents) -> Layer:
    is_prohibition = any(element.upper().startswith(("NO", "TOW")) for element in contents)
    color = RED if is_prohibition else GREEN
    legend = build_column([_render_element(element, color) for element in contents], LINE_GAP)
    height = legend.image.height + 2 * PLATE_PADDING
    border_size = (PLATE_WIDTH - 2 * BORDER_INSET, height - 2 * BORDER_INSET)
    return center_layers(
        [
            render_rectangle((PLATE_WIDTH, height), WHITE, radius=30),
            render_outline(border_size, color, radius=22, thickness=7),
            legend,
        ]
    )


def _render_element(element: str | SymbolKind, color: Color) -> Layer:
    if not isinstance(element, SymbolKind):
        return render_text(element, color, TEXT_HEIGHT, PLATE_WIDTH - 2 * PLATE_PADDING)
    if element in HORIZONTAL_ARROWS:
        return render_arrow(element, color, HORIZONTAL_ARROW_SHAPE)
    if element is SymbolKind.VERTICAL_ARROW:
        return render_arrow(element, color, VERTICAL_ARROW_SHAPE)
    return render_pictogram(element)
