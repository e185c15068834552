from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

from sqlalchemy import text

from curbsight.scans.retention import purge_expired_scans
from curbsight.subscriptions.refresh import refresh_due_subscriptions
from tests.subscriptions.api import buy_from_google_play, get_tier
from tests.support.servers import wait_until
from tests.support.tables import copy_scan


def test_an_upgrade_clears_the_expiry_of_existing_scans(account, google_play, clock):
    account.create_scan()

    buy_from_google_play(account, google_play)
    clock.advance_time(days=8)

    assert len(account.list_scans()) == 1


def test_an_upgrade_does_not_affect_another_users_scans(account, sign_in, google_play, clock):
    account.create_scan()

    buy_from_google_play(sign_in("other@example.com"), google_play)
    clock.advance_time(days=8)

    assert account.list_scans() == []


def test_an_expired_receipt_does_not_clear_the_expiry(account, google_play, clock):
    account.create_scan()

    buy_from_google_play(account, google_play, state="EXPIRED")
    clock.advance_time(days=8)

    assert account.list_scans() == []


def test_a_recovered_payment_clears_the_expiry(services, account, google_play, clock):
    subscription = buy_from_google_play(account, google_play, state="ON_HOLD", expiry_time=clock())
    account.create_scan()
    subscription.state = "ACTIVE"
    subscription.expiry_time += timedelta(days=30)
    clock.advance_time(days=1)

    refresh_due_subscriptions(services)
    clock.advance_time(days=8)

    assert len(account.list_scans()) == 1


def test_a_downgrade_sets_no_expiry_on_existing_scans(services, account, google_play, clock):
    subscription = buy_from_google_play(account, google_play)
    account.create_scan()
    subscription.state = "EXPIRED"
    clock.advance_time(days=1)

    refresh_due_subscriptions(services)
    clock.advance_time(days=8)

    assert len(account.list_scans()) == 1


def test_an_upgrade_during_the_purge_does_not_deadlock(
    services, engine, account, sign_in, google_play, clock
):
    account.create_scan()
    clock.advance_time(days=8)
    # In a small table, MySQL uses no secondary index.
    copy_scan(engine, sign_in("other@example.com").create_scan()["id"], copy_count=100)

    def start_upgrade(_photo_path):
        executor.submit(buy_from_google_play, account, google_play)
        wait_until(lambda: is_updating_scans(services))

    with (
        ThreadPoolExecutor() as executor,
        patch.object(services.photo_store, "delete_photo", start_upgrade),
    ):
        purge_expired_scans(services)

    assert get_tier(account) == "premium"


def is_updating_scans(services):
    query = text(
        "SELECT COUNT(*) FROM information_schema.processlist "
        "WHERE db = DATABASE() AND info LIKE 'UPDATE scans %'"
    )
    with services.session_factory() as session:
        return session.scalar(query) > 0
