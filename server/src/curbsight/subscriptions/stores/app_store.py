"""App Store receipts and notifications, checked against the App Store Server API."""

from datetime import timedelta
from enum import IntEnum, StrEnum
from uuid import UUID

import httpx2
from cryptography import x509
from jose import jwk, jwt
from pydantic import AwareDatetime

from curbsight.clock import Clock
from curbsight.schemas import CamelModel
from curbsight.subscriptions.errors import InvalidReceiptError
from curbsight.subscriptions.purchase import Plan, Purchase, SubscriptionStatus
from curbsight.subscriptions.settings import AppStoreSettings
from curbsight.subscriptions.stores.app_store_signature import (
    SIGNATURE_ALGORITHM,
    SignedPayload,
    verify_signed_payload,
)
from curbsight.subscriptions.stores.http import parse_response, send_request

API_TOKEN_AUDIENCE = "appstoreconnect-v1"
API_TOKEN_LIFETIME = timedelta(minutes=5)


class _Environment(StrEnum):
    PRODUCTION = "Production"
    SANDBOX = "Sandbox"


API_URLS = {
    _Environment.PRODUCTION: "https://api.storekit.apple.com",
    _Environment.SANDBOX: "https://api.storekit-sandbox.apple.com",
}


class _Status(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    BILLING_GRACE_PERIOD = 4
    REVOKED = 5


class _Transaction(SignedPayload):
    bundle_id: str
    environment: _Environment
    original_transaction_id: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None

    @property
    def provider_ref(self) -> str:
        # A transaction id is meaningful only within its environment.
        return f"{self.environment}:{self.original_transaction_id}"


class _RenewalInfo(SignedPayload):
    auto_renew_status: bool


class _LastTransaction(CamelModel):
    original_transaction_id: str
    status: _Status
    signed_transaction_info: str
    signed_renewal_info: str


class _SubscriptionGroup(CamelModel):
    last_transactions: list[_LastTransaction]


class _StatusResponse(CamelModel):
    data: list[_SubscriptionGroup]


class _NotificationData(CamelModel):
    signed_transaction_info: str | None = None


class _Notification(SignedPayload):
    data: _NotificationData = _NotificationData()


class AppStoreVerifier:
    """A `ReceiptVerifier` for signed transactions, and their `NotificationVerifier`."""

    def __init__(self, settings: AppStoreSettings, client: httpx2.Client, clock: Clock) -> None:
        self._settings = settings
        self._client = client
        self._clock = clock
        self._root_certificate = x509.load_der_x509_certificate(
            settings.root_certificate_path.read_bytes()
        )
        self._api_key = jwk.construct(settings.private_key_path.read_bytes(), SIGNATURE_ALGORITHM)
        self._plans_by_product_id = {
            settings.monthly_product_id: Plan.MONTHLY,
            settings.yearly_product_id: Plan.YEARLY,
        }

    def verify_receipt(self, receipt: str) -> str:
        return self._verify_transaction(receipt).provider_ref

    def verify_notification(self, signed_payload: str) -> str | None:
        notification = verify_signed_payload(signed_payload, _Notification, self._root_certificate)
        signed_transaction = notification.data.signed_transaction_info
        return self.verify_receipt(signed_transaction) if signed_transaction else None

    def fetch_purchase(self, provider_ref: str) -> Purchase:
        last_transaction = self._fetch_last_transaction(provider_ref)
        transaction = self._verify_transaction(last_transaction.signed_transaction_info)
        renewal_info = verify_signed_payload(
            last_transaction.signed_renewal_info, _RenewalInfo, self._root_certificate
        )
        return Purchase(
            provider_ref=provider_ref,
            plan=self._plans_by_product_id[transaction.product_id],
            status=_map_status(last_transaction.status, renewal_info),
            current_period_end=transaction.revocation_date or transaction.expires_date,
            buyer_id=transaction.app_account_token,
        )

    def _verify_transaction(self, signed_transaction: str) -> _Transaction:
        transaction = verify_signed_payload(
            signed_transaction, _Transaction, self._root_certificate
        )
        if transaction.bundle_id != self._settings.bundle_id:
            raise InvalidReceiptError(f"Unknown bundleId {transaction.bundle_id!r}.")
        if transaction.product_id not in self._plans_by_product_id:
            raise InvalidReceiptError(f"Unknown productId {transaction.product_id!r}.")
        is_test_purchase = transaction.environment is _Environment.SANDBOX
        if is_test_purchase and not self._settings.allow_test_purchases:
            raise InvalidReceiptError("Sandbox purchases require allow_test_purchases.")
        return transaction

    def _fetch_last_transaction(self, provider_ref: str) -> _LastTransaction:
        environment, original_transaction_id = provider_ref.split(":")
        api_url = API_URLS[_Environment(environment)]
        request = self._client.build_request(
            "GET",
            f"{api_url}/inApps/v1/subscriptions/{original_transaction_id}",
            headers={"Authorization": f"Bearer {self._create_api_token()}"},
        )
        # The response lists every subscription of the customer, family-shared ones included.
        for group in parse_response(send_request(self._client, request), _StatusResponse).data:
            for last_transaction in group.last_transactions:
                if last_transaction.original_transaction_id == original_transaction_id:
                    return last_transaction
        raise InvalidReceiptError("No subscription has this originalTransactionId.")

    def _create_api_token(self) -> str:
        now = self._clock()
        claims = {
            "iss": self._settings.issuer_id,
            "aud": API_TOKEN_AUDIENCE,
            "bid": self._settings.bundle_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        return jwt.encode(
            claims, self._api_key, SIGNATURE_ALGORITHM, headers={"kid": self._settings.key_id}
        )


def _map_status(status: _Status, renewal_info: _RenewalInfo) -> SubscriptionStatus:
    match status:
        case _Status.ACTIVE if renewal_info.auto_renew_status:
            return SubscriptionStatus.ACTIVE
        case _Status.ACTIVE:
            return SubscriptionStatus.CANCELED
        case _Status.BILLING_RETRY | _Status.BILLING_GRACE_PERIOD:
            return SubscriptionStatus.PAST_DUE
        case _Status.EXPIRED | _Status.REVOKED:
            return SubscriptionStatus.EXPIRED
