"""Fan-out to large rooms. Its cost is per frame and listener, so events share frames under load."""

import asyncio
import time
from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any

import structlog
from engineio import packet as engineio_packet
from socketio import AsyncServer
from socketio import packet as socketio_packet

from fanchant.realtime.events import BatchedBroadcast
from fanchant.realtime.rooms import NAMESPACE, get_socket_ids

# The least time from the start of one fan-out to the start of the next.
BATCH_INTERVAL_SECONDS = 0.15
# Each partition of a room gets the events that exist at its turn, so an event waits for one fan-out
# and not for two.
PARTITION_COUNT = 16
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
    event = socketio_packet.Packet(socketio_packet.EVENT, arguments, NAMESPACE, binary=False)
    frame = engineio_packet.Packet(engineio_packet.MESSAGE, event.encode())
    for sent_count, connection_id in enumerate(connection_ids, start=1):
        await server.eio.send_packet(connection_id, frame)
        if sent_count % LISTENERS_PER_ITERATION == 0:
            await asyncio.sleep(0)


def group_connections(
    server: AsyncServer, batch: Sequence[BatchedBroadcast], partition_index: int
) -> dict[OverrideIndexes, list[str]]:
    """Group a partition's connections by the overrides that match them, to share frames."""
    indexes_by_socket_id: dict[str, OverrideIndexes] = defaultdict(tuple)
    for broadcast_index, broadcast in enumerate(batch):
        for override_index, override in enumerate(broadcast.overrides):
            for socket_id in get_socket_ids(server, override.rooms):
                indexes_by_socket_id[socket_id] += ((broadcast_index, override_index),)
    groups = defaultdict(list)
    for socket_id, connection_id in server.manager.get_participants(NAMESPACE, batch[0].room):
        if hash(socket_id) % PARTITION_COUNT == partition_index:
            groups[indexes_by_socket_id[socket_id]].append(connection_id)
    return groups


async def send_batch(
    server: AsyncServer, batch: Sequence[BatchedBroadcast], partition_index: int
) -> None:
    groups = group_connections(server, batch, partition_index)
    for override_indexes, connection_ids in groups.items():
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
        # The unsent broadcasts of each partition. A room has an entry while its drain_room runs.
        self.batches_by_room: dict[str, list[list[BatchedBroadcast]]] = {}

    def add_broadcast(self, broadcast: BatchedBroadcast) -> None:
        if broadcast.room not in self.batches_by_room:
            self.batches_by_room[broadcast.room] = [[] for _ in range(PARTITION_COUNT)]
            self.task_group.create_task(self.drain_room(broadcast.room))
        for batch in self.batches_by_room[broadcast.room]:
            batch.append(broadcast)

    async def drain_room(self, room: str) -> None:
        while any(self.batches_by_room[room]):
            next_start_time = time.monotonic() + BATCH_INTERVAL_SECONDS
            for partition_index in range(PARTITION_COUNT):
                await self.flush_partition(room, partition_index)
            await asyncio.sleep(next_start_time - time.monotonic())
        del self.batches_by_room[room]

    async def flush_partition(self, room: str, partition_index: int) -> None:
        batch = self.batches_by_room[room][partition_index]
        if not batch:
            return
        self.batches_by_room[room][partition_index] = []
        try:
            await send_batch(self.server, batch, partition_index)
        except Exception:
            # The next batch shows a gap to the listeners, who then refetch.
            logger.exception("batch_delivery_failed", room=room)
