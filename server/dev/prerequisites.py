"""Reports a missing prerequisite in one line."""

import socket

import redis
from pymysql.constants.CR import CR_CONN_HOST_ERROR
from sqlalchemy import URL, make_url
from sqlalchemy.exc import OperationalError

from curbsight.migrate import migrate_database
from dev.database import create_database

DEV_MYSQL_USER = "curbsight"
# Has every character class, as MySQL's validate_password component requires.
DEV_MYSQL_PASSWORD = "Local-dev-1"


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
            raise PrerequisiteError(
                f"MySQL is not running at {url}. "
                "Start it, or set CURBSIGHT_DATABASE_URL in server/.env."
            ) from None
        raise PrerequisiteError(
            f"MySQL refused the login ({reason}). {_describe_user_setup(url)}"
        ) from None
    migrate_database(database_url)


def _describe_user_setup(url: URL) -> str:
    """These steps work whether root has a password or logs in through the socket only."""
    user_url = url.set(username=DEV_MYSQL_USER, password=DEV_MYSQL_PASSWORD)
    account = f"{DEV_MYSQL_USER}@localhost"
    return (
        "In the MySQL console (sudo mysql, or mysql -u root -p), run: "
        f"CREATE USER {account} IDENTIFIED BY '{DEV_MYSQL_PASSWORD}'; "
        rf"GRANT ALL ON `curbsight\_%`.* TO {account}; "
        "Then add this line to server/.env: "
        f"CURBSIGHT_DATABASE_URL={user_url.render_as_string(hide_password=False)}"
    )


def check_redis(redis_url: str) -> None:
    try:
        with redis.Redis.from_url(redis_url) as client:
            client.ping()
    except redis.AuthenticationError:
        raise PrerequisiteError(
            "Redis refused the login. Add this line to server/.env, with its password: "
            "CURBSIGHT_REDIS_URL=redis://:PASSWORD@127.0.0.1:6379/0"
        ) from None
    except redis.RedisError as error:
        raise PrerequisiteError(
            f"Redis is not running ({error}). Start it, or set CURBSIGHT_REDIS_URL in server/.env."
        ) from None


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise PrerequisiteError(
            f"The API cannot listen: {error.strerror}. Free the port, or set CURBSIGHT_DEV_PORT."
        ) from None
