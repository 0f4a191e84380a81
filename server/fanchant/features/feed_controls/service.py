from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.errors import InvalidInputError, NotFoundError
from fanchant.features.feed_controls.conditions import is_active_mute
from fanchant.features.feed_controls.errors import MuteLimitError
from fanchant.features.feed_controls.schemas import (
    FeedControlsOutput,
    FeedPreferenceInput,
    MuteDuration,
    MuteOutput,
    MuteSourceInput,
    MuteWordInput,
)
from fanchant.features.feed_controls.word_patterns import build_word_pattern
from fanchant.models.feed_controls import FeedPreference, Mute
from fanchant.models.sources import Source

MAXIMUM_MUTE_COUNT = 100
MUTE_PERIODS = {MuteDuration.DAY: timedelta(days=1), MuteDuration.WEEK: timedelta(weeks=1)}


async def get_feed_controls(
    session: AsyncSession, user_id: UUID, *, now: datetime
) -> FeedControlsOutput:
    preference = await session.get(FeedPreference, user_id) or FeedPreference(user_id=user_id)
    mutes = await session.exec(
        select(Mute).where(is_active_mute(user_id, now)).order_by(col(Mute.created_at).desc())
    )
    return FeedControlsOutput(
        official_only_artist_ids=preference.official_only_artist_ids,
        groups_stories=preference.groups_stories,
        mutes=[MuteOutput.model_validate(mute) for mute in mutes],
    )


async def update_preference(
    session: AsyncSession, user_id: UUID, changes: FeedPreferenceInput
) -> None:
    values = {"user_id": user_id, **changes.model_dump(exclude_none=True)}
    await session.exec(
        insert(FeedPreference)
        .values(values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )


async def mute_source(
    session: AsyncSession, user_id: UUID, request: MuteSourceInput, *, now: datetime
) -> None:
    source = await session.get(Source, request.source_id)
    if source is None or source.is_deleted:
        raise NotFoundError(f"source_id={request.source_id} does not exist")
    mute = Mute(user_id=user_id, label=source.name, source_id=source.id, created_at=now)
    await store_mute(session, mute, request.duration, target_column="source_id")


async def mute_word(
    session: AsyncSession, user_id: UUID, request: MuteWordInput, *, now: datetime
) -> None:
    pattern = build_word_pattern(request.word)
    if not pattern:
        raise InvalidInputError("word contains only separators")
    mute = Mute(user_id=user_id, label=request.word, word_pattern=pattern, created_at=now)
    await store_mute(session, mute, request.duration, target_column="word_pattern")


async def store_mute(
    session: AsyncSession, mute: Mute, duration: MuteDuration, *, target_column: str
) -> None:
    """Insert mute or renew the same one, and delete the account's expired mutes."""
    is_own_mute = col(Mute.user_id) == mute.user_id
    if duration in MUTE_PERIODS:
        mute.expires_at = mute.created_at + MUTE_PERIODS[duration]
    await session.exec(delete(Mute).where(is_own_mute, col(Mute.expires_at) <= mute.created_at))
    await session.exec(
        insert(Mute)
        .values(mute.model_dump())
        .on_conflict_do_update(
            index_elements=["user_id", target_column], set_={"expires_at": mute.expires_at}
        )
    )
    mute_count = (await session.exec(select(func.count()).where(is_own_mute))).one()
    if mute_count > MAXIMUM_MUTE_COUNT:
        raise MuteLimitError(f"user_id={mute.user_id} has {MAXIMUM_MUTE_COUNT} mutes")


async def delete_mute(session: AsyncSession, user_id: UUID, mute_id: UUID) -> None:
    await session.exec(delete(Mute).where(col(Mute.id) == mute_id, col(Mute.user_id) == user_id))
