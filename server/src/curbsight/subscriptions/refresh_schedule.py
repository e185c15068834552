"""When to fetch a subscription's state from its store again."""

from datetime import datetime, timedelta

from curbsight.subscriptions.purchase import GRACE_PERIOD

REFRESH_INTERVAL = timedelta(days=1)
GRACE_PERIOD_REFRESH_INTERVAL = timedelta(hours=1)
# The stores retry a failed payment for up to 60 days, and a Google Play pause lasts up to 3 months.
MAX_RESUMPTION_DELAY = timedelta(days=100)


def compute_next_refresh_time(current_period_end: datetime, now: datetime) -> datetime | None:
    """Return an instant after `now`, or None if the subscription has ended permanently."""
    if now < current_period_end:
        return min(now + REFRESH_INTERVAL, current_period_end)
    if now < current_period_end + GRACE_PERIOD:
        return now + GRACE_PERIOD_REFRESH_INTERVAL
    if now < current_period_end + MAX_RESUMPTION_DELAY:
        return now + REFRESH_INTERVAL
    return None
