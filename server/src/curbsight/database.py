"""The engine, and the column types and conventions of every table."""

import re
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    Dialect,
    Engine,
    Enum,
    ExceptionContext,
    MetaData,
    TypeDecorator,
    Uuid,
    create_engine,
    event,
)
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, declared_attr

CONNECT_TIMEOUT_SECONDS = 5
# Releases a thread whose server stopped responding without closing the connection.
STATEMENT_TIMEOUT_SECONDS = 30
POOL_SIZE = 10
MAX_ENUM_VALUE_LENGTH = 32
QUOTED_TEXT = re.compile("'.*'", re.DOTALL)


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime. MySQL stores no offset, and PyMySQL drops it without converting."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, _dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, _dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        datetime: UtcDateTime,
        # MariaDB has a native UUID type and MySQL has none; CHAR(32) is the same on both.
        UUID: Uuid(native_uuid=False),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=MAX_ENUM_VALUE_LENGTH,
            values_callable=_list_enum_values,
        ),
    }

    # Declare composite indexes after the model, with Index(), so that it inherits these options.
    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> dict[str, str]:
        # The default collations ignore accents, which would make josé@ and jose@ one account.
        return {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        database_url,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": STATEMENT_TIMEOUT_SECONDS,
        },
        # A read that follows a row lock must see what the lock's previous holder committed.
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        # An overflow connection closes after use, and opening one costs more CPU than a request.
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )
    event.listen(engine, "handle_error", _redact_error_message)
    return engine


def _redact_error_message(context: ExceptionContext) -> None:
    """Remove the values that MySQL quotes in a statement's error, such as a duplicate address."""
    if context.statement is None or context.sqlalchemy_exception is None:
        return
    driver_error = context.original_exception
    driver_error.args = tuple(
        QUOTED_TEXT.sub("[redacted]", argument) if isinstance(argument, str) else argument
        for argument in driver_error.args
    )
    context.sqlalchemy_exception.args = (repr(driver_error),)
