"""The Celery configuration, and the producer side of the scan queue."""

from enum import IntEnum
from typing import Protocol
from uuid import UUID

from celery import Celery

from curbsight.config import Settings

ANALYZE_SCAN_TASK = "analyze_scan"
SOCKET_TIMEOUT_SECONDS = 5
MODEL_LOAD_TIMEOUT_SECONDS = 120


class TaskPriority(IntEnum):
    """The Redis transport serves the lowest number first, in steps of 3."""

    PREMIUM = 0
    STANDARD = 3


def create_celery_app(settings: Settings) -> Celery:
    app = Celery(
        "curbsight", broker=settings.redis_url, backend=settings.redis_url, set_as_current=False
    )
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_timeout": SOCKET_TIMEOUT_SECONDS,
            "socket_connect_timeout": SOCKET_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        result_backend_transport_options={"global_keyprefix": settings.redis_key_prefix},
        redis_socket_timeout=SOCKET_TIMEOUT_SECONDS,
        redis_socket_connect_timeout=SOCKET_TIMEOUT_SECONDS,
        # Stores the task's name with its result.
        result_extended=True,
        task_default_priority=TaskPriority.STANDARD,
        # Priority does not apply to prefetched tasks, so a process reserves only the one it runs.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_proc_alive_timeout=MODEL_LOAD_TIMEOUT_SECONDS,
    )
    return app


class ScanQueue(Protocol):
    def enqueue_scan(self, scan_id: UUID, attempt_index: int, *, has_priority: bool) -> None: ...


class CeleryScanQueue:
    def __init__(self, app: Celery) -> None:
        self._app = app

    def enqueue_scan(self, scan_id: UUID, attempt_index: int, *, has_priority: bool) -> None:
        self._app.send_task(
            ANALYZE_SCAN_TASK,
            args=[scan_id, attempt_index],
            priority=TaskPriority.PREMIUM if has_priority else TaskPriority.STANDARD,
            # A scan's result is committed to MySQL together with its usage.
            ignore_result=True,
        )
