from unittest.mock import AsyncMock

import pytest
from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.errors import StorageError

from fanchant.adapters import rate_limiter
from fanchant.adapters.rate_limiter import RateLimiter
from fanchant.errors import RateLimitedError

LIMIT = RateLimitItemPerMinute(1)


@pytest.fixture
def failing_storage():
    storage = MemoryStorage()
    storage.acquire_entry = AsyncMock(side_effect=StorageError(TimeoutError()))
    return storage


async def test_limit_is_enforced_while_storage_fails(failing_storage):
    limiter = RateLimiter(failing_storage)
    await limiter.enforce(LIMIT, "key")

    with pytest.raises(RateLimitedError):
        await limiter.enforce(LIMIT, "key")


async def test_failed_storage_is_skipped_by_the_next_request(failing_storage):
    limiter = RateLimiter(failing_storage)
    await limiter.enforce(LIMIT, "first")

    await limiter.enforce(LIMIT, "second")

    assert failing_storage.acquire_entry.await_count == 1


async def test_failed_storage_is_used_again_after_the_delay(failing_storage, monkeypatch):
    monkeypatch.setattr(rate_limiter, "OUTAGE_RETRY_SECONDS", 0)
    limiter = RateLimiter(failing_storage)
    await limiter.enforce(LIMIT, "first")

    await limiter.enforce(LIMIT, "second")

    assert failing_storage.acquire_entry.await_count == 2
