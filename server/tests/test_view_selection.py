from curbsight.parser.text import split_panels
from curbsight.pipeline import select_reading
from curbsight.signs.reading import WARNING_THRESHOLD


def test_confident_first_view_leaves_the_second_unread():
    second_view = split_panels("NO STOPPING")
    views = iter([split_panels("NO PARKING"), second_view])

    select_reading(views)

    assert next(views) == second_view


def test_confident_second_view_replaces_a_doubtful_first():
    views = map(split_panels, ["NO PARKING\n4PM -\nTUESDAY", "NO PARKING\n4PM - 6PM\nTUESDAY"])

    assert select_reading(views).confidence >= WARNING_THRESHOLD


def test_second_view_that_misses_the_doubtful_sign_is_rejected():
    views = map(split_panels, ["2 HR PARKING\n\nNO PARKING\n4PM -\nTUESDAY", "2 HR PARKING"])

    assert select_reading(views).confidence < WARNING_THRESHOLD
