from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, OptionalViewerId
from fanchant.api.pagination import Cursor, Page
from fanchant.features.articles import service
from fanchant.features.articles.schemas import ArticleOutput, ArticleSummary

router = APIRouter(tags=["articles"])


@router.get("/articles")
async def list_articles(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[ArticleSummary]:
    return await service.list_articles(session, cursor=cursor)


@router.get("/articles/{id}")
async def get_article(
    id: UUID, session: DatabaseSession, viewer_id: OptionalViewerId
) -> ArticleOutput:
    return await service.get_article(session, id, viewer_id=viewer_id)
