"""Accepts an upload: validate, store, commit, enqueue, then wait for the verdict."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from curbsight.errors import InvalidFieldError
from curbsight.scans.images import convert_upload
from curbsight.scans.models import Scan
from curbsight.scans.photo_store import generate_photo_path
from curbsight.scans.queries import ScanNotFoundError
from curbsight.scans.recovery import STALL_TIMEOUT
from curbsight.scans.retention import FREE_RETENTION, delete_scans
from curbsight.scans.schemas import FailureReason, ScanDetail, ScanStage, ScanUpload
from curbsight.scans.waiting import wait_for_result
from curbsight.services import Services
from curbsight.subscriptions.schemas import Tier
from curbsight.subscriptions.tier import get_tier
from curbsight.usage.service import check_quota
from curbsight.users.locking import lock_user

MAX_CLOCK_SKEW = timedelta(minutes=5)
# An earlier takenAt comes from a clock that was never set.
MIN_TAKEN_AT = datetime(2001, 1, 2, tzinfo=UTC)
# Bounds the memory of decoding, and keeps threads and connections available to other requests.
MAX_CONCURRENT_UPLOADS = 2

_upload_limiter = CapacityLimiter(MAX_CONCURRENT_UPLOADS)


async def submit_scan(services: Services, user_id: UUID, upload: ScanUpload) -> ScanDetail:
    _validate_upload(upload, services.clock())
    async with _upload_limiter:
        await _accept_upload(services, user_id, upload)
    return await wait_for_result(services, user_id, upload.id)


async def _accept_upload(services: Services, user_id: UUID, upload: ScanUpload) -> None:
    if await to_thread.run_sync(_resume_scan, services, user_id, upload.id):
        return
    await to_thread.run_sync(
        services.rate_limiter.count_request,
        services.settings.upload_limit_per_user,
        f"upload:{user_id}",
    )
    scan = await _store_scan(services, user_id, upload)
    if scan is not None:
        await to_thread.run_sync(_enqueue_scan, services, scan)


def _validate_upload(upload: ScanUpload, now: datetime) -> None:
    if upload.taken_at > now + MAX_CLOCK_SKEW:
        raise InvalidFieldError("takenAt", "must not be in the future")
    if upload.taken_at < MIN_TAKEN_AT:
        raise InvalidFieldError("takenAt", f"must not be before {MIN_TAKEN_AT.date()}")
    if (upload.lat is None) != (upload.lng is None):
        missing_field = "lat" if upload.lat is None else "lng"
        raise InvalidFieldError(missing_field, "lat and lng must be sent together")


def _resume_scan(services: Services, user_id: UUID, scan_id: UUID) -> bool:
    """Return whether the upload repeats an accepted scan, whose result then answers it."""
    with services.session_factory.begin() as session:
        scan = _find_accepted_scan(session, user_id, scan_id)
        if scan is not None and scan.is_finished:
            # Makes the scan accessible again if it expired before this repeat arrived.
            scan.uploaded_at = services.clock()
        return scan is not None


def _find_accepted_scan(session: Session, user_id: UUID, scan_id: UUID) -> Scan | None:
    """Return the scan, unless it is new or has to be read again after a server error."""
    scan = session.get(Scan, scan_id, with_for_update=True)
    if scan is None:
        return None
    if scan.user_id != user_id:
        raise ScanNotFoundError(scan_id)
    return None if scan.failure_reason is FailureReason.SERVER_ERROR else scan


async def _store_scan(services: Services, user_id: UUID, upload: ScanUpload) -> Scan | None:
    """Store both the photo and the row, or neither if a parallel repeat committed first."""
    photo = await to_thread.run_sync(convert_upload, upload.photo)
    photo_path = generate_photo_path()
    scan = None
    try:
        await services.photo_store.write_photo(photo_path, photo)
        scan = await to_thread.run_sync(_insert_scan, services, user_id, upload, photo_path)
    except IntegrityError as error:
        # Another user inserted the same id in a parallel transaction.
        raise ScanNotFoundError(upload.id) from error
    finally:
        if scan is None:
            await to_thread.run_sync(services.photo_store.delete_photo, photo_path)
    return scan


def _insert_scan(
    services: Services, user_id: UUID, upload: ScanUpload, photo_path: str
) -> Scan | None:
    with services.session_factory.begin() as session:
        lock_user(session, user_id)
        if _find_accepted_scan(session, user_id, upload.id) is not None:
            return None
        now = services.clock()
        tier = get_tier(session, user_id, now)
        check_quota(session, user_id, tier, upload.timezone, now)
        # Removes the attempt that failed with a server error, if there is one.
        delete_scans(
            session, services.photo_store, (Scan.id == upload.id) & (Scan.user_id == user_id)
        )
        scan = Scan(
            id=upload.id,
            user_id=user_id,
            photo_path=photo_path,
            taken_at=upload.taken_at,
            timezone=upload.timezone,
            lat=upload.lat,
            lng=upload.lng,
            address=upload.address or None,
            expires_at=None if tier is Tier.PREMIUM else upload.taken_at + FREE_RETENTION,
            priority=tier is Tier.PREMIUM,
            uploaded_at=now,
            requeue_at=now + STALL_TIMEOUT,
        )
        session.add(scan)
    return scan


def _enqueue_scan(services: Services, scan: Scan) -> None:
    services.progress_channel.publish_stage(scan.user_id, scan.id, ScanStage.QUEUED)
    # If this raises, the client gets a 503 and recover_stalled_scans enqueues the scan later.
    services.scan_queue.enqueue_scan(scan.id, scan.attempt_count, has_priority=scan.priority)
