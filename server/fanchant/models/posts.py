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


UNPUBLISHED_STATUSES = (PostStatus.UPLOADING, PostStatus.FAILED)


class Post(SQLModel, table=True):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "client_post_id"),
        require_non_negative("like_count"),
        require_non_negative("comment_count"),
        Index(None, "author_id", "created_at", "id", postgresql_include=["status"]),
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
    # Set again when the post turns live, so that a late Retry still tops the lists.
    created_at: datetime
    # The latest step of the upload; null once the post is live or removed.
    upload_active_at: datetime | None = Field(default=None, index=True)


class PostArtistLink(SQLModel, table=True):
    """The index of Community's artist tabs: one row per artist of each live post."""

    __tablename__ = "post_artist_links"

    artist_id: str = Field(foreign_key="artists.id", primary_key=True)
    created_at: datetime = Field(primary_key=True)
    post_id: UUID = Field(foreign_key="posts.id", ondelete="CASCADE", primary_key=True, index=True)
