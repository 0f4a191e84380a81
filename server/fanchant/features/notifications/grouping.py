"""Merges actions into one notification per recipient, type and target within GROUPING_WINDOW."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, true
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import has_block_between
from fanchant.features.notifications.sockets import (
    queue_new_notification_event,
    queue_notifications_changed_event,
)
from fanchant.features.targets.service import Target
from fanchant.models.notifications import Notification, NotificationAction, NotificationType

GROUPING_WINDOW = timedelta(hours=1)


async def lock_notifications(session: AsyncSession, target_id: UUID) -> None:
    """Serialize changes to the notifications about target_id until the transaction ends."""
    lock_key = func.hashtextextended(f"notifications:{target_id}", 0)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))


async def get_or_create_notification(
    session: AsyncSession,
    notification_type: NotificationType,
    *,
    recipient_id: UUID,
    target: Target | None,
    now: datetime,
) -> Notification:
    await lock_notifications(session, target.id if target else recipient_id)
    notification = await session.scalar(
        select(Notification).where(
            Notification.user_id == recipient_id,
            Notification.type == notification_type,
            Notification.created_at > now - GROUPING_WINDOW,
            target.match_rows(Notification) if target else true(),
        )
    )
    if notification is None:
        notification = Notification(
            user_id=recipient_id,
            type=notification_type,
            content_item_id=target.content_item_id if target else None,
            post_id=target.post_id if target else None,
            created_at=now,
        )
        session.add(notification)
        await session.flush()
    return notification


async def add_action(
    session: AsyncSession,
    notification_type: NotificationType,
    *,
    recipient_id: UUID,
    actor_id: UUID,
    target: Target | None = None,
    comment_id: UUID | None = None,
    now: datetime,
) -> None:
    """Record an action. Only an actor who is new to the notification alerts the recipient."""
    if actor_id == recipient_id:
        return
    if await session.scalar(select(has_block_between(actor_id, recipient_id))):
        return
    notification = await get_or_create_notification(
        session, notification_type, recipient_id=recipient_id, target=target, now=now
    )
    has_earlier_action = exists().where(
        col(NotificationAction.notification_id) == notification.id,
        col(NotificationAction.actor_id) == actor_id,
    )
    is_new_actor = not await session.scalar(select(has_earlier_action))
    session.add(
        NotificationAction(
            notification_id=notification.id,
            actor_id=actor_id,
            comment_id=comment_id,
            created_at=now,
        )
    )
    if is_new_actor:
        notification.is_read = False
        await queue_new_notification_event(session, notification)


async def remove_actions(
    session: AsyncSession, target_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """Delete the actions that match conditions, and each notification that they leave empty."""
    await lock_notifications(session, target_id)
    is_in_notification = col(NotificationAction.notification_id) == Notification.id
    matches = await session.exec(
        select(NotificationAction.id, Notification.id, Notification.user_id).where(
            is_in_notification, *conditions
        )
    )
    for action_id, notification_id, recipient_id in matches:
        await session.exec(delete(NotificationAction).filter_by(id=action_id))
        await session.exec(
            delete(Notification)
            .filter_by(id=notification_id)
            .where(~exists().where(is_in_notification))
        )
        queue_notifications_changed_event(session, recipient_id)
