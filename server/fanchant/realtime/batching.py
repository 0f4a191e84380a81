"""Fan-out to large rooms. Its cost is per frame and listener, so events share frames under load."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any

import structlog
from engineio import packet as engineio_packet
from socketio import AsyncServer
from socketio import packet as socketio_packet

from fanchant.realtime.events import BatchedBroadcast
from fanchant.realtime.rooms import NAMESPACE, get_socket_ids

BATCH_INTERVAL_SECONDS = 0.05
# A fan-out yields after this many listeners, so that sends and requests proceed during it.
LISTENERS_PER_ITERATION = 20

# None is an event that the listener must not receive.
Payloads = list[dict[str, Any] | None]
# Pairs of a broadcast's index in the batch and the index of one of its overrides.
OverrideIndexes = tuple[tuple[int, int], ...]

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
    for sent_count, connection_id in enumerate(connection_ids, start=1):
        await server.eio.send_packet(connection_id, frame)
        if sent_count % LISTENERS_PER_ITERATION == 0:
            await asyncio.sleep(0)


def group_connections(
    server: AsyncServer, batch: Sequence[BatchedBroadcast]
) -> dict[OverrideIndexes, list[str]]:
    """Group the room's connections by the overrides that match them. A group shares a frame."""
    indexes_by_socket_id: dict[str, OverrideIndexes] = defaultdict(tuple)
    for broadcast_index, broadcast in enumerate(batch):
        for override_index, override in enumerate(broadcast.overrides):
            for socket_id in get_socket_ids(server, override.rooms):
                indexes_by_socket_id[socket_id] += ((broadcast_index, override_index),)
    groups = defaultdict(list)
    for socket_id, connection_id in server.manager.get_participants(NAMESPACE, batch[0].room):
        groups[indexes_by_socket_id[socket_id]].append(connection_id)
    return groups


async def send_batch(server: AsyncServer, batch: Sequence[BatchedBroadcast]) -> None:
    for override_indexes, connection_ids in group_connections(server, batch).items():
        payloads: Payloads = [broadcast.payload for broadcast in batch]
        for broadcast_index, override_index in override_indexes:
            payloads[broadcast_index] = batch[broadcast_index].overrides[override_index].payload
        await send_frame(server, batch[0], payloads, connection_ids)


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
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)
        del self.pending_by_room[room]
