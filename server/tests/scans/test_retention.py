import os
from datetime import timedelta

import pytest

from curbsight.scans import retention
from tests.support.photos import BLANK_PHOTO, list_stored_photos
from tests.support.tables import count_rows


def set_modification_time(path, instant):
    os.utime(path, (instant.timestamp(), instant.timestamp()))


@pytest.fixture
def orphan_path(settings):
    path = settings.photo_directory / "ab" / "abcdef.jpg"
    path.parent.mkdir(parents=True)
    path.write_bytes(BLANK_PHOTO)
    return path


def test_free_scan_expires_seven_days_after_it_was_taken(account, clock):
    scan = account.create_scan(taken_at=clock.now - timedelta(days=1))

    assert scan["expiresAt"] == "2027-01-18T15:00:00-05:00"


def test_free_scan_taken_eight_days_ago_is_absent_from_the_history(account, clock):
    account.create_scan()

    clock.advance_time(days=8)

    assert account.list_scans() == []


@pytest.mark.parametrize("suffix", ["", "/photo"])
def test_expired_scan_is_not_found_before_the_purge(account, clock, suffix):
    scan = account.create_scan()

    clock.advance_time(days=7)

    assert account.get(f"/scans/{scan['id']}{suffix}").status_code == 404


def test_premium_scan_is_never_purged(premium_account, services, clock):
    premium_account.create_scan()
    clock.advance_time(days=8)

    retention.purge_expired_scans(services)

    assert len(premium_account.list_scans()) == 1


def test_scan_that_arrives_expired_still_gets_its_verdict(account, services, clock, paused_queue):
    scan = account.create_scan(taken_at=clock.now - timedelta(days=8))

    retention.purge_expired_scans(services)
    paused_queue.run_next_scan()

    assert account.get_scan(scan["id"])["parkUntil"] == "2027-01-04T17:00:00-05:00"


def test_scan_that_arrives_expired_is_absent_from_the_history(account, clock):
    account.create_scan(taken_at=clock.now - timedelta(days=8))

    assert account.list_scans() == []


def test_purge_removes_only_expired_scans_and_their_photos(account, services, settings, clock):
    account.create_scan()
    clock.advance_time(days=2)
    recent_scan = account.create_scan()
    clock.advance_time(days=6)

    retention.purge_expired_scans(services)

    assert count_rows(services)["scans"] == len(list_stored_photos(settings)) == 1
    assert account.get(f"/scans/{recent_scan['id']}/photo").status_code == 200


def test_purge_continues_past_one_batch(account, services, clock, monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    for _ in range(3):
        account.create_scan()
    clock.advance_time(days=8)

    retention.purge_expired_scans(services)

    assert "scans" not in count_rows(services)


def test_old_photo_without_a_scan_is_purged(services, clock, orphan_path):
    set_modification_time(orphan_path, clock.now - timedelta(hours=2))

    retention.purge_orphaned_photos(services)

    assert not orphan_path.exists()


def test_photo_of_an_uncommitted_upload_is_kept(services, clock, orphan_path):
    set_modification_time(orphan_path, clock.now - timedelta(seconds=1))

    retention.purge_orphaned_photos(services)

    assert orphan_path.exists()


def test_old_photo_with_a_scan_is_kept(account, services, settings, clock):
    account.create_scan()
    [photo_path] = list_stored_photos(settings)
    set_modification_time(photo_path, clock.now - timedelta(hours=2))

    retention.purge_orphaned_photos(services)

    assert photo_path.exists()
