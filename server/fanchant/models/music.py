from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from fanchant.models.columns import create_enum_type


class AlbumKind(StrEnum):
    ALBUM = "album"
    EP = "ep"
    SINGLE = "single"


class Album(SQLModel, table=True):
    __tablename__ = "albums"
    __table_args__ = (
        UniqueConstraint("artist_id", "music_catalog_id"),
        Index(None, "artist_id", "release_date", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: str = Field(foreign_key="artists.id")
    # Null for an album that an editor entered.
    music_catalog_id: str | None = None
    title: str
    kind: AlbumKind = Field(sa_type=create_enum_type(AlbumKind))
    # YYYY-MM-DD, YYYY-MM, YYYY, or empty when it is unknown.
    release_date: str
    cover_url: str | None = None
    # Null for an album that no import changes, such as one that an editor entered or edited.
    imported_at: datetime | None = None
    # The row stays, so that neither the catalog nor an import adds the album again.
    deleted_at: datetime | None = None


class Track(SQLModel, table=True):
    __tablename__ = "tracks"

    album_id: UUID = Field(foreign_key="albums.id", ondelete="CASCADE", primary_key=True)
    # Starts at 1 and continues across discs.
    position: int = Field(primary_key=True)
    title: str
    duration_seconds: int | None = None


class DiscographyImport(SQLModel, table=True):
    """The state of an artist's import. An artist without a row is due."""

    __tablename__ = "discography_imports"

    artist_id: str = Field(foreign_key="artists.id", primary_key=True)
    next_import_at: datetime
    last_error: str | None = None


class MusicVideo(SQLModel, table=True):
    __tablename__ = "music_videos"
    __table_args__ = (
        UniqueConstraint("artist_id", "external_id"),
        Index(None, "artist_id", "published_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: str = Field(foreign_key="artists.id")
    # The video site's id, or the page's URL when the video has no embedded player.
    external_id: str
    # Null for a video that only the catalog lists.
    content_item_id: UUID | None = Field(
        default=None, foreign_key="content_items.id", ondelete="CASCADE", index=True
    )
    # The title of the song.
    title: str
    url: str
    thumb_url: str | None = None
    media_url: str | None = None
    embed_url: str | None = None
    published_at: datetime
    # The row stays, so that neither the catalog nor recognition adds the video again.
    deleted_at: datetime | None = None


class Song(SQLModel, table=True):
    """The Songs chart. Each ranking replaces all rows."""

    __tablename__ = "songs"

    id: UUID = Field(primary_key=True)
    rank: int = Field(unique=True)
    artist_id: str = Field(foreign_key="artists.id")
    title: str
    album_id: UUID | None = Field(default=None, foreign_key="albums.id", ondelete="SET NULL")
    music_video_id: UUID | None = Field(
        default=None, foreign_key="music_videos.id", ondelete="SET NULL"
    )
