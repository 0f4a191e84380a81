"""What other features call to notify a user."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.notifications.grouping import add_action
from fanchant.features.notifications.sockets import queue_new_notification_event
from fanchant.features.targets.service import Target
from fanchant.models.notifications import Notification, NotificationType


async def notify_like(
    session: AsyncSession, target: Target, *, actor_id: UUID, now: datetime
) -> None:
    if target.author_id:
        await add_action(
            session,
            NotificationType.LIKE,
            recipient_id=target.author_id,
            actor_id=actor_id,
            target=target,
            now=now,
        )


async def notify_comment(
    session: AsyncSession,
    target: Target,
    recipient_ids: Iterable[UUID],
    *,
    actor_id: UUID,
    comment_id: UUID,
    now: datetime,
) -> None:
    for recipient_id in recipient_ids:
        await add_action(
            session,
            NotificationType.REPLY,
            recipient_id=recipient_id,
            actor_id=actor_id,
            target=target,
            comment_id=comment_id,
            now=now,
        )


async def notify_recommendation(
    session: AsyncSession, target: Target, *, sender_id: UUID, recipient_id: UUID, now: datetime
) -> None:
    await add_action(
        session,
        NotificationType.RECOMMEND,
        recipient_id=recipient_id,
        actor_id=sender_id,
        target=target,
        now=now,
    )


async def notify_follow(
    session: AsyncSession, *, follower_id: UUID, followee_id: UUID, now: datetime
) -> None:
    await add_action(
        session, NotificationType.FOLLOW, recipient_id=followee_id, actor_id=follower_id, now=now
    )


async def notify_giveaway_winners(
    session: AsyncSession, *, giveaway_id: UUID, user_ids: Iterable[UUID], now: datetime
) -> None:
    for user_id in user_ids:
        notification = Notification(
            user_id=user_id, type=NotificationType.GIVEAWAY, giveaway_id=giveaway_id, created_at=now
        )
        session.add(notification)
        await queue_new_notification_event(session, notification.id, recipient_id=user_id)
