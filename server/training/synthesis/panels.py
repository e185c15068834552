"""A random panel: the legend of one rule, on its background."""

from dataclasses import replace
from random import Random

from training.rendering.colors import BLACK, GREEN, RED
from training.rendering.layer import (
    Layer,
    RegionKind,
    Size,
    annotate_layer,
    build_column,
    build_row,
    composite_layers,
)
from training.rendering.pictograms import render_rectangle
from training.synthesis.rows import (
    sample_arrow_row,
    sample_band_row,
    sample_boxed_word_row,
    sample_caption,
    sample_hours_row,
    sample_pictogram_row,
    sample_single_arrow_row,
    sample_table_row,
    sample_text_row,
)
from training.synthesis.style import Style, fade_color, sample_option

BODY_ROW_WEIGHTS = {
    sample_text_row: 30,
    sample_hours_row: 10,
    sample_band_row: 2,
    sample_table_row: 1,
}


def sample_panel(width: int, inset: int, style: Style, random: Random) -> Layer:
    """Sample a panel whose bands end `inset` pixels from its edges, where the border runs."""
    legend = sample_legend(width - 2 * inset, style, random)
    return build_panel(legend, (width, legend.image.height + 2 * inset), style)


def sample_wide_panel(width: int, inset: int, style: Style, random: Random) -> Layer:
    """Sample the Australian layout: a heading above an arrow, with the hours beside them."""
    column_width = width // 2 - inset - 6
    sample_heading = random.choice([sample_pictogram_row, sample_band_row, sample_text_row])
    columns = [
        build_column([sample_row(column_width, style, random) for sample_row in samplers], gap=6)
        for samplers in (
            (sample_heading, sample_single_arrow_row),
            (sample_hours_row, sample_caption),
        )
    ]
    legend = build_row(random.sample(columns, 2), gap=6, alignment=random.uniform(0, 0.5))
    return build_panel(legend, (width, legend.image.height + 2 * inset + 12), style)


def build_panel(legend: Layer, size: Size, style: Style) -> Layer:
    position = ((size[0] - legend.image.width) // 2, (size[1] - legend.image.height) // 2)
    placements = [(render_rectangle(size, style.background), (0, 0)), (legend, position)]
    return annotate_layer(composite_layers(size, placements), RegionKind.PANEL)


def sample_legend(width: int, style: Style, random: Random) -> Layer:
    header = _sample_header(width, style, random)
    body = _sample_body(width - random.randint(8, 26), _vary_foreground(style, random), random)
    footer = [sample_band_row(width, style, random)] if random.random() < 0.17 else []
    top_margin, bottom_margin = (_create_spacer(random.triangular(1, 32, 3)) for _ in range(2))
    return build_column([*header, top_margin, body, bottom_margin, *footer])


def _sample_header(width: int, style: Style, random: Random) -> list[Layer]:
    rows = [sample_band_row(width, style, random)] if random.random() < 0.27 else []
    if random.random() < 0.27:
        rows.append(sample_boxed_word_row(width, style, random))
        if random.random() < 0.4:
            rows.append(
                render_rectangle((width, round(random.triangular(2, 18, 3))), style.foreground)
            )
    return rows


def _sample_body(width: int, style: Style, random: Random) -> Layer:
    rows = [
        sample_option(BODY_ROW_WEIGHTS, random)(width, style, random)
        for _ in range(random.choice([1, 2, 2, 3, 3, 4, 5]))
    ]
    if random.random() < 0.45:
        rows = rows[: random.randint(0, 3)]
        rows.insert(random.choice([0, 0, 0, 1]), sample_pictogram_row(width, style, random))
    if random.random() < 0.12:
        rows.append(_create_spacer(random.uniform(20, 180)))
    if random.random() < 0.72:
        rows.append(sample_arrow_row(width, style, random))
    if random.random() < 0.15:
        rows.append(sample_text_row(width, style, random))
    gap = round(random.triangular(-2, 26, 4))
    return build_column(rows, gap, alignment=0 if random.random() < 0.15 else 0.5)


def _vary_foreground(style: Style, random: Random) -> Style:
    if sum(style.background) < sum(style.foreground) or random.random() < 0.7:
        return style
    color = fade_color(random.choice([BLACK, BLACK, GREEN, RED]), style.background, random)
    return replace(style, foreground=color)


def _create_spacer(height: float) -> Layer:
    return composite_layers((1, round(height)), [])
