from concurrent.futures import ThreadPoolExecutor

from curbsight.users.deletion import erase_deleted_accounts
from tests.support.account import LOCATION
from tests.support.photos import list_stored_photos, make_photo_directory_unwritable
from tests.support.tables import count_rows


def assert_nothing_is_stored(services):
    assert count_rows(services) == {}
    assert list_stored_photos(services.settings) == []


def test_deletion_removes_every_row_and_file(premium_account, client, services):
    premium_account.save_reminder(premium_account.create_scan(**LOCATION))
    client.post("/auth/code", json={"email": premium_account.email})

    premium_account.delete("/me")

    assert_nothing_is_stored(services)


def test_deletion_signs_out_every_device(account, sign_in):
    other_device = sign_in(account.email)

    account.delete("/me")

    assert account.get("/me").status_code == other_device.get("/me").status_code == 401


def test_same_address_starts_an_empty_account_after_deletion(premium_account, sign_in):
    premium_account.create_scan(**LOCATION)
    premium_account.delete("/me")

    new_account = sign_in(premium_account.email)

    assert new_account.list_scans() == []
    assert new_account.get_usage()["remaining"] == 3


def test_deletion_keeps_the_data_of_another_user(account, sign_in):
    other_account = sign_in("other@example.com")
    scan = other_account.create_scan()

    account.delete("/me")

    assert other_account.get(f"/scans/{scan['id']}/photo").status_code == 200


def test_deletion_with_a_queued_scan_leaves_nothing(account, services, paused_queue):
    account.create_scan()

    account.delete("/me")
    paused_queue.run_next_scan()

    assert_nothing_is_stored(services)


def test_deletion_while_a_scan_is_read_leaves_nothing(account, services, paused_queue, sign_reader):
    account.create_scan()
    sign_reader.on_read = lambda: account.delete("/me")

    paused_queue.run_next_scan()

    assert_nothing_is_stored(services)


def test_deletion_during_parallel_uploads_leaves_nothing(premium_account, services):
    with ThreadPoolExecutor(10) as executor:
        uploads = [executor.submit(premium_account.upload_scan) for _ in range(20)]
        uploads[0].result()
        premium_account.delete("/me")

    assert {upload.result().status_code for upload in uploads} <= {200, 202, 401, 404}
    assert_nothing_is_stored(services)


def test_interrupted_deletion_is_finished_by_the_periodic_task(account, services, settings):
    account.create_scan()
    with make_photo_directory_unwritable(settings):
        account.delete("/me").raise_for_status()

    erase_deleted_accounts(services)

    assert_nothing_is_stored(services)


def test_interrupted_deletion_already_releases_the_address(account, settings, sign_in):
    account.create_scan()

    with make_photo_directory_unwritable(settings):
        account.delete("/me")

    assert sign_in(account.email).list_scans() == []
