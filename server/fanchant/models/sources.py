from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type


class SourceType(StrEnum):
    VIDEO = "video"
    SOCIAL = "social"
    IMAGE = "image"
    NEWS = "news"
    OFFICIAL = "official"
    FAN = "fan"
    EDITORIAL = "editorial"


class Source(SQLModel, table=True):
    """An RSS or Atom feed, with the state of its polling."""

    __tablename__ = "sources"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    url: str = Field(unique=True)
    name: str
    source_type: SourceType = Field(sa_type=create_enum_type(SourceType))
    # Every entry of the source is tagged with this artist.
    artist_id: str | None = Field(default=None, foreign_key="artists.id")
    # Applies to dates that have no zone.
    time_zone: str = "UTC"
    drops_untagged_entries: bool = False
    ignores_engagement: bool = False
    is_paused: bool = False
    # The edits that the job update_source_items has not applied to stored items yet.
    item_update_request_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    # update_source_items detaches the items of a deleted source, then removes its row.
    is_deleted: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})

    etag: str | None = None
    last_modified: str | None = None
    next_fetch_at: datetime | None = None
    last_success_at: datetime | None = None
    last_error: str | None = None
    last_error_code: str | None = None
    failure_count: int = 0
