import time

import structlog
from limits import RateLimitItem
from limits.aio.storage import RedisStorage, Storage
from limits.aio.strategies import MovingWindowRateLimiter
from limits.errors import StorageError
from pydantic import RedisDsn

from fanchant.errors import RateLimitedError

# A caller holds a pooled database connection, so few may wait for a storage that does not answer.
OUTAGE_RETRY_SECONDS = 10

logger = structlog.get_logger()


class RateLimiter:
    def __init__(self, storage: Storage) -> None:
        self.strategy = MovingWindowRateLimiter(storage)
        self.retry_time = 0.0

    async def enforce(self, limit: RateLimitItem, key: str) -> None:
        """Count one use of key, or raise RateLimitedError. A storage outage allows the use."""
        if time.monotonic() < self.retry_time:
            return
        try:
            if await self.strategy.hit(limit, key):
                return
            window = await self.strategy.get_window_stats(limit, key)
        except StorageError:
            logger.warning("rate_limit_storage_unavailable")
            self.retry_time = time.monotonic() + OUTAGE_RETRY_SECONDS
            return
        raise RateLimitedError(
            f"key={key} exceeds limit={limit}",
            retry_after_seconds=max(window.reset_time - time.time(), 0),
        )


def create_redis_rate_limiter(redis_url: str) -> RateLimiter:
    # RedisDsn adds the default port, which limits requires.
    return RateLimiter(
        RedisStorage(
            f"async+{RedisDsn(redis_url)}",
            implementation="redispy",
            wrap_exceptions=True,
            socket_timeout=2,
        )
    )
