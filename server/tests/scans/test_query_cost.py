import pytest
from sqlalchemy import event

from tests.support.account import LOCATION
from tests.support.tables import copy_scan

HISTORY_SIZE = 1000

pytestmark = pytest.mark.parametrize("path", ["/scans", "/usage", "/me", "/spot"])


def count_rows_read_per_query(engine, account, path):
    totals = []

    def record_total(connection, *_arguments):
        with connection.connection.cursor() as cursor:
            cursor.execute("SHOW SESSION STATUS LIKE 'Handler_read%'")
            totals.append(sum(int(value) for _name, value in cursor.fetchall()))

    event_names = ("before_cursor_execute", "after_cursor_execute")
    for event_name in event_names:
        event.listen(engine, event_name, record_total)
    account.get(path).raise_for_status()
    for event_name in event_names:
        event.remove(engine, event_name, record_total)
    return [after - before for before, after in zip(totals[::2], totals[1::2], strict=True)]


def test_query_count_does_not_grow_with_the_history(premium_account, engine, path):
    premium_account.save_reminder(premium_account.create_scan(**LOCATION))
    expected_count = len(count_rows_read_per_query(engine, premium_account, path))

    for _ in range(3):
        premium_account.save_reminder(premium_account.create_scan(**LOCATION))

    assert len(count_rows_read_per_query(engine, premium_account, path)) == expected_count


@pytest.mark.parametrize("location", [LOCATION, {}], ids=["located", "unlocated"])
def test_no_query_reads_the_whole_history(premium_account, engine, path, location):
    copy_scan(engine, premium_account.create_scan(**location)["id"], HISTORY_SIZE)

    assert max(count_rows_read_per_query(engine, premium_account, path)) < HISTORY_SIZE / 10
