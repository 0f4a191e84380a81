from datetime import datetime
from enum import StrEnum
from uuid import UUID

from fanchant.api.schemas import ApiOutput
from fanchant.features.targets.schemas import PreviewText, TargetPreview
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.notifications import NotificationType


class NotificationTargetType(StrEnum):
    CONTENT = "content"
    POST = "post"
    USER = "user"
    GIVEAWAY = "giveaway"


class CommentPreview(ApiOutput):
    id: UUID
    parent_id: UUID | None
    text: PreviewText


class NotificationOutput(ApiOutput):
    id: UUID
    user_id: UUID
    type: NotificationType
    # The most recent actor; null for a giveaway.
    actor_id: UUID | None
    actor: UserSummary | None
    # The N of "and N others".
    other_actor_count: int
    target_type: NotificationTargetType
    target_id: UUID
    # Set when the target is a content item or a post.
    target: TargetPreview | None
    comment: CommentPreview | None
    giveaway_title: str | None
    read: bool
    created_at: datetime


class UnreadNotificationCount(ApiOutput):
    unread_count: int


class NotificationsChanged(ApiOutput):
    """Tells a user's devices to refetch, after a notification is read or retracted."""

    user_id: UUID
