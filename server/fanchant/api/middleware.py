"""Plain ASGI middleware; BaseHTTPMiddleware would start a task for each request."""

import time

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fanchant.api.error_responses import handle_http_exception

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs each request without its query string, which can hold a sign-in code or a search."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        # An unhandled exception is answered outside this middleware.
        status_code = 500

        async def record_status_code(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status_code)
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                path=scope["path"],
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Answers an excessive Content-Length with {code, message}, where Starlette sends text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and get_content_length(scope) > self.max_body_size:
            response = await handle_http_exception(Request(scope), HTTPException(413))
            await response(scope, receive, send)
        else:
            await super().__call__(scope, receive, send)


def get_content_length(scope: Scope) -> int:
    # uvicorn refuses a Content-Length that is not a number.
    return int(Headers(scope=scope).get("Content-Length", 0))
