"""Merges actions into one notification per recipient, type and target within GROUPING_WINDOW."""

from datetime import datetime, timedelta
from uuid import UUID, uuid5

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
from fanchant.statements import NOW, run_statement

GROUPING_WINDOW = timedelta(hours=1)

ACTOR_ID = bindparam("acting_user_id", type_=Uuid())
RECIPIENT_ID = bindparam("recipient_id", type_=Uuid())
# The target of a follow is the recipient.
TARGET_ID = func.coalesce(Notification.content_item_id, Notification.post_id, Notification.user_id)

# Serializes the actions on one target. Across a block, it takes no lock and selects no row.
LOCK_UNLESS_BLOCKED_STATEMENT = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_key"), 0))
).where(~has_block_between(ACTOR_ID, RECIPIENT_ID))

OPEN_NOTIFICATION = (
    select(Notification.id)
    .where(
        col(Notification.user_id) == RECIPIENT_ID,
        col(Notification.type) == bindparam("notification_type"),
        col(Notification.created_at) > bindparam("window_start"),
        bindparam("target_id") == TARGET_ID,
    )
    .limit(1)
    .cte("open_notification")
)
OPEN_NOTIFICATION_ID = select(OPEN_NOTIFICATION.c.id).scalar_subquery()
# It reads the rows from before the statement. Retracted actions count, so that like, unlike, like
# alerts the recipient once.
HAS_EARLIER_ACTION = exists().where(
    col(NotificationAction.notification_id) == OPEN_NOTIFICATION_ID,
    col(NotificationAction.actor_id) == ACTOR_ID,
)
SAVED_NOTIFICATION = (
    insert(Notification)
    .values(
        id=func.coalesce(OPEN_NOTIFICATION_ID, func.gen_random_uuid()),
        user_id=RECIPIENT_ID,
        type=bindparam("notification_type"),
        content_item_id=bindparam("target_item_id"),
        post_id=bindparam("target_post_id"),
        is_read=False,
        created_at=NOW,
    )
    .on_conflict_do_update(
        index_elements=["id"], set_={"is_read": col(Notification.is_read) & HAS_EARLIER_ACTION}
    )
    .returning(col(Notification.id))
    .cte("saved_notification")
)
ACTION_FIELDS = {
    "notification_id": select(SAVED_NOTIFICATION.c.id).scalar_subquery(),
    "actor_id": ACTOR_ID,
    "comment_id": bindparam("action_comment_id", type_=Uuid()),
    "is_retracted": False,
    "created_at": NOW,
}
SAVED_ACTION = (
    insert(NotificationAction)
    .values(id=bindparam("action_id"), **ACTION_FIELDS)
    .on_conflict_do_update(index_elements=["id"], set_=ACTION_FIELDS)
    .returning(col(NotificationAction.notification_id))
    .cte("saved_action")
)
ADD_ACTION_STATEMENT = select(SAVED_ACTION.c.notification_id, HAS_EARLIER_ACTION)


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
    user_ids = {"acting_user_id": actor_id, "recipient_id": recipient_id}
    locks = await run_statement(
        session, LOCK_UNLESS_BLOCKED_STATEMENT, lock_key=f"notifications:{target_id}", **user_ids
    )
    if locks.first() is None:
        return

    result = await run_statement(
        session,
        ADD_ACTION_STATEMENT,
        **user_ids,
        notification_type=notification_type,
        target_id=target_id,
        target_item_id=target and target.content_item_id,
        target_post_id=target and target.post_id,
        # A repeated like or follow gets the id of its retracted row, and reuses that row.
        action_id=uuid5(recipient_id, f"{notification_type}:{target_id}:{actor_id}:{comment_id}"),
        action_comment_id=comment_id,
        window_start=now - GROUPING_WINDOW,
        now=now,
    )
    notification_id, has_earlier_action = result.one()
    if has_earlier_action:
        queue_notifications_changed_event(session, recipient_id)
    else:
        await queue_new_notification_event(session, notification_id, recipient_id=recipient_id)
