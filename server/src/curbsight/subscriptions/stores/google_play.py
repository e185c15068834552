"""Google Play purchase tokens, checked against the Google Play Developer API."""

import re
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import httpx2
from pydantic import AliasPath, AwareDatetime, Field

from curbsight.clock import Clock
from curbsight.schemas import CamelModel
from curbsight.subscriptions.errors import InvalidReceiptError, PurchasePendingError
from curbsight.subscriptions.purchase import (
    GRACE_PERIOD,
    MAX_PROVIDER_REF_LENGTH,
    Plan,
    Purchase,
    SubscriptionStatus,
)
from curbsight.subscriptions.settings import GooglePlaySettings
from curbsight.subscriptions.stores.google_service_account import GoogleServiceAccount
from curbsight.subscriptions.stores.http import parse_response, send_request

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"

# A token becomes one segment of a URL path, so it has no separator and is not "." or "..".
TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
# The responses to a malformed token, an unknown one, and one that expired over 60 days ago.
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

PENDING_STATE = "SUBSCRIPTION_STATE_PENDING"
UNACKNOWLEDGED_STATE = "ACKNOWLEDGEMENT_STATE_PENDING"
# Every other state, such as EXPIRED or PAUSED, grants no access.
STATUSES_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.CANCELED,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.PAST_DUE,
}
PLANS_BY_BASE_PLAN_ID = {"monthly": Plan.MONTHLY, "yearly": Plan.YEARLY}


class _LineItem(CamelModel):
    product_id: str
    base_plan_id: str = Field(validation_alias=AliasPath("offerDetails", "basePlanId"))
    # Absent until the item is paid.
    expiry_time: AwareDatetime | None = None


class _SubscriptionPurchase(CamelModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[_LineItem]
    linked_purchase_token: str | None = None
    # An empty object on a license tester's purchase.
    test_purchase: dict[str, object] | None = None
    buyer_id: UUID | None = Field(
        default=None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )


class GooglePlayVerifier:
    """A `ReceiptVerifier` for purchase tokens. A token is its own `provider_ref`."""

    def __init__(self, settings: GooglePlaySettings, client: httpx2.Client, clock: Clock) -> None:
        self._settings = settings
        self._client = client
        self._service_account = GoogleServiceAccount(
            settings.service_account_key_path, client, clock
        )

    def verify_receipt(self, receipt: str) -> str:
        if len(receipt) > MAX_PROVIDER_REF_LENGTH or not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token.")
        return receipt

    def fetch_purchase(self, provider_ref: str) -> Purchase:
        """Also acknowledge a new purchase, which Google Play otherwise refunds after 3 days."""
        request = self._build_request("GET", f"subscriptionsv2/tokens/{provider_ref}")
        response = send_request(self._client, request, INVALID_TOKEN_STATUSES)
        resource = parse_response(response, _SubscriptionPurchase)
        purchase = self._convert_purchase(provider_ref, resource)
        is_unacknowledged = resource.acknowledgement_state == UNACKNOWLEDGED_STATE
        if is_unacknowledged and purchase.status is not SubscriptionStatus.EXPIRED:
            self._acknowledge_purchase(provider_ref)
        return purchase

    def _convert_purchase(self, token: str, resource: _SubscriptionPurchase) -> Purchase:
        if resource.test_purchase is not None and not self._settings.allow_test_purchases:
            raise InvalidReceiptError("Test purchases require allow_test_purchases.")
        if resource.subscription_state == PENDING_STATE:
            raise PurchasePendingError
        status = STATUSES_BY_STATE.get(resource.subscription_state, SubscriptionStatus.EXPIRED)
        expiry_time, plan = self._find_latest_period(resource.line_items)
        # After a failed renewal, expiryTime already includes Google Play's grace period.
        is_past_due = status is SubscriptionStatus.PAST_DUE
        return Purchase(
            provider_ref=token,
            plan=plan,
            status=status,
            current_period_end=expiry_time - GRACE_PERIOD if is_past_due else expiry_time,
            buyer_id=resource.buyer_id,
            replaced_provider_ref=resource.linked_purchase_token,
        )

    def _find_latest_period(self, line_items: list[_LineItem]) -> tuple[datetime, Plan]:
        """Return the latest expiry time and its plan. A deferred plan change has two items."""
        periods = [
            (item.expiry_time, PLANS_BY_BASE_PLAN_ID[item.base_plan_id])
            for item in line_items
            if item.product_id == self._settings.product_id
            and item.base_plan_id in PLANS_BY_BASE_PLAN_ID
            and item.expiry_time is not None
        ]
        if not periods:
            raise InvalidReceiptError(
                f"lineItems has no paid plan of productId {self._settings.product_id!r}."
            )
        return max(periods)

    def _acknowledge_purchase(self, token: str) -> None:
        path = f"subscriptions/{self._settings.product_id}/tokens/{token}:acknowledge"
        send_request(self._client, self._build_request("POST", path, body={}))

    def _build_request(self, method: str, path: str, body: object = None) -> httpx2.Request:
        return self._client.build_request(
            method,
            f"{API_URL}/applications/{self._settings.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {self._service_account.get_access_token()}"},
            json=body,
        )
