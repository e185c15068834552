"""A user's tier, derived from the stored subscriptions and the current time."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from curbsight.subscriptions.models import Subscription
from curbsight.subscriptions.purchase import SubscriptionStatus
from curbsight.subscriptions.schemas import SubscriptionSummary, Tier


def get_tier(session: Session, user_id: UUID, now: datetime) -> Tier:
    subscription = _find_current_subscription(session, user_id, now)
    return Tier.PREMIUM if subscription and subscription.grants_premium(now) else Tier.FREE


def get_subscription_summary(
    session: Session, user_id: UUID, now: datetime
) -> SubscriptionSummary | None:
    subscription = _find_current_subscription(session, user_id, now)
    if subscription is None:
        return None
    summary = SubscriptionSummary.model_validate(subscription)
    # past_due outlasts premium, because the user can still pay while the store retries.
    if not subscription.grants_premium(now) and summary.status is not SubscriptionStatus.PAST_DUE:
        summary.status = SubscriptionStatus.EXPIRED
    return summary


def _find_current_subscription(
    session: Session, user_id: UUID, now: datetime
) -> Subscription | None:
    """Return the subscription that grants premium longest, or else the one that ended last."""
    return max(
        session.scalars(select(Subscription).where(Subscription.user_id == user_id)),
        key=lambda subscription: (subscription.grants_premium(now), subscription.premium_until),
        default=None,
    )
