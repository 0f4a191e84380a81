from contextlib import suppress

import pytest
from socketio.exceptions import ConnectionError as HandshakeError

from fanchant.api.schemas import ApiOutput
from fanchant.realtime.events import get_user_room, queue_socket_disconnect, queue_socket_event
from tests.fixtures.sockets import wait_until


class Probe(ApiOutput):
    index: int


def queue_probe(session, user, index):
    queue_socket_event(session, "probe", Probe(index=index), rooms=[get_user_room(user.id)])


async def test_invalid_token_is_refused(connect_socket):
    with pytest.raises(HandshakeError):
        await connect_socket(token="invalid")


async def test_socket_receives_only_the_events_of_its_user(runtime, connect_socket, fan, other_fan):
    socket = await connect_socket(fan)

    async with runtime.begin_transaction() as session:
        queue_probe(session, other_fan, 1)
        queue_probe(session, fan, 2)

    assert await socket.wait_for_payloads("probe") == [{"index": 2}]


async def test_rolled_back_transaction_sends_no_event(runtime, connect_socket, fan):
    socket = await connect_socket(fan)

    with suppress(RuntimeError):
        async with runtime.begin_transaction() as session:
            queue_probe(session, fan, 1)
            raise RuntimeError
    async with runtime.begin_transaction() as session:
        queue_probe(session, fan, 2)

    assert await socket.wait_for_payloads("probe") == [{"index": 2}]


async def test_disconnect_event_ends_the_sockets_of_a_room(runtime, connect_socket, fan):
    socket = await connect_socket(fan)

    async with runtime.begin_transaction() as session:
        queue_socket_disconnect(session, get_user_room(fan.id))

    await wait_until(lambda: not socket.client.connected)
    assert not socket.client.connected


async def test_session_expiry_ends_the_socket(connect_socket, create_token, clock, fan):
    token = await create_token(fan)
    clock.advance(days=30, milliseconds=-300)

    socket = await connect_socket(token=token)

    await wait_until(lambda: not socket.client.connected)
    assert not socket.client.connected
