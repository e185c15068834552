import pytest

from curbsight.broker import create_celery_app
from tests.support.servers import wait_until

pytestmark = pytest.mark.usefixtures("worker")


def test_outcome_of_a_periodic_task_is_stored(settings):
    with create_celery_app(settings) as app:
        result = app.send_task("purge_expired_data")
        wait_until(result.ready)

        assert (result.name, result.state) == ("purge_expired_data", "SUCCESS")


def test_purge_during_an_outage_is_retried(settings, mysql_proxy):
    with create_celery_app(settings) as app, mysql_proxy.simulate_outage():
        result = app.send_task("purge_expired_data")
        wait_until(lambda: result.state != "PENDING")

        assert result.state == "RETRY"
