import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager


async def iterate_queue(queue: asyncio.Queue[bytes]) -> AsyncIterator[bytes]:
    while True:
        yield await queue.get()


class MemoryEventBus:
    """An event bus within one process. Worker threads publish from their own event loops."""

    def __init__(self) -> None:
        self.loop_by_queue: dict[asyncio.Queue[bytes], asyncio.AbstractEventLoop] = {}

    async def publish(self, message: bytes) -> None:
        for queue, loop in list(self.loop_by_queue.items()):
            loop.call_soon_threadsafe(queue.put_nowait, message)

    @asynccontextmanager
    async def subscribe(self) -> AsyncIterator[AsyncIterator[bytes]]:
        queue: asyncio.Queue[bytes] = asyncio.Queue()
        self.loop_by_queue[queue] = asyncio.get_running_loop()
        try:
            yield iterate_queue(queue)
        finally:
            del self.loop_by_queue[queue]

    async def close(self) -> None:
        """Do nothing: the bus has no connections."""
