from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import InvalidInputError
from fanchant.features.follows.service import lock_user_pair, unfollow_user
from fanchant.features.profiles.queries import FAN_SUMMARY_COLUMNS
from fanchant.features.profiles.schemas import FanSummary
from fanchant.features.profiles.service import require_profile
from fanchant.models.relationships import Block
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

NEWEST_FIRST = SortOrder([col(Block.created_at), col(Block.blocked_id)], tuple[AwareDatetime, UUID])

BLOCKED_USERS_STATEMENT = (
    select_columns(*FAN_SUMMARY_COLUMNS)
    .join_from(Block, User, col(Block.blocked_id) == User.id)
    .where(col(Block.blocker_id) == VIEWER_ID, IS_USER_VISIBLE)
)


async def block_user(
    session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    if blocker_id == blocked_id:
        raise InvalidInputError(f"userId={blocked_id} is the requesting account")
    await require_profile(session, blocked_id)
    await lock_user_pair(session, blocker_id, blocked_id)
    await session.exec(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )
    await unfollow_user(session, follower_id=blocker_id, followee_id=blocked_id)
    await unfollow_user(session, follower_id=blocked_id, followee_id=blocker_id)


async def unblock_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.exec(
        delete(Block).where(
            col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id
        )
    )


async def list_blocked_users(
    session: AsyncSession, *, viewer_id: UUID, cursor: str | None
) -> Page[FanSummary]:
    return await fetch_page(
        session,
        BLOCKED_USERS_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=FanSummary.model_validate,
        params={"viewer_id": viewer_id},
    )
