"""Parameters that routes declare.

They are async so that FastAPI skips its thread pool. They call get_runtime instead of declaring
it, because FastAPI solves a dependency's own parameters again wherever it is declared.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItem, RateLimitItemPerMinute
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.viewer import Viewer, decode_session_id, get_viewer, require_active_account
from fanchant.errors import ForbiddenError, UnauthenticatedError
from fanchant.models.users import UserRole
from fanchant.runtime import Runtime

WRITE_RATE_LIMIT = RateLimitItemPerMinute(600)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_now(request: Request) -> datetime:
    runtime = await get_runtime(request)
    return runtime.adapters.get_now()


Now = Annotated[datetime, Depends(get_now)]


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    runtime = await get_runtime(request)
    is_read = request.method == "GET"
    async with runtime.open_read_session() if is_read else runtime.begin_transaction() as session:
        yield session


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_optional_session_id(request: Request, credentials: BearerCredentials) -> UUID | None:
    if credentials is None:
        return None
    runtime = await get_runtime(request)
    return decode_session_id(credentials.credentials, runtime.settings.session_secret)


# The session may be expired or revoked; see SESSION_USER_ID.
UncheckedSessionId = Annotated[UUID | None, Depends(get_optional_session_id)]


async def get_optional_viewer(
    request: Request, credentials: BearerCredentials, session: DatabaseSession
) -> Viewer | None:
    session_id = await get_optional_session_id(request, credentials)
    if session_id is None:
        return None
    return await get_viewer(session, session_id=session_id, now=await get_now(request))


OptionalViewer = Annotated[Viewer | None, Depends(get_optional_viewer)]


async def get_optional_viewer_id(viewer: OptionalViewer) -> UUID | None:
    return viewer.user_id if viewer else None


# For reads that guests may make too.
OptionalViewerId = Annotated[UUID | None, Depends(get_optional_viewer_id)]


async def get_signed_in_viewer(request: Request, viewer: OptionalViewer) -> Viewer:
    if viewer is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    if request.method != "GET":
        runtime = await get_runtime(request)
        await runtime.adapters.rate_limiter.enforce(WRITE_RATE_LIMIT, f"write:{viewer.user_id}")
    return viewer


# Any account, including one that is suspended or has no handle yet.
SignedInViewer = Annotated[Viewer, Depends(get_signed_in_viewer)]


async def get_active_viewer(viewer: SignedInViewer) -> Viewer:
    require_active_account(viewer)
    return viewer


# An account that may write.
ActiveViewer = Annotated[Viewer, Depends(get_active_viewer)]


async def require_editor(viewer: ActiveViewer) -> None:
    if viewer.role is not UserRole.EDITOR:
        raise ForbiddenError(f"user_id={viewer.user_id} has role={viewer.role}, not editor")


def limit_rate(name: str, limit: RateLimitItem) -> params.Depends:
    """Limit one route per account, below WRITE_RATE_LIMIT."""

    async def enforce_limit(runtime: AppRuntime, viewer: SignedInViewer) -> None:
        await runtime.adapters.rate_limiter.enforce(limit, f"{name}:{viewer.user_id}")

    return params.Depends(enforce_limit)
