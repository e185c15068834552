"""The worker's tasks and their schedule."""

from collections.abc import Callable
from functools import cache
from uuid import UUID

from celery import Celery
from celery.schedules import crontab
from celery.signals import worker_process_init
from sqlalchemy.orm import configure_mappers

from curbsight.auth.service import purge_expired_credentials
from curbsight.broker import ANALYZE_SCAN_TASK, create_celery_app
from curbsight.errors import OUTAGE_ERRORS
from curbsight.scans import analysis, retention
from curbsight.services import Services
from curbsight.subscriptions.refresh import refresh_due_subscriptions
from curbsight.users.deletion import erase_deleted_accounts

ANALYSIS_TIME_LIMIT_SECONDS = 60
SUBSCRIPTION_REFRESH_INTERVAL_SECONDS = 60
ACCOUNT_DELETION_SCHEDULE = crontab(minute="*/15")
# In UTC: night in North America.
PURGE_SCHEDULE = crontab(hour=9, minute=0)


def create_worker_app(
    services: Services, create_sign_reader: Callable[[], analysis.PhotoReader]
) -> Celery:
    app = create_celery_app(services.settings)
    get_sign_reader = cache(create_sign_reader)
    # SQLAlchemy would otherwise do this during the first scan.
    configure_mappers()

    # ONNX Runtime sessions do not survive a fork, so each pool process loads its own.
    @worker_process_init.connect(weak=False)
    def load_models(**_signal_arguments: object) -> None:
        get_sign_reader()

    @app.task(name=ANALYZE_SCAN_TASK, shared=False, time_limit=ANALYSIS_TIME_LIMIT_SECONDS)
    def analyze_scan(scan_id: UUID, attempt_index: int) -> None:
        analysis.analyze_scan(services, get_sign_reader(), scan_id, attempt_index)

    @app.task(name="refresh_subscriptions", shared=False)
    def refresh_subscriptions() -> None:
        refresh_due_subscriptions(services)

    @app.task(name="finish_account_deletions", shared=False)
    def finish_account_deletions() -> None:
        erase_deleted_accounts(services)

    # Without a retry, a short outage would postpone the purge by a day.
    @app.task(name="purge_expired_data", shared=False, autoretry_for=OUTAGE_ERRORS)
    def purge_expired_data() -> None:
        purge_expired_credentials(services)
        retention.purge_expired_scans(services)
        retention.purge_orphaned_photos(services)

    app.add_periodic_task(
        SUBSCRIPTION_REFRESH_INTERVAL_SECONDS,
        refresh_subscriptions.s(),
        expires=SUBSCRIPTION_REFRESH_INTERVAL_SECONDS,
    )
    app.add_periodic_task(ACCOUNT_DELETION_SCHEDULE, finish_account_deletions.s())
    app.add_periodic_task(PURGE_SCHEDULE, purge_expired_data.s())
    return app
