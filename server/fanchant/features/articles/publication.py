"""Keeps an article's editorial ContentItem consistent with its publication time."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.artists.service import IS_IN_ARTIST_IDS
from fanchant.features.content.service import rebuild_artist_links
from fanchant.models.articles import Article, ArticleStatus
from fanchant.models.artists import Artist
from fanchant.models.content import ContentItem, ContentStatus, MediaKind
from fanchant.models.sources import SourceType
from fanchant.statements import run_statement
from fanchant.text.hashtags import extract_hashtags, normalize_hashtags

EDITORIAL_SOURCE_NAME = "Fanchant"

ARTIST_NAMES_STATEMENT = select(Artist.name).where(IS_IN_ARTIST_IDS).order_by(Artist.name)
EDITED_COLUMN_NAMES = ("title", "summary", "thumb_url", "artist_ids", "hashtags", "published_at")
SAVE_ITEM_STATEMENT = insert(ContentItem).on_conflict_do_update(
    index_elements=["id"],
    set_={name: insert(ContentItem).excluded[name] for name in EDITED_COLUMN_NAMES},
)


async def get_article_hashtags(session: AsyncSession, article: Article) -> list[str]:
    result = await run_statement(session, ARTIST_NAMES_STATEMENT, artist_ids=article.artist_ids)
    written_hashtags = extract_hashtags(f"{article.title} {article.summary} {article.body}")
    return normalize_hashtags([*written_hashtags, *result.scalars()])


async def save_editorial_item(session: AsyncSession, article: Article, public_url: str) -> None:
    url = f"{public_url}/open/articles/{article.id}"
    await run_statement(
        session,
        SAVE_ITEM_STATEMENT,
        id=article.id,
        url=url,
        canonical_url=url,
        source_name=EDITORIAL_SOURCE_NAME,
        source_type=SourceType.EDITORIAL,
        media_kind=MediaKind.NEWS,
        has_editor_tags=True,
        title=article.title,
        summary=article.summary,
        thumb_url=article.cover_url,
        artist_ids=article.artist_ids,
        hashtags=await get_article_hashtags(session, article),
        published_at=article.published_at,
    )


async def update_publication(
    session: AsyncSession, article: Article, *, public_url: str, now: datetime
) -> None:
    """Set status from published_at. A withdrawn article's item is hidden, and keeps its likes."""
    was_published = article.status is ArticleStatus.PUBLISHED
    if article.published_at is None:
        article.status = ArticleStatus.DRAFT
    elif article.published_at > now:
        article.status = ArticleStatus.SCHEDULED
    else:
        article.status = ArticleStatus.PUBLISHED
        await save_editorial_item(session, article, public_url)

    is_published = article.status is ArticleStatus.PUBLISHED
    if is_published != was_published:
        await session.exec(
            update(ContentItem)
            .where(col(ContentItem.id) == article.id)
            .values(status=ContentStatus.LIVE if is_published else ContentStatus.HIDDEN)
        )
    await rebuild_artist_links(session, [article.id])
