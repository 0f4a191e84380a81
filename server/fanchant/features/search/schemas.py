from fanchant.api.schemas import ApiOutput
from fanchant.features.artists.schemas import ArtistSummary
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.profiles.schemas import FanSummary


class ArtistMatch(ArtistSummary):
    # Set when the query names a member instead of the artist.
    member_name: str | None


class HashtagMatch(ApiOutput):
    hashtag: str
    # Over the last 30 days.
    item_count: int


class SearchResults(ApiOutput):
    """The best matches of each kind. fans is empty for a guest."""

    artists: list[ArtistMatch]
    hashtags: list[HashtagMatch]
    fans: list[FanSummary]
    items: list[ContentItemOutput]
    has_more_items: bool
