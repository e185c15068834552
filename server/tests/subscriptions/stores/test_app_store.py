from uuid import uuid4

import pytest
from jose import jwt

from curbsight.subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from curbsight.subscriptions.purchase import Plan, Purchase, SubscriptionStatus
from tests.subscriptions.mocks.app_store import (
    BUNDLE_ID,
    STATUS_ACTIVE,
    STATUS_BILLING_GRACE_PERIOD,
    STATUS_BILLING_RETRY,
    STATUS_EXPIRED,
    STATUS_REVOKED,
)


def fetch_purchase(app_store, subscription, **setting_overrides):
    verifier = app_store.create_verifier(**setting_overrides)
    provider_ref = verifier.verify_receipt(app_store.sign_transaction(subscription))
    return verifier.fetch_purchase(provider_ref)


@pytest.mark.parametrize(
    ("product_id", "expected_plan"),
    [("premium.monthly", Plan.MONTHLY), ("premium.yearly", Plan.YEARLY)],
)
def test_returns_the_plan_and_period_of_a_purchase(app_store, product_id, expected_plan):
    subscription = app_store.create_subscription(product_id=product_id)

    assert fetch_purchase(app_store, subscription) == Purchase(
        provider_ref=f"Production:{subscription.original_transaction_id}",
        plan=expected_plan,
        status=SubscriptionStatus.ACTIVE,
        current_period_end=subscription.expires_date,
    )


@pytest.mark.parametrize(
    ("status", "auto_renew_status", "expected_status"),
    [
        (STATUS_ACTIVE, 1, SubscriptionStatus.ACTIVE),
        (STATUS_ACTIVE, 0, SubscriptionStatus.CANCELED),
        (STATUS_BILLING_RETRY, 1, SubscriptionStatus.PAST_DUE),
        (STATUS_BILLING_GRACE_PERIOD, 1, SubscriptionStatus.PAST_DUE),
        (STATUS_EXPIRED, 0, SubscriptionStatus.EXPIRED),
        (STATUS_REVOKED, 1, SubscriptionStatus.EXPIRED),
    ],
)
def test_maps_the_store_status(app_store, status, auto_renew_status, expected_status):
    subscription = app_store.create_subscription(status=status, auto_renew_status=auto_renew_status)

    assert fetch_purchase(app_store, subscription).status is expected_status


def test_a_refunded_period_ends_at_the_revocation_date(app_store):
    subscription = app_store.create_subscription()
    app_store.refund_subscription(subscription)

    purchase = fetch_purchase(app_store, subscription)

    assert purchase.current_period_end == subscription.revocation_date


def test_returns_the_app_account_token_as_the_buyer_id(app_store):
    subscription = app_store.create_subscription(app_account_token=uuid4())

    assert fetch_purchase(app_store, subscription).buyer_id == subscription.app_account_token


def test_ignores_the_customers_other_subscriptions(app_store):
    app_store.create_subscription(status=STATUS_ACTIVE)
    subscription = app_store.create_subscription(status=STATUS_EXPIRED)

    assert fetch_purchase(app_store, subscription).status is SubscriptionStatus.EXPIRED


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"bundle_id": "com.example.other"}, "bundleId"),
        ({"product_id": "other.monthly"}, "productId"),
        ({"environment": "Sandbox"}, "allow_test_purchases"),
    ],
)
def test_rejects_a_receipt_that_does_not_match_the_settings(app_store, fields, expected_message):
    receipt = app_store.sign_transaction(app_store.create_subscription(**fields))

    with pytest.raises(InvalidReceiptError, match=expected_message):
        app_store.create_verifier().verify_receipt(receipt)


def test_rejects_a_transaction_id_that_the_store_does_not_list(app_store):
    with pytest.raises(InvalidReceiptError, match="originalTransactionId"):
        app_store.create_verifier().fetch_purchase("Production:1")


@pytest.mark.parametrize(
    ("environment", "expected_host"),
    [("Production", "api.storekit.apple.com"), ("Sandbox", "api.storekit-sandbox.apple.com")],
)
def test_requests_the_status_from_the_receipts_environment(app_store, environment, expected_host):
    subscription = app_store.create_subscription(environment=environment)

    fetch_purchase(app_store, subscription, allow_test_purchases=True)

    assert [request.url for request in app_store.requests] == [
        f"https://{expected_host}/inApps/v1/subscriptions/{subscription.original_transaction_id}"
    ]


def test_authorizes_the_request_with_the_api_key(app_store, clock):
    fetch_purchase(app_store, app_store.create_subscription())

    token = app_store.requests[0].headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(
        token,
        app_store.api_key.public_key(),
        algorithms=["ES256"],
        options={"verify_aud": False, "verify_exp": False},
    )
    assert jwt.get_unverified_header(token) == {"alg": "ES256", "kid": "test-key", "typ": "JWT"}
    assert claims == {
        "iss": "test-issuer",
        "aud": "appstoreconnect-v1",
        "bid": BUNDLE_ID,
        "iat": clock().timestamp(),
        "exp": clock().timestamp() + 300,
    }


@pytest.mark.parametrize("error_status", [401, 404, 429, 500])
def test_an_api_error_does_not_invalidate_a_signed_receipt(app_store, error_status):
    app_store.error_status = error_status

    with pytest.raises(StoreUnavailableError, match=str(error_status)):
        fetch_purchase(app_store, app_store.create_subscription())
