"""The Socket.IO server: authenticates the handshake and runs the features' event handlers."""

import asyncio
import math
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel
from socketio import AsyncServer
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.viewer import Viewer, decode_session_id, get_viewer
from fanchant.api.error_responses import EXPECTED_ERRORS, convert_to_api_error
from fanchant.api.schemas import ApiInput, ApiOutput
from fanchant.errors import RateLimitedError, UnauthenticatedError
from fanchant.realtime.events import get_session_room, get_user_room
from fanchant.realtime.rooms import NAMESPACE
from fanchant.runtime import Runtime

MAXIMUM_FRAME_BYTES = 256 * 1024

PayloadT = TypeVar("PayloadT", bound=BaseModel)


class SocketAuth(ApiInput):
    token: str | None = None


class SocketError(ApiOutput):
    code: str
    retry_after_ms: int | None


class SocketErrorAck(ApiOutput):
    error: SocketError


@dataclass(frozen=True)
class SocketContext:
    """The socket that sent an event."""

    server: AsyncServer
    runtime: Runtime
    socket_id: str
    # Both are None for a guest.
    user_id: UUID | None = None
    session_id: UUID | None = None

    def is_connected(self) -> bool:
        return bool(self.server.manager.is_connected(self.socket_id, NAMESPACE))

    async def get_viewer(self, session: AsyncSession) -> Viewer:
        if self.session_id is None:
            raise UnauthenticatedError("the socket has no session token")
        now = self.runtime.adapters.get_now()
        return await get_viewer(session, session_id=self.session_id, now=now)


@dataclass(frozen=True)
class SocketHandler(Generic[PayloadT]):
    """Handles one client event. The function's result is the ack."""

    event_name: str
    payload_type: type[PayloadT]
    function: Callable[[SocketContext, PayloadT], Awaitable[BaseModel | None]]


def build_error_ack(error: Exception) -> SocketErrorAck:
    api_error = convert_to_api_error(error)
    retry_after_ms = None
    if isinstance(api_error, RateLimitedError):
        retry_after_ms = math.ceil(api_error.retry_after_seconds * 1000)
    return SocketErrorAck(error=SocketError(code=api_error.code, retry_after_ms=retry_after_ms))


async def authenticate_handshake(runtime: Runtime, auth: object) -> Viewer | None:
    token = SocketAuth.model_validate(auth or {}).token
    if token is None:
        return None
    session_id = decode_session_id(token, runtime.settings.session_secret)
    async with runtime.open_read_session() as session:
        return await get_viewer(session, session_id=session_id, now=runtime.adapters.get_now())


def register_connection_handlers(server: AsyncServer, runtime: Runtime) -> None:
    expiry_timers: dict[str, asyncio.TimerHandle] = {}

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            viewer = await authenticate_handshake(runtime, auth)
        except EXPECTED_ERRORS as error:
            raise HandshakeRefusedError(convert_to_api_error(error).code) from error
        if viewer is None:
            return
        await server.save_session(
            socket_id, {"user_id": viewer.user_id, "session_id": viewer.session_id}
        )
        await server.enter_room(socket_id, get_user_room(viewer.user_id))
        await server.enter_room(socket_id, get_session_room(viewer.session_id))
        lifetime = viewer.session_expires_at - runtime.adapters.get_now()
        expiry_timers[socket_id] = asyncio.get_running_loop().call_later(
            lifetime.total_seconds(), server.start_background_task, server.disconnect, socket_id
        )

    def handle_disconnect(socket_id: str, _reason: str) -> None:
        if timer := expiry_timers.pop(socket_id, None):
            timer.cancel()

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)


def register_handler(server: AsyncServer, runtime: Runtime, handler: SocketHandler[Any]) -> None:
    async def handle_event(socket_id: str, payload: object = None, *_: object) -> dict[str, Any]:
        socket_session = await server.get_session(socket_id)
        context = SocketContext(server, runtime, socket_id, **socket_session)
        try:
            ack = await handler.function(context, handler.payload_type.model_validate(payload))
        except EXPECTED_ERRORS as error:
            ack = build_error_ack(error)
        return ack.model_dump(mode="json") if ack else {}

    server.on(handler.event_name, handle_event)


def create_socket_server(runtime: Runtime, handlers: Iterable[SocketHandler[Any]]) -> AsyncServer:
    server = AsyncServer(
        async_mode="asgi",
        # The handshake authenticates with a token and never a cookie, so any origin is safe.
        cors_allowed_origins=[],
        max_http_buffer_size=MAXIMUM_FRAME_BYTES,
        # One socket's events run in the order in which it sent them.
        async_handlers=False,
    )
    register_connection_handlers(server, runtime)
    for handler in handlers:
        register_handler(server, runtime, handler)
    return server
