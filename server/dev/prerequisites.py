"""Reports in one line what the server lacks in order to start."""

import socket

import redis
from pymysql.constants.CR import CR_CONN_HOST_ERROR
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from curbsight.migrate import migrate_database
from dev.database import create_database


class PrerequisiteError(Exception):
    pass


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    url = make_url(database_url)
    try:
        create_database(database_url)
    except OperationalError as error:
        error_number, reason = error.orig.args
        if error_number == CR_CONN_HOST_ERROR:
            problem = f"MySQL is not running at {url}. Start it, or set"
        else:
            problem = f"MySQL refused {url} ({reason}). Put a user and password in"
        raise PrerequisiteError(f"{problem} CURBSIGHT_DATABASE_URL in server/.env.") from None
    migrate_database(database_url)


def check_redis(redis_url: str) -> None:
    try:
        with redis.Redis.from_url(redis_url) as client:
            client.ping()
    except redis.RedisError as error:
        if isinstance(error, redis.AuthenticationError):
            problem = "Redis refused the login. Put its password in"
        else:
            problem = f"Redis is not running ({error}). Start it, or set"
        raise PrerequisiteError(f"{problem} CURBSIGHT_REDIS_URL in server/.env.") from None


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise PrerequisiteError(
            f"The API cannot listen: {error.strerror}. Free the port, or set CURBSIGHT_DEV_PORT."
        ) from None
