from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from fanchant.api.pagination import Cursor
from fanchant.api.schemas import ApiInput, ApiOutput
from fanchant.models.content import MediaKind
from fanchant.models.likes import TargetType
from fanchant.models.sources import SourceType
from fanchant.text.graphemes import truncate_graphemes

PREVIEW_LENGTH = 140

PreviewText = Annotated[str, AfterValidator(lambda text: truncate_graphemes(text, PREVIEW_LENGTH))]


class TargetInput(ApiInput):
    target_type: TargetType
    target_id: UUID


class TargetPageInput(TargetInput):
    cursor: Cursor | None = None


class TargetPreview(ApiOutput):
    id: UUID
    target_type: TargetType
    # The headline or the caption, which may be empty.
    title: PreviewText
    # The source's name or the author's @handle.
    byline: str
    # Null for a content item.
    author_id: UUID | None
    thumb_url: str | None
    # Both are null for a post.
    media_kind: MediaKind | None
    source_type: SourceType | None
    artist_ids: list[str]
