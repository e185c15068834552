import pytest

from curbsight.parser.relevance import count_parking_words


@pytest.mark.parametrize(
    ("line", "expected_count"),
    [("N0PARKING", 2), ("9AM TO 5PM", 2), ("MON-FRI", 2), ("FRESH FOOD & COFFEE 24", 0)],
)
def test_only_parking_words_are_counted(line, expected_count):
    assert count_parking_words(line) == expected_count
