import pytest

from dev.fake_receipt_verifier import create_fake_store_verifiers
from tests.subscriptions.api import get_subscription, get_tier, redeem_receipt
from tests.support.responses import get_error


@pytest.fixture
def store_verifiers(clock):
    return create_fake_store_verifiers(clock)


@pytest.mark.parametrize(
    ("store", "plan", "status", "expected_tier"),
    [
        ("app_store", "monthly", "active", "premium"),
        ("app_store", "yearly", "canceled", "premium"),
        ("google_play", "monthly", "past_due", "premium"),
        ("google_play", "yearly", "expired", "free"),
    ],
)
def test_a_receipt_creates_the_state_that_it_names(account, store, plan, status, expected_tier):
    redeem_receipt(account, store, f"fake:{plan}:{status}:purchase-1")

    summary = get_subscription(account)
    assert (summary.plan, summary.status, get_tier(account)) == (plan, status, expected_tier)


def test_a_repeated_purchase_id_changes_the_same_subscription(account):
    redeem_receipt(account, "app_store", "fake:monthly:active:purchase-1")
    redeem_receipt(account, "app_store", "fake:monthly:past_due:purchase-1")

    assert get_subscription(account).status == "past_due"


def test_a_malformed_receipt_is_rejected(account):
    response = redeem_receipt(account, "app_store", "fake:weekly:active:purchase-1")

    assert get_error(response) == (400, "invalid_receipt", None)
