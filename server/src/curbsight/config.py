"""Settings, read from CURBSIGHT_* environment variables and a .env file."""

from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from curbsight.subscriptions.settings import AppStoreSettings, GooglePlaySettings

MIN_SECRET_LENGTH = 32
# Rejects a repeated placeholder. 64 random hexadecimal digits have more distinct characters.
MIN_SECRET_DISTINCT_CHARACTERS = 10


def _validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


def _validate_rate_limit(rate_limit: str) -> str:
    limits.parse(rate_limit)
    return rate_limit


SecretKey = Annotated[SecretStr, AfterValidator(_validate_secret)]
RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]


class SmtpSettings(BaseModel):
    host: str = "localhost"
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str = "Curbsight <no-reply@localhost>"


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_prefix="CURBSIGHT_",
        env_nested_delimiter="__",
        env_file=".env",
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretKey
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "curbsight:"
    photo_directory: Path

    # How long POST /scans waits for the verdict before it answers 202. The app waits 30 s.
    scan_wait_seconds: float = Field(default=20, ge=0)
    recovery_interval_seconds: float = Field(default=5, gt=0)

    reader_thread_count: int = Field(default=1, ge=1)

    code_limit_per_address: RateLimit = "5/hour"
    code_limit_per_client: RateLimit = "60/hour"
    upload_limit_per_user: RateLimit = "60/minute"
    receipt_limit_per_user: RateLimit = "20/minute"

    smtp: SmtpSettings = SmtpSettings()
    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None
