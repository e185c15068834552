"""Counts scans against the free tier's daily limit."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from curbsight.errors import ApiError, ErrorCode
from curbsight.scans.models import Scan
from curbsight.scans.schemas import ScanStatus
from curbsight.subscriptions.schemas import Tier
from curbsight.usage.models import DailyUsage
from curbsight.usage.schemas import Usage

FREE_DAILY_SCAN_LIMIT = 3


def get_usage(session: Session, user_id: UUID, tier: Tier, timezone: str, now: datetime) -> Usage:
    daily_usage = _get_daily_usage(session, user_id, timezone, now)
    completed_count = daily_usage.count
    resets_at = datetime.combine(daily_usage.date + timedelta(days=1), time(), ZoneInfo(timezone))
    if tier is Tier.PREMIUM:
        return Usage(used=completed_count, limit=None, remaining=None, resets_at=resets_at)
    analyzing_count = session.execute(
        select(func.count()).where(Scan.user_id == user_id, Scan.status == ScanStatus.ANALYZING)
    ).scalar_one()
    remaining_count = max(0, FREE_DAILY_SCAN_LIMIT - completed_count - analyzing_count)
    return Usage(
        used=completed_count,
        limit=FREE_DAILY_SCAN_LIMIT,
        remaining=remaining_count,
        resets_at=resets_at,
    )


def check_quota(session: Session, user_id: UUID, tier: Tier, timezone: str, now: datetime) -> None:
    """Raise QUOTA_EXCEEDED if no scan is left. The caller holds the user's lock."""
    if get_usage(session, user_id, tier, timezone, now).remaining == 0:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED, f"The free tier allows {FREE_DAILY_SCAN_LIMIT} scans a day."
        )


def record_completed_scan(session: Session, user_id: UUID, timezone: str, now: datetime) -> None:
    """Add one scan to the current quota day. The caller holds the user's lock."""
    daily_usage = _get_daily_usage(session, user_id, timezone, now)
    daily_usage.count += 1
    session.add(daily_usage)


def _get_daily_usage(session: Session, user_id: UUID, timezone: str, now: datetime) -> DailyUsage:
    """Return the current quota day's row, which is unsaved if the day has no scan yet."""
    local_date = now.astimezone(ZoneInfo(timezone)).date()
    # A later stored date takes precedence, so a change of zone never moves the day backwards.
    daily_usage = session.scalar(
        select(DailyUsage)
        .where(DailyUsage.user_id == user_id, DailyUsage.date >= local_date)
        .order_by(DailyUsage.date.desc())
        .limit(1)
    )
    return daily_usage or DailyUsage(user_id=user_id, date=local_date, count=0)
