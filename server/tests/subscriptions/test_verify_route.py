from datetime import timedelta

import pytest

from curbsight.subscriptions.schemas import MAX_RECEIPT_LENGTH, SubscriptionSummary
from tests.subscriptions.api import buy_from_app_store, get_subscription, get_tier, redeem_receipt
from tests.support.responses import get_error


def test_an_app_store_receipt_grants_premium(account, app_store):
    receipt = app_store.sign_transaction(app_store.create_subscription())

    assert redeem_receipt(account, "app_store", receipt).json()["tier"] == "premium"


def test_a_google_play_token_grants_premium(account, google_play):
    token = google_play.create_subscription().token

    assert redeem_receipt(account, "google_play", token).json()["tier"] == "premium"


def test_the_profile_describes_the_subscription(account, app_store):
    subscription = buy_from_app_store(account, app_store, product_id="premium.yearly")

    assert get_subscription(account) == SubscriptionSummary(
        store="app_store",
        plan="yearly",
        status="active",
        current_period_end=subscription.expires_date,
        premium_until=subscription.expires_date + timedelta(days=3),
    )


def test_a_receipt_from_before_a_refund_grants_no_premium(account, app_store):
    subscription = app_store.create_subscription()
    receipt = app_store.sign_transaction(subscription)
    app_store.refund_subscription(subscription)

    assert redeem_receipt(account, "app_store", receipt).json()["tier"] == "free"


@pytest.mark.parametrize("store", ["app_store", "google_play"])
def test_the_real_verifiers_reject_a_development_receipt(account, store):
    response = redeem_receipt(account, store, "fake:monthly:active:1")

    assert get_error(response) == (400, "invalid_receipt", None)
    assert get_tier(account) == "free"


def test_a_pending_purchase_grants_no_premium(account, google_play):
    token = google_play.create_subscription(state="PENDING", expiry_time=None).token

    response = redeem_receipt(account, "google_play", token)

    assert get_error(response) == (409, "purchase_pending", None)
    assert get_tier(account) == "free"


def test_a_store_outage_grants_no_premium(account, app_store):
    receipt = app_store.sign_transaction(app_store.create_subscription())
    app_store.error_status = 500

    response = redeem_receipt(account, "app_store", receipt)

    assert get_error(response) == (503, "store_unavailable", None)
    assert get_tier(account) == "free"


@pytest.mark.parametrize("receipt_length", [0, MAX_RECEIPT_LENGTH + 1])
def test_an_empty_or_oversized_receipt_is_an_invalid_request(account, receipt_length):
    response = redeem_receipt(account, "app_store", "a" * receipt_length)

    assert get_error(response) == (422, "invalid_request", "receipt")


def test_verification_requires_a_session(client, google_play):
    token = google_play.create_subscription().token

    assert redeem_receipt(client, "google_play", token).status_code == 401


def test_receipts_are_rate_limited(account, settings):
    settings.receipt_limit_per_user = "2/hour"

    responses = [redeem_receipt(account, "google_play", "unknown") for _ in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]
