"""Creates and drops databases on a running MySQL server."""

from sqlalchemy import NullPool, create_engine, make_url


def create_database(database_url: str) -> None:
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {name}")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE {name}")


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.begin() as connection:
        connection.exec_driver_sql(statement_template.format(name=name))
