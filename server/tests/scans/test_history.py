from datetime import timedelta

from tests.support.photos import list_stored_photos
from tests.support.responses import get_error
from tests.support.tables import count_rows


def list_pages(account, limit):
    pages = [account.get("/scans", params={"limit": limit}).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(account.get("/scans", params={"limit": limit, "cursor": cursor}).json())
    return [[scan["id"] for scan in page["items"]] for page in pages]


def test_new_account_has_an_empty_history(account):
    assert account.get("/scans").json() == {"items": [], "nextCursor": None}


def test_entry_names_the_side_of_its_verdict(account):
    account.create_scan()

    assert account.get("/scans").json()["items"][0]["headlineSide"] == "both"


def test_history_is_ordered_by_the_time_taken(account, clock):
    newer_scan = account.create_scan()
    older_scan = account.create_scan(taken_at=clock.now - timedelta(hours=1))

    assert list_pages(account, limit=1) == [[newer_scan["id"]], [older_scan["id"]]]


def test_pages_list_scans_of_one_instant_exactly_once(premium_account):
    scan_ids = sorted((premium_account.create_scan()["id"] for _ in range(5)), reverse=True)

    assert list_pages(premium_account, limit=2) == [scan_ids[:2], scan_ids[2:4], scan_ids[4:]]


def test_cursor_survives_the_deletion_of_its_scan(account):
    account.create_scan()
    account.create_scan()
    first_page = account.get("/scans", params={"limit": 1}).json()
    account.delete(f"/scans/{first_page['items'][0]['id']}")

    second_page = account.get("/scans", params={"cursor": first_page["nextCursor"]}).json()

    assert len(second_page["items"]) == 1


def test_malformed_cursor_is_refused(account):
    assert get_error(account.get("/scans?cursor=abc")) == (422, "invalid_request", "cursor")


def test_deletion_removes_the_scan_with_its_rules_reminder_and_photo(account, services, settings):
    scan = account.create_scan()
    account.save_reminder(scan).raise_for_status()

    account.delete(f"/scans/{scan['id']}")

    assert count_rows(services).keys() == {"users", "user_sessions", "daily_usage"}
    assert list_stored_photos(settings) == []
