from datetime import timedelta
from uuid import uuid4

import pytest

from curbsight.subscriptions.errors import (
    InvalidReceiptError,
    PurchasePendingError,
    StoreUnavailableError,
)
from curbsight.subscriptions.purchase import Plan, Purchase, SubscriptionStatus
from tests.subscriptions.mocks.google_play import build_line_item


@pytest.fixture
def verifier(google_play):
    return google_play.create_verifier()


@pytest.mark.parametrize(
    ("base_plan_id", "expected_plan"), [("monthly", Plan.MONTHLY), ("yearly", Plan.YEARLY)]
)
def test_returns_the_plan_and_period_of_a_purchase(
    google_play, verifier, base_plan_id, expected_plan
):
    subscription = google_play.create_subscription(base_plan_id=base_plan_id)

    assert verifier.fetch_purchase(subscription.token) == Purchase(
        provider_ref=subscription.token,
        plan=expected_plan,
        status=SubscriptionStatus.ACTIVE,
        current_period_end=subscription.expiry_time,
    )


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("ACTIVE", SubscriptionStatus.ACTIVE),
        ("CANCELED", SubscriptionStatus.CANCELED),
        ("IN_GRACE_PERIOD", SubscriptionStatus.PAST_DUE),
        ("ON_HOLD", SubscriptionStatus.PAST_DUE),
        ("PAUSED", SubscriptionStatus.EXPIRED),
        ("EXPIRED", SubscriptionStatus.EXPIRED),
        ("PENDING_PURCHASE_CANCELED", SubscriptionStatus.EXPIRED),
        ("UNSPECIFIED", SubscriptionStatus.EXPIRED),
    ],
)
def test_maps_the_store_state(google_play, verifier, state, expected_status):
    subscription = google_play.create_subscription(state=state)

    assert verifier.fetch_purchase(subscription.token).status is expected_status


def test_a_past_due_period_excludes_the_grace_period(google_play, verifier, clock):
    subscription = google_play.create_subscription(
        state="IN_GRACE_PERIOD", expiry_time=clock() + timedelta(days=3)
    )

    assert verifier.fetch_purchase(subscription.token).current_period_end == clock()


def test_an_unpaid_purchase_is_pending(google_play, verifier):
    subscription = google_play.create_subscription(state="PENDING", expiry_time=None)

    with pytest.raises(PurchasePendingError):
        verifier.fetch_purchase(subscription.token)


def test_keeps_the_old_plan_until_a_deferred_plan_change_is_paid(google_play, verifier, clock):
    line_items = [
        build_line_item("yearly", expiry_time=None),
        build_line_item("monthly", clock() + timedelta(days=1)),
    ]
    subscription = google_play.create_subscription(resource_overrides={"lineItems": line_items})

    assert verifier.fetch_purchase(subscription.token).plan is Plan.MONTHLY


def test_returns_the_new_plan_after_a_deferred_plan_change(google_play, verifier, clock):
    line_items = [
        build_line_item("yearly", clock()),
        build_line_item("monthly", clock() + timedelta(days=30)),
    ]
    subscription = google_play.create_subscription(resource_overrides={"lineItems": line_items})

    assert verifier.fetch_purchase(subscription.token).plan is Plan.MONTHLY


def test_returns_the_obfuscated_account_id_as_the_buyer_id(google_play, verifier):
    buyer_id = uuid4()
    identifiers = {"obfuscatedExternalAccountId": str(buyer_id)}
    subscription = google_play.create_subscription(
        resource_overrides={"externalAccountIdentifiers": identifiers}
    )

    assert verifier.fetch_purchase(subscription.token).buyer_id == buyer_id


def test_acknowledges_a_new_purchase_once(google_play, verifier):
    subscription = google_play.create_subscription()

    verifier.fetch_purchase(subscription.token)
    verifier.fetch_purchase(subscription.token)

    assert subscription.acknowledgement_count == 1


def test_does_not_acknowledge_an_expired_purchase(google_play, verifier):
    subscription = google_play.create_subscription(state="EXPIRED")

    verifier.fetch_purchase(subscription.token)

    assert subscription.acknowledgement_count == 0


def test_a_failed_acknowledgement_is_retryable(google_play, verifier):
    google_play.acknowledgement_error_status = 400

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_purchase(google_play.create_subscription().token)


@pytest.mark.parametrize("fields", [{"product_id": "other"}, {"base_plan_id": "weekly"}])
def test_rejects_an_unknown_product_or_base_plan(google_play, verifier, fields):
    with pytest.raises(InvalidReceiptError, match="lineItems"):
        verifier.fetch_purchase(google_play.create_subscription(**fields).token)


def test_rejects_a_test_purchase_by_default(google_play, verifier):
    subscription = google_play.create_subscription(resource_overrides={"testPurchase": {}})

    with pytest.raises(InvalidReceiptError, match="allow_test_purchases"):
        verifier.fetch_purchase(subscription.token)


def test_accepts_a_test_purchase_when_allowed(google_play):
    subscription = google_play.create_subscription(resource_overrides={"testPurchase": {}})
    verifier = google_play.create_verifier(allow_test_purchases=True)

    assert verifier.fetch_purchase(subscription.token).status is SubscriptionStatus.ACTIVE


@pytest.mark.parametrize(
    "receipt",
    [
        "..",
        "a/b",
        "a?b",
        "a#b",
        "a:cancel",
        "a%2Fb",
        "a\n",
        "é",
        pytest.param("a" * 1001, id="long"),
    ],
)
def test_rejects_a_receipt_that_is_not_a_purchase_token(verifier, receipt):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(receipt)


@pytest.mark.parametrize("error_status", [400, 404, 410])
def test_rejects_a_token_that_the_store_rejects(google_play, verifier, error_status):
    google_play.error_status = error_status

    with pytest.raises(InvalidReceiptError):
        verifier.fetch_purchase("token")


@pytest.mark.parametrize("error_status", [401, 403, 429, 500, 503])
def test_other_api_errors_are_retryable(google_play, verifier, error_status):
    google_play.error_status = error_status

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_purchase("token")
