from uuid import UUID

from fanchant.api.schemas import ApiOutput
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.posts.schemas import PostOutput


class BookmarkOutput(ApiOutput):
    """Has either item or post."""

    id: UUID
    item: ContentItemOutput | None
    post: PostOutput | None
