"""Observes the state of the running processes."""

from redis import Redis

from curbsight.broker import create_celery_app
from tests.support.photos import list_stored_photos
from tests.support.servers import wait_until


def list_statuses(account):
    return [scan["status"] for scan in account.list_scans()]


def wait_for_scans(account, expected_statuses):
    wait_until(lambda: list_statuses(account) == expected_statuses)


def wait_for_waiting_uploads(account, settings, expected_count):
    """Wait until that many requests have enqueued their scans and subscribed to the results."""
    channel = f"{settings.redis_key_prefix}progress:{account.id}"
    with Redis.from_url(settings.redis_url) as redis:
        wait_until(lambda: redis.pubsub_numsub(channel)[0][1] == expected_count)


def wait_for_idle_worker(settings):
    """A worker with the solo pool answers a ping only between tasks."""
    with create_celery_app(settings) as app:
        wait_until(lambda: app.control.ping(limit=1))


def assert_scans_completed(account, settings, expected_count):
    """No scan is left analyzing, none is counted twice, and no file is orphaned."""
    assert list_statuses(account) == ["done"] * expected_count
    assert account.get_usage()["used"] == expected_count
    assert len(list_stored_photos(settings)) == expected_count
