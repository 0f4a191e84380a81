"""Carries socket events from any process to every API process."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Protocol

from redis.asyncio import Redis

CHANNEL = "fanchant:socket-events"
TIMEOUT_SECONDS = 2


class EventBus(Protocol):
    async def publish(self, message: bytes) -> None: ...

    def subscribe(self) -> AbstractAsyncContextManager[AsyncIterator[bytes]]:
        """Receive what is published from now on. The iterator raises when the bus fails."""

    async def close(self) -> None:
        """Release the connections of the current event loop."""


class RedisEventBus:
    def __init__(self, redis_url: str) -> None:
        self.redis_url = redis_url
        self.publisher = Redis.from_url(redis_url, socket_timeout=TIMEOUT_SECONDS)

    async def publish(self, message: bytes) -> None:
        await self.publisher.publish(CHANNEL, message)

    @asynccontextmanager
    async def subscribe(self) -> AsyncIterator[AsyncIterator[bytes]]:
        subscriber = Redis.from_url(self.redis_url, socket_timeout=None, socket_keepalive=True)
        async with subscriber, subscriber.pubsub(ignore_subscribe_messages=True) as pubsub:
            await pubsub.subscribe(CHANNEL)
            yield (message["data"] async for message in pubsub.listen())

    async def close(self) -> None:
        await self.publisher.aclose()
