from http import HTTPStatus

from fastapi import APIRouter

from curbsight.auth.dependencies import CurrentUser
from curbsight.dependencies import AppServices
from curbsight.errors import ErrorCode, describe_errors
from curbsight.subscriptions import service
from curbsight.subscriptions.schemas import AppStoreNotificationRequest, ReceiptRequest
from curbsight.users.schemas import UserProfile
from curbsight.users.service import build_profile

router = APIRouter(prefix="/subscription", tags=["subscription"])


@router.post(
    "/verify",
    responses=describe_errors(
        ErrorCode.UNAUTHENTICATED,
        ErrorCode.INVALID_RECEIPT,
        ErrorCode.RECEIPT_IN_USE,
        ErrorCode.PURCHASE_PENDING,
        ErrorCode.RATE_LIMITED,
        ErrorCode.STORE_UNAVAILABLE,
        ErrorCode.SERVICE_UNAVAILABLE,
    ),
)
def verify_receipt(services: AppServices, user: CurrentUser, body: ReceiptRequest) -> UserProfile:
    """Redeem a receipt. That of an expired or refunded subscription succeeds with tier `free`."""
    service.redeem_receipt(services, user.id, body.store, body.receipt)
    with services.session_factory() as session:
        return build_profile(session, user, services.clock())


@router.post(
    "/app-store-notifications",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(
        ErrorCode.INVALID_RECEIPT, ErrorCode.STORE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE
    ),
)
def receive_app_store_notification(
    services: AppServices, body: AppStoreNotificationRequest
) -> None:
    """App Store Server Notifications, version 2. The payload's signature authenticates it."""
    service.process_app_store_notification(services, body.signed_payload)
