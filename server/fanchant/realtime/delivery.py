"""Delivers the event bus to the sockets of this process."""

import asyncio
from collections.abc import Sequence

import structlog
from socketio import AsyncServer

from fanchant.adapters.event_bus import EventBus
from fanchant.realtime.events import BUS_EVENT_ADAPTER, Broadcast, BusEvent, Disconnect

RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


def get_socket_ids(server: AsyncServer, rooms: Sequence[str]) -> list[str]:
    return [
        socket_id for room in rooms for socket_id, _ in server.manager.get_participants("/", room)
    ]


async def deliver_event(server: AsyncServer, event: BusEvent) -> None:
    match event:
        case Broadcast():
            await server.emit(
                event.event_name,
                event.payload,
                to=list(event.rooms),
                skip_sid=get_socket_ids(server, event.excluded_rooms),
            )
        case Disconnect():
            for socket_id in get_socket_ids(server, [event.room]):
                await server.disconnect(socket_id)


async def deliver_events(server: AsyncServer, event_bus: EventBus) -> None:
    """Run until cancelled."""
    while True:
        try:
            async with event_bus.subscribe() as messages:
                # Sockets that were connected during a bus outage missed events, and refetch.
                await server.emit("stream:reset")
                async for message in messages:
                    await deliver_event(server, BUS_EVENT_ADAPTER.validate_json(message))
        except Exception:
            logger.exception("event_bus_failed")
        await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
