"""Google Play: it issues access tokens, and serves and acknowledges subscription purchases."""

import json
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import cache

import httpx2
from cryptography.hazmat.primitives.asymmetric import rsa

from curbsight.subscriptions.settings import GooglePlaySettings
from curbsight.subscriptions.stores.google_play import GooglePlayVerifier
from tests.subscriptions.mocks.certificate_chain import encode_private_key

PACKAGE_NAME = "com.example.curbsight"
PRODUCT_ID = "premium"
CLIENT_EMAIL = "billing@example.iam.gserviceaccount.com"
ACCESS_TOKEN = "test-access-token"
TOKEN_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    f"/applications/{PACKAGE_NAME}/purchases"
)


@dataclass
class GooglePlaySubscription:
    token: str
    expiry_time: datetime | None
    state: str = "ACTIVE"
    product_id: str = PRODUCT_ID
    base_plan_id: str = "monthly"
    acknowledgement_count: int = 0
    # Fields that are added to the SubscriptionPurchaseV2 resource, or replace its own.
    resource_overrides: dict = field(default_factory=dict)

    def build_resource(self):
        acknowledgement_state = "ACKNOWLEDGED" if self.acknowledgement_count else "PENDING"
        return {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{self.state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
            "lineItems": [build_line_item(self.base_plan_id, self.expiry_time, self.product_id)],
        } | self.resource_overrides


class MockGooglePlay:
    def __init__(self, key_directory, clock):
        self.private_key = generate_private_key()
        self.token_requests = []
        self.purchase_requests = []
        self.error_status = None
        self.acknowledgement_error_status = None
        self.subscriptions = []
        self.client = httpx2.Client(transport=httpx2.MockTransport(self._handle_request))
        self.settings = self._create_settings(key_directory)
        self._clock = clock

    def create_verifier(self, **setting_overrides):
        settings = self.settings.model_copy(update=setting_overrides)
        return GooglePlayVerifier(settings, self.client, self._clock)

    def create_subscription(self, **fields):
        token = f"purchase.AO-J1O_{len(self.subscriptions)}"
        expiry_time = self._clock() + timedelta(days=30)
        subscription = GooglePlaySubscription(
            **{"token": token, "expiry_time": expiry_time} | fields
        )
        self.subscriptions.append(subscription)
        return subscription

    def _create_settings(self, key_directory):
        key_file = {
            "client_email": CLIENT_EMAIL,
            "private_key": encode_private_key(self.private_key),
        }
        key_path = key_directory / "service-account.json"
        key_path.write_text(json.dumps(key_file))
        return GooglePlaySettings(
            package_name=PACKAGE_NAME, product_id=PRODUCT_ID, service_account_key_path=key_path
        )

    def _handle_request(self, request):
        if request.url == TOKEN_URL:
            self.token_requests.append(request)
            return httpx2.Response(200, json={"access_token": ACCESS_TOKEN, "expires_in": 3599})
        self.purchase_requests.append(request)
        if request.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            return httpx2.Response(401)
        if self.error_status:
            return httpx2.Response(self.error_status)
        return self._handle_purchase_request(f"{request.method} {request.url}")

    def _handle_purchase_request(self, route):
        for subscription in self.subscriptions:
            token_path = f"tokens/{subscription.token}"
            if route == f"GET {PURCHASES_URL}/subscriptionsv2/{token_path}":
                return httpx2.Response(200, json=subscription.build_resource())
            if route == f"POST {PURCHASES_URL}/subscriptions/{PRODUCT_ID}/{token_path}:acknowledge":
                return self._acknowledge_subscription(subscription)
        return httpx2.Response(404)

    def _acknowledge_subscription(self, subscription):
        if self.acknowledgement_error_status:
            return httpx2.Response(self.acknowledgement_error_status)
        subscription.acknowledgement_count += 1
        return httpx2.Response(204)


def build_line_item(base_plan_id, expiry_time, product_id=PRODUCT_ID):
    line_item = {"productId": product_id, "offerDetails": {"basePlanId": base_plan_id}}
    if expiry_time:
        # Google Play sends up to nine fractional digits.
        line_item["expiryTime"] = f"{expiry_time.astimezone(UTC):%Y-%m-%dT%H:%M:%S.%f}000Z"
    return line_item


@cache
def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)
