import pytest

from curbsight.subscriptions.purchase import Store
from curbsight.subscriptions.stores.registry import StoreVerifiers
from tests.subscriptions.mocks.app_store import MockAppStore
from tests.subscriptions.mocks.google_play import MockGooglePlay


@pytest.fixture
def app_store(tmp_path, clock):
    return MockAppStore(tmp_path, clock)


@pytest.fixture
def google_play(tmp_path, clock):
    return MockGooglePlay(tmp_path, clock)


@pytest.fixture
def store_verifiers(app_store, google_play):
    """The real verifiers on mock stores, in place of the fake verifier."""
    app_store_verifier = app_store.create_verifier()
    return StoreVerifiers(
        {Store.APP_STORE: app_store_verifier, Store.GOOGLE_PLAY: google_play.create_verifier()},
        app_store_notification_verifier=app_store_verifier,
    )
