"""Settings with defaults for MySQL and Redis on their standard local ports."""

from pathlib import Path

from pydantic import AwareDatetime, Field, SecretStr
from pydantic_settings import SettingsConfigDict

from curbsight.clock import get_system_time
from curbsight.config import RateLimit, SecretKey, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY / ".env")

    database_url: str = "mysql+pymysql://root@127.0.0.1:3306/curbsight_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "curbsight_dev:"
    photo_directory: Path = SERVER_DIRECTORY / "var" / "photos"
    secret_key: SecretKey = SecretStr("a-public-key-for-development-only")
    reader_thread_count: int = 2
    code_limit_per_address: RateLimit = "1000/hour"
    code_limit_per_client: RateLimit = "1000/hour"

    # Every interface, so that a phone on the local network can connect.
    dev_host: str = "0.0.0.0"
    dev_port: int = 8000
    # What the server's clock shows at dev_started_at. None is the system time.
    dev_clock_start: AwareDatetime | None = None
    dev_started_at: AwareDatetime = Field(default_factory=get_system_time)
