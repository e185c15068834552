"""Request and response bodies of the subscription routes."""

from datetime import datetime
from enum import StrEnum

from pydantic import Field

from curbsight.schemas import CamelModel
from curbsight.subscriptions.purchase import Plan, Store, SubscriptionStatus

# A signed App Store transaction has about 6,000 characters, and a notification nests two.
MAX_RECEIPT_LENGTH = 16_384
MAX_NOTIFICATION_LENGTH = 65_536


class Tier(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class SubscriptionSummary(CamelModel):
    store: Store
    plan: Plan
    status: SubscriptionStatus
    current_period_end: datetime = Field(
        description="The end of the paid period: the renewal date while the status is active."
    )
    premium_until: datetime = Field(
        description="The instant at which premium ends unless the store reports a payment."
    )


class ReceiptRequest(CamelModel):
    store: Store
    receipt: str = Field(
        min_length=1,
        max_length=MAX_RECEIPT_LENGTH,
        description="An App Store signed transaction (JWS) or a Google Play purchase token.",
    )


class AppStoreNotificationRequest(CamelModel):
    signed_payload: str = Field(min_length=1, max_length=MAX_NOTIFICATION_LENGTH)
