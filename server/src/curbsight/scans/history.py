"""Reads and deletes a user's stored scans."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import joinedload, selectinload, undefer

from curbsight.scans.models import HISTORY_INDEX, Scan
from curbsight.scans.queries import get_scan, is_unexpired
from curbsight.scans.retention import delete_scans
from curbsight.scans.schemas import ScanDetail, ScanPage
from curbsight.scans.serialization import serialize_scan_detail, serialize_scan_summary
from curbsight.services import Services
from curbsight.users.locking import lock_user

# The last listed scan's takenAt, in microseconds since the epoch, and its id.
CURSOR_PATTERN = "^[0-9]{1,16}_[0-9a-f]{32}$"
EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


def list_scans(services: Services, user_id: UUID, cursor: str | None, limit: int) -> ScanPage:
    now = services.clock()
    query = (
        select(Scan)
        # Without the hint, MySQL reads and sorts the user's whole history for each page.
        .with_hint(Scan, f"FORCE INDEX ({HISTORY_INDEX.name})")
        .options(selectinload(Scan.reminder))
        .where(Scan.user_id == user_id, is_unexpired(now))
        .order_by(Scan.taken_at.desc(), Scan.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(_is_after_cursor(cursor))
    with services.session_factory() as session:
        scans = session.scalars(query).all()
    return ScanPage(
        items=[serialize_scan_summary(scan, now) for scan in scans[:limit]],
        next_cursor=_format_cursor(scans[limit - 1]) if len(scans) > limit else None,
    )


def _format_cursor(scan: Scan) -> str:
    return f"{(scan.taken_at - EPOCH) // MICROSECOND}_{scan.id.hex}"


def _is_after_cursor(cursor: str) -> ColumnElement[bool]:
    microseconds, scan_id = cursor.split("_")
    taken_at = EPOCH + int(microseconds) * MICROSECOND
    return or_(Scan.taken_at < taken_at, and_(Scan.taken_at == taken_at, Scan.id < UUID(scan_id)))


def get_scan_detail(services: Services, user_id: UUID, scan_id: UUID) -> ScanDetail:
    now = services.clock()
    # One statement, so that a worker's commit is seen either whole or not at all.
    options = (undefer("*"), joinedload(Scan.rules), joinedload(Scan.reminder))
    with services.session_factory() as session:
        scan = get_scan(session, user_id, scan_id, now, *options)
    return serialize_scan_detail(scan, now)


def get_photo_path(services: Services, user_id: UUID, scan_id: UUID) -> str:
    with services.session_factory() as session:
        return get_scan(session, user_id, scan_id, services.clock()).photo_path


def delete_scan(services: Services, user_id: UUID, scan_id: UUID) -> None:
    with services.session_factory.begin() as session:
        lock_user(session, user_id)
        scan = get_scan(session, user_id, scan_id, services.clock())
        delete_scans(session, services.photo_store, Scan.id == scan.id)
