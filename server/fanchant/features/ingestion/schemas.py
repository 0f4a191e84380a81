from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator

from fanchant.api.schemas import ApiOutput
from fanchant.features.ingestion.urls import resolve_web_url
from fanchant.models.content import MediaKind
from fanchant.models.sources import SourceType


def validate_web_url(text: str) -> str:
    url = resolve_web_url(text)
    if url is None:
        raise ValueError("url is not an absolute HTTP address")
    return url


def validate_external_source_type(source_type: SourceType) -> SourceType:
    if source_type is SourceType.EDITORIAL:
        raise ValueError("source_type=editorial is reserved for articles")
    return source_type


WebUrl = Annotated[str, AfterValidator(validate_web_url)]
ExternalSourceType = Annotated[SourceType, AfterValidator(validate_external_source_type)]


class EntryPreviewOutput(ApiOutput):
    url: str
    title: str
    summary: str
    thumb_url: str | None
    media_kind: MediaKind
    artist_ids: list[str]
    published_at: datetime
