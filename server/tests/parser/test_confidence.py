import pytest

from curbsight.parser.pole import parse_panels
from curbsight.signs.panel import Symbol, SymbolKind, TextLine
from curbsight.signs.reading import FAILURE_THRESHOLD, WARNING_THRESHOLD
from tests.parser.helpers import build_panel, parse_pole, parse_rule


def test_fully_understood_pole_has_full_confidence():
    assert parse_pole("NO STOPPING ←", "3 HOUR PARKING 9AM-5PM MON-FRI →").confidence == 1


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("3 HOUR PARKING\n9AM-5PM\nCITY OF RIVERTON", id="city name"),
        pytest.param("3 HOUR PARKING\n9AM-5PM\nDPW R7-108", id="part number"),
        pytest.param("NO PARKING\nANY TIME\nSKATE HARD", id="sticker on a ban"),
        pytest.param("NO PARKLNG 9AM-5PM", id="corrected word"),
        pytest.param("NO PARKING\nVEHICLES MAY BE TOWED", id="MAY as a verb"),
        pytest.param("NO PARKING ON ANY STREET 1AM-5AM", id="ANY without TIME"),
        pytest.param("EV PARKING ONLY WHILE CHARGING", id="WHILE without a trigger"),
    ],
)
def test_irrelevant_text_gives_no_warning(text):
    assert parse_pole(text).confidence >= WARNING_THRESHOLD


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("3 HR PARKING CLERGY ONLY", id="reserved for unknown users"),
        pytest.param("3 HR CLERGY PARKING", id="unknown word on a permissive sign"),
        pytest.param("3P 9AM-5PM PERMIT HOLDERS AREA 61", id="permit neither exempt nor required"),
        pytest.param("NO PARKING 6-8AM 3PM-", id="half a time range"),
        pytest.param("NO PARKING 6-8AM MON &", id="lost day"),
        pytest.param("30 MINUTE", id="duration alone"),
        pytest.param("3P 9AM-3PM 3PM-7PM TOW ZONE", id="hours that touch"),
        pytest.param("NO PARKING 6-8AM MON\nAND MARKET DAYS", id="unknown additional days"),
        pytest.param("NO WAITING 01/02/31", id="British numeric dates"),
        pytest.param("NO PARKING 03/04/31 - 05/04/31", id="range that is shorter day first"),
        pytest.param("NO PARKING NO STOPPING 3-7PM", id="hours of one ban or of both"),
        pytest.param("EV CHARGING ONLY 3 HOUR LIMIT 9AM-5PM", id="hours of the space or its limit"),
        pytest.param("3P 9AM-5PM EXCEPT BY PERMIT SAT & SUN", id="weekend after an exemption"),
        pytest.param("NO PARKING\nVISITOR PARKING →", id="arrow of a direction"),
        pytest.param("NO PARKING 6-8AM MON XQZ", id="garbled day"),
        pytest.param("NO PARKING 6-8AM MON-FRI 1-2PM", id="hours without their days"),
        pytest.param("NO PARKING 6AM-5PM 9AM-1PM SAT", id="overlapping hours"),
        pytest.param("NO PARKING\nTHURSDAV", id="corrected day without hours"),
        pytest.param("3P 9AM-5PM\nMON-FRI\n93 67\nSAT", id="garbled row"),
        pytest.param("NO PARKING M-F 7-9 4-6", id="bare hours"),
        pytest.param("NO OVERNIGHT PARKING", id="hours not posted"),
        pytest.param("NO PARKING 9PM-5AM MON-FRI AND WEEKENDS", id="weekend nights or whole days"),
        pytest.param("PAY TO PARK FREE PARKING 9PM-5AM", id="hours that may be the free ones"),
        pytest.param("NO PARKING SPECIAL EVENT", id="reason or condition"),
        pytest.param("RESERVED PARKING NO PARKING 1-5AM", id="two headings above one schedule"),
        pytest.param("NO STOPPING 6-8AM NO PARKING", id="second heading without a schedule"),
        pytest.param("NO PARKING 6-8AM EXCEPT ON DEC 25", id="excepted date"),
        pytest.param("PERMIT ZONE NO PERMIT REQUIRED SUNDAY", id="days of a notice"),
        pytest.param("NO PARKING SAM-10AM", id="letter that resembles several digits"),
        pytest.param("3 HR PARKING 9AM-3PM PARKING 3-7PM", id="second sign without its NO"),
        pytest.param("PARALLEL", id="permission that does not mention parking"),
        pytest.param("NO PARKING 6AM-15PM", id="impossible hour"),
        pytest.param("NO PARKING 6-8AM HOLIDAYS", id="holidays without days"),
        pytest.param("NO PARKING EXCEPT SUN 9AM-1PM", id="hours of the ban or of the exception"),
        pytest.param("3P 9AM-5PM OTHER TIMES", id="other times without a heading"),
        pytest.param("3P 9AM-5PM\nLIBRARY PATRONS", id="unknown words below the schedule"),
        pytest.param("NO PARKING 6-8AM EXCEPT", id="EXCEPT without an object"),
        pytest.param("NO PARKING WHEN FERRY DOCKS", id="unknown condition"),
        pytest.param("NO PARKING 3:00-5:00", id="morning or afternoon"),
        pytest.param("NO PARKING 9AM-8AM", id="implausibly long window"),
        pytest.param("NO PARKING STREET SWEEPING FRI", id="street cleaning without hours"),
        pytest.param("12P 9AM-5PM", id="fraction or twelve hours"),
        pytest.param("NO STOPPING 6-8AM 3P 8AM-5PM →", id="one arrow for two regulations"),
        pytest.param("NO STOPPING\n\n3P 9AM-5PM →", id="ban that overrides its neighbor"),
        pytest.param("NO PARKING OTHER TIMES", id="other times without posted times"),
    ],
)
def test_doubtful_text_gives_a_warning(text):
    assert FAILURE_THRESHOLD <= parse_pole(text).confidence < WARNING_THRESHOLD


@pytest.mark.parametrize("element", [TextLine("9AM-5PM", 0.5), Symbol(SymbolKind.LEFT_ARROW, 0.5)])
def test_weakly_recognized_element_gives_a_warning(element):
    assert parse_panels([build_panel("NO WAITING", element)]).confidence < WARNING_THRESHOLD


def test_weakly_recognized_small_print_gives_no_warning():
    panel = build_panel("NO WAITING", TextLine("IF TOWED CALL 555-0142", 0.3))

    assert parse_panels([panel]).confidence >= WARNING_THRESHOLD


def test_weak_pictogram_beside_its_words_gives_no_warning():
    panel = build_panel(Symbol(SymbolKind.NO_PARKING, 0.4), "NO PARKING")

    assert parse_panels([panel]).confidence >= WARNING_THRESHOLD


def test_unknown_word_below_a_limit_is_shown_to_the_driver():
    assert parse_rule("3 HR PARKING\n9AM-5PM\nCLERGY").exceptions == ("Also says “CLERGY”",)


def test_barely_legible_sign_with_many_doubts_fails():
    panel = build_panel("NO PARKING", TextLine("3:00-5:00 MON XQZ PM EXCEPT", 0.5))

    assert not parse_panels([panel]).is_usable
