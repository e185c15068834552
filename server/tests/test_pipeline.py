from dataclasses import replace
from datetime import datetime
from random import Random
from zoneinfo import ZoneInfo

import pytest
from PIL import Image, ImageOps

from curbsight.pipeline import SignReader
from curbsight.signs.panel import FULL_PHOTO_BOX, SymbolKind
from curbsight.signs.reading import WARNING_THRESHOLD
from curbsight.signs.rule import Rule, RuleKind, Side
from curbsight.verdict.assessment import Verdict
from curbsight.verdict.evaluation import evaluate_rules
from training.rendering.degradations import (
    DEGRADATIONS,
    add_blur,
    add_fading,
    add_low_light,
    add_perspective,
)
from training.rendering.pole import render_pole

TIMEZONE = ZoneInfo("America/New_York")
TUESDAY_3PM = datetime(2027, 1, 12, 15, tzinfo=TIMEZONE)
TWO_HOUR_SIGN = ["2 HR PARKING", "8AM - 6PM", "MON - SAT"]
TWO_HOUR_RULE = Rule(
    kind=RuleKind.TIME_LIMIT,
    days=(1, 2, 3, 4, 5, 6),
    start_minute=8 * 60,
    end_minute=18 * 60,
    max_minutes=120,
)
TUESDAY_SIGN = ["NO PARKING", "4PM - 6PM", "TUESDAY"]
TUESDAY_RULE = Rule(kind=RuleKind.NO_PARKING, days=(2,), start_minute=16 * 60, end_minute=18 * 60)
ARROW_SIGNS = [["NO STOPPING", SymbolKind.LEFT_ARROW], ["1 HR", "PARKING", SymbolKind.RIGHT_ARROW]]


@pytest.fixture(scope="module")
def reader():
    return SignReader(thread_count=1)


def list_rules(reading):
    return [replace(rule, raw_text="", box=FULL_PHOTO_BOX) for rule in reading.rules]


def assess_photo(reader, photo):
    return evaluate_rules(reader.read_photo(photo).rules, TUESDAY_3PM, TIMEZONE)


def test_two_hour_sign_allows_parking_for_two_hours(reader):
    headline = assess_photo(reader, render_pole([TWO_HOUR_SIGN])).headline

    assert (headline.verdict, headline.park_until) == (
        Verdict.YES_LIMITED,
        TUESDAY_3PM.replace(hour=17),
    )


def test_prohibition_on_the_same_pole_shortens_the_stay(reader):
    headline = assess_photo(reader, render_pole([TWO_HOUR_SIGN, TUESDAY_SIGN])).headline

    assert (headline.verdict, headline.park_until) == (
        Verdict.YES_LIMITED,
        TUESDAY_3PM.replace(hour=16),
    )


@pytest.mark.parametrize("is_side_by_side", [False, True])
def test_arrows_give_each_side_its_own_verdict(reader, is_side_by_side):
    assessment = assess_photo(reader, render_pole(ARROW_SIGNS, is_side_by_side=is_side_by_side))

    verdicts = {side.side: side.verdict for side in assessment.sides}
    assert verdicts == {Side.LEFT: Verdict.NO, Side.RIGHT: Verdict.YES_LIMITED}


def test_stricter_side_gives_the_headline(reader):
    assert assess_photo(reader, render_pole(ARROW_SIGNS)).headline.verdict is Verdict.NO


def test_clean_pole_is_read_without_a_warning(reader):
    reading = reader.read_photo(render_pole([TWO_HOUR_SIGN, TUESDAY_SIGN]))

    assert reading.confidence >= WARNING_THRESHOLD


def test_lines_of_signs_side_by_side_are_not_interleaved(reader):
    photo = render_pole([TWO_HOUR_SIGN, TUESDAY_SIGN], is_side_by_side=True)

    assert list_rules(reader.read_photo(photo)) == [TWO_HOUR_RULE, TUESDAY_RULE]


def test_pictogram_supplies_the_kind_of_rule(reader):
    photo = render_pole([[SymbolKind.NO_PARKING, "4PM - 6PM", "TUESDAY"]])

    assert list_rules(reader.read_photo(photo)) == [TUESDAY_RULE]


def test_sign_without_words_is_read(reader):
    photo = render_pole([[SymbolKind.NO_PARKING, SymbolKind.LEFT_ARROW]])

    assert list_rules(reader.read_photo(photo)) == [Rule(kind=RuleKind.NO_PARKING, side=Side.LEFT)]


def test_distant_sign_is_read(reader):
    photo = ImageOps.expand(render_pole([TWO_HOUR_SIGN]).reduce(5), border=700, fill="gray")

    assert list_rules(reader.read_photo(photo)) == [TWO_HOUR_RULE]


@pytest.mark.parametrize("degrees", [-20, 20])
def test_tilted_pole_is_read(reader, degrees):
    photo = render_pole([TWO_HOUR_SIGN, TUESDAY_SIGN]).rotate(degrees, Image.Resampling.BILINEAR)

    assert list_rules(reader.read_photo(photo)) == [TWO_HOUR_RULE, TUESDAY_RULE]


def test_each_rule_has_the_box_of_its_panel(reader):
    upper, lower = reader.read_photo(render_pole([TWO_HOUR_SIGN, TUESDAY_SIGN])).rules

    assert (upper.box.y + upper.box.height, lower.box.y) == pytest.approx((0.5, 0.5), abs=0.03)


@pytest.mark.parametrize("seed", range(2))
@pytest.mark.parametrize("degrade_photo", DEGRADATIONS)
def test_degraded_pole_is_read_correctly_or_flagged(reader, degrade_photo, seed):
    photo = render_pole([TWO_HOUR_SIGN, [*TUESDAY_SIGN, SymbolKind.LEFT_ARROW]])

    reading = reader.read_photo(degrade_photo(photo, Random(seed)))

    is_correct = list_rules(reading) == [TWO_HOUR_RULE, replace(TUESDAY_RULE, side=Side.LEFT)]
    assert is_correct or reading.confidence < WARNING_THRESHOLD


@pytest.mark.parametrize("degrade_photo", [add_perspective, add_blur, add_fading, add_low_light])
def test_degraded_but_uncovered_sign_is_read_without_a_warning(reader, degrade_photo):
    reading = reader.read_photo(degrade_photo(render_pole([TWO_HOUR_SIGN]), Random(0)))

    assert (list_rules(reading), reading.confidence >= WARNING_THRESHOLD) == ([TWO_HOUR_RULE], True)


def test_sign_cut_off_by_the_photo_edge_is_listed_as_unread(reader):
    pole = render_pole([TWO_HOUR_SIGN, TUESDAY_SIGN])

    reading = reader.read_photo(pole.crop((0, 0, pole.width, pole.height // 2 + 115)))

    assert len(reading.unread_panels) == 1


def test_sign_about_something_else_gives_no_verdict(reader):
    photo = render_pole([["ONE WAY", SymbolKind.LEFT_ARROW], ["SPEED", "LIMIT", "25"]])

    assert not reader.read_photo(photo).is_usable


@pytest.mark.parametrize("size", [(1, 1), (2000, 1), (1, 2000), (320, 240)])
def test_blank_photo_gives_no_verdict(reader, size):
    assert not reader.read_photo(Image.new("RGB", size, "gray")).is_usable
