"""What editors do with articles."""

import math
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.articles.errors import ArticleIncompleteError
from fanchant.features.articles.publication import update_publication
from fanchant.features.articles.schemas import ArticleInput, EditorArticleSummary
from fanchant.features.artists.service import require_artists
from fanchant.features.media.service import release_image_url, replace_image
from fanchant.models.articles import Article, ArticleStatus
from fanchant.models.content import ContentItem
from fanchant.models.media import MediaPurpose

WORDS_PER_MINUTE = 200

LAST_EDITED_FIRST = SortOrder(
    [col(Article.updated_at), col(Article.id)], tuple[AwareDatetime, UUID]
)

EDITOR_SUMMARY_STATEMENT = select_columns(
    Article.id,
    Article.title,
    Article.cover_url,
    Article.status,
    Article.published_at,
    Article.updated_at,
)


async def list_editor_articles(
    session: AsyncSession, *, cursor: str | None
) -> Page[EditorArticleSummary]:
    return await fetch_page(
        session,
        EDITOR_SUMMARY_STATEMENT,
        order=LAST_EDITED_FIRST,
        cursor=cursor,
        build_item=EditorArticleSummary.model_validate,
    )


async def get_article(
    session: AsyncSession, article_id: UUID, *, with_for_update: bool = False
) -> Article:
    article = await session.get(Article, article_id, with_for_update=with_for_update)
    if article is None:
        raise NotFoundError(f"article_id={article_id} does not exist")
    return article


def get_publication_time(article: Article, body: ArticleInput, now: datetime) -> datetime | None:
    match body.status:
        case ArticleStatus.DRAFT:
            return None
        case ArticleStatus.SCHEDULED:
            return body.published_at
        case ArticleStatus.PUBLISHED:
            return article.published_at if article.status is ArticleStatus.PUBLISHED else now


async def save_article(
    session: AsyncSession,
    article: Article,
    body: ArticleInput,
    *,
    editor_id: UUID,
    public_url: str,
    now: datetime,
) -> None:
    """Apply body to a new article, or to a stored one whose row is locked."""
    if "cover_key" in body.model_fields_set:
        article.cover_url = await replace_image(
            session,
            body.cover_key,
            current_url=article.cover_url,
            owner_id=editor_id,
            purpose=MediaPurpose.EDITORIAL,
        )
    if body.status is not ArticleStatus.DRAFT and not (article.cover_url and body.body):
        raise ArticleIncompleteError(f"status={body.status} requires a cover and a body")
    if added_artist_ids := set(body.artist_ids) - set(article.artist_ids):
        await require_artists(session, added_artist_ids)
    article.title = body.title
    article.summary = body.summary
    article.body = body.body
    article.reading_minutes = math.ceil(len(body.body.split()) / WORDS_PER_MINUTE)
    article.artist_ids = list(dict.fromkeys(body.artist_ids))
    article.published_at = get_publication_time(article, body, now)
    article.updated_at = now
    session.add(article)
    await update_publication(session, article, public_url=public_url, now=now)


async def delete_article(session: AsyncSession, article_id: UUID) -> Article:
    article = await get_article(session, article_id, with_for_update=True)
    await release_image_url(session, article.cover_url)
    await session.exec(delete(ContentItem).where(col(ContentItem.id) == article_id))
    await session.delete(article)
    return article
