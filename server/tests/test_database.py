import traceback

import pytest
from alembic import command
from sqlalchemy import inspect
from sqlalchemy.exc import IntegrityError, OperationalError

from curbsight.database import create_database_engine
from curbsight.migrate import create_alembic_config
from curbsight.users.models import User
from dev.temporary_settings import create_temporary_settings


def test_datetime_keeps_its_instant_and_microseconds(session_factory, clock):
    created_at = clock.now.replace(microsecond=999_999)
    user = User(email="driver@example.com", created_at=created_at)
    with session_factory.begin() as session:
        session.add(user)

    with session_factory() as session:
        assert session.get(User, user.id).created_at == created_at


def test_sql_error_does_not_quote_user_data(session_factory, account, clock):
    with pytest.raises(IntegrityError) as error_info, session_factory.begin() as session:
        session.add(User(email=account.email, created_at=clock.now))

    logged_text = "".join(traceback.format_exception(error_info.value))
    assert "Duplicate entry" in logged_text
    assert account.email not in logged_text


def test_sql_error_keeps_its_description(engine):
    with engine.connect() as connection, pytest.raises(OperationalError, match="1 column"):
        connection.exec_driver_sql("SELECT (1, 2)")


def test_migrations_can_be_reverted():
    with create_temporary_settings() as settings:
        command.downgrade(create_alembic_config(settings.database_url), "base")

        table_names = inspect(create_database_engine(settings.database_url)).get_table_names()

    assert table_names == ["alembic_version"]
