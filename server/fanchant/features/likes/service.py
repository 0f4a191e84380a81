from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.likes.errors import LikedGridPrivateError
from fanchant.features.likes.schemas import LikeState
from fanchant.features.notifications.retraction import retract_like_notification
from fanchant.features.notifications.service import notify_like
from fanchant.features.targets.counters import change_counter
from fanchant.features.targets.queries import (
    TARGET_PREVIEW,
    VISIBLE_TARGET_ID,
    join_visible_targets,
)
from fanchant.features.targets.schemas import TargetInput, TargetPreview
from fanchant.features.targets.service import build_statement_per_target_type, get_visible_target
from fanchant.models.likes import Like
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID, run_statement

NEWEST_FIRST = SortOrder([col(Like.created_at), col(Like.id)], tuple[AwareDatetime, UUID])
LIKED_TARGETS_STATEMENT = join_visible_targets(
    select_columns(TARGET_PREVIEW).select_from(Like),
    content_item_id=col(Like.content_item_id),
    post_id=col(Like.post_id),
    viewer_id=VIEWER_ID,
).where(col(Like.user_id) == bindparam("user_id"), VISIBLE_TARGET_ID.is_not(None))

INSERT_STATEMENT = insert(Like).on_conflict_do_nothing().returning(col(Like.id))
DELETE_STATEMENTS = build_statement_per_target_type(
    delete(Like).where(col(Like.user_id) == bindparam("user_id")), Like
)


async def create_like(
    session: AsyncSession, reference: TargetInput, *, user_id: UUID, now: datetime
) -> LikeState:
    target = await get_visible_target(session, reference, viewer_id=user_id)
    result = await run_statement(
        session, INSERT_STATEMENT, user_id=user_id, created_at=now, **target.foreign_keys
    )
    new_like_id = result.scalar()
    like_count = await change_counter(session, target, "like_count", 1 if new_like_id else 0)
    if new_like_id:
        await notify_like(session, target, actor_id=user_id, now=now)
    return LikeState(is_liked=True, like_count=like_count)


async def delete_like(session: AsyncSession, reference: TargetInput, *, user_id: UUID) -> LikeState:
    target = await get_visible_target(session, reference, viewer_id=user_id)
    result = await run_statement(
        session, DELETE_STATEMENTS[target.type], user_id=user_id, target_id=target.id
    )
    like_count = await change_counter(session, target, "like_count", -result.rowcount)
    if result.rowcount:
        await retract_like_notification(session, target, actor_id=user_id)
    return LikeState(is_liked=False, like_count=like_count)


async def list_user_likes(
    session: AsyncSession, user_id: UUID, *, viewer_id: UUID, cursor: str | None
) -> Page[TargetPreview]:
    is_public = await session.scalar(
        select(User.is_liked_grid_public).where(User.id == user_id, IS_USER_VISIBLE)
    )
    if is_public is None:
        raise NotFoundError(f"user_id={user_id} does not exist or is deleted")
    if not is_public and user_id != viewer_id:
        raise LikedGridPrivateError(f"user_id={user_id} has is_liked_grid_public=False")
    return await fetch_page(
        session,
        LIKED_TARGETS_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=lambda row: TargetPreview.model_validate(row.target),
        params={"user_id": user_id, "viewer_id": viewer_id},
    )
