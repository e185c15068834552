"""The random rows of a panel's legend. Each is at most `width` pixels wide."""

from pathlib import Path
from random import Random

from curbsight.signs.panel import SymbolKind
from training.rendering.arrows import ArrowShape, render_arrow
from training.rendering.layer import (
    DISTRACTOR,
    Layer,
    annotate_layer,
    build_column,
    build_row,
    center_layers,
    composite_layers,
    fit_layer,
)
from training.rendering.pictograms import render_rectangle
from training.rendering.text import render_text
from training.synthesis.arrows import sample_arrow
from training.synthesis.pictograms import sample_pictogram
from training.synthesis.style import Style, sample_option

PHRASES = Path(__file__).with_name("phrases.txt").read_text(encoding="utf-8").splitlines()
BOXED_WORDS = ("NO", "NO", "NO", "1", "2", "2", "4", "15", "30")
ARROW_WEIGHTS = {
    SymbolKind.LEFT_ARROW: 8,
    SymbolKind.RIGHT_ARROW: 8,
    SymbolKind.DOUBLE_ARROW: 8,
    SymbolKind.VERTICAL_ARROW: 1,
}
MIN_ARROW_LENGTH = 40


def sample_text_row(width: int, style: Style, random: Random) -> Layer:
    phrase = random.choice(PHRASES)
    return render_text(
        phrase.title() if random.random() < 0.25 else phrase,
        style.foreground,
        height=random.triangular(8, 75 if len(phrase) <= 4 else 48, 20),
        max_width=width * random.uniform(0.75, 1),
        typeface=style.typeface,
    )


def sample_hours_row(width: int, style: Style, random: Random) -> Layer:
    """Sample large hours with small suffixes, around a dash that resembles an arrow's shaft."""
    start, start_suffix, end, end_suffix = (
        render_text(text, style.foreground, height, width, style.typeface)
        for suffix in ("AM", "PM")
        for text, height in ((str(random.randint(1, 12)), 40), (suffix, random.randint(12, 26)))
    )
    dash = render_rectangle((random.randint(10, 36), random.randint(4, 8)), style.foreground)
    start_time = build_row([start, start_suffix], gap=3, alignment=1)
    end_time = build_row([end, end_suffix], gap=3, alignment=1)
    row = build_row([start_time, dash, end_time], gap=random.randint(0, 10))
    return fit_layer(row, width, random.uniform(20, 60))


def sample_table_row(width: int, style: Style, random: Random) -> Layer:
    """Sample two ruled columns of text, which belong to one panel."""
    cell_width = width // 2 - 2
    cells = [sample_caption(cell_width - 10, style, random) for _ in range(2)]
    left, right = (_align_row(cell, cell_width, alignment=0.5) for cell in cells)
    height = max(left.image.height, right.image.height) + random.randint(4, 30)
    return build_row([left, render_rectangle((4, height), style.foreground), right])


def sample_boxed_word_row(width: int, style: Style, random: Random) -> Layer:
    box_width, box_height = round(width * random.uniform(0.25, 0.42)), random.randint(45, 95)
    word = render_text(
        random.choice(BOXED_WORDS),
        style.background,
        0.72 * box_height,
        0.85 * box_width,
        style.typeface,
    )
    box = render_rectangle((box_width, box_height), style.foreground, random.uniform(0, 8))
    caption = sample_caption(width - box_width - 14, style, random)
    row = build_row([center_layers([box, word]), caption], gap=6)
    return _align_row(row, width, alignment=0)


def sample_band_row(width: int, style: Style, random: Random) -> Layer:
    """Sample text in inverted colors on a band of the full `width`."""
    caption = sample_caption(width - 16, style.invert_colors(), random)
    size = (width, caption.image.height + random.randint(8, 22))
    return center_layers([render_rectangle(size, style.foreground, random.uniform(0, 8)), caption])


def sample_pictogram_row(width: int, style: Style, random: Random) -> Layer:
    has_caption = random.random() < 0.35
    extent = width * (random.uniform(0.15, 0.48) if has_caption else random.uniform(0.3, 0.9))
    pictogram = fit_layer(sample_pictogram(style, random), extent, extent)
    if has_caption:
        caption = sample_caption(width - pictogram.image.width - 10, style, random)
        return build_row([pictogram, caption], gap=random.randint(2, 10))
    return _align_row(pictogram, width, random.choice([0, 0.5, 0.5]))


def sample_arrow_row(width: int, style: Style, random: Random) -> Layer:
    weights = {
        sample_single_arrow_row: 36,
        _sample_arrow_below_text_row: 9,
        _sample_flanked_text_row: 8,
        _sample_one_way_row: 1,
    }
    return sample_option(weights, random)(width, style, random)


def sample_single_arrow_row(width: int, style: Style, random: Random) -> Layer:
    kind = sample_option(ARROW_WEIGHTS, random)
    max_length = width * (0.4 if kind is SymbolKind.VERTICAL_ARROW else 1)
    length = max(MIN_ARROW_LENGTH, round(max_length * random.uniform(0.22, 1)))
    row = sample_arrow(kind, length, style, random)
    free_width = width - row.image.width - 12
    if free_width > width / 3 and random.random() < 0.25:
        parts = random.sample([row, sample_text_row(free_width, style, random)], 2)
        row = build_row(parts, gap=random.randint(4, 12))
    return _align_row(row, width, random.choice([0.5, random.random()]))


def sample_caption(width: int, style: Style, random: Random) -> Layer:
    lines = [sample_text_row(width, style, random) for _ in range(random.choice([1, 1, 2, 2, 3]))]
    return build_column(lines, gap=random.randint(3, 9))


def _align_row(row: Layer, width: int, alignment: float) -> Layer:
    """Pad `row` to `width`. `alignment` runs from 0 (left) to 1 (right)."""
    left = round((width - row.image.width) * alignment)
    return composite_layers((width, row.image.height), [(row, (left, 0))])


def _sample_arrow_below_text_row(width: int, style: Style, random: Random) -> Layer:
    """Sample an arrow that touches the small print above it."""
    height = random.uniform(9, 18)
    text = render_text(random.choice(PHRASES), style.foreground, height, width, style.typeface)
    arrow = sample_single_arrow_row(round(0.75 * width), style, random)
    return build_column([text, arrow], gap=random.randint(-4, 1))


def _sample_flanked_text_row(width: int, style: Style, random: Random) -> Layer:
    length = max(20, round(width * random.uniform(0.12, 0.28)))
    parts = [
        sample_arrow(SymbolKind.LEFT_ARROW, length, style, random),
        sample_text_row(width - 2 * length - 12, style, random),
        sample_arrow(SymbolKind.RIGHT_ARROW, length, style, random),
    ]
    return build_row(random.choice([parts, parts, parts[:2], parts[1:]]), random.randint(0, 6))


def _sample_one_way_row(width: int, style: Style, random: Random) -> Layer:
    """Sample a traffic arrow with text in its shaft. It does not count as a symbol."""
    kind = random.choice([SymbolKind.LEFT_ARROW, SymbolKind.RIGHT_ARROW])
    shape = ArrowShape(width, head_width=width // 3, head_length_ratio=0.7, shaft_width_ratio=0.55)
    arrow = Layer(render_arrow(kind, style.foreground, shape).image)
    text = render_text("ONE WAY", style.background, width / 8, 0.62 * width, style.typeface)
    return annotate_layer(center_layers([arrow, text]), DISTRACTOR)
