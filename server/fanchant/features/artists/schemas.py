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
