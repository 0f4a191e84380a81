from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text
from fanchant.api.timestamps import BoundedTimestamp
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.media.schemas import MediaKey
from fanchant.models.articles import ArticleStatus


class ArticleSummary(ApiOutput):
    id: UUID
    title: str
    summary: str
    cover_url: str
    reading_minutes: int
    published_at: datetime


class ArticleOutput(ArticleSummary):
    body: str
    # Holds the article's tags, likes and comments.
    item: ContentItemOutput


class EditorArticleSummary(ApiOutput):
    id: UUID
    title: str
    cover_url: str | None
    status: ArticleStatus
    published_at: datetime | None
    updated_at: datetime


class EditorArticleOutput(EditorArticleSummary):
    summary: str
    body: str
    artist_ids: list[str]


class ArticleInput(ApiInput):
    title: Annotated[str, limit_text(LIMITS.title_length)]
    summary: Annotated[str, limit_text(LIMITS.note_length, allow_empty=True)] = ""
    body: Annotated[str, limit_text(LIMITS.article_length, allow_empty=True)]
    # Omitted keeps the cover, and null removes it.
    cover_key: MediaKey | None = None
    artist_ids: list[ArtistId] = Field(default=[], max_length=LIMITS.post_artist_count)
    status: ArticleStatus
    # Read only when status is scheduled.
    published_at: BoundedTimestamp | None = None

    @model_validator(mode="after")
    def require_scheduled_time(self) -> Self:
        if self.status is ArticleStatus.SCHEDULED and self.published_at is None:
            raise ValueError("status=scheduled requires publishedAt")
        return self
