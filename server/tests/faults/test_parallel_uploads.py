from uuid import uuid4

import pytest

from tests.faults.blocking_reader import BLOCKING_PHOTO, block_reading
from tests.faults.consistency import assert_scans_completed, wait_for_waiting_uploads

pytestmark = pytest.mark.usefixtures("worker")


def test_twenty_parallel_uploads_of_a_free_user_complete_three(account, settings, executor):
    responses = list(executor.map(lambda _: account.upload_scan(), range(20)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 17
    assert_scans_completed(account, settings, 3)


def test_twenty_parallel_uploads_with_one_id_complete_one(account, settings, executor):
    scan_id = uuid4()

    scans = list(executor.map(lambda _: account.create_scan(scan_id=scan_id), range(20)))

    assert scans == [account.get_scan(scan_id)] * 20
    assert_scans_completed(account, settings, 1)


def test_fifty_waiting_uploads_do_not_starve_other_requests(
    premium_account, settings, executor, control_socket
):
    executor.submit(premium_account.upload_scan, photo=BLOCKING_PHOTO)
    with block_reading(control_socket):
        for _ in range(49):
            executor.submit(premium_account.upload_scan)
        wait_for_waiting_uploads(premium_account, settings, 50)

        assert premium_account.get("/me").status_code == 200
