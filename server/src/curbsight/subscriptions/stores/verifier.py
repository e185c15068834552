"""The interfaces through which the server fetches a purchase from a store."""

from typing import Protocol

from curbsight.subscriptions.purchase import Purchase


class ReceiptVerifier(Protocol):
    """One store's view of its subscriptions.

    A receipt only identifies a subscription. Its state always comes from `fetch_purchase`, so a
    receipt that was issued before a refund cannot restore premium.

    Both methods raise the errors of `curbsight.subscriptions.errors`.
    """

    def verify_receipt(self, receipt: str) -> str:
        """Return the `provider_ref` of the subscription that `receipt` identifies."""
        ...

    def fetch_purchase(self, provider_ref: str) -> Purchase:
        """Return the current state of the subscription from the store."""
        ...


class NotificationVerifier(Protocol):
    def verify_notification(self, signed_payload: str) -> str | None:
        """Return the `provider_ref` of the changed subscription, or None if there is none."""
        ...
