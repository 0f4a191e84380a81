from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type, require_one_target

IS_ROOT = text("parent_id IS NULL")


class CommentStatus(StrEnum):
    LIVE = "live"
    REMOVED = "removed"


class Comment(SQLModel, table=True):
    __tablename__ = "comments"
    __table_args__ = (
        require_one_target("content_item_id", "post_id"),
        UniqueConstraint("author_id", "client_comment_id"),
        Index(None, "content_item_id", "created_at", "id", postgresql_where=IS_ROOT),
        Index(None, "post_id", "created_at", "id", postgresql_where=IS_ROOT),
        Index(None, "parent_id", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null for the placeholder that a purged account leaves above other fans' replies.
    author_id: UUID | None = Field(foreign_key="users.id")
    client_comment_id: str
    content_item_id: UUID | None = Field(
        default=None, foreign_key="content_items.id", ondelete="CASCADE", index=True
    )
    post_id: UUID | None = Field(
        default=None, foreign_key="posts.id", ondelete="CASCADE", index=True
    )
    # Always a root comment: threads have one level of replies.
    parent_id: UUID | None = Field(default=None, foreign_key="comments.id", ondelete="CASCADE")
    # Empty once the comment is removed.
    text: str
    status: CommentStatus = Field(
        default=CommentStatus.LIVE, sa_type=create_enum_type(CommentStatus)
    )
    created_at: datetime
