from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.input_limits import LIMITS
from fanchant.features.artist_follows.errors import ArtistFollowLimitError
from fanchant.features.artists.service import IS_ARTIST_LISTED, IS_IN_ARTIST_IDS, require_artists
from fanchant.models.artists import Artist
from fanchant.models.relationships import ArtistFollow
from fanchant.statements import NOW, run_statement

FOLLOWER_ID = bindparam("follower_id", type_=Uuid())
# Locking in id order keeps two transactions that change the same artists from deadlocking.
LOCKED_ARTIST_IDS = (
    select(Artist.id)
    .where(IS_IN_ARTIST_IDS)
    .order_by(col(Artist.id))
    .with_for_update(key_share=True)
)
ADJUST_COUNTS_STATEMENT = (
    update(Artist)
    .where(col(Artist.id).in_(LOCKED_ARTIST_IDS))
    .values(follower_count=col(Artist.follower_count) + bindparam("delta"))
)
FOLLOW_COUNT_STATEMENT = select(func.count()).where(col(ArtistFollow.user_id) == FOLLOWER_ID)
NEW_FOLLOWS = (
    select(FOLLOWER_ID, Artist.id, NOW)
    .where(IS_IN_ARTIST_IDS, IS_ARTIST_LISTED)
    .order_by(col(Artist.id))
    .limit(bindparam("remaining_count"))
)
INSERT_STATEMENT = (
    insert(ArtistFollow)
    .from_select(["user_id", "artist_id", "created_at"], NEW_FOLLOWS)
    .on_conflict_do_nothing()
    .returning(col(ArtistFollow.artist_id))
)


async def adjust_follower_counts(
    session: AsyncSession, artist_ids: Collection[str], *, delta: int
) -> None:
    await run_statement(session, ADJUST_COUNTS_STATEMENT, artist_ids=list(artist_ids), delta=delta)


async def count_remaining_follows(session: AsyncSession, user_id: UUID) -> int:
    result = await run_statement(session, FOLLOW_COUNT_STATEMENT, follower_id=user_id)
    return max(LIMITS.followed_artist_count - int(result.scalar_one()), 0)


async def add_artist_follows(
    session: AsyncSession, *, user_id: UUID, artist_ids: Collection[str], now: datetime
) -> None:
    """Follow artist_ids, skipping those that are followed, unlisted or over the limit."""
    result = await run_statement(
        session,
        INSERT_STATEMENT,
        follower_id=user_id,
        artist_ids=list(artist_ids),
        remaining_count=await count_remaining_follows(session, user_id),
        now=now,
    )
    await adjust_follower_counts(session, result.scalars().all(), delta=1)


async def remove_artist_follows(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    result = await session.exec(
        delete(ArtistFollow).where(*conditions).returning(col(ArtistFollow.artist_id))
    )
    await adjust_follower_counts(session, result.scalars().all(), delta=-1)


async def follow_artist(
    session: AsyncSession, *, user_id: UUID, artist_id: str, now: datetime
) -> None:
    await require_artists(session, [artist_id])
    if await count_remaining_follows(session, user_id) == 0:
        raise ArtistFollowLimitError(
            f"user_id={user_id} has reached followed_artist_count={LIMITS.followed_artist_count}"
        )
    await add_artist_follows(session, user_id=user_id, artist_ids=[artist_id], now=now)


async def unfollow_artist(session: AsyncSession, *, user_id: UUID, artist_id: str) -> None:
    await remove_artist_follows(
        session, col(ArtistFollow.user_id) == user_id, col(ArtistFollow.artist_id) == artist_id
    )
