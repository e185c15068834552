from tests.faults.blocking_reader import BLOCKING_PHOTO, block_reading, release_reading
from tests.faults.consistency import assert_scans_completed


def test_waiting_client_gets_its_verdict_after_the_worker_is_killed(
    account, settings, executor, control_socket, start_worker, run_recovery
):
    with start_worker() as worker:
        upload = executor.submit(account.create_scan, photo=BLOCKING_PHOTO)
        with block_reading(control_socket):
            worker.kill()
            worker.wait()

    with start_worker():
        run_recovery()
        release_reading(control_socket)

        assert upload.result()["status"] == "done"
    assert_scans_completed(account, settings, 1)
