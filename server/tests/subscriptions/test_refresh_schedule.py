from datetime import UTC, datetime, timedelta

from curbsight.subscriptions.refresh_schedule import compute_next_refresh_time

PERIOD_END = datetime(2027, 2, 12, 20, 0, tzinfo=UTC)


def test_refreshes_daily_during_the_period():
    now = PERIOD_END - timedelta(days=10)

    assert compute_next_refresh_time(PERIOD_END, now) == now + timedelta(days=1)


def test_refreshes_at_the_end_of_the_period():
    assert compute_next_refresh_time(PERIOD_END, PERIOD_END - timedelta(hours=5)) == PERIOD_END


def test_refreshes_hourly_during_the_grace_period():
    assert compute_next_refresh_time(PERIOD_END, PERIOD_END) == PERIOD_END + timedelta(hours=1)


def test_refreshes_daily_after_the_grace_period():
    now = PERIOD_END + timedelta(days=3)

    assert compute_next_refresh_time(PERIOD_END, now) == now + timedelta(days=1)


def test_stops_100_days_after_the_period():
    assert compute_next_refresh_time(PERIOD_END, PERIOD_END + timedelta(days=100)) is None
