"""Articles as fans read them."""

from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.articles.schemas import ArticleOutput, ArticleSummary
from fanchant.features.content.service import get_content_item
from fanchant.models.articles import Article, ArticleStatus
from fanchant.models.content import ContentItem

NEWEST_FIRST = SortOrder([col(Article.published_at), col(Article.id)], tuple[AwareDatetime, UUID])

ARTICLE_SUMMARY_STATEMENT = (
    select_columns(
        Article.id,
        Article.title,
        Article.summary,
        Article.cover_url,
        Article.reading_minutes,
        Article.published_at,
    )
    .join(ContentItem, col(ContentItem.id) == Article.id)
    .where(col(Article.status) == ArticleStatus.PUBLISHED, IS_CONTENT_ITEM_VISIBLE)
)


async def list_articles(session: AsyncSession, *, cursor: str | None) -> Page[ArticleSummary]:
    return await fetch_page(
        session,
        ARTICLE_SUMMARY_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=ArticleSummary.model_validate,
    )


async def get_article(
    session: AsyncSession, article_id: UUID, *, viewer_id: UUID | None
) -> ArticleOutput:
    article = await session.get(Article, article_id)
    if article is None or article.status is not ArticleStatus.PUBLISHED:
        raise NotFoundError(f"article_id={article_id} does not exist or is not published")
    item = await get_content_item(session, article_id, viewer_id=viewer_id)
    return ArticleOutput(**article.model_dump(), item=item)
