"""Upgrades the database at CURBSIGHT_DATABASE_URL: `python -m curbsight.migrate`."""

import logging

from alembic import command
from alembic.config import Config

from curbsight.config import DatabaseSettings


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "curbsight:migrations")
    return config


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    migrate_database(DatabaseSettings().database_url)
