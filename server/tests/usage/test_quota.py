from datetime import timedelta

import pytest

from tests.support.fakes import EMPTY_READING
from tests.support.photos import list_stored_photos
from tests.support.responses import get_error


def exhaust_quota(account, **fields):
    return [account.create_scan(**fields) for _ in range(3)]


def test_usage_reports_the_scans_left_today(account):
    account.create_scan()

    assert account.get_usage() == {
        "used": 1,
        "limit": 3,
        "remaining": 2,
        "resetsAt": "2027-01-13T00:00:00-05:00",
    }


def test_usage_defaults_to_the_time_zone_of_the_last_scan(account):
    account.create_scan(timezone="America/Denver")

    assert account.get("/usage").json()["resetsAt"] == "2027-01-13T00:00:00-07:00"


def test_usage_refuses_an_unknown_time_zone(account):
    assert get_error(account.get("/usage?timezone=Nowhere")) == (422, "invalid_request", "timezone")


def test_fourth_scan_of_a_free_user_is_refused(account):
    exhaust_quota(account)

    assert get_error(account.upload_scan()) == (402, "quota_exceeded", None)


def test_refused_scan_stores_nothing(account, settings):
    exhaust_quota(account)

    account.upload_scan()

    assert len(account.list_scans()) == len(list_stored_photos(settings)) == 3


def test_fourth_scan_of_a_premium_user_succeeds(premium_account):
    exhaust_quota(premium_account)

    assert premium_account.create_scan()["status"] == "done"


def test_premium_usage_has_no_limit(premium_account):
    usage = premium_account.get_usage()

    assert (usage["limit"], usage["remaining"]) == (None, None)


def test_failed_scan_is_not_counted(account, sign_reader):
    sign_reader.reading = EMPTY_READING

    account.create_scan()

    assert account.get_usage()["remaining"] == 3


@pytest.mark.usefixtures("paused_queue")
def test_scans_in_progress_count_against_the_limit(account):
    exhaust_quota(account)

    assert account.upload_scan().status_code == 402


def test_deleting_a_scan_refunds_nothing(account):
    scans = exhaust_quota(account)

    account.delete(f"/scans/{scans[0]['id']}")

    assert account.upload_scan().status_code == 402


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status"),
    [(timedelta(hours=9, microseconds=-1), 402), (timedelta(hours=9), 200)],
)
def test_quota_resets_at_local_midnight(account, clock, elapsed_time, expected_status):
    exhaust_quota(account)

    clock.now += elapsed_time

    assert account.upload_scan().status_code == expected_status


def test_backdated_scan_counts_today(account, clock):
    account.create_scan(taken_at=clock.now - timedelta(days=1))

    assert account.get_usage()["used"] == 1


def test_scan_counts_on_the_day_that_it_completes(account, clock, paused_queue):
    account.create_scan()
    clock.advance_time(hours=9)

    paused_queue.run_next_scan()

    assert account.get_usage()["used"] == 1


def test_change_of_time_zone_does_not_move_the_day_backwards(account):
    exhaust_quota(account, timezone="Australia/Sydney")

    assert account.upload_scan(timezone="Pacific/Honolulu").status_code == 402
