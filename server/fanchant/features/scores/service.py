"""trendScore = (likes + 2 × comments + 3 × externalSignal) / (hoursSincePublished + 2) ^ 1.5"""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Double, case, cast, func, literal
from sqlmodel import col, delete, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.database import select_columns
from fanchant.features.content.queries import LATEST_GENERATION
from fanchant.features.stories.queries import IS_FIRST_ITEM_OF_STORY
from fanchant.models.content import ContentItem
from fanchant.models.scores import ScoreGeneration, ScoreSnapshot

SCORE_WINDOW = timedelta(days=30)
# How long a cursor into Popular stays valid.
GENERATION_RETENTION = timedelta(hours=2)

CREDITED_SOURCE_COUNT = case(
    (IS_FIRST_ITEM_OF_STORY, col(ContentItem.additional_source_count)), else_=0
)
EXTERNAL_SIGNAL = (
    1
    + 2 * CREDITED_SOURCE_COUNT
    + func.log10(1 + cast(ContentItem.source_engagement_count, Double))
)


def build_trend_score(now: datetime) -> ColumnElement[float]:
    # date_part returns a double; EXTRACT returns a numeric, whose power() is far slower.
    age_seconds = func.date_part("epoch", now - col(ContentItem.published_at), type_=Double)
    age_hours = func.greatest(age_seconds / 3600.0, 0)
    points = col(ContentItem.like_count) + 2 * col(ContentItem.comment_count) + 3 * EXTERNAL_SIGNAL
    return cast(points / func.power(age_hours + 2, 1.5, type_=Double), Double)


async def delete_expired_generations(session: AsyncSession, now: datetime) -> None:
    expired_generations = await session.exec(
        delete(ScoreGeneration)
        .where(col(ScoreGeneration.computed_at) < now - GENERATION_RETENTION)
        .returning(col(ScoreGeneration.generation))
    )
    is_expired = col(ScoreSnapshot.generation).in_(expired_generations.scalars().all())
    await session.exec(delete(ScoreSnapshot).where(is_expired))


async def create_score_snapshot(session: AsyncSession, now: datetime) -> None:
    """Score the visible items of the last SCORE_WINDOW as a new generation."""
    # The job and the ingest command may run at once, and must not take the same number.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext("score_generations"))))
    generation = (await session.scalar(select(LATEST_GENERATION)) or 0) + 1
    session.add(ScoreGeneration(generation=generation, computed_at=now))
    scores = select_columns(
        literal(generation),
        func.unnest(ContentItem.artist_ids),
        build_trend_score(now),
        ContentItem.id,
    ).where(col(ContentItem.published_at) >= now - SCORE_WINDOW, IS_CONTENT_ITEM_VISIBLE)
    await session.exec(
        insert(ScoreSnapshot).from_select(
            ["generation", "artist_id", "trend_score", "item_id"], scores.distinct()
        )
    )
    await delete_expired_generations(session, now)
