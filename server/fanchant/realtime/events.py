"""Socket events that a service queues on its transaction, and the rooms that they address."""

from collections.abc import Sequence
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.runtime import run_after_commit


class Broadcast(BaseModel):
    kind: Literal["broadcast"] = "broadcast"
    event_name: str
    payload: dict[str, Any]
    rooms: Sequence[str]
    excluded_rooms: Sequence[str]


class PayloadOverride(BaseModel):
    """The sockets in rooms receive this payload instead, or nothing when it is None."""

    rooms: Sequence[str]
    payload: dict[str, Any] | None


class BatchedBroadcast(BaseModel):
    """An event for a large room. Under load, batch_event_name carries a list of payloads."""

    kind: Literal["batched_broadcast"] = "batched_broadcast"
    event_name: str
    batch_event_name: str
    payload: dict[str, Any]
    room: str
    # The last override that matches a socket applies.
    overrides: Sequence[PayloadOverride]


class Disconnect(BaseModel):
    kind: Literal["disconnect"] = "disconnect"
    room: str


BusEvent = Annotated[Broadcast | BatchedBroadcast | Disconnect, Field(discriminator="kind")]
BUS_EVENT_ADAPTER: TypeAdapter[BusEvent] = TypeAdapter(BusEvent)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def queue_socket_event(
    session: AsyncSession,
    event_name: str,
    payload: BaseModel,
    *,
    rooms: Sequence[str],
    excluded_rooms: Sequence[str] = (),
) -> None:
    """After commit, send payload to the sockets in rooms that are in none of excluded_rooms."""
    # Socket.IO treats an empty list of rooms as every socket.
    if not rooms:
        return
    broadcast = Broadcast(
        event_name=event_name,
        payload=payload.model_dump(mode="json"),
        rooms=rooms,
        excluded_rooms=excluded_rooms,
    )
    queue_bus_event(session, broadcast)


def queue_socket_disconnect(session: AsyncSession, room: str) -> None:
    """After commit, end every socket in room."""
    queue_bus_event(session, Disconnect(room=room))


def queue_bus_event(session: AsyncSession, event: BusEvent) -> None:
    message = BUS_EVENT_ADAPTER.dump_json(event)
    run_after_commit(session, lambda adapters: adapters.event_bus.publish(message))
