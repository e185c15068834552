import pytest

from curbsight.signs.rule import Rule, RuleKind, Side
from tests.support.responses import get_error


@pytest.fixture
def scan(account):
    """A scan at 15:00 that allows parking until 17:00."""
    return account.create_scan()


def create_street_cleaning_scan(account, sign_reader, start_hour):
    sign_reader.set_rules(
        Rule(kind=RuleKind.STREET_CLEANING, start_minute=start_hour * 60, end_minute=12 * 60)
    )
    return account.create_scan()


def get_reminder_state(account, scan):
    return account.get_scan(scan["id"])["reminder"]["state"]


@pytest.mark.parametrize(
    ("lead_minutes", "expected_time"), [(5, "16:55"), (10, "16:50"), (15, "16:45"), (30, "16:30")]
)
def test_reminder_fires_its_lead_time_before_the_deadline(
    account, scan, lead_minutes, expected_time
):
    reminder = account.save_reminder(scan, leadMinutes=lead_minutes).json()

    assert reminder["fireAt"] == f"2027-01-12T{expected_time}:00-05:00"


def test_history_shows_the_reminder(account, scan):
    reminder = account.save_reminder(scan).json()

    assert account.list_scans()[0]["reminder"] == reminder


def test_new_reminder_replaces_the_old_one(account, scan):
    account.save_reminder(scan)

    account.save_reminder(scan, leadMinutes=30, localNotificationId="second")

    reminder = account.get_scan(scan["id"])["reminder"]
    assert (reminder["leadMinutes"], reminder["localNotificationId"]) == (30, "second")


def test_reminder_one_minute_from_now_is_accepted(account, clock, scan):
    clock.advance_time(hours=1, minutes=44)

    assert account.save_reminder(scan).status_code == 200


def test_reminder_less_than_one_minute_from_now_is_refused(account, clock, scan):
    clock.advance_time(hours=1, minutes=44, seconds=1)

    assert get_error(account.save_reminder(scan)) == (422, "reminder_too_late", "leadMinutes")


def test_unsupported_lead_time_is_refused(account, scan):
    response = account.save_reminder(scan, leadMinutes=7)

    assert get_error(response) == (422, "invalid_request", "leadMinutes")


def test_deadline_can_be_shortened_to_the_paid_time(account, scan):
    reminder = account.save_reminder(scan, deadline="2027-01-12T21:00:00Z").json()

    assert reminder["fireAt"] == "2027-01-12T15:45:00-05:00"


@pytest.mark.parametrize(
    ("deadline", "expected_status"),
    [("2027-01-19T15:00:00-05:00", 200), ("2027-01-19T15:01:00-05:00", 422)],
)
def test_permanent_meter_accepts_a_paid_time_of_up_to_seven_days(
    account, sign_reader, deadline, expected_status
):
    sign_reader.set_rules(Rule(kind=RuleKind.METER))

    response = account.save_reminder(account.create_scan(), deadline=deadline)

    assert response.status_code == expected_status


def test_deadline_after_the_scan_deadline_is_refused(account, scan):
    response = account.save_reminder(scan, deadline="2027-01-12T17:01:00-05:00")

    assert get_error(response) == (422, "invalid_request", "deadline")


def test_extended_deadline_is_accepted(account, clock):
    clock.advance_time(hours=2)
    scan = account.create_scan()

    assert account.save_reminder(scan, deadline=scan["extendedParkUntil"]).status_code == 200


def test_deadline_of_the_permitted_side_is_accepted(account, sign_reader):
    sign_reader.set_rules(
        Rule(kind=RuleKind.NO_STOPPING, side=Side.LEFT),
        Rule(kind=RuleKind.TIME_LIMIT, side=Side.RIGHT, max_minutes=60),
    )
    scan = account.create_scan()

    assert account.save_reminder(scan, deadline=scan["sides"][1]["parkUntil"]).status_code == 200


def test_morning_deadline_can_have_its_reminder_on_the_evening_before(account, sign_reader):
    scan = create_street_cleaning_scan(account, sign_reader, start_hour=8)

    reminder = account.save_reminder(scan, leadMinutes=12 * 60).json()

    assert reminder["fireAt"] == "2027-01-12T20:00:00-05:00"


def test_deadline_after_09_00_has_no_evening_reminder(account, sign_reader):
    scan = create_street_cleaning_scan(account, sign_reader, start_hour=10)

    response = account.save_reminder(scan, leadMinutes=14 * 60)

    assert get_error(response) == (422, "invalid_request", "leadMinutes")


def test_reminder_is_fired_at_its_fire_time(account, clock, scan):
    account.save_reminder(scan)

    clock.advance_time(hours=1, minutes=45)

    assert get_reminder_state(account, scan) == "fired"


def test_reminder_can_be_canceled(account, scan):
    account.save_reminder(scan)

    account.delete(f"/scans/{scan['id']}/reminder")

    assert get_reminder_state(account, scan) == "canceled"


def test_canceled_reminder_can_be_set_again(account, scan):
    account.save_reminder(scan)
    account.delete(f"/scans/{scan['id']}/reminder")

    account.save_reminder(scan)

    assert get_reminder_state(account, scan) == "scheduled"


def test_canceling_without_a_reminder_succeeds(account, scan):
    assert account.delete(f"/scans/{scan['id']}/reminder").status_code == 204
