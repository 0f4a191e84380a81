from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from fanchant.models.columns import STRING_ARRAY, create_enum_type, require_non_negative

ENTERTAINMENT_ARTIST_ID = "entertainment"


class ArtistType(StrEnum):
    GROUP = "group"
    SOLO = "solo"
    ENTERTAINMENT = "entertainment"


class Artist(SQLModel, table=True):
    __tablename__ = "artists"
    __table_args__ = (require_non_negative("follower_count"),)

    id: str = Field(primary_key=True)
    name: str
    type: ArtistType = Field(sa_type=create_enum_type(ArtistType))
    korean_name: str
    aliases: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    fandom_name: str | None = None
    primary_color: str
    secondary_color: str
    image_url: str | None = None
    music_catalog_id: str | None = None
    debut_date: date | None = None
    # Soloists only; a group's birthdays are on its members.
    birth_date: date | None = None
    # Orders artists that have the same follower_count.
    catalog_index: int = 0
    follower_count: int = 0
    hot_score: float = 0
    archived_at: datetime | None = None
    # The changes to the artist that the job retag_content has not applied to stored items yet.
    retag_request_count: int = 0
    # The aliases whose tags retag_content has yet to remove.
    removed_aliases: list[str] = Field(
        default_factory=list, sa_type=STRING_ARRAY, sa_column_kwargs={"server_default": "{}"}
    )


class ArtistMember(SQLModel, table=True):
    __tablename__ = "artist_members"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: str = Field(foreign_key="artists.id", ondelete="CASCADE", index=True)
    position: int
    name: str
    korean_name: str | None = None
    aliases: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    birth_date: date | None = None
    # Set when the member is also in the catalog as a soloist.
    solo_artist_id: str | None = Field(default=None, foreign_key="artists.id", ondelete="SET NULL")
