from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text
from fanchant.features.ingestion.schemas import EntryPreviewOutput, ExternalSourceType, WebUrl
from fanchant.features.media.schemas import MediaKey
from fanchant.models.content import MediaKind
from fanchant.models.sources import SourceType

ItemArtistIds = Annotated[list[ArtistId], Field(max_length=LIMITS.item_artist_count)]


class ItemArtistsInput(ApiInput):
    # An empty list means Entertainment.
    artist_ids: ItemArtistIds


class LinkInput(ItemArtistsInput):
    url: WebUrl
    title: Annotated[str, limit_text(LIMITS.title_length)]
    summary: Annotated[str, limit_text(LIMITS.note_length, allow_empty=True)] = ""
    source_name: Annotated[str, limit_text(LIMITS.name_length)]
    source_type: ExternalSourceType
    media_kind: MediaKind
    thumb_url: WebUrl | None = None
    # An editorial upload, which replaces thumb_url.
    image_key: MediaKey | None = None


class LinkPreviewOutput(EntryPreviewOutput):
    source_name: str
    source_type: SourceType


class HiddenItemOutput(ApiOutput):
    id: UUID
    url: str
    title: str
    source_name: str
    thumb_url: str | None
    published_at: datetime
