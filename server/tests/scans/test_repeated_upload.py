import pytest

from tests.support.fakes import EMPTY_READING, raise_reader_error
from tests.support.photos import list_stored_photos


@pytest.fixture
def server_error_scan_id(account, sign_reader):
    sign_reader.on_read = raise_reader_error
    scan_id = account.create_scan()["id"]
    sign_reader.on_read = lambda: None
    return scan_id


def test_repeat_returns_the_same_scan(account):
    scan = account.create_scan()

    assert account.create_scan(scan_id=scan["id"]) == scan


def test_resent_pending_scan_consumes_the_quota_once(account):
    scan = account.create_scan()

    account.create_scan(scan_id=scan["id"])

    assert account.get_usage()["used"] == 1


def test_repeat_succeeds_with_no_scans_left(account):
    scans = [account.create_scan() for _ in range(3)]

    assert account.upload_scan(scan_id=scans[-1]["id"]).status_code == 200


def test_repeat_of_a_queued_scan_is_not_queued_again(account, paused_queue):
    scan = account.create_scan()

    account.create_scan(scan_id=scan["id"])

    assert len(paused_queue.messages) == 1


def test_repeat_of_an_unreadable_scan_is_not_read_again(account, sign_reader):
    sign_reader.reading = EMPTY_READING
    scan = account.create_scan()

    account.create_scan(scan_id=scan["id"])

    assert len(sign_reader.photos) == 1


def test_repeat_of_an_expired_scan_returns_its_verdict(account, clock):
    scan = account.create_scan()
    clock.advance_time(days=8)

    assert account.create_scan(scan_id=scan["id"]) == scan


def test_repeat_after_a_server_error_is_read_again(account, server_error_scan_id):
    scan = account.create_scan(scan_id=server_error_scan_id)

    assert (scan["status"], scan["failureReason"]) == ("done", None)


def test_repeat_after_a_server_error_keeps_one_photo(account, settings, server_error_scan_id):
    account.create_scan(scan_id=server_error_scan_id)

    assert len(list_stored_photos(settings)) == 1


def test_repeat_after_a_server_error_cannot_exceed_the_quota(account, server_error_scan_id):
    for _ in range(3):
        account.create_scan()

    assert account.upload_scan(scan_id=server_error_scan_id).status_code == 402
