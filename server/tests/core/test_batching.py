import pytest

from fanchant.realtime.events import (
    BatchedBroadcast,
    PayloadOverride,
    get_user_room,
    queue_bus_event,
)


def build_broadcast(user, index, overrides=()):
    return BatchedBroadcast(
        event_name="probe",
        batch_event_name="probes",
        payload={"index": index},
        room=get_user_room(user.id),
        overrides=overrides,
    )


def build_override(user, payload):
    return PayloadOverride(rooms=[get_user_room(user.id)], payload=payload)


async def publish_together(runtime, *broadcasts):
    async with runtime.begin_transaction() as session:
        for broadcast in broadcasts:
            queue_bus_event(session, broadcast)


@pytest.fixture
async def socket(connect_socket, fan):
    return await connect_socket(fan)


async def test_quiet_room_gets_a_plain_event(runtime, socket, fan):
    await publish_together(runtime, build_broadcast(fan, 1))

    assert await socket.wait_for_payloads("probe") == [{"index": 1}]


async def test_burst_shares_one_frame(runtime, socket, fan):
    await publish_together(runtime, build_broadcast(fan, 1), build_broadcast(fan, 2))

    assert await socket.wait_for_payloads("probes") == [[{"index": 1}, {"index": 2}]]


async def test_overrides_filter_the_frame_of_a_listener(runtime, socket, fan):
    await publish_together(
        runtime,
        build_broadcast(fan, 1),
        build_broadcast(fan, 2, [build_override(fan, None)]),
        build_broadcast(fan, 3, [build_override(fan, {"index": 30})]),
    )

    assert await socket.wait_for_payloads("probes") == [[{"index": 1}, {"index": 30}]]


async def test_override_does_not_reach_a_socket_outside_the_room(runtime, socket, fan, other_fan):
    await publish_together(
        runtime,
        build_broadcast(other_fan, 1, [build_override(fan, {"index": 10})]),
        build_broadcast(fan, 2),
    )

    assert await socket.wait_for_payloads("probe") == [{"index": 2}]
