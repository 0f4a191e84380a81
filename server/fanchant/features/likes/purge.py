from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.targets.counters import decrement_counters
from fanchant.models.likes import Like


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    deleted_likes = await session.exec(
        delete(Like)
        .where(col(Like.user_id) == user_id)
        .returning(col(Like.content_item_id), col(Like.post_id))
    )
    target_ids = [item_id or post_id for item_id, post_id in deleted_likes]
    await decrement_counters(session, "like_count", target_ids)
