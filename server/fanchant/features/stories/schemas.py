from datetime import datetime
from uuid import UUID

from fanchant.api.schemas import ApiOutput
from fanchant.models.sources import SourceType


class StoryItemOutput(ApiOutput):
    id: UUID
    url: str
    title: str
    source_name: str
    source_type: SourceType
    published_at: datetime


class StoryCoverageOutput(ApiOutput):
    # Earliest first, the requested item included. One item per source bounds the length.
    items: list[StoryItemOutput]
    has_official_source: bool
