"""Request limits that every API process shares through Redis."""

import math
import time

import limits
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from curbsight.config import Settings
from curbsight.errors import ApiError, ErrorCode


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._limiter = MovingWindowRateLimiter(
            RedisStorage(settings.redis_url, key_prefix=f"{settings.redis_key_prefix}limits")
        )

    def count_request(self, rate_limit: str, key: str) -> None:
        """Count one request for `key`; raise RATE_LIMITED if that exceeds `rate_limit`."""
        limit = limits.parse(rate_limit)
        if not self._limiter.hit(limit, key):
            raise self._create_error(limit, key)

    def check_limit(self, rate_limit: str, key: str) -> None:
        """Raise RATE_LIMITED if `key` has reached `rate_limit`, without counting a request."""
        limit = limits.parse(rate_limit)
        if not self._limiter.test(limit, key):
            raise self._create_error(limit, key)

    def _create_error(self, limit: limits.RateLimitItem, key: str) -> ApiError:
        reset_time = self._limiter.get_window_stats(limit, key).reset_time
        retry_seconds = max(1, math.ceil(reset_time - time.time()))
        return ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit is {limit}. Retry in {retry_seconds} seconds.",
            headers={"Retry-After": str(retry_seconds)},
        )
