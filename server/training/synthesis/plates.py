"""A random plate: one sheet of metal with one or more panels."""

from random import Random

from PIL import ImageDraw

from training.rendering.colors import BLACK, GRAY, mix_colors
from training.rendering.layer import (
    Layer,
    RegionKind,
    annotate_layer,
    build_column,
    build_row,
    center_layers,
    composite_layers,
)
from training.rendering.pictograms import render_outline, render_rectangle
from training.rendering.text import render_text
from training.synthesis.obstructions import add_obstructions
from training.synthesis.panels import build_panel, sample_legend, sample_panel, sample_wide_panel
from training.synthesis.rows import sample_arrow_row
from training.synthesis.style import Style, sample_option, sample_style

# The typical width of a plate in pixels. Other pixel sizes in this package are relative to it.
PLATE_WIDTH = 240
MAKER_MARKS = ("BTD", "T-23", "R7-108", "DEPT OF TRANSPORTATION")


def sample_plate(random: Random) -> Layer:
    style = sample_style(random)
    width = round(PLATE_WIDTH * random.uniform(0.8, 1.2))
    inset = random.randint(1, 9)
    radius = random.uniform(2, 28)
    layout_weights = {
        sample_panel: 68,
        sample_wide_panel: 4,
        _sample_stacked_panels: 17,
        _sample_panel_columns: 7,
        _sample_arrow_panel: 4,
    }
    surface = sample_option(layout_weights, random)(width, inset, style, random)
    if random.random() < 0.72:
        surface = _add_border(surface, inset, radius, style, random)
    edge_color = mix_colors(style.background, random.choice([GRAY, BLACK]), random.uniform(0, 0.7))
    edge = render_outline(surface.image.size, edge_color, radius, thickness=random.randint(1, 2))
    plate = center_layers([add_obstructions(surface, random), edge])
    plate.image.putalpha(render_rectangle(plate.image.size, BLACK, radius).image.getchannel("A"))
    return annotate_layer(plate, RegionKind.PLATE)


def _sample_stacked_panels(width: int, inset: int, style: Style, random: Random) -> Layer:
    styles = [random.choice([style, sample_style(random)]) for _ in range(random.randint(2, 3))]
    sample_layout = random.choice([sample_panel, sample_panel, sample_wide_panel])
    panels = [sample_layout(width, inset, panel_style, random) for panel_style in styles]
    if random.random() < 0.6:
        return _draw_dividers(build_column(panels), style, random)
    radius = random.uniform(4, 20)
    return build_column(
        [
            _add_border(panel, min(inset, 3), radius, panel_style, random)
            for panel, panel_style in zip(panels, styles, strict=True)
        ]
    )


def _sample_panel_columns(width: int, inset: int, style: Style, random: Random) -> Layer:
    column_width = round(width * random.uniform(0.7, 0.85))
    styles = [style, random.choice([style, sample_style(random)])]
    legends = [sample_legend(column_width - 4, column_style, random) for column_style in styles]
    size = (column_width, max(legend.image.height for legend in legends) + 2 * inset)
    columns = [
        build_panel(legend, size, column_style)
        for legend, column_style in zip(legends, styles, strict=True)
    ]
    sections = [build_row(columns)]
    if random.random() < 0.6:
        sections.insert(random.randint(0, 1), sample_panel(2 * column_width, inset, style, random))
    return _draw_dividers(build_column(sections), style, random)


def _sample_arrow_panel(width: int, inset: int, style: Style, random: Random) -> Layer:
    row = sample_arrow_row(width - 40, style, random)
    return build_panel(row, (width, row.image.height + 2 * inset + random.randint(14, 40)), style)


def _draw_dividers(surface: Layer, style: Style, random: Random) -> Layer:
    image = surface.image.copy()
    draw = ImageDraw.Draw(image)
    color, thickness = random.choice([style.foreground, BLACK]), random.randint(2, 5)
    for panel in surface.get_annotations(RegionKind.PANEL):
        (left, top), _, (right, bottom), _ = panel.corners
        if top > 0:
            draw.line((left, top, right, top), color, thickness)
        if left > 0:
            draw.line((left, top, left, bottom), color, thickness)
    return Layer(image, surface.annotations)


def _add_border(surface: Layer, inset: int, radius: float, style: Style, random: Random) -> Layer:
    width, height = surface.image.size
    thickness = random.randint(2, 8)
    size = (width - 2 * inset, height - 2 * inset)
    border = render_outline(size, style.foreground, radius, thickness)
    placements = [(surface, (0, 0)), (border, (inset, inset))]
    # A maker's mark splits the bottom border into segments that resemble arrow shafts.
    for _ in range(random.choice([0, 0, 0, 1, 2])):
        text = render_text(random.choice(MAKER_MARKS), style.foreground, 6, width / 3)
        gap = render_rectangle((text.image.width + 14, thickness + 1), style.background)
        position = (random.randint(15, width - gap.image.width), height - inset - thickness - 1)
        placements.append((center_layers([gap, text]), position))
    return composite_layers(surface.image.size, placements)
