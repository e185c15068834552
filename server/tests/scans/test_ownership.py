import pytest

from tests.support.account import LOCATION
from tests.support.responses import get_error

NOT_FOUND = (404, "not_found", None)


@pytest.fixture(autouse=True)
def other_user_scan(sign_in):
    return sign_in("other@example.com").create_scan(**LOCATION)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("DELETE", ""),
        ("GET", "/photo"),
        ("GET", "/thumbnail"),
        ("DELETE", "/reminder"),
    ],
)
def test_scan_of_another_user_is_not_found(account, other_user_scan, method, suffix):
    response = account.send_request(method, f"/scans/{other_user_scan['id']}{suffix}")

    assert get_error(response) == NOT_FOUND


def test_reminder_cannot_be_set_on_a_scan_of_another_user(account, other_user_scan):
    assert get_error(account.save_reminder(other_user_scan)) == NOT_FOUND


def test_upload_cannot_reuse_a_scan_id_of_another_user(account, other_user_scan):
    assert get_error(account.upload_scan(scan_id=other_user_scan["id"])) == NOT_FOUND


def test_history_omits_the_scans_of_another_user(account):
    assert account.list_scans() == []


def test_spot_of_another_user_is_not_returned(account):
    assert account.get("/spot").json() == {"spot": None}


def test_usage_omits_the_scans_of_another_user(account):
    assert account.get_usage()["used"] == 0
