"""Copies subscription state from the stores. No transaction is open during a store request."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from curbsight.scans.models import Scan
from curbsight.services import Services
from curbsight.subscriptions.errors import ReceiptInUseError
from curbsight.subscriptions.models import Subscription
from curbsight.subscriptions.purchase import Purchase, Store
from curbsight.subscriptions.refresh_schedule import compute_next_refresh_time
from curbsight.users.locking import UserDeletedError, lock_user
from curbsight.users.models import User


def redeem_receipt(services: Services, user_id: UUID, store: Store, receipt: str) -> None:
    """Assign the subscription that `receipt` identifies to the user, in its current state."""
    # Every receipt uses the store's API quota, which all users share.
    services.rate_limiter.count_request(
        services.settings.receipt_limit_per_user, f"receipt:{user_id}"
    )
    verifier = services.store_verifiers.get_receipt_verifier(store)
    fetched_at = services.clock()
    purchase = verifier.fetch_purchase(verifier.verify_receipt(receipt))
    try:
        with services.session_factory.begin() as session:
            lock_user(session, user_id)
            subscription = _assign_subscription(session, user_id, store, purchase, fetched_at)
            _save_purchase(session, subscription, purchase, fetched_at)
    except IntegrityError:
        # Another account inserted the same provider_ref concurrently; the error quotes its value.
        raise ReceiptInUseError from None


def process_app_store_notification(services: Services, signed_payload: str) -> None:
    """Refresh the subscription that the notification names.

    The state inside the notification is ignored, so order and repetition have no effect.
    """
    verifier = services.store_verifiers.get_app_store_notification_verifier()
    provider_ref = verifier.verify_notification(signed_payload)
    if provider_ref is None:
        return
    with services.session_factory() as session:
        user_id = session.scalar(
            select(Subscription.user_id).filter_by(store=Store.APP_STORE, provider_ref=provider_ref)
        )
    if user_id is not None:
        refresh_subscription(services, user_id, Store.APP_STORE, provider_ref)


def refresh_subscription(
    services: Services, user_id: UUID, store: Store, provider_ref: str
) -> None:
    fetched_at = services.clock()
    purchase = services.store_verifiers.get_receipt_verifier(store).fetch_purchase(provider_ref)
    # The user or the subscription can be deleted during the request.
    with suppress(UserDeletedError), services.session_factory.begin() as session:
        lock_user(session, user_id)
        subscription = _lock_subscription(session, store, provider_ref)
        if subscription is not None and subscription.user_id == user_id:
            _save_purchase(session, subscription, purchase, fetched_at)


def _lock_subscription(session: Session, store: Store, provider_ref: str) -> Subscription | None:
    return session.scalar(
        select(Subscription).filter_by(store=store, provider_ref=provider_ref).with_for_update()
    )


def _assign_subscription(
    session: Session, user_id: UUID, store: Store, purchase: Purchase, fetched_at: datetime
) -> Subscription:
    """The owner is the buyer if that account exists, or else the first to redeem a receipt."""
    buyer = session.get(User, purchase.buyer_id) if purchase.buyer_id else None
    subscription = _lock_subscription(session, store, purchase.provider_ref)
    if subscription is None:
        subscription = Subscription(
            user_id=user_id, store=store, provider_ref=purchase.provider_ref, fetched_at=fetched_at
        )
        session.add(subscription)
    owner_id = buyer.id if buyer else subscription.user_id
    if owner_id != user_id:
        raise ReceiptInUseError
    # The App Store keeps the provider_ref when a customer subscribes again for another account.
    subscription.user_id = owner_id
    return subscription


def _save_purchase(
    session: Session, subscription: Subscription, purchase: Purchase, fetched_at: datetime
) -> None:
    # A slow response must not overwrite the response to a later request.
    if fetched_at >= subscription.fetched_at:
        subscription.plan = purchase.plan
        subscription.status = purchase.status
        subscription.current_period_end = purchase.current_period_end
        subscription.fetched_at = fetched_at
        subscription.next_refresh_at = compute_next_refresh_time(
            purchase.current_period_end, fetched_at
        )
    if subscription.grants_premium(fetched_at):
        _delete_replaced_subscription(session, subscription.store, purchase)
        _clear_scan_expiry(session, subscription.user_id)


def _delete_replaced_subscription(session: Session, store: Store, purchase: Purchase) -> None:
    if provider_ref := purchase.replaced_provider_ref:
        session.execute(delete(Subscription).filter_by(store=store, provider_ref=provider_ref))


def _clear_scan_expiry(session: Session, user_id: UUID) -> None:
    scan_ids = session.scalars(
        select(Scan.id).where(Scan.user_id == user_id, Scan.expires_at.is_not(None))
    ).all()
    # By primary key, like delete_scans: locking through another index can deadlock with the purge.
    session.execute(update(Scan).where(Scan.id.in_(scan_ids)).values(expires_at=None))
