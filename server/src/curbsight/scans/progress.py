"""Carries scan progress from workers to API processes, on one Redis channel per user."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import anyio
import redis.asyncio
from redis import Redis, RedisError
from redis.asyncio.client import PubSub

from curbsight.config import Settings
from curbsight.scans.schemas import ProgressEvent, ScanStage

logger = logging.getLogger(__name__)

# Each waiting upload and each WebSocket holds one connection; the client's default is 100.
MAX_SUBSCRIBER_COUNT = 2_000
SUBSCRIBE_TIMEOUT_SECONDS = 5


class ProgressSubscription:
    def __init__(self, pubsub: PubSub) -> None:
        self._pubsub = pubsub

    async def receive_event(self, timeout_seconds: float) -> ProgressEvent | None:
        message = await self._pubsub.get_message(
            ignore_subscribe_messages=True, timeout=timeout_seconds
        )
        return ProgressEvent.model_validate_json(message["data"]) if message else None


class ProgressChannel:
    def __init__(self, publisher: Redis, settings: Settings) -> None:
        self._publisher = publisher
        self._subscriber = redis.asyncio.Redis.from_url(
            settings.redis_url, max_connections=MAX_SUBSCRIBER_COUNT
        )
        self._key_prefix = settings.redis_key_prefix

    def publish_stage(self, user_id: UUID, scan_id: UUID, stage: ScanStage) -> None:
        event = ProgressEvent(type="progress", scan_id=scan_id, stage=stage)
        try:
            self._publisher.publish(self._get_channel_name(user_id), event.model_dump_json())
        except RedisError as error:
            # MySQL holds the scan's state, so a lost event only delays the client's next poll.
            logger.warning("Stage %s of scan %s was not published: %r", stage, scan_id, error)

    @asynccontextmanager
    async def subscribe_to_user(self, user_id: UUID) -> AsyncIterator[ProgressSubscription]:
        pubsub = self._subscriber.pubsub()
        try:
            await pubsub.subscribe(self._get_channel_name(user_id))
            # Events are delivered only from the moment that Redis confirms the subscription.
            await pubsub.get_message(timeout=SUBSCRIBE_TIMEOUT_SECONDS)
            yield ProgressSubscription(pubsub)
        finally:
            # Without the shield, a cancelled subscriber would not release its connection.
            with anyio.CancelScope(shield=True):
                await pubsub.aclose()

    async def close_connections(self) -> None:
        await self._subscriber.aclose()

    def _get_channel_name(self, user_id: UUID) -> str:
        return f"{self._key_prefix}progress:{user_id}"
