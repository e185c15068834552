from curbsight.signs.reading import WARNING_THRESHOLD
from curbsight.vision.consensus import choose_reading, is_settled
from tests.vision.builders import build_phrase


def test_clear_word_is_settled_after_one_reading():
    assert is_settled([build_phrase("PARKING")])


def test_weak_word_needs_another_reading():
    assert not is_settled([build_phrase("PARKONG", score=0.8)])


def test_line_with_digits_needs_another_reading():
    assert not is_settled([build_phrase("8AM-6PM")])


def test_two_readings_with_the_same_digits_are_settled():
    assert is_settled([build_phrase("8AM TO 6PM"), build_phrase("8AM T0 6PM")])


def test_digits_of_the_majority_are_chosen():
    readings = [build_phrase("AM-2PM"), *[build_phrase("11AM-2PM", score=0.9)] * 2]

    assert choose_reading(readings).text == "11AM-2PM"


def test_substituted_digit_lowers_the_score_below_the_warning_threshold():
    readings = [build_phrase("8AM-6PM"), build_phrase("6AM-6PM"), build_phrase("8AM-6PM")]

    assert choose_reading(readings).score < WARNING_THRESHOLD


def test_much_weaker_dissent_keeps_the_score():
    readings = [build_phrase("6AM-6PM", score=0.7), *[build_phrase("8AM-6PM")] * 2]

    assert choose_reading(readings).score == 1
