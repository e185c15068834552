"""Changes that are committed while a refresh waits for the store's response."""

import pytest
from sqlalchemy import select

from curbsight.subscriptions.models import Subscription
from curbsight.subscriptions.refresh import refresh_due_subscriptions
from tests.subscriptions.api import buy_from_app_store, get_tier, redeem_receipt


@pytest.fixture
def due_subscription(account, app_store, clock):
    subscription = buy_from_app_store(account, app_store)
    clock.advance_time(days=1)
    return subscription


def test_a_slow_response_does_not_overwrite_a_later_one(
    services, account, app_store, due_subscription, clock
):
    def store_refund():
        clock.advance_time(seconds=1)
        app_store.refund_subscription(due_subscription)
        redeem_receipt(account, "app_store", app_store.sign_transaction(due_subscription))

    app_store.response_hooks.append(store_refund)

    refresh_due_subscriptions(services)

    assert get_tier(account) == "free"


@pytest.mark.usefixtures("due_subscription")
def test_a_refresh_stores_nothing_for_a_deleted_account(services, account, app_store):
    app_store.response_hooks.append(lambda: account.delete("/me"))

    refresh_due_subscriptions(services)

    with services.session_factory() as session:
        assert session.scalar(select(Subscription)) is None
