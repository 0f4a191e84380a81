"""Merges actions into one notification per recipient, type and target within GROUPING_WINDOW."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4, uuid5

from sqlalchemy import Uuid, bindparam, exists, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import has_block_between
from fanchant.features.notifications.sockets import (
    queue_new_notification_event,
    queue_notifications_changed_event,
)
from fanchant.features.targets.service import Target
from fanchant.models.notifications import Notification, NotificationAction, NotificationType
from fanchant.statements import run_statement

GROUPING_WINDOW = timedelta(hours=1)

ACTOR_ID = bindparam("actor_id", type_=Uuid())
RECIPIENT_ID = bindparam("recipient_id", type_=Uuid())
# The target of a follow is the recipient.
TARGET_ID = func.coalesce(Notification.content_item_id, Notification.post_id, Notification.user_id)

# Serializes the actions on one target. Across a block, it takes no lock and selects no row.
LOCK_UNLESS_BLOCKED_STATEMENT = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_key"), 0))
).where(~has_block_between(ACTOR_ID, RECIPIENT_ID))
# Retracted actions count, so that like, unlike, like alerts the recipient once.
HAS_ACTOR = exists().where(
    col(NotificationAction.notification_id) == Notification.id,
    col(NotificationAction.actor_id) == ACTOR_ID,
)
OPEN_NOTIFICATION_STATEMENT = select(Notification.id, HAS_ACTOR).where(
    col(Notification.user_id) == RECIPIENT_ID,
    col(Notification.type) == bindparam("type"),
    col(Notification.created_at) > bindparam("window_start"),
    bindparam("target_id") == TARGET_ID,
)
SAVE_UNREAD_NOTIFICATION_STATEMENT = insert(Notification).on_conflict_do_update(
    index_elements=["id"], set_={"is_read": False}
)
SAVE_ACTION_STATEMENT = insert(NotificationAction).on_conflict_do_update(
    index_elements=["id"], set_={"is_retracted": False}
)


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
    target_id = target.id if target else recipient_id
    user_ids = {"actor_id": actor_id, "recipient_id": recipient_id}
    locks = await run_statement(
        session, LOCK_UNLESS_BLOCKED_STATEMENT, lock_key=f"notifications:{target_id}", **user_ids
    )
    if locks.first() is None:
        return

    open_notifications = await run_statement(
        session,
        OPEN_NOTIFICATION_STATEMENT,
        type=notification_type,
        target_id=target_id,
        window_start=now - GROUPING_WINDOW,
        **user_ids,
    )
    notification_id, has_actor = open_notifications.first() or (uuid4(), False)
    if not has_actor:
        await run_statement(
            session,
            SAVE_UNREAD_NOTIFICATION_STATEMENT,
            id=notification_id,
            user_id=recipient_id,
            type=notification_type,
            created_at=now,
            **(target.foreign_keys if target else {}),
        )
    await run_statement(
        session,
        SAVE_ACTION_STATEMENT,
        # A repeated like or follow has the id of its retracted row, and restores that row.
        id=uuid5(notification_id, str(comment_id or actor_id)),
        notification_id=notification_id,
        actor_id=actor_id,
        comment_id=comment_id,
        created_at=now,
    )

    if has_actor:
        queue_notifications_changed_event(session, recipient_id)
    else:
        await queue_new_notification_event(session, notification_id, recipient_id=recipient_id)
