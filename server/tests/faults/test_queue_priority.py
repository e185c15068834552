import sys

import pytest

from tests.faults.blocking_reader import BLOCKING_PHOTO, block_reading
from tests.faults.consistency import list_statuses, wait_for_waiting_uploads

LINUX_ONLY = pytest.mark.skipif(sys.platform != "linux", reason="the prefork pool needs Linux")


@pytest.mark.parametrize("pool", ["solo", pytest.param("prefork", marks=LINUX_ONLY)])
def test_premium_scan_runs_before_a_queued_free_scan(
    premium_account, create_account, settings, executor, control_socket, start_worker, pool
):
    free_account = create_account()
    with start_worker(pool):
        executor.submit(free_account.upload_scan, photo=BLOCKING_PHOTO)
        with block_reading(control_socket):
            executor.submit(free_account.upload_scan, photo=BLOCKING_PHOTO)
            wait_for_waiting_uploads(free_account, settings, 2)
            executor.submit(premium_account.upload_scan)
            wait_for_waiting_uploads(premium_account, settings, 1)

        with block_reading(control_socket):
            assert list_statuses(premium_account) == ["done"]
