from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type


class MediaPurpose(StrEnum):
    POST = "post"
    AVATAR = "avatar"
    MESSAGE = "message"
    EDITORIAL = "editorial"


class MediaFileKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"


class MediaStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    # No longer in use. The row stays until its objects are deleted.
    RELEASED = "released"


class Media(SQLModel, table=True):
    """An uploaded file. Every stored object belongs to one row, and is named after its key."""

    __tablename__ = "media"
    __table_args__ = (
        Index(None, "post_id", "position"),
        Index("ix_media_unattached", "created_at", postgresql_where=text("NOT is_attached")),
        Index("ix_media_released", "key", postgresql_where=text("status = 'released'")),
    )

    key: str = Field(default_factory=lambda: uuid4().hex, primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    purpose: MediaPurpose = Field(sa_type=create_enum_type(MediaPurpose))
    kind: MediaFileKind = Field(sa_type=create_enum_type(MediaFileKind))
    status: MediaStatus = Field(default=MediaStatus.PENDING, sa_type=create_enum_type(MediaStatus))
    # As the client declared them; upload URLs sign both.
    content_type: str
    byte_count: int
    # The expiry of the latest upload URL; null once no original can remain in storage.
    upload_expires_at: datetime | None = Field(default=None, index=True)
    # The upright size, from confirmation on.
    width: int = 0
    height: int = 0
    duration_seconds: float | None = None
    is_animated: bool = False
    # Null for a message's image, whose URLs are signed per response.
    file_url: str | None = Field(default=None, index=True)
    thumb_url: str | None = None
    is_attached: bool = False
    post_id: UUID | None = Field(default=None, foreign_key="posts.id", ondelete="SET NULL")
    position: int = 0
    created_at: datetime
