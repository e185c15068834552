"""API and worker processes that reach MySQL and Redis through proxies.

These fixtures replace the in-process ones of the same name.
"""

import socket
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from math import inf
from uuid import uuid4

import pytest

from curbsight.clock import get_system_time
from curbsight.scans.recovery import STALL_TIMEOUT, recover_stalled_scans
from curbsight.services import create_services
from dev.processes import run_worker
from dev.temporary_settings import create_temporary_settings, delete_redis_keys, export_settings
from tests.faults.tcp_proxy import run_proxy
from tests.support.account import Account
from tests.support.servers import LOOPBACK_HOST, TIMEOUT_SECONDS, run_api


@pytest.fixture(scope="package")
def settings():
    with create_temporary_settings() as settings:
        settings.scan_wait_seconds = TIMEOUT_SECONDS
        settings.recovery_interval_seconds = inf
        yield settings


@pytest.fixture(scope="package")
def services(settings):
    return create_services(settings)


@pytest.fixture(scope="package")
def mysql_proxy(settings):
    with run_proxy(settings.database_url, default_port=3306) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def redis_proxy(settings):
    with run_proxy(settings.redis_url, default_port=6379) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def control_socket():
    with socket.create_server((LOOPBACK_HOST, 0)) as control_socket:
        control_socket.settimeout(TIMEOUT_SECONDS)
        yield control_socket


@pytest.fixture(scope="package")
def environment(settings, mysql_proxy, redis_proxy, control_socket):
    return export_settings(settings) | {
        "CURBSIGHT_DATABASE_URL": mysql_proxy.url,
        "CURBSIGHT_REDIS_URL": redis_proxy.url,
        "READER_CONTROL_PORT": str(control_socket.getsockname()[1]),
    }


@pytest.fixture(scope="package")
def client(environment):
    with run_api(environment) as (_process, client):
        yield client


@pytest.fixture(scope="package")
def start_worker(settings, environment):
    return lambda pool="solo": run_worker(
        "tests.faults.worker", ["--pool", pool, "--concurrency", "1"], settings, environment
    )


@pytest.fixture(scope="module")
def worker(start_worker, settings):
    with start_worker() as process:
        yield process
    # The next module's worker starts on an empty queue.
    delete_redis_keys(settings)


@pytest.fixture
def create_account(client):
    accounts = []

    def create_account():
        accounts.append(Account(client, get_system_time, f"{uuid4().hex}@example.com"))
        return accounts[-1]

    yield create_account
    for account in accounts:
        account.delete("/me")


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=50) as executor:
        yield executor


@pytest.fixture
def run_recovery(services):
    """Runs one recovery pass as if STALL_TIMEOUT had passed."""
    later_services = replace(services, clock=lambda: get_system_time() + STALL_TIMEOUT)
    return lambda: recover_stalled_scans(later_services)
