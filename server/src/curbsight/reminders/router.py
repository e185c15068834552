from http import HTTPStatus

from fastapi import APIRouter

from curbsight.auth.dependencies import CurrentUser
from curbsight.dependencies import AppServices
from curbsight.errors import ErrorCode, describe_errors
from curbsight.reminders import service
from curbsight.reminders.schemas import ReminderDetail, ReminderRequest
from curbsight.scans.router import ScanId

router = APIRouter(
    prefix="/scans/{id}/reminder",
    tags=["reminders"],
    responses=describe_errors(ErrorCode.UNAUTHENTICATED, ErrorCode.NOT_FOUND),
)


@router.put("", responses=describe_errors(ErrorCode.INVALID_REQUEST, ErrorCode.REMINDER_TOO_LATE))
def save_reminder(
    services: AppServices, user: CurrentUser, scan_id: ScanId, body: ReminderRequest
) -> ReminderDetail:
    """Record the reminder that the phone scheduled. It replaces the scan's previous one."""
    with services.session_factory.begin() as session:
        return service.save_reminder(session, user.id, scan_id, body, services.clock())


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def cancel_reminder(services: AppServices, user: CurrentUser, scan_id: ScanId) -> None:
    """Mark the scan's scheduled reminder as canceled. Succeeds if there is none."""
    with services.session_factory.begin() as session:
        service.cancel_reminder(session, user.id, scan_id, services.clock())
