"""The verifiers of the configured stores."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from curbsight.clock import Clock
from curbsight.config import Settings
from curbsight.subscriptions.errors import StoreUnavailableError
from curbsight.subscriptions.purchase import Store
from curbsight.subscriptions.stores.app_store import AppStoreVerifier
from curbsight.subscriptions.stores.google_play import GooglePlayVerifier
from curbsight.subscriptions.stores.http import create_http_client
from curbsight.subscriptions.stores.verifier import NotificationVerifier, ReceiptVerifier


@dataclass(frozen=True)
class StoreVerifiers:
    receipt_verifiers: Mapping[Store, ReceiptVerifier] = field(default_factory=dict)
    app_store_notification_verifier: NotificationVerifier | None = None

    def get_receipt_verifier(self, store: Store) -> ReceiptVerifier:
        if store not in self.receipt_verifiers:
            raise StoreUnavailableError(f"Store {store} is not configured.")
        return self.receipt_verifiers[store]

    def get_app_store_notification_verifier(self) -> NotificationVerifier:
        if self.app_store_notification_verifier is None:
            raise StoreUnavailableError("App Store notifications are not configured.")
        return self.app_store_notification_verifier


def create_store_verifiers(settings: Settings, clock: Clock) -> StoreVerifiers:
    receipt_verifiers: dict[Store, ReceiptVerifier] = {}
    app_store_verifier = None
    if settings.app_store:
        app_store_verifier = AppStoreVerifier(settings.app_store, create_http_client(), clock)
        receipt_verifiers[Store.APP_STORE] = app_store_verifier
    if settings.google_play:
        receipt_verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            settings.google_play, create_http_client(), clock
        )
    return StoreVerifiers(receipt_verifiers, app_store_verifier)
