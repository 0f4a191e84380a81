from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field, SQLModel

from fanchant.models.columns import STRING_ARRAY, create_enum_type, require_non_negative
from fanchant.models.sources import SourceType


class MediaKind(StrEnum):
    NEWS = "news"
    PHOTO = "photo"
    GIF = "gif"
    VIDEO = "video"
    MUSIC = "music"


class ContentStatus(StrEnum):
    LIVE = "live"
    HIDDEN = "hidden"


class ContentItem(SQLModel, table=True):
    __tablename__ = "content_items"
    __table_args__ = (
        require_non_negative("like_count"),
        require_non_negative("comment_count"),
        Index(None, "hashtags", postgresql_using="gin"),
        Index(
            None, "story_id", "published_at", "id", postgresql_where=text("story_id IS NOT NULL")
        ),
        Index(
            "ix_content_items_noted",
            "published_at",
            "id",
            postgresql_where=text("editor_note IS NOT NULL"),
        ),
        Index(
            "ix_content_items_hidden",
            "published_at",
            "id",
            postgresql_where=text("status = 'hidden'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    url: str
    canonical_url: str = Field(unique=True)
    # Null for an editor's link or article.
    source_id: UUID | None = Field(
        default=None, foreign_key="sources.id", ondelete="SET NULL", index=True
    )
    source_name: str
    source_type: SourceType = Field(sa_type=create_enum_type(SourceType))
    media_kind: MediaKind = Field(sa_type=create_enum_type(MediaKind))
    title: str
    summary: str = ""
    thumb_url: str | None = None
    # A video or audio file that the app plays itself.
    media_url: str | None = None
    # A video site's player page.
    embed_url: str | None = None
    artist_ids: list[str] = Field(sa_type=STRING_ARRAY)
    hashtags: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    published_at: datetime = Field(index=True)
    like_count: int = 0
    comment_count: int = 0
    source_engagement_count: int = Field(default=0, sa_type=BigInteger)
    # Shared by the items that report one story. It has no table, so no item owns the story.
    story_id: UUID | None = None
    # The number of other visible items in the story, each from another source.
    additional_source_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    editor_note: str | None = None
    # Ingestion leaves artist_ids alone once an editor has set them.
    has_editor_tags: bool = False
    status: ContentStatus = Field(
        default=ContentStatus.LIVE, sa_type=create_enum_type(ContentStatus)
    )


class ContentArtistLink(SQLModel, table=True):
    """The feed's index: one row per artist of each live item."""

    __tablename__ = "content_artist_links"
    __table_args__ = (
        Index("ix_content_artist_links_kind", "artist_id", "media_kind", "published_at", "item_id"),
    )

    artist_id: str = Field(foreign_key="artists.id", primary_key=True)
    published_at: datetime = Field(primary_key=True)
    item_id: UUID = Field(
        foreign_key="content_items.id", ondelete="CASCADE", primary_key=True, index=True
    )
    media_kind: MediaKind = Field(sa_type=create_enum_type(MediaKind))
