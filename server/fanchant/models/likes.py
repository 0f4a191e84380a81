from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from fanchant.models.columns import require_one_target


class TargetType(StrEnum):
    """What a fan can like, comment on, save and share."""

    CONTENT = "content"
    POST = "post"


class Like(SQLModel, table=True):
    __tablename__ = "likes"
    __table_args__ = (
        require_one_target("content_item_id", "post_id"),
        UniqueConstraint("content_item_id", "user_id"),
        UniqueConstraint("post_id", "user_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    content_item_id: UUID | None = Field(
        default=None, foreign_key="content_items.id", ondelete="CASCADE"
    )
    post_id: UUID | None = Field(default=None, foreign_key="posts.id", ondelete="CASCADE")
    created_at: datetime
