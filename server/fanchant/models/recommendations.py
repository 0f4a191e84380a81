from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from fanchant.models.columns import require_one_target


class Recommendation(SQLModel, table=True):
    __tablename__ = "recommendations"
    __table_args__ = (
        require_one_target("content_item_id", "post_id"),
        UniqueConstraint("content_item_id", "sender_id", "recipient_id"),
        UniqueConstraint("post_id", "sender_id", "recipient_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sender_id: UUID = Field(foreign_key="users.id", index=True)
    recipient_id: UUID = Field(foreign_key="users.id", index=True)
    content_item_id: UUID | None = Field(
        default=None, foreign_key="content_items.id", ondelete="CASCADE"
    )
    post_id: UUID | None = Field(default=None, foreign_key="posts.id", ondelete="CASCADE")
    created_at: datetime
