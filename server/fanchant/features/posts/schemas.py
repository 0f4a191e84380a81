from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Cursor
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, ClientId, limit_text
from fanchant.features.media.schemas import MediaKey, MediaOutput
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.posts import PostStatus
from fanchant.text.hashtags import MAXIMUM_HASHTAG_LENGTH

# With or without its number sign.
HashtagLabel = Annotated[str, limit_text(MAXIMUM_HASHTAG_LENGTH + 1)]


class CreatePostInput(ApiInput):
    """The caption's hashtags are added to hashtags."""

    client_post_id: ClientId
    caption: Annotated[str, limit_text(LIMITS.caption_length, allow_empty=True)] = ""
    artist_ids: list[ArtistId] = Field(min_length=1, max_length=LIMITS.post_artist_count)
    hashtags: list[HashtagLabel] = Field(default=[], max_length=LIMITS.post_hashtag_count)
    media_keys: list[MediaKey] = Field(min_length=1, max_length=LIMITS.post_image_count)


class PostListQuery(ApiInput):
    """Filters combine. following selects the posts of the fans whom the viewer follows."""

    following: bool = False
    artist_id: ArtistId | None = None
    author_id: UUID | None = None
    hashtag: HashtagLabel | None = None
    cursor: Cursor | None = None


class PostAuthor(UserSummary):
    is_following: bool


class PostOutput(ApiOutput):
    """media holds the confirmed files. A removed post has no caption, hashtags or media."""

    id: UUID
    author_id: UUID
    author: PostAuthor
    caption: str
    media: list[MediaOutput]
    thumb_url: str | None
    artist_ids: list[str]
    hashtags: list[str]
    status: PostStatus
    like_count: int
    comment_count: int
    created_at: datetime
    is_liked: bool
    is_saved: bool
