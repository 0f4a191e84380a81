from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, SignedInViewer
from fanchant.api.pagination import Cursor, Page
from fanchant.features.notifications import inbox
from fanchant.features.notifications.schemas import NotificationOutput, UnreadNotificationCount
from fanchant.models.notifications import NotificationType

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession,
    viewer: SignedInViewer,
    type: NotificationType | None = None,
    cursor: Cursor | None = None,
) -> Page[NotificationOutput]:
    return await inbox.list_notifications(
        session, viewer.user_id, notification_type=type, cursor=cursor
    )


@router.get("/notifications/unread-count")
async def get_unread_notification_count(
    session: DatabaseSession, viewer: SignedInViewer
) -> UnreadNotificationCount:
    unread_count = await inbox.count_unread_notifications(session, viewer.user_id)
    return UnreadNotificationCount(unread_count=unread_count)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: DatabaseSession, viewer: ActiveViewer) -> None:
    await inbox.mark_notifications_read(session, viewer.user_id)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(id: UUID, session: DatabaseSession, viewer: ActiveViewer) -> None:
    await inbox.mark_notifications_read(session, viewer.user_id, notification_id=id)
