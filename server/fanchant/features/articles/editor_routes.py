from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fanchant.api.dependencies import ActiveViewer, AppRuntime, DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.articles import editing
from fanchant.features.articles.schemas import (
    ArticleInput,
    EditorArticleOutput,
    EditorArticleSummary,
)
from fanchant.features.audit.recorder import AuditFunction, AuditRecorder
from fanchant.models.articles import Article

router = APIRouter(tags=["editor"])


@dataclass
class ArticleForm:
    """The dependencies of a request that saves an article."""

    body: ArticleInput
    session: DatabaseSession
    runtime: AppRuntime
    viewer: ActiveViewer
    now: Now

    async def save_article(
        self, article: Article, record_audit: AuditFunction
    ) -> EditorArticleOutput:
        await editing.save_article(
            self.session,
            article,
            self.body,
            editor_id=self.viewer.user_id,
            public_url=self.runtime.settings.public_url,
            now=self.now,
        )
        record_audit(article.id, article.title)
        return EditorArticleOutput.model_validate(article)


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
    form: Annotated[ArticleForm, Depends()], record_audit: AuditRecorder
) -> EditorArticleOutput:
    return await form.save_article(
        Article(title=form.body.title, updated_at=form.now), record_audit
    )


@router.put("/articles/{id}")
async def update_article(
    id: UUID, form: Annotated[ArticleForm, Depends()], record_audit: AuditRecorder
) -> EditorArticleOutput:
    article = await editing.get_article(form.session, id, with_for_update=True)
    return await form.save_article(article, record_audit)


@router.delete("/articles/{id}", status_code=204)
async def delete_article(id: UUID, session: DatabaseSession, record_audit: AuditRecorder) -> None:
    article = await editing.delete_article(session, id)
    record_audit(id, article.title)
