"""The default sources: sources.toml and each artist's official video channel."""

from pydantic import BaseModel

from fanchant.catalog.artists import read_catalog_artists
from fanchant.catalog.files import read_toml_file
from fanchant.models.sources import SourceType

VIDEO_CHANNEL_FEED_URL = "https://www.youtube.com/feeds/videos.xml?channel_id={channel_id}"


class CatalogSource(BaseModel, extra="forbid"):
    name: str
    url: str
    source_type: SourceType
    artist_id: str | None = None
    time_zone: str = "UTC"
    drops_untagged_entries: bool = False
    ignores_engagement: bool = False


def read_catalog_sources() -> list[CatalogSource]:
    feeds = [CatalogSource(**fields) for fields in read_toml_file("sources.toml")["sources"]]
    video_channels = [
        CatalogSource(
            name=artist.name,
            url=VIDEO_CHANNEL_FEED_URL.format(channel_id=artist.video_channel_id),
            source_type=SourceType.OFFICIAL,
            artist_id=artist.id,
            # YouTube's terms forbid scores that are derived from its view counts.
            ignores_engagement=True,
        )
        for artist in read_catalog_artists()
        if artist.video_channel_id
    ]
    return feeds + video_channels
