from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text


class MuteDuration(StrEnum):
    DAY = "day"
    WEEK = "week"
    UNLIMITED = "unlimited"


class MuteSourceInput(ApiInput):
    source_id: UUID
    duration: MuteDuration


class MuteWordInput(ApiInput):
    word: Annotated[str, limit_text(LIMITS.name_length)]
    duration: MuteDuration


class FeedPreferenceInput(ApiInput):
    """An absent field keeps its value."""

    official_only_artist_ids: list[ArtistId] | None = Field(
        default=None, max_length=LIMITS.followed_artist_count
    )
    groups_stories: bool | None = None


class MuteOutput(ApiOutput):
    id: UUID
    label: str
    source_id: UUID | None
    word_pattern: str | None = Field(
        description="A regular expression for an item's lower-cased title and summary."
    )
    expires_at: datetime | None


class FeedControlsOutput(ApiOutput):
    official_only_artist_ids: list[str]
    groups_stories: bool
    mutes: list[MuteOutput]
