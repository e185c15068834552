"""The periodic task that finds renewals, billing failures, cancellations and refunds."""

import logging
from uuid import UUID

from sqlalchemy import select

from curbsight.errors import ApiError
from curbsight.services import Services
from curbsight.subscriptions.errors import StoreUnavailableError
from curbsight.subscriptions.models import Subscription
from curbsight.subscriptions.purchase import Store
from curbsight.subscriptions.refresh_schedule import compute_next_refresh_time
from curbsight.subscriptions.service import refresh_subscription

logger = logging.getLogger(__name__)


def refresh_due_subscriptions(services: Services) -> None:
    for store in services.store_verifiers.receipt_verifiers:
        _refresh_store_subscriptions(services, store)


def _refresh_store_subscriptions(services: Services, store: Store) -> None:
    while due_subscription := _claim_due_subscription(services, store):
        user_id, provider_ref = due_subscription
        try:
            refresh_subscription(services, user_id, store, provider_ref)
        except StoreUnavailableError as error:
            # The other subscriptions stay due, instead of each waiting for a timeout.
            logger.warning("Stopped refreshing %s subscriptions: %s", store, error.message)
            return
        except ApiError as error:
            logger.warning(
                "Skipped a %s subscription of user %s: %s", store, user_id, error.message
            )


def _claim_due_subscription(services: Services, store: Store) -> tuple[UUID, str] | None:
    """Reschedule the most overdue subscription, and return its `user_id` and `provider_ref`.

    Rescheduling comes before the refresh, so neither a failure nor a concurrent run repeats it.
    """
    now = services.clock()
    with services.session_factory.begin() as session:
        subscription = session.scalar(
            select(Subscription)
            .where(Subscription.store == store, Subscription.next_refresh_at <= now)
            .order_by(Subscription.next_refresh_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if subscription is None:
            return None
        subscription.next_refresh_at = compute_next_refresh_time(
            subscription.current_period_end, now
        )
        return subscription.user_id, subscription.provider_ref
