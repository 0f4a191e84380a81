from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import require_no_block
from fanchant.errors import InvalidInputError
from fanchant.features.notifications.service import notify_follow, retract_follow_notification
from fanchant.features.profiles.service import require_profile
from fanchant.models.relationships import Follow


async def lock_user_pair(session: AsyncSession, first_user_id: UUID, second_user_id: UUID) -> None:
    """Serialize follows and blocks between two accounts, so that no follow outlives a block."""
    key = f"user_pair:{min(first_user_id, second_user_id)}:{max(first_user_id, second_user_id)}"
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def follow_user(
    session: AsyncSession, *, follower_id: UUID, followee_id: UUID, now: datetime
) -> None:
    if follower_id == followee_id:
        raise InvalidInputError(f"userId={followee_id} is the requesting account")
    await require_profile(session, followee_id)
    await lock_user_pair(session, follower_id, followee_id)
    await require_no_block(session, follower_id, followee_id)
    inserted_id = await session.scalar(
        insert(Follow)
        .values(follower_id=follower_id, followee_id=followee_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(col(Follow.followee_id))
    )
    if inserted_id:
        await notify_follow(session, follower_id=follower_id, followee_id=followee_id, now=now)


async def unfollow_user(session: AsyncSession, *, follower_id: UUID, followee_id: UUID) -> None:
    result = await session.exec(
        delete(Follow).where(
            col(Follow.follower_id) == follower_id, col(Follow.followee_id) == followee_id
        )
    )
    if result.rowcount:
        await retract_follow_notification(session, follower_id=follower_id, followee_id=followee_id)
