from collections.abc import Sequence

from socketio import AsyncServer

NAMESPACE = "/"


def get_socket_ids(server: AsyncServer, rooms: Sequence[str]) -> list[str]:
    """Return the sockets of this process that are in rooms."""
    return [
        socket_id
        for room in rooms
        for socket_id, _ in server.manager.get_participants(NAMESPACE, room)
    ]
