from collections.abc import Iterator
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from curbsight.errors import ApiError, ErrorCode, InvalidFieldError
from curbsight.reminders.models import Reminder
from curbsight.reminders.schemas import ReminderDetail, ReminderRequest, ReminderState
from curbsight.scans.models import Scan
from curbsight.scans.queries import get_scan
from curbsight.scans.schemas import ScanSide
from curbsight.scans.serialization import serialize_reminder
from curbsight.users.locking import lock_user
from curbsight.verdict.timeline import HORIZON_DAYS

LEAD_MINUTE_CHOICES = (5, 10, 15, 30)
MIN_TIME_UNTIL_FIRE = timedelta(minutes=1)
# A deadline from midnight to this time can also have its reminder on the evening before.
LATEST_MORNING_DEADLINE = time(9)
EVENING_REMINDER_TIME = time(20)


def save_reminder(
    session: Session, user_id: UUID, scan_id: UUID, request: ReminderRequest, now: datetime
) -> ReminderDetail:
    lock_user(session, user_id)
    scan = get_scan(session, user_id, scan_id, now)
    _validate_request(request, scan, now)
    reminder = scan.reminder or Reminder(scan_id=scan.id)
    reminder.deadline = request.deadline
    reminder.lead_minutes = request.lead_minutes
    reminder.local_notification_id = request.local_notification_id
    reminder.is_canceled = False
    session.add(reminder)
    session.flush()
    return serialize_reminder(reminder, scan.timezone, now)


def cancel_reminder(session: Session, user_id: UUID, scan_id: UUID, now: datetime) -> None:
    lock_user(session, user_id)
    reminder = get_scan(session, user_id, scan_id, now).reminder
    if reminder is not None and reminder.get_state(now) is ReminderState.SCHEDULED:
        reminder.is_canceled = True


def _validate_request(request: ReminderRequest, scan: Scan, now: datetime) -> None:
    if not any(request.deadline <= deadline for deadline in _list_deadlines(scan)):
        raise InvalidFieldError("deadline", "must not be later than a deadline of the scan")
    if request.deadline < now + MIN_TIME_UNTIL_FIRE + timedelta(minutes=request.lead_minutes):
        raise ApiError(
            ErrorCode.REMINDER_TOO_LATE,
            "deadline minus leadMinutes must be at least 1 minute from now.",
            field="leadMinutes",
        )
    if request.lead_minutes not in LEAD_MINUTE_CHOICES and not _is_evening_before(request, scan):
        raise InvalidFieldError(
            "leadMinutes", f"must be one of {LEAD_MINUTE_CHOICES}, or reach the evening before"
        )


def _list_deadlines(scan: Scan) -> Iterator[datetime]:
    """Yield the latest deadline of each side that has one."""
    for side in map(ScanSide.model_validate, scan.sides):
        if deadline := side.extended_park_until or side.park_until:
            yield deadline
        elif side.is_payment_required:
            # At a meter that always runs, the paid time is the only deadline.
            yield scan.taken_at + timedelta(days=HORIZON_DAYS)


def _is_evening_before(request: ReminderRequest, scan: Scan) -> bool:
    timezone = ZoneInfo(scan.timezone)
    local_deadline = request.deadline.astimezone(timezone)
    previous_date = local_deadline.date() - timedelta(days=1)
    evening = datetime.combine(previous_date, EVENING_REMINDER_TIME, timezone)
    fire_at = request.deadline - timedelta(minutes=request.lead_minutes)
    # leadMinutes is a whole number, and a deadline can have seconds.
    is_at_evening = abs(fire_at - evening) < timedelta(minutes=1)
    return is_at_evening and local_deadline.time() <= LATEST_MORNING_DEADLINE
