"""What other features call to retract an action. A notification without actions is not listed."""

from uuid import UUID

from sqlalchemy import Executable, bindparam
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.notifications.sockets import queue_notifications_changed_event
from fanchant.features.targets.service import Target
from fanchant.models.notifications import Notification, NotificationAction, NotificationType
from fanchant.statements import run_statement

RETRACT_STATEMENT = (
    update(NotificationAction)
    .where(
        col(NotificationAction.notification_id) == Notification.id,
        ~col(NotificationAction.is_retracted),
    )
    .values(is_retracted=True)
    .returning(col(Notification.user_id))
)
RETRACT_LIKE_STATEMENT = RETRACT_STATEMENT.where(
    col(Notification.type) == NotificationType.LIKE,
    col(Notification.post_id) == bindparam("liked_post_id"),
    col(NotificationAction.actor_id) == bindparam("liker_id"),
)
RETRACT_COMMENT_STATEMENT = RETRACT_STATEMENT.where(
    col(NotificationAction.comment_id) == bindparam("removed_comment_id")
)
RETRACT_FOLLOW_STATEMENT = RETRACT_STATEMENT.where(
    col(Notification.type) == NotificationType.FOLLOW,
    col(Notification.user_id) == bindparam("followee_id"),
    col(NotificationAction.actor_id) == bindparam("follower_id"),
)


async def retract_actions(session: AsyncSession, statement: Executable, **params: UUID) -> None:
    result = await run_statement(session, statement, **params)
    for recipient_id in result.scalars():
        queue_notifications_changed_event(session, recipient_id)


async def retract_like_notification(
    session: AsyncSession, target: Target, *, actor_id: UUID
) -> None:
    if target.author_id:
        await retract_actions(
            session, RETRACT_LIKE_STATEMENT, liked_post_id=target.id, liker_id=actor_id
        )


async def retract_comment_notifications(session: AsyncSession, comment_id: UUID) -> None:
    await retract_actions(session, RETRACT_COMMENT_STATEMENT, removed_comment_id=comment_id)


async def retract_follow_notification(
    session: AsyncSession, *, follower_id: UUID, followee_id: UUID
) -> None:
    await retract_actions(
        session, RETRACT_FOLLOW_STATEMENT, follower_id=follower_id, followee_id=followee_id
    )
