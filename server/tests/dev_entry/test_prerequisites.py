import socket

import pytest
from sqlalchemy import make_url

from dev.prerequisites import PrerequisiteError, check_port, check_redis, prepare_database
from tests.support.servers import LOOPBACK_HOST, find_free_port


def test_stopped_mysql_is_named():
    with pytest.raises(
        PrerequisiteError, match=r"^MySQL is not running.*CURBSIGHT_DATABASE_URL.*$"
    ):
        prepare_database(f"mysql+pymysql://root@{LOOPBACK_HOST}:{find_free_port()}/curbsight")


def test_refused_mysql_login_gives_the_setup_steps(run_settings):
    url = make_url(run_settings.database_url).set(username="curbsight_unknown", password="wrong")

    with pytest.raises(
        PrerequisiteError, match=r"^MySQL refused.*CREATE USER.*GRANT.*CURBSIGHT_DATABASE_URL=\S+$"
    ):
        prepare_database(url.render_as_string(hide_password=False))


def test_stopped_redis_is_named():
    with pytest.raises(PrerequisiteError, match=r"^Redis is not running.*CURBSIGHT_REDIS_URL.*$"):
        check_redis(f"redis://{LOOPBACK_HOST}:{find_free_port()}")


def test_occupied_port_is_named():
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        pytest.raises(PrerequisiteError, match="CURBSIGHT_DEV_PORT"),
    ):
        check_port(*listener.getsockname())
