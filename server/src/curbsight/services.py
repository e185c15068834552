"""Everything outside the process that the API and the worker use."""

from collections.abc import Callable
from dataclasses import dataclass

from redis import Redis
from sqlalchemy.orm import Session, sessionmaker

from curbsight.auth.codes import generate_random_code
from curbsight.auth.mailer import Mailer, SmtpMailer
from curbsight.broker import CeleryScanQueue, ScanQueue, create_celery_app
from curbsight.clock import Clock, get_system_time
from curbsight.config import Settings
from curbsight.database import create_database_engine
from curbsight.rate_limiter import RateLimiter
from curbsight.scans.photo_store import PhotoStore
from curbsight.scans.progress import ProgressChannel
from curbsight.subscriptions.stores.registry import StoreVerifiers, create_store_verifiers


@dataclass(frozen=True, kw_only=True)
class Services:
    settings: Settings
    clock: Clock
    session_factory: sessionmaker[Session]
    redis: Redis
    rate_limiter: RateLimiter
    photo_store: PhotoStore
    scan_queue: ScanQueue
    progress_channel: ProgressChannel
    mailer: Mailer
    # Takes the e-mail address that the code is for.
    generate_code: Callable[[str], str]
    store_verifiers: StoreVerifiers


def create_services(settings: Settings) -> Services:
    """Create the release services. Nothing connects before its first use."""
    redis = Redis.from_url(settings.redis_url)
    return Services(
        settings=settings,
        clock=get_system_time,
        session_factory=sessionmaker(
            create_database_engine(settings.database_url), expire_on_commit=False
        ),
        redis=redis,
        rate_limiter=RateLimiter(settings),
        photo_store=PhotoStore(settings.photo_directory),
        scan_queue=CeleryScanQueue(create_celery_app(settings)),
        progress_channel=ProgressChannel(redis, settings),
        mailer=SmtpMailer(settings.smtp),
        generate_code=lambda _email: generate_random_code(),
        store_verifiers=create_store_verifiers(settings, get_system_time),
    )
