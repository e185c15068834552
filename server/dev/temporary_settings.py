"""Storage of its own for a test or benchmark run, on the development MySQL and Redis servers."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from pydantic import SecretStr
from redis import Redis
from sqlalchemy import make_url

from curbsight.config import Settings
from dev.database import drop_database
from dev.prerequisites import check_redis, prepare_database
from dev.settings import DevSettings


@contextmanager
def create_temporary_settings() -> Iterator[Settings]:
    """Create a migrated database, a Redis key prefix and a photo directory; remove them on exit."""
    dev_settings = DevSettings()
    name = f"curbsight_temporary_{secrets.token_hex(4)}"
    database_url = make_url(dev_settings.database_url).set(database=name)
    with TemporaryDirectory() as photo_directory:
        # Unlike the constructor, this reads nothing else from the developer's environment.
        settings = Settings.model_construct(
            database_url=database_url.render_as_string(hide_password=False),
            redis_url=dev_settings.redis_url,
            redis_key_prefix=f"{name}:",
            photo_directory=Path(photo_directory),
            secret_key=SecretStr(secrets.token_hex()),
        )
        check_redis(settings.redis_url)
        prepare_database(settings.database_url)
        try:
            yield settings
        finally:
            drop_database(settings.database_url)
            delete_redis_keys(settings)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}*", count=1000):
            client.delete(key)


def export_settings(settings: Settings) -> dict[str, str]:
    """Return the environment variables that give a child process the same top-level settings."""
    values = settings.model_dump(exclude={"smtp", "app_store", "google_play"}, exclude_none=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    return {f"CURBSIGHT_{name.upper()}": str(value) for name, value in values.items()}
