"""The worker's job: read a scan's photo, and store its rules, verdict and usage."""

import logging
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from io import BytesIO
from typing import Protocol
from uuid import UUID
from zoneinfo import ZoneInfo

from PIL import Image
from sqlalchemy.orm import Session

from curbsight.scans.models import Scan, SignRule
from curbsight.scans.recovery import STALL_TIMEOUT
from curbsight.scans.schemas import FailureReason, ScanSide, ScanStage, ScanUnreadPanel
from curbsight.services import Services
from curbsight.signs.reading import Reading
from curbsight.signs.schemas import RuleSchema
from curbsight.usage.service import record_completed_scan
from curbsight.users.locking import UserDeletedError, lock_user
from curbsight.users.models import User
from curbsight.verdict.evaluation import evaluate_rules
from curbsight.vision.photo import decode_photo

logger = logging.getLogger(__name__)


class PhotoReader(Protocol):
    def read_photo(self, photo: Image.Image) -> Reading: ...


@dataclass(frozen=True, kw_only=True)
class Attempt:
    scan_id: UUID
    user_id: UUID
    photo_path: str


def analyze_scan(
    services: Services, reader: PhotoReader, scan_id: UUID, attempt_index: int
) -> None:
    """Bring the scan to done or failed. Repeated and parallel calls count it only once."""
    attempt = _start_attempt(services, scan_id, attempt_index)
    if attempt is None:
        return
    publish_stage = partial(services.progress_channel.publish_stage, attempt.user_id, scan_id)
    publish_stage(ScanStage.READING)
    try:
        photo = decode_photo(BytesIO(services.photo_store.read_photo(attempt.photo_path)))
        reading = reader.read_photo(photo)
        publish_stage(ScanStage.EVALUATING)
        scan = _save_reading(services, attempt, reading)
    except UserDeletedError:
        return
    except Exception:
        logger.exception("The analysis of scan %s failed", scan_id)
        scan = _save_server_error(services, attempt)
    if scan is not None:
        publish_stage(ScanStage(scan.status))


def _start_attempt(services: Services, scan_id: UUID, attempt_index: int) -> Attempt | None:
    """Return None if the scan is deleted or finished, or a duplicate message started first."""
    with services.session_factory.begin() as session:
        scan = session.get(Scan, scan_id, with_for_update=True)
        if scan is None or scan.is_finished or scan.attempt_count != attempt_index:
            return None
        scan.attempt_count += 1
        scan.requeue_at = services.clock() + STALL_TIMEOUT
        return Attempt(scan_id=scan.id, user_id=scan.user_id, photo_path=scan.photo_path)


def _lock_unfinished_scan(session: Session, attempt: Attempt) -> Scan | None:
    """Return the scan, unless it was finished, deleted or given another photo during `attempt`."""
    scan = session.get(Scan, attempt.scan_id, with_for_update=True)
    if scan and not scan.is_finished and scan.photo_path == attempt.photo_path:
        return scan
    return None


def _save_reading(services: Services, attempt: Attempt, reading: Reading) -> Scan | None:
    with services.session_factory.begin() as session:
        user = lock_user(session, attempt.user_id)
        scan = _lock_unfinished_scan(session, attempt)
        if scan is None:
            return None
        if reading.is_usable:
            _record_usage(session, user, scan, services.clock())
            _save_verdict(session, scan, reading, user.permit_zones)
            scan.mark_done()
        else:
            scan.mark_failed(FailureReason.UNREADABLE)
        scan.confidence = reading.confidence
        scan.unread_panels = [
            ScanUnreadPanel.model_validate(panel).model_dump(mode="json")
            for panel in reading.unread_panels
        ]
        return scan


def _record_usage(session: Session, user: User, scan: Scan, now: datetime) -> None:
    """Count the scan against the quota, and start the car finder's trial at the first spot."""
    record_completed_scan(session, user.id, scan.timezone, now)
    user.timezone = scan.timezone
    if scan.lat is not None and user.trial_started_at is None:
        user.trial_started_at = now


def _save_verdict(session: Session, scan: Scan, reading: Reading, permit_zones: list[str]) -> None:
    assessment = evaluate_rules(reading.rules, scan.taken_at, ZoneInfo(scan.timezone), permit_zones)
    headline = assessment.headline
    scan.verdict = headline.verdict
    scan.park_until = headline.park_until
    scan.move_reason = headline.move_reason
    scan.allowed_from = headline.allowed_from
    scan.extended_park_until = headline.extended_park_until
    scan.headline_side = headline.side
    scan.unsigned_side = assessment.unsigned_side
    scan.sides = [
        ScanSide.model_validate(side).model_dump(mode="json") for side in assessment.sides
    ]
    rules_with_statuses = zip(reading.rules, assessment.rule_statuses, strict=True)
    session.add_all(
        SignRule(
            **RuleSchema.from_rule(rule).model_dump(by_alias=False),
            scan_id=scan.id,
            position=position,
            active_now=status.is_active,
            next_start=status.next_start,
            is_exempt=status.is_exempt,
        )
        for position, (rule, status) in enumerate(rules_with_statuses)
    )


def _save_server_error(services: Services, attempt: Attempt) -> Scan | None:
    with services.session_factory.begin() as session:
        scan = _lock_unfinished_scan(session, attempt)
        if scan is not None:
            scan.mark_failed(FailureReason.SERVER_ERROR)
        return scan
