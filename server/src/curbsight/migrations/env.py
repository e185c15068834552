"""Migrates the database at CURBSIGHT_DATABASE_URL, or at the `database_url` attribute."""

from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

import curbsight.api  # noqa: F401 (importing the routes registers every model)
from curbsight.config import DatabaseSettings
from curbsight.database import Base, UtcDateTime


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Write UtcDateTime as its SQL type, so that a revision imports no application code."""
    return "mysql.DATETIME(fsp=6)" if isinstance(item, UtcDateTime) else False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
