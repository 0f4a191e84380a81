from datetime import date

from pydantic import Field

from fanchant.api.schemas import ApiOutput
from fanchant.models.artists import ArtistType


class ArtistSummary(ApiOutput):
    id: str
    name: str
    type: ArtistType
    korean_name: str
    aliases: list[str]
    fandom_name: str | None
    primary_color: str
    secondary_color: str
    image_url: str | None
    music_catalog_id: str | None
    follower_count: int
    hot_score: float


class ArtistMemberSummary(ApiOutput):
    name: str
    korean_name: str | None
    birth_date: date | None
    solo_artist_id: str | None


class ArtistDetail(ArtistSummary):
    members: list[ArtistMemberSummary]
    group_ids: list[str] = Field(description="The groups that a soloist is a member of.")
    banner_url: str | None = Field(description="The picture of a recent official item.")
