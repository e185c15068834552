"""A store for development. A receipt states its own purchase: `fake:<plan>:<status>:<id>`."""

import re
from datetime import timedelta

from curbsight.clock import Clock
from curbsight.subscriptions.errors import InvalidReceiptError
from curbsight.subscriptions.purchase import Plan, Purchase, Store, SubscriptionStatus
from curbsight.subscriptions.stores.registry import StoreVerifiers

RECEIPT_PATTERN = re.compile(
    rf"fake:({'|'.join(Plan)}):({'|'.join(SubscriptionStatus)}):([\w-]{{1,64}})", re.ASCII
)
PERIOD_DURATIONS = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}
PAID_STATUSES = {SubscriptionStatus.ACTIVE, SubscriptionStatus.CANCELED}
UNPAID_DURATION = timedelta(days=1)


class FakeReceiptVerifier:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._purchases: dict[str, Purchase] = {}

    def verify_receipt(self, receipt: str) -> str:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt must have the form fake:<plan>:<status>:<id>.")
        plan, status, provider_ref = Plan(match[1]), SubscriptionStatus(match[2]), match[3]
        remaining_time = PERIOD_DURATIONS[plan] if status in PAID_STATUSES else -UNPAID_DURATION
        self._purchases[provider_ref] = Purchase(
            provider_ref, plan, status, current_period_end=self._clock() + remaining_time
        )
        return provider_ref

    def fetch_purchase(self, provider_ref: str) -> Purchase:
        if provider_ref not in self._purchases:
            raise InvalidReceiptError(
                "A fake purchase exists only in the process that verified it."
            )
        return self._purchases[provider_ref]


def create_fake_store_verifiers(clock: Clock) -> StoreVerifiers:
    return StoreVerifiers({store: FakeReceiptVerifier(clock) for store in Store})
