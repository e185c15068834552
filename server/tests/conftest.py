"""An API on real MySQL and Redis. Only tests that request these fixtures need the servers."""

from dataclasses import replace
from functools import partial
from math import inf
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete
from sqlalchemy.orm import sessionmaker

from curbsight.api import create_app
from curbsight.database import Base, create_database_engine
from curbsight.services import create_services
from dev.fake_receipt_verifier import create_fake_store_verifiers
from dev.prerequisites import PrerequisiteError
from dev.sign_in import generate_dev_code
from dev.temporary_settings import create_temporary_settings
from tests.support.account import Account
from tests.support.clock import FakeClock
from tests.support.fakes import FakeSignReader, InlineScanQueue, RecordingMailer


@pytest.fixture(scope="session")
def run_settings():
    try:
        with create_temporary_settings() as settings:
            yield settings
    except PrerequisiteError as error:
        pytest.exit(str(error))


@pytest.fixture(scope="session")
def engine(run_settings):
    engine = create_database_engine(run_settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    with engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(delete(table))
    return sessionmaker(engine, expire_on_commit=False)


@pytest.fixture
def settings(run_settings, tmp_path):
    return run_settings.model_copy(
        update={
            "redis_key_prefix": f"{run_settings.redis_key_prefix}{uuid4().hex}:",
            "photo_directory": tmp_path / "photos",
            "scan_wait_seconds": 0,
            "recovery_interval_seconds": inf,
        }
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def sign_reader():
    return FakeSignReader()


@pytest.fixture
def store_verifiers(clock):
    return create_fake_store_verifiers(clock)


@pytest.fixture
def services(settings, session_factory, clock, mailer, sign_reader, store_verifiers):
    worker_services = replace(
        create_services(settings),
        session_factory=session_factory,
        clock=clock,
        mailer=mailer,
        generate_code=generate_dev_code,
        store_verifiers=store_verifiers,
    )
    return replace(worker_services, scan_queue=InlineScanQueue(worker_services, sign_reader))


@pytest.fixture
def paused_queue(services):
    services.scan_queue.is_paused = True
    return services.scan_queue


@pytest.fixture
def client(services):
    with TestClient(create_app(services)) as client:
        yield client


@pytest.fixture
def sign_in(client, clock):
    return partial(Account, client, clock)


@pytest.fixture
def account(sign_in):
    return sign_in("driver@example.com")


@pytest.fixture
def premium_account(account):
    account.buy_premium()
    return account
