import sys
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient
from kombu.exceptions import OperationalError

from curbsight.api import create_app
from curbsight.scans.recovery import (
    MAX_ANALYSIS_DURATION,
    MAX_ATTEMPT_COUNT,
    STALL_TIMEOUT,
    recover_stalled_scans,
)
from tests.support.servers import POLL_INTERVAL_SECONDS, wait_until


def test_scan_whose_message_was_lost_is_queued_again(account, services, clock, paused_queue):
    scan = account.create_scan()
    paused_queue.messages.clear()
    clock.now += STALL_TIMEOUT

    recover_stalled_scans(services)
    paused_queue.run_next_scan()

    assert account.get_scan(scan["id"])["status"] == "done"


def test_scan_that_could_not_be_enqueued_is_recovered(account, services, clock):
    with patch.object(services.scan_queue, "enqueue_scan", side_effect=OperationalError):
        assert account.upload_scan().status_code == 503
    clock.now += STALL_TIMEOUT

    recover_stalled_scans(services)

    assert [scan["status"] for scan in account.list_scans()] == ["done"]


def test_recent_scan_is_not_queued_again(account, services, paused_queue):
    account.create_scan()

    recover_stalled_scans(services)

    assert len(paused_queue.messages) == 1


def test_completed_scan_is_unchanged(account, services, clock):
    scan = account.create_scan()
    clock.now += MAX_ANALYSIS_DURATION

    recover_stalled_scans(services)

    assert account.get_scan(scan["id"]) == scan


def test_scan_that_crashes_every_worker_fails(account, services, clock, paused_queue, sign_reader):
    sign_reader.on_read = sys.exit
    scan = account.create_scan()

    for _ in range(MAX_ATTEMPT_COUNT):
        with pytest.raises(SystemExit):
            paused_queue.run_next_scan()
        clock.now += STALL_TIMEOUT
        recover_stalled_scans(services)

    assert account.get_scan(scan["id"])["failureReason"] == "server_error"


@pytest.mark.usefixtures("paused_queue")
def test_overdue_scan_fails_and_releases_its_quota(account, services, clock):
    scan = account.create_scan()
    clock.now += MAX_ANALYSIS_DURATION

    recover_stalled_scans(services)

    assert account.get_scan(scan["id"])["failureReason"] == "server_error"
    assert account.get_usage()["remaining"] == 3


@pytest.mark.usefixtures("paused_queue")
def test_repeated_upload_does_not_postpone_the_timeout(account, services, clock):
    scan = account.create_scan()
    clock.now += MAX_ANALYSIS_DURATION
    account.create_scan(scan_id=scan["id"])

    recover_stalled_scans(services)

    assert account.get_scan(scan["id"])["failureReason"] == "server_error"


@pytest.mark.usefixtures("paused_queue")
def test_api_process_fails_an_overdue_scan_without_a_worker(account, services, settings, clock):
    scan = account.create_scan()
    clock.now += MAX_ANALYSIS_DURATION
    settings.recovery_interval_seconds = POLL_INTERVAL_SECONDS

    with TestClient(create_app(services)):
        wait_until(lambda: account.get_scan(scan["id"])["status"] != "analyzing")

    assert account.get_scan(scan["id"])["failureReason"] == "server_error"


@pytest.mark.parametrize("error_class", [OperationalError, RuntimeError])
def test_recovery_loop_continues_after_an_error(
    account, services, settings, clock, paused_queue, error_class
):
    account.create_scan()
    clock.now += STALL_TIMEOUT
    settings.recovery_interval_seconds = POLL_INTERVAL_SECONDS

    with (
        patch.object(paused_queue, "enqueue_scan", side_effect=error_class) as enqueue_scan,
        TestClient(create_app(services)),
    ):
        wait_until(lambda: enqueue_scan.called)
        clock.now += MAX_ANALYSIS_DURATION
        wait_until(lambda: account.list_scans()[0]["status"] != "analyzing")

    assert account.get_usage()["remaining"] == 3
