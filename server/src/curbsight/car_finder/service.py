from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from curbsight.car_finder.access import get_car_finder_access
from curbsight.car_finder.schemas import Spot
from curbsight.errors import ApiError, ErrorCode
from curbsight.scans.models import Scan
from curbsight.scans.queries import is_unexpired
from curbsight.scans.schemas import ScanStatus
from curbsight.scans.serialization import serialize_row
from curbsight.subscriptions.tier import get_tier
from curbsight.users.models import User


def find_spot(session: Session, user: User, now: datetime) -> Spot | None:
    if not get_car_finder_access(user, get_tier(session, user.id, now), now).is_available:
        raise ApiError(ErrorCode.TRIAL_ENDED, "The car finder's free trial has ended.")
    scan = session.scalar(
        select(Scan)
        .where(Scan.user_id == user.id, Scan.is_spot, is_unexpired(now))
        .order_by(Scan.taken_at.desc())
        .limit(1)
    )
    if scan is None:
        return None
    newer_scan_exists = exists().where(
        Scan.user_id == user.id,
        Scan.status == ScanStatus.DONE,
        Scan.taken_at > scan.taken_at,
        Scan.lat.is_(None),
    )
    return serialize_row(
        scan,
        Spot,
        scan.timezone,
        scan_id=scan.id,
        parked_at=scan.taken_at,
        has_newer_scan_without_location=session.scalar(select(newer_scan_exists)),
    )
