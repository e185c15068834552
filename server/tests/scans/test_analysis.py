from dataclasses import replace
from datetime import UTC, timedelta

import pytest

from curbsight.scans.analysis import analyze_scan
from curbsight.signs.panel import Box
from curbsight.signs.reading import UnreadPanel
from curbsight.signs.rule import Rule, RuleKind, Side
from tests.support.fakes import EMPTY_READING, TWO_HOUR_RULE, FakeSignReader, raise_reader_error
from tests.support.photos import list_stored_photos


def test_upload_returns_the_verdict(account):
    response = account.upload_scan()

    scan = response.json()
    assert response.status_code == 200
    assert (scan["status"], scan["verdict"]) == ("done", "yes_limited")
    assert (scan["parkUntil"], scan["moveReason"]) == ("2027-01-12T17:00:00-05:00", "time_limit")


def test_times_carry_the_offset_of_the_scan_time_zone(account, clock):
    scan = account.create_scan(taken_at=clock.now.astimezone(UTC), timezone="America/Los_Angeles")

    assert scan["takenAt"] == "2027-01-12T12:00:00-08:00"
    assert scan["sides"][0]["parkUntil"] == "2027-01-12T14:00:00-08:00"
    assert scan["sides"][0]["schedule"][0]["start"] == "2027-01-12T00:00:00-08:00"


def test_pending_scan_is_evaluated_at_the_time_it_was_taken(account, clock):
    scan = account.create_scan(taken_at=clock.now - timedelta(hours=5))

    assert scan["parkUntil"] == "2027-01-12T12:00:00-05:00"


def test_rules_keep_their_order_and_state(account, sign_reader):
    evening_rule = Rule(kind=RuleKind.NO_PARKING, start_minute=16 * 60, end_minute=18 * 60)
    sign_reader.set_rules(evening_rule, TWO_HOUR_RULE)

    rules = account.create_scan()["rules"]

    assert [(rule["kind"], rule["activeNow"], rule["nextStart"]) for rule in rules] == [
        ("no_parking", False, "2027-01-12T16:00:00-05:00"),
        ("time_limit", True, None),
    ]


def test_prohibition_reports_when_parking_is_allowed(account, sign_reader):
    sign_reader.set_rules(Rule(kind=RuleKind.NO_PARKING, start_minute=14 * 60, end_minute=16 * 60))

    assert account.create_scan()["allowedFrom"] == "2027-01-12T16:00:00-05:00"


def test_limit_that_outlasts_its_window_reports_the_extended_deadline(account, clock):
    clock.advance_time(hours=2)

    assert account.create_scan()["extendedParkUntil"] == "2027-01-13T10:00:00-05:00"


def test_side_without_a_sign_is_reported(account, sign_reader):
    sign_reader.set_rules(replace(TWO_HOUR_RULE, side=Side.LEFT))

    assert account.create_scan()["unsignedSide"] == "right"


def test_unread_panel_is_listed(account, sign_reader):
    panel = UnreadPanel("EXCEPT", Box(x=0.1, y=0.2, width=0.3, height=0.4))
    sign_reader.reading = replace(sign_reader.reading, unread_panels=(panel,))

    assert account.create_scan()["unreadPanels"] == [
        {"rawText": "EXCEPT", "box": {"x": 0.1, "y": 0.2, "width": 0.3, "height": 0.4}}
    ]


@pytest.mark.parametrize(("confidence", "expected"), [(0.3, True), (0.59, True), (0.6, False)])
def test_low_confidence_verdict_is_flagged(account, sign_reader, confidence, expected):
    sign_reader.reading = replace(sign_reader.reading, confidence=confidence)

    assert account.create_scan()["isLowConfidence"] is expected


def test_very_low_confidence_fails_the_scan(account, sign_reader):
    sign_reader.reading = replace(sign_reader.reading, confidence=0.29)

    scan = account.create_scan()

    assert (scan["status"], scan["verdict"], scan["rules"]) == ("failed", None, [])


def test_photo_without_rules_fails_as_unreadable(account, sign_reader):
    sign_reader.reading = EMPTY_READING

    assert account.create_scan()["failureReason"] == "unreadable"


def test_reader_exception_fails_the_scan_as_a_server_error(account, sign_reader):
    sign_reader.on_read = raise_reader_error

    assert account.create_scan()["failureReason"] == "server_error"


def test_late_result_answers_202_and_can_be_polled(account, paused_queue):
    response = account.upload_scan()
    paused_queue.run_next_scan()

    assert (response.status_code, response.json()["status"]) == (202, "analyzing")
    assert account.get_scan(response.json()["id"])["status"] == "done"


def test_duplicate_message_does_not_read_the_photo_again(account, paused_queue, sign_reader):
    account.upload_scan()
    paused_queue.messages *= 2

    paused_queue.run_next_scan()
    paused_queue.run_next_scan()

    assert len(sign_reader.photos) == 1


def test_duplicate_message_does_not_start_a_parallel_reading(account, paused_queue, sign_reader):
    account.upload_scan()
    paused_queue.messages *= 2
    sign_reader.on_read = paused_queue.run_next_scan

    paused_queue.run_next_scan()

    assert len(sign_reader.photos) == 1


def test_two_workers_that_read_one_scan_store_it_once(account, services, paused_queue, sign_reader):
    account.upload_scan()
    [(scan_id, _attempt_index)] = paused_queue.messages
    sign_reader.on_read = lambda: analyze_scan(services, FakeSignReader(), scan_id, attempt_index=1)

    paused_queue.run_next_scan()

    assert account.get_usage()["used"] == 1
    assert len(account.get_scan(scan_id)["rules"]) == 1


def test_scan_deleted_while_it_is_read_stays_deleted(account, settings, paused_queue, sign_reader):
    scan = account.create_scan()
    sign_reader.on_read = lambda: account.delete(f"/scans/{scan['id']}")

    paused_queue.run_next_scan()

    assert account.list_scans() == []
    assert list_stored_photos(settings) == []


def test_reading_of_a_replaced_photo_is_discarded(account, paused_queue, sign_reader):
    scan_id = account.create_scan()["id"]

    def replace_photo():
        account.delete(f"/scans/{scan_id}")
        account.upload_scan(scan_id=scan_id)

    sign_reader.on_read = replace_photo
    paused_queue.run_next_scan()

    assert account.get_scan(scan_id)["status"] == "analyzing"
