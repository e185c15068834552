from contextlib import closing
from http.client import HTTPConnection
from uuid import uuid4

import pytest

from curbsight.clock import get_system_time
from dev.temporary_settings import delete_redis_keys
from tests.faults.blocking_reader import BLOCKING_PHOTO, block_reading, release_reading
from tests.faults.consistency import (
    assert_scans_completed,
    wait_for_idle_worker,
    wait_for_scans,
    wait_for_waiting_uploads,
)
from tests.support.photos import BLANK_PHOTO, make_photo_directory_unwritable
from tests.support.responses import get_error

RETRYABLE_ERROR = (503, "service_unavailable", None)

pytestmark = pytest.mark.usefixtures("worker")


@pytest.mark.parametrize("proxy_fixture", ["mysql_proxy", "redis_proxy"])
def test_upload_during_an_outage_succeeds_on_retry(request, account, settings, proxy_fixture):
    scan_id = uuid4()
    with request.getfixturevalue(proxy_fixture).simulate_outage():
        assert get_error(account.upload_scan(scan_id=scan_id)) == RETRYABLE_ERROR

    account.upload_scan(scan_id=scan_id)

    assert_scans_completed(account, settings, 1)


@pytest.mark.parametrize("proxy_fixture", ["mysql_proxy", "redis_proxy"])
def test_server_is_not_ready_during_an_outage(request, client, proxy_fixture):
    with request.getfixturevalue(proxy_fixture).simulate_outage():
        assert get_error(client.get("/ready")) == RETRYABLE_ERROR


def test_dropped_idle_mysql_connections_are_replaced(account, mysql_proxy):
    account.create_scan()

    mysql_proxy.drop_connections()

    assert account.create_scan()["status"] == "done"


def test_scan_survives_a_mysql_outage_before_its_result_is_saved(
    account, settings, executor, control_socket, mysql_proxy, run_recovery
):
    executor.submit(account.upload_scan, photo=BLOCKING_PHOTO)
    connection, _address = control_socket.accept()
    with mysql_proxy.simulate_outage():
        connection.close()
        wait_for_idle_worker(settings)

    run_recovery()
    release_reading(control_socket)

    wait_for_scans(account, ["done"])
    assert_scans_completed(account, settings, 1)


def test_queued_scans_survive_a_redis_restart(
    account, settings, executor, control_socket, redis_proxy, run_recovery
):
    uploads = [executor.submit(account.upload_scan, photo=BLOCKING_PHOTO)]
    with block_reading(control_socket):
        uploads += [executor.submit(account.upload_scan) for _ in range(2)]
        wait_for_waiting_uploads(account, settings, 3)
        with redis_proxy.simulate_outage():
            delete_redis_keys(settings)
            assert [upload.result().status_code for upload in uploads] == [202] * 3

    run_recovery()

    wait_for_scans(account, ["done"] * 3)
    assert_scans_completed(account, settings, 3)


def test_upload_to_an_unwritable_photo_directory_succeeds_on_retry(account, settings):
    scan_id = uuid4()
    with make_photo_directory_unwritable(settings):
        assert get_error(account.upload_scan(scan_id=scan_id)) == RETRYABLE_ERROR

    account.upload_scan(scan_id=scan_id)

    assert_scans_completed(account, settings, 1)


def test_disconnect_during_an_upload_stores_nothing(account, client, settings):
    with open_upload(client, account, BLANK_PHOTO, missing_byte_count=100):
        pass

    account.create_scan()

    assert_scans_completed(account, settings, 1)


def test_disconnect_before_the_verdict_still_completes_the_scan(
    account, client, settings, control_socket
):
    with open_upload(client, account, BLOCKING_PHOTO) as connection, block_reading(control_socket):
        connection.close()

    wait_for_scans(account, ["done"])
    assert_scans_completed(account, settings, 1)


def open_upload(client, account, photo, missing_byte_count=0):
    """Send an upload without its last `missing_byte_count` bytes, and read no response."""
    form = {"id": str(uuid4()), "takenAt": get_system_time().isoformat(), "timezone": "UTC"}
    request = client.build_request(
        "POST", "/scans", headers=account.headers, data=form, files={"photo": photo}
    )
    body = request.read()
    connection = HTTPConnection(request.url.host, request.url.port)
    connection.request("POST", "/scans", body[: len(body) - missing_byte_count], request.headers)
    return closing(connection)
