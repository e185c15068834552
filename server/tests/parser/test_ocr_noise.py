from dataclasses import replace

import pytest

from tests.parser.helpers import parse_pole


def parse_rules(text):
    return [replace(rule, raw_text="") for rule in parse_pole(text).rules]


@pytest.mark.parametrize(
    ("noisy_text", "clean_text"),
    [
        pytest.param(
            "NOPARKING9AMTO5PMMONTHRUFRI", "NO PARKING 9AM-5PM MON-FRI", id="joined words"
        ),
        pytest.param("3PMETER", "3P METER", id="joined Australian limit"),
        pytest.param("NO WAITING\nEX CEP T\nSUN", "NO WAITING EXCEPT SUN", id="split word"),
        pytest.param("N0 ST0PPING M0N-FR1", "NO STOPPING MON-FRI", id="digits for letters"),
        pytest.param("3P 9:3O-I7:OO", "3P 9:30-17:00", id="letters for digits"),
        pytest.param("I HOUR BAM-HAM", "1 HOUR 8AM-11AM", id="letters before a unit"),
        pytest.param("NO PARKLNG WEDNESOAY", "NO PARKING WEDNESDAY", id="wrong letter"),
        pytest.param("3 HOUB MON-FRL", "3 HOUR MON-FRI", id="wrong letter in a short word"),
        pytest.param("STREETEANING\nFRI 1-3PM", "STREET CLEANING FRI 1-3PM", id="covered letters"),
        pytest.param("STOPPING 3-7PM", "NO STOPPING 3-7PM", id="lost NO"),
        pytest.param("3P 9AM 5PM", "3P 9AM-5PM", id="lost dash between times"),
        pytest.param("3P MON FRI", "3P MON-FRI", id="lost dash between days"),
        pytest.param("3P WED.SAT", "3P WED-SAT", id="dot for a dash"),
        pytest.param("3P NOV 15 MAR 31", "3P NOV 15 - MAR 31", id="lost dash between dates"),
        pytest.param("3P 9AM O 5PM", "3P 9AM TO 5PM", id="garbled TO"),
        pytest.param("3P 9AM I05PM", "3P 9AM TO 5PM", id="TO joined to the hour"),
        pytest.param("3P 9 A M-5 P M", "3P 9AM-5PM", id="split meridiem"),
        pytest.param("3P 915-5PM", "3P 9:15AM-5PM", id="superscript minutes"),
        pytest.param("3\nPARKING", "3 HOUR PARKING", id="lost HOUR"),
        pytest.param("20 PARKING", "20 MINUTE PARKING", id="lost MINUTE"),
        pytest.param("3 PARKING\nLIMIT\nHOUR", "3 HOUR PARKING LIMIT", id="unit out of order"),
        pytest.param("/4P", "1/4P", id="lost numerator"),
        pytest.param("12P", "1/2P", id="lost fraction slash"),
    ],
)
def test_noisy_text_reads_like_clean_text(noisy_text, clean_text):
    assert parse_rules(noisy_text) == parse_rules(clean_text) != []


@pytest.mark.parametrize("word", ["SONDAY", "SATELLITE", "SUNSET", "SAMPLE"])
def test_ambiguous_or_unrelated_word_does_not_narrow_a_ban(word):
    assert parse_rules(f"NO WAITING {word}") == parse_rules("NO WAITING")
