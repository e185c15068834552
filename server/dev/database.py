"""Creates, migrates and drops databases on a running MySQL server."""

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

from dev.settings import SERVER_DIRECTORY


def create_database(database_url: str) -> None:
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {name}")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE {name}")


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.begin() as connection:
        connection.exec_driver_sql(statement_template.format(name=name))
