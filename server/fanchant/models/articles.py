from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from fanchant.models.columns import STRING_ARRAY, create_enum_type


class ArticleStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"


class Article(SQLModel, table=True):
    """An editor's story. Publication adds an editorial ContentItem with the same id."""

    __tablename__ = "articles"
    __table_args__ = (
        CheckConstraint("(status = 'draft') = (published_at IS NULL)", name="draft_has_no_time"),
        Index(None, "status", "published_at", "id"),
        Index(None, "updated_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    title: str
    summary: str = ""
    # Markdown.
    body: str = ""
    reading_minutes: int = 0
    cover_url: str | None = None
    artist_ids: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    status: ArticleStatus = Field(
        default=ArticleStatus.DRAFT, sa_type=create_enum_type(ArticleStatus)
    )
    published_at: datetime | None = None
    updated_at: datetime
