"""Waits for a scan's result without holding a thread or a database connection."""

import logging
from uuid import UUID

import anyio
from anyio import to_thread
from redis import RedisError

from curbsight.scans.history import get_scan_detail
from curbsight.scans.progress import ProgressSubscription
from curbsight.scans.schemas import ScanDetail, ScanStatus
from curbsight.services import Services

logger = logging.getLogger(__name__)

# After this long without an event the row is read again, in case the event was lost.
POLL_INTERVAL_SECONDS = 5


async def wait_for_result(services: Services, user_id: UUID, scan_id: UUID) -> ScanDetail:
    """Return the scan when it is done or failed, or as it is after `scan_wait_seconds`."""
    try:
        with anyio.move_on_after(services.settings.scan_wait_seconds):
            async with services.progress_channel.subscribe_to_user(user_id) as subscription:
                while True:
                    scan = await to_thread.run_sync(get_scan_detail, services, user_id, scan_id)
                    if scan.status is not ScanStatus.ANALYZING:
                        return scan
                    await _wait_for_final_event(subscription, scan_id)
    except RedisError as error:
        logger.warning("The progress subscription of scan %s failed: %r", scan_id, error)
    return await to_thread.run_sync(get_scan_detail, services, user_id, scan_id)


async def _wait_for_final_event(subscription: ProgressSubscription, scan_id: UUID) -> None:
    while event := await subscription.receive_event(POLL_INTERVAL_SECONDS):
        if event.scan_id == scan_id and event.stage.is_final:
            return
