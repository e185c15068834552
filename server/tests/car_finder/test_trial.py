from tests.support.account import LOCATION
from tests.support.responses import get_error


def get_access(account):
    return account.get("/me").json()["carFinder"]


def test_trial_does_not_start_without_a_spot(account):
    account.create_scan()

    assert get_access(account) == {"isAvailable": True, "trialEndsAt": None}


def test_trial_ends_thirty_days_after_the_first_spot(account, clock):
    account.create_scan(**LOCATION)
    clock.advance_time(days=29)
    account.create_scan(**LOCATION)

    assert get_access(account) == {"isAvailable": True, "trialEndsAt": "2027-02-11T20:00:00Z"}


def test_spot_is_refused_after_the_trial(account, clock):
    account.create_scan(**LOCATION)

    clock.advance_time(days=30)

    assert get_error(account.get("/spot")) == (402, "trial_ended", None)


def test_deleting_the_first_spot_does_not_restart_the_trial(account, clock):
    scan = account.create_scan(**LOCATION)
    account.delete(f"/scans/{scan['id']}")

    clock.advance_time(days=30)

    assert get_access(account)["isAvailable"] is False


def test_premium_restores_the_car_finder_after_the_trial(account, clock):
    account.create_scan(**LOCATION)
    clock.advance_time(days=30)

    account.buy_premium()

    assert account.get("/spot").status_code == 200
