from datetime import datetime
from typing import Annotated
from uuid import UUID

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiOutput, ClientId, limit_text
from fanchant.features.targets.schemas import TargetInput
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.comments import CommentStatus
from fanchant.models.likes import TargetType


class CreateCommentInput(TargetInput):
    client_comment_id: ClientId
    parent_id: UUID | None = None
    text: Annotated[str, limit_text(LIMITS.comment_length)]


class CommentOutput(ApiOutput):
    """A comment. One that the viewer may not read is a placeholder, without author and text."""

    id: UUID
    target_type: TargetType
    target_id: UUID
    parent_id: UUID | None
    author_id: UUID | None
    author: UserSummary | None
    text: str
    status: CommentStatus
    reply_count: int
    created_at: datetime


class CommentContext(ApiOutput):
    comment: CommentOutput
    # The comment itself, unless it is a reply.
    root: CommentOutput
