"""The App Store: it signs receipts and notifications, and serves subscription statuses."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import httpx2
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from curbsight.subscriptions.settings import AppStoreSettings
from curbsight.subscriptions.stores.app_store import AppStoreVerifier
from tests.subscriptions.mocks.certificate_chain import create_certificate_chain, encode_private_key

BUNDLE_ID = "com.example.curbsight"

STATUS_ACTIVE = 1
STATUS_EXPIRED = 2
STATUS_BILLING_RETRY = 3
STATUS_BILLING_GRACE_PERIOD = 4
STATUS_REVOKED = 5


@dataclass
class AppStoreSubscription:
    original_transaction_id: str
    expires_date: datetime
    status: int = STATUS_ACTIVE
    auto_renew_status: int = 1
    bundle_id: str = BUNDLE_ID
    product_id: str = "premium.monthly"
    environment: str = "Production"
    revocation_date: datetime | None = None
    app_account_token: UUID | None = None


class MockAppStore:
    def __init__(self, key_directory, clock):
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.requests = []
        self.error_status = None
        # Each runs once, after a response is built and before it is returned.
        self.response_hooks = []
        self._clock = clock
        self._chain = create_certificate_chain()
        self._subscriptions = []
        self.settings = self._create_settings(key_directory)

    def create_verifier(self, **setting_overrides):
        settings = self.settings.model_copy(update=setting_overrides)
        client = httpx2.Client(transport=httpx2.MockTransport(self._handle_request))
        return AppStoreVerifier(settings, client, self._clock)

    def create_subscription(self, **fields):
        transaction_id = str(1000 + len(self._subscriptions))
        expires_date = self._clock() + timedelta(days=30)
        self._subscriptions.append(AppStoreSubscription(transaction_id, expires_date, **fields))
        return self._subscriptions[-1]

    def refund_subscription(self, subscription):
        subscription.status = STATUS_REVOKED
        subscription.revocation_date = self._clock()

    def sign_transaction(self, subscription):
        payload = {
            "originalTransactionId": subscription.original_transaction_id,
            "bundleId": subscription.bundle_id,
            "productId": subscription.product_id,
            "environment": subscription.environment,
            "type": "Auto-Renewable Subscription",
            "expiresDate": convert_to_milliseconds(subscription.expires_date),
        }
        if subscription.revocation_date:
            payload["revocationDate"] = convert_to_milliseconds(subscription.revocation_date)
        if subscription.app_account_token:
            payload["appAccountToken"] = str(subscription.app_account_token)
        return self._sign_payload(payload)

    def sign_notification(self, notification_type, subscription=None):
        data = {"bundleId": BUNDLE_ID, "environment": "Production"}
        if subscription:
            data |= self._describe_subscription(subscription)
        return self._sign_payload(
            {"notificationType": notification_type, "notificationUUID": str(uuid4()), "data": data}
        )

    def _create_settings(self, key_directory):
        root_certificate_path = key_directory / "root.cer"
        root_certificate_path.write_bytes(self._chain.root.certificate.public_bytes(Encoding.DER))
        private_key_path = key_directory / "api-key.p8"
        private_key_path.write_text(encode_private_key(self.api_key))
        return AppStoreSettings(
            bundle_id=BUNDLE_ID,
            monthly_product_id="premium.monthly",
            yearly_product_id="premium.yearly",
            root_certificate_path=root_certificate_path,
            issuer_id="test-issuer",
            key_id="test-key",
            private_key_path=private_key_path,
        )

    def _sign_payload(self, payload):
        signed_date = convert_to_milliseconds(self._clock())
        return self._chain.sign_payload(payload | {"signedDate": signed_date})

    def _describe_subscription(self, subscription):
        renewal_info = {"autoRenewStatus": subscription.auto_renew_status}
        return {
            "status": subscription.status,
            "signedTransactionInfo": self.sign_transaction(subscription),
            "signedRenewalInfo": self._sign_payload(renewal_info),
        }

    def _handle_request(self, request):
        self.requests.append(request)
        if self.error_status:
            return httpx2.Response(self.error_status)
        last_transactions = [
            {"originalTransactionId": subscription.original_transaction_id}
            | self._describe_subscription(subscription)
            for subscription in self._subscriptions
        ]
        if self.response_hooks:
            self.response_hooks.pop()()
        return httpx2.Response(200, json={"data": [{"lastTransactions": last_transactions}]})


def convert_to_milliseconds(instant):
    return round(instant.timestamp() * 1000)
