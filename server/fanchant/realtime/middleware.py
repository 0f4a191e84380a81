from starlette.types import ASGIApp, Receive, Scope, Send

SOCKET_PATH = "/socket.io"


class SocketDispatchMiddleware:
    """Passes Socket.IO's WebSockets straight to socket_app.

    A connection holds the frames of every layer above it, about 7 KB for the other middleware and
    the router. Long-polling requests still pass through them, for the body limit and the log.
    """

    def __init__(self, app: ASGIApp, socket_app: ASGIApp) -> None:
        self.app = app
        self.socket_app = socket_app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket" and scope["path"].startswith(SOCKET_PATH):
            await self.socket_app(scope, receive, send)
        else:
            await self.app(scope, receive, send)
