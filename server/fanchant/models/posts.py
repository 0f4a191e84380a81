from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from fanchant.models.columns import STRING_ARRAY, create_enum_type, require_non_negative


class PostStatus(StrEnum):
    UPLOADING = "uploading"
    LIVE = "live"
    REMOVED = "removed"
    FAILED = "failed"


class Post(SQLModel, table=True):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "client_post_id"),
        require_non_negative("like_count"),
        require_non_negative("comment_count"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "hashtags", postgresql_using="gin"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    author_id: UUID = Field(foreign_key="users.id")
    client_post_id: str
    caption: str
    # The list-size image of the first media, once the post is live. Grids and previews show it.
    thumb_url: str | None = None
    artist_ids: list[str] = Field(sa_type=STRING_ARRAY)
    hashtags: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    status: PostStatus = Field(sa_type=create_enum_type(PostStatus))
    like_count: int = 0
    comment_count: int = 0
    created_at: datetime
