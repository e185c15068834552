from curbsight.vision.panels.reading_order import order_elements
from tests.vision.builders import build_phrase, list_texts


def order_texts(edges_by_text):
    phrases = [build_phrase(text, edges) for text, edges in sorted(edges_by_text.items())]
    return list_texts(order_elements(phrases))


def test_lines_are_ordered_from_top_to_bottom():
    layout = {"NO": (70, 0, 130, 40), "PARKING": (0, 35, 200, 75), "ANY TIME": (0, 70, 200, 110)}

    assert order_texts(layout) == list(layout)


def test_tall_numeral_precedes_the_lines_beside_it():
    layout = {"TWO": (0, 0, 60, 90), "HOUR": (70, 0, 180, 40), "PARKING": (70, 45, 200, 90)}

    assert order_texts(layout) == list(layout)


def test_two_columns_under_a_heading_are_read_one_after_the_other():
    layout = {
        "PARKING": (0, 0, 200, 40),
        "MON-SAT": (0, 50, 90, 70),
        "8AM-8PM": (0, 80, 90, 110),
        "SUNDAY": (110, 50, 200, 70),
        "11AM-8PM": (110, 80, 200, 110),
    }

    assert order_texts(layout) == list(layout)
