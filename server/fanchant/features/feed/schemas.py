from fanchant.api.schemas import ApiOutput
from fanchant.features.content.schemas import ContentItemOutput


class DigestSection(ApiOutput):
    artist_id: str
    # All of the artist's new items, of which items holds the top ones.
    new_item_count: int
    items: list[ContentItemOutput]


class DigestOutput(ApiOutput):
    sections: list[DigestSection]
