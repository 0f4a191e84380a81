from datetime import datetime, timedelta

from sqlalchemy import func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.features.content.queries import LATEST_GENERATION
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist
from fanchant.models.content import ContentItem
from fanchant.models.relationships import ArtistFollow
from fanchant.models.scores import ScoreSnapshot

FOLLOW_WINDOW = timedelta(days=7)
ITEM_WINDOW = timedelta(hours=72)


async def update_hot_scores(session: AsyncSession, *, now: datetime) -> None:
    """Set hotScore to the number of new follows plus the summed trendScore of recent items."""
    follow_rows = await session.exec(
        select(ArtistFollow.artist_id, func.count())
        .where(ArtistFollow.created_at >= now - FOLLOW_WINDOW)
        .group_by(ArtistFollow.artist_id)
    )
    score_rows = await session.exec(
        select(ScoreSnapshot.artist_id, func.sum(ScoreSnapshot.trend_score))
        .join(ContentItem, col(ContentItem.id) == ScoreSnapshot.item_id)
        .where(
            ScoreSnapshot.generation == LATEST_GENERATION,
            ContentItem.published_at >= now - ITEM_WINDOW,
            IS_CONTENT_ITEM_VISIBLE,
        )
        .group_by(ScoreSnapshot.artist_id)
    )
    follow_counts, trend_scores = dict(follow_rows.all()), dict(score_rows.all())

    # Rows are updated in the order of their ids, which avoids deadlocks with follows.
    artist_ids = await session.exec(
        select(Artist.id).where(Artist.id != ENTERTAINMENT_ARTIST_ID).order_by(Artist.id)
    )
    hot_scores = [
        {
            "id": artist_id,
            "hot_score": follow_counts.get(artist_id, 0) + trend_scores.get(artist_id, 0.0),
        }
        for artist_id in artist_ids
    ]
    if hot_scores:
        await session.exec(update(Artist), params=hot_scores)
