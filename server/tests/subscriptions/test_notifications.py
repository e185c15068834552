from dataclasses import replace
from datetime import timedelta

import pytest

from tests.subscriptions.api import (
    buy_from_app_store,
    get_subscription,
    get_tier,
    post_notification,
)
from tests.subscriptions.mocks.app_store import STATUS_BILLING_RETRY, MockAppStore


@pytest.fixture
def subscription(account, app_store):
    return buy_from_app_store(account, app_store)


def test_a_renewal_extends_the_period(client, account, app_store, subscription):
    subscription.expires_date += timedelta(days=30)

    post_notification(client, app_store.sign_notification("DID_RENEW", subscription))

    assert get_subscription(account).current_period_end == subscription.expires_date


def test_a_billing_failure_sets_the_status_to_past_due(client, account, app_store, subscription):
    subscription.status = STATUS_BILLING_RETRY

    post_notification(client, app_store.sign_notification("DID_FAIL_TO_RENEW", subscription))

    assert get_subscription(account).status == "past_due"


def test_a_cancellation_sets_the_status_to_canceled(client, account, app_store, subscription):
    subscription.auto_renew_status = 0

    post_notification(
        client, app_store.sign_notification("DID_CHANGE_RENEWAL_STATUS", subscription)
    )

    assert get_subscription(account).status == "canceled"


def test_a_refund_ends_premium_immediately(client, account, app_store, subscription):
    app_store.refund_subscription(subscription)

    post_notification(client, app_store.sign_notification("REFUND", subscription))

    assert get_tier(account) == "free"


def test_a_renewal_delivered_after_a_refund_grants_no_premium(
    client, account, app_store, subscription
):
    delayed_renewal = app_store.sign_notification("DID_RENEW", subscription)
    app_store.refund_subscription(subscription)
    post_notification(client, app_store.sign_notification("REFUND", subscription))

    post_notification(client, delayed_renewal).raise_for_status()

    assert get_tier(account) == "free"


def test_a_refund_of_an_earlier_period_keeps_premium(
    client, account, app_store, subscription, clock
):
    earlier_period = replace(subscription, expires_date=clock(), revocation_date=clock())
    notification = app_store.sign_notification("REFUND", earlier_period)

    post_notification(client, notification).raise_for_status()

    assert get_tier(account) == "premium"


def test_a_notification_without_a_transaction_is_acknowledged(client, app_store):
    assert post_notification(client, app_store.sign_notification("TEST")).status_code == 204


def test_a_notification_for_an_unredeemed_subscription_is_acknowledged(client, app_store):
    notification = app_store.sign_notification("SUBSCRIBED", app_store.create_subscription())

    assert post_notification(client, notification).status_code == 204


def test_a_notification_with_an_untrusted_signature_is_rejected(client, tmp_path_factory, clock):
    untrusted_store = MockAppStore(tmp_path_factory.mktemp("untrusted"), clock)

    assert post_notification(client, untrusted_store.sign_notification("TEST")).status_code == 400


def test_an_api_outage_makes_the_app_store_retry(client, app_store, subscription):
    app_store.error_status = 500

    response = post_notification(client, app_store.sign_notification("DID_RENEW", subscription))

    assert response.status_code == 503
