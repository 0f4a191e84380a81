"""Assembles the features into one ASGI application."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import Depends, FastAPI
from socketio import ASGIApp

from fanchant.adapters import Adapters
from fanchant.api.dependencies import require_editor
from fanchant.api.error_responses import ErrorResponse, register_error_handlers
from fanchant.api.input_limits import InputLimits
from fanchant.api.middleware import BodyLimitMiddleware, RequestLogMiddleware
from fanchant.api.openapi import add_components
from fanchant.database import create_request_engine
from fanchant.features import import_feature_modules
from fanchant.realtime.delivery import deliver_events
from fanchant.realtime.middleware import SOCKET_PATH, SocketDispatchMiddleware
from fanchant.realtime.server import SocketErrorAck, create_socket_server
from fanchant.runtime import Runtime
from fanchant.settings import Settings

MAXIMUM_BODY_BYTES = 512 * 1024


class FanchantApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        socket_payloads = [
            model for module in import_feature_modules("sockets") for model in module.PAYLOAD_MODELS
        ]
        return add_components(super().openapi(), [InputLimits, SocketErrorAck, *socket_payloads])


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    engine = create_request_engine(settings.database_url, pool_size=settings.database_pool_size)
    runtime = Runtime(settings, adapters, engine)
    socket_handlers = [
        handler for module in import_feature_modules("sockets") for handler in module.HANDLERS
    ]
    socket_server = create_socket_server(runtime, socket_handlers)
    socket_app = ASGIApp(socket_server)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        delivery = asyncio.create_task(deliver_events(socket_server, runtime.adapters.event_bus))
        yield
        delivery.cancel()
        await socket_server.shutdown()
        await runtime.adapters.event_bus.close()
        await engine.dispose()

    app = FanchantApi(
        title="Fanchant",
        version=version("fanchant"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.runtime = runtime
    # The last one added is the outermost.
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAXIMUM_BODY_BYTES)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    app.add_middleware(SocketDispatchMiddleware, socket_app=socket_app)
    register_error_handlers(app)
    for module in import_feature_modules("routes"):
        app.include_router(module.router)
    for module in import_feature_modules("editor_routes"):
        app.include_router(module.router, prefix="/editor", dependencies=[Depends(require_editor)])
    app.mount(SOCKET_PATH, socket_app)
    return app


def tune_garbage_collector() -> None:
    """Keep long collections out of a chat fan-out, which allocates per listener."""
    gc.freeze()
    gc.set_threshold(50_000, 2, 200)
