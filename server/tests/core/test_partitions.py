"""A fan-out to a room whose listeners are in every partition. It needs no network."""

import asyncio
from collections import defaultdict

import pytest
from socketio import AsyncServer
from socketio.packet import Packet

from fanchant.realtime.batching import PARTITION_COUNT, RoomBatcher
from fanchant.realtime.events import BatchedBroadcast
from fanchant.realtime.rooms import NAMESPACE

ROOM = "open-chat"
CONNECTION_IDS = [f"connection-{index}" for index in range(10 * PARTITION_COUNT)]
EVENT_COUNT = 200


def build_broadcast(index):
    return BatchedBroadcast(
        event_name="probe",
        batch_event_name="probes",
        payload={"index": index},
        room=ROOM,
        overrides=[],
    )


def decode_indexes(frame):
    event_name, argument = Packet(encoded_packet=frame.data).data
    return [payload["index"] for payload in (argument if event_name == "probes" else [argument])]


@pytest.fixture
async def server():
    server = AsyncServer()
    for connection_id in CONNECTION_IDS:
        await server.enter_room(await server.manager.connect(connection_id, NAMESPACE), ROOM)
    return server


async def test_events_during_a_fan_out_reach_each_listener_once_in_order(server):
    broadcasts = map(build_broadcast, range(EVENT_COUNT))
    indexes_by_connection_id = defaultdict(list)

    async def record_frame_and_add_broadcast(connection_id, frame):
        indexes_by_connection_id[connection_id] += decode_indexes(frame)
        if broadcast := next(broadcasts, None):
            batcher.add_broadcast(broadcast)

    server.eio.send_packet = record_frame_and_add_broadcast

    async with asyncio.TaskGroup() as task_group:
        batcher = RoomBatcher(server, task_group)
        batcher.add_broadcast(next(broadcasts))

    expected_indexes = list(range(EVENT_COUNT))
    assert indexes_by_connection_id == dict.fromkeys(CONNECTION_IDS, expected_indexes)
