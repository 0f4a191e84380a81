"""Fan-out to large rooms. Its cost is per frame and listener, so events share frames under load."""

import asyncio
from collections.abc import Iterable, Sequence
from typing import Any

import structlog
from engineio import packet as engineio_packet
from socketio import AsyncServer
from socketio import packet as socketio_packet

from fanchant.realtime.events import BatchedBroadcast
from fanchant.realtime.rooms import NAMESPACE, get_socket_ids

BATCH_INTERVAL_SECONDS = 0.05
# More events arrive during a longer fan-out, and the interval is the only time to handle them.
BATCH_INTERVAL_SECONDS_PER_LISTENER = 0.000_06
BATCH_INTERVAL_STEP_COUNT = 10

# None is an event that the listener must not receive.
Payloads = list[dict[str, Any] | None]

logger = structlog.get_logger()


async def send_frame(
    server: AsyncServer,
    broadcast: BatchedBroadcast,
    payloads: Payloads,
    connection_ids: Iterable[str],
) -> None:
    """Send one frame to Engine.IO connections. AsyncServer.emit would start a task for each."""
    visible_payloads = [payload for payload in payloads if payload is not None]
    if not visible_payloads:
        return
    arguments = (
        [broadcast.event_name, visible_payloads[0]]
        if len(visible_payloads) == 1
        else [broadcast.batch_event_name, visible_payloads]
    )
    event = socketio_packet.Packet(socketio_packet.EVENT, arguments, NAMESPACE)
    frame = engineio_packet.Packet(engineio_packet.MESSAGE, event.encode())
    for connection_id in connection_ids:
        await server.eio.send_packet(connection_id, frame)


def apply_overrides(server: AsyncServer, batch: Sequence[BatchedBroadcast]) -> dict[str, Payloads]:
    """Return the payloads of each socket that an override matches, by socket id."""
    payloads_by_socket_id: dict[str, Payloads] = {}
    for index, broadcast in enumerate(batch):
        for override in broadcast.overrides:
            for socket_id in get_socket_ids(server, override.rooms):
                if socket_id not in payloads_by_socket_id:
                    payloads_by_socket_id[socket_id] = [entry.payload for entry in batch]
                payloads_by_socket_id[socket_id][index] = override.payload
    return payloads_by_socket_id


async def send_batch(server: AsyncServer, batch: Sequence[BatchedBroadcast]) -> None:
    first = batch[0]
    connection_id_by_socket_id = dict(server.manager.get_participants(NAMESPACE, first.room))
    for socket_id, payloads in apply_overrides(server, batch).items():
        if connection_id := connection_id_by_socket_id.pop(socket_id, None):
            await send_frame(server, first, payloads, [connection_id])
    await send_frame(
        server, first, [entry.payload for entry in batch], connection_id_by_socket_id.values()
    )


async def wait_batch_interval(listener_count: int) -> None:
    seconds = BATCH_INTERVAL_SECONDS + listener_count * BATCH_INTERVAL_SECONDS_PER_LISTENER
    # The connections write their frames after send_batch returns. A single timer would expire
    # during those writes, and leave the event loop no time for incoming events and requests.
    for _ in range(BATCH_INTERVAL_STEP_COUNT):
        await asyncio.sleep(seconds / BATCH_INTERVAL_STEP_COUNT)


class RoomBatcher:
    """Sends a quiet room's event at once, and collects the following ones between fan-outs.

    All broadcasts to one room must have the same event names.
    """

    def __init__(self, server: AsyncServer, task_group: asyncio.TaskGroup) -> None:
        self.server = server
        self.task_group = task_group
        # A room has an entry while its drain_room task runs.
        self.pending_by_room: dict[str, list[BatchedBroadcast]] = {}

    def add_broadcast(self, broadcast: BatchedBroadcast) -> None:
        if broadcast.room not in self.pending_by_room:
            self.pending_by_room[broadcast.room] = []
            self.task_group.create_task(self.drain_room(broadcast.room))
        self.pending_by_room[broadcast.room].append(broadcast)

    async def drain_room(self, room: str) -> None:
        while batch := self.pending_by_room[room]:
            self.pending_by_room[room] = []
            try:
                await send_batch(self.server, batch)
            except Exception:
                # The next batch shows a gap to the listeners, who then refetch.
                logger.exception("batch_delivery_failed", room=room)
            await wait_batch_interval(len(get_socket_ids(self.server, [room])))
        del self.pending_by_room[room]
