from datetime import timedelta

import pytest

from curbsight.subscriptions.refresh import refresh_due_subscriptions
from tests.subscriptions.api import (
    buy_from_app_store,
    buy_from_google_play,
    get_subscription,
    get_tier,
)


def test_a_renewal_extends_the_period(services, account, google_play, clock):
    subscription = buy_from_google_play(account, google_play)
    clock.now = subscription.expiry_time
    subscription.expiry_time += timedelta(days=30)

    refresh_due_subscriptions(services)

    assert get_subscription(account).current_period_end == subscription.expiry_time


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [("CANCELED", "canceled"), ("IN_GRACE_PERIOD", "past_due"), ("EXPIRED", "expired")],
)
def test_a_state_change_is_stored_within_a_day(
    services, account, google_play, clock, state, expected_status
):
    subscription = buy_from_google_play(account, google_play)
    subscription.state = state
    clock.advance_time(days=1)

    refresh_due_subscriptions(services)

    assert get_subscription(account).status == expected_status


def test_account_hold_grants_no_second_grace_period(services, account, google_play, clock):
    subscription = buy_from_google_play(account, google_play)
    subscription.state = "ON_HOLD"
    subscription.expiry_time += timedelta(days=3)
    clock.now = subscription.expiry_time

    refresh_due_subscriptions(services)

    assert (get_subscription(account).status, get_tier(account)) == ("past_due", "free")


def test_a_refund_is_stored_without_its_notification(services, account, app_store, clock):
    app_store.refund_subscription(buy_from_app_store(account, app_store))
    clock.advance_time(days=1)

    refresh_due_subscriptions(services)

    assert get_tier(account) == "free"


def test_a_subscription_that_is_not_due_is_not_fetched(services, account, google_play, clock):
    buy_from_google_play(account, google_play)
    google_play.purchase_requests.clear()
    clock.advance_time(hours=23)

    refresh_due_subscriptions(services)

    assert google_play.purchase_requests == []


@pytest.mark.parametrize("error_status", [404, 500])
def test_a_failed_refresh_keeps_the_paid_period(
    services, account, google_play, clock, error_status
):
    buy_from_google_play(account, google_play)
    google_play.error_status = error_status
    clock.advance_time(days=1)

    refresh_due_subscriptions(services)

    assert get_tier(account) == "premium"


@pytest.mark.parametrize(
    ("error_status", "expected_request_count"),
    [pytest.param(410, 2, id="invalid token"), pytest.param(503, 1, id="outage")],
)
def test_only_an_outage_postpones_the_stores_other_subscriptions(
    services, account, google_play, clock, error_status, expected_request_count
):
    buy_from_google_play(account, google_play)
    buy_from_google_play(account, google_play)
    google_play.purchase_requests.clear()
    google_play.error_status = error_status
    clock.advance_time(days=1)

    refresh_due_subscriptions(services)

    assert len(google_play.purchase_requests) == expected_request_count


def test_an_outage_of_one_store_does_not_affect_the_other(
    services, account, sign_in, app_store, google_play, clock
):
    buy_from_app_store(sign_in("other@example.com"), app_store)
    buy_from_google_play(account, google_play).state = "CANCELED"
    app_store.error_status = 503
    clock.advance_time(days=1)

    refresh_due_subscriptions(services)

    assert get_subscription(account).status == "canceled"
