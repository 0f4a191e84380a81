from datetime import datetime, timedelta

from sqlalchemy import func
from sqlmodel import col, delete, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.database import select_columns
from fanchant.features.search.keys import has_prefix
from fanchant.features.search.schemas import HashtagMatch
from fanchant.models.content import ContentItem
from fanchant.models.search import HashtagCount
from fanchant.statements import fetch_dicts
from fanchant.text.hashtags import normalize_hashtag

COUNT_WINDOW = timedelta(days=30)
MAXIMUM_MATCH_COUNT = 8
POPULAR_HASHTAG_COUNT = 12

MOST_USED_FIRST = select_columns(HashtagCount.hashtag, HashtagCount.item_count).order_by(
    col(HashtagCount.item_count).desc(), HashtagCount.hashtag
)
MATCH_STATEMENT = MOST_USED_FIRST.where(has_prefix(col(HashtagCount.hashtag), "prefix")).limit(
    MAXIMUM_MATCH_COUNT
)
POPULAR_STATEMENT = MOST_USED_FIRST.limit(POPULAR_HASHTAG_COUNT)


async def rebuild_hashtag_counts(session: AsyncSession, *, now: datetime) -> None:
    hashtag = func.unnest(ContentItem.hashtags).label("hashtag")
    counts = (
        select(hashtag, func.count())
        .where(IS_CONTENT_ITEM_VISIBLE, ContentItem.published_at > now - COUNT_WINDOW)
        .group_by(hashtag)
    )
    await session.exec(delete(HashtagCount))
    await session.exec(insert(HashtagCount).from_select(["hashtag", "item_count"], counts))


async def search_hashtags(session: AsyncSession, query: str) -> list[HashtagMatch]:
    prefix = normalize_hashtag(query)
    if not prefix:
        return []
    rows = await fetch_dicts(session, MATCH_STATEMENT, prefix=prefix)
    return [HashtagMatch.model_validate(row) for row in rows]


async def list_popular_hashtags(session: AsyncSession) -> list[HashtagMatch]:
    return [HashtagMatch.model_validate(row) for row in await session.exec(POPULAR_STATEMENT)]
