"""Which scans a user can see."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from curbsight.errors import ApiError, ErrorCode
from curbsight.scans.models import Scan

# A pending scan can arrive already expired. It never enters the history, but for this long its
# verdict and photo can be fetched by id.
MIN_ACCESS_DURATION = timedelta(hours=1)


class ScanNotFoundError(ApiError):
    def __init__(self, scan_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Scan {scan_id} does not exist.")


def is_unexpired(now: datetime) -> ColumnElement[bool]:
    return or_(Scan.expires_at.is_(None), Scan.expires_at > now)


def is_accessible(now: datetime) -> ColumnElement[bool]:
    return or_(is_unexpired(now), Scan.uploaded_at > now - MIN_ACCESS_DURATION)


def get_scan(
    session: Session, user_id: UUID, scan_id: UUID, now: datetime, *options: ORMOption
) -> Scan:
    scan = session.scalar(
        select(Scan)
        .options(*options)
        .where(Scan.id == scan_id, Scan.user_id == user_id, is_accessible(now))
    )
    if scan is None:
        raise ScanNotFoundError(scan_id)
    return scan
