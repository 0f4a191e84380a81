from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.input_limits import LIMITS
from fanchant.features.artist_follows.errors import ArtistFollowLimitError
from fanchant.features.artists.service import IS_ARTIST_LISTED, require_artists
from fanchant.models.artists import Artist
from fanchant.models.relationships import ArtistFollow


async def adjust_follower_counts(
    session: AsyncSession, artist_ids: Collection[str], *, delta: int
) -> None:
    # Locking in id order keeps two transactions that change the same artists from deadlocking.
    locked_ids = (
        select(Artist.id)
        .where(col(Artist.id).in_(artist_ids))
        .order_by(col(Artist.id))
        .with_for_update(key_share=True)
    )
    await session.exec(
        update(Artist)
        .where(col(Artist.id).in_(locked_ids))
        .values(follower_count=Artist.follower_count + delta)
    )


async def count_remaining_follows(session: AsyncSession, user_id: UUID) -> int:
    result = await session.exec(select(func.count()).where(ArtistFollow.user_id == user_id))
    return max(LIMITS.followed_artist_count - result.one(), 0)


async def add_artist_follows(
    session: AsyncSession, *, user_id: UUID, artist_ids: Collection[str], now: datetime
) -> None:
    """Follow artist_ids, skipping those that are followed, unlisted or over the limit."""
    rows = (
        select(literal(user_id), Artist.id, literal(now))
        .where(col(Artist.id).in_(artist_ids), IS_ARTIST_LISTED)
        .order_by(col(Artist.id))
        .limit(await count_remaining_follows(session, user_id))
    )
    result = await session.exec(
        insert(ArtistFollow)
        .from_select(["user_id", "artist_id", "created_at"], rows)
        .on_conflict_do_nothing()
        .returning(col(ArtistFollow.artist_id))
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
