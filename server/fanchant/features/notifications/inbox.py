"""A user's list of notifications and its read state."""

from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import bindparam
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.features.notifications.queries import (
    NOTIFICATIONS_STATEMENT,
    UNREAD_COUNT_STATEMENT,
    build_notification,
)
from fanchant.features.notifications.schemas import NotificationOutput
from fanchant.features.notifications.sockets import queue_notifications_changed_event
from fanchant.models.notifications import Notification, NotificationType

NEWEST_FIRST = SortOrder(
    [col(Notification.created_at), col(Notification.id)], tuple[AwareDatetime, UUID]
)
ONE_TYPE_STATEMENT = NOTIFICATIONS_STATEMENT.where(col(Notification.type) == bindparam("type"))


async def list_notifications(
    session: AsyncSession,
    user_id: UUID,
    *,
    notification_type: NotificationType | None,
    cursor: str | None,
) -> Page[NotificationOutput]:
    return await fetch_page(
        session,
        ONE_TYPE_STATEMENT if notification_type else NOTIFICATIONS_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=build_notification,
        params={"viewer_id": user_id, "type": notification_type},
    )


async def count_unread_notifications(session: AsyncSession, user_id: UUID) -> int:
    return (await session.exec(UNREAD_COUNT_STATEMENT, params={"viewer_id": user_id})).one()


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, *, notification_id: UUID | None = None
) -> None:
    """Mark one of the user's notifications as read, or all of them without notification_id."""
    statement = update(Notification).filter_by(user_id=user_id, is_read=False)
    if notification_id:
        statement = statement.filter_by(id=notification_id)
    result = await session.exec(statement.values(is_read=True))
    if result.rowcount:
        queue_notifications_changed_event(session, user_id)
