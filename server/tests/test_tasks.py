from curbsight.tasks import create_worker_app
from tests.support.fakes import FakeSignReader
from tests.support.photos import make_photo_directory_unwritable
from tests.support.tables import count_rows


def run_scheduled_tasks(services):
    app = create_worker_app(services, FakeSignReader)
    for entry in app.conf.beat_schedule.values():
        app.tasks[entry["task"]]()


def test_schedule_purges_expired_scans(account, services, clock):
    account.create_scan()
    clock.advance_time(days=8)

    run_scheduled_tasks(services)

    assert "scans" not in count_rows(services)


def test_schedule_finishes_interrupted_account_deletions(account, services, settings):
    account.create_scan()
    with make_photo_directory_unwritable(settings):
        account.delete("/me")

    run_scheduled_tasks(services)

    assert count_rows(services) == {}
