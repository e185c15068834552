"""A subscription purchase in terms that both stores share."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

# How long premium continues after the end of a period whose renewal is not paid.
GRACE_PERIOD = timedelta(days=3)
# The maximum length of a Google Play purchase token. App Store references are far shorter.
MAX_PROVIDER_REF_LENGTH = 1000


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Plan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"
    EXPIRED = "expired"


@dataclass(frozen=True)
class Purchase:
    """The current state of a subscription, as its store reports it."""

    # The store's identifier of the subscription, constant across renewals.
    provider_ref: str
    plan: Plan
    status: SubscriptionStatus
    # The end of the last paid period, excluding any grace period.
    current_period_end: datetime
    # The user id that the app attached to the payment, if it attached one.
    buyer_id: UUID | None = None
    # The subscription that this one replaces after a plan change.
    replaced_provider_ref: str | None = None
