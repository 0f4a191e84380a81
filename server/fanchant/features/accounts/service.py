from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.access.viewer import Viewer
from fanchant.database import select_columns
from fanchant.errors import AccountSuspendedError, NotFoundError
from fanchant.features.accounts.handles import change_handle
from fanchant.features.accounts.schemas import CurrentUserOutput, UpdateCurrentUserInput
from fanchant.features.accounts.tasks import purge_deleted_accounts
from fanchant.features.artist_follows.queries import FOLLOWED_ARTIST_IDS
from fanchant.features.blocked_terms.service import reject_blocked_terms
from fanchant.features.media.service import replace_image
from fanchant.jobs import queue_job
from fanchant.models.media import MediaPurpose
from fanchant.models.users import User, UserRole, UserSession
from fanchant.realtime.events import get_user_room, queue_socket_disconnect

PUBLIC_FIELD_NAMES = {"handle", "bio", "avatar_key"}

CURRENT_USER_STATEMENT = select_columns(
    User.id,
    User.handle,
    User.avatar_url,
    User.bio,
    User.role,
    FOLLOWED_ARTIST_IDS,
    User.feed_filter,
    User.is_liked_grid_public,
    User.suspension_reason,
    User.created_at,
).where(col(User.id) == bindparam("user_id"))


async def get_current_user(session: AsyncSession, user_id: UUID) -> CurrentUserOutput:
    result = await session.exec(CURRENT_USER_STATEMENT, params={"user_id": user_id})
    return CurrentUserOutput.model_validate(result.one())


async def update_current_user(
    session: AsyncSession, viewer: Viewer, changes: UpdateCurrentUserInput, *, now: datetime
) -> None:
    if viewer.is_suspended and changes.model_fields_set & PUBLIC_FIELD_NAMES:
        raise AccountSuspendedError(f"user_id={viewer.user_id} is suspended")
    user = await session.get_one(User, viewer.user_id, with_for_update={"key_share": True})
    if changes.handle is not None and changes.handle != user.handle:
        await change_handle(session, user, changes.handle, now=now)
    if changes.bio is not None:
        await reject_blocked_terms(session, changes.bio)
        user.bio = changes.bio
    if "avatar_key" in changes.model_fields_set:
        user.avatar_url = await replace_image(
            session,
            changes.avatar_key,
            current_url=user.avatar_url,
            owner_id=user.id,
            purpose=MediaPurpose.AVATAR,
        )
    if changes.feed_filter is not None:
        user.feed_filter = changes.feed_filter
    if changes.is_liked_grid_public is not None:
        user.is_liked_grid_public = changes.is_liked_grid_public


async def delete_account(session: AsyncSession, user_id: UUID, *, now: datetime) -> None:
    """Hide the account and revoke its sessions. purge_deleted_accounts erases its rows."""
    await session.exec(update(User).where(col(User.id) == user_id).values(deleted_at=now))
    await session.exec(delete(UserSession).where(col(UserSession.user_id) == user_id))
    queue_socket_disconnect(session, get_user_room(user_id))
    queue_job(session, purge_deleted_accounts)


async def set_user_role(session: AsyncSession, handle: str, role: UserRole) -> None:
    result = await session.exec(
        update(User).where(col(User.handle) == handle, IS_USER_VISIBLE).values(role=role)
    )
    if result.rowcount == 0:
        raise NotFoundError(f"handle={handle} does not belong to an account")
