from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import require_no_block
from fanchant.errors import InvalidInputError
from fanchant.features.notifications.retraction import retract_follow_notification
from fanchant.features.notifications.service import notify_follow
from fanchant.features.profiles.service import require_profile
from fanchant.models.relationships import Follow
from fanchant.statements import run_statement

LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))
INSERT_STATEMENT = insert(Follow).on_conflict_do_nothing().returning(col(Follow.followee_id))
DELETE_STATEMENT = delete(Follow).filter_by(
    follower_id=bindparam("follower_id"), followee_id=bindparam("followee_id")
)


async def lock_user_pair(session: AsyncSession, first_user_id: UUID, second_user_id: UUID) -> None:
    """Serialize follows and blocks between two accounts, so that no follow outlives a block."""
    key = f"user_pair:{min(first_user_id, second_user_id)}:{max(first_user_id, second_user_id)}"
    await run_statement(session, LOCK_STATEMENT, key=key)


async def follow_user(
    session: AsyncSession, *, follower_id: UUID, followee_id: UUID, now: datetime
) -> None:
    if follower_id == followee_id:
        raise InvalidInputError(f"userId={followee_id} is the requesting account")
    await require_profile(session, followee_id)
    await lock_user_pair(session, follower_id, followee_id)
    await require_no_block(session, follower_id, followee_id)
    inserted_rows = await run_statement(
        session, INSERT_STATEMENT, follower_id=follower_id, followee_id=followee_id, created_at=now
    )
    if inserted_rows.first():
        await notify_follow(session, follower_id=follower_id, followee_id=followee_id, now=now)


async def unfollow_user(session: AsyncSession, *, follower_id: UUID, followee_id: UUID) -> None:
    result = await run_statement(
        session, DELETE_STATEMENT, follower_id=follower_id, followee_id=followee_id
    )
    if result.rowcount:
        await retract_follow_notification(session, follower_id=follower_id, followee_id=followee_id)
