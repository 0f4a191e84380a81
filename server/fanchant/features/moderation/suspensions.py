from uuid import UUID

from sqlalchemy import false
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.moderation.errors import NotSuspendableError
from fanchant.features.moderation.schemas import SuspensionOutput
from fanchant.models.reports import Report
from fanchant.models.users import User, UserRole
from fanchant.realtime.events import get_user_room, queue_socket_disconnect

BY_HANDLE = SortOrder([col(User.handle)], tuple[str], is_ascending=True)

SUSPENSION_STATEMENT = select_columns(
    User.id,
    User.handle,
    User.avatar_url,
    User.role,
    User.suspension_reason,
    false().label("deleted"),
).where(col(User.suspension_reason).is_not(None), IS_USER_VISIBLE)


async def list_suspensions(session: AsyncSession, *, cursor: str | None) -> Page[SuspensionOutput]:
    return await fetch_page(
        session,
        SUSPENSION_STATEMENT,
        order=BY_HANDLE,
        cursor=cursor,
        build_item=SuspensionOutput.model_validate,
    )


def set_suspension_reason(session: AsyncSession, user: User, reason: str | None) -> None:
    user.suspension_reason = reason
    # The app reloads its account when the server ends its socket.
    queue_socket_disconnect(session, get_user_room(user.id))


async def suspend_author(session: AsyncSession, report: Report, reason: str) -> User:
    author = await session.get(User, report.target_author_id) if report.target_author_id else None
    if author is None or author.deleted_at or author.role is UserRole.EDITOR:
        raise NotSuspendableError(f"target_id={report.target_id} has no author who is a fan")
    set_suspension_reason(session, author, reason)
    return author


async def lift_suspension(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None or user.deleted_at or user.suspension_reason is None:
        raise NotFoundError(f"user_id={user_id} is not suspended")
    set_suspension_reason(session, user, None)
    return user
