import pytest

from curbsight.subscriptions.purchase import Store
from curbsight.subscriptions.stores.registry import create_store_verifiers
from tests.subscriptions.api import post_notification, redeem_receipt
from tests.support.responses import get_error


@pytest.fixture
def store_verifiers(settings, clock):
    """The release verifiers for settings that configure no store."""
    return create_store_verifiers(settings, clock)


@pytest.mark.parametrize("store", ["app_store", "google_play"])
def test_an_unconfigured_store_refuses_receipts(account, store):
    response = redeem_receipt(account, store, "fake:monthly:active:1")

    assert get_error(response) == (503, "store_unavailable", None)


def test_an_unconfigured_app_store_refuses_notifications(client, app_store):
    response = post_notification(client, app_store.sign_notification("TEST"))

    assert get_error(response) == (503, "store_unavailable", None)


def test_app_store_settings_enable_its_receipts_and_notifications(settings, clock, app_store):
    settings = settings.model_copy(update={"app_store": app_store.settings})

    verifiers = create_store_verifiers(settings, clock)

    assert list(verifiers.receipt_verifiers) == [Store.APP_STORE]
    assert verifiers.app_store_notification_verifier is not None


def test_google_play_settings_enable_its_receipts(settings, clock, google_play):
    settings = settings.model_copy(update={"google_play": google_play.settings})

    verifiers = create_store_verifiers(settings, clock)

    assert list(verifiers.receipt_verifiers) == [Store.GOOGLE_PLAY]
