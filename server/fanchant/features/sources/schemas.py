from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text
from fanchant.features.ingestion.schemas import EntryPreviewOutput, ExternalSourceType, WebUrl
from fanchant.models.sources import SourceType

TIME_ZONE_NAMES = available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("time_zone is not a name such as Asia/Seoul")
    return name


class SourceStatus(StrEnum):
    # Not fetched yet.
    PENDING = "pending"
    ACTIVE = "active"
    FAILING = "failing"
    PAUSED = "paused"


class SourcePreviewInput(ApiInput):
    url: WebUrl
    source_type: ExternalSourceType
    artist_id: ArtistId | None = None
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] = "UTC"
    drops_untagged_entries: bool = False


class SourceInput(SourcePreviewInput):
    name: Annotated[str, limit_text(LIMITS.name_length)]
    # None follows the site's terms.
    ignores_engagement: bool | None = None
    is_paused: bool = False


class SourceOutput(ApiOutput):
    id: UUID
    url: str
    name: str
    source_type: SourceType
    artist_id: str | None
    time_zone: str
    drops_untagged_entries: bool
    ignores_engagement: bool
    status: SourceStatus
    next_fetch_at: datetime | None
    last_success_at: datetime | None
    last_error: str | None
    last_error_code: str | None
    failure_count: int


class SourcePreviewOutput(ApiOutput):
    suggested_name: str
    should_ignore_engagement: bool
    entry_count: int
    # The first few of entry_count.
    entries: list[EntryPreviewOutput]
