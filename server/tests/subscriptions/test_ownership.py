from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from curbsight.subscriptions.models import Subscription
from tests.subscriptions.api import (
    buy_from_app_store,
    buy_from_google_play,
    get_tier,
    redeem_receipt,
)
from tests.support.responses import get_error

PARALLEL_REQUEST_COUNT = 6


@pytest.fixture
def other_account(sign_in):
    return sign_in("other@example.com")


def list_provider_refs(session_factory):
    with session_factory() as session:
        return session.scalars(select(Subscription.provider_ref)).all()


def redeem_in_parallel(accounts, token):
    with ThreadPoolExecutor(len(accounts)) as executor:
        responses = executor.map(
            lambda account: redeem_receipt(account, "google_play", token), accounts
        )
    return sorted(response.status_code for response in responses)


def test_a_second_account_cannot_redeem_the_same_receipt(account, other_account, google_play):
    subscription = buy_from_google_play(account, google_play)

    response = redeem_receipt(other_account, "google_play", subscription.token)

    assert get_error(response) == (409, "receipt_in_use", None)
    assert (get_tier(account), get_tier(other_account)) == ("premium", "free")


def test_one_of_several_parallel_accounts_redeems_a_receipt(sign_in, google_play):
    accounts = [sign_in(f"driver{index}@example.com") for index in range(PARALLEL_REQUEST_COUNT)]

    status_codes = redeem_in_parallel(accounts, google_play.create_subscription().token)

    assert status_codes == [200] + [409] * (PARALLEL_REQUEST_COUNT - 1)


def test_parallel_retries_by_one_account_all_succeed(account, google_play):
    token = google_play.create_subscription().token

    status_codes = redeem_in_parallel([account] * PARALLEL_REQUEST_COUNT, token)

    assert status_codes == [200] * PARALLEL_REQUEST_COUNT


def test_tokens_that_differ_in_case_are_different_subscriptions(
    account, other_account, google_play
):
    buy_from_google_play(account, google_play, token="a" * 1000)
    buy_from_google_play(other_account, google_play, token="a" * 999 + "A")

    assert (get_tier(account), get_tier(other_account)) == ("premium", "premium")


def test_only_the_buyer_can_redeem_a_receipt_that_names_one(account, other_account, app_store):
    subscription = app_store.create_subscription(app_account_token=account.id)

    response = redeem_receipt(other_account, "app_store", app_store.sign_transaction(subscription))

    assert get_error(response) == (409, "receipt_in_use", None)


def test_a_subscription_moves_to_the_account_that_buys_it_again(account, other_account, app_store):
    subscription = buy_from_app_store(account, app_store, app_account_token=account.id)
    subscription.app_account_token = other_account.id

    redeem_receipt(other_account, "app_store", app_store.sign_transaction(subscription))

    assert (get_tier(account), get_tier(other_account)) == ("free", "premium")


def test_deleting_the_account_deletes_its_subscription(account, google_play, session_factory):
    buy_from_google_play(account, google_play)

    account.delete("/me")

    assert list_provider_refs(session_factory) == []


def test_another_account_can_restore_after_the_buyer_is_deleted(account, other_account, app_store):
    subscription = buy_from_app_store(account, app_store, app_account_token=account.id)
    account.delete("/me")

    redeem_receipt(other_account, "app_store", app_store.sign_transaction(subscription))

    assert get_tier(other_account) == "premium"


def test_a_plan_change_deletes_the_replaced_subscription(account, google_play, session_factory):
    old_subscription = buy_from_google_play(account, google_play)

    new_subscription = buy_from_google_play(
        account, google_play, resource_overrides={"linkedPurchaseToken": old_subscription.token}
    )

    assert list_provider_refs(session_factory) == [new_subscription.token]


def test_an_unpaid_plan_change_keeps_the_current_subscription(account, google_play):
    subscription = buy_from_google_play(account, google_play)

    buy_from_google_play(
        account,
        google_play,
        state="PENDING_PURCHASE_CANCELED",
        resource_overrides={"linkedPurchaseToken": subscription.token},
    )

    assert get_tier(account) == "premium"
