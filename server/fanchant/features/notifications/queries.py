"""The statements behind a user's notifications. Each takes the parameter viewer_id."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, distinct, func, or_, true
from sqlalchemy.orm import Bundle, aliased
from sqlmodel import col, select

from fanchant.access.blocks import has_block_between
from fanchant.access.users import IS_USER_VISIBLE
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.notifications.schemas import (
    CommentPreview,
    NotificationOutput,
    NotificationTargetType,
)
from fanchant.features.targets.queries import (
    TARGET_PREVIEW,
    VISIBLE_TARGET_ID,
    join_visible_targets,
)
from fanchant.features.targets.schemas import TargetPreview
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.comments import Comment
from fanchant.models.giveaways import Giveaway
from fanchant.models.notifications import Notification, NotificationAction, NotificationType
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

# The badge shows "99+" from here on.
MAXIMUM_UNREAD_COUNT = 100

Actor = aliased(User, name="actor")


def select_visible_actions(*columns: Any) -> ColumnSelect:
    """Select from the actions of the enclosing statement's notification."""
    return (
        select_columns(*columns)
        .join_from(NotificationAction, User)
        .where(
            NotificationAction.notification_id == Notification.id,
            ~col(NotificationAction.is_retracted),
            IS_USER_VISIBLE,
            ~has_block_between(VIEWER_ID, col(User.id)),
        )
        .correlate(Notification)
    )


LATEST_ACTION = (
    select_visible_actions(NotificationAction.actor_id, NotificationAction.comment_id)
    .order_by(col(NotificationAction.created_at).desc())
    .limit(1)
    .lateral("latest_action")
)


def select_visible_notifications(*columns: Any) -> ColumnSelect:
    """Leave out the notifications whose target, or whose every actor, the viewer may not see."""
    notification_type = col(Notification.type)
    return join_visible_targets(
        select_columns(*columns).outerjoin_from(Notification, LATEST_ACTION, true()),
        content_item_id=col(Notification.content_item_id),
        post_id=col(Notification.post_id),
        viewer_id=VIEWER_ID,
    ).where(
        col(Notification.user_id) == VIEWER_ID,
        or_(LATEST_ACTION.c.actor_id.is_not(None), notification_type == NotificationType.GIVEAWAY),
        or_(
            VISIBLE_TARGET_ID.is_not(None),
            notification_type.in_([NotificationType.FOLLOW, NotificationType.GIVEAWAY]),
        ),
    )


NOTIFICATIONS_STATEMENT = (
    select_visible_notifications(
        Notification.id,
        Notification.user_id,
        Notification.type,
        Notification.giveaway_id,
        Notification.is_read,
        Notification.created_at,
        select_visible_actions(func.count(distinct(col(User.id)))).label("actor_count"),
        col(Giveaway.title).label("giveaway_title"),
        bundle_user_summary("actor", Actor),
        Bundle("comment", col(Comment.id), col(Comment.parent_id), col(Comment.text)),
        TARGET_PREVIEW,
    )
    .outerjoin(Actor, col(Actor.id) == LATEST_ACTION.c.actor_id)
    .outerjoin(Comment, col(Comment.id) == LATEST_ACTION.c.comment_id)
    .outerjoin(Giveaway, col(Giveaway.id) == Notification.giveaway_id)
)

NOTIFICATION_STATEMENT = NOTIFICATIONS_STATEMENT.where(
    col(Notification.id) == bindparam("notification_id")
)
UNREAD_COUNT_STATEMENT = select(func.count()).select_from(
    select_visible_notifications(Notification.id)
    .where(~col(Notification.is_read))
    .limit(MAXIMUM_UNREAD_COUNT)
    .subquery()
)


def get_target_reference(row: Any) -> tuple[NotificationTargetType, UUID]:
    if row.type is NotificationType.GIVEAWAY:
        return NotificationTargetType.GIVEAWAY, row.giveaway_id
    if row.type is NotificationType.FOLLOW:
        return NotificationTargetType.USER, row.actor.id
    return NotificationTargetType(row.target.target_type), row.target.id


def build_notification(row: Any) -> NotificationOutput:
    target_type, target_id = get_target_reference(row)
    return NotificationOutput(
        id=row.id,
        user_id=row.user_id,
        type=row.type,
        actor_id=row.actor.id,
        actor=UserSummary.model_validate(row.actor) if row.actor.id else None,
        other_actor_count=max(row.actor_count - 1, 0),
        target_type=target_type,
        target_id=target_id,
        target=TargetPreview.model_validate(row.target) if row.target.id else None,
        comment=CommentPreview.model_validate(row.comment) if row.comment.id else None,
        giveaway_title=row.giveaway_title,
        read=row.is_read,
        created_at=row.created_at,
    )
