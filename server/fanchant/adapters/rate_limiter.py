import time

import structlog
from limits import RateLimitItem
from limits.aio import strategies
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.errors import StorageError
from pydantic import RedisDsn

from fanchant.errors import RateLimitedError

# A caller holds a pooled database connection, so few may wait for a storage that does not answer.
OUTAGE_RETRY_SECONDS = 10

logger = structlog.get_logger()


async def count_use(strategy: strategies.RateLimiter, limit: RateLimitItem, key: str) -> None:
    if await strategy.hit(limit, key):
        return
    window = await strategy.get_window_stats(limit, key)
    raise RateLimitedError(
        f"key={key} exceeds limit={limit}",
        retry_after_seconds=max(window.reset_time - time.time(), 0),
    )


class RateLimiter:
    """Counts in storage, which all processes share, and in this process while storage fails."""

    def __init__(self, storage: Storage) -> None:
        self.strategy = strategies.MovingWindowRateLimiter(storage)
        # For a moving window, MemoryStorage runs one thread job per stored key to expire it.
        self.fallback_strategy = strategies.FixedWindowRateLimiter(MemoryStorage())
        self.retry_time = 0.0

    async def enforce(self, limit: RateLimitItem, key: str) -> None:
        """Count one use of key, or raise RateLimitedError."""
        if time.monotonic() >= self.retry_time:
            try:
                await count_use(self.strategy, limit, key)
                return
            except StorageError:
                logger.warning("rate_limit_storage_unavailable")
                self.retry_time = time.monotonic() + OUTAGE_RETRY_SECONDS
        await count_use(self.fallback_strategy, limit, key)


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
