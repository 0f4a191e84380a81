"""Delivers the event bus to the sockets of this process."""

import asyncio

import structlog
from socketio import AsyncServer

from fanchant.adapters.event_bus import EventBus
from fanchant.realtime.batching import RoomBatcher
from fanchant.realtime.events import (
    BUS_EVENT_ADAPTER,
    BatchedBroadcast,
    Broadcast,
    BusEvent,
    Disconnect,
)
from fanchant.realtime.rooms import get_socket_ids

RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def deliver_event(server: AsyncServer, batcher: RoomBatcher, event: BusEvent) -> None:
    match event:
        case Broadcast():
            await server.emit(
                event.event_name,
                event.payload,
                to=list(event.rooms),
                skip_sid=get_socket_ids(server, event.excluded_rooms),
            )
        case BatchedBroadcast():
            batcher.add_broadcast(event)
        case Disconnect():
            for socket_id in get_socket_ids(server, [event.room]):
                await server.disconnect(socket_id)


async def deliver_events(server: AsyncServer, event_bus: EventBus) -> None:
    """Run until cancelled."""
    async with asyncio.TaskGroup() as task_group:
        batcher = RoomBatcher(server, task_group)
        while True:
            try:
                async with event_bus.subscribe() as messages:
                    # Sockets that were connected during a bus outage missed events, and refetch.
                    await server.emit("stream:reset")
                    async for message in messages:
                        event = BUS_EVENT_ADAPTER.validate_json(message)
                        await deliver_event(server, batcher, event)
            except Exception:
                logger.exception("event_bus_failed")
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
