from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, limit_text
from fanchant.features.media.schemas import MediaKey
from fanchant.models.users import FeedFilter, UserRole

Handle = Annotated[
    str,
    StringConstraints(
        pattern=r"^[a-z0-9_]+$",
        min_length=LIMITS.handle_minimum_length,
        max_length=LIMITS.handle_length,
    ),
]


class HandleStatus(StrEnum):
    AVAILABLE = "available"
    TAKEN = "taken"
    RESERVED = "reserved"
    BLOCKED_TERM = "blocked_term"


class HandleAvailabilityOutput(ApiOutput):
    status: HandleStatus


class CurrentUserOutput(ApiOutput):
    id: UUID
    handle: str | None
    avatar_url: str | None
    bio: str
    role: UserRole
    followed_artist_ids: list[str]
    feed_filter: FeedFilter
    is_liked_grid_public: bool
    suspension_reason: str | None
    created_at: datetime


class UpdateCurrentUserInput(ApiInput):
    """An absent or null field keeps its value, except that a null avatarKey removes the avatar."""

    handle: Handle | None = None
    bio: Annotated[str, limit_text(LIMITS.bio_length, allow_empty=True)] | None = None
    avatar_key: MediaKey | None = None
    feed_filter: FeedFilter | None = None
    is_liked_grid_public: bool | None = None
