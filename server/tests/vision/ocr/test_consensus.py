from curbsight.signs.reading import WARNING_THRESHOLD
from curbsight.vision.ocr.consensus import choose_recognition, has_consensus
from tests.vision.builders import build_phrase


def test_clear_word_has_consensus_after_one_recognition():
    assert has_consensus([build_phrase("PARKING")])


def test_weak_word_needs_another_recognition():
    assert not has_consensus([build_phrase("PARKONG", score=0.8)])


def test_line_with_digits_needs_another_recognition():
    assert not has_consensus([build_phrase("8AM-6PM")])


def test_two_recognitions_with_the_same_digits_have_consensus():
    assert has_consensus([build_phrase("8AM TO 6PM"), build_phrase("8AM T0 6PM")])


def test_digits_of_the_majority_are_chosen():
    recognitions = [build_phrase("AM-2PM"), *[build_phrase("11AM-2PM", score=0.9)] * 2]

    assert choose_recognition(recognitions).text == "11AM-2PM"


def test_substituted_digit_lowers_the_score_below_the_warning_threshold():
    recognitions = [build_phrase("8AM-6PM"), build_phrase("6AM-6PM"), build_phrase("8AM-6PM")]

    assert choose_recognition(recognitions).score < WARNING_THRESHOLD


def test_much_weaker_conflict_keeps_the_score():
    recognitions = [build_phrase("6AM-6PM", score=0.7), *[build_phrase("8AM-6PM")] * 2]

    assert choose_recognition(recognitions).score == 1
