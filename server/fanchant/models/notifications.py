from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type


class NotificationType(StrEnum):
    LIKE = "like"
    REPLY = "reply"
    RECOMMEND = "recommend"
    FOLLOW = "follow"
    GIVEAWAY = "giveaway"


class Notification(SQLModel, table=True):
    """One entry of a user's list: the actions of one type on one target within an hour."""

    __tablename__ = "notifications"
    __table_args__ = (
        # The target of a follow is the recipient.
        CheckConstraint(
            "num_nonnulls(content_item_id, post_id, giveaway_id) = (type <> 'follow')::int",
            name="one_target",
        ),
        Index(None, "user_id", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    type: NotificationType = Field(sa_type=create_enum_type(NotificationType))
    content_item_id: UUID | None = Field(
        default=None, foreign_key="content_items.id", ondelete="CASCADE", index=True
    )
    post_id: UUID | None = Field(
        default=None, foreign_key="posts.id", ondelete="CASCADE", index=True
    )
    giveaway_id: UUID | None = Field(
        default=None, foreign_key="giveaways.id", ondelete="CASCADE", index=True
    )
    is_read: bool = False
    created_at: datetime = Field(index=True)


class NotificationAction(SQLModel, table=True):
    """One like, comment, recommendation or follow within a notification."""

    __tablename__ = "notification_actions"
    __table_args__ = (
        Index(None, "notification_id", "created_at"),
        Index(None, "actor_id", "notification_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    notification_id: UUID = Field(foreign_key="notifications.id", ondelete="CASCADE")
    actor_id: UUID = Field(foreign_key="users.id")
    comment_id: UUID | None = Field(
        default=None, foreign_key="comments.id", ondelete="CASCADE", index=True
    )
    created_at: datetime
    # The row stays after an unlike or unfollow, so that repeating the action alerts nobody.
    is_retracted: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
