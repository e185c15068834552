"""Rendered poles through the API and the real sign reader, on a Tuesday at 15:00."""

import pytest
from PIL import Image

from curbsight.pipeline import SignReader
from curbsight.signs.panel import SymbolKind
from tests.support.photos import encode_image
from training.rendering.pole import render_pole

TWO_HOUR_SIGN = ["2 HR", "PARKING", "8AM - 6PM", "MON - SAT"]


@pytest.fixture(scope="module")
def sign_reader():
    return SignReader(thread_count=1)


def scan_pole(account, *signs):
    return account.create_scan(photo=encode_image(render_pole(signs)))


def test_two_hour_sign_allows_parking_until_17_00(account):
    scan = scan_pole(account, TWO_HOUR_SIGN)

    assert (scan["verdict"], scan["parkUntil"]) == ("yes_limited", "2027-01-12T17:00:00-05:00")


def test_no_parking_sign_on_the_same_pole_shortens_the_stay_to_16_00(account):
    scan = scan_pole(account, ["NO PARKING", "4PM - 6PM", "TUESDAY"], TWO_HOUR_SIGN)

    assert (scan["verdict"], scan["parkUntil"]) == ("yes_limited", "2027-01-12T16:00:00-05:00")


def test_arrows_give_each_side_a_verdict_and_the_stricter_is_the_headline(account):
    scan = scan_pole(
        account,
        ["NO STOPPING", "ANY TIME", SymbolKind.LEFT_ARROW],
        ["1 HR", "PARKING", SymbolKind.RIGHT_ARROW],
    )

    verdict_by_side = {side["side"]: side["verdict"] for side in scan["sides"]}
    assert verdict_by_side == {"left": "no", "right": "yes_limited"}
    assert (scan["verdict"], scan["headlineSide"]) == ("no", "left")


def test_photo_without_a_sign_asks_for_a_retake(account):
    scan = account.create_scan(photo=encode_image(Image.linear_gradient("L").resize((900, 1200))))

    assert (scan["status"], scan["failureReason"]) == ("failed", "unreadable")
