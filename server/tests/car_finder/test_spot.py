from datetime import timedelta

from tests.support.account import LOCATION
from tests.support.fakes import EMPTY_READING


def get_spot(account):
    return account.get("/spot").json()["spot"]


def test_scan_with_a_location_saves_the_spot(account):
    scan = account.create_scan(**LOCATION)

    assert get_spot(account) == {
        **LOCATION,
        "scanId": scan["id"],
        "parkedAt": "2027-01-12T15:00:00-05:00",
        "timezone": "America/New_York",
        "verdict": "yes_limited",
        "parkUntil": "2027-01-12T17:00:00-05:00",
        "moveReason": "time_limit",
        "hasNewerScanWithoutLocation": False,
    }


def test_scan_without_a_location_saves_no_spot(account):
    account.create_scan()

    assert get_spot(account) is None


def test_zero_coordinates_are_a_location(account):
    scan = account.create_scan(lat=0, lng=0)

    assert get_spot(account)["scanId"] == scan["id"]


def test_failed_scan_saves_no_spot(account, sign_reader):
    sign_reader.reading = EMPTY_READING

    account.create_scan(**LOCATION)

    assert get_spot(account) is None


def test_older_pending_scan_does_not_replace_the_spot(account, clock):
    newer_scan = account.create_scan(**LOCATION)

    account.create_scan(taken_at=clock.now - timedelta(hours=1), **LOCATION)

    assert get_spot(account)["scanId"] == newer_scan["id"]


def test_spot_reports_a_newer_scan_without_a_location(account, clock):
    account.create_scan(**LOCATION)
    clock.advance_time(hours=1)

    account.create_scan()

    assert get_spot(account)["hasNewerScanWithoutLocation"] is True


def test_spot_expires_with_its_scan(account, clock):
    account.create_scan(**LOCATION)

    clock.advance_time(days=7)

    assert get_spot(account) is None
