from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, AppRuntime, DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.articles import editing
from fanchant.features.articles.schemas import (
    ArticleInput,
    EditorArticleOutput,
    EditorArticleSummary,
)
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.models.articles import Article

router = APIRouter(tags=["editor"])


@router.get("/articles")
async def list_editor_articles(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[EditorArticleSummary]:
    return await editing.list_editor_articles(session, cursor=cursor)


@router.get("/articles/{id}")
async def get_editor_article(id: UUID, session: DatabaseSession) -> EditorArticleOutput:
    return EditorArticleOutput.model_validate(await editing.get_article(session, id))


@router.post("/articles", status_code=201)
async def create_article(
    body: ArticleInput,
    session: DatabaseSession,
    runtime: AppRuntime,
    viewer: ActiveViewer,
    record_audit: AuditRecorder,
    now: Now,
) -> EditorArticleOutput:
    article = Article(title=body.title, updated_at=now)
    await editing.save_article(
        session,
        article,
        body,
        editor_id=viewer.user_id,
        public_url=runtime.settings.public_url,
        now=now,
    )
    record_audit(article.id, article.title)
    return EditorArticleOutput.model_validate(article)


@router.put("/articles/{id}")
async def update_article(
    id: UUID,
    body: ArticleInput,
    session: DatabaseSession,
    runtime: AppRuntime,
    viewer: ActiveViewer,
    record_audit: AuditRecorder,
    now: Now,
) -> EditorArticleOutput:
    article = await editing.get_article(session, id, with_for_update=True)
    await editing.save_article(
        session,
        article,
        body,
        editor_id=viewer.user_id,
        public_url=runtime.settings.public_url,
        now=now,
    )
    record_audit(id, article.title)
    return EditorArticleOutput.model_validate(article)


@router.delete("/articles/{id}", status_code=204)
async def delete_article(id: UUID, session: DatabaseSession, record_audit: AuditRecorder) -> None:
    article = await editing.delete_article(session, id)
    record_audit(id, article.title)
