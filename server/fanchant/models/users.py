from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type


class UserRole(StrEnum):
    FAN = "fan"
    EDITOR = "editor"


class FeedFilter(StrEnum):
    ALL = "all"
    NEWS = "news"
    PHOTO = "photo"
    GIF = "gif"
    VIDEO = "video"
    MUSIC = "music"
    POPULAR = "popular"


class User(SQLModel, table=True):
    """An account. A deleted account keeps its row, so that its messages keep a sender."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "issuer", "subject", unique=True, postgresql_where=text("deleted_at IS NULL")),
        Index(
            None,
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL AND purged_at IS NULL"),
        ),
        Index(
            "ix_users_suspended", "handle", postgresql_where=text("suspension_reason IS NOT NULL")
        ),
        Index(
            "ix_users_handle_trigrams",
            "handle",
            postgresql_using="gin",
            postgresql_ops={"handle": "gin_trgm_ops"},
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The provider identity; null after the purge.
    issuer: str | None
    subject: str | None
    handle: str | None = Field(default=None, unique=True)
    avatar_url: str | None = None
    bio: str = ""
    role: UserRole = Field(default=UserRole.FAN, sa_type=create_enum_type(UserRole))
    feed_filter: FeedFilter = Field(default=FeedFilter.ALL, sa_type=create_enum_type(FeedFilter))
    is_liked_grid_public: bool = True
    # Non-null while the account is suspended.
    suspension_reason: str | None = None
    created_at: datetime
    # When the handle step, which confirms the minimum age and the community rules, was completed.
    rules_accepted_at: datetime | None = None
    deleted_at: datetime | None = None
    purged_at: datetime | None = None


class UserSession(SQLModel, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime = Field(index=True)
