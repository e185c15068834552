"""Restarts scans whose worker died or whose queue message was lost."""

import logging
from datetime import timedelta

import anyio
from anyio import to_thread
from sqlalchemy import select

from curbsight.errors import OUTAGE_ERRORS
from curbsight.scans.models import Scan
from curbsight.scans.schemas import FailureReason, ScanStage, ScanStatus
from curbsight.services import Services

logger = logging.getLogger(__name__)

# A scan that waits in a long queue is also queued again; the duplicate message is ignored.
STALL_TIMEOUT = timedelta(seconds=10)
# Stops a photo that crashes its worker from crashing every worker in turn.
MAX_ATTEMPT_COUNT = 3
# Bounds how long a scan that no worker reads can hold a part of its user's quota.
MAX_ANALYSIS_DURATION = timedelta(minutes=5)
BATCH_SIZE = 500


async def run_recovery_loop(services: Services) -> None:
    """Runs in every API process, so that scans time out even if no worker is running."""
    while True:
        await anyio.sleep(services.settings.recovery_interval_seconds)
        try:
            await to_thread.run_sync(recover_stalled_scans, services)
        except OUTAGE_ERRORS as error:
            logger.error("The recovery of stalled scans is postponed: %r", error)
        except Exception:
            logger.exception("The recovery of stalled scans failed")


def recover_stalled_scans(services: Services) -> None:
    now = services.clock()
    with services.session_factory.begin() as session:
        scans = session.scalars(
            select(Scan)
            .where(Scan.requeue_at <= now)
            .order_by(Scan.requeue_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for scan in scans:
            is_overdue = now - scan.uploaded_at >= MAX_ANALYSIS_DURATION
            if is_overdue or scan.attempt_count >= MAX_ATTEMPT_COUNT:
                scan.mark_failed(FailureReason.SERVER_ERROR)
            else:
                scan.requeue_at = now + STALL_TIMEOUT
    for scan in scans:
        if scan.status is ScanStatus.FAILED:
            logger.error("Scan %s failed after %d attempts", scan.id, scan.attempt_count)
            services.progress_channel.publish_stage(scan.user_id, scan.id, ScanStage.FAILED)
        else:
            services.scan_queue.enqueue_scan(
                scan.id, scan.attempt_count, has_priority=scan.priority
            )
