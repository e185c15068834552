import pytest

from tests.parser.helpers import format_hours, parse_rule


@pytest.mark.parametrize(
    ("text", "expected_hours"),
    [
        ("", "00:00-24:00"),
        ("AT ALL TIMES", "00:00-24:00"),
        ("24 HOURS", "00:00-24:00"),
        ("9AM-5PM", "09:00-17:00"),
        ("9 a.m. to 5:45 p.m.", "09:00-17:45"),
        ("9A – 5P", "09:00-17:00"),
        ("9.15am until 5.45pm", "09:15-17:45"),
        ("BETWEEN 1AM AND 5AM", "01:00-05:00"),
        ("9PM-5AM", "21:00-05:00"),
        ("NOON TO MIDNIGHT", "12:00-24:00"),
        ("12 MIDNIGHT - 12 NOON", "00:00-12:00"),
        ("12AM-12PM", "00:00-12:00"),
        ("12:01AM-11:59PM", "00:01-23:59"),
        ("06:15-19:45", "06:15-19:45"),
        ("22:00-05:00", "22:00-05:00"),
        ("19:00-9:00", "19:00-09:00"),
        ("0600-2400", "06:00-24:00"),
    ],
)
def test_wording_gives_hours(text, expected_hours):
    assert format_hours(parse_rule(f"NO PARKING {text}")) == expected_hours


@pytest.mark.parametrize(
    ("text", "expected_hours"),
    [
        ("5-8AM", "05:00-08:00"),
        ("5-8PM", "17:00-20:00"),
        ("9-5PM", "09:00-17:00"),
        ("11-5AM", "23:00-05:00"),
        ("9AM-5", "09:00-17:00"),
        ("9-5 WEEKDAYS", "09:00-17:00"),
        ("9:15-5:45", "09:15-17:45"),
    ],
)
def test_missing_meridiem_gives_the_shortest_range(text, expected_hours):
    assert format_hours(parse_rule(f"NO PARKING {text}")) == expected_hours


@pytest.mark.parametrize("text", ["R7-1", "CALL 3-1-1", "IF TOWED CALL 555-0142", "FINE $50"])
def test_other_numbers_are_not_hours(text):
    assert format_hours(parse_rule(f"NO PARKING\n{text}")) == "00:00-24:00"


@pytest.mark.parametrize("text", ["3P - 9AM-5PM", "3P 9AM 5PM"])
def test_australian_limit_is_not_the_start_of_the_hours(text):
    rule = parse_rule(text)

    assert (rule.max_minutes, format_hours(rule)) == (180, "09:00-17:00")
